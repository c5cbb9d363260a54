import type {Booking, BookingRider} from '../../../domain/schemas/booking';
import type {Payment} from '../../../domain/schemas/payment';
import {runContendedTransaction} from '../core/contention';
import type {Dependencies} from '../core/dependencies';
import {deriveDocumentId, loadRequiredDocument} from '../core/firestore';
import type {Transaction} from '../core/transaction';
import {getBookingRef} from '../data/bookings';
import {loadUser} from '../data/users';
import {
  type ChargeOutcome,
  chargePayment,
  sendCharge,
} from '../payments/chargePayment';
import {
  queueConfirmationMail,
  queueDeclineNotification,
} from './bookingNotifications';
import {writeCancellation} from './bookingSettlement';
import {cancelAndNotify} from './cancelBooking';
import {loadInvitees, queueInvite} from './inviteeNotifications';
import {getRiderIdFields, loadRoster} from './roster';

/** Charges a booking, and applies the outcome if it is `pending_payment`. Idempotent. `newPayment` saves a read. */
export async function finishPrepayment(
  dependencies: Dependencies,
  bookingId: string,
  newPayment: Payment | null = null,
): Promise<ChargeOutcome> {
  const {firestore, getCurrentTimeMs} = dependencies;
  const bookingRef = getBookingRef(firestore, bookingId);

  const outcome = await (newPayment
    ? sendCharge(dependencies, newPayment)
    : chargePayment(dependencies, bookingId));
  await runContendedTransaction(dependencies, bookingId, async transaction => {
    const [booking, riders] = await Promise.all([
      loadRequiredDocument(bookingRef, transaction),
      loadRoster(transaction, firestore, bookingId),
    ]);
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
    } else if (
      outcome.state === 'cancelled' ||
      booking.windowEnd <= getCurrentTimeMs()
    ) {
      await cancelAndNotify(transaction, dependencies, booking);
    } else if (outcome.state === 'paid') {
      transaction.update(bookingRef, {
        state: 'confirmed',
        isPaid: true,
        paidAt: getCurrentTimeMs(),
      });
      await announceBooking(transaction, dependencies, booking, riders);
    }
  });
  return outcome;
}

/** For a booking that has just been confirmed: lists it for its invitees, and mails them and the organizer. */
export async function announceBooking(
  transaction: Transaction,
  dependencies: Dependencies,
  booking: Booking,
  riders: BookingRider[],
): Promise<void> {
  const {firestore} = dependencies;
  const [organizer, invitees] = await Promise.all([
    loadUser(firestore, booking.organizerId),
    loadInvitees(firestore, booking, riders),
  ]);

  transaction.update(
    getBookingRef(firestore, booking.id),
    getRiderIdFields(booking.organizerId, riders),
  );
  queueConfirmationMail(transaction, dependencies, booking, organizer);
  for (const invitee of invitees) {
    queueInvite(transaction, dependencies, booking, invitee);
  }
}

async function cancelDeclinedBooking(
  transaction: Transaction,
  dependencies: Dependencies,
  booking: Booking,
  declineReason: string,
): Promise<void> {
  const organizer = await loadUser(dependencies.firestore, booking.organizerId);
  // An empty riderUserIds excludes a booking that was never confirmed from every list query.
  await writeCancellation(transaction, dependencies, booking, {
    declineReason,
    riderUserIds: [],
  });
  queueDeclineNotification(transaction, dependencies, booking, {
    id: deriveDocumentId('decline', booking.id),
    organizer,
    declineReason,
  });
}
