import {uniqBy} from 'es-toolkit';
import {FieldValue, type Firestore} from 'firebase-admin/firestore';
import {
  getPeakBookedQuantity,
  hasFormerMembers,
} from '../../../domain/booking/booking';
import {
  type Coverage,
  getRideCoverage,
  isRideCovered,
} from '../../../domain/booking/coverage';
import type {Booking} from '../../../domain/schemas/booking';
import type {Ride} from '../../../domain/schemas/ride';
import {DAY_MS} from '../../../domain/time';
import type {Dependencies} from '../core/dependencies';
import {loadRequiredDocument} from '../core/firestore';
import type {Transaction} from '../core/transaction';
import {
  getBookingRef,
  getLeftBookingsQuery,
  getRiderBookingsQuery,
} from '../data/bookings';
import {getOpenRideRef, getRideRef, getRidesRef} from '../data/rides';

/** For an open ride: includes the next 24 hours, so that its running cost stays 0 across consecutive bookings. */
export async function loadRideCoverage(
  dependencies: Dependencies,
  ride: Ride,
): Promise<Coverage[]> {
  const untilMs = dependencies.getCurrentTimeMs() + DAY_MS;
  return getRideCoverage(
    ride,
    await loadCoveringBookings(dependencies, ride, untilMs),
  );
}

/** For the settlement of `ride`: returns its coverage, and counts it on each covering booking, which prevents their cancellation. */
export async function applyRideCoverage(
  transaction: Transaction,
  dependencies: Dependencies,
  ride: Ride,
): Promise<Coverage[]> {
  const candidates = await loadCoveringBookings(
    dependencies,
    ride,
    ride.endedAt ?? dependencies.getCurrentTimeMs(),
  );
  const bookings = await Promise.all(
    candidates.map(booking =>
      recordCoveredRide(transaction, dependencies.firestore, booking),
    ),
  );
  return getRideCoverage(ride, bookings);
}

/** The members' open rides that `booking` covers although they did not start under it. */
export async function countCoveredOpenRides(
  {firestore, getCurrentTimeMs}: Dependencies,
  booking: Booking,
): Promise<number> {
  const rides = await Promise.all(
    booking.riderUserIds.map(async userId => {
      const openRide = (await getOpenRideRef(firestore, userId).get()).data();
      return (
        openRide && loadRequiredDocument(getRideRef(firestore, openRide.rideId))
      );
    }),
  );
  return rides.filter(
    ride =>
      ride &&
      ride.bookingId !== booking.id &&
      isRideCovered(ride, booking, getCurrentTimeMs()),
  ).length;
}

/** Excludes the booking that `ride` started under. */
async function loadCoveringBookings(
  {firestore}: Dependencies,
  ride: Ride,
  untilMs: number,
): Promise<Booking[]> {
  const snapshots = await Promise.all([
    getRiderBookingsQuery(firestore, ride, ride.createdAt, untilMs).get(),
    getLeftBookingsQuery(firestore, ride.userId, ride.createdAt).get(),
  ]);
  const bookings = uniqBy(
    snapshots.flatMap(({docs}) => docs.map(document => document.data())),
    ({id}) => id,
  ).filter(
    booking =>
      booking.id !== ride.bookingId && isRideCovered(ride, booking, untilMs),
  );
  const areFull = await Promise.all(
    bookings.map(booking => isFullDuringRide(firestore, booking, ride)),
  );
  return bookings.filter((_, index) => !areFull[index]);
}

/** True when the rides that started under `booking` reached its `quantity` at an instant of `ride`. */
async function isFullDuringRide(
  firestore: Firestore,
  booking: Booking,
  ride: Ride,
): Promise<boolean> {
  if (!hasFormerMembers(booking)) {
    return false;
  }
  const {docs} = await getRidesRef(firestore)
    .where('bookingId', '==', booking.id)
    .get();
  const bookedRides = docs
    .map(document => document.data())
    .filter(({state}) => state !== 'failed')
    .map(convertRideToWindow);
  const rideWindow = convertRideToWindow(ride);
  const leftAt = booking.leftAtByUserId?.[ride.userId] ?? Infinity;
  const peakRideCount = getPeakBookedQuantity(bookedRides, {
    ...rideWindow,
    windowEnd: Math.min(rideWindow.windowEnd, leftAt),
  });
  return peakRideCount >= booking.quantity;
}

function convertRideToWindow({createdAt, endedAt}: Ride) {
  return {windowStart: createdAt, windowEnd: endedAt ?? Infinity, quantity: 1};
}

/** Returns the current booking. */
async function recordCoveredRide(
  transaction: Transaction,
  firestore: Firestore,
  candidate: Booking,
): Promise<Booking> {
  const bookingRef = getBookingRef(firestore, candidate.id);
  // Only a booking with endedRideCount 0 can be cancelled concurrently, so no other is locked.
  const booking =
    candidate.endedRideCount === 0
      ? await loadRequiredDocument(bookingRef, transaction)
      : candidate;
  if (booking.state !== 'cancelled') {
    transaction.update(bookingRef, {
      endedRideCount: FieldValue.increment(1),
      ...(booking.state === 'confirmed' && {state: 'active'}),
    });
  }
  return booking;
}
