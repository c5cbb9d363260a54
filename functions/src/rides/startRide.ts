import type {CallableInput} from '../../../domain/callables';
import type {RideSession} from '../../../domain/callables/rides';
import {isRideOpen} from '../../../domain/ride/rideState';
import type {BikeKey} from '../../../domain/schemas/fleet';
import type {Ride} from '../../../domain/schemas/ride';
import type {Dependencies} from '../core/dependencies';
import {deriveDocumentId} from '../core/firestore';
import {createRequestError} from '../core/requestError';
import {getOpenRideRef, getRideRef} from '../data/rides';
import {retryClaim} from './claimBike';
import {createRide} from './createRide';
import {loadRideSession} from './getRideSession';
import {reconcileRide} from './reconcileRides';

export async function startRide(
  dependencies: Dependencies,
  userId: string,
  input: CallableInput<'startRide'>,
): Promise<RideSession> {
  const {firestore} = dependencies;
  const rideId = deriveDocumentId('ride', userId, input.requestId);
  const ride = await retryClaim(input, async () => {
    const [rideSnapshot, openRideSnapshot] = await Promise.all([
      getRideRef(firestore, rideId).get(),
      getOpenRideRef(firestore, userId).get(),
    ]);
    const openRideId = openRideSnapshot.data()?.rideId;
    return (
      rideSnapshot.data() ??
      (await findOpenRideOnBike(dependencies, openRideId, input)) ??
      createRide(dependencies, userId, rideId, input)
    );
  });
  return loadRideSession(dependencies, ride);
}

/** Throws `ride_in_progress` when the user's open ride is on another bike. */
async function findOpenRideOnBike(
  dependencies: Dependencies,
  rideId: string | undefined,
  {fleetId, bikeId}: BikeKey,
): Promise<Ride | null> {
  // The lock may have ended that ride without the server receiving the acknowledgement.
  const ride = rideId ? await reconcileRide(dependencies, rideId) : null;
  if (!ride || !isRideOpen(ride)) {
    return null;
  }
  if (ride.fleetId !== fleetId || ride.bikeId !== bikeId) {
    throw createRequestError(
      'ride_in_progress',
      `userId ${ride.userId} has the open ride ${ride.id}`,
    );
  }
  return ride;
}
