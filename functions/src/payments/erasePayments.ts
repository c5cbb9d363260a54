import type {Dependencies} from '../core/dependencies';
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
  const {docs} = await getPaymentsRef(firestore)
    .where('userId', '==', userId)
    .select()
    .get();
  await Promise.all([
    ...docs.map(({ref}) => ref.update({method: null})),
    firestore.recursiveDelete(getPaymentMethodsRef(firestore, userId)),
    firestore.recursiveDelete(getUserCouponsRef(firestore, userId)),
  ]);
}
