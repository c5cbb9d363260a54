// No thunk here rejects: its outcome is the ride's new state or the attempt's `failure`.
import pTimeout from 'p-timeout';
import {v4 as createUuid} from 'uuid';
import {getWaivedEndDeadline} from '../../../../domain/ride/faultWaiver';
import {
  EMPTY_END_DETAILS,
  getUsablePosition,
  isEndBlocker,
} from '../../../../domain/ride/rideEnd';
import {canPerformAction} from '../../../../domain/ride/rideState';
import type {
  LockError,
  LockTransport,
  RideAction,
} from '../../../../domain/schemas/lock';
import type {EndDetails, RiderReport} from '../../../../domain/schemas/ride';
import {SECOND_MS} from '../../../../domain/time';
import type {Services} from '../../../services';
import {convertToRequestFailure} from '../../api/requestFailure';
import type {AppThunk, RootState} from '../../store';
import {selectServerClockOffsetMs} from '../reservations/reservationSlice';
import {sendLockCommand} from './lockTransports';
import {
  attemptFinished,
  attemptStarted,
  bluetoothOffered,
  type RideActionFailure,
  type RideActionRequest,
} from './rideAttemptSlice';
import {
  type LockResult,
  queueRideEvents,
  submitRideEvent,
  syncRideEvents,
} from './rideQueue';
import {selectLatestRide, selectOpenRide, selectRideAttempt} from './selectors';

const BLUETOOTH_OFFER_DELAY_MS = 10 * SECOND_MS;
const REPORT_TIMEOUT_MS = 5 * SECOND_MS;

/** The reply to each carries the missing log entries or the lock's time, so a repeat succeeds. */
const RECOVERABLE_ERRORS: LockError[] = ['sequence_mismatch', 'invalid_expiry'];
const MAX_SEND_COUNT = 3;

export function performRideAction(
  request: RideActionRequest,
  transport: LockTransport,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    const ride = selectRideForAttempt(getState(), request.action, transport);
    if (!ride) {
      return;
    }
    const id = createUuid();
    dispatch(attemptStarted({id, rideId: ride.id, request, transport}));
    const offerTimer = setTimeout(
      () => dispatch(bluetoothOffered(id)),
      BLUETOOTH_OFFER_DELAY_MS,
    );
    const syncFailure =
      transport === 'network' && (await dispatch(syncRideEvents()));
    const failure =
      syncFailure ||
      (await dispatch(
        runAttempt(id, await collectEndDetails(services, request)),
      ));
    clearTimeout(offerTimer);
    dispatch(attemptFinished({id, failure}));
    if (transport === 'ble') {
      await dispatch(releaseLock());
    }
  };
}

/**
 * Cancel, or "Lock won't close" for a `pause` or an `end`. A report never replaces
 * a lock command, so it is made only when Bluetooth does not perform `request`.
 */
export function performOrReportAction(
  request: RideActionRequest,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    const ride = selectRideForAttempt(getState(), request.action, 'ble');
    if (!ride) {
      return;
    }
    const id = createUuid();
    dispatch(attemptStarted({id, rideId: ride.id, request, transport: 'ble'}));
    const nowMs =
      services.clock.getCurrentTimeMs() + selectServerClockOffsetMs(getState());
    // Caps reportedAt, so that the time spent on an unresponsive lock does not exceed the waiver's deadline.
    const reportedAt = request.expectsFaultWaiver
      ? Math.min(nowMs, getWaivedEndDeadline(ride))
      : nowMs;
    const endDetails = await collectEndDetails(services, request);

    let failure = await dispatch(runAttempt(id, endDetails));
    if (
      failure &&
      failure.reason !== 'lock_in_motion' &&
      !isEndBlocker(failure.reason)
    ) {
      const report: RiderReport = endDetails
        ? {kind: 'stuck_lock', reportedAt, endDetails}
        : {kind: 'cancellation', reportedAt};
      const result = await dispatch(submitOrQueueReport(ride.id, report));
      failure = result
        ? convertLockError(result.error, request.action)
        : failure;
    }
    dispatch(attemptFinished({id, failure}));
  };
}

