import type {Firestore} from 'firebase-admin/firestore';
import type {BikeKey} from '../../../domain/schemas/fleet';
import {
  getStartBlocker,
  type StartConditions,
} from '../../../domain/startRequirements';
import {loadRequiredDocument} from '../core/firestore';
import {
  getBikeRef,
  getOperatorRef,
  getPricingRef,
  loadAccessibleFleet,
} from '../core/fleets';
import {createRequestError} from '../core/requestError';
import {loadUser} from '../core/users';

/** The documents that decide whether `userId` may take a bike, and at what price. */
export async function loadStartContext(
  firestore: Firestore,
  userId: string,
  bikeKey: BikeKey,
) {
  const [user, fleet, bikeSnapshot] = await Promise.all([
    loadUser(firestore, userId),
    loadAccessibleFleet(firestore, userId, bikeKey.fleetId),
    getBikeRef(firestore, bikeKey).get(),
  ]);
  const bike = bikeSnapshot.data();
  const [operator, pricingSnapshot] = await Promise.all([
    loadRequiredDocument(getOperatorRef(firestore, fleet.operatorId)),
    bike && getPricingRef(firestore, fleet.id, bike.type).get(),
  ]);
  const pricing = pricingSnapshot?.data();
  if (!bike || !pricing) {
    throw createRequestError(
      'bike_unavailable',
      `No bike ${bikeKey.bikeId} with pricing in fleet ${fleet.id}`,
    );
  }
  return {user, fleet, operator, pricing, bike, bikeSnapshot};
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
