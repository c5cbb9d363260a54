import type {Firestore, Query, Transaction} from 'firebase-admin/firestore';
import {
  getCardRefundsRef,
  getPaymentsRef,
  getReceiptsRef,
} from '../data/payments';

/** True while a charge or a refund is pending, or a declined ride is unpaid. */
export async function hasOpenPayment(
  transaction: Transaction,
  firestore: Firestore,
  userId: string,
): Promise<boolean> {
  const queries: Query<unknown>[] = [
    getPaymentsRef(firestore).where('state', '==', 'pending'),
    getCardRefundsRef(firestore).where('reconcileAt', '>', 0),
    getReceiptsRef(firestore).where('isOutstanding', '==', true),
  ];
  const snapshots = await Promise.all(
    queries.map(query =>
      transaction.get(query.where('userId', '==', userId).limit(1)),
    ),
  );
  return snapshots.some(snapshot => !snapshot.empty);
}
