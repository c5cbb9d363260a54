import type {Firestore, Transaction} from 'firebase-admin/firestore';
import {createRequestError} from '../core/requestError';
import {getOpenRideRef, getRidesRef} from './references';

/** Throws while the user has an open ride, or must pay for one that is not settled. */
export async function assertNoOpenRide(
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
  const unsettledRides = await transaction.get(
    getRidesRef(firestore)
      .where('payerUserId', '==', userId)
      .where('state', 'in', ['unlocking', 'active', 'paused', 'ending'])
      .limit(1),
  );
  if (!unsettledRides.empty) {
    throw createRequestError(
      'ride_unsettled',
      `userId ${userId} is the payer of an unsettled ride`,
    );
  }
}
