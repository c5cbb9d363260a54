import {delay, once} from 'es-toolkit';
import {v4 as createUuid} from 'uuid';
import {MINUTE_MS, SECOND_MS} from '../../../domain/time';
import {selectIsOnline} from '../features/deviceSlice';
import {authenticatePayment} from '../features/paymentAuthenticationSlice';
import {
  requestResolved,
  requestStored,
  selectStoredRequest,
} from '../features/storedRequestsSlice';
import type {AppThunk} from '../store';
import {
  convertToRequestFailure,
  isTransientFailure,
  type RequestFailure,
} from './requestFailure';
import {callFunction} from './requests';

const REPLY_TIMEOUT_MS = 10 * SECOND_MS;
const FIRST_RETRY_DELAY_MS = 2 * SECOND_MS;
/** A later retry could charge or unlock when the rider no longer expects it. */
const RETRY_WINDOW_MS = MINUTE_MS;

type Outcome<Result> = {result: Result} | {failure: RequestFailure};

export const UNKNOWN_OUTCOME = {failure: {reason: 'outcome_unknown'}} as const;

interface Submission<Result> {
  draft: unknown;
  storageKey?: string;
  /** Whether an earlier submit of this form may have been applied. */
  wasOutcomeUnknown: boolean;
  /** After an abort there is no retry and no `onOutcome`, and the request id stays stored. */
  signal: AbortSignal;
  sendRequest(requestId: string): Promise<Result>;
  /** Receives the outcome, or `UNKNOWN_OUTCOME` and then the outcome if it is learned. */
  onOutcome(outcome: Outcome<Result>): void;
}

/** Sends a request, and retries it with the same id while it has no reply and after 3-D Secure. */
export function submitRequest<Result>({
  draft,
  storageKey,
  wasOutcomeUnknown,
  signal,
  sendRequest,
  onOutcome,
}: Submission<Result>): AppThunk<Promise<void>> {
  return async (dispatch, getState, {clock, firebase, flushStorage}) => {
    if (!selectIsOnline(getState())) {
      onOutcome(
        wasOutcomeUnknown ? UNKNOWN_OUTCOME : {failure: {reason: 'not_sent'}},
      );
      return;
    }
    const retryDeadlineMs = clock.getCurrentTimeMs() + RETRY_WINDOW_MS;
    const requestId =
      selectStoredRequest(getState(), storageKey)?.requestId ?? createUuid();
    const reportUnknownOutcome = once(
      () => signal.aborted || onOutcome(UNKNOWN_OUTCOME),
    );
    const replyTimer = setTimeout(reportUnknownOutcome, REPLY_TIMEOUT_MS);
    if (storageKey) {
      dispatch(requestStored({storageKey, request: {requestId, draft}}));
      await flushStorage().catch(error =>
        console.warn(`Storing request ${storageKey} failed:`, error),
      );
    }
    let outcome = await getOutcome(sendRequest, requestId);
    clearTimeout(replyTimer);

    if ('failure' in outcome && outcome.failure.reason === 'no_reply') {
      reportUnknownOutcome();
      for (let retryCount = 0; !isDefinite(outcome); retryCount++) {
        await delay(FIRST_RETRY_DELAY_MS * 2 ** retryCount);
        if (signal.aborted || clock.getCurrentTimeMs() > retryDeadlineMs) {
          return;
        }
        outcome = await getOutcome(sendRequest, requestId);
      }
    }
    if (signal.aborted) {
      return;
    }
    if ('failure' in outcome && outcome.failure.authentication) {
      const {receiptId} = outcome.failure.authentication;
      await dispatch(authenticatePayment(outcome.failure.authentication));
      return dispatch(
        submitRequest({
          draft,
          storageKey,
          wasOutcomeUnknown: true,
          signal,
          async sendRequest() {
            await callFunction(firebase, 'finishPaymentAuthentication', {
              receiptId,
            });
            return sendRequest(requestId);
          },
          onOutcome,
        }),
      );
    }
    if (storageKey && isDefinite(outcome)) {
      dispatch(requestResolved(storageKey));
    }
    onOutcome(outcome);
  };
}

async function getOutcome<Result>(
  sendRequest: Submission<Result>['sendRequest'],
  requestId: string,
): Promise<Outcome<Result>> {
  try {
    return {result: await sendRequest(requestId)};
  } catch (error) {
    return {failure: convertToRequestFailure(error)};
  }
}

/** After `processor_timeout` the server itself does not know whether the card was charged. */
function isDefinite(outcome: Outcome<unknown>): boolean {
  return (
    'result' in outcome ||
    (!isTransientFailure(outcome.failure) &&
      outcome.failure.reason !== 'processor_timeout')
  );
}
