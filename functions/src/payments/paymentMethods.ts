import type {Firestore} from 'firebase-admin/firestore';
import {formatPaymentMethod} from '../../../domain/billing/paymentMethod';
import type {Payment, PaymentMethod} from '../../../domain/schemas/payment';
import type {User} from '../../../domain/schemas/user';
import type {Dependencies} from '../core/dependencies';
import {createRequestError} from '../core/requestError';
import type {Transaction} from '../core/transaction';
import {getPaymentMethodsRef} from '../data/payments';
import {createProcessorRefusal} from './processorRefusal';

export async function loadPaymentMethod(
  transaction: Transaction,
  firestore: Firestore,
  userId: string,
  paymentMethodId: string,
): Promise<PaymentMethod> {
  const methodRef = getPaymentMethodsRef(firestore, userId).doc(
    paymentMethodId,
  );
  const method = (await transaction.get(methodRef)).data();
  if (!method) {
    throw createRequestError(
      'payment_method_not_found',
      `No payment method ${paymentMethodId} for userId ${userId}`,
    );
  }
  return method;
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
  return copyPaymentMethod(method);
}

/** The part of `method` that a payment stores. */
export function copyPaymentMethod(
  method: PaymentMethod | undefined,
): Payment['method'] {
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
  const response = await cardProcessor.verifyMethod({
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
