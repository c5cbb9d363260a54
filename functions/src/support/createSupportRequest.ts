import type {DocumentReference} from 'firebase-admin/firestore';
import type {Dependencies} from '../core/dependencies';
import {consumeRateLimit} from '../core/rateLimit';
import {runTransaction, type Transaction} from '../core/transaction';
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
  return runTransaction(dependencies.firestore, async transaction => {
    // A request that commits after the account's deletion would never be erased.
    await loadUser(dependencies.firestore, userId, transaction);
    if ((await transaction.get(reference)).exists) {
      return;
    }
    await consumeRateLimit(
      transaction,
      dependencies,
      'ticketsAndReports',
      userId,
    );
    queueWrites(transaction);
  });
}
