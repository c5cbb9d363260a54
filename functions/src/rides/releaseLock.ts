import {COMMAND_LIFETIME_MS} from '../../../domain/lock/lockProtocol';
import type {RideAction} from '../../../domain/schemas/lock';
import type {Ride} from '../../../domain/schemas/ride';
import {recordUnreachableLock} from '../bookings/bookingRides';
import type {Dependencies} from '../core/dependencies';
import {recordAcknowledgements} from './recordAcknowledgements';
import type {RideLock} from './rideLock';

type ReleaseAction = Extract<RideAction, 'cancel' | 'end'>;

/**
 * Asks the lock of a ride that is over to confirm that it is idle. That voids the
 * ride's tokens and makes the bike available. Any other ride is returned as it is.
 */
export async function releaseLock(
  dependencies: Dependencies,
  ride: Ride,
  lock: RideLock,
): Promise<Ride> {
  const action = getReleaseAction(ride, dependencies.getCurrentTimeMs());
  return action ? sendReleaseCommand(dependencies, ride, lock, action) : ride;
}

/** Returns `ride` unchanged when the lock cannot be reached. */
export async function sendReleaseCommand(
  dependencies: Dependencies,
  ride: Ride,
  lock: RideLock,
  action: ReleaseAction,
): Promise<Ride> {
  const status = await lock.getLockEvents(ride.sequenceNumber);
  if (!status) {
    await recordUnreachableLock(dependencies, ride);
    return ride;
  }
  const expiresAt = status.lockTimeMs + COMMAND_LIFETIME_MS;
  const reply = await lock.sendCommand(ride.sequenceNumber, {
    action,
    expiresAt,
  });
  const {acknowledgements} = reply ?? status;
  return recordAcknowledgements(dependencies, ride, acknowledgements);
}

/** Never an action that closes an open lock, because its bike may be moving. */
function getReleaseAction(ride: Ride, nowMs: number): ReleaseAction | null {
  if (ride.sequenceNumber === 0) {
    const isOver =
      ride.state === 'failed' || nowMs >= ride.unlockTokenExpiresAt;
    return isOver ? 'cancel' : null;
  }
  const isLockPaused =
    ride.endReason === 'pause_timeout' &&
    !ride.isLockReleased &&
    !ride.reviewReasons.includes('lock_used_after_end');
  return isLockPaused ? 'end' : null;
}
