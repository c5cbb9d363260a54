import type {CallableInput} from '../../../domain/callables';
import type {Dependencies} from '../core/dependencies';
import {loadOwnReceipt} from '../data/payments';
import {closeAuthentication} from '../payments/chargePayment';
import {createChargeRefusal} from '../payments/processorRefusal';
import {finishPrepayment} from './finishPrepayment';

/** Records the outcome of a charge whose payer has left the 3-D Secure page. Throws unless it is settled. */
export async function finishPaymentAuthentication(
  dependencies: Dependencies,
  userId: string,
  {receiptId}: CallableInput<'finishPaymentAuthentication'>,
): Promise<void> {
  const {bookingId} = await loadOwnReceipt(
    dependencies.firestore,
    userId,
    receiptId,
  );
  const outcome = await closeAuthentication(dependencies, receiptId);
  if (bookingId === receiptId) {
    // After a decline the app does not repeat createBooking, which would release the bikes, coupons and credit.
    await finishPrepayment(dependencies, bookingId);
  }
  if (outcome.state !== 'paid' && outcome.state !== 'cancelled') {
    throw createChargeRefusal(outcome);
  }
}
