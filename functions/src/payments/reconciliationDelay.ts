import {HOUR_MS, SECOND_MS} from '../../../domain/time';

/** Exceeds the processor timeout, so the first request has finished by then. */
const MIN_DELAY_MS = 30 * SECOND_MS;
export const MAX_RECONCILIATION_DELAY_MS = HOUR_MS;

/** The delay grows with the time since `startedAt`, so lasting failures cannot fill every batch. */
export function getReconciliationTime(
  nowMs: number,
  startedAt = nowMs,
): number {
  const delayMs = Math.max(MIN_DELAY_MS, Math.round((nowMs - startedAt) / 4));
  return nowMs + Math.min(delayMs, MAX_RECONCILIATION_DELAY_MS);
}
