import type {Query} from 'firebase-admin/firestore';
import type {Dependencies} from '../core/dependencies';
import {processEachDocument} from '../core/jobs';
import {
  getAdjustmentsRef,
  getCardRefundsRef,
  getPaymentsRef,
  getTokenDeletionsRef,
} from '../data/payments';
import {applyAdjustment} from './applyAdjustment';
import {chargePayment} from './chargePayment';
import {sendCardRefund} from './sendCardRefund';
import {sendTokenDeletion} from './tokenDeletion';

/** Continues each charge, adjustment, refund and token deletion that has no final outcome. */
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
    getAdjustmentsRef(firestore).where('state', '==', 'deferred'),
    applyAdjustment,
  );
  await processEachDocument(
    dependencies,
    getDueQuery(getCardRefundsRef(firestore)),
    sendCardRefund,
  );
  await processEachDocument(
    dependencies,
    getDueQuery(getTokenDeletionsRef(firestore)),
    sendTokenDeletion,
  );
}
