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
  const hasFailed = ride.state === 'failed';
  // Only a failure depends on the other rides. A group that ends together would deadlock on the lock.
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

/**
 * Call when the lock of `ride` gave no reply. Before the unlock, that counts as a failed
 * one: the rider can then only cancel the ride, which alone does not allow a refund.
 */
export async function recordUnreachableLock(
  {firestore}: Dependencies,
  {bookingId, sequenceNumber}: Ride,
): Promise<void> {
  if (bookingId !== null && sequenceNumber === 0) {
    await getBookingRef(firestore, bookingId).update({hasFailedUnlock: true});
  }
}
