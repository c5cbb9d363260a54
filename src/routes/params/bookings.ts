import type {BookingDraft} from '../../../domain/callables/bookings';
import type {BikeType} from '../../../domain/schemas/fleet';
import type {ScreenName} from '../screenName';

export type BookingParamList = {
  [ScreenName.NewBooking]: {fleetId: string; bikeType: BikeType} | undefined;
  [ScreenName.ConfirmBooking]: {draft: BookingDraft};
  [ScreenName.BookingDetail]: {bookingId: string};
  [ScreenName.Invite]: {inviteId: string};
};
