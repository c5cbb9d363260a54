import type {RideAction} from '../schemas/lock';
import type {Ride} from '../schemas/ride';

const ACTIONS_BY_STATE: Record<Ride['state'], RideAction[]> = {
  unlocking: ['unlock', 'cancel'],
  active: ['pause', 'end'],
  paused: ['resume', 'end'],
  ending: [],
  ended: [],
  failed: [],
};

export function canPerformAction(ride: Ride, action: RideAction): boolean {
  return ACTIONS_BY_STATE[ride.state].includes(action);
}

export function isRideOpen(ride: Pick<Ride, 'state'>): boolean {
  return ACTIONS_BY_STATE[ride.state].length > 0;
}

/** True from the moment the lock opens until the ride ends. */
export function isRideUnderway(ride: Pick<Ride, 'state'> | null): boolean {
  return ride?.state === 'active' || ride?.state === 'paused';
}

/** A ride holds its bike until the lock is idle, or until `stuck_lock` puts the bike in maintenance. */
export function isHoldingBike(ride: Ride): boolean {
  return !ride.isLockReleased && ride.meterStop?.reason !== 'stuck_lock';
}

export function isOpeningAction(action: RideAction | undefined): boolean {
  return action === 'unlock' || action === 'resume';
}

export function isReleasingAction(action: RideAction): boolean {
  return action === 'end' || action === 'cancel';
}

/** According to `log`. A lock can stay open after its ride has ended or failed. */
export function isLockOpen({log, isLockReleased}: Ride): boolean {
  return !isLockReleased && isOpeningAction(log.at(-1)?.action);
}

/** The sequence number of the entry that closed, or will close, the lock after it last opened. */
export function getClosingSequenceNumber({log}: Ride): number {
  const openings = log.filter(({action}) => isOpeningAction(action));
  return (openings.at(-1)?.sequenceNumber ?? 0) + 1;
}

/** The number of entries before the first gap in `log`. */
export function getContiguousEntryCount({log}: Ride): number {
  return log.filter((entry, index) => entry.sequenceNumber === index + 1)
    .length;
}

export function hasLogGap(ride: Ride): boolean {
  return getContiguousEntryCount(ride) < ride.log.length;
}

/** The time of the last unlock, pause or resume; `createdAt` before the first. */
export function getLastActionTime({
  createdAt,
  startedAt,
  pauses,
}: Ride): number {
  const lastPause = pauses.at(-1);
  return lastPause?.endedAt ?? lastPause?.startedAt ?? startedAt ?? createdAt;
}
