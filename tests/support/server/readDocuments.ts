import type {Query} from 'firebase-admin/firestore';

export async function readDocuments<Model>(
  query: Query<Model>,
): Promise<Model[]> {
  return (await query.get()).docs.map(snapshot => snapshot.data());
}
