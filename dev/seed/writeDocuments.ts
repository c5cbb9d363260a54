import {chunk, kebabCase} from 'es-toolkit';
import type {CollectionReference, Firestore} from 'firebase-admin/firestore';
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
      problemReportEmail: `repairs@${kebabCase(operator.id)}.example`,
    })
    .commit();
}

const BATCH_SIZE = 500;

export async function writeFleet(
  firestore: Firestore,
  {fleet, pricing, parkingAreas, zones = [], bikes}: FleetDocuments,
): Promise<void> {
  const batch = firestore.batch();
  batch.set(getFleetsRef(firestore).doc(fleet.id), fleet);
  for (const entry of pricing) {
    batch.set(getPricingRef(firestore, fleet.id, entry.bikeType), entry);
  }
  await batch.commit();
  await Promise.all([
    writeCollection(getParkingAreasRef(firestore, fleet.id), parkingAreas),
    writeCollection(getZonesRef(firestore, fleet.id), zones),
    writeCollection(getBikesRef(firestore, fleet.id), bikes),
  ]);
}

async function writeCollection<Model extends {id: string}>(
  collection: CollectionReference<Model>,
  models: Model[],
): Promise<void> {
  for (const batchModels of chunk(models, BATCH_SIZE)) {
    const batch = collection.firestore.batch();
    for (const model of batchModels) {
      batch.set(collection.doc(model.id), model);
    }
    await batch.commit();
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
