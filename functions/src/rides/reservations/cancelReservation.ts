import type {CallableInput} from '../../../../domain/callables';
import type {Dependencies} from '../../core/dependencies';
import {createRequestError} from '../../core/requestError';
import {runTransaction} from '../../core/transaction';
import {loadReservationHold, releaseReservation} from './reservations';

/** `reservationId` keeps a delayed repeat from cancelling a newer reservation. */
export function cancelReservation(
  dependencies: Dependencies,
  userId: string,
  {reservationId}: CallableInput<'cancelReservation'>,
): Promise<void> {
  return runTransaction(dependencies.firestore, async transaction => {
    const hold = await loadReservationHold(transaction, dependencies, userId);
    if (hold?.reservation.id !== reservationId) {
      throw createRequestError(
        'reservation_not_found',
        `No reservation ${reservationId} for userId ${userId}`,
      );
    }
    releaseReservation(transaction, dependencies.firestore, hold);
  });
}
