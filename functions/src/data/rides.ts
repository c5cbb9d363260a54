import {Filter, type Firestore} from 'firebase-admin/firestore';
import {z} from 'zod';
import {idSchema} from '../../../domain/schemas/common';
import type {BikeKey} from '../../../domain/schemas/fleet';
import {locationShareSchema} from '../../../domain/schemas/locationShare';
import {reservationSchema} from '../../../domain/schemas/reservation';
import {type Ride, rideSchema} from '../../../domain/schemas/ride';
import {deriveDocumentId, getTypedCollection} from '../core/firestore';
import {createRequestError} from '../core/requestError';
import type {Transaction} from '../core/transaction';

const ridePointerSchema = z.object({rideId: idSchema});

export function getRidesRef(firestore: Firestore) {
  return getTypedCollection(firestore, 'rides', rideSchema);
}

export function getRideRef(firestore: Firestore, rideId: string) {
  return getRidesRef(firestore).doc(rideId);
}

/** Exists while the user has an open ride. Creating it is what limits a user to one. */
export function getOpenRideRef(firestore: Firestore, userId: string) {
  return getTypedCollection(firestore, 'openRides', ridePointerSchema).doc(
    userId,
  );
}

/** Names the latest ride on a bike. It is outside `fleets/`, which operator tools write. */
export function getBikeClaimRef(
  firestore: Firestore,
  {fleetId, bikeId}: BikeKey,
) {
  return getTypedCollection(firestore, 'bikeClaims', ridePointerSchema).doc(
    deriveDocumentId(fleetId, bikeId),
  );
}

/** Another user's ride gets the same refusal as a missing one. */
export async function loadOwnRide(
  firestore: Firestore,
  userId: string,
  rideId: string,
  transaction?: Transaction,
): Promise<Ride> {
  const rideRef = getRideRef(firestore, rideId);
  const ride = (await (transaction?.get(rideRef) ?? rideRef.get())).data();
  if (ride?.userId !== userId) {
    throw createRequestError(
      'ride_not_found',
      `No ride ${rideId} for userId ${userId}`,
    );
  }
  return ride;
}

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

/** One document for each user is what limits a user to one reservation. */
export function getReservationRef(firestore: Firestore, userId: string) {
  return getTypedCollection(firestore, 'reservations', reservationSchema).doc(
    userId,
  );
}

export function getLocationSharesRef(firestore: Firestore) {
  return getTypedCollection(firestore, 'locationShares', locationShareSchema);
}

/** Untyped, because an invalid command must be readable to be rejected. */
export function getOperatorCommandsRef(firestore: Firestore) {
  return firestore.collection('operatorCommands');
}
