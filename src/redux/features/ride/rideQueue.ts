import {v4 as createUuid} from 'uuid';
import type {
  CallableOutput,
  CallableRequest,
} from '../../../../domain/callables';
import type {RideEvent} from '../../../../domain/schemas/ride';
import {
  convertToRequestFailure,
  isTransientFailure,
  type RequestFailure,
} from '../../api/requestFailure';
import {callFunction} from '../../api/requests';
import type {AppThunk} from '../../store';
import {selectIsOnline} from '../deviceSlice';
import {selectServerClockOffsetMs} from '../reservations/reservationSlice';
import {
  lockClockMeasured,
  type RideEventAction,
  rideEventQueued,
  rideEventRejected,
  rideEventSynced,
  rideNotFound,
  rideReceived,
  shareRevoked,
} from './rideSlice';
import {selectQueuedEvents} from './selectors';

export type LockResult = CallableOutput<'submitRideEvent'>['lockResult'];

/** Sends `request` without queueing and stores the returned ride. Rejects with a `RequestFailure`. */
export function submitRideEvent(
  request: CallableRequest<'submitRideEvent'>,
): AppThunk<Promise<LockResult>> {
  return async (dispatch, _getState, {clock, firebase}) => {
    try {
      const {ride, lockResult} = await callFunction(
        firebase,
        'submitRideEvent',
        request,
      );
      if (lockResult) {
        dispatch(
          lockClockMeasured(lockResult.lockTimeMs - clock.getCurrentTimeMs()),
        );
      }
      dispatch(rideReceived(ride));
      return lockResult;
    } catch (error) {
      const failure = convertToRequestFailure(error);
      if (failure.reason === 'ride_not_found') {
        dispatch(rideNotFound(request.rideId));
      }
      throw failure;
    }
  };
}

export function queueRideEvents(
  rideId: string,
  events: RideEvent[],
): AppThunk<Promise<void>> {
  return async (dispatch, getState, {clock, flushStorage}) => {
    const queuedAt =
      clock.getCurrentTimeMs() + selectServerClockOffsetMs(getState());
    for (const event of events) {
      const action = getEventAction(event);
      dispatch(
        rideEventQueued({id: createUuid(), rideId, action, event, queuedAt}),
      );
    }
    // After a failed write the events still sync from memory.
    await flushStorage().catch(error =>
      console.warn(`Storing the events of ride ${rideId} failed:`, error),
    );
  };
}

/**
 * Sends the queue in order. Resolves with null when the phone is online and the
 * queue is empty, otherwise with the failure that stopped it.
 */
export function syncRideEvents(): AppThunk<Promise<RequestFailure | null>> {
  return async (dispatch, getState, {runRideSync}) =>
    selectIsOnline(getState())
      ? runRideSync(() => dispatch(sendQueuedEvents()))
      : {reason: 'no_connection'};
}

export function sendShareRevocation(shareId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {firebase}) => {
    try {
      await callFunction(firebase, 'revokeLocationShare', {shareId});
    } catch (error) {
      if (isTransientFailure(convertToRequestFailure(error))) {
        return;
      }
    }
    dispatch(shareRevoked(shareId));
  };
}

function sendQueuedEvents(): AppThunk<Promise<RequestFailure | null>> {
  return async (dispatch, getState) => {
    const [queuedEvent] = selectQueuedEvents(getState());
    if (!queuedEvent) {
      return null;
    }
    const {id, rideId, action, event} = queuedEvent;
    try {
      await dispatch(submitRideEvent({rideId, event}));
      dispatch(rideEventSynced(id));
    } catch (error) {
      const failure = convertToRequestFailure(error);
      if (isTransientFailure(failure)) {
        return failure;
      }
      dispatch(rideEventRejected({id, action, failure}));
    }
    return dispatch(sendQueuedEvents());
  };
}

function getEventAction(event: RideEvent): RideEventAction {
  switch (event.kind) {
    case 'acknowledgement':
      return event.acknowledgement.action;
    case 'cancellation':
      return 'cancel';
    case 'stuck_lock':
      return 'end';
    case 'fault_report':
      return 'report_fault';
    case 'refusal':
    case 'unanswered_command':
      return 'report_lock_status';
  }
}
