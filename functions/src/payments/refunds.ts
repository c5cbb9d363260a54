import * as logger from 'firebase-functions/logger';
import type {Receipt, ReceiptRefund} from '../../../domain/schemas/receipt';
import type {Dependencies} from '../core/dependencies';
import {loadRequiredDocument} from '../core/firestore';
import {runTransaction, type Transaction} from '../core/transaction';
import {getCardRefundsRef, getReceiptRef} from '../data/payments';
import {writeReceiptEntry} from './ledger';
import {getReconciliationTime} from './reconciliationDelay';

interface RefundRequest extends Pick<
  ReceiptRefund,
  'id' | 'walletCents' | 'cardCents'
> {
  /** Null when the card has not been charged, which leaves only `walletCents` to refund. */
  chargeId: string | null;
}

/** Credits the wallet at once. The card amount is sent after `transaction` commits. */
export function writeRefund(
  transaction: Transaction,
  dependencies: Dependencies,
  receipt: Receipt,
  request: RefundRequest,
): void {
  const {firestore, getCurrentTimeMs} = dependencies;
  const {id, chargeId, walletCents} = request;
  const cardCents = chargeId === null ? 0 : request.cardCents;
  if (walletCents + cardCents === 0) {
    return;
  }
  const createdAt = getCurrentTimeMs();
  const isPending = chargeId !== null && cardCents > 0;

  transaction.update(getReceiptRef(firestore, receipt.id), {
    refunds: [
      ...receipt.refunds,
      {id, walletCents, cardCents, isPending, createdAt},
    ],
  });
  writeReceiptEntry(transaction, dependencies, receipt, {
    type: 'refund',
    source: 'wallet',
    sourceLabel: null,
    amountCents: walletCents,
  });
  if (isPending) {
    transaction.create(getCardRefundsRef(firestore).doc(id), {
      id,
      userId: receipt.userId,
      receiptId: receipt.id,
      chargeId,
      amountCents: cardCents,
      attemptNumber: 1,
      reconcileAt: getReconciliationTime(createdAt),
      createdAt,
    });
  }
}

/** Idempotent. A refund stays pending, and is repeated, until the processor approves it. */
export async function sendCardRefund(
  dependencies: Dependencies,
  refundId: string,
): Promise<void> {
  const {firestore, cardProcessor, getCurrentTimeMs} = dependencies;
  const refundRef = getCardRefundsRef(firestore).doc(refundId);
  const {receiptId, chargeId, amountCents, attemptNumber, reconcileAt} =
    await loadRequiredDocument(refundRef);
  if (reconcileAt === null) {
    return;
  }
  const response = await cardProcessor.createRefund(
    `${refundId}:${attemptNumber}`,
    {
      chargeId,
      amountCents,
    },
  );
  if (response.status === 'declined') {
    logger.warn(`Refund ${refundId} was declined: ${response.declineReason}`);
  }

  await runTransaction(firestore, async transaction => {
    const refund = await loadRequiredDocument(refundRef, transaction);
    if (refund.reconcileAt === null || refund.attemptNumber !== attemptNumber) {
      return;
    }
    if (response.status !== 'approved') {
      transaction.update(refundRef, {
        // The same key would only repeat the decline.
        attemptNumber: attemptNumber + (response.status === 'declined' ? 1 : 0),
        reconcileAt: getReconciliationTime(
          getCurrentTimeMs(),
          refund.createdAt,
        ),
      });
      return;
    }
    const receiptRef = getReceiptRef(firestore, receiptId);
    const receipt = await loadRequiredDocument(receiptRef, transaction);
    transaction.update(refundRef, {reconcileAt: null});
    transaction.update(receiptRef, {
      refunds: receipt.refunds.map(entry =>
        entry.id === refundId ? {...entry, isPending: false} : entry,
      ),
    });
    writeReceiptEntry(transaction, dependencies, receipt, {
      type: 'refund',
      source: 'card',
      sourceLabel: receipt.paymentMethodLabel,
      amountCents,
    });
  });
}
