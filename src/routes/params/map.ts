import type {BikeKey, BikeType} from '../../../domain/schemas/fleet';
import type {ScreenName} from '../screenName';

export interface MapParams {
  /** Opens the Bike Sheet. */
  bike?: BikeKey;
  /** Selects the fleet chip and the type filter. */
  filter?: {fleetId: string; bikeType: BikeType};
}

export type MapParamList = {
  [ScreenName.NearbyBikes]: undefined;
};
