import type {Firestore} from 'firebase-admin/firestore';
import {isDeepStrictEqual} from 'node:util';
import {getRideBikeState} from '../../../domain/ride/rideBikeState';
import {isHoldingBike} from '../../../domain/ride/rideState';
import type {Ride} from '../../../domain/schemas/ride';
import type {Transaction} from '../core/transaction';
import {getLenientBikeRef} from '../data/fleets';
import {isLatestRideOnBike} from './bikeClaims';

/** Updates the bike to match `nextRide`, unless a newer ride has claimed it. */
export async function updateRideBike(
  transaction: Transaction,
  firestore: Firestore,
  previousRide: Ride,
  nextRide: Ride,
): Promise<void> {
  const bikeState = getRideBikeState(nextRide);
  if (isDeepStrictEqual(bikeState, getRideBikeState(previousRide))) {
    return;
  }
  const bikeRef = getLenientBikeRef(firestore, nextRide);
  const [bikeSnapshot, isLatestRide] = await Promise.all([
    transaction.get(bikeRef),
    isLatestRideOnBike(transaction, firestore, nextRide),
  ]);
  const bike = bikeSnapshot.data();
  // An operator can delete a bike during a ride.
  if (!bike || !isLatestRide) {
    return;
  }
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
