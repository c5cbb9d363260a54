import type {DocumentSnapshot, Firestore} from 'firebase-admin/firestore';
import {isHoldingBike} from '../../../domain/ride/rideState';
import type {Bike} from '../../../domain/schemas/fleet';
import type {Transaction} from '../core/transaction';
import {getRideRef, getRidesRef} from '../data/rides';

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
