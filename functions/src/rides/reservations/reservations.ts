import type {Firestore} from 'firebase-admin/firestore';
import type {CallableOutput} from '../../../../domain/callables';
import {
  getReservationStatus,
  isBikeHeldBy,
  isSameBike,
} from '../../../../domain/ride/reservation';
import type {Bike} from '../../../../domain/schemas/fleet';
import type {Reservation} from '../../../../domain/schemas/reservation';
import type {Dependencies} from '../../core/dependencies';
import {runTransaction, type Transaction} from '../../core/transaction';
import {getBikeRef} from '../../data/fleets';
import {getReservationRef} from '../../data/rides';

interface ReservationHold {
  reservation: Reservation;
  bike: Bike | null;
  isActive: boolean;
}

/** Null when the user has no reservation. */
export async function loadReservationHold(
  transaction: Transaction,
  {firestore, getCurrentTimeMs}: Dependencies,
  userId: string,
): Promise<ReservationHold | null> {
  const reservationRef = getReservationRef(firestore, userId);
  const reservation = (await transaction.get(reservationRef)).data();
  if (!reservation) {
    return null;
  }
  const bikeRef = getBikeRef(firestore, reservation);
  const bike = (await transaction.get(bikeRef)).data() ?? null;

  return {
    reservation,
    bike,
    isActive:
      getReservationStatus(reservation, bike, getCurrentTimeMs()) === 'active',
  };
}

/** Leaves `claimedBike` to `claimBike`, whose precondition fails after an earlier write. */
export function releaseReservation(
  transaction: Transaction,
  firestore: Firestore,
  {reservation, bike}: ReservationHold,
  claimedBike?: Bike,
): void {
  transaction.delete(getReservationRef(firestore, reservation.userId));
  const isClaimed = claimedBike && isSameBike(reservation, claimedBike);
  if (bike && isBikeHeldBy(bike, reservation) && !isClaimed) {
    transaction.update(getBikeRef(firestore, reservation), {
      status: 'available',
      reservedUntil: null,
    });
  }
}

export function eraseReservation(
  dependencies: Dependencies,
  userId: string,
): Promise<void> {
  return runTransaction(dependencies.firestore, async transaction => {
    const hold = await loadReservationHold(transaction, dependencies, userId);
    if (hold) {
      releaseReservation(transaction, dependencies.firestore, hold);
    }
  });
}

/** No job expires a reservation: each phone compares `reservedUntil` with this time. */
export async function getServerTime({
  getCurrentTimeMs,
}: Dependencies): Promise<CallableOutput<'getServerTime'>> {
  return {serverTimeMs: getCurrentTimeMs()};
}
