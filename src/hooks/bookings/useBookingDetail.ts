import {useWatchBookingQuery} from '../../redux/api/bookingsApi';
import type {ScreenName} from '../../routes/screenName';
import {useRouteParams} from '../useAppNavigation';
import {useListener} from '../useListener';
import {useUser} from '../useUser';
import {useReceipt} from '../wallet/useReceipt';
import {useBookingTime, useOpenBookings} from './useOpenBookings';

export function useBookingDetail() {
  const {bookingId} = useRouteParams<ScreenName.BookingDetail>();
  const {value, status, retry} = useListener(useWatchBookingQuery(bookingId));
  const storedBooking = useOpenBookings().value?.find(
    ({id}) => id === bookingId,
  );
  return {
    booking: value === undefined ? storedBooking : value,
    status,
    retry,
    /** Null for an invitee, and until an at-unlock booking is settled. */
    receipt: useReceipt(bookingId).value,
    userId: useUser().id,
    nowMs: useBookingTime(),
  };
}
