import type {Dependencies} from '../../core/dependencies';
import {prepareReservationRelease} from './reservations';

export function eraseReservation(
  dependencies: Dependencies,
  userId: string,
): Promise<void> {
  return dependencies.firestore.runTransaction(async transaction =>
    (
      await prepareReservationRelease(transaction, dependencies, userId)
    )?.writeRelease(),
  );
}
