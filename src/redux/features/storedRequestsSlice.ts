import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {compact, omitBy} from 'es-toolkit';

/** A submitted request that has no definite response. */
export interface OpenRequest<Draft = unknown> {
  requestId: string;
  draft: Draft;
}

type RequestsByKey = Partial<Record<string, OpenRequest>>;

export const storedRequestsSlice = createSlice({
  name: 'storedRequests',
  initialState: {byKey: {} as RequestsByKey},
  reducers: {
    requestStored(state, {payload}: PayloadAction<RequestsByKey>) {
      Object.assign(state.byKey, payload);
    },
    requestResolved(state, {payload: id}: PayloadAction<string | undefined>) {
      state.byKey = omitBy(state.byKey, request => request?.requestId === id);
    },
  },
  selectors: {
    selectStoredRequest: (state, key = '') => state.byKey[key],
    selectStoredRequestIds: state =>
      compact(Object.values(state.byKey)).map(({requestId}) => requestId),
  },
});

export const {requestStored, requestResolved} = storedRequestsSlice.actions;
export const {selectStoredRequest, selectStoredRequestIds} =
  storedRequestsSlice.selectors;
