import {FieldValue} from 'firebase-admin/firestore';
import type {Ride} from '../../../domain/schemas/ride';
import type {Dependencies} from '../core/dependencies';
import {loadRequiredDocument} from '../core/firestore';
import type {Transaction} from '../core/transaction';
import {getBookingRef} from '../data/bookings';
import {adjustBookedCapacity} from './capacity';

/** Removes a ride that has ended or failed from its booking's `openRideIds`. */
export async function recordBookedRideClose(
  transaction: Transaction,
  {firestore}: Dependencies,
  ride: Ride,
): Promise<void> {
  if (ride.bookingId === null) {
    return;
  }
  const bookingRef = getBookingRef(firestore, ride.bookingId);
  // A cancelled ride whose lock opened has used the booking.
  const hasFailed = ride.startedAt === null;
  // Only a failed ride depends on the other rides. Locking the booking at every end would deadlock concurrent ends.
  const booking = await loadRequiredDocument(
    bookingRef,
    hasFailed ? transaction : undefined,
  );
  if (!booking.openRideIds.includes(ride.id)) {
    return;
  }

  const isOnlyRide = booking.openRideIds.length + booking.endedRideCount === 1;
  transaction.update(bookingRef, {
    openRideIds: FieldValue.arrayRemove(ride.id),
    endedRideCount: FieldValue.increment(hasFailed ? 0 : 1),
    state: hasFailed && isOnlyRide ? 'confirmed' : 'active',
    ...(ride.failureReason === 'lock_did_not_open' && {hasFailedUnlock: true}),
  });
  adjustBookedCapacity(transaction, firestore, booking, {
    openRideCountDelta: -1,
  });
}

/** For a failed ride whose log later shows an unlock. False when its booking has been refunded meanwhile. */
export async function recordLateUnlock(
  transaction: Transaction,
  {firestore}: Dependencies,
  bookingId: string,
): Promise<boolean> {
  const bookingRef = getBookingRef(firestore, bookingId);
  const {state, isPaid} = await loadRequiredDocument(bookingRef, transaction);
  if (state === 'cancelled' || !isPaid) {
    return false;
  }
  transaction.update(bookingRef, {
    endedRideCount: FieldValue.increment(1),
    state: state === 'confirmed' ? 'active' : state,
  });
  return true;
}

/** Sets `hasFailedUnlock` before the unlock, because the ride's cancellation alone allows no refund. */
export async function recordUnreachableLock(
  {firestore}: Dependencies,
  {bookingId, sequenceNumber}: Ride,
): Promise<void> {
  if (bookingId !== null && sequenceNumber === 0) {
    await getBookingRef(firestore, bookingId).update({hasFailedUnlock: true});
  }
}
