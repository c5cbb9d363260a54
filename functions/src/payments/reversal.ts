import {getRefundableAmounts} from '../../../domain/billing/receipt';
import type {Receipt} from '../../../domain/schemas/receipt';
import type {Dependencies} from '../core/dependencies';
import type {Transaction} from '../core/transaction';
import {
  getPaymentsRef,
  getReceiptRef,
  getUserCouponsRef,
} from '../data/payments';
import {writeReceiptEntry} from './ledger';
import {removeFromOutstandingBalance} from './outstandingBalance';
import {writeRefund} from './refunds';

/** Returns each part of a settlement to its source. Writes nothing when the receipt is absent or already reversed. */
export async function reverseSettlement(
  transaction: Transaction,
  dependencies: Dependencies,
  receiptId: string,
): Promise<void> {
  const {firestore, getCurrentTimeMs} = dependencies;
  const paymentRef = getPaymentsRef(firestore).doc(receiptId);
  const receiptRef = getReceiptRef(firestore, receiptId);
  const payment = (await transaction.get(paymentRef)).data();
  const receipt = (await transaction.get(receiptRef)).data();

  if (!receipt || receipt.reversedAt !== null) {
    return;
  }
  transaction.update(receiptRef, {reversedAt: getCurrentTimeMs()});
  // A pending payment stays pending: the processor may have charged it
  // already, and recordChargeResponse refunds it in that case.
  if (payment?.state === 'declined') {
    transaction.update(paymentRef, {state: 'cancelled'});
    transaction.update(receiptRef, {paymentState: 'cancelled'});
  }
  removeFromOutstandingBalance(transaction, dependencies, receipt);
  restoreCoupons(transaction, dependencies, receipt);
  writeRefund(transaction, dependencies, receipt, {
    ...getRefundableAmounts(receipt),
    id: `${receiptId}-reversal`,
    chargeId: payment?.chargeId ?? null,
  });
}

function restoreCoupons(
  transaction: Transaction,
  dependencies: Dependencies,
  receipt: Receipt,
): void {
  const couponsRef = getUserCouponsRef(dependencies.firestore, receipt.userId);
  for (const {code, discountCents} of receipt.appliedCoupons) {
    transaction.update(couponsRef.doc(code), {state: 'saved', receiptId: null});
    writeReceiptEntry(transaction, dependencies, receipt, {
      type: 'coupon',
      source: 'coupon',
      sourceLabel: code,
      amountCents: -discountCents,
    });
  }
}
