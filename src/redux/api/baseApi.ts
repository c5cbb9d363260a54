import {createApi, fakeBaseQuery} from '@reduxjs/toolkit/query/react';
import type {LimitFunction} from 'p-limit';
import type {Services} from '../../services';
import type {CellListeners} from './cellListeners';
import type {RequestFailure} from './requestFailure';

/** The third argument of every thunk. */
export interface ThunkExtra extends Services {
  cellListeners: CellListeners;
  /** Serializes `syncRideEvents`, so that each event is sent once and in order. */
  runRideSync: LimitFunction;
  /** Resolves once the persisted slices are on disk; rejects when a write failed. */
  flushStorage(): Promise<void>;
}

/** Each area's file injects its endpoints. */
export const baseApi = createApi({
  baseQuery: fakeBaseQuery<RequestFailure>(),
  tagTypes: ['PagedList'],
  keepUnusedDataFor: 30,
  endpoints: () => ({}),
});

/** RTK Query types the thunk's extra argument as unknown. */
export function getThunkExtra({extra}: {extra: unknown}): ThunkExtra {
  return extra as ThunkExtra;
}
