import type {
  DocumentData,
  DocumentSnapshot,
  Firestore,
} from 'firebase-admin/firestore';
import {isSameBike} from '../../../domain/ride/reservation';
import type {StartConditions} from '../../../domain/ride/startRequirements';
import type {Reservation} from '../../../domain/schemas/reservation';
import type {User} from '../../../domain/schemas/user';
import {createRequestError} from '../core/requestError';
import type {Transaction} from '../core/transaction';
import {getReservationRef} from '../data/rides';
import {getUserRef} from '../data/users';
import {releaseReservation} from './bikeClaims';
import {assertCanStart, type StartContext} from './startEligibility';

interface BikeClaim {
  context: StartContext;
  conditions: StartConditions;
  /** Null for a ride, which holds the bike until its lock is released. */
  reservedUntil: number | null;
}

/**
 * Sets the bike's status to `reserved`, and releases and returns the user's previous
 * reservation. The commit fails if the bike has changed; see `retryOnConflict`.
 */
export async function claimBike(
  transaction: Transaction,
  firestore: Firestore,
  {context: {bike, bikeSnapshot}, conditions, reservedUntil}: BikeClaim,
): Promise<Reservation | null> {
  const userId = conditions.user.id;
  // Two `get` calls would take two round trips, because the first one begins the transaction.
  const [userSnapshot, reservationSnapshot] = (await transaction.getAll<
    unknown,
    DocumentData
  >(getUserRef(firestore, userId), getReservationRef(firestore, userId))) as [
    DocumentSnapshot<User>,
    DocumentSnapshot<Reservation>,
  ];
  const user = userSnapshot.data();
  const reservation = reservationSnapshot.data() ?? null;

  // The account or its last payment method can be deleted during the card verification.
  if (!user) {
    throw createRequestError('account_not_found', `No user ${userId}`);
  }
  assertCanStart({...conditions, user});

  if (reservation && isSameBike(reservation, bike)) {
    transaction.delete(reservationSnapshot.ref);
  } else if (reservation) {
    await releaseReservation(transaction, firestore, reservation);
  }
  transaction.update(
    bikeSnapshot.ref,
    {status: 'reserved', reservedUntil},
    {lastUpdateTime: bikeSnapshot.updateTime},
  );
  return reservation;
}
