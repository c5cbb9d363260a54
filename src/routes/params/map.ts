import type {Position} from '../../../domain/schemas/common';
import type {BikeKey, BikeType} from '../../../domain/schemas/fleet';
import type {ScreenName} from '../screenName';

export interface MapParams {
  /** Opens the Bike Sheet. */
  bike?: BikeKey;
  /** Zooms in on this position. */
  center?: Position;
  /** Selects the fleet chip and the type filter. */
  filter?: {fleetId: string; bikeType: BikeType};
}

export type MapParamList = {
  [ScreenName.NearbyBikes]: undefined;
};
