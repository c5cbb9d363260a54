// Computes a ride's state and times from its facts. The rule numbers are those of docs/rides.md.
import {compact, minBy} from 'es-toolkit';
import {getPausedMs} from '../billing/rideCost';
import type {EndReason, LogEntry, Ride} from '../schemas/ride';
import {SECOND_MS} from '../time';
import {decideFaultWaiver} from './faultWaiver';
import {
  getClosingSequenceNumber,
  hasLogGap,
  isReleasingAction,
} from './rideState';

type LockTime = Pick<LogEntry, 'lockTimeMs' | 'receivedAt'>;
type TimedEntry = LogEntry & {timeMs: number};

/** Idempotent. Call it after each change of a fact. */
export function deriveTimeline(ride: Ride): Ride {
  const entries = alignTimes(ride.log, ride.createdAt, ride.lockClockLagMs).map(
    entry => ({
      ...entry,
      timeMs: Math.min(entry.timeMs, entry.idleAt ?? Infinity),
    }),
  );
  const hasOpened = entries.some(
    ({action, sequenceNumber}) => action !== 'cancel' || sequenceNumber > 1,
  );
  const startedAt = hasOpened ? (entries[0]?.timeMs ?? null) : null;
  if (startedAt === null) {
    const hasFailed = ride.failureReason !== null || ride.meterStop !== null;
    return hasFailed && ride.state !== 'ended'
      ? {...ride, state: 'failed'}
      : ride;
  }

  const stop = getEarliestStop(ride, entries);
  const endedAt = stop ? Math.max(startedAt, stop.stoppedAt) : null;
  const pauses = getPauses(entries, endedAt);
  const pausedMs = getPausedMs({
    startedAt,
    endedAt: endedAt ?? entries.at(-1)?.timeMs ?? startedAt,
    pauses,
  });
  const isFree = isFreeCancellation(ride);
  const timedRide: Ride = {
    ...ride,
    startedAt,
    endedAt,
    pauses,
    pausedSeconds: Math.round(pausedMs / SECOND_MS),
    endReason: stop && !isFree ? stop.reason : null,
    endPosition: stop
      ? (ride.lockPosition ?? ride.phonePosition ?? ride.endPosition)
      : null,
    reportAllowance: isFree ? 'used' : ride.reportAllowance,
  };
  return decideFaultWaiver({...timedRide, state: getState(timedRide)});
}

/** Stops the meter without an acknowledgement. An earlier stop stays. */
export function stopMeter(
  ride: Ride,
  stoppedAt: number,
  reason: EndReason,
): Ride {
  return ride.endedAt !== null && ride.endedAt <= stoppedAt
    ? ride
    : deriveTimeline({
        ...ride,
        meterStop: {stoppedAt, reason},
        lockPosition: ride.lockPosition ?? ride.standstill?.position ?? null,
      });
}

/** Rule 2: the lock of a cancelled ride opened, and the rider did not operate it afterwards. */
export function isFreeCancellation(ride: Ride): boolean {
  return (
    ride.failureReason === 'cancelled' &&
    ride.reportAllowance !== null &&
    ride.log[0]?.action === 'unlock' &&
    !hasLogGap(ride) &&
    !hasRiderActedAfterUnlock(ride)
  );
}

export function hasRiderActedAfterUnlock({log}: Ride): boolean {
  return log.slice(1).some(isRiderAction);
}

/** The time that an entry with `lockTime` would get if it followed the ride's log. */
export function convertLockTime(ride: Ride, lockTime: LockTime): number {
  const entries = alignTimes(
    [...ride.log, lockTime],
    ride.createdAt,
    ride.lockClockLagMs,
  );
  return entries.at(-1)?.timeMs ?? lockTime.receivedAt;
}

