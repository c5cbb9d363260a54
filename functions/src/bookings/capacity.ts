import {
  FieldValue,
  type Firestore,
  type Query,
  Timestamp,
} from 'firebase-admin/firestore';
import {z} from 'zod';
import {
  BIKE_HOLD_LEAD_MS,
  getPeakBookedQuantity,
} from '../../../domain/booking/booking';
import {MAX_BOOKING_QUANTITY} from '../../../domain/limits';
import {
  type Booking,
  type BookingWindow,
  bookingWindowSchema,
} from '../../../domain/schemas/booking';
import type {Bike, BikeStatus} from '../../../domain/schemas/fleet';
import {DAY_MS} from '../../../domain/time';
import type {Dependencies} from '../core/dependencies';
import {getTypedCollection} from '../core/firestore';
import type {Transaction} from '../core/transaction';
import {getBikesRef} from '../data/fleets';

const WEEK_MS = 7 * DAY_MS;
const SERVICEABLE_STATUSES: BikeStatus[] = ['available', 'reserved', 'in_use'];

/**
 * `fleets/{fleetId}/bookedWeeks/{bikeType}_{weekIndex}`: the totals of each distinct
 * window that touches the week. Windows start on a half-hour grid, so a document's
 * size is bounded however many bookings it sums.
 */
const bookedWeekSchema = z.object({
  windows: z.record(
    z.string(),
    bookingWindowSchema.extend({
      quantity: z.number(),
      openRideCount: z.number(),
    }),
  ),
  /** TTL field. */
  deleteAt: z.custom<Timestamp>(),
});

type BikePool = Pick<Booking, 'fleetId' | 'bikeType'>;
type PoolWindow = BikePool & BookingWindow;

/** Needs no read, so it fits the write phase of any transaction. */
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

/** How many bikes can still be booked for the rest of the window, up to `MAX_BOOKING_QUANTITY`. */
export async function countBookableBikes(
  dependencies: Dependencies,
  poolWindow: PoolWindow,
  transaction?: Transaction,
): Promise<number> {
  const {firestore, getCurrentTimeMs} = dependencies;
  const nowMs = getCurrentTimeMs();
  const remainingWindow = {
    ...poolWindow,
    windowStart: Math.max(poolWindow.windowStart, nowMs),
  };
  const bookedQuantity = getPeakBookedQuantity(
    await loadBookedWindows(firestore, remainingWindow, transaction),
    remainingWindow,
  );
  // Outside the transaction, which would otherwise lock these bikes against every ride.
  const serviceableCount = await countBikes(
    getBikesQuery(firestore, poolWindow, SERVICEABLE_STATUSES),
    bookedQuantity + MAX_BOOKING_QUANTITY,
  );
  const unbookedCount = Math.max(0, serviceableCount - bookedQuantity);
  if (poolWindow.windowStart > nowMs + BIKE_HOLD_LEAD_MS) {
    return unbookedCount;
  }

  // So close to the window, a bike that is in use may not be back in time.
  const neededCount = await countNeededBikes(
    dependencies,
    poolWindow,
    nowMs,
    transaction,
  );
  const availableCount = await countAvailableBikes(
    dependencies,
    poolWindow,
    neededCount + MAX_BOOKING_QUANTITY,
  );
  return Math.min(unbookedCount, Math.max(0, availableCount - neededCount));
}

/** The bikes booked from now until the lead time after `latestStartMs` that no booked ride has taken yet. */
export async function countNeededBikes(
  {firestore, getCurrentTimeMs}: Dependencies,
  pool: BikePool,
  latestStartMs: number,
  transaction?: Transaction,
): Promise<number> {
  const holdWindow = {
    ...pool,
    windowStart: getCurrentTimeMs(),
    // windowEnd is exclusive, and a window exactly one lead time away counts.
    windowEnd: latestStartMs + BIKE_HOLD_LEAD_MS + 1,
  };
  const windows = await loadBookedWindows(firestore, holdWindow, transaction);
  return getPeakBookedQuantity(
    windows.map(totals => ({
      ...totals,
      quantity: totals.quantity - totals.openRideCount,
    })),
    holdWindow,
  );
}

/** Includes each bike whose reservation has expired. */
export async function countAvailableBikes(
  {firestore, getCurrentTimeMs}: Dependencies,
  pool: BikePool,
  maxCount: number,
  transaction?: Transaction,
): Promise<number> {
  const availableCount = await countBikes(
    getBikesQuery(firestore, pool, ['available']),
    maxCount,
    transaction,
  );
  if (availableCount === maxCount) {
    return availableCount;
  }
  const reservedBikes = getBikesQuery(firestore, pool, ['reserved']);
  const expiredCount = await countBikes(
    reservedBikes.where('reservedUntil', '<=', getCurrentTimeMs()),
    maxCount - availableCount,
    transaction,
  );
  return availableCount + expiredCount;
}

/** Stops at `maxCount`, which bounds the cost and the bikes that `transaction` locks. */
async function countBikes(
  bikes: Query<Bike, Bike>,
  maxCount: number,
  transaction?: Transaction,
): Promise<number> {
  const countQuery = bikes.limit(maxCount).count();
  return (await (transaction?.get(countQuery) ?? countQuery.get())).data()
    .count;
}

async function loadBookedWindows(
  firestore: Firestore,
  poolWindow: PoolWindow,
  transaction?: Transaction,
) {
  const weeks = await Promise.all(
    getWeekIndexes(poolWindow)
      .map(weekIndex => getBookedWeekRef(firestore, poolWindow, weekIndex))
      .map(weekRef => transaction?.get(weekRef) ?? weekRef.get()),
  );
  // A window that touches several weeks has the same entry in each.
  const windowsByKey = new Map(
    weeks.flatMap(week => Object.entries(week.data()?.windows ?? {})),
  );
  return [...windowsByKey.values()];
}

/** Weeks since the epoch. */
function getWeekIndexes({windowStart, windowEnd}: BookingWindow): number[] {
  const firstIndex = Math.floor(windowStart / WEEK_MS);
  const weekCount = Math.ceil(windowEnd / WEEK_MS) - firstIndex;
  return Array.from({length: weekCount}, (_, offset) => firstIndex + offset);
}

function getBookedWeekRef(
  firestore: Firestore,
  {fleetId, bikeType}: BikePool,
  weekIndex: number,
) {
  return getTypedCollection(
    firestore,
    `fleets/${fleetId}/bookedWeeks`,
    bookedWeekSchema,
  ).doc(`${bikeType}_${weekIndex}`);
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
