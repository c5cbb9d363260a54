import type {RideAction} from './lock';
import type {LogEntry, Ride} from './ride';

type StoredRide = Ride & Record<string, unknown>;

/** Release 1.0.0 stored a ride's times and no `log`. Any other ride is returned unchanged. */
export function upgradeVersion1Ride(ride: StoredRide): Ride {
  const {sequenceNumber, endedAt, endReason, isSettlementHeld} = ride;
  if (ride.log.length > 0 || (sequenceNumber === 0 && endedAt === null)) {
    return ride;
  }
  const isCancelled =
    (ride.state === 'failed' && ride.startedAt !== null) ||
    (isSettlementHeld === true && endReason === 'cancelled');
  return {
    ...ride,
    log: rebuildLog(ride),
    meterStop:
      endedAt === null
        ? null
        : {
            stoppedAt: estimateServerTime(ride, endedAt),
            reason: endReason ?? 'locked',
          },
    hasTimeoutWarning: ride.hasPauseWarning === true,
    // With a null `confirmedFeeCents`, `applyStuckLockReport` would change a settled ride.
    ...(ride.state === 'ended' && {confirmedFeeCents: ride.chargedFeeCents}),
    ...(isCancelled && {failureReason: 'cancelled', reportAllowance: 'used'}),
    // A held ride has no `reconcileAt`; `reconcileRides` finds it by `isSettlementHeld`.
    ...(isSettlementHeld === true && {isSettlementHeld: false, reconcileAt: 0}),
  };
}

function rebuildLog(ride: Ride): LogEntry[] {
  const {createdAt, startedAt, endedAt, sequenceNumber} = ride;
  const actions: [RideAction, number | null][] = [['unlock', startedAt]];
  for (const pause of ride.pauses) {
    actions.push(['pause', pause.startedAt], ['resume', pause.endedAt]);
  }
  if (ride.isLockReleased) {
    actions[sequenceNumber - 1] = [
      startedAt === null ? 'cancel' : 'end',
      endedAt,
    ];
  }
  return actions.slice(0, sequenceNumber).map(([action, timeMs], index) => ({
    action,
    sequenceNumber: index + 1,
    lockTimeMs: timeMs ?? createdAt,
    transport: (index === 0 && ride.unlockMethod) || 'network',
    receivedAt: estimateServerTime(ride, timeMs ?? createdAt),
    idleAt: null,
  }));
}

/** A `lockTimeMs` before `createdAt` is from a slow clock. A later one may follow its correction, and is kept. */
function estimateServerTime({createdAt, startedAt}: Ride, lockTimeMs: number) {
  return lockTimeMs < createdAt
    ? createdAt + lockTimeMs - (startedAt ?? lockTimeMs)
    : lockTimeMs;
}
