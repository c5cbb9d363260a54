import type {Firestore} from 'firebase-admin/firestore';
import {randomUUID} from 'node:crypto';
import {formatPaymentMethod} from '../../../domain/billing/paymentMethod';
import type {Payment} from '../../../domain/schemas/payment';
import type {User} from '../../../domain/schemas/user';
import type {Dependencies} from '../core/dependencies';
import {createRequestError} from '../core/requestError';
import type {Transaction} from '../core/transaction';
import {getPaymentMethodsRef} from '../data/payments';
import {createProcessorRefusal} from './processorRefusal';

export async function assertPaymentMethodExists(
  transaction: Transaction,
  firestore: Firestore,
  userId: string,
  paymentMethodId: string,
): Promise<void> {
  const method = await transaction.get(
    getPaymentMethodsRef(firestore, userId).doc(paymentMethodId),
  );
  if (!method.exists) {
    throw createRequestError(
      'payment_method_not_found',
      `No payment method ${paymentMethodId} for userId ${userId}`,
    );
  }
}

export async function loadDefaultPaymentMethod(
  firestore: Firestore,
  {id, defaultPaymentMethodId}: User,
  transaction?: Transaction,
): Promise<Payment['method']> {
  if (defaultPaymentMethodId === null) {
    return null;
  }
  const methodRef = getPaymentMethodsRef(firestore, id).doc(
    defaultPaymentMethodId,
  );
  const method = (
    await (transaction?.get(methodRef) ?? methodRef.get())
  ).data();
  return method
    ? {token: method.token, label: formatPaymentMethod(method)}
    : null;
}

/**
 * Asks the processor for a zero-amount authorization. Throws
 * `payment_method_required`, `card_declined` or `processor_timeout`.
 */
export async function verifyPaymentMethod(
  {cardProcessor}: Dependencies,
  userId: string,
  method: Payment['method'],
): Promise<void> {
  if (!method) {
    throw createRequestError(
      'payment_method_required',
      `No default payment method for userId ${userId}`,
    );
  }
  // A reused key would repeat an earlier decline, and a verification moves no money.
  const response = await cardProcessor.verifyMethod(randomUUID(), {
    customerId: userId,
    token: method.token,
  });
  if (response.status !== 'approved') {
    throw createProcessorRefusal(response);
  }
}

export async function verifyDefaultPaymentMethod(
  dependencies: Dependencies,
  user: User,
): Promise<void> {
  const method = await loadDefaultPaymentMethod(dependencies.firestore, user);
  await verifyPaymentMethod(dependencies, user.id, method);
}
