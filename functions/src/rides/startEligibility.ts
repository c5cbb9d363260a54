import type {Firestore} from 'firebase-admin/firestore';
import {
  getStartBlocker,
  type StartConditions,
} from '../../../domain/ride/startRequirements';
import type {BikeKey} from '../../../domain/schemas/fleet';
import {loadRequiredDocument} from '../core/firestore';
import {createRequestError} from '../core/requestError';
import type {Transaction} from '../core/transaction';
import {
  getBikeRef,
  getOperatorRef,
  getPricingRef,
  loadAccessibleFleet,
} from '../data/fleets';
import {getReservationRef} from '../data/rides';
import {loadUser} from '../data/users';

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
  const [operator, pricingSnapshot, reservationSnapshot] = await Promise.all([
    loadRequiredDocument(getOperatorRef(firestore, fleet.operatorId)),
    bike && getPricingRef(firestore, fleet.id, bike.type).get(),
    // Read after the bike, so that it includes the reservation that the bike shows.
    getReservationRef(firestore, userId).get(),
  ]);
  const pricing = pricingSnapshot?.data();
  if (!bike || !pricing) {
    throw createRequestError(
      'bike_unavailable',
      `No bike ${bikeKey.bikeId} with pricing in fleet ${fleet.id}`,
    );
  }
  const reservation = reservationSnapshot.data() ?? null;
  return {user, fleet, operator, pricing, bike, bikeSnapshot, reservation};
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

/** The account or its last card can be removed while the processor answers. */
export async function assertCanStillStart(
  transaction: Transaction,
  firestore: Firestore,
  conditions: StartConditions,
): Promise<void> {
  const user = await loadUser(firestore, conditions.user.id, transaction);
  assertCanStart({...conditions, user});
}
