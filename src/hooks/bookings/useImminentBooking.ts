import {isBookingImminent} from '../../../domain/booking/booking';
import type {Booking} from '../../../domain/schemas/booking';
import {useUser} from '../useUser';
import {useOpenBookings} from './useOpenBookings';

/** The booking that would cover such a bike after a short wait or an accepted invite. */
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
