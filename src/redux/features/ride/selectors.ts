import {createSelector} from '@reduxjs/toolkit';
import {decideFaultWaiver} from '../../../../domain/ride/faultWaiver';
import {
  applyRideEvent,
  canPerformAction,
  isRideOpen,
} from '../../../../domain/ride/rideState';
import type {Ride, RideGeometry} from '../../../../domain/schemas/ride';
import type {RootState} from '../../store';
import type {RideAttempt} from './rideAttemptSlice';

export const selectQueuedEvents = (state: RootState) => state.ride.queuedEvents;

export const selectRejectedEvents = (state: RootState) =>
  state.ride.rejectedEvents;

export const selectLockClockOffsetMs = (state: RootState) =>
  state.ride.lockClockOffsetMs;

/** The newest ride, open or finished, with its queued events applied. */
export const selectLatestRide = createSelector(
  [(state: RootState) => state.ride.serverRide, selectQueuedEvents],
  (serverRide, queuedEvents): Ride | null =>
    serverRide &&
    queuedEvents
      .filter(({rideId}) => rideId === serverRide.id)
      .reduce(
        (ride, {event}) => decideFaultWaiver(applyRideEvent(ride, event)),
        serverRide,
      ),
);

export function selectOpenRide(state: RootState): Ride | null {
  const ride = selectLatestRide(state);
  return ride && isRideOpen(ride) ? ride : null;
}

/** True while a ride is open or its events are queued. */
export function selectHasUnfinishedRide(state: RootState): boolean {
  return selectOpenRide(state) !== null || selectQueuedEvents(state).length > 0;
}

export function selectRideGeometry(state: RootState): RideGeometry | null {
  const {rideId, geometry} = state.rideGeometry;
  return rideId === selectLatestRide(state)?.id ? geometry : null;
}

/** Null once the ride has changed since the attempt began, as when a snapshot arrives and the reply does not. */
export function selectRideAttempt(state: RootState): RideAttempt | null {
  const {attempt} = state.rideAttempt;
  const ride = selectLatestRide(state);
  const isCurrent =
    attempt !== null &&
    attempt.rideId === ride?.id &&
    canPerformAction(ride, attempt.request.action);
  return isCurrent ? attempt : null;
}

export const selectIsStartingRide = (state: RootState) =>
  state.rideAttempt.isStarting;

/** True while an upload would compete with a lock command for a weak connection. */
export function selectIsLockTrafficPending(state: RootState): boolean {
  return (
    selectIsStartingRide(state) ||
    selectRideAttempt(state)?.isPending === true ||
    selectQueuedEvents(state).length > 0
  );
}
