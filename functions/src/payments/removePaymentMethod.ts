import type {Firestore} from 'firebase-admin/firestore';
import type {CallableInput} from '../../../domain/callables';
import type {Dependencies} from '../core/dependencies';
import {createRequestError} from '../core/requestError';
import {runTransaction, type Transaction} from '../core/transaction';
import {hasOpenBooking} from '../data/bookings';
import {getPaymentMethodsRef} from '../data/payments';
import {assertNoUnsettledRide} from '../data/rides';
import {getUserRef, loadUser} from '../data/users';
import {loadPaymentMethod} from './paymentMethods';
import {queueTokenDeletion} from './tokenDeletion';

/** Removing the default makes the newest remaining method the default. */
export function removePaymentMethod(
  dependencies: Dependencies,
  userId: string,
  {paymentMethodId}: CallableInput<'removePaymentMethod'>,
): Promise<void> {
  const {firestore} = dependencies;
  const methodsRef = getPaymentMethodsRef(firestore, userId);
  return runTransaction(firestore, async transaction => {
    const user = await loadUser(firestore, userId, transaction);
    const removedMethod = await loadPaymentMethod(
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
        await assertNoChargeExpected(transaction, firestore, userId);
      }
      transaction.update(getUserRef(firestore, userId), {
        defaultPaymentMethodId: nextDefault?.id ?? null,
      });
    }
    transaction.delete(methodsRef.doc(paymentMethodId));
    queueTokenDeletion(transaction, dependencies, removedMethod);
  });
}

async function assertNoChargeExpected(
  transaction: Transaction,
  firestore: Firestore,
  userId: string,
): Promise<void> {
  await assertNoUnsettledRide(transaction, firestore, userId);
  if (await hasOpenBooking(transaction, firestore, userId)) {
    throw createRequestError(
      'payment_method_needed_by_booking',
      `userId ${userId} organizes an open booking`,
    );
  }
}
