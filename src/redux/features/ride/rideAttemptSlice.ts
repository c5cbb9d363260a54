import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {LockTransport} from '../../../../domain/schemas/lock';
import type {EndChoices} from './endDetails';
import {canBluetoothResolve, type RideActionFailure} from './rideActionFailure';

export type RideActionRequest =
  {action: 'unlock' | 'pause' | 'resume'} | ({action: 'end'} & EndChoices);

/** The rider's latest action, until it succeeds. */
export interface RideAttempt {
  id: string;
  rideId: string;
  request: RideActionRequest;
  transport: LockTransport;
  isPending: boolean;
  isBluetoothOffered: boolean;
  failure: RideActionFailure | null;
}

interface RideAttemptState {
  isStarting: boolean;
  attempt: RideAttempt | null;
}

const initialState: RideAttemptState = {isStarting: false, attempt: null};

export const rideAttemptSlice = createSlice({
  name: 'rideAttempt',
  initialState,
  reducers: {
    startingChanged(state, {payload: isStarting}: PayloadAction<boolean>) {
      state.isStarting = isStarting;
    },
    attemptStarted(
      state,
      {
        payload,
      }: PayloadAction<
        Pick<RideAttempt, 'id' | 'rideId' | 'request' | 'transport'>
      >,
    ) {
      state.attempt = {
        ...payload,
        isPending: true,
        isBluetoothOffered: payload.transport === 'ble',
        failure: null,
      };
    },
    bluetoothOffered({attempt}, {payload: attemptId}: PayloadAction<string>) {
      if (attempt?.id === attemptId) {
        attempt.isBluetoothOffered = true;
      }
    },
    attemptFailed(
      {attempt},
      {payload: failure}: PayloadAction<RideActionFailure>,
    ) {
      if (attempt) {
        attempt.isPending = false;
        attempt.isBluetoothOffered ||= canBluetoothResolve(failure);
        attempt.failure = failure;
      }
    },
    attemptCleared(state) {
      state.attempt = null;
    },
  },
});

export const {
  startingChanged,
  attemptStarted,
  bluetoothOffered,
  attemptFailed,
  attemptCleared,
} = rideAttemptSlice.actions;
