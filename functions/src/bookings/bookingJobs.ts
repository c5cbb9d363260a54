import {getBookingState} from '../../../domain/booking/booking';
import type {Dependencies} from '../core/dependencies';
import {loadRequiredDocument, processEachDocument} from '../core/firestore';
import {getBookingRef, getBookingsRef} from '../data/bookings';
import {prepareReversal} from '../payments/reversal';
import {finishPrepayment} from './finishPrepayment';

const JOB_BATCH_SIZE = 100;

export function finishPendingPrepayments(
  dependencies: Dependencies,
): Promise<void> {
  const pendingBookings = getBookingsRef(dependencies.firestore)
    .where('state', '==', 'pending_payment')
    .limit(JOB_BATCH_SIZE);
  return processEachDocument(pendingBookings, bookingId =>
    finishPrepayment(dependencies, bookingId),
  );
}

export function completeFinishedBookings(
  dependencies: Dependencies,
): Promise<void> {
  const finishedBookings = getBookingsRef(dependencies.firestore)
    .where('state', 'in', ['confirmed', 'active'])
    .where('openRideIds', '==', [])
    .where('windowEnd', '<=', dependencies.getCurrentTimeMs())
    .limit(JOB_BATCH_SIZE);
  return processEachDocument(finishedBookings, bookingId =>
    completeBooking(dependencies, bookingId),
  );
}

function completeBooking(
  dependencies: Dependencies,
  bookingId: string,
): Promise<void> {
  const {firestore, getCurrentTimeMs} = dependencies;
  const bookingRef = getBookingRef(firestore, bookingId);

  return firestore.runTransaction(async transaction => {
    const booking = await loadRequiredDocument(bookingRef, transaction);
    const state = getBookingState(booking, getCurrentTimeMs());
    if (state === booking.state) {
      return;
    }
    // An at-unlock booking is settled before the lock opens, which it may never have done.
    if (booking.payMode === 'at_unlock' && booking.endedRideCount === 0) {
      const writeReversal = await prepareReversal(
        transaction,
        dependencies,
        bookingId,
      );
      writeReversal();
    }
    transaction.update(bookingRef, {state, closedAt: getCurrentTimeMs()});
  });
}
