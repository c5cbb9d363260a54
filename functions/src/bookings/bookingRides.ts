import type {Transaction} from 'firebase-admin/firestore';
import type {BookedRideTerms, Booking} from '../../../domain/schemas/booking';
import type {Bike} from '../../../domain/schemas/fleet';
import type {Ride} from '../../../domain/schemas/ride';
import type {Dependencies} from '../core/dependencies';
import {loadRequiredDocument} from '../core/firestore';
import {createRequestError} from '../core/requestError';
import {getBookingRef} from '../data/bookings';
import {authorizeBookedStart, type BookedStart} from './authorizeBookedStart';
import {
  adjustBookedCapacity,
  countAvailableBikes,
  countNeededBikes,
} from './capacity';

/** The read phase of a booked ride's claim. Call `recordOpenRide` after the last read. */
export async function prepareBookedStart(
  transaction: Transaction,
  dependencies: Dependencies,
  userId: string,
  start: BookedStart,
) {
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
  const terms: BookedRideTerms = {
    organizerId: booking.organizerId,
    windowEnd: booking.windowEnd,
  };

  function recordOpenRide(rideId: string): void {
    updateRides(transaction, dependencies, booking, {
      ...booking,
      openRideIds: [...booking.openRideIds, rideId],
    });
  }

  return {terms, recordOpenRide};
}

/** The read phase of closing a booked ride. Call the result after the last read. */
export async function prepareBookedRideClose(
  transaction: Transaction,
  dependencies: Dependencies,
  bookingId: string,
) {
  const booking = await loadRequiredDocument(
    getBookingRef(dependencies.firestore, bookingId),
    transaction,
  );

  return function recordClosedRide(ride: Ride) {
    if (booking.openRideIds.includes(ride.id)) {
      updateRides(transaction, dependencies, booking, {
        openRideIds: booking.openRideIds.filter(id => id !== ride.id),
        endedRideCount:
          booking.endedRideCount + (ride.state === 'failed' ? 0 : 1),
        hasFailedUnlock:
          booking.hasFailedUnlock || ride.failureReason === 'lock_did_not_open',
      });
    }
  };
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
