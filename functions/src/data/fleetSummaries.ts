import type {Firestore} from 'firebase-admin/firestore';
import {z} from 'zod';
import {fleetSummarySchema} from '../../../domain/schemas/fleetSummary';
import {getTypedCollection} from '../core/firestore';

const backfillSchema = z.object({
  /** Fleets are processed in the order of their ids. */
  lastFleetId: z.string().nullable(),
  isComplete: z.boolean(),
});

export function getFleetSummaryRef(firestore: Firestore, fleetId: string) {
  return getTypedCollection(
    firestore,
    'fleetSummaries',
    fleetSummarySchema,
  ).doc(fleetId);
}

/** The progress of `backfillFleetSummaries`. */
export function getSummaryBackfillRef(firestore: Firestore) {
  return getTypedCollection(firestore, 'migrations', backfillSchema).doc(
    'fleetSummaries',
  );
}
