import {range} from 'es-toolkit';
import {
  type DocumentSnapshot,
  FieldValue,
  type Firestore,
  type Query,
  Timestamp,
} from 'firebase-admin/firestore';
import {
  BIKE_HOLD_LEAD_MS,
  getPeakBookedQuantity,
} from '../../../domain/booking/booking';
import {MAX_BOOKING_QUANTITY} from '../../../domain/limits';
import type {Booking, BookingWindow} from '../../../domain/schemas/booking';
import type {Bike, BikeStatus} from '../../../domain/schemas/fleet';
import {DAY_MS} from '../../../domain/time';
import type {Dependencies} from '../core/dependencies';
import {createRequestError} from '../core/requestError';
import type {Transaction} from '../core/transaction';
import {
  type BikePool,
  type BookedWeek,
  getBookedWeekRef,
} from '../data/bookings';
import {getBikesRef} from '../data/fleets';

const WEEK_MS = 7 * DAY_MS;
/** Firestore bills a count up to this limit as one read. */
const SINGLE_READ_COUNT_LIMIT = 1000;
const SERVICEABLE_STATUSES: BikeStatus[] = ['available', 'reserved', 'in_use'];

type PoolWindow = BikePool & BookingWindow;

/** Reads nothing, so concurrent adjustments do not conflict. */
export function adjustBookedCapacity(
  transaction: Transaction,
  firestore: Firestore,
  booking: PoolWindow,
  {quantityDelta = 0, openRideCountDelta = 0},
): void {
  const {windowStart, windowEnd} = booking;
  const totals = {
    windowStart,
    windowEnd,
    quantity: FieldValue.increment(quantityDelta),
    openRideCount: FieldValue.increment(openRideCountDelta),
  };
  for (const weekIndex of getWeekIndexes(booking)) {
    transaction.merge(getBookedWeekRef(firestore, booking, weekIndex), {
      windows: {[`${windowStart}_${windowEnd}`]: totals},
      deleteAt: Timestamp.fromMillis((weekIndex + 2) * WEEK_MS),
    });
  }
}

/** The remaining capacity for the rest of `poolWindow`, up to `MAX_BOOKING_QUANTITY`. */
export async function countBookableBikes(
  dependencies: Dependencies,
  poolWindow: PoolWindow,
): Promise<number> {
  return (await loadCapacity(dependencies, poolWindow)).remainingCount;
}

/**
 * Adds `booking` to the totals, or throws `booking_capacity_exceeded`. The commit fails
 * if a week's totals have changed since they were read; see `retryOnConflict`.
 */
export async function reserveCapacity(
  transaction: Transaction,
  dependencies: Dependencies,
  booking: Booking,
): Promise<void> {
  const {remainingCount, weeks} = await loadCapacity(dependencies, booking);
  if (booking.quantity > remainingCount) {
    throw createRequestError(
      'booking_capacity_exceeded',
      `Quantity ${booking.quantity} exceeds remainingCount ${remainingCount}`,
      {remainingCount},
    );
  }
  // These writes carry the preconditions, which a merge cannot. The merge then sets deleteAt.
  const deleteAt = Timestamp.fromMillis(booking.windowEnd);
  for (const {ref, updateTime} of weeks) {
    if (updateTime) {
      transaction.update(ref, {deleteAt}, {lastUpdateTime: updateTime});
    } else {
      transaction.create(ref, {windows: {}, deleteAt});
    }
  }
  adjustBookedCapacity(transaction, dependencies.firestore, booking, {
    quantityDelta: booking.quantity,
  });
}

/**
 * Throws `bike_needed_for_booking` when taking `bike` by `latestStartMs` would leave too
 * few for bookings. It locks nothing, so simultaneous starts can each pass it.
 */
export async function assertBikeNotNeededByBookings(
  dependencies: Dependencies,
  bike: Pick<Bike, 'fleetId' | 'type'>,
  latestStartMs = dependencies.getCurrentTimeMs(),
): Promise<void> {
  const pool = {fleetId: bike.fleetId, bikeType: bike.type};
  // Counting before `neededCount` is known saves a round trip.
  const [neededCount, limitedCount] = await Promise.all([
    countNeededBikes(dependencies, pool, latestStartMs),
    countAvailableBikes(dependencies, pool, SINGLE_READ_COUNT_LIMIT),
  ]);
  const availableCount =
    neededCount < SINGLE_READ_COUNT_LIMIT
      ? limitedCount
      : await countAvailableBikes(dependencies, pool, neededCount + 1);
  if (neededCount > 0 && availableCount <= neededCount) {
    throw createRequestError(
      'bike_needed_for_booking',
      `Bookings need every available bike of type ${bike.type} in fleet ${bike.fleetId}`,
    );
  }
}

