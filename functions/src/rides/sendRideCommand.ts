import type {CallableOutput} from '../../../domain/callables';
import type {CommandEvent} from '../../../domain/callables/rides';
import {getUnlockFailureReason} from '../../../domain/lockProtocol';
import {getEndBlocker, omitOutdatedPosition} from '../../../domain/rideEnd';
import {isRideOpen} from '../../../domain/rideState';
import type {EndDetails, Ride} from '../../../domain/schemas/ride';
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
  {action, expectedSequenceNumber, expiresAt, endDetails}: CommandEvent,
): Promise<CallableOutput<'submitRideEvent'>> {
  if (!isRideOpen(ride)) {
    return {ride, lockResult: null};
  }
  if (action === 'end') {
    await assertCanEnd(dependencies, ride, lock, endDetails);
  }

  const reply = await lock.sendCommand(expectedSequenceNumber, {
    action,
    expiresAt,
  });
  if (!reply) {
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

async function assertCanEnd(
  {firestore}: Dependencies,
  ride: Ride,
  lock: RideLock,
  endDetails: EndDetails | null,
): Promise<void> {
  const position =
    endDetails?.position ??
    (await lock.getLockEvents(ride.sequenceNumber))?.position ??
    null;
  const location = await loadEndLocation(firestore, ride.fleetId, position);
  const blocker = getEndBlocker(location, {
    outOfAreaFeeCents: ride.outOfAreaFeeCents,
    confirmedFeeCents: endDetails?.confirmedFeeCents ?? 0,
  });
  if (blocker && !(await hasLockEnded(ride, lock))) {
    throw createRequestError(blocker, `Ride ${ride.id} cannot end: ${blocker}`);
  }
}

async function hasLockEnded(ride: Ride, lock: RideLock): Promise<boolean> {
  const status = await lock.getLockEvents(ride.sequenceNumber);
  return status?.acknowledgements.at(-1)?.action === 'end';
}
