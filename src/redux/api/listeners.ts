import {
  addListener,
  createAction,
  type Dispatch,
  removeListener,
} from '@reduxjs/toolkit';
import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';
import type {DocumentReference, Firestore, Query} from 'firebase/firestore';
import type {z} from 'zod';
import {SECOND_MS} from '../../../domain/time';
import type {Unsubscribe} from '../../services/device';
import {getThunkExtra} from './baseApi';
import {
  type DocumentListenerOptions,
  type SnapshotObserver,
  watchDocument,
  watchQuery,
} from './snapshots';

// Firestore reports no error for a connection that delivers no data.
export const FIRST_SNAPSHOT_TIMEOUT_MS = 15 * SECOND_MS;

export interface ListenerState<Value> {
  /** Undefined until the first server snapshot; kept after a failure. */
  value?: Value;
  /** Reset by a retry, and by a snapshot that arrives after the timeout. */
  hasFailed: boolean;
}

/** Restarts every listener that has failed. */
export const listenerRetryRequested = createAction('listeners/retryRequested');

interface CacheLifecycle<Value> {
  extra: unknown;
  dispatch: Dispatch;
  cacheDataLoaded: Promise<unknown>;
  cacheEntryRemoved: Promise<void>;
  updateCachedData(getState: () => ListenerState<Value>): unknown;
}

/** An endpoint whose value follows one document. Read it with `useListener`. */
export function defineDocumentListener<Model, Argument>(
  schema: z.ZodType<Model>,
  getReference: (firestore: Firestore, argument: Argument) => DocumentReference,
  options?: DocumentListenerOptions,
) {
  return defineListener<Model | null, Argument>(
    (firestore, argument, observer) =>
      watchDocument(
        getReference(firestore, argument),
        schema,
        observer,
        options,
      ),
  );
}

/** An endpoint whose value follows a bounded query. Read it with `useListener`. */
export function defineQueryListener<Model, Argument>(
  schema: z.ZodType<Model>,
  getQuery: (firestore: Firestore, argument: Argument) => Query,
) {
  return defineListener<Model[], Argument>((firestore, argument, observer) =>
    watchQuery(getQuery(firestore, argument), schema, observer),
  );
}

export function defineListener<Value, Argument>(
  subscribe: (
    firestore: Firestore,
    argument: Argument,
    observer: SnapshotObserver<Value>,
  ) => Unsubscribe,
) {
  const initialState: ListenerState<Value> = {hasFailed: false};
  return {
    queryFn: (_argument: Argument) => ({data: initialState}),

    async onCacheEntryAdded(
      argument: Argument,
      lifecycle: CacheLifecycle<Value>,
    ) {
      const {firestore} = getThunkExtra(lifecycle).firebase;
      let state = initialState;

      function updateState(changes: Partial<ListenerState<Value>>) {
        const previousState = state;
        state = copyWithStructuralSharing(state, {...state, ...changes});
        if (state !== previousState) {
          lifecycle.updateCachedData(() => state);
        }
      }

      function startListening(): Unsubscribe {
        const reportFailure = () => updateState({hasFailed: true});
        const timer = setTimeout(reportFailure, FIRST_SNAPSHOT_TIMEOUT_MS);
        const unsubscribe = subscribe(firestore, argument, {
          onValue(value) {
            clearTimeout(timer);
            updateState({value, hasFailed: false});
          },
          onError: reportFailure,
        });
        return () => {
          clearTimeout(timer);
          unsubscribe();
        };
      }

      await lifecycle.cacheDataLoaded;
      let stopListening = startListening();
      const retryListener = {
        actionCreator: listenerRetryRequested,
        effect() {
          if (state.hasFailed) {
            stopListening();
            updateState({hasFailed: false});
            stopListening = startListening();
          }
        },
      };
      lifecycle.dispatch(addListener(retryListener));

      await lifecycle.cacheEntryRemoved;
      lifecycle.dispatch(removeListener(retryListener));
      stopListening();
    },
  };
}
