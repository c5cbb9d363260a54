import * as logger from 'firebase-functions/logger';
import type {PaymentMethod} from '../../../domain/schemas/payment';
import type {Dependencies} from '../core/dependencies';
import {deriveDocumentId, type Writer} from '../core/firestore';
import {getPendingPaymentsQuery, getTokenDeletionsRef} from '../data/payments';
import {getReconciliationTime} from './attempts';

/** `reconcilePayments` deletes `token` at the processor after `writer` commits. Returns the deletion's id. */
export function queueTokenDeletion(
  writer: Writer,
  {firestore, getCurrentTimeMs}: Dependencies,
  {userId, token}: Pick<PaymentMethod, 'userId' | 'token'>,
): string {
  const id = deriveDocumentId(userId, token);
  const createdAt = getCurrentTimeMs();
  writer.set(getTokenDeletionsRef(firestore).doc(id), {
    userId,
    token,
    reconcileAt: createdAt,
    createdAt,
  });
  return id;
}

/** Idempotent. Postponed while a pending payment uses the token, whose deletion would turn it into a decline. */
export async function sendTokenDeletion(
  {firestore, cardProcessor, getCurrentTimeMs}: Dependencies,
  deletionId: string,
): Promise<void> {
  const deletionRef = getTokenDeletionsRef(firestore).doc(deletionId);
  const deletion = (await deletionRef.get()).data();
  if (!deletion) {
    return;
  }
  const {userId, token, createdAt} = deletion;
  const {docs} = await getPendingPaymentsQuery(firestore, userId).get();
  const isInUse = docs.some(payment => payment.data().method?.token === token);
  const response = isInUse
    ? null
    : await cardProcessor.deleteToken({customerId: userId, token});

  if (response?.status === 'approved') {
    await deletionRef.delete();
  } else if (response?.permanentError === 'invalid_request') {
    await deletionRef.delete();
    logger.error(
      `The deletion of a token of customerId ${userId} was rejected as invalid`,
    );
  } else {
    await deletionRef.update({
      reconcileAt: getReconciliationTime(getCurrentTimeMs(), createdAt),
    });
  }
}
