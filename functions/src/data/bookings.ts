import type {Firestore} from 'firebase-admin/firestore';
import {
  type Booking,
  bookingRiderSchema,
  bookingSchema,
  OPEN_BOOKING_STATES,
} from '../../../domain/schemas/booking';
import {deriveDocumentId, getTypedCollection} from '../core/firestore';
import {createRequestError} from '../core/requestError';
import type {Transaction} from '../core/transaction';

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

export function getInviteBookingId(inviteId: string): string {
  return inviteId.replace(/_[^_]*$/, '');
}

export function getRiderRef(firestore: Firestore, inviteId: string) {
  return getRidersRef(firestore, getInviteBookingId(inviteId)).doc(inviteId);
}

/** A booking for which `isAuthorized` is false gets the same refusal as a missing one. */
export async function loadAuthorizedBooking(
  transaction: Transaction,
  firestore: Firestore,
  bookingId: string,
  isAuthorized: (booking: Booking) => boolean,
): Promise<Booking> {
  const bookingRef = getBookingRef(firestore, bookingId);
  const booking = (await transaction.get(bookingRef)).data();
  if (!booking || !isAuthorized(booking)) {
    throw createRequestError(
      'booking_not_found',
      `No booking ${bookingId} for the caller`,
    );
  }
  return booking;
}

export function loadOrganizedBooking(
  transaction: Transaction,
  firestore: Firestore,
  userId: string,
  bookingId: string,
): Promise<Booking> {
  return loadAuthorizedBooking(
    transaction,
    firestore,
    bookingId,
    booking => booking.organizerId === userId,
  );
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
