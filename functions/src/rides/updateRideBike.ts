import type {Firestore} from 'firebase-admin/firestore';
import {isDeepStrictEqual} from 'node:util';
import {getRideBikeState} from '../../../domain/ride/rideBikeState';
import {isHoldingBike} from '../../../domain/ride/rideState';
import type {Ride} from '../../../domain/schemas/ride';
import type {Transaction} from '../core/transaction';
import {getBikeRef} from '../data/fleets';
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
  const bikeRef = getBikeRef(firestore, nextRide);
  const [bike, isLatestRide] = await Promise.all([
    transaction.get(bikeRef),
    isLatestRideOnBike(transaction, firestore, nextRide),
  ]);
  // An operator can delete a bike during a ride.
  if (!bike.exists || !isLatestRide) {
    return;
  }
  // Unlike `data`, `get` does not parse the document, which an operator can have made invalid.
  const storedStatus = bike.get('status');
  if (isHoldingBike(previousRide)) {
    transaction.update(bikeRef, {
      ...bikeState,
      status: storedStatus === 'maintenance' ? 'maintenance' : bikeState.status,
    });
    return;
  }
  // A position that is reported after the release applies only to a bike without one.
  const {lat, lng, geohash} = bikeState;
  if (storedStatus === 'available' && !bike.get('geohash')) {
    transaction.update(bikeRef, {lat, lng, geohash});
  }
}
