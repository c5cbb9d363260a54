import {useEffect} from 'react';
import {getLocalDate} from '../../../domain/booking/bookingWindow';
import type {Booking} from '../../../domain/schemas/booking';
import {useWatchBookingQuery} from '../../redux/api/bookingsApi';
import {requestResolved} from '../../redux/features/storedRequestsSlice';
import {ScreenName} from '../../routes/screenName';
import {useRouteParams, useTabNavigation} from '../useAppNavigation';
import {useListener} from '../useListener';
import {useAppDispatch} from '../useStore';
import {useStoredRequest} from '../useSubmit';
import {useUser} from '../useUser';
import {useReceipt} from '../wallet/useReceipt';
import {getBookingStorageKey} from './useConfirmBooking';
import {useInviteResponse} from './useInviteResponse';
import {useBookingTime, useOpenBookings} from './useOpenBookings';

export function useBookingDetail() {
  const openTab = useTabNavigation();
  const {bookingId} = useRouteParams<ScreenName.BookingDetail>();
  const {value, status, retry} = useListener(useWatchBookingQuery(bookingId));
  const openBookings = useOpenBookings().value;
  // A rider's removal ends the document's listener with null. After a new invite, only the query's listener emits.
  const booking = value ?? openBookings?.find(({id}) => id === bookingId);
  useRequestResolution(booking);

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

/** Deletes the stored request that created `booking`, whose outcome the rider now sees. */
function useRequestResolution(booking: Booking | undefined): void {
  const dispatch = useAppDispatch();
  const storageKey =
    booking &&
    getBookingStorageKey(
      booking.fleetId,
      getLocalDate(booking.windowStart, booking.timezone),
    );
  const storedRequest = useStoredRequest(storageKey);
  const isResolved =
    storedRequest !== undefined &&
    storedRequest.requestId === booking?.requestId;

  useEffect(() => {
    if (storageKey && isResolved) {
      dispatch(requestResolved(storageKey));
    }
  }, [dispatch, isResolved, storageKey]);
}
