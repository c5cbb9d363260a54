import type {Dependencies} from '../core/dependencies';
import {cancelReservation} from './cancelReservation';
import {getReservationRef} from './reservations';

export async function eraseReservation(
  dependencies: Dependencies,
  userId: string,
): Promise<void> {
  const reservationRef = getReservationRef(dependencies.firestore, userId);
  const reservationId = (await reservationRef.get()).data()?.id;
  if (reservationId) {
    await cancelReservation(dependencies, userId, {reservationId});
  }
}
