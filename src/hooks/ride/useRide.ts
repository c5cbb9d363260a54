import type {Position} from '../../../domain/schemas/common';
import type {FleetGeometry} from '../../../domain/schemas/fleet';
import type {Ride} from '../../../domain/schemas/ride';
import {syncRideEvents} from '../../redux/features/ride/rideQueue';
import {rejectedEventDismissed} from '../../redux/features/ride/rideSlice';
import {
  selectLatestRide,
  selectOpenRide,
  selectQueuedEvents,
  selectRejectedEvents,
  selectRideGeometry,
} from '../../redux/features/ride/selectors';
import {useAppDispatch, useAppSelector} from '../useStore';

/** The open ride, or else the last finished one. */
export function useLatestRide(): Ride | null {
  return useAppSelector(selectLatestRide);
}

/** The ride that is unlocking, active or paused, with its queued events applied. */
export function useOpenRide(): Ride | null {
  return useAppSelector(selectOpenRide);
}

/** Null unless the open ride is paused at a known position. */
export function usePausedBikePosition(): Position | null {
  const ride = useOpenRide();
  return ride?.state === 'paused'
    ? (ride.lockPosition ?? ride.phonePosition)
    : null;
}

/** The boundary, parking areas and zones cached for the latest ride; available offline. */
export function useRideGeometry(): FleetGeometry | null {
  return useAppSelector(selectRideGeometry);
}

/** The events that wait to sync, and those that the server refused. */
export function useRideQueue() {
  const dispatch = useAppDispatch();
  return {
    queuedEvents: useAppSelector(selectQueuedEvents),
    rejectedEvents: useAppSelector(selectRejectedEvents),
    dismissRejectedEvent(eventId: string) {
      dispatch(rejectedEventDismissed(eventId));
    },
    syncEvents: () => dispatch(syncRideEvents()),
  };
}
