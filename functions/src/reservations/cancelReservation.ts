import type {CallableInput} from '../../../domain/callables';
import type {Dependencies} from '../core/dependencies';
import {prepareReservationRelease} from './reservations';

/** Ignores any other `reservationId`, so a delayed repeat cannot cancel a newer reservation. */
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
    if (release?.reservation.id === reservationId) {
      release.writeRelease();
    }
  });
}
