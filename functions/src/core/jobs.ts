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

const jobFailureSchema = z.object({
  documentPath: z.string(),
  /** Consecutive failures. */
  failureCount: z.number(),
  retryAt: instantSchema,
  /** TTL field, for a document that leaves its job's query while it is postponed. */
  deleteAt: z.custom<Timestamp>(),
});

type DocumentHandler = (
  dependencies: Dependencies,
  documentId: string,
) => Promise<unknown>;

interface DueDocument {
  reference: DocumentReference<unknown>;
  failureRef: ReturnType<typeof getJobFailureRef>;
  failureCount: number;
}

/**
 * Runs `processDocument` for the results of `query`, in query order, until none
 * is left or `JOB_TIME_BUDGET_MS` ends. When it throws, later runs skip that
 * document for `getBackoffDelayMs`. The final state of work that can never
 * succeed is written by `processDocument`.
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
    const documents = page.map(({ref}) => ({
      reference: ref,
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
      if (!failure || failure.retryAt <= nowMs) {
        yield {...document, failureCount: failure?.failureCount ?? 0};
      }
    }
  }
}

async function attemptDocument(
  dependencies: Dependencies,
  {reference, failureRef, failureCount}: DueDocument,
  processDocument: DocumentHandler,
): Promise<void> {
  try {
    await processDocument(dependencies, reference.id);
  } catch (error) {
    const logFailure = failureCount === 0 ? logger.error : logger.warn;
    logFailure(`Processing ${reference.path} failed`, error);
    const retryAt =
      dependencies.getCurrentTimeMs() + getBackoffDelayMs(failureCount + 1);
    await failureRef.set({
      documentPath: reference.path,
      failureCount: failureCount + 1,
      retryAt,
      deleteAt: Timestamp.fromMillis(retryAt + DAY_MS),
    });
    return;
  }
  if (failureCount > 0) {
    await failureRef.delete();
  }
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
