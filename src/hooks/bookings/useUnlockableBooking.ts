import {
  getUnlockBlocker,
  isBookingMember,
} from '../../../domain/booking/booking';
import type {Booking} from '../../../domain/schemas/booking';
import {useUser} from '../useUser';
import {useBookingTime, useOpenBookings} from './useOpenBookings';

/** The booking under which the user can start such a bike now, or null. */
export function useUnlockableBooking({
  fleetId,
  bikeType,
}: Pick<Booking, 'fleetId' | 'bikeType'>): Booking | null {
  const user = useUser();
  const nowMs = useBookingTime();
  const {value: bookings} = useOpenBookings();
  return (
    bookings?.find(
      booking =>
        booking.fleetId === fleetId &&
        booking.bikeType === bikeType &&
        isBookingMember(booking, user.id) &&
        getUnlockBlocker(booking, nowMs) === null,
    ) ?? null
  );
}
