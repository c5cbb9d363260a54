import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {CallableRequest} from '../../../../domain/callables';

type FeedbackRequest = CallableRequest<'submitFeedback'>;

/** Persisted, because a ride can end without a connection. */
interface PendingFeedbackState {
  requests: FeedbackRequest[];
}

const initialState: PendingFeedbackState = {requests: []};

export const pendingFeedbackSlice = createSlice({
  name: 'pendingFeedback',
  initialState,
  reducers: {
    feedbackQueued(state, {payload: request}: PayloadAction<FeedbackRequest>) {
      state.requests.push(request);
    },
    feedbackDequeued(state, {payload: rideId}: PayloadAction<string>) {
      state.requests = state.requests.filter(
        request => request.rideId !== rideId,
      );
    },
  },
  selectors: {selectNextFeedback: state => state.requests.at(0)},
});

export const {feedbackQueued, feedbackDequeued} = pendingFeedbackSlice.actions;
export const {selectNextFeedback} = pendingFeedbackSlice.selectors;