/** Includes each bike whose reservation has expired. */
export async function countAvailableBikes(
  {firestore, getCurrentTimeMs}: Dependencies,
  pool: BikePool,
  maxCount: number,
): Promise<number> {
  const reservedBikes = getBikesQuery(firestore, pool, ['reserved']);
  const [availableCount, expiredCount] = await Promise.all([
    countBikes(getBikesQuery(firestore, pool, ['available']), maxCount),
    countBikes(
      reservedBikes.where('reservedUntil', '<=', getCurrentTimeMs()),
      maxCount,
    ),
  ]);
  return Math.min(maxCount, availableCount + expiredCount);
}

async function loadCapacity(
  dependencies: Dependencies,
  poolWindow: PoolWindow,
) {
  const {firestore, getCurrentTimeMs} = dependencies;
  const nowMs = getCurrentTimeMs();
  const remainingWindow = {
    ...poolWindow,
    windowStart: Math.max(poolWindow.windowStart, nowMs),
  };
  // Within the lead time, a bike that is in use may not be returned by windowStart.
  const isImminent = poolWindow.windowStart <= nowMs + BIKE_HOLD_LEAD_MS;
  const [weeks, neededCount] = await Promise.all([
    loadBookedWeeks(firestore, remainingWindow),
    isImminent ? countNeededBikes(dependencies, poolWindow, nowMs) : 0,
  ]);
  const bookedQuantity = getPeakBookedQuantity(
    getBookedWindows(weeks),
    remainingWindow,
  );
  const [serviceableCount, availableCount] = await Promise.all([
    countBikes(
      getBikesQuery(firestore, poolWindow, SERVICEABLE_STATUSES),
      bookedQuantity + MAX_BOOKING_QUANTITY,
    ),
    isImminent
      ? countAvailableBikes(
          dependencies,
          poolWindow,
          neededCount + MAX_BOOKING_QUANTITY,
        )
      : Infinity,
  ]);
  const remainingCount = Math.min(
    serviceableCount - bookedQuantity,
    availableCount - neededCount,
  );
  return {remainingCount: Math.max(0, remainingCount), weeks};
}

/** The quantity booked from now until the lead time after `latestStartMs`, less the bookings' open rides. */
async function countNeededBikes(
  {firestore, getCurrentTimeMs}: Dependencies,
  pool: BikePool,
  latestStartMs: number,
): Promise<number> {
  const holdWindow = {
    ...pool,
    windowStart: getCurrentTimeMs(),
    // windowEnd is exclusive, and a window exactly one lead time away counts.
    windowEnd: latestStartMs + BIKE_HOLD_LEAD_MS + 1,
  };
  const weeks = await loadBookedWeeks(firestore, holdWindow);
  return getPeakBookedQuantity(
    getBookedWindows(weeks).map(totals => ({
      ...totals,
      quantity: totals.quantity - totals.openRideCount,
    })),
    holdWindow,
  );
}

/** Stops at `maxCount`, which bounds the cost. In a transaction it would lock the bikes against every ride. */
async function countBikes(
  bikes: Query<unknown>,
  maxCount: number,
): Promise<number> {
  return (await bikes.limit(maxCount).count().get()).data().count;
}

function loadBookedWeeks(firestore: Firestore, poolWindow: PoolWindow) {
  return Promise.all(
    getWeekIndexes(poolWindow).map(weekIndex =>
      getBookedWeekRef(firestore, poolWindow, weekIndex).get(),
    ),
  );
}

function getBookedWindows(weeks: DocumentSnapshot<BookedWeek, BookedWeek>[]) {
  // A window that touches several weeks has the same entry in each.
  const windowsByKey = new Map(
    weeks.flatMap(week => Object.entries(week.data()?.windows ?? {})),
  );
  return [...windowsByKey.values()];
}

/** Weeks since the epoch. */
function getWeekIndexes({windowStart, windowEnd}: BookingWindow): number[] {
  return range(
    Math.floor(windowStart / WEEK_MS),
    Math.ceil(windowEnd / WEEK_MS),
  );
}

function getBikesQuery(
  firestore: Firestore,
  {fleetId, bikeType}: BikePool,
  statuses: BikeStatus[],
) {
  return getBikesRef(firestore, fleetId)
    .where('type', '==', bikeType)
    .where('status', 'in', statuses);
}