/** Sends `cancel` over Bluetooth to the lock of a failed ride, which may have no coverage. */
export function releaseLock(): AppThunk<Promise<RideActionFailure | null>> {
  return async (dispatch, getState) => {
    const ride = selectLatestRide(getState());
    if (ride?.state !== 'failed' || ride.isLockReleased) {
      return null;
    }
    return dispatch(
      sendLockCommand(ride, {action: 'cancel', endDetails: null}, 'ble'),
    ).then(
      result => convertLockError(result?.error ?? null, 'cancel'),
      convertToRequestFailure,
    );
  };
}

/** The open ride, or null when `action` cannot be sent over `transport` now. */
function selectRideForAttempt(
  state: RootState,
  action: RideAction,
  transport: LockTransport,
) {
  const ride = selectOpenRide(state);
  const previousAttempt = selectRideAttempt(state);
  // Bluetooth may run during a network attempt, since the lock acts only on the first command to arrive.
  const isBlocked =
    previousAttempt?.isPending &&
    (transport === 'network' || previousAttempt.transport === 'ble');
  return ride && canPerformAction(ride, action) && !isBlocked ? ride : null;
}

function runAttempt(
  attemptId: string,
  endDetails: EndDetails | null,
): AppThunk<Promise<RideActionFailure | null>> {
  return async (dispatch, getState) => {
    for (let sendCount = 1; ; sendCount += 1) {
      const ride = selectOpenRide(getState());
      const attempt = selectRideAttempt(getState());
      if (!ride || attempt?.id !== attemptId) {
        return null;
      }
      const {action} = attempt.request;
      try {
        const result = await dispatch(
          sendLockCommand(ride, {action, endDetails}, attempt.transport),
        );
        const error = result?.error ?? null;
        if (
          !error ||
          !RECOVERABLE_ERRORS.includes(error) ||
          sendCount === MAX_SEND_COUNT
        ) {
          return convertLockError(error, action);
        }
      } catch (error) {
        return convertToRequestFailure(error);
      }
    }
  };
}

/** Awaits the server for up to `REPORT_TIMEOUT_MS`, because the lock's reply may keep the ride open. */
function submitOrQueueReport(
  rideId: string,
  event: RiderReport,
): AppThunk<Promise<LockResult>> {
  return async dispatch => {
    const submission = dispatch(syncRideEvents()).then(failure =>
      failure
        ? Promise.reject(failure)
        : dispatch(submitRideEvent({rideId, event})),
    );
    try {
      return await pTimeout(submission, {milliseconds: REPORT_TIMEOUT_MS});
    } catch {
      await dispatch(queueRideEvents(rideId, [event]));
      return null;
    }
  };
}

/** Null unless `request` is a `pause` or an `end`. */
async function collectEndDetails(
  {clock, location, permissions}: Services,
  {action, ...choices}: RideActionRequest,
): Promise<EndDetails | null> {
  if (action !== 'pause' && action !== 'end') {
    return null;
  }
  const status = await permissions.getPermissionStatus('location');
  const fix = status === 'granted' ? await location.getCurrentFix() : null;
  const position = getUsablePosition(fix, clock.getCurrentTimeMs());
  return {...EMPTY_END_DETAILS, ...choices, position};
}

function convertLockError(
  error: LockError | null,
  action: RideAction,
): RideActionFailure | null {
  switch (error) {
    case null:
      return null;
    case 'in_motion':
      return {reason: 'lock_in_motion'};
    case 'manual_close_required':
      return {reason: 'lock_closes_by_hand'};
    case 'mechanism_fault':
      return {
        reason:
          action === 'unlock' || action === 'resume'
            ? 'lock_did_not_open'
            : 'lock_did_not_close',
      };
    default:
      return {reason: 'lock_refused'};
  }
}
