import type {Firestore} from 'firebase-admin/firestore';
import {z} from 'zod';
import {instantSchema} from '../../../domain/schemas/common';
import {fleetSummarySchema} from '../../../domain/schemas/fleetSummary';
import {getTypedCollection} from '../core/firestore';

const backfillSchema = z.object({queuedAt: instantSchema});

export function getFleetSummaryRef(firestore: Firestore, fleetId: string) {
  return getTypedCollection(
    firestore,
    'fleetSummaries',
    fleetSummarySchema,
  ).doc(fleetId);
}

/** Exists once `backfillFleetSummaries` has queued every fleet. */
export function getSummaryBackfillRef(firestore: Firestore) {
  return getTypedCollection(firestore, 'migrations', backfillSchema).doc(
    'fleetSummaries',
  );
}

/** One empty document for each fleet that the backfill has not summarized yet. */
export function getPendingFleetsRef(firestore: Firestore) {
  return getSummaryBackfillRef(firestore).collection('pendingFleets');
}
