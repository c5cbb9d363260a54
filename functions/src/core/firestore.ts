import type {
  CollectionReference,
  DocumentData,
  DocumentReference,
  Firestore,
  Query,
  WithFieldValue,
} from 'firebase-admin/firestore';
import {createHash} from 'node:crypto';
import type {z} from 'zod';
import type {Transaction} from './transaction';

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

export async function deleteDocuments(query: Query<unknown>): Promise<void> {
  const {docs} = await query.select().get();
  await Promise.all(docs.map(({ref}) => ref.delete()));
}
