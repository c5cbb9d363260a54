import * as logger from 'firebase-functions/logger';
import {getStoredDeclineReason} from '../../../domain/billing/declineReason';
import {getRefundableAmounts} from '../../../domain/billing/receipt';
import type {Payment} from '../../../domain/schemas/payment';
import type {Receipt} from '../../../domain/schemas/receipt';
import type {ProcessorResponse} from '../clients/cardProcessor';
import {runContendedTransaction} from '../core/contention';
import type {Dependencies} from '../core/dependencies';
import type {Transaction} from '../core/transaction';
import {getPaymentRef, loadReceiptAndPayment} from '../data/payments';
import {loadUser} from '../data/users';
import {
  type AttemptResult,
  getAttemptKey,
  getReconciliationTime,
} from './attempts';
import {writeNextAttempt} from './chargeAttempt';
import {updateReceipt, writeReceiptEntry} from './ledger';
import {applyWalletToDebts} from './outstandingBalance';
import {notifyDecline, notifyRefund} from './paymentNotifications';
import {writeRefund} from './refunds';

export type ChargeResult = AttemptResult<ProcessorResponse<'charges'>>;

interface PendingCharge {
  transaction: Transaction;
  dependencies: Dependencies;
  receipt: Receipt;
  payment: Payment;
}

interface RecordedResult {
  receipt: Receipt;
  /** Logged after the commit, because a transaction's body can run several times. */
  errorMessage?: string;
}

/** Returns the stored receipt. Writes nothing when a concurrent call has already recorded this attempt. */
export async function recordChargeResult(
  dependencies: Dependencies,
  {id, attemptNumber}: Payment,
  result: ChargeResult,
): Promise<Receipt> {
  const {firestore} = dependencies;
  const recorded = await runContendedTransaction<RecordedResult>(
    dependencies,
    id,
    async transaction => {
      const {receipt, payment} = await loadReceiptAndPayment(
        transaction,
        firestore,
        id,
      );
      return payment.state === 'pending' &&
        payment.attemptNumber === attemptNumber
        ? writeResult({transaction, dependencies, receipt, payment}, result)
        : {receipt};
    },
  );
  if (recorded.errorMessage) {
    logger.error(recorded.errorMessage);
  }
  return recorded.receipt;
}

async function writeResult(
  charge: PendingCharge,
  result: ChargeResult,
): Promise<RecordedResult> {
  switch (result.status) {
    case 'approved':
      return {receipt: await writeApproval(charge, result.chargeId)};
    case 'declined':
      return {receipt: await writeDecline(charge, result.declineReason)};
    case 'not_found':
    case 'invalid_request':
      return writeUnappliedAttempt(charge, result.status);
    case 'unknown':
    case 'pending':
    case 'requires_authentication': {
      const {acceptedAt, attemptStartedAt} = charge.payment;
      const nowMs = charge.dependencies.getCurrentTimeMs();
      updatePayment(charge, {
        acceptedAt: acceptedAt ?? (result.status === 'unknown' ? null : nowMs),
        reconcileAt: getReconciliationTime(nowMs, attemptStartedAt),
      });
      return {receipt: charge.receipt};
    }
  }
}

async function writeApproval(
  charge: PendingCharge,
  chargeId: string,
): Promise<Receipt> {
  const {transaction, dependencies} = charge;
  updatePayment(charge, {state: 'paid', chargeId, reconcileAt: null});
  const receipt = updateReceipt(transaction, dependencies, charge.receipt, {
    paymentState: 'paid',
    isOutstanding: false,
    isInHistory: true,
  });
  writeReceiptEntry(transaction, dependencies, receipt, {
    type: 'charge',
    source: 'card',
    sourceLabel: receipt.paymentMethodLabel,
    amountCents: -receipt.cardCents,
  });
  if (receipt.reversedAt === null) {
    return receipt;
  }
  const user = await loadUser(
    dependencies.firestore,
    receipt.userId,
    transaction,
  );
  const refund = {
    ...getRefundableAmounts(receipt),
    id: `${receipt.id}-late-charge`,
    debtCents: 0,
  };
  notifyRefund(transaction, dependencies, {user, receipt}, refund);
  return writeRefund(transaction, dependencies, {receipt, chargeId}, refund);
}

async function writeDecline(
  charge: PendingCharge,
  declineReason: string,
): Promise<Receipt> {
  const {transaction, dependencies} = charge;
  if (charge.receipt.reversedAt !== null) {
    return writeCancellation(charge);
  }
  updatePayment(charge, {state: 'declined', reconcileAt: null});
  const receipt = updateReceipt(transaction, dependencies, charge.receipt, {
    paymentState: 'declined',
    declineReason,
    // A booking is paid before use, so only a declined ride adds to outstandingBalanceCents.
    isOutstanding: charge.receipt.rideId !== null,
  });
  if (!receipt.isOutstanding) {
    return receipt;
  }
  const user = await loadUser(
    dependencies.firestore,
    receipt.userId,
    transaction,
  );
  // Credit may have arrived while the payment was pending.
  const [debt = receipt] = await applyWalletToDebts(
    transaction,
    dependencies,
    user,
    [receipt],
  );
  if (debt.isOutstanding && !charge.receipt.isOutstanding) {
    notifyDecline(transaction, dependencies, {user, receipt: debt});
  }
  return debt;
}

async function writeUnappliedAttempt(
  charge: PendingCharge,
  status: 'not_found' | 'invalid_request',
): Promise<RecordedResult> {
  const {transaction, dependencies, receipt, payment} = charge;
  const description = `Charge ${getAttemptKey(payment)} of amountCents ${payment.amountCents} for userId ${payment.userId}`;
  if (payment.details === null) {
    // Release 1.0.0 sent no reference, so the look-up can miss a charge that was applied.
    return {
      receipt: writeCancellation(charge),
      errorMessage: `${description} was sent without a reference and cannot be confirmed. It is not sent again.`,
    };
  }
  if (status === 'invalid_request') {
    return {
      receipt: await writeDecline(
        charge,
        getStoredDeclineReason('invalidRequest'),
      ),
      errorMessage: `${description} was rejected as invalid`,
    };
  }
  if (receipt.reversedAt !== null) {
    return {receipt: writeCancellation(charge)};
  }
  await writeNextAttempt(transaction, dependencies, charge, {
    isPayerPresent: payment.details.returnUrl !== null,
  });
  return {receipt};
}

function writeCancellation(charge: PendingCharge): Receipt {
  updatePayment(charge, {state: 'cancelled', reconcileAt: null});
  return updateReceipt(
    charge.transaction,
    charge.dependencies,
    charge.receipt,
    {
      paymentState: 'cancelled',
      isOutstanding: false,
    },
  );
}

function updatePayment(
  {transaction, dependencies, payment}: PendingCharge,
  changes: Partial<
    Pick<Payment, 'state' | 'chargeId' | 'acceptedAt' | 'reconcileAt'>
  >,
): void {
  transaction.update(
    getPaymentRef(dependencies.firestore, payment.id),
    changes,
  );
}
