import {
  type DocumentReference,
  type Firestore,
  type Query,
  Timestamp,
} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import pMap from 'p-map';
import {z} from 'zod';
import {instantSchema} from '../../../domain/schemas/common';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../../domain/time';
import type {Dependencies} from './dependencies';
import {deriveDocumentId, getTypedCollection, readPages} from './firestore';

/** For each query. No document is started after it. */
export const JOB_TIME_BUDGET_MS = 2 * MINUTE_MS;
const CONCURRENCY = 50;
const MIN_BACKOFF_MS = MINUTE_MS;
const MAX_BACKOFF_MS = HOUR_MS;
/** About 30 days of attempts. */
export const MAX_FAILURE_COUNT = 720;

const jobFailureSchema = z.object({
  documentPath: z.string(),
  /** Consecutive failures. */
  failureCount: z.number(),
  /** Null once the document is abandoned. */
  retryAt: instantSchema.nullable(),
  /** The document's `updateTime` before the last attempt. */
  documentVersion: z.custom<Timestamp>(),
  /** TTL field, for a document that leaves its job's query while it is postponed. */
  deleteAt: z.custom<Timestamp>().nullable(),
});
type JobFailure = z.infer<typeof jobFailureSchema>;

type DocumentHandler = (
  dependencies: Dependencies,
  documentId: string,
) => Promise<unknown>;

interface DueDocument {
  reference: DocumentReference<unknown>;
  version: Timestamp;
  failureRef: ReturnType<typeof getJobFailureRef>;
  previousFailure: JobFailure | undefined;
}

/**
 * Runs `processDocument` for the results of `query`, in query order, until none
 * is left or `JOB_TIME_BUDGET_MS` ends. When it throws, later runs skip that
 * document for `getBackoffDelayMs`, and after `MAX_FAILURE_COUNT` failures until
 * the document changes.
 */
export async function processEachDocument(
  dependencies: Dependencies,
  query: Query<unknown>,
  processDocument: DocumentHandler,
): Promise<void> {
  await pMap(
    readDueDocuments(dependencies, query, processDocument.name),
    document => attemptDocument(dependencies, document, processDocument),
    {concurrency: CONCURRENCY, stopOnError: false},
  );
}

/** 1 minute after the first failure, doubling up to 1 hour. */
export function getBackoffDelayMs(failureCount: number): number {
  return Math.min(MIN_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
}

async function* readDueDocuments(
  {firestore, getCurrentTimeMs}: Dependencies,
  query: Query<unknown>,
  handlerName: string,
): AsyncGenerator<DueDocument> {
  const deadlineMs = getCurrentTimeMs() + JOB_TIME_BUDGET_MS;
  for await (const page of readPages(query)) {
    const documents = page.map(({ref, updateTime}) => ({
      reference: ref,
      version: updateTime,
      failureRef: getJobFailureRef(firestore, handlerName, ref.path),
    }));
    const failures = await loadFailuresByPath(
      firestore,
      documents.map(({failureRef}) => failureRef),
    );
    for (const document of documents) {
      const nowMs = getCurrentTimeMs();
      if (nowMs >= deadlineMs) {
        return;
      }
      const failure = failures.get(document.reference.path);
      if (!failure || isRetryDue(failure, document.version, nowMs)) {
        yield {...document, previousFailure: failure};
      }
    }
  }
}

function isRetryDue(
  {retryAt, documentVersion}: JobFailure,
  version: Timestamp,
  nowMs: number,
): boolean {
  return retryAt === null
    ? !version.isEqual(documentVersion)
    : retryAt <= nowMs;
}

async function attemptDocument(
  dependencies: Dependencies,
  document: DueDocument,
  processDocument: DocumentHandler,
): Promise<void> {
  try {
    await processDocument(dependencies, document.reference.id);
  } catch (error) {
    await recordFailure(document, error, dependencies.getCurrentTimeMs());
    return;
  }
  if (document.previousFailure) {
    await document.failureRef.delete();
  }
}

async function recordFailure(
  {reference: {path}, version, failureRef, previousFailure}: DueDocument,
  error: unknown,
  nowMs: number,
): Promise<void> {
  // The count restarts when an abandoned document changes.
  const failureCount = previousFailure?.retryAt
    ? previousFailure.failureCount + 1
    : 1;
  const failure = {documentPath: path, documentVersion: version, failureCount};
  if (failureCount >= MAX_FAILURE_COUNT) {
    logger.error(
      `Abandoned ${path} after ${MAX_FAILURE_COUNT} failures`,
      error,
    );
    await failureRef.set({...failure, retryAt: null, deleteAt: null});
    return;
  }
  const logFailure = failureCount === 1 ? logger.error : logger.warn;
  logFailure(`Processing ${path} failed`, error);
  const retryAt = nowMs + getBackoffDelayMs(failureCount);
  const deleteAt = Timestamp.fromMillis(retryAt + DAY_MS);
  await failureRef.set({...failure, retryAt, deleteAt});
}

async function loadFailuresByPath(
  firestore: Firestore,
  failureRefs: DueDocument['failureRef'][],
) {
  const failures = (await firestore.getAll(...failureRefs))
    .filter(snapshot => snapshot.exists)
    .map(snapshot => jobFailureSchema.parse(snapshot.data()));
  return new Map(failures.map(failure => [failure.documentPath, failure]));
}

/** `handlerName` keeps one job's failure from postponing the same document in another job. */
function getJobFailureRef(
  firestore: Firestore,
  handlerName: string,
  documentPath: string,
) {
  return getTypedCollection(firestore, 'jobFailures', jobFailureSchema).doc(
    deriveDocumentId(handlerName, documentPath),
  );
}
