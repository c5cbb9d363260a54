// The server's automatic actions: rules 5 and 6 and the safety rule of docs/rides.md.
import {clamp} from 'es-toolkit';
import {getDistance} from 'geolib';
import type {LockReply, RideAction} from '../schemas/lock';
import type {Ride} from '../schemas/ride';
import {DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS} from '../time';
import {getLockPosition} from './rideEnd';
import {getFirstUncoveredTime} from './rideMeter';
import {
  getLastActionTime,
  hasLogGap,
  isLockOpen,
  isRideOpen,
  isRideUnderway,
} from './rideState';
import {deriveTimeline, stopMeter} from './rideTimeline';

const IDLE_RADIUS_METERS = 50;
const IDLE_DELAY_MS = 30 * MINUTE_MS;
const INACTIVITY_WARNING_DELAY_MS = 2 * HOUR_MS;
const TIMEOUT_MS = DAY_MS;
const PAUSE_WARNING_LEAD_MS = HOUR_MS;
/** One hour less than the 24-hour settlement deadline. */
const MAX_LOG_GAP_WAIT_MS = 23 * HOUR_MS;
const MAX_REPLY_LATENCY_MS = 10 * SECOND_MS;
const POLL_INTERVAL_MS = 5 * MINUTE_MS;
const MAX_BACKOFF_MS = 6 * HOUR_MS;

/** Records whether the lock moves. The acknowledgements of `reply` are already applied. */
export function applyLockStatus(
  ride: Ride,
  reply: LockReply,
  nowMs: number,
): Ride {
  if (!isLockOpen(ride)) {
    return {...ride, standstill: null, lockReadAt: nowMs};
  }
  const position = getLockPosition(ride, reply.position);
  const lagMs = nowMs - reply.lockTimeMs;
  const lockClockLagMs =
    ride.lockClockLagMs ?? (lagMs > MAX_REPLY_LATENCY_MS ? lagMs : 0);
  return deriveTimeline({
    ...ride,
    standstill: getStandstill(ride, {...reply, position}, nowMs),
    lockReadAt: nowMs,
    lockClockLagMs,
    // The operator needs the position of a lock that is open after its ride.
    lockPosition: ride.lockPosition ?? (isRideOpen(ride) ? null : position),
  });
}

/** The instant at which billing stopped; null until a lock reply shows that the ride is idle. */
export function getIdleTime(ride: Ride): number | null {
  const {standstill, lockReadAt} = ride;
  if (standstill === null || lockReadAt === null) {
    return null;
  }
  const idleAt = getFirstUncoveredTime(
    ride,
    standstill.startedAt + IDLE_DELAY_MS,
  );
  return idleAt <= lockReadAt ? idleAt : null;
}

export function isPausedWhileIdle({state, log}: Ride): boolean {
  return state === 'paused' && log.at(-1)?.idleAt !== null;
}

/** When the ride ends unless the rider acts. Booked time does not count. */
export function getTimeoutDeadline(ride: Ride): number {
  const uncoveredAt = getFirstUncoveredTime(ride, getLastActionTime(ride));
  return getFirstUncoveredTime(ride, uncoveredAt + TIMEOUT_MS);
}

export function applyTimeouts(ride: Ride, nowMs: number): Ride {
  if (ride.endedAt !== null || ride.isLockReleased) {
    return ride;
  }
  const deadline = getTimeoutDeadline(ride);
  if (ride.startedAt === null) {
    const hasExpired =
      (ride.lockReadAt ?? 0) >= ride.unlockTokenExpiresAt || nowMs >= deadline;
    return hasExpired
      ? deriveTimeline({
          ...ride,
          failureReason: ride.failureReason ?? 'token_expired',
        })
      : ride;
  }
  if (nowMs < deadline) {
    const isWarningDue = isRideUnderway(ride) && nowMs >= getWarningTime(ride);
    return isWarningDue ? {...ride, hasTimeoutWarning: true} : ride;
  }
  if (!isLockOpen(ride)) {
    return stopMeter(ride, deadline, 'pause_timeout');
  }
  // The rider may have closed the lock offline at any time after it was last read.
  const lastOpenAt = Math.max(getLastActionTime(ride), ride.lockReadAt ?? 0);
  const stoppedAt = Math.min(deadline, getIdleTime(ride) ?? lastOpenAt);
  return stopMeter(ride, stoppedAt, 'inactivity_timeout');
}

