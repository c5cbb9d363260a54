import {
  collection,
  type Firestore,
  limit,
  query,
  where,
} from 'firebase/firestore';
import {MAX_OUTSTANDING_RECEIPT_COUNT} from '../../../domain/billing/receipt';
import {receiptSchema} from '../../../domain/schemas/receipt';
import {baseApi} from './baseApi';
import {defineQueryListener} from './listeners';
import {defineCallableEndpoint} from './requests';

interface ReceiptKey {
  userId: string;
  receiptId: string;
}

export function getReceiptsQuery(firestore: Firestore, userId: string) {
  return query(
    collection(firestore, 'receipts'),
    where('userId', '==', userId),
  );
}

export const {
  useWatchReceiptQuery,
  useWatchOutstandingReceiptsQuery,
  useEmailReceiptMutation,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    // A query, because the rules deny a listener on a document that does not exist yet.
    watchReceipt: build.query(
      defineQueryListener(
        receiptSchema,
        (firestore, {userId, receiptId}: ReceiptKey) =>
          query(
            getReceiptsQuery(firestore, userId),
            where('id', '==', receiptId),
            limit(1),
          ),
      ),
    ),
    watchOutstandingReceipts: build.query(
      defineQueryListener(receiptSchema, (firestore, userId: string) =>
        query(
          getReceiptsQuery(firestore, userId),
          where('isOutstanding', '==', true),
          limit(MAX_OUTSTANDING_RECEIPT_COUNT),
        ),
      ),
    ),
    emailReceipt: build.mutation(defineCallableEndpoint('emailReceipt')),
  }),
});
