import {createSelector} from '@reduxjs/toolkit';
import {getRideCoverage} from '../../../../domain/booking/coverage';
import {applyEndLocation, locateBike} from '../../../../domain/ride/rideEnd';
import {applyRideEvent} from '../../../../domain/ride/rideEvents';
import {canPerformAction, isRideOpen} from '../../../../domain/ride/rideState';
import type {FleetGeometry} from '../../../../domain/schemas/fleet';
import type {Ride} from '../../../../domain/schemas/ride';
import type {RootState} from '../../store';
import {selectStoredBookings} from '../bookingSlice';
import type {RideAttempt} from './rideAttemptSlice';

export const selectQueuedEvents = (state: RootState) => state.ride.queuedEvents;

export const selectRejectedEvents = (state: RootState) =>
  state.ride.rejectedEvents;

export const selectLockClockOffsetMs = (state: RootState) =>
  state.ride.lockClockOffsetMs;

export const selectStoppedShares = (state: RootState) =>
  state.ride.stoppedShares;

/** The newest ride, open or finished: `serverRide` with the queued events applied. */
export const selectLatestRide = createSelector(
  [
    (state: RootState) => state.ride.serverRide,
    selectQueuedEvents,
    selectRideGeometry,
    (state: RootState) => selectStoredBookings(state),
  ],
  (serverRide, queuedEvents, geometry, bookings = []): Ride | null => {
    if (!serverRide || serverRide.state === 'ended') {
      return serverRide;
    }
    const coverage = [
      ...serverRide.coverage,
      ...getRideCoverage(serverRide, bookings),
    ];
    const ride = queuedEvents
      .filter(({rideId}) => rideId === serverRide.id)
      .reduce(
        (result, {event, queuedAt}) => applyRideEvent(result, event, queuedAt),
        {...serverRide, coverage},
      );
    return geometry && ride.endReason
      ? applyEndLocation(ride, locateBike(ride, geometry))
      : ride;
  },
);

export function selectOpenRide(state: RootState): Ride | null {
  const ride = selectLatestRide(state);
  return ride && isRideOpen(ride) ? ride : null;
}

/** True while a ride is open or its events are queued. */
export function selectHasUnfinishedRide(state: RootState): boolean {
  return selectOpenRide(state) !== null || selectQueuedEvents(state).length > 0;
}

export function selectRideGeometry(state: RootState): FleetGeometry | null {
  const {rideId, geometry} = state.rideGeometry;
  return rideId === state.ride.serverRide?.id ? geometry : null;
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

/** True from the sending of a command until a reply of the lock, or a newer log entry, arrives. */
export function selectIsLockUnconfirmed(state: RootState): boolean {
  const ride = selectOpenRide(state);
  const {unconfirmedRide} = state.ride;
  return (
    ride !== null &&
    ride.id === unconfirmedRide?.id &&
    ride.sequenceNumber === unconfirmedRide.sequenceNumber
  );
}

/** True once the attempt that awaited the lock's reply has failed or been dismissed. */
export function selectIsLockStateUnknown(state: RootState): boolean {
  return selectIsLockUnconfirmed(state) && !selectRideAttempt(state)?.isPending;
}

/** True while an upload would compete with a lock command for a weak connection. */
export function selectIsLockTrafficPending(state: RootState): boolean {
  return (
    state.rideAttempt.isStarting ||
    selectOpenRide(state)?.state === 'unlocking' ||
    selectRideAttempt(state)?.isPending === true ||
    selectQueuedEvents(state).length > 0
  );
}
