import type {Booking} from '../../../domain/schemas/booking';
import type {Dependencies} from '../core/dependencies';
import {deriveDocumentId} from '../core/firestore';
import {createRequestError} from '../core/requestError';
import {runTransaction} from '../core/transaction';
import {getBookingRef} from '../data/bookings';
import {getOutgoingMailRef} from '../data/mail';
import {loadUser} from '../data/users';
import {retryDeclinedPayment} from '../payments/chargePayment';
import {authorizeBookedStart, type BookedStart} from './authorizeBookedStart';
import {
  createDeclineNotification,
  queueBookingNotification,
} from './bookingNotifications';
import {settleBooking} from './bookingSettlement';

/**
 * Authorizes a booked start and charges the organizer if the booking is unpaid.
 * Concurrent starts share one settlement, whose id is the booking's.
 */
export async function payForBookedStart(
  dependencies: Dependencies,
  userId: string,
  start: BookedStart,
): Promise<void> {
  const booking = await settleUnpaidBooking(dependencies, userId, start);
  if (booking.isPaid) {
    return;
  }

  const outcome = await retryDeclinedPayment(dependencies, booking.id);
  const message = `The payment of booking ${booking.id} is ${outcome.state}`;
  switch (outcome.state) {
    case 'paid':
      await getBookingRef(dependencies.firestore, booking.id).update({
        isPaid: true,
      });
      return;
    case 'pending':
      throw createRequestError('processor_timeout', message);
    case 'cancelled':
      throw createRequestError('booking_cancelled', message);
    case 'declined':
      await notifyOrganizer(dependencies, booking, outcome.declineReason);
      throw createRequestError(
        userId === booking.organizerId
          ? 'card_declined'
          : 'organizer_payment_failed',
        message,
        {declineReason: outcome.declineReason},
      );
  }
}

function settleUnpaidBooking(
  dependencies: Dependencies,
  userId: string,
  start: BookedStart,
): Promise<Booking> {
  return runTransaction(dependencies.firestore, async transaction => {
    const booking = await authorizeBookedStart(
      transaction,
      dependencies,
      userId,
      start,
    );
    if (!booking.isPaid) {
      await settleBooking(transaction, dependencies, booking);
    }
    return booking;
  });
}

/** Once for each payment method, however many riders try to unlock. */
async function notifyOrganizer(
  dependencies: Dependencies,
  booking: Booking,
  declineReason: string,
): Promise<void> {
  const {firestore} = dependencies;
  const organizer = await loadUser(firestore, booking.organizerId);
  const notificationId = deriveDocumentId(
    'decline',
    booking.id,
    String(organizer.defaultPaymentMethodId),
  );
  const notification = createDeclineNotification(
    notificationId,
    booking,
    organizer,
    declineReason,
  );
  await runTransaction(firestore, async transaction => {
    const mailRef = getOutgoingMailRef(firestore).doc(notificationId);
    if (!(await transaction.get(mailRef)).exists) {
      queueBookingNotification(
        transaction,
        dependencies,
        booking,
        notification,
      );
    }
  });
}
