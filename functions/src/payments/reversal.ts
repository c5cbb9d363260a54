import type {Firestore} from 'firebase-admin/firestore';
import {getRefundableAmounts} from '../../../domain/billing/receipt';
import type {Payment} from '../../../domain/schemas/payment';
import type {Receipt} from '../../../domain/schemas/receipt';
import type {User} from '../../../domain/schemas/user';
import type {Dependencies} from '../core/dependencies';
import type {Transaction} from '../core/transaction';
import {
  getPaymentRef,
  getReceiptRef,
  getUserCouponsRef,
} from '../data/payments';
import {getUserRef} from '../data/users';
import {updateReceipt, writeReceiptEntry} from './ledger';
import {notifyRefund} from './paymentNotifications';
import {applyRefundToDebts, writeRefund} from './refunds';

export interface StoredSettlement {
  receipt: Receipt;
  /** Undefined when no card was needed. */
  payment: Payment | undefined;
  /** Undefined when the account has been deleted. */
  user: User | undefined;
}

export async function findSettlement(
  transaction: Transaction,
  firestore: Firestore,
  receiptId: string,
): Promise<StoredSettlement | null> {
  const receipt = (
    await transaction.get(getReceiptRef(firestore, receiptId))
  ).data();
  if (!receipt) {
    return null;
  }
  const [payment, user] = await Promise.all([
    transaction.get(getPaymentRef(firestore, receiptId)),
    transaction.get(getUserRef(firestore, receipt.userId)),
  ]);
  return {receipt, payment: payment.data(), user: user.data()};
}

/** `writeReversal` for a receipt that may not exist. */
export async function reverseSettlement(
  transaction: Transaction,
  dependencies: Dependencies,
  receiptId: string,
): Promise<void> {
  const settlement = await findSettlement(
    transaction,
    dependencies.firestore,
    receiptId,
  );
  if (settlement) {
    await writeReversal(transaction, dependencies, settlement);
  }
}

/** Returns each part of a settlement to its source, once. A deleted account gets only its card amount. */
export async function writeReversal(
  transaction: Transaction,
  dependencies: Dependencies,
  {receipt: storedReceipt, payment, user}: StoredSettlement,
): Promise<void> {
  const {firestore, getCurrentTimeMs} = dependencies;
  const {id, paymentState, isOutstanding, reversedAt} = storedReceipt;
  if (reversedAt !== null) {
    return;
  }
  // A pending payment stays pending: the processor may have charged it
  // already, and recordChargeResult refunds it in that case.
  if (paymentState === 'declined') {
    transaction.update(getPaymentRef(firestore, id), {state: 'cancelled'});
  }
  const receipt = updateReceipt(transaction, dependencies, storedReceipt, {
    reversedAt: getCurrentTimeMs(),
    paymentState: paymentState === 'declined' ? 'cancelled' : paymentState,
    isOutstanding: false,
  });
  const {walletCents, cardCents} = getRefundableAmounts(receipt);
  const refund = {
    id: `${id}-reversal`,
    walletCents: user ? walletCents : 0,
    cardCents,
    debtCents: 0,
  };
  const chargeId = payment?.chargeId ?? null;
  writeRefund(transaction, dependencies, {receipt, chargeId}, refund);
  if (!user) {
    return;
  }

  restoreCoupons(transaction, dependencies, receipt);
  await applyRefundToDebts(
    transaction,
    dependencies,
    {user, receipt},
    walletCents,
  );
  // A booking that was never paid only held its wallet credit.
  if (receipt.isInHistory) {
    const debtCents = isOutstanding ? receipt.cardCents : 0;
    notifyRefund(
      transaction,
      dependencies,
      {user, receipt},
      {...refund, debtCents},
    );
  }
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
