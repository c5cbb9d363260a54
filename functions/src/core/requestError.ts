import {type FunctionsErrorCode, HttpsError} from 'firebase-functions/https';
import type {
  Refusal,
  RefusalReason,
  RefusalValues,
} from '../../../domain/callables/refusals';

const ERROR_CODES: Partial<Record<RefusalReason, FunctionsErrorCode>> = {
  unauthenticated: 'unauthenticated',
  invalid_input: 'invalid-argument',
  rate_limited: 'resource-exhausted',
};

/**
 * The caller receives `message` too, so it names only values that the caller
 * supplied or may read. The app shows its own text for `reason`.
 */
export function createRequestError(
  reason: RefusalReason,
  message: string,
  values: RefusalValues = {},
): HttpsError {
  const details: Refusal = {reason, ...values};
  return new HttpsError(
    ERROR_CODES[reason] ?? 'failed-precondition',
    message,
    details,
  );
}
