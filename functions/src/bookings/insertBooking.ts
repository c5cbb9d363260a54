import {createBookingDocument} from '../../../domain/booking/booking';
import type {CallableInput} from '../../../domain/callables';
import {MAX_UNPAID_BOOKING_COUNT} from '../../../domain/limits';
import {
  type Booking,
  OPEN_BOOKING_STATES,
} from '../../../domain/schemas/booking';
import type {Checkout} from '../../../domain/schemas/receipt';
import type {User} from '../../../domain/schemas/user';
import {retryOnConflict} from '../core/contention';
import type {Dependencies} from '../core/dependencies';
import {consumeRateLimit} from '../core/rateLimit';
import {createRequestError} from '../core/requestError';
import {runTransaction, type Transaction} from '../core/transaction';
import {getBookingRef, getBookingsRef, getRiderRef} from '../data/bookings';
import {loadUser} from '../data/users';
import {verifyDefaultPaymentMethod} from '../payments/paymentMethods';
import {quoteCheckout} from '../payments/settlement';
import {loadInvitees, queueFirstInvites} from './bookingNotifications';
import {settleBooking} from './bookingSettlement';
import {reserveCapacity} from './capacity';
import {createRiderDocument} from './findInvitee';
import {loadBookingOffer} from './loadBookingOffer';
import {getRiderIdFields} from './roster';

type BookingRequest = CallableInput<'createBooking'>;

/** One transaction takes the capacity and, for a prepaid booking, the coupons and the wallet. */
export async function insertBooking(
  dependencies: Dependencies,
  userId: string,
  bookingId: string,
  request: BookingRequest,
): Promise<void> {
  const {firestore, getCurrentTimeMs} = dependencies;
  const organizer = await loadUser(firestore, userId);
  const offer = await loadBookingOffer(dependencies, userId, request);
  await assertCanPay(dependencies, organizer, request);

  const nowMs = getCurrentTimeMs();
  const booking = createBookingDocument(
    bookingId,
    offer.terms,
    organizer,
    nowMs,
  );
  const riders = offer.invitees.map(invitee =>
    createRiderDocument(booking, invitee, nowMs),
  );
  const bookingRef = getBookingRef(firestore, bookingId);

  await retryOnConflict(() =>
    runTransaction(firestore, async transaction => {
      if ((await transaction.get(bookingRef)).exists) {
        return;
      }
      await reserveCapacity(transaction, dependencies, booking);
      await assertBelowUnpaidLimit(transaction, dependencies, booking);
      const checkout =
        booking.payMode === 'prepaid'
          ? await settleBooking(transaction, dependencies, booking)
          : await quoteCheckout(dependencies, userId, {
              subtotalCents: booking.priceCents,
              operator: booking.operator,
            });
      assertCheckoutIsPayable(checkout, organizer, request);
      await consumeRateLimit(
        transaction,
        dependencies,
        'emails',
        userId,
        riders.length,
      );

      if (booking.payMode === 'prepaid') {
        transaction.create(bookingRef, booking);
      } else {
        const invitees = await loadInvitees(firestore, riders);
        queueFirstInvites(transaction, dependencies, booking, invitees);
        transaction.create(bookingRef, {
          ...booking,
          ...getRiderIdFields(userId, riders),
        });
      }
      for (const rider of riders) {
        transaction.create(getRiderRef(firestore, rider.id), rider);
      }
    }),
  );
}

async function assertCanPay(
  dependencies: Dependencies,
  organizer: User,
  {payMode}: BookingRequest,
): Promise<void> {
  if (organizer.outstandingBalanceCents > 0) {
    throw createRequestError(
      'balance_outstanding',
      `outstandingBalanceCents is ${organizer.outstandingBalanceCents}`,
    );
  }
  if (payMode === 'at_unlock') {
    await verifyDefaultPaymentMethod(dependencies, organizer);
  }
}

/** Only unanswered prepayments count against a booking that is paid at once. */
async function assertBelowUnpaidLimit(
  transaction: Transaction,
  {firestore, getCurrentTimeMs}: Dependencies,
  {organizerId, payMode}: Booking,
): Promise<void> {
  const isPrepaid = payMode === 'prepaid';
  const unpaidBookings = await transaction.get(
    getBookingsRef(firestore)
      .where('organizerId', '==', organizerId)
      .where('isPaid', '==', false)
      .where(
        'state',
        'in',
        isPrepaid ? ['pending_payment'] : OPEN_BOOKING_STATES,
      )
      .where('windowEnd', '>', getCurrentTimeMs())
      .limit(MAX_UNPAID_BOOKING_COUNT),
  );
  if (unpaidBookings.size >= MAX_UNPAID_BOOKING_COUNT) {
    throw createRequestError(
      isPrepaid
        ? 'pending_booking_limit_reached'
        : 'unpaid_booking_limit_reached',
      `User ${organizerId} has ${unpaidBookings.size} unpaid bookings`,
    );
  }
}

function assertCheckoutIsPayable(
  {totalCents, cardCents}: Checkout,
  organizer: User,
  {expectedTotalCents, expectedCardCents}: BookingRequest,
): void {
  if (totalCents !== expectedTotalCents || cardCents !== expectedCardCents) {
    throw createRequestError(
      'booking_total_changed',
      `Expected totalCents ${expectedTotalCents} and cardCents ${expectedCardCents}, calculated ${totalCents} and ${cardCents}`,
    );
  }
  if (cardCents > 0 && organizer.defaultPaymentMethodId === null) {
    throw createRequestError(
      'payment_method_required',
      `cardCents is ${cardCents} and defaultPaymentMethodId is null`,
    );
  }
}
