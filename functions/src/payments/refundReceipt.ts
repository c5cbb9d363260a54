import type {Firestore} from 'firebase-admin/firestore';
import {getRefundableAmounts} from '../../../domain/billing/receipt';
import type {Dependencies} from '../core/dependencies';
import {deriveDocumentId} from '../core/firestore';
import {runTransaction, type Transaction} from '../core/transaction';
import {getPaymentsRef, getReceiptRef} from '../data/payments';
import {getUserRef} from '../data/users';
import {AdjustmentError} from './ledger';
import {writeRefund} from './refunds';
import {reverseSettlement} from './reversal';

interface PartialRefundRequest {
  requestId: string;
  receiptId: string;
  amountCents: number;
}

/** Refunds a paid receipt to the card first and then to the wallet, once for each `requestId`. */
export function refundReceiptInPart(
  dependencies: Dependencies,
  {requestId, receiptId, amountCents}: PartialRefundRequest,
): Promise<void> {
  const {firestore} = dependencies;
  const id = deriveDocumentId('refund', receiptId, requestId);
  return runTransaction(firestore, async transaction => {
    const payment = await transaction.get(
      getPaymentsRef(firestore).doc(receiptId),
    );
    const {receipt, hasAccount} = await loadRefundTarget(
      transaction,
      firestore,
      receiptId,
    );
    if (receipt.refunds.some(refund => refund.id === id)) {
      return;
    }
    if (receipt.paymentState !== 'paid') {
      throw new AdjustmentError(
        `Expected paymentState "paid", received "${receipt.paymentState}"`,
      );
    }
    const refundable = getRefundableAmounts(receipt);
    const maxCents =
      refundable.cardCents + (hasAccount ? refundable.walletCents : 0);
    if (amountCents > maxCents) {
      throw new AdjustmentError(
        `Expected amountCents of at most ${maxCents}, received ${amountCents}`,
      );
    }

    const cardCents = Math.min(amountCents, refundable.cardCents);
    writeRefund(transaction, dependencies, receipt, {
      id,
      chargeId: payment.data()?.chargeId ?? null,
      cardCents,
      walletCents: amountCents - cardCents,
    });
  });
}

/** Also returns the coupons and cancels a ride's unpaid amount. */
export function refundReceiptInFull(
  dependencies: Dependencies,
  receiptId: string,
): Promise<void> {
  const {firestore} = dependencies;
  return runTransaction(firestore, async transaction => {
    await reverseSettlement(transaction, dependencies, receiptId);
    const {receipt, hasAccount} = await loadRefundTarget(
      transaction,
      firestore,
      receiptId,
    );
    if (!hasAccount) {
      throw new AdjustmentError(
        `User ${receipt.userId} is deleted: use a partial_refund for the card amount`,
      );
    }
    // The booking would stay open, with a cancelled payment that blocks every unlock.
    if (receipt.rideId === null && receipt.paymentState !== 'paid') {
      throw new AdjustmentError(`Booking ${receiptId} is not paid`);
    }
  });
}

async function loadRefundTarget(
  transaction: Transaction,
  firestore: Firestore,
  receiptId: string,
) {
  const receiptRef = getReceiptRef(firestore, receiptId);
  const receipt = (await transaction.get(receiptRef)).data();
  if (!receipt) {
    throw new AdjustmentError(`No receipt ${receiptId}`);
  }
  const user = await transaction.get(getUserRef(firestore, receipt.userId));
  return {receipt, hasAccount: user.exists};
}
