import type {
  CollectionReference,
  DocumentData,
  DocumentReference,
  Firestore,
  Query,
  QueryDocumentSnapshot,
  WithFieldValue,
} from 'firebase-admin/firestore';
import {createHash} from 'node:crypto';
import pMap from 'p-map';
import type {z} from 'zod';
import type {Transaction} from './transaction';

const PAGE_SIZE = 100;
const WRITE_CONCURRENCY = 20;

/** A Transaction or a WriteBatch. */
export interface Writer {
  set<Model>(
    reference: DocumentReference<Model>,
    data: WithFieldValue<Model>,
  ): unknown;
}

/** A collection whose documents are parsed by `schema` on each read. */
export function getTypedCollection<Model extends DocumentData>(
  firestore: Firestore,
  path: string,
  schema: z.ZodType<Model>,
): CollectionReference<Model, Model> {
  return firestore.collection(path).withConverter<Model, Model>({
    toFirestore: (model: WithFieldValue<Model>) => model,
    fromFirestore: snapshot => schema.parse(snapshot.data()),
  });
}

/**
 * The same parts always give the same id. With the user id as a part, a repeated
 * request id finds that user's first result and never another user's.
 */
export function deriveDocumentId(...parts: string[]): string {
  return createHash('sha256')
    .update(JSON.stringify(parts))
    .digest('hex')
    .slice(0, 32);
}

/** For a document whose absence is a data fault, not a caller's error. */
export async function loadRequiredDocument<Model>(
  reference: DocumentReference<Model>,
  transaction?: Transaction,
): Promise<Model> {
  const model = (await (transaction?.get(reference) ?? reference.get())).data();
  if (model === undefined) {
    throw new Error(`Required document ${reference.path} does not exist`);
  }
  return model;
}

/**
 * Yields the results of `query` in non-empty pages. The cursor is the last
 * snapshot, so a `select` on `query` must keep its range and order fields.
 */
export async function* readPages<Model>(
  query: Query<Model>,
): AsyncGenerator<QueryDocumentSnapshot<Model>[]> {
  const pageQuery = query.limit(PAGE_SIZE);
  let page = (await pageQuery.get()).docs;
  while (page.length === PAGE_SIZE) {
    yield page;
    page = (await pageQuery.startAfter(page.at(-1)).get()).docs;
  }
  if (page.length > 0) {
    yield page;
  }
}

/** Holds one page of `query` in memory. Rejects at the first failure. */
export async function writeEachDocument<Model>(
  query: Query<Model>,
  writeDocument: (snapshot: QueryDocumentSnapshot<Model>) => Promise<unknown>,
): Promise<void> {
  for await (const page of readPages(query)) {
    await pMap(page, writeDocument, {concurrency: WRITE_CONCURRENCY});
  }
}

/** `query` has equality filters only. */
export function deleteDocuments(query: Query<unknown>): Promise<void> {
  // Not a WriteBatch: its 10 MiB limit counts the size of each deleted document.
  return writeEachDocument(query.select(), ({ref}) => ref.delete());
}
