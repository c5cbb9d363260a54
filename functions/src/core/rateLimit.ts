import {type Firestore, Timestamp} from 'firebase-admin/firestore';
import {z} from 'zod';
import {RATE_LIMITS, type RateLimitName} from '../../../domain/limits';
import {instantSchema} from '../../../domain/schemas/common';
import {SECOND_MS} from '../../../domain/time';
import {retryOnConflict} from './contention';
import type {Dependencies} from './dependencies';
import {deriveDocumentId, getTypedCollection} from './firestore';
import {createRequestError} from './requestError';
import type {Transaction} from './transaction';

const rateLimitSchema = z.object({
  usedAt: z.array(instantSchema),
  /** TTL field. */
  deleteAt: z.custom<Timestamp>(),
});

/** Throws `rate_limited` if `useCount` more uses exceed `maxCount`. Returns the uses in the window. */
export async function assertWithinRateLimit(
  transaction: Transaction,
  dependencies: Dependencies,
  name: RateLimitName,
  subject: string,
  useCount = 1,
): Promise<number[]> {
  const usedAt = await loadUses(dependencies, name, subject, transaction);
  return checkUses(name, usedAt, dependencies.getCurrentTimeMs(), useCount);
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
  transaction.set(
    getRateLimitRef(dependencies.firestore, name, subject),
    addUses(name, usedAt, dependencies.getCurrentTimeMs(), useCount),
  );
}

/** Consumes one use in a commit of its own, so that it counts even if the request is then refused. */
export function commitRateLimitUse(
  {firestore, getCurrentTimeMs}: Dependencies,
  name: RateLimitName,
  subject: string,
): Promise<void> {
  const limitRef = getRateLimitRef(firestore, name, subject);
  return retryOnConflict(async () => {
    const snapshot = await limitRef.get();
    const nowMs = getCurrentTimeMs();
    const usedAt = checkUses(name, snapshot.data()?.usedAt ?? [], nowMs, 1);
    const usage = addUses(name, usedAt, nowMs, 1);
    await (snapshot.exists
      ? limitRef.update(usage, {lastUpdateTime: snapshot.updateTime})
      : limitRef.create(usage));
  });
}

/** For an allowance, whose exhaustion changes the result instead of refusing the request. */
export async function countRemainingUses(
  dependencies: Dependencies,
  name: RateLimitName,
  subject: string,
  transaction?: Transaction,
): Promise<number> {
  const usedAt = await loadUses(dependencies, name, subject, transaction);
  return Math.max(0, RATE_LIMITS[name].maxCount - usedAt.length);
}

export async function isWithinRateLimit(
  dependencies: Dependencies,
  name: RateLimitName,
  subject: string,
  transaction?: Transaction,
): Promise<boolean> {
  return (
    (await countRemainingUses(dependencies, name, subject, transaction)) > 0
  );
}

/** Records one use, even beyond the limit. */
export async function recordRateLimitUse(
  transaction: Transaction,
  dependencies: Dependencies,
  name: RateLimitName,
  subject: string,
): Promise<void> {
  const usedAt = await loadUses(dependencies, name, subject, transaction);
  transaction.set(
    getRateLimitRef(dependencies.firestore, name, subject),
    addUses(name, usedAt, dependencies.getCurrentTimeMs(), 1),
  );
}

/** The uses inside the window. */
async function loadUses(
  {firestore, getCurrentTimeMs}: Dependencies,
  name: RateLimitName,
  subject: string,
  transaction?: Transaction,
): Promise<number[]> {
  const limitRef = getRateLimitRef(firestore, name, subject);
  const snapshot = await (transaction?.get(limitRef) ?? limitRef.get());
  const storedUses = snapshot.data()?.usedAt ?? [];
  const windowStart = getCurrentTimeMs() - RATE_LIMITS[name].windowMs;
  return storedUses.filter(instant => instant > windowStart);
}

function checkUses(
  name: RateLimitName,
  storedUses: number[],
  nowMs: number,
  useCount: number,
): number[] {
  const {maxCount, windowMs} = RATE_LIMITS[name];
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

function addUses(
  name: RateLimitName,
  usedAt: number[],
  nowMs: number,
  useCount: number,
) {
  return {
    usedAt: [...usedAt, ...Array<number>(useCount).fill(nowMs)],
    deleteAt: Timestamp.fromMillis(nowMs + RATE_LIMITS[name].windowMs),
  };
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
