import {
  Filter,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import {createRequestError} from '../core/requestError';
import {getOpenRideRef, getRidesRef} from '../data/rides';

export async function assertNoRideInProgress(
  transaction: Transaction,
  firestore: Firestore,
  userId: string,
): Promise<void> {
  if ((await transaction.get(getOpenRideRef(firestore, userId))).exists) {
    throw createRequestError(
      'ride_in_progress',
      `userId ${userId} has an open ride`,
    );
  }
}

/** Throws while the user has an open ride, or is the rider or the payer of an unsettled one. */
export async function assertNoUnsettledRide(
  transaction: Transaction,
  firestore: Firestore,
  userId: string,
): Promise<void> {
  await assertNoRideInProgress(transaction, firestore, userId);
  const unsettledRides = await transaction.get(
    getRidesRef(firestore)
      .where(
        Filter.or(
          Filter.where('userId', '==', userId),
          Filter.where('payerUserId', '==', userId),
        ),
      )
      .where('state', 'in', ['unlocking', 'active', 'paused', 'ending'])
      .limit(1),
  );
  if (!unsettledRides.empty) {
    throw createRequestError(
      'ride_unsettled',
      `userId ${userId} has an unsettled ride`,
    );
  }
}
