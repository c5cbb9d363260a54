import {
  applyRideEvent,
  markForReview,
  stopMeter,
} from '../../../domain/ride/rideState';
import type {FailureReason, Ride} from '../../../domain/schemas/ride';
import type {Dependencies} from '../core/dependencies';
import {releaseLock} from './releaseLock';
import type {RideLock} from './rideLock';
import {updateRide} from './updateRide';

/** Frees the rider first, so that a lock that does not answer holds only the bike. */
export async function cancelRide(
  dependencies: Dependencies,
  {id}: Ride,
  lock: RideLock,
  reason: FailureReason,
): Promise<Ride> {
  const ride = await updateRide(dependencies, id, storedRide =>
    applyCancellation(storedRide, reason, dependencies.getCurrentTimeMs()),
  );
  return releaseLock(dependencies, ride, lock);
}

function applyCancellation(
  ride: Ride,
  reason: FailureReason,
  nowMs: number,
): Ride {
  // The rider can cancel an unlock that succeeded, when its reply was lost.
  const hasOnlyOpened = ride.state === 'active' && ride.sequenceNumber === 1;
  if (!hasOnlyOpened || reason !== 'cancelled') {
    return applyRideEvent(ride, {kind: 'cancellation', reason});
  }
  // A cancellation that arrives late may follow a real ride, so the operator sets its price.
  const closedRide: Ride =
    nowMs < ride.unlockTokenExpiresAt
      ? {...ride, state: 'failed', failureReason: reason}
      : {...stopMeter(ride, nowMs, 'cancelled'), isSettlementHeld: true};
  return markForReview(closedRide, 'opened_after_failure');
}
