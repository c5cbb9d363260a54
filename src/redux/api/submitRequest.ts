import {delay} from 'es-toolkit';
import {MINUTE_MS, SECOND_MS} from '../../../domain/time';
import {authenticatePayment} from '../features/paymentAuthenticationSlice';
import {type OpenRequest, requestStored} from '../features/storedRequestsSlice';
import type {AppThunk} from '../store';
import {
  convertToRequestFailure,
  isTransientFailure,
  type RequestFailure,
} from './requestFailure';
import {callFunction} from './requests';

const REPLY_TIMEOUT_MS = 10 * SECOND_MS;
const FIRST_RETRY_DELAY_MS = 2 * SECOND_MS;
/** Bounds the retries, because a later one could charge or unlock unexpectedly. */
const RETRY_WINDOW_MS = MINUTE_MS;

export type Outcome<Result> =
  {result: Result; failure?: undefined} | {failure: RequestFailure};

interface Submission<Result> {
  request: OpenRequest;
  storageKey?: string;
  /** Stops the retries. */
  signal: AbortSignal;
  sendRequest(): Promise<Result>;
  onNoReply(): void;
}

/** Stores and sends a request, and repeats it while it has no reply and after 3-D Secure. Resolves with null if no reply arrives. */
export function submitRequest<Result>(
  submission: Submission<Result>,
): AppThunk<Promise<Outcome<Result> | null>> {
  const {request, storageKey, signal, sendRequest, onNoReply} = submission;
  const getOutcome = (): Promise<Outcome<Result>> =>
    sendRequest().then(
      result => ({result}),
      error => ({failure: convertToRequestFailure(error)}),
    );

  return async (dispatch, _getState, {clock, firebase, flushStorage}) => {
    const retryDeadlineMs = clock.getCurrentTimeMs() + RETRY_WINDOW_MS;
    const replyTimer = setTimeout(onNoReply, REPLY_TIMEOUT_MS);
    if (storageKey) {
      dispatch(requestStored({[storageKey]: request}));
      await flushStorage().catch(console.warn);
    }
    let outcome = await getOutcome();
    clearTimeout(replyTimer);

    if (outcome.failure?.reason === 'no_reply') {
      onNoReply();
      let retryCount = 0;
      while (outcome.failure && isTransientFailure(outcome.failure)) {
        await delay(FIRST_RETRY_DELAY_MS * 2 ** retryCount++);
        if (signal.aborted || clock.getCurrentTimeMs() > retryDeadlineMs) {
          return null;
        }
        outcome = await getOutcome();
      }
    }
    if (!outcome.failure?.authentication || signal.aborted) {
      return outcome;
    }
    const {receiptId} = outcome.failure.authentication;
    await dispatch(authenticatePayment(outcome.failure.authentication));
    async function finishPayment() {
      await callFunction(firebase, 'finishPaymentAuthentication', {receiptId});
      return sendRequest();
    }
    return dispatch(submitRequest({...submission, sendRequest: finishPayment}));
  };
}
