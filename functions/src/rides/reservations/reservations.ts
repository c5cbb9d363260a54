import type {CallableOutput} from '../../../../domain/callables';
import type {Dependencies} from '../../core/dependencies';
import {runTransaction} from '../../core/transaction';
import {getReservationRef} from '../../data/rides';
import {releaseReservation} from '../bikeClaims';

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

/** No job expires a reservation: each phone compares `reservedUntil` with this time. */
export async function getServerTime({
  getCurrentTimeMs,
}: Dependencies): Promise<CallableOutput<'getServerTime'>> {
  return {serverTimeMs: getCurrentTimeMs()};
}
