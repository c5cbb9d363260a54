// Adds facts to a ride. The server applies each event on receipt, and the app applies
// its queued events to the server's last ride. The rule numbers are those of docs/rides.md.
import {clamp, sortBy} from 'es-toolkit';
import {COMMAND_LIFETIME_MS} from '../lock/lockProtocol';
import type {
  LockAcknowledgement,
  LockError,
  LockRefusal,
  LockReply,
} from '../schemas/lock';
import type {Ride, RideCommand, RideEvent, RiderReport} from '../schemas/ride';
import {MINUTE_MS} from '../time';
import {applyEndDetails, getLockPosition, MAX_FIX_AGE_MS} from './rideEnd';
import {
  getClosingSequenceNumber,
  isLockOpen,
  isOpeningAction,
  isReleasingAction,
} from './rideState';
import {
  convertLockTime,
  deriveTimeline,
  getLastOpenInterval,
  isFreeCancellation,
  stopMeter,
} from './rideTimeline';
import {getIdleTime} from './rideTimeouts';

/** What the lock does within this time of a report is its answer to that report. */
const MAX_REPORT_DELAY_MS = MINUTE_MS;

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
          resolveUnansweredCommand(loggedRide),
          acknowledgement,
          endDetails,
        ),
      );
    }
    case 'unanswered_command':
      return deriveTimeline(
        resolveUnansweredCommand({...ride, unansweredCommand: event.command}),
      );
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
    // A rider who repeats a command after its reply was lost may have left the bike.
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

/** Rule 1: a lock in motion disproves a report, unless someone else can have taken the bike since. */
export function isReportDisproved(
  {reportedAt}: RiderReport,
  reply: LockReply | null,
  receivedAt: number,
): boolean {
  const delayMs = receivedAt - (reportedAt ?? receivedAt);
  return reply?.error === 'in_motion' && delayMs <= MAX_REPORT_DELAY_MS;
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

/** Applies the `endDetails` of `unansweredCommand` if the log shows that it ran when it was sent. */
function resolveUnansweredCommand(ride: Ride): Ride {
  const command = ride.unansweredCommand;
  const entry = ride.log.find(
    ({sequenceNumber}) =>
      sequenceNumber - 1 === command?.expectedSequenceNumber,
  );
  if (!command || !entry) {
    return ride;
  }
  const sentAt = command.expiresAt - COMMAND_LIFETIME_MS;
  const hasRun =
    entry.action === command.action &&
    Math.abs(entry.lockTimeMs - sentAt) <= MAX_FIX_AGE_MS;
  return applyEndDetails(
    {...ride, unansweredCommand: null},
    entry,
    hasRun ? command.endDetails : null,
  );
}

function applyRefusal(
  ride: Ride,
  refusal: LockRefusal,
  receivedAt: number,
): Ride {
  const {sequenceNumber, lockTimeMs, position} = refusal;
  if (sequenceNumber !== ride.sequenceNumber) {
    return ride;
  }
  return isJam(refusal)
    ? {
        ...ride,
        jammedAt:
          ride.jammedAt ?? convertLockTime(ride, {lockTimeMs, receivedAt}),
        lockPosition: getLockPosition(ride, position),
      }
    : {
        ...ride,
        failureReason: ride.failureReason ?? getUnlockFailureReason(refusal),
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

function applyCancellation(ride: Ride): Ride {
  if (hasRiderEnded(ride)) {
    return ride;
  }
  const cancelledRide = {
    ...ride,
    failureReason: ride.failureReason ?? 'cancelled',
  };
  if (ride.startedAt === null || isFreeCancellation(cancelledRide)) {
    return deriveTimeline(cancelledRide);
  }
  return ride.jammedAt === null
    ? ride
    : stopMeter(ride, ride.jammedAt, 'stuck_lock');
}

/** Rules 1 and 2. The lock has been commanded to close, and `ride` includes its reply. */
function applyStuckLockReport(
  ride: Ride,
  report: Extract<RideEvent, {kind: 'stuck_lock'}>,
  receivedAt: number,
): Ride {
  const isSettledByRider = ride.state === 'ended' && hasRiderEnded(ride);
  if (
    ride.startedAt === null ||
    ride.failureReason !== null ||
    isSettledByRider
  ) {
    return ride;
  }
  const {openedAt, closedAt} = getLastOpenInterval(ride);
  const reportedAt = clamp(report.reportedAt, openedAt, receivedAt);
  const reason = closedAt === null ? 'stuck_lock' : 'locked';
  const sequenceNumber = getClosingSequenceNumber(ride);
  const endedRide = applyEndDetails(
    ride,
    {action: 'end', sequenceNumber},
    report.endDetails,
  );

  const answeredAt = Math.min(ride.jammedAt ?? Infinity, closedAt ?? Infinity);
  const isConfirmed = answeredAt <= reportedAt + MAX_REPORT_DELAY_MS;
  if (isConfirmed && ride.state !== 'paused') {
    return deriveTimeline(stopMeter(endedRide, reportedAt, reason));
  }
  if (!isConfirmed && ride.reportAllowance !== null) {
    return stopMeter(
      {...endedRide, reportAllowance: 'used'},
      reportedAt,
      reason,
    );
  }
  if (isLockOpen(ride)) {
    return ride.jammedAt === null
      ? ride
      : stopMeter(endedRide, ride.jammedAt, reason);
  }
  const action = ride.state === 'paused' ? 'pause' : 'end';
  return deriveTimeline(
    applyEndDetails(ride, {action, sequenceNumber}, report.endDetails),
  );
}

function hasRiderEnded({endReason}: Ride): boolean {
  return endReason === 'locked' || endReason === 'stuck_lock';
}
