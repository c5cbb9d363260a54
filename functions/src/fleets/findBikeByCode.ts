import type {Firestore} from 'firebase-admin/firestore';
import type {CallableInput, CallableOutput} from '../../../domain/callables';
import {type Bike, bikeSchema} from '../../../domain/schemas/fleet';
import type {Dependencies} from '../core/dependencies';
import {commitRateLimitUse} from '../core/rateLimit';
import {createRequestError} from '../core/requestError';
import {canAccessFleet, getFleetsRef} from '../data/fleets';

/** A code is unique only within a fleet. */
const MAX_MATCH_COUNT = 50;

/** A bike of a private fleet without FleetAccess gets the same refusal as an unknown code. */
export async function findBikeByCode(
  dependencies: Dependencies,
  userId: string,
  {code}: CallableInput<'findBikeByCode'>,
): Promise<CallableOutput<'findBikeByCode'>> {
  const {firestore} = dependencies;
  await commitRateLimitUse(dependencies, 'bikeCodeLookups', userId);

  const matches = await loadBikesByCode(firestore, code);
  const accessFlags = await Promise.all(
    matches.map(bike => canAccessBike(firestore, userId, bike)),
  );
  const bikes = matches.filter((_, index) => accessFlags[index]);
  if (bikes.length === 0) {
    throw createRequestError(
      'bike_code_unknown',
      `No bike with code ${code} for userId ${userId}`,
    );
  }
  return {bikes};
}

async function loadBikesByCode(firestore: Firestore, code: string) {
  // A hyphen is part of some operators' codes, and a typed separator in others.
  const spellings = [...new Set([code, code.replaceAll('-', '')])];
  const {docs} = await firestore
    .collectionGroup('bikes')
    .where('qrCode', 'in', spellings)
    .limit(MAX_MATCH_COUNT)
    .get();
  // One operator's invalid document must not hide another operator's bike.
  return docs.flatMap(
    document => bikeSchema.safeParse(document.data()).data ?? [],
  );
}

async function canAccessBike(
  firestore: Firestore,
  userId: string,
  {fleetId}: Bike,
): Promise<boolean> {
  const fleet = (await getFleetsRef(firestore).doc(fleetId).get()).data();
  return fleet !== undefined && canAccessFleet(firestore, userId, fleet);
}
