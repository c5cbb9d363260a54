import type {BikeKey} from '../../../domain/schemas/fleet';
import type {ScreenName} from '../screenName';

export type RideParamList = {
  [ScreenName.StartRide]: BikeKey & {bookingId: string | null};
  [ScreenName.ActiveRide]: undefined;
  [ScreenName.EndRide]: undefined;
  [ScreenName.Feedback]: {rideId: string};
  [ScreenName.ShareLocation]: undefined;
  [ScreenName.SharedRide]: {shareId: string};
};
