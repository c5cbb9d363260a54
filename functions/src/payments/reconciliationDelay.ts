import {HOUR_MS, SECOND_MS} from '../../../domain/time';

/** Exceeds the processor timeout, so the first request has finished by then. */
const MIN_DELAY_MS = 30 * SECOND_MS;
export const MAX_RECONCILIATION_DELAY_MS = HOUR_MS;

/** The delay grows with the document's age, so lasting failures cannot fill every batch. */
export function getReconciliationTime(
  nowMs: number,
  createdAt = nowMs,
): number {
  const delayMs = Math.max(MIN_DELAY_MS, Math.round((nowMs - createdAt) / 4));
  return nowMs + Math.min(delayMs, MAX_RECONCILIATION_DELAY_MS);
}
