import type {Booking} from '../../../domain/schemas/booking';
import type {Dependencies} from '../core/dependencies';
import {deriveDocumentId, loadRequiredDocument} from '../core/firestore';
import {runTransaction, type Transaction} from '../core/transaction';
import {getBookingRef} from '../data/bookings';
import {loadUser} from '../data/users';
import {chargePayment} from '../payments/chargePayment';
import {
  createDeclineNotification,
  loadInvitees,
  queueBookingNotification,
  queueFirstInvites,
} from './bookingNotifications';
import {writeCancellation} from './bookingSettlement';
import {getRiderIdFields, loadRoster} from './roster';

/** Charges a `pending_payment` booking and applies the outcome. Idempotent; returns the stored booking. */
export async function finishPrepayment(
  dependencies: Dependencies,
  bookingId: string,
): Promise<Booking> {
  const {firestore, getCurrentTimeMs} = dependencies;
  const bookingRef = getBookingRef(firestore, bookingId);
  const storedBooking = await loadRequiredDocument(bookingRef);
  if (storedBooking.state !== 'pending_payment') {
    return storedBooking;
  }

  const outcome = await chargePayment(dependencies, bookingId);
  await runTransaction(firestore, async transaction => {
    const booking = await loadRequiredDocument(bookingRef, transaction);
    if (booking.state !== 'pending_payment') {
      return;
    }
    if (outcome.state === 'declined') {
      await cancelDeclinedBooking(
        transaction,
        dependencies,
        booking,
        outcome.declineReason,
      );
    } else if (booking.windowEnd <= getCurrentTimeMs()) {
      await writeCancellation(transaction, dependencies, booking);
    } else if (outcome.state === 'paid') {
      await confirmBooking(transaction, dependencies, booking);
    }
  });
  return loadRequiredDocument(bookingRef);
}

async function confirmBooking(
  transaction: Transaction,
  dependencies: Dependencies,
  booking: Booking,
): Promise<void> {
  const {firestore} = dependencies;
  const {riders} = await loadRoster(transaction, firestore, booking);
  const invitees = await loadInvitees(firestore, riders);

  transaction.update(getBookingRef(firestore, booking.id), {
    ...getRiderIdFields(booking.organizerId, riders),
    state: 'confirmed',
    isPaid: true,
  });
  queueFirstInvites(transaction, dependencies, booking, invitees);
}

async function cancelDeclinedBooking(
  transaction: Transaction,
  dependencies: Dependencies,
  booking: Booking,
  declineReason: string,
): Promise<void> {
  const organizer = await loadUser(dependencies.firestore, booking.organizerId);
  // Without riderUserIds, a booking that never took effect is in nobody's list.
  await writeCancellation(transaction, dependencies, booking, {
    declineReason,
    riderUserIds: [],
  });
  const notificationId = deriveDocumentId('decline', booking.id);
  const notification = createDeclineNotification(
    notificationId,
    booking,
    organizer,
    declineReason,
  );
  queueBookingNotification(transaction, dependencies, booking, notification);
}
