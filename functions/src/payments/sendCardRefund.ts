import {isEqual, partition, sumBy, union} from 'es-toolkit';
import * as logger from 'firebase-functions/logger';
import type {CardRefund} from '../../../domain/schemas/payment';
import type {ProcessorResponse} from '../clients/cardProcessor';
import type {Dependencies} from '../core/dependencies';
import {loadRequiredDocument} from '../core/firestore';
import {runTransaction, type Transaction} from '../core/transaction';
import {getCardRefundsRef, getReceiptRef} from '../data/payments';
import {getUserRef} from '../data/users';
import {
  type AttemptResult,
  getAttemptKey,
  getReconciliationTime,
  MAX_RECONCILIATION_DELAY_MS,
  resolveAttempt,
} from './attempts';
import {updateReceipt, writeReceiptEntry} from './ledger';
import {mailOperatorAboutFailedRefund} from './operatorMail';
import {notifyFailedRefund} from './paymentNotifications';
import {applyRefundToDebts, createRefundAttempt} from './refunds';

/** A decline can be temporary, such as one for the merchant's balance. */
const MAX_DECLINED_ATTEMPT_COUNT = 3;

type RefundResult = AttemptResult<ProcessorResponse<'refunds'>>;

/** Idempotent. A refund that the card cannot receive goes to the wallet. */
export async function sendCardRefund(
  dependencies: Dependencies,
  refundId: string,
): Promise<void> {
  const {firestore, getCurrentTimeMs} = dependencies;
  const refundRef = getCardRefundsRef(firestore).doc(refundId);
  const sentRefund = await loadRequiredDocument(refundRef);
  if (sentRefund.reconcileAt === null) {
    return;
  }
  const {status} = await requestRefund(dependencies, sentRefund);

  const destination = await runTransaction(firestore, async transaction => {
    const refund = await loadRequiredDocument(refundRef, transaction);
    if (
      refund.reconcileAt === null ||
      refund.attemptNumber !== sentRefund.attemptNumber
    ) {
      return null;
    }
    const retryFields = getRetryFields(refund, status, getCurrentTimeMs());
    transaction.update(refundRef, retryFields ?? {reconcileAt: null});
    return retryFields
      ? null
      : finishRefund(transaction, dependencies, refund, status !== 'approved');
  });
  if (destination === 'wallet' || destination === 'none') {
    const remedy =
      destination === 'wallet'
        ? 'It was credited to the wallet.'
        : 'The account is deleted, so the operator must repay it.';
    logger.error(
      `Refund ${refundId} of amountCents ${sentRefund.amountCents} for chargeId ${sentRefund.chargeId} ended with status "${status}". ${remedy}`,
    );
  }
}

function requestRefund(
  dependencies: Dependencies,
  refund: CardRefund,
): Promise<RefundResult> {
  const {cardProcessor, getCurrentTimeMs} = dependencies;
  const {chargeId, amountCents} = refund;
  return resolveAttempt<ProcessorResponse<'refunds'>>({
    ageMs: getCurrentTimeMs() - (refund.attemptStartedAt ?? refund.createdAt),
    isAccepted: refund.acceptedAt !== null,
    sendRequest: () =>
      cardProcessor.createRefund(getAttemptKey(refund), {
        chargeId,
        amountCents,
        reference: refund.reference ?? undefined,
      }),
    findResult: () => findRefund(dependencies, refund),
  });
}

