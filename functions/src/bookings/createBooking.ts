import type {CallableInput, CallableOutput} from '../../../domain/callables';
import type {Dependencies} from '../core/dependencies';
import {deriveDocumentId} from '../core/firestore';
import {createRequestError} from '../core/requestError';
import {getBookingRef} from '../data/bookings';
import {finishPrepayment} from './finishPrepayment';
import {insertBooking} from './insertBooking';

/** When the processor does not answer, the booking stays `pending_payment` and holds its bikes. */
export async function createBooking(
  dependencies: Dependencies,
  userId: string,
  input: CallableInput<'createBooking'>,
): Promise<CallableOutput<'createBooking'>> {
  const bookingId = deriveDocumentId('booking', userId, input.requestId);
  const bookingRef = getBookingRef(dependencies.firestore, bookingId);
  if (!(await bookingRef.get()).exists) {
    await insertBooking(dependencies, userId, bookingId, input);
  }

  const {declineReason} = await finishPrepayment(dependencies, bookingId);
  if (declineReason !== null) {
    throw createRequestError(
      'card_declined',
      `The prepayment of booking ${bookingId} was declined`,
      {declineReason},
    );
  }
  return {bookingId};
}
