import type {BookedRideTerms, Booking} from '../../../domain/schemas/booking';
import type {Bike} from '../../../domain/schemas/fleet';
import type {Ride} from '../../../domain/schemas/ride';
import type {Dependencies} from '../core/dependencies';
import {loadRequiredDocument} from '../core/firestore';
import {createRequestError} from '../core/requestError';
import type {Transaction} from '../core/transaction';
import {getBookingRef} from '../data/bookings';
import {authorizeBookedStart, type BookedStart} from './authorizeBookedStart';
import {
  adjustBookedCapacity,
  countAvailableBikes,
  countNeededBikes,
} from './capacity';

/** Authorizes `start` and adds `rideId` to the booking's `openRideIds`. */
export async function recordBookedStart(
  transaction: Transaction,
  dependencies: Dependencies,
  userId: string,
  start: BookedStart,
  rideId: string,
): Promise<BookedRideTerms> {
  const booking = await authorizeBookedStart(
    transaction,
    dependencies,
    userId,
    start,
  );
  if (!booking.isPaid) {
    throw createRequestError(
      'booking_payment_pending',
      `Booking ${booking.id} is not paid`,
    );
  }
  updateRides(transaction, dependencies, booking, {
    ...booking,
    openRideIds: [...booking.openRideIds, rideId],
  });
  return {organizerId: booking.organizerId, windowEnd: booking.windowEnd};
}

/** Removes a ride that has ended or failed from its booking's `openRideIds`. */
export async function recordBookedRideClose(
  transaction: Transaction,
  dependencies: Dependencies,
  ride: Ride,
): Promise<void> {
  if (ride.bookingId === null) {
    return;
  }
  const booking = await loadRequiredDocument(
    getBookingRef(dependencies.firestore, ride.bookingId),
    transaction,
  );

  if (booking.openRideIds.includes(ride.id)) {
    updateRides(transaction, dependencies, booking, {
      openRideIds: booking.openRideIds.filter(id => id !== ride.id),
      endedRideCount:
        booking.endedRideCount + (ride.state === 'failed' ? 0 : 1),
      hasFailedUnlock:
        booking.hasFailedUnlock || ride.failureReason === 'lock_did_not_open',
    });
  }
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

/** Throws `bike_needed_for_booking` when taking `bike` by `latestStartMs` would leave too few for bookings. */
export async function assertBikeNotNeededByBookings(
  transaction: Transaction,
  dependencies: Dependencies,
  bike: Bike,
  latestStartMs = dependencies.getCurrentTimeMs(),
): Promise<void> {
  const pool = {fleetId: bike.fleetId, bikeType: bike.type};
  const neededCount = await countNeededBikes(
    dependencies,
    pool,
    latestStartMs,
    transaction,
  );
  if (neededCount === 0) {
    return;
  }
  const requiredCount = neededCount + 1;
  const availableCount = await countAvailableBikes(
    dependencies,
    pool,
    requiredCount,
    transaction,
  );
  if (availableCount < requiredCount) {
    throw createRequestError(
      'bike_needed_for_booking',
      `Bookings need every available bike of type ${bike.type} in fleet ${bike.fleetId}`,
    );
  }
}

function updateRides(
  transaction: Transaction,
  {firestore}: Dependencies,
  booking: Booking,
  {
    openRideIds,
    endedRideCount,
    hasFailedUnlock,
  }: Pick<Booking, 'openRideIds' | 'endedRideCount' | 'hasFailedUnlock'>,
): void {
  transaction.update(getBookingRef(firestore, booking.id), {
    openRideIds,
    endedRideCount,
    hasFailedUnlock,
    state: openRideIds.length + endedRideCount > 0 ? 'active' : 'confirmed',
  });
  adjustBookedCapacity(transaction, firestore, booking, {
    openRideCountDelta: openRideIds.length - booking.openRideIds.length,
  });
}
