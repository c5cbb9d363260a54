import {formatTripKind} from '../../../domain/billing/receipt';
import {DEFAULT_LOCALE} from '../../../domain/localization/locale';
import type {Payment} from '../../../domain/schemas/payment';
import type {Receipt} from '../../../domain/schemas/receipt';
import type {Dependencies} from '../core/dependencies';
import type {Transaction} from '../core/transaction';
import {getPaymentRef} from '../data/payments';
import {loadUser} from '../data/users';
import {getAttemptKey, getReconciliationTime} from './attempts';
import {getReturnUrl} from './cardEntry';
import {updateReceipt} from './ledger';
import {loadDefaultPaymentMethod} from './paymentMethods';

export interface ChargeOptions {
  /** True when the payer is the caller, who can pass 3-D Secure. Otherwise a charge that needs it is declined. */
  isPayerPresent?: boolean;
}

/** Writes a pending payment of the receipt's `cardCents`, with every value of its request. */
export function writeChargeAttempt(
  transaction: Transaction,
  dependencies: Dependencies,
  receipt: Receipt,
  {
    attemptNumber,
    method,
    isPayerPresent,
  }: Pick<Payment, 'attemptNumber' | 'method'> & ChargeOptions,
): Payment {
  const {id, userId, currency, createdAt} = receipt;
  const nowMs = dependencies.getCurrentTimeMs();
  const payment: Payment = {
    id,
    userId,
    amountCents: receipt.cardCents,
    currency,
    state: 'pending',
    attemptNumber,
    attemptStartedAt: nowMs,
    acceptedAt: null,
    method,
    details: {
      reference: getAttemptKey({id, attemptNumber}),
      operator: {id: receipt.operatorId, name: receipt.operatorName},
      description: `${receipt.trip.fleetName}: ${formatTripKind(DEFAULT_LOCALE, receipt)}`,
      returnUrl: isPayerPresent ? getReturnUrl(dependencies) : null,
    },
    chargeId: null,
    reconcileAt: getReconciliationTime(nowMs),
    createdAt,
  };
  transaction.set(getPaymentRef(dependencies.firestore, id), payment);
  return payment;
}

/** Replaces an attempt that has certainly not been charged by one on the current default method. */
export async function writeNextAttempt(
  transaction: Transaction,
  dependencies: Dependencies,
  {receipt, payment}: {receipt: Receipt; payment: Payment},
  options: ChargeOptions,
): Promise<Payment> {
  const {firestore} = dependencies;
  const user = await loadUser(firestore, payment.userId, transaction);
  const method = await loadDefaultPaymentMethod(firestore, user, transaction);
  updateReceipt(transaction, dependencies, receipt, {
    paymentState: 'pending',
    paymentMethodLabel: method?.label ?? null,
    declineReason: null,
  });
  return writeChargeAttempt(transaction, dependencies, receipt, {
    ...options,
    attemptNumber: payment.attemptNumber + 1,
    method,
  });
}
