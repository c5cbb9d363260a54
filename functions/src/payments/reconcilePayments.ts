import type {Query} from 'firebase-admin/firestore';
import type {Dependencies} from '../core/dependencies';
import {processEachDocument} from '../core/jobs';
import {getCardRefundsRef, getPaymentsRef} from '../data/payments';
import {chargePayment} from './chargePayment';
import {sendCardRefund} from './refunds';

/** Repeats each charge and refund whose outcome is unknown, with its original idempotency key. */
export async function reconcilePayments(
  dependencies: Dependencies,
): Promise<void> {
  const {firestore, getCurrentTimeMs} = dependencies;
  const getDueQuery = (query: Query<unknown>) =>
    query.where('reconcileAt', '<=', getCurrentTimeMs());

  await processEachDocument(
    dependencies,
    getDueQuery(getPaymentsRef(firestore)),
    chargePayment,
  );
  await processEachDocument(
    dependencies,
    getDueQuery(getCardRefundsRef(firestore)),
    sendCardRefund,
  );
}
