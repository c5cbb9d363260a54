import type {DocumentReference, Transaction} from 'firebase-admin/firestore';
import type {Dependencies} from '../core/dependencies';
import {checkRateLimit} from '../core/rateLimit';
import {loadUser} from '../data/users';

/**
 * Writes a ticket or a report within their shared rate limit. When `reference`
 * exists the request is a repeat, which is neither written nor counted.
 */
export function createSupportRequest(
  dependencies: Dependencies,
  userId: string,
  reference: DocumentReference<unknown>,
  queueWrites: (transaction: Transaction) => void,
): Promise<void> {
  return dependencies.firestore.runTransaction(async transaction => {
    // A request that commits after the account's deletion would never be erased.
    await loadUser(dependencies.firestore, userId, transaction);
    if ((await transaction.get(reference)).exists) {
      return;
    }
    const recordUse = await checkRateLimit(
      transaction,
      dependencies,
      'ticketsAndReports',
      userId,
    );
    recordUse();
    queueWrites(transaction);
  });
}
