import {encodeCell} from '../geo/cells';
import type {Position} from '../schemas/common';
import type {Bike} from '../schemas/fleet';
import type {Ride} from '../schemas/ride';
import {DAY_MS} from '../time';

const MAX_FAULT_AGE_MS = 7 * DAY_MS;

type BikeState = Pick<Bike, 'status' | 'lockState' | 'lat' | 'lng' | 'geohash'>;

/** The public fields of the bike of `ride`. The position is null from the unlock until the release. */
export function getRideBikeState(ride: Ride): BikeState {
  const {state, startPosition, endPosition} = ride;
  if (ride.endReason === 'stuck_lock') {
    return createBikeState('maintenance', 'unknown', endPosition);
  }
  if (ride.isLockReleased) {
    const isUnridden = state === 'failed' || ride.endReason === 'cancelled';
    const position =
      endPosition ?? ride.lockPosition ?? (isUnridden ? startPosition : null);
    return createBikeState('available', 'locked', position);
  }
  if (ride.sequenceNumber === 0) {
    return createBikeState('reserved', 'locked', startPosition);
  }
  if (state === 'active') {
    return createBikeState('in_use', 'unlocked', null);
  }
  const lockState = state === 'paused' ? 'locked' : 'unknown';
  return createBikeState('reserved', lockState, null);
}

/** The bike's `lastFault`, unless it is older than `lastServicedAt` or `MAX_FAULT_AGE_MS`. */
export function getRecentFault(
  {lastFault, lastServicedAt}: Pick<Bike, 'lastFault' | 'lastServicedAt'>,
  nowMs: number,
) {
  const cutoffMs = Math.max(lastServicedAt ?? 0, nowMs - MAX_FAULT_AGE_MS);
  return lastFault && lastFault.reportedAt >= cutoffMs ? lastFault : null;
}

function createBikeState(
  status: Bike['status'],
  lockState: Bike['lockState'],
  position: Position | null,
): BikeState {
  return {
    status,
    lockState,
    lat: position && position.lat,
    lng: position && position.lng,
    geohash: position && encodeCell(position),
  };
}
