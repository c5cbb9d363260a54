import {useFocusEffect} from '@react-navigation/native';
import {once} from 'es-toolkit';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {v4 as createUuid} from 'uuid';
import type {
  CallableName,
  CallableOutput,
  CallableRequest,
} from '../../domain/callables';
import {usePendingRequest} from '../components/layout/PendingRequests';
import {useLocale} from '../components/useLocale';
import {showToast} from '../config/toast';
import {
  isTransientFailure,
  type RequestFailure,
} from '../redux/api/requestFailure';
import {callFunction} from '../redux/api/requests';
import {type Outcome, submitRequest} from '../redux/api/submitRequest';
import {selectIsOnline} from '../redux/features/deviceSlice';
import {
  type OpenRequest,
  requestResolved,
  selectStoredRequest,
} from '../redux/features/storedRequestsSlice';
import {getFailureMessage} from './failureMessages';
import {useRemovalGuard} from './useRemovalGuard';
import {useServices} from './useServices';
import {useAppDispatch, useAppSelector} from './useStore';

const UNKNOWN_OUTCOME = {failure: {reason: 'outcome_unknown'}} as const;
const NOT_SENT = {failure: {reason: 'not_sent'}} as const;

export type CallableDraft<Name extends CallableName> = Omit<
  CallableRequest<Name>,
  'requestId'
>;

/** Calls a callable with the submit's `requestId`. An input schema without that field strips it. */
export type CallServer = <Name extends CallableName>(
  name: Name,
  draft: CallableDraft<Name>,
) => Promise<CallableOutput<Name>>;

/** Must be idempotent for one `requestId`. */
export type SendRequest<Draft, Result> = (
  draft: Draft,
  callServer: CallServer,
  requestId: string,
) => Promise<Result>;

export interface SubmitOptions<Draft, Result> {
  /** Keeps the id and draft across Back and restart, for an operation that a new id would apply twice. */
  storageKey?: string;
  /** Whether the stored request is repeated on opening and on reconnecting. False if that could charge. */
  canResend?: boolean;
  /** Back asks before discarding. <SubmitFooter> renders the dialog. */
  hasUnsavedInput?: boolean;
  /** Shown as a toast. */
  successMessage?: string;
  /** Runs only while the screen is focused, so it may navigate. */
  onSuccess?(result: Result, draft: Draft): void;
  onFailure?(failure: RequestFailure): void;
}

/** Runs every request that a rider submits; see docs/requests.md. */
export function useSubmit<Draft = void, Result = unknown>(
  sendRequest: SendRequest<Draft, Result>,
  options: SubmitOptions<Draft, Result> = {},
) {
  const locale = useLocale();
  const {t} = locale;
  const {storageKey, canResend = true, successMessage} = options;
  const dispatch = useAppDispatch();
  const {firebase} = useServices();
  const isOnline = useAppSelector(selectIsOnline);
  const [request, setRequest] = useState(useStoredRequest<Draft>(storageKey));
  const [outcome, setOutcome] = useState<Outcome<Result> | undefined>(
    request && UNKNOWN_OUTCOME,
  );
  const abortController = useRef<AbortController>(null);
  // True while a request is pending or `onSuccess` is due. Two submits in one frame would read the same state.
  const isSubmitBlocked = useRef(false);

  const failure = outcome?.failure ?? null;
  const isPending = request !== undefined && !outcome;
  const discardPrompt = useRemovalGuard({
    isPending,
    hasUnsavedInput: options.hasUnsavedInput && (!outcome || failure !== null),
  });
  usePendingRequest(isPending);
  useEffect(() => () => abortController.current?.abort(), []);

  const resendStoredRequest = useEffectEvent(() => {
    if (request && storageKey && canResend && outcome === UNKNOWN_OUTCOME) {
      showToast({tone: 'info', message: t('common.submit.resending')});
      submit(request.draft);
    }
  });
  useEffect(() => {
    if (isOnline) {
      resendStoredRequest();
    }
  }, [isOnline]);

  // An effect, because `onSuccess` can navigate only after a render has disabled the guard.
  useFocusEffect(() => {
    if (request && outcome && !outcome.failure && isSubmitBlocked.current) {
      reset();
      if (successMessage) {
        showToast({tone: 'success', message: successMessage});
      }
      options.onSuccess?.(outcome.result, request.draft);
    }
  });

  /** Clears the failure, stops the retries and deletes the request, so the next submit has a new id. */
  function reset() {
    abortController.current?.abort();
    isSubmitBlocked.current = false;
    dispatch(requestResolved(request?.requestId));
    setRequest(undefined);
    setOutcome(undefined);
  }

  function submit(draft: Draft) {
    if (isSubmitBlocked.current) {
      return;
    }
    abortController.current?.abort();
    const {signal} = (abortController.current = new AbortController());
    const requestId = request?.requestId ?? createUuid();
    setRequest({requestId, draft});

    function handleOutcome(newOutcome: Outcome<Result> | null) {
      if (!newOutcome || signal.aborted) {
        return;
      }
      setOutcome(newOutcome);
      isSubmitBlocked.current = !newOutcome.failure;
      if (newOutcome.failure) {
        if (!isTransientFailure(newOutcome.failure)) {
          dispatch(requestResolved(requestId));
          setRequest(undefined);
        }
        options.onFailure?.(newOutcome.failure);
      }
    }

    if (!isOnline) {
      const wasSent = request && outcome !== NOT_SENT;
      return handleOutcome(wasSent ? UNKNOWN_OUTCOME : NOT_SENT);
    }
    const callServer: CallServer = (name, input) => {
      const data = {requestId, ...input} as CallableRequest<typeof name>;
      // After a slow upload, a superseded submit would overwrite the edited draft on the server.
      return abortController.current?.signal === signal
        ? callFunction(firebase, name, data)
        : Promise.reject(NOT_SENT.failure);
    };
    isSubmitBlocked.current = true;
    setOutcome(undefined);
    dispatch(
      submitRequest({
        request: {requestId, draft},
        storageKey,
        signal,
        sendRequest: () => sendRequest(draft, callServer, requestId),
        onNoReply: once(() => handleOutcome(UNKNOWN_OUTCOME)),
      }),
    ).then(handleOutcome);
  }

  return {
    submit,
    reset,
    isPending,
    isOutcomeUnknown: outcome === UNKNOWN_OUTCOME,
    /** Set until a definite response. */
    draft: request?.draft,
    /** Set until any failure or `onSuccess`. */
    pendingDraft: failure ? undefined : request?.draft,
    failure,
    errorMessage: failure && getFailureMessage(locale, failure),
    discardPrompt,
  };
}

export function useStoredRequest<Draft>(storageKey?: string) {
  return useAppSelector(state => selectStoredRequest(state, storageKey)) as
    OpenRequest<Draft> | undefined;
}

/** `useSubmit` for one call of the callable `name`. */
export function useCallableSubmit<Name extends CallableName>(
  name: Name,
  options?: SubmitOptions<CallableDraft<Name>, CallableOutput<Name>>,
) {
  return useSubmit((draft, callServer) => callServer(name, draft), options);
}
