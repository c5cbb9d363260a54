import {clamp} from 'es-toolkit';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../../../domain/time';
import type {UnknownOutcome} from '../clients/cardProcessor';

/** Exceeds the processor timeout, so the first request has finished by then. */
const MIN_RECONCILIATION_DELAY_MS = 30 * SECOND_MS;
export const MAX_RECONCILIATION_DELAY_MS = HOUR_MS;

/** The processor deletes an idempotency key after 24 hours, and would then apply it again. */
const MAX_RESEND_AGE_MS = 23 * HOUR_MS;
/** Exceeds a function's timeout, and so the time between deciding to send and the request's arrival. */
const MAX_IN_FLIGHT_MS = 15 * MINUTE_MS;

interface Attempt<Response> {
  ageMs: number;
  /** True once the processor has returned a non-final status, which a resend would only replay. */
  isAccepted: boolean;
  sendRequest(): Promise<Response | UnknownOutcome>;
  findResult(): Promise<Response | UnknownOutcome | {status: 'not_found'}>;
}

/** After `not_found` or `invalid_request`, the attempt has not been applied and never will be. */
export type AttemptResult<Response> =
  | Response
  | UnknownOutcome
  | {status: 'not_found'}
  | {status: 'invalid_request'};

/** Both the idempotency key and the reference of a charge or a refund. */
export function getAttemptKey(attempt: {
  id: string;
  attemptNumber: number;
}): string {
  return `${attempt.id}:${attempt.attemptNumber}`;
}

/** Sends a charge or a refund while its key is usable, and otherwise looks it up. */
export async function resolveAttempt<Response extends {status: string}>({
  ageMs,
  isAccepted,
  sendRequest,
  findResult,
}: Attempt<Response>): Promise<AttemptResult<Response>> {
  if (isAccepted || ageMs >= MAX_RESEND_AGE_MS) {
    const result = await findResult();
    const canStillArrive = ageMs < MAX_RESEND_AGE_MS + MAX_IN_FLIGHT_MS;
    return result.status === 'not_found' && canStillArrive
      ? {status: 'unknown'}
      : result;
  }
  const response = await sendRequest();
  if (!('permanentError' in response && response.permanentError)) {
    return response;
  }
  const result = await findResult();
  return result.status === 'not_found' &&
    response.permanentError === 'invalid_request'
    ? {status: 'invalid_request'}
    : result;
}

/** The delay grows with the time since `startedAt`. */
export function getReconciliationTime(
  nowMs: number,
  startedAt = nowMs,
): number {
  const delayMs = Math.round((nowMs - startedAt) / 4);
  return (
    nowMs +
    clamp(delayMs, MIN_RECONCILIATION_DELAY_MS, MAX_RECONCILIATION_DELAY_MS)
  );
}
