import type {Payment} from '../../../domain/schemas/payment';
import type {Dependencies} from '../core/dependencies';
import {loadRequiredDocument} from '../core/firestore';
import {runTransaction} from '../core/transaction';
import {getPaymentsRef, getReceiptRef} from '../data/payments';
import {loadUser} from '../data/users';
import {loadDefaultPaymentMethod} from './paymentMethods';
import {getReconciliationTime} from './reconciliationDelay';
import {recordChargeResponse} from './recordChargeResponse';

type ChargeOutcome =
  | {state: 'paid' | 'pending' | 'cancelled'}
  | {state: 'declined'; declineReason: string};

/**
 * Sends the receipt's pending payment to the processor. Idempotent and safe to
 * run concurrently. After `pending`, reconciliation repeats the same attempt.
 */
export async function chargePayment(
  dependencies: Dependencies,
  receiptId: string,
): Promise<ChargeOutcome> {
  const {firestore} = dependencies;
  const payment = (await getPaymentsRef(firestore).doc(receiptId).get()).data();
  if (payment?.state === 'pending') {
    const response = await requestCharge(dependencies, payment);
    await recordChargeResponse(dependencies, payment, response);
  }
  const {paymentState: state, declineReason} = await loadRequiredDocument(
    getReceiptRef(firestore, receiptId),
  );
  return state === 'declined'
    ? {state, declineReason: declineReason ?? ''}
    : {state};
}

/** Like `chargePayment`, but a declined payment gets a new attempt on the current default method. */
export async function retryDeclinedPayment(
  dependencies: Dependencies,
  receiptId: string,
): Promise<ChargeOutcome> {
  const {firestore, getCurrentTimeMs} = dependencies;
  const paymentRef = getPaymentsRef(firestore).doc(receiptId);
  await runTransaction(firestore, async transaction => {
    const payment = (await transaction.get(paymentRef)).data();
    if (payment?.state !== 'declined') {
      return;
    }
    const user = await loadUser(firestore, payment.userId, transaction);
    const method = await loadDefaultPaymentMethod(firestore, user, transaction);
    const attemptStartedAt = getCurrentTimeMs();
    transaction.update(paymentRef, {
      state: 'pending',
      attemptNumber: payment.attemptNumber + 1,
      attemptStartedAt,
      method,
      reconcileAt: getReconciliationTime(attemptStartedAt),
    });
    transaction.update(getReceiptRef(firestore, receiptId), {
      paymentState: 'pending',
      paymentMethodLabel: method?.label ?? null,
      declineReason: null,
    });
  });
  return chargePayment(dependencies, receiptId);
}

async function requestCharge(
  {cardProcessor}: Dependencies,
  {id, attemptNumber, userId, method, amountCents, currency}: Payment,
) {
  if (!method) {
    return {
      status: 'declined' as const,
      declineReason: 'No payment method is saved.',
    };
  }
  return cardProcessor.createCharge(`${id}:${attemptNumber}`, {
    customerId: userId,
    token: method.token,
    amountCents,
    currency,
  });
}
