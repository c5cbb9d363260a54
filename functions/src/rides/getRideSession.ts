import type {CallableInput} from '../../../domain/callables';
import type {RideSession} from '../../../domain/callables/rides';
import type {Ride} from '../../../domain/schemas/ride';
import type {Dependencies} from '../core/dependencies';
import {loadOwnRide} from '../data/rides';
import {loadBoundary, loadStartAreas} from '../fleets/loadGeometry';
import {loadRideLock} from './rideLock';

/** Restores what `startRide` returned, after a lost reply or a reinstalled app. */
export async function getRideSession(
  dependencies: Dependencies,
  userId: string,
  {rideId}: CallableInput<'getRideSession'>,
): Promise<RideSession> {
  const ride = await loadOwnRide(dependencies.firestore, userId, rideId);
  return loadRideSession(dependencies, ride);
}

export async function loadRideSession(
  dependencies: Dependencies,
  ride: Ride,
): Promise<RideSession> {
  const [{tokens}, boundary, areas] = await Promise.all([
    loadRideLock(dependencies, ride),
    loadBoundary(dependencies, ride.fleetId),
    loadStartAreas(dependencies, ride.fleetId, ride.startPosition),
  ]);
  const serverTimeMs = dependencies.getCurrentTimeMs();
  return {ride, tokens, geometry: {boundary, ...areas}, serverTimeMs};
}
