import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {isEndBlocker} from '../../../../domain/ride/rideEnd';
import type {LockTransport, RideAction} from '../../../../domain/schemas/lock';
import type {EndDetails} from '../../../../domain/schemas/ride';
import type {BluetoothFailureReason} from '../../../services/bluetoothLock';
import type {RequestFailure} from '../../api/requestFailure';

/** Failures of the lock or of the Bluetooth link, not of a request to the server. */
export type LockFailureReason =
  | `bluetooth_${BluetoothFailureReason}`
  | 'lock_tokens_missing'
  | 'lock_did_not_open'
  | 'lock_did_not_close'
  | 'lock_in_motion'
  | 'lock_closes_by_hand'
  | 'lock_refused';

export interface RideActionFailure {
  reason: RequestFailure['reason'] | LockFailureReason;
}

const MECHANICAL_REASONS: RideActionFailure['reason'][] = [
  'lock_did_not_open',
  'lock_did_not_close',
  'lock_in_motion',
  'lock_closes_by_hand',
];

/** An `end` includes what the rider decided on the End screen. */
export interface RideActionRequest extends Partial<
  Omit<EndDetails, 'position'>
> {
  action: RideAction;
}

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
    attemptFinished(
      state,
      {payload}: PayloadAction<{id: string; failure: RideActionFailure | null}>,
    ) {
      const {attempt} = state;
      const {id, failure} = payload;
      if (attempt?.id === id) {
        state.attempt = failure && {
          ...attempt,
          failure,
          isPending: false,
          isBluetoothOffered:
            attempt.isBluetoothOffered || canBluetoothResolve(failure),
        };
      }
    },
    attemptCleared(state) {
      state.attempt = null;
    },
  },
});

function canBluetoothResolve({reason}: RideActionFailure): boolean {
  return !isEndBlocker(reason) && !MECHANICAL_REASONS.includes(reason);
}

export const {
  startingChanged,
  attemptStarted,
  bluetoothOffered,
  attemptFinished,
  attemptCleared,
} = rideAttemptSlice.actions;
