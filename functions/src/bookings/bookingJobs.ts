import {getBookingState} from '../../../domain/booking/booking';
import type {Dependencies} from '../core/dependencies';
import {loadRequiredDocument} from '../core/firestore';
import {processEachDocument} from '../core/jobs';
import {runTransaction} from '../core/transaction';
import {getBookingRef, getBookingsRef} from '../data/bookings';
import {reverseSettlement} from '../payments/reversal';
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

export function completeFinishedBookings(
  dependencies: Dependencies,
): Promise<void> {
  const finishedBookings = getBookingsRef(dependencies.firestore)
    .where('state', 'in', ['confirmed', 'active'])
    .where('openRideIds', '==', [])
    .where('windowEnd', '<=', dependencies.getCurrentTimeMs());
  return processEachDocument(dependencies, finishedBookings, completeBooking);
}

function completeBooking(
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
    // An at-unlock booking is settled before the lock opens, which it may never have done.
    if (booking.payMode === 'at_unlock' && booking.endedRideCount === 0) {
      await reverseSettlement(transaction, dependencies, bookingId);
    }
    transaction.update(bookingRef, {state, closedAt: getCurrentTimeMs()});
  });
}
