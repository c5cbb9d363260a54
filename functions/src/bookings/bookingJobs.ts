import {
  getBookingState,
  UNLOCK_DEADLINE_DELAY_MS,
} from '../../../domain/booking/booking';
import type {Booking} from '../../../domain/schemas/booking';
import type {Dependencies} from '../core/dependencies';
import {loadRequiredDocument} from '../core/firestore';
import {processEachDocument} from '../core/jobs';
import {recordRateLimitUse} from '../core/rateLimit';
import {runTransaction, type Transaction} from '../core/transaction';
import {getBookingRef, getBookingsRef} from '../data/bookings';
import {reverseSettlement} from '../payments/reversal';
import {cancelAndNotify} from './cancelBooking';
import {countCoveredOpenRides} from './coverage';
import {finishPrepayment} from './finishPrepayment';

export function finishPendingPrepayments(
  dependencies: Dependencies,
): Promise<void> {
  const pendingBookings = getBookingsRef(dependencies.firestore).where(
    'state',
    '==',
    'pending_payment',
  );
  return processEachDocument(dependencies, pendingBookings, finishPrepayment);
}

/** Stores the closed state of each booking that has finished or passed its unlock deadline. */
export async function completeFinishedBookings(
  dependencies: Dependencies,
): Promise<void> {
  const bookingsRef = getBookingsRef(dependencies.firestore);
  const nowMs = dependencies.getCurrentTimeMs();
  const finishedBookings = bookingsRef
    .where('state', 'in', ['confirmed', 'active'])
    .where('openRideIds', '==', [])
    .where('windowEnd', '<=', nowMs);
  const overdueBookings = bookingsRef
    .where('state', '==', 'confirmed')
    .where('isPaid', '==', false)
    .where('windowStart', '<=', nowMs - UNLOCK_DEADLINE_DELAY_MS);
  await processEachDocument(dependencies, finishedBookings, closeBooking);
  await processEachDocument(dependencies, overdueBookings, closeBooking);
}

function closeBooking(
  dependencies: Dependencies,
  bookingId: string,
): Promise<void> {
  const {firestore, getCurrentTimeMs} = dependencies;
  const bookingRef = getBookingRef(firestore, bookingId);

  return runTransaction(firestore, async transaction => {
    const booking = await loadRequiredDocument(bookingRef, transaction);
    const state = getBookingState(booking, getCurrentTimeMs());
    if (state === booking.state) {
      return;
    }
    if (state === 'completed') {
      await completeBooking(transaction, dependencies, booking);
      return;
    }
    await cancelAndNotify(transaction, dependencies, booking, {isNoShow: true});
    await recordRateLimitUse(
      transaction,
      dependencies,
      'noShowBookings',
      booking.organizerId,
    );
  });
}

async function completeBooking(
  transaction: Transaction,
  dependencies: Dependencies,
  booking: Booking,
): Promise<void> {
  // An at-unlock booking is settled before the lock opens, which it may never have done.
  const isRefundDue =
    booking.payMode === 'at_unlock' && booking.endedRideCount === 0;
  if (isRefundDue) {
    if ((await countCoveredOpenRides(dependencies, booking)) > 0) {
      return;
    }
    await reverseSettlement(transaction, dependencies, booking.id);
  }
  transaction.update(getBookingRef(dependencies.firestore, booking.id), {
    state: 'completed',
    isPaid: booking.isPaid && !isRefundDue,
    closedAt: dependencies.getCurrentTimeMs(),
  });
}
