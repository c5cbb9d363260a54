import type {Payment} from '../../../domain/schemas/payment';
import type {Receipt} from '../../../domain/schemas/receipt';
import type {CardProcessor} from '../clients/cardProcessor';
import type {Dependencies} from '../core/dependencies';
import {loadRequiredDocument} from '../core/firestore';
import {runTransaction, type Transaction} from '../core/transaction';
import {getPaymentsRef, getReceiptRef} from '../data/payments';
import {getUserRef} from '../data/users';
import {writeReceiptEntry} from './ledger';
import {
  addToOutstandingBalance,
  removeFromOutstandingBalance,
} from './outstandingBalance';
import {getReconciliationTime} from './reconciliationDelay';
import {writeRefund} from './refunds';

type ChargeResponse = Awaited<ReturnType<CardProcessor['createCharge']>>;

/** Writes nothing when a concurrent call has already recorded this attempt. */
export function recordChargeResponse(
  dependencies: Dependencies,
  {id, userId, attemptNumber}: Payment,
  response: ChargeResponse,
): Promise<void> {
  const {firestore, getCurrentTimeMs} = dependencies;
  const paymentRef = getPaymentsRef(firestore).doc(id);
  const receiptRef = getReceiptRef(firestore, id);

  return runTransaction(firestore, async transaction => {
    const payment = await loadRequiredDocument(paymentRef, transaction);
    if (
      payment.state !== 'pending' ||
      payment.attemptNumber !== attemptNumber
    ) {
      return;
    }
    if (response.status === 'unknown') {
      transaction.update(paymentRef, {
        reconcileAt: getReconciliationTime(
          getCurrentTimeMs(),
          payment.attemptStartedAt,
        ),
      });
      return;
    }

    const receipt = await loadRequiredDocument(receiptRef, transaction);
    if (response.status === 'approved') {
      writeApproval(transaction, dependencies, receipt, response.chargeId);
      return;
    }

    const user = (await transaction.get(getUserRef(firestore, userId))).data();
    const {declineReason} = response;
    const state = receipt.reversedAt === null ? 'declined' : 'cancelled';
    transaction.update(paymentRef, {state, reconcileAt: null});
    transaction.update(receiptRef, {paymentState: state, declineReason});
    // A booking is paid before use, so only a ride leaves a debt.
    if (user && state === 'declined' && receipt.rideId !== null) {
      addToOutstandingBalance(transaction, dependencies, user, {
        ...receipt,
        declineReason,
      });
    }
  });
}

function writeApproval(
  transaction: Transaction,
  dependencies: Dependencies,
  receipt: Receipt,
  chargeId: string,
): void {
  const {firestore} = dependencies;
  transaction.update(getPaymentsRef(firestore).doc(receipt.id), {
    state: 'paid',
    chargeId,
    reconcileAt: null,
  });
  transaction.update(getReceiptRef(firestore, receipt.id), {
    paymentState: 'paid',
    isInHistory: true,
  });
  writeReceiptEntry(transaction, dependencies, receipt, {
    type: 'charge',
    source: 'card',
    sourceLabel: receipt.paymentMethodLabel,
    amountCents: -receipt.cardCents,
  });
  removeFromOutstandingBalance(transaction, dependencies, receipt);
  if (receipt.reversedAt !== null) {
    writeRefund(transaction, dependencies, receipt, {
      id: `${receipt.id}-late-charge`,
      chargeId,
      walletCents: 0,
      cardCents: receipt.cardCents,
    });
  }
}
