import {FieldPath} from 'firebase-admin/firestore';
import pMap from 'p-map';
import {createFleetSummary} from '../../../domain/fleet/fleetSummary';
import {fleetSchema} from '../../../domain/schemas/fleet';
import type {Dependencies} from '../core/dependencies';
import {readPages} from '../core/firestore';
import {runTransaction} from '../core/transaction';
import {getFleetsRef} from '../data/fleets';
import {
  getFleetSummaryRef,
  getSummaryBackfillRef,
} from '../data/fleetSummaries';
import {reportInvalidDocument} from './invalidDocuments';

const BACKFILL_CONCURRENCY = 20;

/** Deletes the summary of a missing or invalid fleet, which removes the fleet from the map. */
export async function updateFleetSummary(
  dependencies: Dependencies,
  fleetId: string,
): Promise<void> {
  const {firestore} = dependencies;
  const fleetRef = getFleetsRef(firestore).withConverter(null).doc(fleetId);
  const summaryRef = getFleetSummaryRef(firestore, fleetId);

  // Events are unordered: without the transaction, a late one could restore `private: false`.
  const issues = await runTransaction(firestore, async transaction => {
    const snapshot = await transaction.get(fleetRef);
    const {data: fleet, error} = fleetSchema.safeParse({
      ...snapshot.data(),
      id: fleetId,
    });
    if (fleet) {
      transaction.set(summaryRef, createFleetSummary(fleet));
    } else {
      transaction.delete(summaryRef);
    }
    return snapshot.exists ? error?.issues : undefined;
  });
  if (issues) {
    await reportInvalidDocument(dependencies, fleetRef.path, issues);
  }
}

/** Summarizes, once, the fleets that were stored before `updateFleetSummary` was deployed. */
export async function backfillFleetSummaries(
  dependencies: Dependencies,
): Promise<void> {
  const {firestore} = dependencies;
  const progressRef = getSummaryBackfillRef(firestore);
  const progress = (await progressRef.get()).data();
  if (progress?.isComplete) {
    return;
  }
  const allFleets = getFleetsRef(firestore)
    .orderBy(FieldPath.documentId())
    .select();
  const remainingFleets = progress?.lastFleetId
    ? allFleets.startAfter(progress.lastFleetId)
    : allFleets;

  for await (const page of readPages(remainingFleets)) {
    await pMap(page, ({id}) => updateFleetSummary(dependencies, id), {
      concurrency: BACKFILL_CONCURRENCY,
      stopOnError: false,
    });
    await progressRef.set({
      lastFleetId: page.at(-1)?.id ?? null,
      isComplete: false,
    });
  }
  await progressRef.set({lastFleetId: null, isComplete: true});
}
