import type {CallableInput} from '../../../domain/callables';
import type {RideSession} from '../../../domain/callables/rides';
import {isRideOpen} from '../../../domain/ride/rideState';
import {retryOnConflict} from '../core/contention';
import type {Dependencies} from '../core/dependencies';
import {deriveDocumentId} from '../core/firestore';
import {commitRateLimitUse} from '../core/rateLimit';
import {createRequestError} from '../core/requestError';
import {getOpenRideRef, getRideRef} from '../data/rides';
import {authorizeStart, createRide, type StartRequest} from './createRide';
import {loadRideSession} from './getRideSession';
import {reconcileRide} from './reconcileRides';

/** A repeated `requestId`, or a new request for the bike of the user's open ride, returns that ride. */
export async function startRide(
  dependencies: Dependencies,
  userId: string,
  input: CallableInput<'startRide'>,
): Promise<RideSession> {
  const {firestore} = dependencies;
  const rideId = deriveDocumentId('ride', userId, input.requestId);
  const request = {...input, userId, rideId};
  try {
    return await startNewRide(dependencies, request);
  } catch (error) {
    // An earlier or simultaneous request of this user takes precedence over any refusal.
    const [rideSnapshot, openRideSnapshot] = await Promise.all([
      getRideRef(firestore, rideId).get(),
      getOpenRideRef(firestore, userId).get(),
    ]);
    const ride = rideSnapshot.data();
    const openRideId = openRideSnapshot.data()?.rideId;
    if (ride) {
      return loadRideSession(dependencies, ride);
    }
    if (openRideId) {
      return startWithOpenRide(dependencies, request, openRideId);
    }
    throw error;
  }
}

function startNewRide(
  dependencies: Dependencies,
  request: StartRequest,
): Promise<RideSession> {
  // One use covers all attempts. It is committed before the card verification and the response, so a refusal counts.
  const rateLimitUse = commitRateLimitUse(
    dependencies,
    'startAndReserveRequests',
    request.userId,
  );
  return retryOnConflict(async () => {
    const [start] = await Promise.all([
      authorizeStart(dependencies, request),
      rateLimitUse,
    ]);
    return createRide(dependencies, start);
  }).finally(() => rateLimitUse);
}

/** Throws `ride_in_progress` when the open ride is on another bike. */
async function startWithOpenRide(
  dependencies: Dependencies,
  request: StartRequest,
  openRideId: string,
): Promise<RideSession> {
  // The lock's log can hold an `end` acknowledgement that the server has not received.
  const ride = await reconcileRide(dependencies, openRideId);
  if (!isRideOpen(ride)) {
    return startNewRide(dependencies, request);
  }
  if (ride.fleetId !== request.fleetId || ride.bikeId !== request.bikeId) {
    throw createRequestError(
      'ride_in_progress',
      `userId ${ride.userId} has the open ride ${ride.id}`,
    );
  }
  return loadRideSession(dependencies, ride);
}
