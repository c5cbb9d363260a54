import type {Query} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import pMap from 'p-map';
import type {Dependencies} from './dependencies';

const BATCH_SIZE = 500;
const CONCURRENCY = 50;

/** For scheduled jobs: a document that fails is logged and does not stop the others. */
export async function processEachDocument(
  dependencies: Dependencies,
  query: Query<unknown>,
  processDocument: (
    dependencies: Dependencies,
    documentId: string,
  ) => Promise<unknown>,
): Promise<void> {
  const {docs} = await query.select().limit(BATCH_SIZE).get();
  await pMap(
    docs,
    ({ref}) =>
      processDocument(dependencies, ref.id).catch(error =>
        logger.error(`Processing ${ref.path} failed`, error),
      ),
    {concurrency: CONCURRENCY},
  );
}
