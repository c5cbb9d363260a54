import type {Firestore} from 'firebase-admin/firestore';
import {isDeepStrictEqual} from 'node:util';
import {getRideBikeState} from '../../../domain/ride/rideBikeState';
import {isHoldingBike} from '../../../domain/ride/rideState';
import type {Ride} from '../../../domain/schemas/ride';
import type {Transaction} from '../core/transaction';
import {getBikeRef} from '../data/fleets';

/** Updates the bike to match `nextRide`. */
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
  const bike = (await transaction.get(bikeRef)).data();
  // An operator can remove a bike, or take it out of service, during a ride.
  if (!bike) {
    return;
  }
  if (isHoldingBike(previousRide)) {
    const status =
      bike.status === 'maintenance' ? bike.status : bikeState.status;
    transaction.update(bikeRef, {...bikeState, status});
    return;
  }
  // A position that is reported late locates the bike, unless its next ride has begun.
  const {lat, lng, geohash} = bikeState;
  if (bike.status === 'available' && bike.geohash === null) {
    transaction.update(bikeRef, {lat, lng, geohash});
  }
}
