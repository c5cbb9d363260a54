import type {Dependencies} from '../core/dependencies';
import {deleteDocuments, writeEachDocument} from '../core/firestore';
import {
  getPaymentMethodsRef,
  getPaymentsRef,
  getReceiptsRef,
  getUserCouponsRef,
} from '../data/payments';
import {queueTokenDeletion, sendTokenDeletion} from './tokenDeletion';

/** Receipts, payments and the ledger remain as financial records, without a card token or the user's name. */
export async function erasePayments(
  dependencies: Dependencies,
  userId: string,
): Promise<void> {
  const {firestore} = dependencies;
  await writeEachDocument(
    getPaymentsRef(firestore).where('userId', '==', userId).select(),
    ({ref}) => ref.update({method: null}),
  );
  await writeEachDocument(
    getPaymentMethodsRef(firestore, userId),
    async method => {
      const batch = firestore.batch().delete(method.ref);
      const deletionId = queueTokenDeletion(batch, dependencies, method.data());
      await batch.commit();
      await sendTokenDeletion(dependencies, deletionId);
    },
  );
  await writeEachDocument(
    getReceiptsRef(firestore).where('mentionedUserId', '==', userId),
    receipt =>
      receipt.ref.update({
        mentionedUserId: null,
        lines: receipt
          .data()
          .lines.map(line =>
            'person' in line ? {...line, person: null} : line,
          ),
      }),
  );
  await deleteDocuments(getUserCouponsRef(firestore, userId));
}
