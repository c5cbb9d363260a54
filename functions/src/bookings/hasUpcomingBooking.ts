import {OPEN_BOOKING_STATES} from '../../../domain/schemas/booking';
import type {Dependencies} from '../core/dependencies';
import {getBookingsRef} from './bookingReferences';

/** True while `userId` organizes a booking that can still charge or refund them. */
export async function hasUpcomingBooking(
  {firestore}: Dependencies,
  userId: string,
): Promise<boolean> {
  const openBookings = await getBookingsRef(firestore)
    .where('organizerId', '==', userId)
    .where('state', 'in', OPEN_BOOKING_STATES)
    .limit(1)
    .get();
  return !openBookings.empty;
}
