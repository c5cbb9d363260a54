import type {Query} from 'firebase-admin/firestore';
import type {Dependencies} from '../core/dependencies';
import {processEachDocument} from '../core/firestore';
import {getCardRefundsRef, getPaymentsRef} from '../data/payments';
import {chargePayment} from './chargePayment';
import {sendCardRefund} from './refunds';

const JOB_BATCH_SIZE = 50;

/** Repeats each charge and refund whose outcome is unknown, with its original idempotency key. */
export async function reconcilePayments(
  dependencies: Dependencies,
): Promise<void> {
  const {firestore, getCurrentTimeMs} = dependencies;
  const getDueQuery = (query: Query<unknown>) =>
    query.where('reconcileAt', '<=', getCurrentTimeMs()).limit(JOB_BATCH_SIZE);

  await processEachDocument(getDueQuery(getPaymentsRef(firestore)), paymentId =>
    chargePayment(dependencies, paymentId),
  );
  await processEachDocument(
    getDueQuery(getCardRefundsRef(firestore)),
    refundId => sendCardRefund(dependencies, refundId),
  );
}
