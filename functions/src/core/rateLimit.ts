import {type Firestore, Timestamp} from 'firebase-admin/firestore';
import {z} from 'zod';
import {RATE_LIMITS, type RateLimitName} from '../../../domain/limits';
import {instantSchema} from '../../../domain/schemas/common';
import {SECOND_MS} from '../../../domain/time';
import type {Dependencies} from './dependencies';
import {deriveDocumentId, getTypedCollection} from './firestore';
import {createRequestError} from './requestError';
import {runTransaction, type Transaction} from './transaction';

const rateLimitSchema = z.object({
  usedAt: z.array(instantSchema),
  /** TTL field. */
  deleteAt: z.custom<Timestamp>(),
});

/** Throws `rate_limited` unless `useCount` more uses fit. Returns the uses in the window. */
export async function assertWithinRateLimit(
  transaction: Transaction,
  {firestore, getCurrentTimeMs}: Dependencies,
  name: RateLimitName,
  subject: string,
  useCount = 1,
): Promise<number[]> {
  const {maxCount, windowMs} = RATE_LIMITS[name];
  const limitRef = getRateLimitRef(firestore, name, subject);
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
  return usedAt;
}

/** Checks the limit and records `useCount` uses, which count only if `transaction` commits. */
export async function consumeRateLimit(
  transaction: Transaction,
  dependencies: Dependencies,
  name: RateLimitName,
  subject: string,
  useCount = 1,
): Promise<void> {
  const usedAt = await assertWithinRateLimit(
    transaction,
    dependencies,
    name,
    subject,
    useCount,
  );
  const nowMs = dependencies.getCurrentTimeMs();
  transaction.set(getRateLimitRef(dependencies.firestore, name, subject), {
    usedAt: [...usedAt, ...Array<number>(useCount).fill(nowMs)],
    deleteAt: Timestamp.fromMillis(nowMs + RATE_LIMITS[name].windowMs),
  });
}

/** Consumes one use in a transaction of its own, so that it counts even if the request is then refused. */
export function commitRateLimitUse(
  dependencies: Dependencies,
  name: RateLimitName,
  subject: string,
): Promise<void> {
  return runTransaction(dependencies.firestore, transaction =>
    consumeRateLimit(transaction, dependencies, name, subject),
  );
}

function getRateLimitRef(
  firestore: Firestore,
  name: RateLimitName,
  subject: string,
) {
  return getTypedCollection(firestore, 'rateLimits', rateLimitSchema).doc(
    deriveDocumentId(name, subject),
  );
}
