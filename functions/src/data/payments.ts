import type {Firestore, Query} from 'firebase-admin/firestore';
import {MAX_SAVED_COUPON_COUNT} from '../../../domain/billing/coupon';
import {couponSchema, userCouponSchema} from '../../../domain/schemas/coupon';
import {
  cardRefundSchema,
  ledgerEntrySchema,
  paymentMethodSchema,
  paymentSchema,
} from '../../../domain/schemas/payment';
import {receiptSchema} from '../../../domain/schemas/receipt';
import {getTypedCollection} from '../core/firestore';
import type {Transaction} from '../core/transaction';

export function getReceiptsRef(firestore: Firestore) {
  return getTypedCollection(firestore, 'receipts', receiptSchema);
}

export function getReceiptRef(firestore: Firestore, receiptId: string) {
  return getReceiptsRef(firestore).doc(receiptId);
}

export function getPaymentsRef(firestore: Firestore) {
  return getTypedCollection(firestore, 'payments', paymentSchema);
}

export function getCardRefundsRef(firestore: Firestore) {
  return getTypedCollection(firestore, 'cardRefunds', cardRefundSchema);
}

/** Untyped, because an invalid adjustment must be read in order to be rejected. */
export function getAdjustmentRef(firestore: Firestore, adjustmentId: string) {
  return firestore.collection('adjustments').doc(adjustmentId);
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
