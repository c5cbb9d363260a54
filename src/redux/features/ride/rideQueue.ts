import {v4 as createUuid} from 'uuid';
import {getWaivedEndDeadline} from '../../../../domain/ride/faultWaiver';
import {
  canPerformAction,
  getEventAction,
} from '../../../../domain/ride/rideState';
import type {RideEvent} from '../../../../domain/schemas/ride';
import type {ThunkExtra} from '../../api/baseApi';
import {
  convertToRequestFailure,
  isTransientFailure,
  type RequestFailure,
} from '../../api/requestFailure';
import type {AppThunk} from '../../store';
import {selectIsOnline} from '../deviceSlice';
import {collectEndDetails} from './endDetails';
import {estimateLockTime} from './lockClock';
import {rideEventQueued, rideEventRejected, rideEventSynced} from './rideSlice';
import {selectOpenRide, selectQueuedEvents} from './selectors';
import {submitRideEvent} from './submitRideEvent';

type SyncResult = Promise<RequestFailure | null>;

// Keyed by the store's services, because a promise does not belong in its state.
const pendingSyncs = new WeakMap<ThunkExtra, SyncResult>();

export function queueRideEvent(
  rideId: string,
  event: RideEvent,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {flushStorage}) => {
    const action = getEventAction(event);
    dispatch(rideEventQueued({id: createUuid(), rideId, action, event}));
    // The event has happened either way, and it still syncs from memory.
    await flushStorage().catch(error =>
      console.warn(`Storing the ${action} event failed:`, error),
    );
  };
}

export function cancelRide(): AppThunk<Promise<void>> {
  return queueClosingEvent({kind: 'cancellation', reason: 'cancelled'});
}

export function reportStuckLock(
  endPhotoId: string | null,
  {expectsFaultWaiver = false} = {},
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const ride = selectOpenRide(getState());
    const lockTimeMs = dispatch(estimateLockTime());
    // Time spent on a lock that does not close must not forfeit the waiver.
    const reportedAt =
      ride && expectsFaultWaiver
        ? Math.min(lockTimeMs, getWaivedEndDeadline(ride))
        : lockTimeMs;
    const endDetails = await dispatch(
      collectEndDetails({confirmedFeeCents: 0, expectsFaultWaiver, endPhotoId}),
    );
    await dispatch(
      queueClosingEvent({kind: 'stuck_lock', reportedAt, endDetails}),
    );
  };
}

function queueClosingEvent(event: RideEvent): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const ride = selectOpenRide(getState());
    if (ride && canPerformAction(ride, getEventAction(event))) {
      await dispatch(queueRideEvent(ride.id, event));
    }
  };
}

/**
 * Sends the queue in order; concurrent calls share one run. Resolves with null when
 * the phone is online and the queue is empty, otherwise with the failure that stopped it.
 */
export function syncRideEvents(): AppThunk<SyncResult> {
  return async (dispatch, getState, services) => {
    if (!selectIsOnline(getState())) {
      return {reason: 'no_connection'};
    }
    const sync =
      pendingSyncs.get(services) ??
      dispatch(sendQueuedEvents()).finally(() => pendingSyncs.delete(services));
    pendingSyncs.set(services, sync);
    return sync;
  };
}

function sendQueuedEvents(): AppThunk<SyncResult> {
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
