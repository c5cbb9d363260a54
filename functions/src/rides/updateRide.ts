import {isDeepStrictEqual} from 'node:util';
import {getEarliestSettlementTime} from '../../../domain/ride/faultWaiver';
import {
  isHoldingBike,
  isRideOpen,
  isRideUnderway,
  isSettlementDue,
} from '../../../domain/ride/rideState';
import type {Ride} from '../../../domain/schemas/ride';
import {MINUTE_MS} from '../../../domain/time';
import type {Dependencies} from '../core/dependencies';
import {loadRequiredDocument} from '../core/firestore';
import {runTransaction} from '../core/transaction';
import {getRideRef} from '../data/rides';
import {closeRide} from './closeRide';
import {recordFaultReport} from './recordFaultReport';
import {updateRideBike} from './updateRideBike';

const OPEN_RIDE_INTERVAL_MS = 5 * MINUTE_MS;
const RETRY_INTERVAL_MS = MINUTE_MS;

/**
 * Stores `getNextRide(ride)`, with every write that follows from the change, in one
 * transaction. An unchanged ride is written only to reschedule it when it is due.
 */
export function updateRide(
  dependencies: Dependencies,
  rideId: string,
  getNextRide: (ride: Ride) => Ride,
): Promise<Ride> {
  const {firestore, getCurrentTimeMs} = dependencies;
  const rideRef = getRideRef(firestore, rideId);
  return runTransaction(firestore, async transaction => {
    const ride = await loadRequiredDocument(rideRef, transaction);
    const changedRide = getNextRide(ride);
    const nowMs = getCurrentTimeMs();
    const isDue = ride.reconcileAt !== null && ride.reconcileAt <= nowMs;
    if (isDeepStrictEqual(changedRide, ride) && !isDue) {
      return ride;
    }

    const nextRide = createRevision(changedRide, nowMs);
    const isClosing = isRideOpen(ride) && !isRideOpen(nextRide);
    await Promise.all([
      updateRideBike(transaction, firestore, ride, nextRide),
      isClosing ? closeRide(transaction, dependencies, nextRide) : null,
      recordFaultReport(transaction, dependencies, ride, nextRide),
    ]);
    transaction.set(rideRef, nextRide);
    return nextRide;
  });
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
  if (ride.state === 'unlocking' && nowMs < ride.unlockTokenExpiresAt) {
    return ride.unlockTokenExpiresAt;
  }
  if (isRideUnderway(ride)) {
    return nowMs + OPEN_RIDE_INTERVAL_MS;
  }
  const hasPendingWork = isHoldingBike(ride) || isSettlementDue(ride);
  return hasPendingWork
    ? Math.max(nowMs + RETRY_INTERVAL_MS, getEarliestSettlementTime(ride))
    : null;
}
