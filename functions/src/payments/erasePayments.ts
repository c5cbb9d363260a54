import type {Dependencies} from '../core/dependencies';
import {deleteDocuments, writeEachDocument} from '../core/firestore';
import {
  getPaymentMethodsRef,
  getPaymentsRef,
  getUserCouponsRef,
} from '../data/payments';

/** Receipts, payments and the ledger remain as financial records, without a card token. */
export async function erasePayments(
  {firestore}: Dependencies,
  userId: string,
): Promise<void> {
  await writeEachDocument(
    getPaymentsRef(firestore).where('userId', '==', userId).select(),
    ({ref}) => ref.update({method: null}),
  );
  await deleteDocuments(getPaymentMethodsRef(firestore, userId));
  await deleteDocuments(getUserCouponsRef(firestore, userId));
}
