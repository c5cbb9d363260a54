import type {Firestore, Transaction} from 'firebase-admin/firestore';
import {z} from 'zod';
import {idSchema} from '../../../domain/schemas/common';
import {type Ride, rideSchema} from '../../../domain/schemas/ride';
import {getTypedCollection} from '../core/firestore';
import {createRequestError} from '../core/requestError';

const openRideSchema = z.object({rideId: idSchema});

export function getRidesRef(firestore: Firestore) {
  return getTypedCollection(firestore, 'rides', rideSchema);
}

export function getRideRef(firestore: Firestore, rideId: string) {
  return getRidesRef(firestore).doc(rideId);
}

/** Exists while the user has an open ride. Creating it is what limits a user to one. */
export function getOpenRideRef(firestore: Firestore, userId: string) {
  return getTypedCollection(firestore, 'openRides', openRideSchema).doc(userId);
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
