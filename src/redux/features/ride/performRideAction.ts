import {v4 as createUuid} from 'uuid';
import {canPerformAction} from '../../../../domain/ride/rideState';
import type {LockError, LockTransport} from '../../../../domain/schemas/lock';
import {SECOND_MS} from '../../../../domain/time';
import type {AppThunk} from '../../store';
import {collectEndDetails} from './endDetails';
import {sendBluetoothCommand, sendNetworkCommand} from './lockTransports';
import {
  convertLockError,
  convertToRideActionFailure,
  type RideActionFailure,
} from './rideActionFailure';
import {
  attemptCleared,
  attemptFailed,
  attemptStarted,
  bluetoothOffered,
  type RideActionRequest,
} from './rideAttemptSlice';
import {syncRideEvents} from './rideQueue';
import {selectOpenRide, selectRideAttempt} from './selectors';

const BLUETOOTH_OFFER_DELAY_MS = 10 * SECOND_MS;

/** The reply to each carries the missing log entries or the lock's time, so a repeat succeeds. */
const RECOVERABLE_ERRORS: LockError[] = ['sequence_mismatch', 'invalid_expiry'];
const MAX_SEND_COUNT = 3;

/** Never rejects: the outcome is the ride's new state or the attempt's `failure`. */
export function performRideAction(
  request: RideActionRequest,
  transport: LockTransport,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const ride = selectOpenRide(getState());
    const previousAttempt = selectRideAttempt(getState());
    // Bluetooth may run during a network attempt, since the lock acts only on the first command to arrive.
    const isBlocked =
      previousAttempt?.isPending &&
      (transport === 'network' || previousAttempt.transport === 'ble');
    if (!ride || !canPerformAction(ride, request.action) || isBlocked) {
      return;
    }

    const id = createUuid();
    dispatch(attemptStarted({id, rideId: ride.id, request, transport}));
    const offerTimer = setTimeout(
      () => dispatch(bluetoothOffered(id)),
      BLUETOOTH_OFFER_DELAY_MS,
    );
    const failure = await dispatch(runAttempt(id, request, transport)).catch(
      convertToRideActionFailure,
    );
    clearTimeout(offerTimer);
    if (getState().rideAttempt.attempt?.id === id) {
      dispatch(failure ? attemptFailed(failure) : attemptCleared());
    }
  };
}

function runAttempt(
  attemptId: string,
  request: RideActionRequest,
  transport: LockTransport,
): AppThunk<Promise<RideActionFailure | null>> {
  return async (dispatch, getState) => {
    const {action} = request;
    const sendCommand =
      transport === 'ble' ? sendBluetoothCommand : sendNetworkCommand;
    // A slow sync can outlast the attempt, so it precedes the check of `attemptId`.
    const syncFailure =
      transport === 'network' && (await dispatch(syncRideEvents()));
    if (syncFailure) {
      return syncFailure;
    }
    const endDetails =
      action === 'end' ? await dispatch(collectEndDetails(request)) : null;

    for (let sendCount = 1; ; sendCount += 1) {
      const ride = selectOpenRide(getState());
      if (!ride || selectRideAttempt(getState())?.id !== attemptId) {
        return null;
      }
      const error = await dispatch(sendCommand(ride, {action, endDetails}));
      if (error === null) {
        return null;
      }
      if (!RECOVERABLE_ERRORS.includes(error) || sendCount === MAX_SEND_COUNT) {
        return convertLockError(error, action);
      }
    }
  };
}
