import {
  getUnlockBlocker,
  isBookingMember,
} from '../../../domain/booking/booking';
import type {Booking} from '../../../domain/schemas/booking';
import type {Bike} from '../../../domain/schemas/fleet';
import type {Dependencies} from '../core/dependencies';
import {createRequestError} from '../core/requestError';
import type {Transaction} from '../core/transaction';
import {loadAuthorizedBooking} from '../data/bookings';

export interface BookedStart {
  bookingId: string;
  bike: Pick<Bike, 'fleetId' | 'type'>;
}

/** Returns the booking if `userId` may start a ride on `bike` under it now. */
export async function authorizeBookedStart(
  transaction: Transaction,
  {firestore, getCurrentTimeMs}: Dependencies,
  userId: string,
  {bookingId, bike}: BookedStart,
): Promise<Booking> {
  const booking = await loadAuthorizedBooking(
    transaction,
    firestore,
    bookingId,
    candidate => isBookingMember(candidate, userId),
  );
  if (bike.fleetId !== booking.fleetId || bike.type !== booking.bikeType) {
    throw createRequestError(
      'booking_bike_mismatch',
      `Booking ${bookingId} is for type ${booking.bikeType} in fleet ${booking.fleetId}`,
    );
  }
  const blocker = getUnlockBlocker(booking, getCurrentTimeMs());
  if (blocker) {
    throw createRequestError(blocker, `Booking ${bookingId} allows no start`);
  }
  return booking;
}
