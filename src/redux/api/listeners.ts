import {
  addListener,
  createAction,
  type Dispatch,
  removeListener,
} from '@reduxjs/toolkit';
import {copyWithStructuralSharing} from '@reduxjs/toolkit/query';
import type {DocumentReference, Firestore, Query} from 'firebase/firestore';
import type {z} from 'zod';
import type {Unsubscribe} from '../../services/subscription';
import {getThunkExtra} from './baseApi';
import {type SnapshotObserver, watchDocument, watchQuery} from './snapshots';

export interface ListenerState<Value> {
  /** Undefined until the first server snapshot; kept after a failure. */
  value?: Value;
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
) {
  return defineListener<Model | null, Argument>(
    (firestore, argument, observer) =>
      watchDocument(getReference(firestore, argument), schema, observer),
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

function defineListener<Value, Argument>(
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
        state = copyWithStructuralSharing(state, {...state, ...changes});
        lifecycle.updateCachedData(() => state);
      }

      function startListening() {
        return subscribe(firestore, argument, {
          onValue: value => updateState({value}),
          onError: () => updateState({hasFailed: true}),
        });
      }

      await lifecycle.cacheDataLoaded;
      let unsubscribe = startListening();
      const retryListener = {
        actionCreator: listenerRetryRequested,
        effect() {
          if (state.hasFailed) {
            updateState({hasFailed: false});
            unsubscribe = startListening();
          }
        },
      };
      lifecycle.dispatch(addListener(retryListener));

      await lifecycle.cacheEntryRemoved;
      lifecycle.dispatch(removeListener(retryListener));
      unsubscribe();
    },
  };
}
