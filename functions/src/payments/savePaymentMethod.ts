import {MAX_PAYMENT_METHOD_COUNT} from '../../../domain/billing/paymentMethod';
import type {CallableInput, CallableOutput} from '../../../domain/callables';
import type {Dependencies} from '../core/dependencies';
import {deriveDocumentId} from '../core/firestore';
import {createRequestError} from '../core/requestError';
import {runTransaction} from '../core/transaction';
import {getPaymentMethodsRef} from '../data/payments';
import {getUserRef, loadUser} from '../data/users';
import {createProcessorRefusal} from './processorRefusal';

/** The method becomes the default. Saving the same card again replaces its earlier entry. */
export async function savePaymentMethod(
  {firestore, cardProcessor, getCurrentTimeMs}: Dependencies,
  userId: string,
  {requestId, kind, token}: CallableInput<'savePaymentMethod'>,
): Promise<CallableOutput<'savePaymentMethod'>> {
  const response = await cardProcessor.saveToken(
    deriveDocumentId('saveToken', userId, requestId, token),
    {customerId: userId, kind, token},
  );
  if (response.status !== 'approved') {
    throw createProcessorRefusal(response);
  }

  const id = deriveDocumentId(userId, kind, response.fingerprint);
  const methodsRef = getPaymentMethodsRef(firestore, userId);
  await runTransaction(firestore, async transaction => {
    await loadUser(firestore, userId, transaction);
    const {docs} = await transaction.get(methodsRef);
    const otherMethods = docs.filter(method => method.id !== id);
    if (otherMethods.length >= MAX_PAYMENT_METHOD_COUNT) {
      throw createRequestError(
        'payment_method_limit_reached',
        `userId ${userId} has ${otherMethods.length} payment methods`,
      );
    }
    transaction.set(methodsRef.doc(id), {
      ...response.card,
      id,
      userId,
      kind,
      createdAt: getCurrentTimeMs(),
    });
    transaction.update(getUserRef(firestore, userId), {
      defaultPaymentMethodId: id,
    });
  });
  return {paymentMethodId: id};
}
