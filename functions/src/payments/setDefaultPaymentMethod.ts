import type {CallableInput} from '../../../domain/callables';
import type {Dependencies} from '../core/dependencies';
import {runTransaction} from '../core/transaction';
import {getUserRef} from '../data/users';
import {loadPaymentMethod} from './paymentMethods';

export function setDefaultPaymentMethod(
  {firestore}: Dependencies,
  userId: string,
  {paymentMethodId}: CallableInput<'setDefaultPaymentMethod'>,
): Promise<void> {
  return runTransaction(firestore, async transaction => {
    await loadPaymentMethod(transaction, firestore, userId, paymentMethodId);
    transaction.update(getUserRef(firestore, userId), {
      defaultPaymentMethodId: paymentMethodId,
    });
  });
}
