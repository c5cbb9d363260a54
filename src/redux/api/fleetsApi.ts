import {collection, doc, query, where} from 'firebase/firestore';
import type {FleetCell} from '../../../domain/fleetListing';
import {
  fleetSchema,
  operatorSchema,
  parkingAreaSchema,
  pricingSchema,
} from '../../../domain/schemas/fleet';
import {fleetAccessSchema} from '../../../domain/schemas/user';
import {baseApi} from './baseApi';
import {defineDocumentListener, defineQueryListener} from './listeners';

export const fleetsApi = baseApi.injectEndpoints({
  endpoints: build => ({
    watchOperators: build.query(
      defineQueryListener(operatorSchema, (firestore, _argument: void) =>
        collection(firestore, 'operators'),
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
      defineQueryListener(
        parkingAreaSchema,
        (firestore, {fleetId, cell}: FleetCell) =>
          query(
            collection(firestore, 'fleets', fleetId, 'parkingAreas'),
            where('cells', 'array-contains', cell),
          ),
      ),
    ),
  }),
});

export const {
  useWatchOperatorsQuery,
  useWatchPublicFleetsQuery,
  useWatchFleetAccessQuery,
} = fleetsApi;
