import {Timestamp, type Transaction} from 'firebase-admin/firestore';
import {z} from 'zod';
import {RATE_LIMITS, type RateLimitName} from '../../../domain/limits';
import {instantSchema} from '../../../domain/schemas/common';
import {SECOND_MS} from '../../../domain/time';
import type {Dependencies} from './dependencies';
import {deriveDocumentId, getTypedCollection} from './firestore';
import {createRequestError} from './requestError';

const rateLimitSchema = z.object({
  usedAt: z.array(instantSchema),
  /** TTL field. */
  deleteAt: z.custom<Timestamp>(),
});

/**
 * Reads the limit in `transaction` and throws `rate_limited` unless `useCount`
 * more uses fit. Returns the function that records them, to be called after the
 * transaction's last read.
 */
export async function checkRateLimit(
  transaction: Transaction,
  {firestore, getCurrentTimeMs}: Dependencies,
  name: RateLimitName,
  subject: string,
  useCount = 1,
): Promise<() => void> {
  const {maxCount, windowMs} = RATE_LIMITS[name];
  const limitRef = getTypedCollection(
    firestore,
    'rateLimits',
    rateLimitSchema,
  ).doc(deriveDocumentId(name, subject));
  const storedUses = (await transaction.get(limitRef)).data()?.usedAt ?? [];
  const nowMs = getCurrentTimeMs();
  const usedAt = storedUses.filter(instant => instant > nowMs - windowMs);

  const excessCount = usedAt.length + useCount - maxCount;
  if (excessCount > 0) {
    const retryAt = (usedAt[excessCount - 1] ?? nowMs) + windowMs;
    throw createRequestError(
      'rate_limited',
      `Rate limit ${name} allows ${maxCount} uses in ${windowMs} ms`,
      {retryAfterSeconds: Math.ceil((retryAt - nowMs) / SECOND_MS)},
    );
  }

  return function recordUse() {
    transaction.set(limitRef, {
      usedAt: [...usedAt, ...Array<number>(useCount).fill(nowMs)],
      deleteAt: Timestamp.fromMillis(nowMs + windowMs),
    });
  };
}

/** Checks and records one use in a transaction of its own. */
export async function consumeRateLimit(
  dependencies: Dependencies,
  name: RateLimitName,
  subject: string,
): Promise<void> {
  await dependencies.firestore.runTransaction(async transaction => {
    const recordUse = await checkRateLimit(
      transaction,
      dependencies,
      name,
      subject,
    );
    recordUse();
  });
}