/** Closes an open lock only when `reply.isStationary` is true. */
export function getUnpromptedAction(
  ride: Ride,
  {isStationary}: LockReply,
): RideAction | null {
  if (ride.isLockReleased || (isLockOpen(ride) && isStationary !== true)) {
    return null;
  }
  if (isRideOpen(ride)) {
    return getIdleTime(ride) === null ? null : 'pause';
  }
  return ride.sequenceNumber === 0 ? 'cancel' : 'end';
}

/** For an idle ride whose lock the server may not, or could not, close. */
export function stopIdleMeter(ride: Ride): Ride {
  const idleAt = getIdleTime(ride);
  return idleAt === null || ride.endedAt !== null
    ? ride
    : stopMeter(ride, idleAt, 'idle');
}

export function needsLockRead(ride: Ride): boolean {
  return !ride.isLockReleased || (ride.state === 'ending' && hasLogGap(ride));
}

export function isSettlementDue(ride: Ride, nowMs: number): boolean {
  return ride.state === 'ending' && nowMs >= getSettlementTime(ride);
}

/** `ride` as it is stored after a change at `nowMs`. */
export function createRevision(ride: Ride, nowMs: number): Ride {
  return {
    ...ride,
    revision: ride.revision + 1,
    reconcileAt: getReconcileTime(ride, nowMs),
  };
}

function getReconcileTime(ride: Ride, nowMs: number): number | null {
  const {state, createdAt, endedAt, unlockTokenExpiresAt} = ride;
  if (isRideUnderway(ride)) {
    return nowMs + POLL_INTERVAL_MS;
  }
  if (state === 'unlocking' && nowMs < unlockTokenExpiresAt) {
    return unlockTokenExpiresAt;
  }
  const ageMs = nowMs - (endedAt ?? createdAt);
  const retryAt =
    nowMs + clamp(Math.round(ageMs / 4), MINUTE_MS, MAX_BACKOFF_MS);
  if (state === 'ending') {
    return clamp(getSettlementTime(ride), nowMs + MINUTE_MS, retryAt);
  }
  return ride.isLockReleased ? null : retryAt;
}

function getStandstill(
  ride: Ride,
  {isStationary, stationaryMs, position}: LockReply,
  nowMs: number,
): Ride['standstill'] {
  const {standstill} = ride;
  if (isStationary === false || (isStationary === null && !position)) {
    return null;
  }
  // Without a position, only `stationaryMs` reveals movement between two reads.
  if (!standstill || (!position && stationaryMs > 0)) {
    const startedAt = Math.max(getLastActionTime(ride), nowMs - stationaryMs);
    return {startedAt, position};
  }
  const origin = standstill.position ?? position;
  return origin &&
    position &&
    getDistance(origin, position) > IDLE_RADIUS_METERS
    ? {startedAt: nowMs, position}
    : {...standstill, position: origin};
}

function getWarningTime(ride: Ride): number {
  return ride.state === 'paused'
    ? getTimeoutDeadline(ride) - PAUSE_WARNING_LEAD_MS
    : getFirstUncoveredTime(
        ride,
        getLastActionTime(ride) + INACTIVITY_WARNING_DELAY_MS,
      );
}

function getSettlementTime(ride: Ride): number {
  return hasLogGap(ride) ? (ride.endedAt ?? 0) + MAX_LOG_GAP_WAIT_MS : 0;
}
