import type {CallableInput} from '../../../domain/callables';
import type {Dependencies} from '../core/dependencies';
import {createRequestError} from '../core/requestError';
import {getUserRef} from '../core/users';
import {getPaymentMethodsRef} from './references';

export function setDefaultPaymentMethod(
  {firestore}: Dependencies,
  userId: string,
  {paymentMethodId}: CallableInput<'setDefaultPaymentMethod'>,
): Promise<void> {
  return firestore.runTransaction(async transaction => {
    const method = await transaction.get(
      getPaymentMethodsRef(firestore, userId).doc(paymentMethodId),
    );
    if (!method.exists) {
      throw createRequestError(
        'payment_method_not_found',
        `No payment method ${paymentMethodId} for userId ${userId}`,
      );
    }
    transaction.update(getUserRef(firestore, userId), {
      defaultPaymentMethodId: paymentMethodId,
    });
  });
}
