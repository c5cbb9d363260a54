import type {CallableInput} from '../../../../domain/callables';
import type {Dependencies} from '../../core/dependencies';
import {createRequestError} from '../../core/requestError';
import {runTransaction} from '../../core/transaction';
import {getReservationRef} from '../../data/rides';
import {releaseReservation} from '../bikeClaims';

/** `reservationId` keeps a delayed repeat from cancelling a newer reservation. */
export function cancelReservation(
  {firestore}: Dependencies,
  userId: string,
  {reservationId}: CallableInput<'cancelReservation'>,
): Promise<void> {
  const reservationRef = getReservationRef(firestore, userId);
  return runTransaction(firestore, async transaction => {
    const reservation = (await transaction.get(reservationRef)).data();
    if (reservation?.id !== reservationId) {
      throw createRequestError(
        'reservation_not_found',
        `No reservation ${reservationId} for userId ${userId}`,
      );
    }
    await releaseReservation(transaction, firestore, reservation);
  });
}