async function findRefund(
  {firestore, cardProcessor}: Dependencies,
  refund: CardRefund,
) {
  const receiptRef = getReceiptRef(firestore, refund.receiptId);
  const {refunds} = await loadRequiredDocument(receiptRef);
  const result = await cardProcessor.findRefund({
    chargeId: refund.chargeId,
    reference: getAttemptKey(refund),
  });
  if (result.status !== 'not_found' || refund.reference !== null) {
    return result;
  }
  // Release 1.0.0 sent no reference, so the look-up can miss a refund that `refundedCents` includes.
  const [pendingRefunds, approvedRefunds] = partition(
    refunds.filter(entry => !entry.hasFailed),
    entry => entry.isPending,
  );
  // `refundedCents` may or may not include a newer refund that is pending, or that changed during the look-up.
  if (
    pendingRefunds.at(-1)?.id !== refund.id ||
    !isEqual(refunds, (await loadRequiredDocument(receiptRef)).refunds)
  ) {
    return {status: 'unknown' as const};
  }
  const unrecordedCents =
    result.refundedCents - sumBy(approvedRefunds, entry => entry.cardCents);
  const olderAmounts = pendingRefunds
    .slice(0, -1)
    .map(entry => entry.cardCents);
  const isApplied =
    unrecordedCents >= refund.amountCents &&
    !getSubsetSums(olderAmounts).includes(unrecordedCents);
  return isApplied ? {status: 'approved' as const} : result;
}

/** [30, 60] → [0, 30, 60, 90]. */
function getSubsetSums(amounts: number[]): number[] {
  return amounts.reduce(
    (sums, amount) =>
      union(
        sums,
        sums.map(sum => sum + amount),
      ),
    [0],
  );
}

/** Null when `status` is final. */
function getRetryFields(
  {id, attemptNumber, acceptedAt, createdAt}: CardRefund,
  status: RefundResult['status'],
  nowMs: number,
): Partial<CardRefund> | null {
  const reconcileAt = getReconciliationTime(nowMs, createdAt);
  const nextAttempt = createRefundAttempt(id, attemptNumber + 1, nowMs);
  switch (status) {
    case 'unknown':
      return {reconcileAt};
    case 'pending':
      return {reconcileAt, acceptedAt: acceptedAt ?? nowMs};
    case 'not_found':
      return {...nextAttempt, reconcileAt};
    case 'declined':
      return attemptNumber < MAX_DECLINED_ATTEMPT_COUNT
        ? {...nextAttempt, reconcileAt: nowMs + MAX_RECONCILIATION_DELAY_MS}
        : null;
    case 'approved':
    case 'failed':
    case 'invalid_request':
      return null;
  }
}

/** Returns the refund's destination. */
async function finishRefund(
  transaction: Transaction,
  dependencies: Dependencies,
  refund: CardRefund,
  hasFailed: boolean,
): Promise<'card' | 'wallet' | 'none'> {
  const {firestore} = dependencies;
  const {id, userId, receiptId, amountCents} = refund;
  const storedReceipt = await loadRequiredDocument(
    getReceiptRef(firestore, receiptId),
    transaction,
  );
  const user = hasFailed
    ? (await transaction.get(getUserRef(firestore, userId))).data()
    : undefined;
  // An amount that reaches neither the card nor a wallet becomes refundable again.
  const cardCents = hasFailed && !user ? 0 : amountCents;
  const receipt = updateReceipt(transaction, dependencies, storedReceipt, {
    refunds: storedReceipt.refunds.map(entry =>
      entry.id === id
        ? {...entry, cardCents, isPending: false, hasFailed}
        : entry,
    ),
  });
  if (!hasFailed) {
    writeReceiptEntry(transaction, dependencies, receipt, {
      type: 'refund',
      source: 'card',
      sourceLabel: receipt.paymentMethodLabel,
      amountCents,
    });
    return 'card';
  }

  if (!user) {
    await mailOperatorAboutFailedRefund(
      transaction,
      dependencies,
      receipt,
      refund,
    );
    return 'none';
  }
  writeReceiptEntry(transaction, dependencies, receipt, {
    type: 'refund',
    source: 'wallet',
    sourceLabel: null,
    amountCents,
  });
  notifyFailedRefund(transaction, dependencies, {user, receipt}, refund);
  await applyRefundToDebts(
    transaction,
    dependencies,
    {user, receipt},
    amountCents,
  );
  return 'wallet';
}
