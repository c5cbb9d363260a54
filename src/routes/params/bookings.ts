import type {BikeType} from '../../../domain/schemas/fleet';
import type {ScreenName} from '../screenName';

export type BookingParamList = {
  [ScreenName.NewBooking]: {fleetId: string; bikeType: BikeType} | undefined;
  [ScreenName.ConfirmBooking]: undefined;
  [ScreenName.BookingDetail]: {bookingId: string};
  [ScreenName.Invite]: {inviteId: string};
};
