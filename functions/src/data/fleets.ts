import type {Firestore} from 'firebase-admin/firestore';
import {
  type BikeKey,
  bikeSchema,
  type BikeType,
  type Fleet,
  fleetSchema,
  operatorSchema,
  operatorSettingsSchema,
  parkingAreaSchema,
  pricingSchema,
} from '../../../domain/schemas/fleet';
import {getTypedCollection} from '../core/firestore';
import {createRequestError} from '../core/requestError';
import {getFleetAccessRef} from './users';

export function getOperatorRef(firestore: Firestore, operatorId: string) {
  return getTypedCollection(firestore, 'operators', operatorSchema).doc(
    operatorId,
  );
}

export function getOperatorSettingsRef(
  firestore: Firestore,
  operatorId: string,
) {
  return getTypedCollection(
    firestore,
    'operatorSettings',
    operatorSettingsSchema,
  ).doc(operatorId);
}

export function getFleetsRef(firestore: Firestore) {
  return getTypedCollection(firestore, 'fleets', fleetSchema);
}

export function getBikesRef(firestore: Firestore, fleetId: string) {
  return getTypedCollection(firestore, `fleets/${fleetId}/bikes`, bikeSchema);
}

export function getBikeRef(firestore: Firestore, {fleetId, bikeId}: BikeKey) {
  return getBikesRef(firestore, fleetId).doc(bikeId);
}

export function getParkingAreasRef(firestore: Firestore, fleetId: string) {
  return getTypedCollection(
    firestore,
    `fleets/${fleetId}/parkingAreas`,
    parkingAreaSchema,
  );
}

export function getPricingRef(
  firestore: Firestore,
  fleetId: string,
  bikeType: BikeType,
) {
  return getTypedCollection(
    firestore,
    `fleets/${fleetId}/pricing`,
    pricingSchema,
  ).doc(bikeType);
}

export async function canAccessFleet(
  firestore: Firestore,
  userId: string,
  fleet: Fleet,
): Promise<boolean> {
  return (
    !fleet.private ||
    (await getFleetAccessRef(firestore, userId, fleet.id).get()).exists
  );
}

/** A private fleet without FleetAccess gets the same refusal as a missing one. */
export async function loadAccessibleFleet(
  firestore: Firestore,
  userId: string,
  fleetId: string,
): Promise<Fleet> {
  const fleet = (await getFleetsRef(firestore).doc(fleetId).get()).data();
  if (!fleet || !(await canAccessFleet(firestore, userId, fleet))) {
    throw createRequestError(
      'fleet_not_found',
      `No fleet ${fleetId} for userId ${userId}`,
    );
  }
  return fleet;
}
