import type {CallableInput} from '../../../domain/callables';
import type {Dependencies} from '../core/dependencies';
import {runTransaction} from '../core/transaction';
import {getPaymentMethodsRef} from '../data/payments';
import {assertNoUnsettledRide} from '../data/rides';
import {getUserRef, loadUser} from '../data/users';
import {assertPaymentMethodExists} from './paymentMethods';

/** Removing the default makes the newest remaining method the default. */
export function removePaymentMethod(
  {firestore}: Dependencies,
  userId: string,
  {paymentMethodId}: CallableInput<'removePaymentMethod'>,
): Promise<void> {
  const methodsRef = getPaymentMethodsRef(firestore, userId);
  return runTransaction(firestore, async transaction => {
    const user = await loadUser(firestore, userId, transaction);
    await assertPaymentMethodExists(
      transaction,
      firestore,
      userId,
      paymentMethodId,
    );
    if (user.defaultPaymentMethodId === paymentMethodId) {
      const {docs} = await transaction.get(
        methodsRef.orderBy('createdAt', 'desc').limit(2),
      );
      const nextDefault = docs.find(method => method.id !== paymentMethodId);
      if (!nextDefault) {
        await assertNoUnsettledRide(transaction, firestore, userId);
      }
      transaction.update(getUserRef(firestore, userId), {
        defaultPaymentMethodId: nextDefault?.id ?? null,
      });
    }
    transaction.delete(methodsRef.doc(paymentMethodId));
  });
}
