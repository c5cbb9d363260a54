import {isEqual} from 'es-toolkit';
import type {
  DocumentData,
  DocumentSnapshot,
  Firestore,
} from 'firebase-admin/firestore';
import assert from 'node:assert';
import {getRideBikeState} from '../../../domain/ride/rideBikeState';
import {isHoldingBike} from '../../../domain/ride/rideState';
import type {Bike} from '../../../domain/schemas/fleet';
import type {Ride} from '../../../domain/schemas/ride';
import type {Transaction} from '../core/transaction';
import {getLenientBikeRef} from '../data/fleets';
import {getBikeClaimRef, getRideRef} from '../data/rides';

type StoredBike = Pick<Bike, 'status' | 'geohash'>;

/** `bike` is null when an operator has deleted it, or a newer ride has claimed it. */
export async function loadRideWithBike(
  transaction: Transaction,
  firestore: Firestore,
  knownRide: Ride,
) {
  // Separate `get` calls would take two round trips, because the first one begins the transaction.
  const [rideSnapshot, bikeSnapshot, claimSnapshot] = (await transaction.getAll<
    unknown,
    DocumentData
  >(
    getRideRef(firestore, knownRide.id),
    getLenientBikeRef(firestore, knownRide),
    getBikeClaimRef(firestore, knownRide),
  )) as [
    DocumentSnapshot<Ride>,
    DocumentSnapshot<StoredBike>,
    DocumentSnapshot<{rideId: string}>,
  ];
  const ride = rideSnapshot.data();
  assert(ride, `Ride ${knownRide.id} does not exist`);
  // A ride of release 1.0.0 wrote no claim.
  const latestRideId = claimSnapshot.data()?.rideId ?? ride.id;
  return {
    ride,
    bike: latestRideId === ride.id ? (bikeSnapshot.data() ?? null) : null,
  };
}

/** Updates `bike`, from `loadRideWithBike`, to match `nextRide`. */
export function updateRideBike(
  transaction: Transaction,
  firestore: Firestore,
  bike: StoredBike | null,
  previousRide: Ride,
  nextRide: Ride,
): void {
  const bikeState = getRideBikeState(nextRide);
  if (!bike || isEqual(bikeState, getRideBikeState(previousRide))) {
    return;
  }
  const bikeRef = getLenientBikeRef(firestore, nextRide);
  // `release_bike` adds no log entry, and the operator may have set a newer position.
  const isReleasedByOperator =
    nextRide.isLockReleased &&
    nextRide.sequenceNumber === previousRide.sequenceNumber;
  if (isHoldingBike(previousRide) && !isReleasedByOperator) {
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
