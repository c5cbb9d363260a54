import {
  and,
  collection,
  type Firestore,
  limit,
  or,
  query,
  where,
} from 'firebase/firestore';
import {MAX_OPEN_RECEIPT_COUNT} from '../../../domain/billing/receipt';
import {receiptSchema} from '../../../domain/schemas/receipt';
import {baseApi} from './baseApi';
import {defineQueryListener} from './listeners';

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

export function getOpenReceiptsQuery(firestore: Firestore, userId: string) {
  return query(
    collection(firestore, 'receipts'),
    and(
      where('userId', '==', userId),
      or(
        where('isOutstanding', '==', true),
        where('paymentState', '==', 'pending'),
        where('hasPendingRefund', '==', true),
      ),
    ),
    limit(MAX_OPEN_RECEIPT_COUNT),
  );
}

export const {useWatchReceiptQuery, useWatchOpenReceiptsQuery} =
  baseApi.injectEndpoints({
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
      watchOpenReceipts: build.query(
        defineQueryListener(receiptSchema, getOpenReceiptsQuery),
      ),
    }),
  });
