import type {DocumentData, Firestore, Query} from 'firebase-admin/firestore';
import {MAX_SAVED_COUPON_COUNT} from '../../../domain/billing/coupon';
import {couponSchema, userCouponSchema} from '../../../domain/schemas/coupon';
import {
  cardRefundSchema,
  ledgerEntrySchema,
  paymentMethodSchema,
  paymentSchema,
  tokenDeletionSchema,
} from '../../../domain/schemas/payment';
import {type Receipt, receiptSchema} from '../../../domain/schemas/receipt';
import {getTypedCollection} from '../core/firestore';
import {createRequestError} from '../core/requestError';
import type {Transaction} from '../core/transaction';

export function getReceiptsRef(firestore: Firestore) {
  return getTypedCollection(firestore, 'receipts', receiptSchema);
}

export function getReceiptRef(firestore: Firestore, receiptId: string) {
  return getReceiptsRef(firestore).doc(receiptId);
}

/** Another user's receipt gets the same refusal as a missing one. */
export async function loadOwnReceipt(
  firestore: Firestore,
  userId: string,
  receiptId: string,
  transaction?: Transaction,
): Promise<Receipt> {
  const receiptRef = getReceiptRef(firestore, receiptId);
  const receipt = (
    await (transaction?.get(receiptRef) ?? receiptRef.get())
  ).data();
  if (receipt?.userId !== userId) {
    throw createRequestError(
      'receipt_not_found',
      `No receipt ${receiptId} for userId ${userId}`,
    );
  }
  return receipt;
}

export function getOutstandingReceiptsQuery(
  firestore: Firestore,
  userId: string,
) {
  return getReceiptsRef(firestore)
    .where('userId', '==', userId)
    .where('isOutstanding', '==', true);
}

export function getPaymentsRef(firestore: Firestore) {
  return getTypedCollection(firestore, 'payments', paymentSchema);
}

export function getPaymentRef(firestore: Firestore, receiptId: string) {
  return getPaymentsRef(firestore).doc(receiptId);
}

export function getPendingPaymentsQuery(firestore: Firestore, userId: string) {
  return getPaymentsRef(firestore)
    .where('userId', '==', userId)
    .where('state', '==', 'pending');
}

export async function loadReceiptAndPayment(
  transaction: Transaction,
  firestore: Firestore,
  receiptId: string,
) {
  // One request: a transaction's other reads wait for its first, which returns the transaction id.
  const [receipt, payment] = await transaction.getAll<unknown, DocumentData>(
    getReceiptRef(firestore, receiptId),
    getPaymentRef(firestore, receiptId),
  );
  return {
    receipt: receiptSchema.parse(receipt?.data()),
    payment: paymentSchema.parse(payment?.data()),
  };
}

export function getTokenDeletionsRef(firestore: Firestore) {
  return getTypedCollection(firestore, 'tokenDeletions', tokenDeletionSchema);
}

export function getCardRefundsRef(firestore: Firestore) {
  return getTypedCollection(firestore, 'cardRefunds', cardRefundSchema);
}

/** Untyped, because an invalid adjustment must be read in order to be rejected. */
export function getAdjustmentsRef(firestore: Firestore) {
  return firestore.collection('adjustments');
}

export function getAdjustmentRef(firestore: Firestore, adjustmentId: string) {
  return getAdjustmentsRef(firestore).doc(adjustmentId);
}

export function getPaymentMethodsRef(firestore: Firestore, userId: string) {
  return getTypedCollection(
    firestore,
    `users/${userId}/paymentMethods`,
    paymentMethodSchema,
  );
}

export function getLedgerRef(firestore: Firestore, userId: string) {
  return getTypedCollection(
    firestore,
    `users/${userId}/ledger`,
    ledgerEntrySchema,
  );
}

export function getCouponRef(firestore: Firestore, code: string) {
  return getTypedCollection(firestore, 'coupons', couponSchema).doc(code);
}

export function getUserCouponsRef(firestore: Firestore, userId: string) {
  return getTypedCollection(
    firestore,
    `users/${userId}/coupons`,
    userCouponSchema,
  );
}

/** The coupons that are unused, and unexpired at `instantMs`. */
export function getUsableCouponsQuery(
  firestore: Firestore,
  userId: string,
  instantMs: number,
) {
  return getUserCouponsRef(firestore, userId)
    .where('state', '==', 'saved')
    .where('validUntil', '>=', instantMs)
    .orderBy('validUntil', 'desc')
    .limit(MAX_SAVED_COUPON_COUNT);
}

/** True while a charge or a refund is pending, or a declined ride is unpaid. */
export async function hasOpenPayment(
  transaction: Transaction,
  firestore: Firestore,
  userId: string,
): Promise<boolean> {
  const queries: Query<unknown>[] = [
    getPendingPaymentsQuery(firestore, userId),
    getCardRefundsRef(firestore)
      .where('userId', '==', userId)
      .where('reconcileAt', '>', 0),
    getOutstandingReceiptsQuery(firestore, userId),
  ];
  const snapshots = await Promise.all(
    queries.map(query => transaction.get(query.limit(1))),
  );
  return snapshots.some(snapshot => !snapshot.empty);
}
