import type {DocumentSnapshot, Firestore} from 'firebase-admin/firestore';
import type {CallableInput, CallableOutput} from '../../../domain/callables';
import {
  getCodeSpellings,
  selectBestMatches,
} from '../../../domain/fleet/bikeCode';
import {type Bike, type Fleet, getPathIds} from '../../../domain/schemas/fleet';
import type {Dependencies} from '../core/dependencies';
import {commitRateLimitUse} from '../core/rateLimit';
import {createRequestError} from '../core/requestError';
import {getAllBikesQuery} from '../data/fleets';
import {validateDocument} from './invalidDocuments';
import {loadAccessibleFleetSnapshot} from './loadDocuments';

/** A code is unique only within a fleet. */
const MAX_MATCH_COUNT = 50;

/** Each field is null when its document is invalid. */
interface BikeMatch {
  bike: Bike | null;
  fleet: Fleet | null;
}

/** A bike of a private fleet without FleetAccess gets the same refusal as an unknown code. */
export async function findBikeByCode(
  dependencies: Dependencies,
  userId: string,
  {code}: CallableInput<'findBikeByCode'>,
): Promise<CallableOutput<'findBikeByCode'>> {
  const [matches] = await Promise.all([
    loadBikeMatches(dependencies, userId, code),
    commitRateLimitUse(dependencies, 'bikeCodeLookups', userId),
  ]);
  if (matches.length === 0) {
    throw createRequestError(
      'bike_code_unknown',
      `No bike with code ${code} for userId ${userId}`,
    );
  }
  const bikes = matches.flatMap(({bike, fleet}) => (bike && fleet ? bike : []));
  if (bikes.length === 0) {
    throw createRequestError(
      matches.some(({fleet}) => fleet)
        ? 'bike_unavailable'
        : 'fleet_unavailable',
      `Each bike with code ${code} has an invalid bike or fleet document`,
    );
  }
  return {bikes};
}

/** Takes two round trips. A null `userId` matches only public fleets. */
export async function loadBikeMatches(
  dependencies: Dependencies,
  userId: string | null,
  code: string,
): Promise<BikeMatch[]> {
  const {firestore} = dependencies;
  const spellings = getCodeSpellings(code);
  if (spellings.length === 0) {
    return [];
  }
  const {docs} = await getAllBikesQuery(firestore)
    .where('qrCode', 'in', spellings)
    .limit(MAX_MATCH_COUNT)
    .get();
  const candidates = await Promise.all(
    docs.map(bikeSnapshot => loadCandidate(firestore, userId, bikeSnapshot)),
  );
  // Ranked after the access check, so that an inaccessible exact match has no visible effect.
  const bestCandidates = selectBestMatches(
    code,
    candidates.filter(candidate => candidate !== null),
  );
  return Promise.all(
    bestCandidates.map(async ({bikeSnapshot, fleetSnapshot}) => ({
      bike: await validateDocument(dependencies, bikeSnapshot),
      fleet: await validateDocument(dependencies, fleetSnapshot),
    })),
  );
}

/** Null when `userId` cannot access the bike's fleet. */
async function loadCandidate(
  firestore: Firestore,
  userId: string | null,
  bikeSnapshot: DocumentSnapshot<Bike>,
) {
  const {fleetId} = getPathIds(bikeSnapshot.ref.path);
  const fleetSnapshot = fleetId
    ? await loadAccessibleFleetSnapshot(firestore, userId, fleetId)
    : null;
  const qrCode = String(bikeSnapshot.get('qrCode'));
  return fleetSnapshot && {qrCode, bikeSnapshot, fleetSnapshot};
}
