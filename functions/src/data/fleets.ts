// `data()` of these references throws a ZodError for an invalid document. Handlers
// read them through ../fleets/, which refuses with a reason and mails the operator.
import type {
  CollectionReference,
  DocumentData,
  Firestore,
  FirestoreDataConverter,
  WithFieldValue,
} from 'firebase-admin/firestore';
import type {z} from 'zod';
import {catchToNull, externalIdSchema} from '../../../domain/schemas/common';
import {
  type BikeKey,
  bikeSchema,
  type BikeType,
  type Fleet,
  fleetSchema,
  getPathIds,
  operatorSchema,
  operatorSettingsSchema,
  parkingAreaSchema,
  zoneSchema,
} from '../../../domain/schemas/fleet';
import {pricingSchema} from '../../../domain/schemas/pricing';
import {getFleetAccessRef} from './users';

const lenientFleetSchema = fleetSchema
  .pick({id: true, name: true, private: true})
  .extend({operatorId: catchToNull(externalIdSchema)});
const lenientBikeSchema = bikeSchema.omit({type: true, bleId: true});
const lenientOperatorSchema = operatorSchema.omit({
  taxRatePct: true,
  pricesIncludeTax: true,
});

export function getOperatorRef(firestore: Firestore, operatorId: string) {
  return getCollection(firestore, 'operators', operatorSchema).doc(operatorId);
}

/** Omits the strict fields, so `data()` never throws. */
export function getLenientOperatorRef(
  firestore: Firestore,
  operatorId: string,
) {
  return getCollection(firestore, 'operators', lenientOperatorSchema).doc(
    operatorId,
  );
}

export function getOperatorSettingsRef(
  firestore: Firestore,
  operatorId: string,
) {
  return getCollection(
    firestore,
    'operatorSettings',
    operatorSettingsSchema,
  ).doc(operatorId);
}

/** The address for mail to an operator, even if its other settings are invalid. */
export async function loadOperatorEmail(
  firestore: Firestore,
  operatorId: string,
): Promise<string | null> {
  const snapshot = await getOperatorSettingsRef(firestore, operatorId).get();
  return operatorSettingsSchema.shape.problemReportEmail.parse(
    snapshot.get('problemReportEmail'),
  );
}

/** The server's copy of the settings with which the operator's latest ride started. */
export function getSettingsBackupRef(firestore: Firestore, operatorId: string) {
  return getCollection(
    firestore,
    'operatorSettingsBackups',
    operatorSettingsSchema,
  ).doc(operatorId);
}

export function getFleetsRef(firestore: Firestore) {
  return getCollection(firestore, 'fleets', fleetSchema);
}

/** Omits the strict fields or parses them to null, so `data()` never throws. */
export function getLenientFleetRef(firestore: Firestore, fleetId: string) {
  return getCollection(firestore, 'fleets', lenientFleetSchema).doc(fleetId);
}

export function getBikesRef(firestore: Firestore, fleetId: string) {
  return getCollection(firestore, `fleets/${fleetId}/bikes`, bikeSchema);
}

export function getAllBikesQuery(firestore: Firestore) {
  return firestore
    .collectionGroup('bikes')
    .withConverter(createConverter(bikeSchema));
}

export function getBikeRef(firestore: Firestore, {fleetId, bikeId}: BikeKey) {
  return getBikesRef(firestore, fleetId).doc(bikeId);
}

/** Omits the strict fields, so `data()` never throws. */
export function getLenientBikeRef(
  firestore: Firestore,
  {fleetId, bikeId}: BikeKey,
) {
  return getCollection(
    firestore,
    `fleets/${fleetId}/bikes`,
    lenientBikeSchema,
  ).doc(bikeId);
}

export function getParkingAreasRef(firestore: Firestore, fleetId: string) {
  return getCollection(
    firestore,
    `fleets/${fleetId}/parkingAreas`,
    parkingAreaSchema,
  );
}

export function getZonesRef(firestore: Firestore, fleetId: string) {
  return getCollection(firestore, `fleets/${fleetId}/zones`, zoneSchema);
}

export function getFleetPricingRef(firestore: Firestore, fleetId: string) {
  return getCollection(firestore, `fleets/${fleetId}/pricing`, pricingSchema);
}

export function getPricingRef(
  firestore: Firestore,
  fleetId: string,
  bikeType: BikeType,
) {
  return getFleetPricingRef(firestore, fleetId).doc(bikeType);
}

export async function canAccessFleet(
  firestore: Firestore,
  userId: string,
  fleet: Pick<Fleet, 'id' | 'private'>,
): Promise<boolean> {
  return (
    !fleet.private ||
    (await getFleetAccessRef(firestore, userId, fleet.id).get()).exists
  );
}

function getCollection<Model extends DocumentData>(
  firestore: Firestore,
  path: string,
  schema: z.ZodType<Model>,
): CollectionReference<Model, Model> {
  return firestore.collection(path).withConverter(createConverter(schema));
}

function createConverter<Model extends DocumentData>(
  schema: z.ZodType<Model>,
): FirestoreDataConverter<Model, Model> {
  return {
    toFirestore: (model: WithFieldValue<Model>) => model,
    fromFirestore: snapshot =>
      schema.parse({...snapshot.data(), ...getPathIds(snapshot.ref.path)}),
  };
}
