import type {Firestore} from 'firebase-admin/firestore';
import type {
  Bike,
  Fleet,
  Operator,
  ParkingArea,
  Pricing,
  Zone,
} from '../../domain/schemas/fleet';
import type {User} from '../../domain/schemas/user';
import {
  getBikesRef,
  getFleetsRef,
  getOperatorRef,
  getOperatorSettingsRef,
  getParkingAreasRef,
  getPricingRef,
  getZonesRef,
} from '../../functions/src/data/fleets';
import {getUserEmailRef, getUserRef} from '../../functions/src/data/users';
import {LOCK_GATEWAY_KEY, LOCK_MASTER_KEY} from '../backend/serverEnvironment';

export interface FleetDocuments {
  fleet: Fleet;
  pricing: Pricing[];
  parkingAreas: ParkingArea[];
  zones?: Zone[];
  bikes: Bike[];
}

export async function writeOperator(
  firestore: Firestore,
  operator: Operator,
  lockGatewayUrl: string,
): Promise<void> {
  await firestore
    .batch()
    .set(getOperatorRef(firestore, operator.id), operator)
    .set(getOperatorSettingsRef(firestore, operator.id), {
      operatorId: operator.id,
      lockGatewayUrl,
      lockGatewayKey: LOCK_GATEWAY_KEY,
      lockMasterKey: LOCK_MASTER_KEY,
      problemReportEmail: `repairs@${operator.id}.example`,
    })
    .commit();
}

const BATCH_SIZE = 500;

export async function writeFleet(
  firestore: Firestore,
  {fleet, pricing, parkingAreas, zones = [], bikes}: FleetDocuments,
): Promise<void> {
  const fleetBatch = firestore.batch();
  fleetBatch.set(getFleetsRef(firestore).doc(fleet.id), fleet);
  for (const entry of pricing) {
    fleetBatch.set(getPricingRef(firestore, fleet.id, entry.bikeType), entry);
  }
  for (const area of parkingAreas) {
    fleetBatch.set(getParkingAreasRef(firestore, fleet.id).doc(area.id), area);
  }
  for (const zone of zones) {
    fleetBatch.set(getZonesRef(firestore, fleet.id).doc(zone.id), zone);
  }
  await fleetBatch.commit();

  for (let index = 0; index < bikes.length; index += BATCH_SIZE) {
    const bikeBatch = firestore.batch();
    for (const bike of bikes.slice(index, index + BATCH_SIZE)) {
      bikeBatch.set(getBikesRef(firestore, fleet.id).doc(bike.id), bike);
    }
    await bikeBatch.commit();
  }
}

export async function writeUser(
  firestore: Firestore,
  user: User,
): Promise<void> {
  await firestore
    .batch()
    .set(getUserRef(firestore, user.id), user)
    .set(getUserEmailRef(firestore, user.email), {userId: user.id})
    .commit();
}
