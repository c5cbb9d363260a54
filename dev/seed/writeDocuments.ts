import {chunk, kebabCase} from 'es-toolkit';
import type {
  CollectionReference,
  DocumentReference,
  Firestore,
} from 'firebase-admin/firestore';
import type {
  Bike,
  Fleet,
  Operator,
  ParkingArea,
  Zone,
} from '../../domain/schemas/fleet';
import type {Pricing} from '../../domain/schemas/pricing';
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

interface SeedDocument {
  reference: DocumentReference;
  data: object;
}

export async function writeFleet(
  firestore: Firestore,
  {fleet, pricing, parkingAreas, zones = [], bikes}: FleetDocuments,
): Promise<void> {
  const {id} = fleet;
  const documents: SeedDocument[] = [
    {reference: getFleetsRef(firestore).doc(id), data: fleet},
    ...pricing.map(data => ({
      reference: getPricingRef(firestore, id, data.bikeType),
      data,
    })),
    ...getDocuments(getParkingAreasRef(firestore, id), parkingAreas),
    ...getDocuments(getZonesRef(firestore, id), zones),
    ...getDocuments(getBikesRef(firestore, id), bikes),
  ];
  for (const batchDocuments of chunk(documents, BATCH_SIZE)) {
    const batch = firestore.batch();
    batchDocuments.forEach(({reference, data}) => batch.set(reference, data));
    await batch.commit();
  }
}

function getDocuments<Model extends {id: string}>(
  collection: CollectionReference<Model>,
  models: Model[],
): SeedDocument[] {
  return models.map(data => ({reference: collection.doc(data.id), data}));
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
