import type {DocumentReference} from 'firebase-admin/firestore';
import {setTimeout as sleep} from 'node:timers/promises';
import type {Adjustment} from '../../domain/schemas/adjustment';
import type {Dependencies} from '../../functions/src/core/dependencies';
import {getAdjustmentRef} from '../../functions/src/data/payments';

const POLL_INTERVAL_MS = 100;
const RESULT_TIMEOUT_MS = 30_000;

/** Writes the adjustment as an operator tool does, and throws unless its trigger applies or defers it. */
export async function submitAdjustment(
  {firestore}: Dependencies,
  adjustmentId: string,
  adjustment: Adjustment,
): Promise<void> {
  const adjustmentRef = getAdjustmentRef(firestore, adjustmentId);
  if (!(await adjustmentRef.get()).exists) {
    await adjustmentRef.create(adjustment);
  }
  await waitUntilApplied(adjustmentRef);
}

/** Throws when the document's trigger rejects it or does not run. */
export async function waitUntilApplied(
  reference: DocumentReference,
): Promise<void> {
  const deadlineMs = Date.now() + RESULT_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const result = await reference.get();
    if (['applied', 'deferred'].includes(result.get('state'))) {
      return;
    }
    if (result.get('state') === 'rejected') {
      throw new Error(result.get('rejectionReason'));
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(
    `${reference.path} is still pending after ${RESULT_TIMEOUT_MS} ms`,
  );
}
