import type {Firestore, Transaction} from 'firebase-admin/firestore';
import {OPEN_BOOKING_STATES} from '../../../domain/schemas/booking';
import {getBookingsRef} from '../data/bookings';

/** True while `userId` organizes a booking that can still charge or refund them. */
export async function hasOpenBooking(
  transaction: Transaction,
  firestore: Firestore,
  userId: string,
): Promise<boolean> {
  const openBookings = await transaction.get(
    getBookingsRef(firestore)
      .where('organizerId', '==', userId)
      .where('state', 'in', OPEN_BOOKING_STATES)
      .limit(1),
  );
  return !openBookings.empty;
}
