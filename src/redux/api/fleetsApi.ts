import {collection, doc, onSnapshot, query, where} from 'firebase/firestore';
import {
  fleetSchema,
  operatorSchema,
  parkingAreaSchema,
  pricingSchema,
} from '../../../domain/schemas/fleet';
import {fleetAccessSchema} from '../../../domain/schemas/user';
import {baseApi} from './baseApi';
import {defineCellListener} from './cellListeners';
import {
  defineDocumentListener,
  defineListener,
  defineQueryListener,
} from './listeners';

/** Firestore's limit for the values of `array-contains-any`. */
const MAX_DISJUNCTION_COUNT = 30;

export const fleetsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    watchOperators: build.query(
      defineQueryListener(operatorSchema, (firestore, _argument: void) =>
        collection(firestore, 'operators'),
      ),
    ),
    watchIsFirestoreConnected: build.query(
      defineListener<boolean, void>((firestore, _argument, observer) =>
        // The SDK shares this query with watchOperators, so it adds no reads.
        onSnapshot(
          collection(firestore, 'operators'),
          {includeMetadataChanges: true},
          ({metadata}) => observer.onValue(!metadata.fromCache),
          observer.onError,
        ),
      ),
    ),
    watchPublicFleets: build.query(
      defineQueryListener(fleetSchema, (firestore, _argument: void) =>
        query(collection(firestore, 'fleets'), where('private', '==', false)),
      ),
    ),
    watchFleetAccess: build.query(
      defineQueryListener(fleetAccessSchema, (firestore, userId: string) =>
        collection(firestore, 'users', userId, 'fleetAccess'),
      ),
    ),
    watchGrantedFleet: build.query({
      ...defineDocumentListener(
        // An invalid fleet is omitted, as in a query, so that it hides no others.
        fleetSchema.nullable().catch(null),
        (firestore, fleetId: string) => doc(firestore, 'fleets', fleetId),
      ),
      // Revoking access stops the listener, so a new grant must not reuse it.
      keepUnusedDataFor: 0,
    }),
    watchPricing: build.query(
      defineQueryListener(
        pricingSchema,
        (firestore, {fleetId}: {fleetId: string}) =>
          collection(firestore, 'fleets', fleetId, 'pricing'),
      ),
    ),
    watchCellParkingAreas: build.query(
      defineCellListener({
        schema: parkingAreaSchema,
        groupCells: chunkCells,
        getQuery: (firestore, fleetId, cells) =>
          query(
            collection(firestore, 'fleets', fleetId, 'parkingAreas'),
            where('cells', 'array-contains-any', cells),
          ),
        isInCell: ({cells}, cell) => cells.includes(cell),
      }),
    ),
  }),
});

export const {
  useWatchOperatorsQuery,
  useWatchIsFirestoreConnectedQuery,
  useWatchPublicFleetsQuery,
  useWatchFleetAccessQuery,
} = fleetsApi;

function chunkCells(cells: string[]): string[][] {
  const chunks = [];
  for (let index = 0; index < cells.length; index += MAX_DISJUNCTION_COUNT) {
    chunks.push(cells.slice(index, index + MAX_DISJUNCTION_COUNT));
  }
  return chunks;
}
