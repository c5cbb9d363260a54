import {createBookingDocument} from '../../../domain/booking/booking';
import type {CallableInput} from '../../../domain/callables';
import {MAX_UNPAID_BOOKING_COUNT} from '../../../domain/limits';
import {
  type Booking,
  OPEN_BOOKING_STATES,
} from '../../../domain/schemas/booking';
import type {Payment} from '../../../domain/schemas/payment';
import type {Checkout} from '../../../domain/schemas/receipt';
import type {User} from '../../../domain/schemas/user';
import {runContendedTransaction} from '../core/contention';
import type {Dependencies} from '../core/dependencies';
import {consumeRateLimit, isWithinRateLimit} from '../core/rateLimit';
import {createRequestError} from '../core/requestError';
import type {Transaction} from '../core/transaction';
import {getBookingRef, getBookingsRef, getRiderRef} from '../data/bookings';
import {verifyDefaultPaymentMethod} from '../payments/paymentMethods';
import {quoteCheckout} from '../payments/settlement';
import {settleBooking} from './bookingSettlement';
import {reserveCapacity} from './capacity';
import {createRiderDocument} from './findInvitee';
import {announceBooking} from './finishPrepayment';
import {loadBookingOffer} from './loadBookingOffer';

type BookingRequest = CallableInput<'createBooking'>;

/**
 * One transaction reserves the capacity and, for a prepaid booking, the coupons and the
 * wallet. Returns the stored booking if `bookingId` exists.
 */
export async function insertBooking(
  dependencies: Dependencies,
  userId: string,
  bookingId: string,
  request: BookingRequest,
): Promise<{booking: Booking; payment: Payment | null}> {
  const {firestore, getCurrentTimeMs} = dependencies;
  const {organizer, terms, invitees} = await loadBookingOffer(
    dependencies,
    userId,
    request,
  );
  await assertCanPay(dependencies, organizer, request);

  const nowMs = getCurrentTimeMs();
  const booking = {
    ...createBookingDocument(bookingId, terms, organizer, nowMs),
    requestId: request.requestId,
  };
  const riders = invitees.map(invitee =>
    createRiderDocument(booking, invitee, nowMs),
  );
  const bookingRef = getBookingRef(firestore, bookingId);
  const poolKey = `${terms.fleetId}/${terms.bikeType}`;

  return runContendedTransaction(dependencies, poolKey, async transaction => {
    const storedBooking = (await transaction.get(bookingRef)).data();
    if (storedBooking) {
      return {booking: storedBooking, payment: null};
    }
    const [{payment, ...checkout}] = await Promise.all([
      settleOrQuoteBooking(transaction, dependencies, booking),
      applyUserLimits(transaction, dependencies, booking, riders.length),
      reserveCapacity(transaction, dependencies, booking),
    ]);
    assertCheckoutIsPayable(checkout, organizer, request);

    transaction.create(bookingRef, booking);
    for (const rider of riders) {
      transaction.create(getRiderRef(firestore, rider.id), rider);
    }
    if (booking.payMode === 'at_unlock') {
      await announceBooking(transaction, dependencies, booking, riders);
    }
    return {booking, payment};
  });
}

/** Settles a prepaid booking, and only quotes an at-unlock one. */
async function settleOrQuoteBooking(
  transaction: Transaction,
  dependencies: Dependencies,
  booking: Booking,
) {
  if (booking.payMode === 'prepaid') {
    return settleBooking(transaction, dependencies, booking, {
      isPayerPresent: true,
    });
  }
  const checkout = await quoteCheckout(dependencies, booking.organizerId, {
    subtotalCents: booking.priceCents,
    operator: booking.operator,
  });
  return {...checkout, payment: null};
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

async function applyUserLimits(
  transaction: Transaction,
  dependencies: Dependencies,
  booking: Booking,
  inviteCount: number,
): Promise<void> {
  const {organizerId, payMode} = booking;
  // Also locks a document of the organizer, which serializes their bookings for the unlocked query below.
  await consumeRateLimit(
    transaction,
    dependencies,
    'emails',
    organizerId,
    inviteCount,
  );
  await assertBelowUnpaidLimit(dependencies, booking);
  if (
    payMode === 'at_unlock' &&
    !(await isWithinRateLimit(
      dependencies,
      'noShowBookings',
      organizerId,
      transaction,
    ))
  ) {
    throw createRequestError(
      'no_show_limit_reached',
      `User ${organizerId} has reached the limit noShowBookings`,
    );
  }
}

/** Only pending prepayments count against a prepaid booking. */
async function assertBelowUnpaidLimit(
  {firestore, getCurrentTimeMs}: Dependencies,
  {organizerId, payMode}: Booking,
): Promise<void> {
  const isPrepaid = payMode === 'prepaid';
  const unpaidBookings = await getBookingsRef(firestore)
    .where('organizerId', '==', organizerId)
    .where('isPaid', '==', false)
    .where('state', 'in', isPrepaid ? ['pending_payment'] : OPEN_BOOKING_STATES)
    .where('windowEnd', '>', getCurrentTimeMs())
    .limit(MAX_UNPAID_BOOKING_COUNT)
    .get();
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