/** `closedAt` is Infinity while the lock is open. */
export function getLastOpenInterval(ride: Ride) {
  const closingNumber = getClosingSequenceNumber(ride);
  const entries = alignTimes(ride.log, ride.createdAt, ride.lockClockLagMs);
  const opening = entries.find(
    entry => entry.sequenceNumber === closingNumber - 1,
  );
  const closing = entries.find(entry => entry.sequenceNumber >= closingNumber);
  return {
    openedAt: opening?.timeMs ?? ride.createdAt,
    closedAt: closing?.timeMs ?? Infinity,
  };
}

/**
 * Rule 3: moves the lock's times by the shift nearest to `lagMs` that puts each between
 * `earliestMs` and its `receivedAt`. When no shift fits them all, the lock's clock has
 * stepped, and the entries after the step get a shift of their own.
 */
function alignTimes<Entry extends LockTime>(
  entries: Entry[],
  earliestMs: number,
  lagMs: number | null = null,
): (Entry & {timeMs: number})[] {
  const minShiftMs = earliestMs - (entries[0]?.lockTimeMs ?? 0);
  const stepIndex = entries.findIndex((entry, index) => {
    const previousEntry = entries[index - 1];
    return (
      previousEntry &&
      (entry.lockTimeMs < previousEntry.lockTimeMs ||
        getMaxShiftMs(entry) < minShiftMs)
    );
  });
  const run = stepIndex === -1 ? entries : entries.slice(0, stepIndex);
  const shiftMs = Math.max(
    minShiftMs,
    Math.min(lagMs ?? 0, ...run.map(getMaxShiftMs)),
  );
  const alignedRun = run.map(entry => ({
    ...entry,
    timeMs: entry.lockTimeMs + shiftMs,
  }));
  const runEndMs = alignedRun.at(-1)?.timeMs ?? earliestMs;
  return stepIndex === -1
    ? alignedRun
    : [...alignedRun, ...alignTimes(entries.slice(stepIndex), runEndMs)];
}

function getMaxShiftMs({lockTimeMs, receivedAt}: LockTime): number {
  return receivedAt - lockTimeMs;
}

function getEarliestStop({meterStop}: Ride, entries: TimedEntry[]) {
  const release = entries.find(({action}) => isReleasingAction(action));
  const lockStop: Ride['meterStop'] | undefined = release && {
    stoppedAt: release.timeMs,
    reason: release.action === 'cancel' ? 'cancelled' : 'locked',
  };
  return minBy(compact([meterStop, lockStop]), ({stoppedAt}) => stoppedAt);
}

/** Rule 6: the time across a gap in the log counts as paused. */
function getPauses(
  entries: TimedEntry[],
  endedAt: number | null,
): Ride['pauses'] {
  const lastMs = endedAt ?? Infinity;
  return entries.flatMap(({action, sequenceNumber, timeMs}, index) => {
    const nextEntry = entries[index + 1];
    const isGap = nextEntry && nextEntry.sequenceNumber > sequenceNumber + 1;
    if ((action !== 'pause' && !isGap) || timeMs > lastMs) {
      return [];
    }
    return {
      startedAt: timeMs,
      endedAt: nextEntry ? Math.min(nextEntry.timeMs, lastMs) : endedAt,
    };
  });
}

/** The server sends `end`, `cancel` and the `pause` of an idle ride, and anyone can close a lock by hand. */
function isRiderAction({action, transport, idleAt}: LogEntry): boolean {
  if (transport === 'network') {
    return action === 'resume' || (action === 'pause' && idleAt === null);
  }
  return transport === 'ble' && action !== 'cancel';
}

function getState(ride: Ride): Ride['state'] {
  if (ride.state === 'ended') {
    return 'ended';
  }
  if (ride.endReason !== null) {
    return 'ending';
  }
  // A failed ride never reopens, because its rider may have started another.
  if (ride.failureReason !== null) {
    return 'failed';
  }
  return ride.log.at(-1)?.action === 'pause' ? 'paused' : 'active';
}
