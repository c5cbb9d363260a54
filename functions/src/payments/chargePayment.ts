import {getStoredDeclineReason} from '../../../domain/billing/declineReason';
import type {Payment} from '../../../domain/schemas/payment';
import type {Receipt} from '../../../domain/schemas/receipt';
import {MINUTE_MS} from '../../../domain/time';
import type {ProcessorResponse} from '../clients/cardProcessor';
import {runContendedTransaction} from '../core/contention';
import type {Dependencies} from '../core/dependencies';
import {loadRequiredDocument} from '../core/firestore';
import {
  getPaymentRef,
  getReceiptRef,
  loadReceiptAndPayment,
} from '../data/payments';
import {getAttemptKey, resolveAttempt} from './attempts';
import {type ChargeOptions, writeNextAttempt} from './chargeAttempt';
import type {UnpaidOutcome} from './processorRefusal';
import {type ChargeResult, recordChargeResult} from './recordChargeResult';

/** How long the payer has for 3-D Secure before the charge is cancelled. */
const AUTHENTICATION_TIMEOUT_MS = 15 * MINUTE_MS;

export type ChargeOutcome =
  {state: 'paid'} | {state: 'cancelled'} | UnpaidOutcome;

/** The trigger. A present payer's own request sends their payment, and a second sender would only contend with it. */
export async function chargeNewPayment(
  dependencies: Dependencies,
  paymentId: string,
): Promise<void> {
  const payment = await findPayment(dependencies, paymentId);
  if (payment?.state === 'pending' && !payment.details?.returnUrl) {
    await sendCharge(dependencies, payment);
  }
}

/** Sends the receipt's payment if it is pending. Idempotent and safe to run concurrently. */
export async function chargePayment(
  dependencies: Dependencies,
  receiptId: string,
): Promise<ChargeOutcome> {
  const payment = await findPayment(dependencies, receiptId);
  return payment?.state === 'pending'
    ? sendCharge(dependencies, payment)
    : loadOutcome(dependencies, receiptId);
}

/** Like `chargePayment`, but a declined payment gets a new attempt on the current default method. */
export async function retryDeclinedPayment(
  dependencies: Dependencies,
  receiptId: string,
  options: ChargeOptions = {},
): Promise<ChargeOutcome> {
  const {firestore} = dependencies;
  let payment = await findPayment(dependencies, receiptId);
  if (payment?.state === 'declined') {
    payment = await runContendedTransaction(
      dependencies,
      receiptId,
      async transaction => {
        const stored = await loadReceiptAndPayment(
          transaction,
          firestore,
          receiptId,
        );
        return stored.payment.state === 'declined'
          ? writeNextAttempt(transaction, dependencies, stored, options)
          : stored.payment;
      },
    );
  }
  if (payment?.state !== 'pending') {
    return loadOutcome(dependencies, receiptId);
  }
  const outcome = await sendCharge(dependencies, payment);
  // Only the payer may open the authentication page.
  return outcome.state === 'requires_authentication' && !options.isPayerPresent
    ? {state: 'pending'}
    : outcome;
}

/** For a payer who has left the authentication page: a challenge that is still open becomes a decline. */
export async function closeAuthentication(
  dependencies: Dependencies,
  receiptId: string,
): Promise<ChargeOutcome> {
  const payment = await findPayment(dependencies, receiptId);
  return payment?.state === 'pending'
    ? sendCharge(dependencies, payment, {authenticationTimeoutMs: 0})
    : loadOutcome(dependencies, receiptId);
}

/** `chargePayment` for a pending `payment` that the caller has just read or written. */
export async function sendCharge(
  dependencies: Dependencies,
  payment: Payment,
  {authenticationTimeoutMs = AUTHENTICATION_TIMEOUT_MS} = {},
): Promise<ChargeOutcome> {
  const result = await requestCharge(
    dependencies,
    payment,
    authenticationTimeoutMs,
  );
  const receipt = await recordChargeResult(dependencies, payment, result);
  if (receipt.paymentState !== 'pending') {
    return getOutcome(receipt);
  }
  if (result.status === 'not_found') {
    // recordChargeResult has written the next attempt.
    return chargePayment(dependencies, payment.id);
  }
  const returnUrl = payment.details?.returnUrl;
  return result.status === 'requires_authentication' && returnUrl
    ? {
        state: 'requires_authentication',
        authentication: {receiptId: payment.id, url: result.url, returnUrl},
      }
    : {state: 'pending'};
}

async function requestCharge(
  {cardProcessor, getCurrentTimeMs}: Dependencies,
  payment: Payment,
  authenticationTimeoutMs: number,
): Promise<ChargeResult> {
  const {
    userId: customerId,
    method,
    amountCents,
    currency,
    acceptedAt,
  } = payment;
  if (!method) {
    return {
      status: 'declined',
      declineReason: getStoredDeclineReason('noPaymentMethod'),
    };
  }
  const nowMs = getCurrentTimeMs();
  const reference = getAttemptKey(payment);
  return resolveAttempt<ProcessorResponse<'charges'>>({
    ageMs: nowMs - payment.attemptStartedAt,
    isAccepted: acceptedAt !== null,
    sendRequest: () =>
      cardProcessor.createCharge(reference, {
        customerId,
        token: method.token,
        amountCents,
        currency,
        ...payment.details,
      }),
    findResult: () =>
      acceptedAt !== null && nowMs >= acceptedAt + authenticationTimeoutMs
        ? cardProcessor.cancelAuthentication({customerId, reference})
        : cardProcessor.findCharge({customerId, reference}),
  });
}

async function findPayment({firestore}: Dependencies, paymentId: string) {
  return (await getPaymentRef(firestore, paymentId).get()).data();
}

async function loadOutcome({firestore}: Dependencies, receiptId: string) {
  return getOutcome(
    await loadRequiredDocument(getReceiptRef(firestore, receiptId)),
  );
}

function getOutcome({
  paymentState: state,
  declineReason,
}: Receipt): ChargeOutcome {
  return state === 'declined'
    ? {state, declineReason: declineReason ?? ''}
    : {state};
}
