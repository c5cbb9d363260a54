import {useFocusEffect} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import type {
  CallableName,
  CallableOutput,
  CallableRequest,
} from '../../domain/callables';
import {usePendingRequest} from '../components/layout/PendingRequests';
import {showToast} from '../config/toast';
import {getFailureMessage} from '../constants/refusalMessages';
import type {RequestFailure} from '../redux/api/requestFailure';
import {callFunction} from '../redux/api/requests';
import {submitRequest, UNKNOWN_OUTCOME} from '../redux/api/submitRequest';
import {
  requestResolved,
  selectStoredRequest,
  type StoredRequest,
} from '../redux/features/storedRequestsSlice';
import {useRemovalGuard} from './useRemovalGuard';
import {useServices} from './useServices';
import {useAppDispatch, useAppSelector} from './useStore';

interface SubmitOptions<Draft, Result> {
  /**
   * Identifies an operation that a new `requestId` would apply twice. Its id and
   * draft stay stored, across Back and restart, until a definite response.
   */
  storageKey?: string;
  /** Back asks before discarding. <SubmitFooter> renders the dialog. */
  hasUnsavedInput?: boolean;
  /** Shown as a toast. */
  successMessage?: string;
  /** Runs only while the screen is focused, so it may navigate. */
  onSuccess?(result: Result, draft: Draft): void;
  onFailure?(failure: RequestFailure, draft: Draft): void;
}

type SubmitState<Draft, Result> =
  | {status: 'idle'}
  | {status: 'pending'; draft: Draft}
  | {status: 'succeeded'; draft: Draft; result: Result}
  | {status: 'failed'; failure: RequestFailure};

/** Runs every request that a rider submits; see docs/requests.md. `sendRequest` must be idempotent for one `requestId`. */
export function useSubmit<Draft = void, Result = unknown>(
  sendRequest: (draft: Draft, requestId: string) => Promise<Result>,
  options: SubmitOptions<Draft, Result> = {},
) {
  const {storageKey, hasUnsavedInput = false, successMessage} = options;
  const dispatch = useAppDispatch();
  const storedRequest = useStoredRequest<Draft>(storageKey);
  const [state, setState] = useState<SubmitState<Draft, Result>>(
    storedRequest ? {status: 'failed', ...UNKNOWN_OUTCOME} : {status: 'idle'},
  );
  const abortController = useRef<AbortController>(null);
  // True while a request is pending or `onSuccess` is due. Two submits in one frame would read the same `state`.
  const isSubmitBlocked = useRef(false);

  const failure = state.status === 'failed' ? state.failure : null;
  const isPending = state.status === 'pending';
  const isOutcomeUnknown = failure?.reason === 'outcome_unknown';
  const discardPrompt = useRemovalGuard({
    isPending,
    hasUnsavedInput: hasUnsavedInput && state.status !== 'succeeded',
  });
  usePendingRequest(isPending);
  useEffect(() => () => abortController.current?.abort(), []);

  // An effect, because `onSuccess` can navigate only after a render has disabled the guard.
  useFocusEffect(() => {
    if (state.status === 'succeeded' && isSubmitBlocked.current) {
      reset();
      if (successMessage) {
        showToast({tone: 'success', message: successMessage});
      }
      options.onSuccess?.(state.result, state.draft);
    }
  });

  /** Clears the failure and stops the retries. The stored request stays. */
  function reset() {
    abortController.current?.abort();
    isSubmitBlocked.current = false;
    setState({status: 'idle'});
  }

  function submit(draft: Draft) {
    if (isSubmitBlocked.current) {
      return;
    }
    isSubmitBlocked.current = true;
    abortController.current?.abort();
    abortController.current = new AbortController();
    setState({status: 'pending', draft});
    dispatch(
      submitRequest({
        draft,
        storageKey,
        wasOutcomeUnknown: isOutcomeUnknown || storedRequest !== undefined,
        signal: abortController.current.signal,
        sendRequest: requestId => sendRequest(draft, requestId),
        onOutcome(outcome) {
          isSubmitBlocked.current = 'result' in outcome;
          if ('result' in outcome) {
            setState({status: 'succeeded', draft, ...outcome});
          } else {
            setState({status: 'failed', ...outcome});
            options.onFailure?.(outcome.failure, draft);
          }
        },
      }),
    );
  }

  return {
    submit,
    reset,
    /** For when a listener has shown the outcome: the next submit gets a new id. */
    resolveRequest() {
      reset();
      if (storageKey) {
        dispatch(requestResolved(storageKey));
      }
    },
    isPending,
    isOutcomeUnknown,
    /** The draft that is in flight, or stored without a definite response. */
    draft: 'draft' in state ? state.draft : storedRequest?.draft,
    failure,
    errorMessage: failure && getFailureMessage(failure),
    discardPrompt,
  };
}

/** The request that was submitted with `storageKey` and has no definite response. */
export function useStoredRequest<Draft>(storageKey?: string) {
  return useAppSelector(state => selectStoredRequest(state, storageKey)) as
    StoredRequest<Draft> | undefined;
}

export type CallableDraft<Name extends CallableName> = Omit<
  CallableRequest<Name>,
  'requestId'
>;

/** `useSubmit` for one call of the callable `name`. */
export function useCallableSubmit<Name extends CallableName>(
  name: Name,
  options?: SubmitOptions<CallableDraft<Name>, CallableOutput<Name>>,
) {
  const {firebase} = useServices();
  return useSubmit(
    // An input schema without `requestId` strips it.
    (draft: CallableDraft<Name>, requestId) =>
      callFunction(firebase, name, {
        ...draft,
        requestId,
      } as CallableRequest<Name>),
    options,
  );
}
