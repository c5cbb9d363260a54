import type {Firestore} from 'firebase-admin/firestore';
import {isDeepStrictEqual} from 'node:util';
import {getRideBikeState} from '../../../domain/ride/rideBikeState';
import {isHoldingBike} from '../../../domain/ride/rideState';
import type {Bike} from '../../../domain/schemas/fleet';
import type {Ride} from '../../../domain/schemas/ride';
import type {Transaction} from '../core/transaction';
import {getLenientBikeRef} from '../data/fleets';
import {isLatestRideOnBike} from './bikeClaims';

/** Null when an operator has deleted the bike, or a newer ride has claimed it. */
export async function loadRideBike(
  transaction: Transaction,
  firestore: Firestore,
  ride: Ride,
) {
  const [bikeSnapshot, isLatestRide] = await Promise.all([
    transaction.get(getLenientBikeRef(firestore, ride)),
    isLatestRideOnBike(transaction, firestore, ride),
  ]);
  return isLatestRide ? (bikeSnapshot.data() ?? null) : null;
}

/** Updates `bike`, the result of `loadRideBike`, to match `nextRide`. */
export function updateRideBike(
  transaction: Transaction,
  firestore: Firestore,
  bike: Pick<Bike, 'status' | 'geohash'> | null,
  previousRide: Ride,
  nextRide: Ride,
): void {
  const bikeState = getRideBikeState(nextRide);
  if (!bike || isDeepStrictEqual(bikeState, getRideBikeState(previousRide))) {
    return;
  }
  const bikeRef = getLenientBikeRef(firestore, nextRide);
  if (isHoldingBike(previousRide)) {
    transaction.update(bikeRef, {
      ...bikeState,
      status: bike.status === 'maintenance' ? 'maintenance' : bikeState.status,
    });
    return;
  }
  // A position that is reported after the release applies only to a bike without one.
  const {lat, lng, geohash} = bikeState;
  if (bike.status === 'available' && bike.geohash === null) {
    transaction.update(bikeRef, {lat, lng, geohash});
  }
}
