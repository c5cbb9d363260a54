import {createFleetSummary} from '../../../domain/fleet/fleetSummary';
import {fleetSchema} from '../../../domain/schemas/fleet';
import type {Dependencies} from '../core/dependencies';
import {writeEachDocument} from '../core/firestore';
import {processEachDocument} from '../core/jobs';
import {runTransaction} from '../core/transaction';
import {getFleetsRef, getParkingAreasRef} from '../data/fleets';
import {
  getFleetSummaryRef,
  getPendingFleetsRef,
  getSummaryBackfillRef,
} from '../data/fleetSummaries';
import {reportInvalidDocument} from './invalidDocuments';
import {repairParkingAreaCells} from './repairAreaCells';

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

/** Runs `updateFleetSummary` and `repairParkingAreaCells` once for the fleets stored before those triggers were deployed. */
export async function backfillFleetSummaries(
  dependencies: Dependencies,
): Promise<void> {
  const {firestore, getCurrentTimeMs} = dependencies;
  const backfillRef = getSummaryBackfillRef(firestore);
  const pendingFleets = getPendingFleetsRef(firestore);
  if (!(await backfillRef.get()).exists) {
    await writeEachDocument(getFleetsRef(firestore).select(), ({id}) =>
      pendingFleets.doc(id).set({}),
    );
    await backfillRef.set({queuedAt: getCurrentTimeMs()});
  }
  await processEachDocument(dependencies, pendingFleets, backfillFleet);
}

async function backfillFleet(
  dependencies: Dependencies,
  fleetId: string,
): Promise<void> {
  await updateFleetSummary(dependencies, fleetId);
  await writeEachDocument(
    getParkingAreasRef(dependencies.firestore, fleetId).select(),
    ({id}) => repairParkingAreaCells(dependencies, id, {fleetId}),
  );
  await getPendingFleetsRef(dependencies.firestore).doc(fleetId).delete();
}
