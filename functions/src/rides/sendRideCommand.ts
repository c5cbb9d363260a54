import type {CallableOutput} from '../../../domain/callables';
import type {CommandEvent} from '../../../domain/callables/rides';
import {getUnlockFailureReason} from '../../../domain/lock/lockProtocol';
import {
  getWaivedEndBlocker,
  type WaivedEndBlocker,
} from '../../../domain/ride/faultWaiver';
import {
  type EndBlocker,
  getEndBlocker,
  omitOutdatedPosition,
} from '../../../domain/ride/rideEnd';
import {isRideOpen} from '../../../domain/ride/rideState';
import type {Ride} from '../../../domain/schemas/ride';
import {recordUnreachableLock} from '../bookings/bookingRides';
import type {Dependencies} from '../core/dependencies';
import {createRequestError} from '../core/requestError';
import {cancelRide} from './cancelRide';
import {recordAcknowledgements} from './recordAcknowledgements';
import {loadEndLocation} from './rideGeometry';
import type {RideLock} from './rideLock';

export async function sendRideCommand(
  dependencies: Dependencies,
  ride: Ride,
  lock: RideLock,
  command: CommandEvent,
): Promise<CallableOutput<'submitRideEvent'>> {
  const {action, expectedSequenceNumber, expiresAt, endDetails} = command;
  if (!isRideOpen(ride)) {
    return {ride, lockResult: null};
  }
  const blocker =
    action === 'end' &&
    (await findEndBlocker(dependencies, ride, lock, command));
  if (blocker && !(await hasLockEnded(ride, lock))) {
    throw createRequestError(blocker, `Ride ${ride.id} cannot end: ${blocker}`);
  }

  const reply = await lock.sendCommand(expectedSequenceNumber, {
    action,
    expiresAt,
  });
  if (!reply) {
    await recordUnreachableLock(dependencies, ride);
    throw createRequestError(
      'lock_unreachable',
      `The gateway returned no reply to ${action} for ride ${ride.id}`,
    );
  }

  const {error, lockTimeMs, acknowledgements} = reply;
  const nextRide = await recordAcknowledgements(
    dependencies,
    ride,
    acknowledgements,
    omitOutdatedPosition(endDetails, reply),
  );
  const failureReason = getUnlockFailureReason(action, error);
  return {
    ride:
      failureReason && nextRide.state === 'unlocking'
        ? await cancelRide(dependencies, nextRide, lock, failureReason)
        : nextRide,
    lockResult: {error, lockTimeMs},
  };
}

async function findEndBlocker(
  {firestore}: Dependencies,
  ride: Ride,
  lock: RideLock,
  {expiresAt, endDetails}: CommandEvent,
): Promise<EndBlocker | WaivedEndBlocker | null> {
  if (endDetails?.expectsFaultWaiver) {
    return getWaivedEndBlocker(ride, {
      lockTimeMs: expiresAt,
      positions: [endDetails.position, await loadLockPosition(ride, lock)],
    });
  }
  const position = endDetails?.position ?? (await loadLockPosition(ride, lock));
  const location = await loadEndLocation(firestore, ride.fleetId, position);
  return getEndBlocker(location, {
    outOfAreaFeeCents: ride.outOfAreaFeeCents,
    confirmedFeeCents: endDetails?.confirmedFeeCents ?? 0,
  });
}

async function loadLockPosition(ride: Ride, lock: RideLock) {
  return (await lock.getLockEvents(ride.sequenceNumber))?.position ?? null;
}

async function hasLockEnded(ride: Ride, lock: RideLock): Promise<boolean> {
  const status = await lock.getLockEvents(ride.sequenceNumber);
  return status?.acknowledgements.at(-1)?.action === 'end';
}
