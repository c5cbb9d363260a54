import {delay, Mutex, random} from 'es-toolkit';
import {GrpcStatus} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import {z} from 'zod';
import {SECOND_MS} from '../../../domain/time';
import type {Dependencies} from './dependencies';
import {createRequestError} from './requestError';
import {runTransaction, type Transaction} from './transaction';

const RETRY_TIMEOUT_MS = 25 * SECOND_MS;
const FIRST_BACKOFF_MS = 50;
const MAX_BACKOFF_MS = SECOND_MS;

const conflictErrorSchema = z.object({
  code: z.literal([
    GrpcStatus.ABORTED,
    GrpcStatus.ALREADY_EXISTS,
    GrpcStatus.FAILED_PRECONDITION,
  ]),
});

/**
 * Repeats `runAttempt`, with random backoff, while its commit conflicts with another
 * request's. Throws `server_busy` after `RETRY_TIMEOUT_MS`.
 *
 * Transactions that read and write one document deadlock for seconds. A read outside the
 * transaction and a write with a `lastUpdateTime` precondition fail at once instead.
 */
export async function retryOnConflict<Result>(
  runAttempt: () => Promise<Result>,
): Promise<Result> {
  const deadlineMs = performance.now() + RETRY_TIMEOUT_MS;
  for (let backoffMs = FIRST_BACKOFF_MS; ; backoffMs *= 2) {
    try {
      return await runAttempt();
    } catch (error) {
      if (!conflictErrorSchema.safeParse(error).success) {
        throw error;
      }
      if (performance.now() > deadlineMs) {
        const message = `Every commit conflicted for ${RETRY_TIMEOUT_MS} ms`;
        logger.error(message, error);
        throw createRequestError('server_busy', message);
      }
      await delay(random(Math.min(backoffMs, MAX_BACKOFF_MS)));
    }
  }
}

/**
 * For a transaction on a document that several users write. An instance runs the
 * transactions of one `queueKey` in sequence, so they conflict only with other instances.
 */
export function runContendedTransaction<Result>(
  {firestore, transactionQueues}: Dependencies,
  queueKey: string,
  runBody: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const mutex = transactionQueues.get(queueKey) ?? new Mutex();
  transactionQueues.set(queueKey, mutex);
  const acquisition = mutex.acquire();
  return retryOnConflict(async () => {
    // Awaited here, so that the wait counts towards RETRY_TIMEOUT_MS.
    await acquisition;
    return runTransaction(firestore, runBody);
  }).finally(() => {
    mutex.release();
    if (!mutex.isLocked) {
      transactionQueues.delete(queueKey);
    }
  });
}
