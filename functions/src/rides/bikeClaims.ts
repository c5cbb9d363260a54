import type {DocumentSnapshot, Firestore} from 'firebase-admin/firestore';
import {isBikeHeldBy} from '../../../domain/ride/reservation';
import {isHoldingBike} from '../../../domain/ride/rideState';
import type {Bike} from '../../../domain/schemas/fleet';
import type {Reservation} from '../../../domain/schemas/reservation';
import type {Dependencies} from '../core/dependencies';
import type {Transaction} from '../core/transaction';
import {canAccessFleet, getFleetsRef, getLenientBikeRef} from '../data/fleets';
import {getReservationRef, getRideRef, getRidesRef} from '../data/rides';
import {validateDocument} from '../fleets/invalidDocuments';
import {loadBike} from '../fleets/loadDocuments';

type ClaimSnapshot = DocumentSnapshot<{rideId: string}>;

/** The commit fails if another ride has claimed the bike since `claimSnapshot`. */
export function recordLatestRide(
  transaction: Transaction,
  {ref, updateTime}: ClaimSnapshot,
  rideId: string,
): void {
  if (updateTime) {
    transaction.update(ref, {rideId}, {lastUpdateTime: updateTime});
  } else {
    transaction.create(ref, {rideId});
  }
}

/** True while a ride holds the bike, whatever its `status` is. */
export async function isBikeHeldByRide(
  firestore: Firestore,
  {fleetId, id: bikeId}: Bike,
  claimSnapshot: ClaimSnapshot,
): Promise<boolean> {
  const latestRideId = claimSnapshot.data()?.rideId;
  if (latestRideId) {
    const ride = (await getRideRef(firestore, latestRideId).get()).data();
    return ride !== undefined && isHoldingBike(ride);
  }
  // Release 1.0.0 wrote no claim, and let an operator release a closed ride's bike through `status`.
  const openRides = await getRidesRef(firestore)
    .where('fleetId', '==', fleetId)
    .where('bikeId', '==', bikeId)
    .where('state', 'in', ['unlocking', 'active', 'paused'])
    .limit(1)
    .get();
  return !openRides.empty;
}

/** Deletes `reservation`, and makes its bike available if it still holds that bike. */
export async function releaseReservation(
  transaction: Transaction,
  firestore: Firestore,
  reservation: Reservation,
): Promise<void> {
  const bikeRef = getLenientBikeRef(firestore, reservation);
  const bike = (await transaction.get(bikeRef)).data();
  transaction.delete(getReservationRef(firestore, reservation.userId));
  if (bike && isBikeHeldBy(bike, reservation)) {
    transaction.update(bikeRef, {status: 'available', reservedUntil: null});
  }
}

/** False after `expiresAt`, and once the operator has changed the bike's status or revoked the fleet access. */
export async function isReservationActive(
  dependencies: Dependencies,
  reservation: Reservation,
): Promise<boolean> {
  const {firestore, getCurrentTimeMs} = dependencies;
  if (getCurrentTimeMs() >= reservation.expiresAt) {
    return false;
  }
  const [{bike}, fleetSnapshot] = await Promise.all([
    loadBike(dependencies, reservation),
    getFleetsRef(firestore).doc(reservation.fleetId).get(),
  ]);
  const fleet = await validateDocument(dependencies, fleetSnapshot);
  if (!bike || !fleet || !isBikeHeldBy(bike, reservation)) {
    return false;
  }
  return canAccessFleet(firestore, reservation.userId, fleet);
}
