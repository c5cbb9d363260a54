import type {Firestore} from 'firebase-admin/firestore';
import type {CallableOutput} from '../../../../domain/callables';
import {isBikeHeldBy} from '../../../../domain/ride/reservation';
import type {Reservation} from '../../../../domain/schemas/reservation';
import type {Dependencies} from '../../core/dependencies';
import {runTransaction, type Transaction} from '../../core/transaction';
import {
  canAccessFleet,
  getFleetsRef,
  getLenientBikeRef,
} from '../../data/fleets';
import {getReservationRef} from '../../data/rides';
import {validateDocument} from '../../fleets/invalidDocuments';
import {loadBike} from '../../fleets/loadDocuments';

export function eraseReservation(
  {firestore}: Dependencies,
  userId: string,
): Promise<void> {
  const reservationRef = getReservationRef(firestore, userId);
  return runTransaction(firestore, async transaction => {
    const reservation = (await transaction.get(reservationRef)).data();
    if (reservation) {
      await releaseReservation(transaction, firestore, reservation);
    }
  });
}

/** Deletes `reservation`, and makes its bike available if it still holds that bike. */
export async function releaseReservation(
  transaction: Transaction,
  firestore: Firestore,
  reservation: Reservation,
): Promise<void> {
  const bikeRef = getLenientBikeRef(firestore, reservation);
  const bike = (await transaction.get(bikeRef)).data();
  transaction.delete(getReservationRef(firestore, reservation.userId));
  if (bike && isBikeHeldBy(bike, reservation)) {
    transaction.update(bikeRef, {status: 'available', reservedUntil: null});
  }
}

/** False after `expiresAt`, and once the operator has changed the bike's status or revoked the fleet access. */
export async function isReservationActive(
  dependencies: Dependencies,
  reservation: Reservation,
): Promise<boolean> {
  const {firestore, getCurrentTimeMs} = dependencies;
  if (getCurrentTimeMs() >= reservation.expiresAt) {
    return false;
  }
  const [{bike}, fleetSnapshot] = await Promise.all([
    loadBike(dependencies, reservation),
    getFleetsRef(firestore).doc(reservation.fleetId).get(),
  ]);
  const fleet = await validateDocument(dependencies, fleetSnapshot);
  if (!bike || !fleet || !isBikeHeldBy(bike, reservation)) {
    return false;
  }
  return canAccessFleet(firestore, reservation.userId, fleet);
}

/** No job expires a reservation: each phone compares `reservedUntil` with this time. */
export async function getServerTime({
  getCurrentTimeMs,
}: Dependencies): Promise<CallableOutput<'getServerTime'>> {
  return {serverTimeMs: getCurrentTimeMs()};
}
