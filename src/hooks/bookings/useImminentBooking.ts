import {isBookingImminent} from '../../../domain/booking';
import type {Booking} from '../../../domain/schemas/booking';
import type {Bike} from '../../../domain/schemas/fleet';
import {useUser} from '../useUser';
import {useOpenBookings} from './useOpenBookings';

/** The booking that would cover `bike` after a short wait or an accepted invite. */
export function useImminentBooking(
  bike: Bike,
  nowMs: number,
): Booking | undefined {
  const userId = useUser().id;
  return useOpenBookings().value?.find(
    booking =>
      booking.fleetId === bike.fleetId &&
      booking.bikeType === bike.type &&
      isBookingImminent(booking, userId, nowMs),
  );
}
