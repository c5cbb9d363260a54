import {useEffect} from 'react';
import {useWatchBookingQuery} from '../../redux/api/bookingsApi';
import {requestResolved} from '../../redux/features/storedRequestsSlice';
import {ScreenName} from '../../routes/screenName';
import {useRouteParams, useTabNavigation} from '../useAppNavigation';
import {useListener} from '../useListener';
import {useAppDispatch} from '../useStore';
import {useUser} from '../useUser';
import {useReceipt} from '../wallet/useReceipt';
import {useInviteResponse} from './useInviteResponse';
import {useBookingTime, useOpenBookings} from './useOpenBookings';

export function useBookingDetail() {
  const dispatch = useAppDispatch();
  const openTab = useTabNavigation();
  const {bookingId} = useRouteParams<ScreenName.BookingDetail>();
  const {value, status, retry} = useListener(useWatchBookingQuery(bookingId));
  const openBookings = useOpenBookings().value;
  // A rider's removal ends the document's listener with null. After a new invite, only the query's listener emits.
  const booking = value ?? openBookings?.find(({id}) => id === bookingId);
  // Displaying `booking` resolves the stored request that created it.
  useEffect(() => {
    dispatch(requestResolved(booking?.requestId));
  }, [booking?.requestId, dispatch]);

  return {
    booking,
    status,
    retry,
    /** Null for an invitee, and until an at-unlock booking is settled. */
    receipt: useReceipt(bookingId).value,
    inviteResponse: useInviteResponse(bookingId, () =>
      openTab(ScreenName.Trips, {section: 'bookings'}),
    ),
    userId: useUser().id,
    nowMs: useBookingTime(),
  };
}
