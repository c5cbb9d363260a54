import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export interface StoredRequest<Draft = unknown> {
  requestId: string;
  draft: Draft;
}

/** Requests that were sent and have no definite response, by the `storageKey` of `useSubmit`. */
const initialState: {byKey: Record<string, StoredRequest>} = {byKey: {}};

export const storedRequestsSlice = createSlice({
  name: 'storedRequests',
  initialState,
  reducers: {
    requestStored(
      state,
      {payload}: PayloadAction<{storageKey: string; request: StoredRequest}>,
    ) {
      state.byKey[payload.storageKey] = payload.request;
    },
    requestResolved(state, {payload: storageKey}: PayloadAction<string>) {
      delete state.byKey[storageKey];
    },
  },
  selectors: {
    selectStoredRequest: (state, storageKey?: string) =>
      storageKey ? state.byKey[storageKey] : undefined,
  },
});

export const {requestStored, requestResolved} = storedRequestsSlice.actions;
export const {selectStoredRequest} = storedRequestsSlice.selectors;
