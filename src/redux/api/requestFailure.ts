import {FirebaseError} from 'firebase/app';
import {FunctionsError} from 'firebase/functions';
import {TimeoutError} from 'p-timeout';
import type {Refusal, RefusalValues} from '../../../domain/callables/refusals';

/** Failures that the app detects without a response from the server. */
export type TransportFailureReason =
  'no_connection' | 'no_reply' | 'unexpected';

/** What `useSubmit` reports in place of `no_connection` and `no_reply`. */
type SubmitFailureReason = 'not_sent' | 'outcome_unknown';

/** The error of every request: a server refusal or a transport failure. */
export interface RequestFailure extends RefusalValues {
  reason: Refusal['reason'] | TransportFailureReason | SubmitFailureReason;
}

// The Functions SDK reports a network failure as `internal`.
const NO_REPLY_CODES = [
  'auth/network-request-failed',
  'functions/deadline-exceeded',
  'functions/internal',
  'functions/unavailable',
  'unavailable',
];

export function convertToRequestFailure(error: unknown): RequestFailure {
  const details = error instanceof FunctionsError ? error.details : error;
  if (isRequestFailure(details)) {
    return details;
  }
  if (
    error instanceof TimeoutError ||
    (error instanceof FirebaseError && NO_REPLY_CODES.includes(error.code))
  ) {
    return {reason: 'no_reply'};
  }
  console.warn('Request failed with an unexpected error:', error);
  return {reason: 'unexpected'};
}

/**
 * True when the request may or may not have been applied: retry it with the same id.
 * `server_busy` can follow a charge. `unauthenticated` can follow a failed token refresh.
 */
export function isTransientFailure({reason}: RequestFailure): boolean {
  return [
    'no_connection',
    'no_reply',
    'not_sent',
    'outcome_unknown',
    'processor_timeout',
    'server_busy',
    'unexpected',
    'unauthenticated',
  ].includes(reason);
}

function isRequestFailure(value: unknown): value is RequestFailure {
  return typeof value === 'object' && value !== null && 'reason' in value;
}
