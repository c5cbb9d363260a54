import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {CallableRequest} from '../../../../domain/callables';
import {
  convertToRequestFailure,
  isTransientFailure,
} from '../../api/requestFailure';
import {callFunction} from '../../api/requests';
import type {AppThunk} from '../../store';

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

export const {feedbackQueued} = pendingFeedbackSlice.actions;
export const {selectNextFeedback} = pendingFeedbackSlice.selectors;

/** The feedback stays queued until the server has stored it or refused it permanently. */
export function sendQueuedFeedback(
  request: FeedbackRequest,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {firebase}) => {
    try {
      await callFunction(firebase, 'submitFeedback', request);
    } catch (error) {
      const failure = convertToRequestFailure(error);
      if (isTransientFailure(failure) || failure.reason === 'ride_not_ended') {
        return;
      }
    }
    dispatch(pendingFeedbackSlice.actions.feedbackDequeued(request.rideId));
  };
}
