import type {CallableInput} from '../../../../domain/callables';
import type {Dependencies} from '../../core/dependencies';
import {createRequestError} from '../../core/requestError';
import {prepareReservationRelease} from './reservations';

/** `reservationId` keeps a delayed repeat from cancelling a newer reservation. */
export function cancelReservation(
  dependencies: Dependencies,
  userId: string,
  {reservationId}: CallableInput<'cancelReservation'>,
): Promise<void> {
  return dependencies.firestore.runTransaction(async transaction => {
    const release = await prepareReservationRelease(
      transaction,
      dependencies,
      userId,
    );
    if (release?.reservation.id !== reservationId) {
      throw createRequestError(
        'reservation_not_found',
        `No reservation ${reservationId} for userId ${userId}`,
      );
    }
    release.writeRelease();
  });
}
