// Rules 1 and 2 of docs/rides.md. `ride` includes the lock's reply to the command that preceded the report.
import {clamp} from 'es-toolkit';
import {UNLOCK_TOKEN_LIFETIME_MS} from '../lock/lockProtocol';
import type {LockReply} from '../schemas/lock';
import type {Ride, RiderReport} from '../schemas/ride';
import {MINUTE_MS} from '../time';
import {applyEndDetails, MAX_FIX_AGE_MS} from './rideEnd';
import {getClosingSequenceNumber} from './rideState';
import {
  deriveTimeline,
  getLastOpenInterval,
  isFreeCancellation,
  stopMeter,
} from './rideTimeline';

/** Only a lock event within this time of `reportedAt` confirms or disproves a report. */
const MAX_REPORT_DELAY_MS = MINUTE_MS;

/** After `MAX_REPORT_DELAY_MS`, `in_motion` can be caused by another person. */
export function isReportDisproved(
  {reportedAt}: RiderReport,
  reply: LockReply | null,
  receivedAt: number,
): boolean {
  const delayMs = receivedAt - (reportedAt ?? receivedAt);
  return reply?.error === 'in_motion' && delayMs <= MAX_REPORT_DELAY_MS;
}

export function applyCancellation(ride: Ride): Ride {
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

export function applyStuckLockReport(
  ride: Ride,
  report: Extract<RiderReport, {kind: 'stuck_lock'}>,
  receivedAt: number,
): Ride {
  const {state, jammedAt, lockReadAt} = ride;
  // A concurrent read can settle the `end` that was sent for this report. That `end` has no `EndDetails`.
  const isSettledByRider =
    state === 'ended' && hasRiderEnded(ride) && ride.confirmedFeeCents !== null;
  if (
    ride.startedAt === null ||
    ride.failureReason !== null ||
    isSettledByRider
  ) {
    return ride;
  }
  const {openedAt, closedAt} = getLastOpenInterval(ride);
  const reportedAt = clamp(report.reportedAt, openedAt, receivedAt);
  const deadline = reportedAt + MAX_REPORT_DELAY_MS;
  const reason = closedAt === Infinity ? 'stuck_lock' : 'locked';
  // The report's fix is the bike's position unless the lock closed earlier.
  const sequenceNumber =
    closedAt >= reportedAt - MAX_FIX_AGE_MS
      ? getClosingSequenceNumber(ride)
      : ride.sequenceNumber + 1;
  const applyDetails = (action: 'pause' | 'end') =>
    deriveTimeline(
      applyEndDetails(ride, {action, sequenceNumber}, report.endDetails),
    );

  if (closedAt <= deadline && state !== 'paused') {
    return stopMeter(applyDetails('end'), reportedAt, reason);
  }
  // A reachable lock stays paused only where `getEndBlocker` refuses the end.
  if (closedAt <= deadline && (lockReadAt ?? 0) >= reportedAt) {
    return applyDetails('pause');
  }
  // The clock of a lock that accepted its unlock token can be fast by the token's lifetime.
  if (jammedAt !== null && jammedAt <= deadline + UNLOCK_TOKEN_LIFETIME_MS) {
    return stopMeter(applyDetails('end'), reportedAt, reason);
  }
  if (ride.reportAllowance !== null) {
    const stoppedRide = stopMeter(applyDetails('end'), reportedAt, reason);
    return {...stoppedRide, reportAllowance: 'used'};
  }
  if (jammedAt !== null) {
    return stopMeter(applyDetails('end'), jammedAt, reason);
  }
  return closedAt === Infinity
    ? ride
    : applyDetails(state === 'paused' ? 'pause' : 'end');
}

function hasRiderEnded({endReason}: Ride): boolean {
  return endReason === 'locked' || endReason === 'stuck_lock';
}
