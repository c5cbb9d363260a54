import type {Firestore, Transaction} from 'firebase-admin/firestore';
import {isDeepStrictEqual} from 'node:util';
import {getRideBikeState} from '../../../domain/ride/rideBikeState';
import {isHoldingBike} from '../../../domain/ride/rideState';
import type {Ride} from '../../../domain/schemas/ride';
import {getBikeRef} from '../data/fleets';

/** Returns the write that updates the bike to match `nextRide`, or null when none is needed. */
export async function prepareBikeUpdate(
  transaction: Transaction,
  firestore: Firestore,
  previousRide: Ride,
  nextRide: Ride,
): Promise<(() => void) | null> {
  const bikeState = getRideBikeState(nextRide);
  if (isDeepStrictEqual(bikeState, getRideBikeState(previousRide))) {
    return null;
  }
  const bikeRef = getBikeRef(firestore, nextRide);
  const bike = (await transaction.get(bikeRef)).data();
  // An operator can remove a bike, or take it out of service, during a ride.
  if (!bike) {
    return null;
  }
  if (isHoldingBike(previousRide)) {
    const status =
      bike.status === 'maintenance' ? bike.status : bikeState.status;
    return () => transaction.update(bikeRef, {...bikeState, status});
  }
  // A position that is reported late locates the bike, unless its next ride has begun.
  const {lat, lng, geohash} = bikeState;
  const isUnlocated = bike.status === 'available' && bike.geohash === null;
  return isUnlocated
    ? () => transaction.update(bikeRef, {lat, lng, geohash})
    : null;
}
