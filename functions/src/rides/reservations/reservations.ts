import type {Firestore, Transaction} from 'firebase-admin/firestore';
import {
  getReservationStatus,
  isBikeHeldBy,
  isSameBike,
} from '../../../../domain/ride/reservation';
import type {Bike} from '../../../../domain/schemas/fleet';
import {
  type Reservation,
  reservationSchema,
} from '../../../../domain/schemas/reservation';
import type {Dependencies} from '../../core/dependencies';
import {getTypedCollection} from '../../core/firestore';
import {getBikeRef} from '../../data/fleets';

interface ReservationRelease {
  reservation: Reservation;
  isActive: boolean;
  /** Leaves `claimedBike` to `claimBike`, whose precondition fails after an earlier write. */
  writeRelease(claimedBike?: Bike): void;
}

/** One document for each user is what limits a user to one reservation. */
export function getReservationRef(firestore: Firestore, userId: string) {
  return getTypedCollection(firestore, 'reservations', reservationSchema).doc(
    userId,
  );
}

/** Null when the user has no reservation. Call `writeRelease` after the last read. */
export async function prepareReservationRelease(
  transaction: Transaction,
  {firestore, getCurrentTimeMs}: Dependencies,
  userId: string,
): Promise<ReservationRelease | null> {
  const reservationRef = getReservationRef(firestore, userId);
  const reservation = (await transaction.get(reservationRef)).data();
  if (!reservation) {
    return null;
  }
  const bikeRef = getBikeRef(firestore, reservation);
  const bike = (await transaction.get(bikeRef)).data() ?? null;

  return {
    reservation,
    isActive:
      getReservationStatus(reservation, bike, getCurrentTimeMs()) === 'active',
    writeRelease(claimedBike) {
      transaction.delete(reservationRef);
      const isClaimed = claimedBike && isSameBike(reservation, claimedBike);
      if (bike && isBikeHeldBy(bike, reservation) && !isClaimed) {
        transaction.update(bikeRef, {status: 'available', reservedUntil: null});
      }
    },
  };
}
