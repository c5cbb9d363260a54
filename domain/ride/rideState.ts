import {getPausedMs} from '../billing/rideCost';
import type {LockAcknowledgement, RideAction} from '../schemas/lock';
import type {ReviewReason, Ride, RideEvent} from '../schemas/ride';
import {DAY_MS, SECOND_MS} from '../time';

const MAX_PAUSE_MS = DAY_MS;

export type RideEventAction = RideAction | 'report_fault';

const ACTIONS_BY_STATE: Record<Ride['state'], RideEventAction[]> = {
  unlocking: ['unlock', 'cancel'],
  active: ['pause', 'end'],
  paused: ['resume', 'end'],
  ending: [],
  ended: [],
  failed: [],
};

export function canPerformAction(ride: Ride, action: RideEventAction): boolean {
  return ACTIONS_BY_STATE[ride.state].includes(action);
}

export function isRideOpen(ride: Pick<Ride, 'state'>): boolean {
  return ACTIONS_BY_STATE[ride.state].length > 0;
}

/** A ride holds its bike until the lock is idle, or until a stuck lock hands it to the operator. */
export function isHoldingBike(ride: Ride): boolean {
  return !ride.isLockReleased && ride.endReason !== 'stuck_lock';
}

export function isSettlementDue(ride: Ride): boolean {
  return ride.state === 'ending' && !ride.isSettlementHeld;
}

export function getEventAction(event: RideEvent): RideEventAction {
  switch (event.kind) {
    case 'acknowledgement':
      return event.acknowledgement.action;
    case 'cancellation':
      return 'cancel';
    case 'stuck_lock':
      return 'end';
    case 'fault_report':
      return 'report_fault';
  }
}

/** Returns `ride` itself when `event` is a duplicate or does not apply to it. */
export function applyRideEvent(ride: Ride, event: RideEvent): Ride {
  if (event.kind === 'acknowledgement') {
    return applyAcknowledgement(ride, event.acknowledgement);
  }
  if (event.kind === 'fault_report') {
    return ride.faultWaiver === null || ride.faultCategory !== null
      ? ride
      : {...ride, faultCategory: event.category};
  }
  if (!canPerformAction(ride, getEventAction(event))) {
    return ride;
  }
  return event.kind === 'cancellation'
    ? {...ride, state: 'failed', failureReason: event.reason}
    : stopMeter(ride, event.reportedAt, 'stuck_lock');
}

/** The time of the lock's last acknowledgement of an open ride; 0 before the first. */
export function getLastLockTimeMs({startedAt, pauses}: Ride): number {
  const lastPause = pauses.at(-1);
  return lastPause?.endedAt ?? lastPause?.startedAt ?? startedAt ?? 0;
}

/** The meter never stops before the last time that the lock acknowledged. */
export function stopMeter(
  ride: Ride,
  instantMs: number,
  endReason: Ride['endReason'],
): Ride {
  const endedAt = Math.max(instantMs, getLastLockTimeMs(ride));
  return {...endPause(ride, endedAt), state: 'ending', endedAt, endReason};
}

/**
 * Stops the meter at a signed `end` whose earlier acknowledgements are missing.
 * Settlement waits for them or for the operator.
 */
export function endAfterLogGap(ride: Ride, endedAt: number): Ride {
  if (!isRideOpen(ride)) {
    return ride;
  }
  const latestUnlockTime = Math.min(ride.unlockTokenExpiresAt, endedAt);
  return markForReview(
    {
      ...ride,
      state: 'ending',
      startedAt: ride.startedAt ?? latestUnlockTime,
      endedAt,
      endReason: 'locked',
      isSettlementHeld: true,
    },
    'incomplete_lock_log',
  );
}

export function markForReview(ride: Ride, ...reasons: ReviewReason[]): Ride {
  const newReasons = reasons.filter(
    reason => !ride.reviewReasons.includes(reason),
  );
  return {
    ...ride,
    reviewReasons: [...ride.reviewReasons, ...newReasons],
    needsReview: ride.needsReview || newReasons.length > 0,
  };
}

