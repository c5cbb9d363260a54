import {MAX_OUTSTANDING_RECEIPT_COUNT} from '../../../domain/billing/receipt';
import type {Dependencies} from '../core/dependencies';
import {createRequestError} from '../core/requestError';
import {getReceiptsRef} from '../data/payments';
import {loadUser} from '../data/users';
import {retryDeclinedPayment} from './chargePayment';
import {createProcessorRefusal} from './processorRefusal';

/** Needs no request id: a payment is charged once, however many calls retry it. */
export async function payOutstandingBalance(
  dependencies: Dependencies,
  userId: string,
): Promise<void> {
  const {firestore} = dependencies;
  const user = await loadUser(firestore, userId);
  if (user.defaultPaymentMethodId === null) {
    throw createRequestError(
      'payment_method_required',
      `defaultPaymentMethodId is null for userId ${userId}`,
    );
  }
  const {docs} = await getReceiptsRef(firestore)
    .where('userId', '==', userId)
    .where('isOutstanding', '==', true)
    .limit(MAX_OUTSTANDING_RECEIPT_COUNT)
    .get();

  for (const receipt of docs) {
    const outcome = await retryDeclinedPayment(dependencies, receipt.id);
    if (outcome.state === 'declined') {
      throw createProcessorRefusal({...outcome, status: 'declined'});
    }
    if (outcome.state === 'pending') {
      throw createProcessorRefusal({status: 'unknown'});
    }
  }
}
