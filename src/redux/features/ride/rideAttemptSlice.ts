import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {LockTransport} from '../../../../domain/schemas/lock';
import {canBluetoothResolve, type RideActionFailure} from './rideActionFailure';

export type RideActionRequest =
  | {action: 'unlock' | 'pause' | 'resume'}
  | {action: 'end'; confirmedFeeCents: number; endPhotoId: string | null};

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

const initialState: {attempt: RideAttempt | null} = {attempt: null};

export const rideAttemptSlice = createSlice({
  name: 'rideAttempt',
  initialState,
  reducers: {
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
    attemptCleared: () => initialState,
  },
});

export const {attemptStarted, bluetoothOffered, attemptFailed, attemptCleared} =
  rideAttemptSlice.actions;
