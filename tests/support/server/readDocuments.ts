import type {
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Query,
} from 'firebase-admin/firestore';
import type {TestBackend} from './backend';

export async function readDocuments<Model>(
  query: Query<Model>,
): Promise<Model[]> {
  return (await query.get()).docs.map(snapshot => snapshot.data());
}

/** Searches the path and the data of every document in the database. */
export async function findDocumentPaths(
  {firestore}: TestBackend,
  pattern: RegExp,
): Promise<string[]> {
  return (await loadDescendants(firestore))
    .filter(
      document =>
        document.exists &&
        pattern.test(JSON.stringify([document.ref.path, document.data()])),
    )
    .map(({ref}) => ref.path);
}

async function loadDescendants(
  parent: Firestore | DocumentReference,
): Promise<DocumentSnapshot[]> {
  const documents: DocumentSnapshot[] = [];
  for (const collection of await parent.listCollections()) {
    // listDocuments includes a deleted document that still has subcollections.
    for (const reference of await collection.listDocuments()) {
      documents.push(
        await reference.get(),
        ...(await loadDescendants(reference)),
      );
    }
  }
  return documents;
}
