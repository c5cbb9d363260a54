import type {Firestore} from 'firebase-admin/firestore';
import {getRefundableAmounts} from '../../../domain/billing/receipt';
import type {Dependencies} from '../core/dependencies';
import {deriveDocumentId} from '../core/firestore';
import {runTransaction, type Transaction} from '../core/transaction';
import {AdjustmentError, PendingChargeError} from './ledger';
import {notifyRefund} from './paymentNotifications';
import {applyRefundToDebts, writeRefund} from './refunds';
import {findSettlement, type StoredSettlement, writeReversal} from './reversal';

interface PartialRefundRequest {
  requestId: string;
  receiptId: string;
  amountCents: number;
}

/** Applies the refund once for each `requestId`. */
export function refundReceiptInPart(
  dependencies: Dependencies,
  {requestId, receiptId, amountCents}: PartialRefundRequest,
): Promise<void> {
  const {firestore} = dependencies;
  const id = deriveDocumentId('refund', receiptId, requestId);
  return runTransaction(firestore, async transaction => {
    const settlement = await loadSettlement(transaction, firestore, receiptId);
    if (settlement.receipt.refunds.some(refund => refund.id === id)) {
      return;
    }
    const {payment, user} = settlement;
    const refund = {id, ...splitRefund(amountCents, settlement)};
    const receipt = writeRefund(
      transaction,
      dependencies,
      {receipt: settlement.receipt, chargeId: payment?.chargeId ?? null},
      refund,
    );
    if (user) {
      notifyRefund(transaction, dependencies, {user, receipt}, refund);
      await applyRefundToDebts(
        transaction,
        dependencies,
        {user, receipt},
        refund.walletCents,
      );
    }
  });
}

/** Reduces the debt or refunds the card first, and then refunds the wallet. */
function splitRefund(amountCents: number, {receipt, user}: StoredSettlement) {
  const {paymentState, isOutstanding} = receipt;
  if (paymentState === 'pending') {
    throw new PendingChargeError(
      `The charge of receipt ${receipt.id} is pending`,
    );
  }
  if (paymentState !== 'paid' && !isOutstanding) {
    throw new AdjustmentError(
      `Expected a paid receipt or a declined ride, received paymentState "${paymentState}"`,
    );
  }
  const refundable = getRefundableAmounts(receipt);
  const owedCents = isOutstanding ? receipt.cardCents - receipt.topUpCents : 0;
  const maxCents =
    owedCents + refundable.cardCents + (user ? refundable.walletCents : 0);
  if (amountCents > maxCents) {
    throw new AdjustmentError(
      `Expected amountCents of at most ${maxCents}, received ${amountCents}`,
    );
  }
  const debtCents = Math.min(amountCents, owedCents);
  const cardCents = Math.min(amountCents, refundable.cardCents);
  return {
    debtCents,
    cardCents,
    walletCents: amountCents - debtCents - cardCents,
  };
}

/** Also returns the coupons and cancels a ride's unpaid amount. */
export function refundReceiptInFull(
  dependencies: Dependencies,
  receiptId: string,
): Promise<void> {
  const {firestore} = dependencies;
  return runTransaction(firestore, async transaction => {
    const settlement = await loadSettlement(transaction, firestore, receiptId);
    const {receipt, user} = settlement;
    if (!user) {
      throw new AdjustmentError(
        `User ${receipt.userId} is deleted: use a partial_refund for the card amount`,
      );
    }
    // The booking would stay open, with a cancelled payment that blocks every unlock.
    if (receipt.rideId === null && receipt.paymentState !== 'paid') {
      throw new AdjustmentError(`Booking ${receiptId} is not paid`);
    }
    await writeReversal(transaction, dependencies, settlement);
  });
}

async function loadSettlement(
  transaction: Transaction,
  firestore: Firestore,
  receiptId: string,
): Promise<StoredSettlement> {
  const settlement = await findSettlement(transaction, firestore, receiptId);
  if (!settlement) {
    throw new AdjustmentError(`No receipt ${receiptId}`);
  }
  return settlement;
}
