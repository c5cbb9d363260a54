import {
  getStartBlocker,
  type StartConditions,
} from '../../../domain/ride/startRequirements';
import type {BikeKey} from '../../../domain/schemas/fleet';
import type {Dependencies} from '../core/dependencies';
import {createRequestError} from '../core/requestError';
import {
  getBikeClaimRef,
  getOpenRideRef,
  getReservationRef,
} from '../data/rides';
import {loadUser} from '../data/users';
import {
  loadBike,
  loadFleet,
  loadOperator,
  loadPricing,
  loadSettings,
} from '../fleets/loadDocuments';
import {loadDefaultPaymentMethod} from '../payments/paymentMethods';
import {isBikeHeldByRide} from './bikeClaims';

export type StartContext = Awaited<ReturnType<typeof loadStartContext>>;

/** Round trip 1 of a start or a reservation: the documents whose ids are in the request. */
export async function loadStartContext(
  dependencies: Dependencies,
  userId: string,
  bikeKey: BikeKey,
) {
  const {firestore} = dependencies;
  const [user, fleet, {bike, bikeSnapshot}, claimSnapshot, openRideSnapshot] =
    await Promise.all([
      loadUser(firestore, userId),
      loadFleet(dependencies, userId, bikeKey.fleetId),
      loadBike(dependencies, bikeKey),
      getBikeClaimRef(firestore, bikeKey).get(),
      getOpenRideRef(firestore, userId).get(),
    ]);
  if (openRideSnapshot.exists) {
    throw createRequestError(
      'ride_in_progress',
      `userId ${userId} has an open ride`,
    );
  }
  if (!bike) {
    throw createRequestError(
      'bike_unavailable',
      `No valid bike ${bikeKey.bikeId} in fleet ${fleet.id}`,
    );
  }
  return {user, fleet, bike, bikeSnapshot, claimSnapshot};
}

/** Round trip 2: the documents whose ids are in the `StartContext`. */
export async function loadStartTerms(
  dependencies: Dependencies,
  {user, fleet, bike, claimSnapshot}: StartContext,
) {
  const {firestore} = dependencies;
  const [
    operator,
    settings,
    pricing,
    paymentMethod,
    reservationSnapshot,
    isHeldByRide,
  ] = await Promise.all([
    loadOperator(dependencies, fleet),
    loadSettings(dependencies, fleet.operatorId),
    loadPricing(dependencies, fleet.id, bike.type),
    loadDefaultPaymentMethod(firestore, user),
    // Read after the bike, so that it includes the reservation that set `reservedUntil`.
    getReservationRef(firestore, user.id).get(),
    isBikeHeldByRide(firestore, bike, claimSnapshot),
  ]);
  if (!pricing || isHeldByRide) {
    throw createRequestError(
      'bike_unavailable',
      `Bike ${bike.id} of fleet ${fleet.id} has no pricing, or a ride holds it`,
    );
  }
  const reservation = reservationSnapshot.data() ?? null;
  return {operator, settings, pricing, paymentMethod, reservation};
}

export function assertCanStart(conditions: StartConditions): void {
  const blocker = getStartBlocker(conditions);
  if (blocker) {
    throw createRequestError(
      blocker,
      `userId ${conditions.user.id} cannot start a ride: ${blocker}`,
    );
  }
}
