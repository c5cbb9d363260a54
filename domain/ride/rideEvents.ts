// Adds facts to a ride. The server applies each event on receipt, and the app applies
// its queued events to the server's last ride.
import {sortBy, unionBy} from 'es-toolkit';
import {COMMAND_LIFETIME_MS} from '../lock/lockProtocol';
import type {
  LockAcknowledgement,
  LockError,
  LockRefusal,
  LockReply,
} from '../schemas/lock';
import type {Ride, RideCommand, RideEvent} from '../schemas/ride';
import {applyEndDetails, getLockPosition, MAX_FIX_AGE_MS} from './rideEnd';
import {applyCancellation, applyStuckLockReport} from './riderReports';
import {
  getClosingSequenceNumber,
  isLockOpen,
  isOpeningAction,
  isReleasingAction,
} from './rideState';
import {convertLockTime, deriveTimeline} from './rideTimeline';
import {getIdleTime} from './rideTimeouts';

/** Bounds the size of the ride document. */
const MAX_UNANSWERED_COMMAND_COUNT = 20;

const UNLOCK_FAILURE_REASONS: Partial<
  Record<LockError, Ride['failureReason']>
> = {
  token_expired: 'token_expired',
  invalid_state: 'lock_did_not_open',
  mechanism_fault: 'lock_did_not_open',
};

/** Idempotent. `event` has been verified. */
export function applyRideEvent(
  ride: Ride,
  event: RideEvent,
  receivedAt: number,
): Ride {
  switch (event.kind) {
    case 'acknowledgement': {
      const {acknowledgement, endDetails} = event;
      const loggedRide = addLogEntry(ride, acknowledgement, receivedAt);
      return deriveTimeline(
        applyEndDetails(
          resolveUnansweredCommands(loggedRide),
          acknowledgement,
          endDetails,
        ),
      );
    }
    case 'unanswered_command':
      return deriveTimeline(resolveUnansweredCommands(ride, [event.command]));
    case 'refusal':
      return deriveTimeline(applyRefusal(ride, event.refusal, receivedAt));
    case 'fault_report':
      return deriveTimeline({
        ...ride,
        faultCategory: ride.faultCategory ?? event.category,
      });
    case 'cancellation':
      return applyCancellation(ride);
    case 'stuck_lock':
      return applyStuckLockReport(ride, event, receivedAt);
  }
}

/** The signed facts in `reply`, with the `endDetails` of `command` on its acknowledgement. */
export function getReplyEvents(
  {acknowledgements, refusal, lockTimeMs}: LockReply,
  command: RideCommand | null,
): RideEvent[] {
  const events = acknowledgements.map((acknowledgement): RideEvent => {
    const endDetails =
      command?.action === acknowledgement.action ? command.endDetails : null;
    // A command that is repeated after a lost reply can carry a position away from the bike.
    const isFixOutdated =
      lockTimeMs - acknowledgement.lockTimeMs > MAX_FIX_AGE_MS;
    return {
      kind: 'acknowledgement',
      acknowledgement,
      endDetails:
        endDetails && isFixOutdated
          ? {...endDetails, position: null}
          : endDetails,
    };
  });
  const isRefusalRelevant =
    refusal && (isJam(refusal) || getUnlockFailureReason(refusal));
  return isRefusalRelevant ? [...events, {kind: 'refusal', refusal}] : events;
}

function addLogEntry(
  ride: Ride,
  {
    action,
    sequenceNumber,
    lockTimeMs,
    transport,
    position,
  }: LockAcknowledgement,
  receivedAt: number,
): Ride {
  if (ride.log.some(entry => entry.sequenceNumber === sequenceNumber)) {
    return ride;
  }
  const entry = {action, sequenceNumber, lockTimeMs, transport, receivedAt};
  const unlockMethod =
    action === 'unlock' && transport !== 'manual'
      ? transport
      : ride.unlockMethod;
  if (sequenceNumber < ride.sequenceNumber) {
    const log = sortBy(
      [...ride.log, {...entry, idleAt: null}],
      ['sequenceNumber'],
    );
    return {...ride, log, unlockMethod};
  }
  return {
    ...ride,
    log: [...ride.log, {...entry, idleAt: getIdleTime(ride)}],
    sequenceNumber,
    unlockMethod,
    isLockReleased: ride.isLockReleased || isReleasingAction(action),
    failureReason:
      ride.failureReason ?? (action === 'cancel' ? 'cancelled' : null),
    lockPosition: getLockPosition(ride, position),
    standstill: null,
    hasTimeoutWarning: false,
    ...(isOpeningAction(action) && {
      lockPosition: null,
      phonePosition: null,
      jammedAt: null,
    }),
  };
}

/** Applies the `endDetails` of each command that the log shows at its send time, and stores the undecided ones. */
function resolveUnansweredCommands(
  ride: Ride,
  newCommands: RideCommand[] = [],
): Ride {
  const commands = unionBy(
    ride.unansweredCommands,
    newCommands,
    ({action, expiresAt}) => `${action} ${expiresAt}`,
  );
  const unansweredCommands = commands
    .filter(command => command.expectedSequenceNumber >= ride.sequenceNumber)
    .slice(-MAX_UNANSWERED_COMMAND_COUNT);
  let nextRide = {...ride, unansweredCommands};
  for (const command of commands) {
    const sentAt = command.expiresAt - COMMAND_LIFETIME_MS;
    const entry = ride.log.find(
      ({action, sequenceNumber, lockTimeMs}) =>
        action === command.action &&
        sequenceNumber === command.expectedSequenceNumber + 1 &&
        Math.abs(lockTimeMs - sentAt) <= MAX_FIX_AGE_MS,
    );
    if (entry) {
      nextRide = applyEndDetails(nextRide, entry, command.endDetails);
    }
  }
  return nextRide;
}

function applyRefusal(
  ride: Ride,
  refusal: LockRefusal,
  receivedAt: number,
): Ride {
  const {sequenceNumber, lockTimeMs, position} = refusal;
  if (!isJam(refusal)) {
    const failureReason = ride.failureReason ?? getUnlockFailureReason(refusal);
    return sequenceNumber === ride.sequenceNumber
      ? {...ride, failureReason}
      : ride;
  }
  // A jam of the last open interval counts even if it syncs after the lock has closed.
  if (sequenceNumber + 1 !== getClosingSequenceNumber(ride)) {
    return ride;
  }
  const log = ride.log.filter(entry => entry.sequenceNumber <= sequenceNumber);
  const jammedAt = convertLockTime({...ride, log}, {lockTimeMs, receivedAt});
  return {
    ...ride,
    jammedAt: Math.min(jammedAt, ride.jammedAt ?? Infinity),
    lockPosition: getLockPosition(ride, isLockOpen(ride) ? position : null),
  };
}

function isJam({action, error}: LockRefusal): boolean {
  return error === 'mechanism_fault' && !isOpeningAction(action);
}

function getUnlockFailureReason({action, error, sequenceNumber}: LockRefusal) {
  return action === 'unlock' && sequenceNumber === 0
    ? (UNLOCK_FAILURE_REASONS[error] ?? null)
    : null;
}
