// Each loader takes one round trip for a valid document. For an invalid one it mails
// the operator and throws a refusal, so call it before anything is claimed or charged.
import type {Firestore} from 'firebase-admin/firestore';
import type {
  BikeKey,
  BikeType,
  Fleet,
  Operator,
  OperatorSettings,
} from '../../../domain/schemas/fleet';
import type {Pricing} from '../../../domain/schemas/pricing';
import type {Dependencies} from '../core/dependencies';
import {createRequestError} from '../core/requestError';
import {
  getBikeRef,
  getFleetsRef,
  getOperatorRef,
  getOperatorSettingsRef,
  getPricingRef,
  getSettingsBackupRef,
} from '../data/fleets';
import {getFleetAccessRef} from '../data/users';
import {reportInvalidDocument, validateDocument} from './invalidDocuments';

/** A private fleet without FleetAccess gets the same refusal as a missing one. */
export async function loadFleet(
  dependencies: Dependencies,
  userId: string,
  fleetId: string,
): Promise<Fleet> {
  const snapshot = await loadAccessibleFleetSnapshot(
    dependencies.firestore,
    userId,
    fleetId,
  );
  if (!snapshot) {
    throw createRequestError(
      'fleet_not_found',
      `No fleet ${fleetId} for userId ${userId}`,
    );
  }
  const fleet = await validateDocument(dependencies, snapshot);
  if (!fleet) {
    throw createUnavailableError(snapshot.ref.path);
  }
  return fleet;
}

/** Null when the fleet is missing, or is not public and `userId` has no FleetAccess. */
export async function loadAccessibleFleetSnapshot(
  firestore: Firestore,
  userId: string | null,
  fleetId: string,
) {
  const [snapshot, accessSnapshot] = await Promise.all([
    getFleetsRef(firestore).doc(fleetId).get(),
    userId ? getFleetAccessRef(firestore, userId, fleetId).get() : null,
  ]);
  // As in firestore.rules, any value of `private` but false is private.
  const isAccessible =
    snapshot.get('private') === false || accessSnapshot?.exists;
  return snapshot.exists && isAccessible ? snapshot : null;
}

export async function loadOperator(
  dependencies: Dependencies,
  {id, operatorId}: Pick<Fleet, 'id' | 'operatorId'>,
): Promise<Operator> {
  const snapshot = await getOperatorRef(
    dependencies.firestore,
    operatorId,
  ).get();
  if (!snapshot.exists) {
    await reportInvalidDocument(dependencies, `fleets/${id}`, [
      {path: ['operatorId'], message: `${snapshot.ref.path} does not exist`},
    ]);
  }
  const operator = await validateDocument(dependencies, snapshot);
  if (!operator) {
    throw createUnavailableError(snapshot.ref.path);
  }
  return operator;
}

/** Null when the fleet does not offer `bikeType`. */
export async function loadPricing(
  dependencies: Dependencies,
  fleetId: string,
  bikeType: BikeType,
): Promise<Pricing | null> {
  const snapshot = await getPricingRef(
    dependencies.firestore,
    fleetId,
    bikeType,
  ).get();
  const pricing = await validateDocument(dependencies, snapshot);
  if (snapshot.exists && !pricing) {
    throw createRequestError(
      'pricing_unavailable',
      `Document ${snapshot.ref.path} is invalid`,
    );
  }
  return pricing;
}

/** `bike` is null when its document is missing or invalid. */
export async function loadBike(dependencies: Dependencies, bikeKey: BikeKey) {
  const bikeSnapshot = await getBikeRef(dependencies.firestore, bikeKey).get();
  return {
    bike: await validateDocument(dependencies, bikeSnapshot),
    bikeSnapshot,
  };
}

export async function loadSettings(
  dependencies: Dependencies,
  operatorId: string,
): Promise<OperatorSettings> {
  const snapshot = await getOperatorSettingsRef(
    dependencies.firestore,
    operatorId,
  ).get();
  const settings = await validateDocument(dependencies, snapshot);
  if (!settings) {
    throw createUnavailableError(snapshot.ref.path);
  }
  return settings;
}

/** For an existing ride, whose lock must stay reachable when the settings become invalid. */
export async function loadSettingsOrBackup(
  dependencies: Dependencies,
  operatorId: string,
): Promise<OperatorSettings> {
  const {firestore} = dependencies;
  const snapshot = await getOperatorSettingsRef(firestore, operatorId).get();
  const settings =
    (await validateDocument(dependencies, snapshot)) ??
    (await getSettingsBackupRef(firestore, operatorId).get()).data();
  if (!settings) {
    throw createUnavailableError(snapshot.ref.path);
  }
  return settings;
}

function createUnavailableError(path: string) {
  return createRequestError(
    'fleet_unavailable',
    `Document ${path} is missing or invalid`,
  );
}
