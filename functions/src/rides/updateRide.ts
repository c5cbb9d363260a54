import {isEqual} from 'es-toolkit';
import {
  applyEndLocation,
  getRidePositions,
  locateBike,
} from '../../../domain/ride/rideEnd';
import {isRideOpen} from '../../../domain/ride/rideState';
import {deriveTimeline} from '../../../domain/ride/rideTimeline';
import {createRevision} from '../../../domain/ride/rideTimeouts';
import type {Ride} from '../../../domain/schemas/ride';
import {
  recordBookedRideClose,
  recordLateUnlock,
} from '../bookings/bookingRides';
import type {Dependencies} from '../core/dependencies';
import {deriveDocumentId} from '../core/firestore';
import {runTransaction, type Transaction} from '../core/transaction';
import {getOpenRideRef, getRideRef} from '../data/rides';
import {loadUserLocale} from '../data/users';
import {loadEndGeometry} from '../fleets/loadGeometry';
import {queueTicket} from '../support/tickets';
import {changeWithinAllowances} from './allowances';
import {recordBikeFault} from './bikeFaults';
import {correctSettlement} from './correctSettlement';
import {endLocationShares} from './locationShares/locationShares';
import {notifyRider} from './notifyRider';
import {mailOperator} from './operatorMail';
import {loadRideWithBike, updateRideBike} from './updateRideBike';

/**
 * Stores the result of `getNextRide`, with every write that follows from the change, in
 * one transaction. An unchanged ride is written only to reschedule it when it is due.
 */
export function updateRide(
  dependencies: Dependencies,
  knownRide: Ride,
  getNextRide: (storedRide: Ride, nowMs: number) => Ride,
): Promise<Ride> {
  const {firestore, getCurrentTimeMs} = dependencies;
  const rideRef = getRideRef(firestore, knownRide.id);
  return runTransaction(firestore, async transaction => {
    const {ride: storedRide, bike} = await loadRideWithBike(
      transaction,
      firestore,
      knownRide,
    );
    const nowMs = getCurrentTimeMs();
    let ride = await changeWithinAllowances(
      transaction,
      dependencies,
      storedRide,
      allowedRide => getNextRide(deriveTimeline(allowedRide), nowMs),
    );
    const isDue = (storedRide.reconcileAt ?? Infinity) <= nowMs;
    if (isEqual(ride, storedRide) && !isDue) {
      return storedRide;
    }

    const location = await loadEndLocation(dependencies, ride);
    ride = applyEndLocation(ride, location);
    ride = await openStuckLockTicket(transaction, dependencies, ride);
    ride = await updateBooking(transaction, dependencies, storedRide, ride);
    ride = await correctSettlement(transaction, dependencies, storedRide, ride);
    ride = await mailOperator(transaction, dependencies, ride, location);
    await Promise.all([
      notifyRider(transaction, dependencies, storedRide, ride),
      isRideOpen(storedRide) &&
        !isRideOpen(ride) &&
        closeRide(transaction, dependencies, ride),
    ]);
    updateRideBike(transaction, firestore, bike, storedRide, ride);
    // After `updateRideBike`, whose `status` it can replace.
    await recordBikeFault(transaction, dependencies, storedRide, ride);

    const nextRide = createRevision(ride, nowMs);
    transaction.set(rideRef, nextRide);
    return nextRide;
  });
}

async function loadEndLocation(dependencies: Dependencies, ride: Ride) {
  if (ride.endReason === null || ride.endPosition === null) {
    return null;
  }
  const positions = getRidePositions(ride);
  return locateBike(
    ride,
    await loadEndGeometry(dependencies, ride.fleetId, positions),
  );
}

async function openStuckLockTicket(
  transaction: Transaction,
  dependencies: Dependencies,
  ride: Ride,
): Promise<Ride> {
  if (ride.endReason !== 'stuck_lock' || ride.ticketId !== null) {
    return ride;
  }
  const ticketId = deriveDocumentId('stuckLock', ride.id);
  const {t} = await loadUserLocale(dependencies.firestore, ride.userId);
  queueTicket(transaction, dependencies, {
    id: ticketId,
    userId: ride.userId,
    subject: t('messages.support.stuckLock.subject'),
    body: t('messages.support.stuckLock.body', {bikeCode: ride.bikeCode}),
    ride,
  });
  return {...ride, ticketId};
}

async function updateBooking(
  transaction: Transaction,
  dependencies: Dependencies,
  previousRide: Ride,
  ride: Ride,
): Promise<Ride> {
  if (ride.bookingId === null || isRideOpen(ride)) {
    return ride;
  }
  if (isRideOpen(previousRide)) {
    await recordBookedRideClose(transaction, dependencies, ride);
    return ride;
  }
  const isLateUnlock =
    previousRide.startedAt === null && ride.startedAt !== null;
  const isRefunded =
    isLateUnlock &&
    !(await recordLateUnlock(transaction, dependencies, ride.bookingId));
  return isRefunded
    ? {
        ...ride,
        bookingId: null,
        bookingWindowEnd: null,
        coverage: [],
        payerUserId: ride.userId,
      }
    : ride;
}

async function closeRide(
  transaction: Transaction,
  {firestore}: Dependencies,
  {id, userId}: Ride,
): Promise<void> {
  transaction.delete(getOpenRideRef(firestore, userId));
  await endLocationShares(transaction, firestore, id);
}
