import type {Firestore, Timestamp} from 'firebase-admin/firestore';
import {z} from 'zod';
import {
  type Booking,
  bookingRiderSchema,
  bookingSchema,
  bookingWindowSchema,
  getInviteBookingId,
  OPEN_BOOKING_STATES,
} from '../../../domain/schemas/booking';
import {deriveDocumentId, getTypedCollection} from '../core/firestore';
import {createRequestError} from '../core/requestError';
import type {Transaction} from '../core/transaction';

const MAX_RIDER_BOOKING_COUNT = 50;

export function getBookingsRef(firestore: Firestore) {
  return getTypedCollection(firestore, 'bookings', bookingSchema);
}

export function getBookingRef(firestore: Firestore, bookingId: string) {
  return getBookingsRef(firestore).doc(bookingId);
}

export function getRidersRef(firestore: Firestore, bookingId: string) {
  return getTypedCollection(
    firestore,
    `bookings/${bookingId}/riders`,
    bookingRiderSchema,
  );
}

/** Starts with `bookingId`, so that a link needs only this id. */
export function deriveInviteId(bookingId: string, email: string): string {
  return `${bookingId}_${deriveDocumentId('invite', bookingId, email)}`;
}

export function getRiderRef(firestore: Firestore, inviteId: string) {
  return getRidersRef(firestore, getInviteBookingId(inviteId)).doc(inviteId);
}

/** The bookings of one fleet and type that list `userId` and overlap `fromMs` to `untilMs`, by `windowEnd`. */
export function getRiderBookingsQuery(
  firestore: Firestore,
  {
    userId,
    fleetId,
    bikeType,
  }: Pick<Booking, 'fleetId' | 'bikeType'> & {userId: string},
  fromMs: number,
  untilMs = fromMs,
) {
  return getBookingsRef(firestore)
    .where('riderUserIds', 'array-contains', userId)
    .where('fleetId', '==', fleetId)
    .where('bikeType', '==', bikeType)
    .where('state', 'in', ['confirmed', 'active', 'completed'])
    .where('windowEnd', '>', fromMs)
    .where('windowStart', '<=', untilMs)
    .limit(MAX_RIDER_BOOKING_COUNT);
}

/** The bookings that `userId` left after `instantMs`. Uses the automatic index of the map's entry. */
export function getLeftBookingsQuery(
  firestore: Firestore,
  userId: string,
  instantMs: number,
) {
  return getBookingsRef(firestore).where(
    `leftAtByUserId.${userId}`,
    '>',
    instantMs,
  );
}

/** Also the refusal for a booking that exists but is not the caller's. */
export function createBookingNotFoundError(bookingId: string) {
  return createRequestError(
    'booking_not_found',
    `No booking ${bookingId} for the caller`,
  );
}

export async function loadOrganizedBooking(
  transaction: Transaction,
  firestore: Firestore,
  userId: string,
  bookingId: string,
): Promise<Booking> {
  const bookingRef = getBookingRef(firestore, bookingId);
  const booking = (await transaction.get(bookingRef)).data();
  if (booking?.organizerId !== userId) {
    throw createBookingNotFoundError(bookingId);
  }
  return booking;
}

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
export type BookedWeek = z.infer<typeof bookedWeekSchema>;

export type BikePool = Pick<Booking, 'fleetId' | 'bikeType'>;

export function getBookedWeekRef(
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
