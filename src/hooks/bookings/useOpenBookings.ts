import {noop} from 'es-toolkit';
import {useEffect} from 'react';
import {isBookingImminent} from '../../../domain/booking/booking';
import type {Booking} from '../../../domain/schemas/booking';
import {SECOND_MS} from '../../../domain/time';
import {useWatchOpenBookingsQuery} from '../../redux/api/bookingsApi';
import {callFunction} from '../../redux/api/requests';
import {
  openBookingsReceived,
  selectStoredBookings,
} from '../../redux/features/bookingSlice';
import {useCurrentTime} from '../useCurrentTime';
import {type Listener, useListener} from '../useListener';
import {useServices} from '../useServices';
import {useAppDispatch, useAppSelector} from '../useStore';
import {useUser} from '../useUser';

const REFRESH_INTERVAL_MS = 5 * SECOND_MS;

/** The current time, refreshed often enough to detect a window opening or closing. */
export function useBookingTime(): number {
  return useCurrentTime(REFRESH_INTERVAL_MS);
}

/**
 * The bookings that the user organizes, has joined or is invited to, earliest first.
 * The value is the stored copy until the server responds.
 */
export function useOpenBookings(): Listener<Booking[]> {
  const listener = useListener(useWatchOpenBookingsQuery(useUser().id));
  const storedBookings = useAppSelector(selectStoredBookings);
  return {...listener, value: listener.value ?? storedBookings};
}

/** The booking that covers `fleetId` and `bikeType` once its imminent window opens or its invite is accepted. */
export function useImminentBooking(
  {fleetId, bikeType}: Pick<Booking, 'fleetId' | 'bikeType'>,
  nowMs: number,
): Booking | undefined {
  const userId = useUser().id;
  return useOpenBookings().value?.find(
    booking =>
      booking.fleetId === fleetId &&
      booking.bikeType === bikeType &&
      isBookingImminent(booking, userId, nowMs),
  );
}

/** Attaches the invites that predate the user's address, and stores the open bookings for an offline launch. */
export function useBookingSync(): void {
  const dispatch = useAppDispatch();
  const {id: userId, email} = useUser();
  const {value: bookings, status} = useListener(
    useWatchOpenBookingsQuery(userId),
  );
  const {firebase} = useServices();
  const isConnected = status === 'ready';

  useEffect(() => {
    if (isConnected) {
      callFunction(firebase, 'claimInvites', {}).catch(noop);
    }
  }, [email, firebase, isConnected]);

  useEffect(() => {
    if (bookings) {
      dispatch(openBookingsReceived(bookings));
    }
  }, [bookings, dispatch]);
}
