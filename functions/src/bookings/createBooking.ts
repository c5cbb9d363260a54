import type {CallableInput, CallableOutput} from '../../../domain/callables';
import type {Dependencies} from '../core/dependencies';
import {deriveDocumentId, loadRequiredDocument} from '../core/firestore';
import {getBookingRef} from '../data/bookings';
import {createChargeRefusal} from '../payments/processorRefusal';
import {finishPrepayment} from './finishPrepayment';
import {insertBooking} from './insertBooking';

/** During 3-D Secure and after a processor timeout, the booking stays `pending_payment` and holds its bikes. */
export async function createBooking(
  dependencies: Dependencies,
  userId: string,
  input: CallableInput<'createBooking'>,
): Promise<CallableOutput<'createBooking'>> {
  const bookingId = deriveDocumentId('booking', userId, input.requestId);
  const bookingRef = getBookingRef(dependencies.firestore, bookingId);
  const {booking, payment} = await insertBooking(
    dependencies,
    userId,
    bookingId,
    input,
  ).catch(async error => {
    // A repeated request can fail a check that its first attempt passed.
    const storedBooking = (await bookingRef.get()).data();
    if (!storedBooking) {
      throw error;
    }
    return {booking: storedBooking, payment: null};
  });

  if (booking.state === 'pending_payment') {
    const outcome = await finishPrepayment(dependencies, bookingId, payment);
    if (outcome.state === 'requires_authentication') {
      throw createChargeRefusal(outcome);
    }
    if (outcome.state === 'paid') {
      return {bookingId};
    }
  }
  // A decline is stored on the booking, whichever request received it.
  const {declineReason} = await loadRequiredDocument(bookingRef);
  if (declineReason !== null) {
    throw createChargeRefusal({state: 'declined', declineReason});
  }
  return {bookingId};
}
