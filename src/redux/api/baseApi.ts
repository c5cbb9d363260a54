import {createApi, fakeBaseQuery} from '@reduxjs/toolkit/query/react';
import type {ThunkExtra} from '../thunkExtra';
import type {RequestFailure} from './requestFailure';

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