/** When the current pause ends the ride. A booked bike may stay paused for its whole window. */
export function getPauseDeadline(ride: Ride): number | null {
  const pause = ride.pauses.at(-1);
  if (ride.state !== 'paused' || !pause) {
    return null;
  }
  return Math.max(pause.startedAt, ride.bookingWindowEnd ?? 0) + MAX_PAUSE_MS;
}

function applyAcknowledgement(
  ride: Ride,
  acknowledgement: LockAcknowledgement,
): Ride {
  const {rideId, action, sequenceNumber, position} = acknowledgement;
  if (rideId !== ride.id || sequenceNumber !== ride.sequenceNumber + 1) {
    return ride;
  }
  const isLockReleased = action === 'end' || action === 'cancel';
  const endPosition = (action === 'end' && position) || ride.endPosition;
  const acknowledgedRide = {
    ...ride,
    sequenceNumber,
    isLockReleased,
    endPosition,
  };
  if (canPerformAction(ride, action)) {
    return applyLockAction(acknowledgedRide, acknowledgement);
  }
  if (
    ride.isSettlementHeld &&
    ride.reviewReasons.includes('incomplete_lock_log')
  ) {
    const nextRide = recordTimeline(acknowledgedRide, acknowledgement);
    return action === 'end' ? clearLogGap(nextRide) : nextRide;
  }
  // The operator needs the timeline to bill a ride that was taken after its cancellation.
  if (ride.state === 'failed' && action !== 'cancel') {
    return markForReview(
      recordTimeline(acknowledgedRide, acknowledgement),
      'opened_after_failure',
    );
  }
  // The ride closed without its lock, and its bill does not change.
  return isLockReleased
    ? acknowledgedRide
    : markForReview(acknowledgedRide, 'lock_used_after_end');
}

/** Applies the times of `acknowledgement` and keeps the ride's state. */
function recordTimeline(
  ride: Ride,
  acknowledgement: LockAcknowledgement,
): Ride {
  const {startedAt, endedAt, pauses, pausedSeconds} = applyLockAction(
    ride,
    acknowledgement,
  );
  return {...ride, startedAt, endedAt, pauses, pausedSeconds};
}

function clearLogGap(ride: Ride): Ride {
  const reviewReasons = ride.reviewReasons.filter(
    reason => reason !== 'incomplete_lock_log',
  );
  const needsReview = reviewReasons.length > 0;
  return {...ride, reviewReasons, needsReview, isSettlementHeld: false};
}

function applyLockAction(
  ride: Ride,
  {action, lockTimeMs, transport}: LockAcknowledgement,
): Ride {
  switch (action) {
    case 'unlock':
      return {
        ...ride,
        state: 'active',
        startedAt: lockTimeMs,
        unlockMethod: transport,
      };
    case 'pause':
      return {
        ...ride,
        state: 'paused',
        pauses: [...ride.pauses, {startedAt: lockTimeMs, endedAt: null}],
      };
    case 'resume':
      return {...endPause(ride, lockTimeMs), state: 'active'};
    case 'end':
      return stopMeter(ride, lockTimeMs, 'locked');
    case 'cancel':
      // The server cancels a ride that is still unlocking only after its token expires.
      return {...ride, state: 'failed', failureReason: 'token_expired'};
  }
}

function endPause(ride: Ride, endedAt: number): Ride {
  const pauses = ride.pauses.map(pause => ({
    ...pause,
    endedAt: pause.endedAt ?? endedAt,
  }));
  const pausedMs = getPausedMs({startedAt: 0, endedAt, pauses});
  return {
    ...ride,
    pauses,
    pausedSeconds: Math.round(pausedMs / SECOND_MS),
    hasPauseWarning: false,
  };
}

/** True from the moment the lock opens until the ride ends. */
export function isRideUnderway(ride: Pick<Ride, 'state'> | null): boolean {
  return ride?.state === 'active' || ride?.state === 'paused';
}
