import {MAX_PAYMENT_METHOD_COUNT} from '../../../domain/billing/paymentMethod';
import type {CallableInput, CallableOutput} from '../../../domain/callables';
import type {Dependencies} from '../core/dependencies';
import {deriveDocumentId} from '../core/firestore';
import {commitRateLimitUse} from '../core/rateLimit';
import {createRequestError} from '../core/requestError';
import {runTransaction} from '../core/transaction';
import {getPaymentMethodsRef} from '../data/payments';
import {getUserRef, loadUser} from '../data/users';
import {createProcessorRefusal} from './processorRefusal';
import {queueTokenDeletion} from './tokenDeletion';

/** The method becomes the default. Saving the same card again replaces its earlier entry. */
export async function savePaymentMethod(
  dependencies: Dependencies,
  userId: string,
  {requestId, kind, token}: CallableInput<'savePaymentMethod'>,
): Promise<CallableOutput<'savePaymentMethod'>> {
  const {firestore, cardProcessor, getCurrentTimeMs} = dependencies;
  await commitRateLimitUse(dependencies, 'paymentMethodSaves', userId);
  const response = await cardProcessor.saveToken(
    deriveDocumentId('saveToken', userId, requestId, token),
    {customerId: userId, kind, token},
  );
  if (response.status !== 'approved') {
    throw createProcessorRefusal(response);
  }

  const id = deriveDocumentId(userId, kind, response.fingerprint);
  const method = {
    ...response.card,
    id,
    userId,
    kind,
    createdAt: getCurrentTimeMs(),
  };
  const methodsRef = getPaymentMethodsRef(firestore, userId);
  // Throwing inside the transaction would roll back the deletion of a refused token.
  const isSaved = await runTransaction(firestore, async transaction => {
    // The lock on the user serializes their saves, so the query needs none.
    await loadUser(firestore, userId, transaction);
    const {docs} = await methodsRef.get();
    const replacedMethod = docs.find(snapshot => snapshot.id === id)?.data();
    if (!replacedMethod && docs.length >= MAX_PAYMENT_METHOD_COUNT) {
      queueTokenDeletion(transaction, dependencies, method);
      return false;
    }
    if (replacedMethod && replacedMethod.token !== method.token) {
      queueTokenDeletion(transaction, dependencies, replacedMethod);
    }
    transaction.set(methodsRef.doc(id), method);
    transaction.update(getUserRef(firestore, userId), {
      defaultPaymentMethodId: id,
    });
    return true;
  });
  if (!isSaved) {
    throw createRequestError(
      'payment_method_limit_reached',
      `userId ${userId} has ${MAX_PAYMENT_METHOD_COUNT} payment methods`,
    );
  }
  return {paymentMethodId: id};
}
