import {
  collection,
  doc,
  type Firestore,
  getCountFromServer,
  query,
  where,
} from 'firebase/firestore';
import {groupConsecutiveCells} from '../../../domain/geo/cells';
import {
  type BikeKey,
  bikeSchema,
  type BikeType,
} from '../../../domain/schemas/fleet';
import {baseApi} from './baseApi';
import {defineCellListener} from './cellListeners';
import {defineDocumentListener} from './listeners';
import {defineCallableEndpoint, defineRequestEndpoint} from './requests';

interface BikeCountRequest {
  fleetId: string;
  /** Null counts every type. */
  bikeType: BikeType | null;
}

export const bikesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    watchBike: build.query({
      ...defineDocumentListener(
        bikeSchema,
        (firestore, {fleetId, bikeId}: BikeKey) =>
          doc(getBikesRef(firestore, fleetId), bikeId),
      ),
      // Revoking access stops the listener, so a new grant must not reuse it.
      keepUnusedDataFor: 0,
    }),
    watchCellBikes: build.query(
      defineCellListener({
        schema: bikeSchema,
        groupCells: groupConsecutiveCells,
        getQuery: (firestore, fleetId, cells) =>
          query(
            getBikesRef(firestore, fleetId),
            where('geohash', '>=', cells[0]),
            where('geohash', '<=', cells.at(-1)),
          ),
        isInCell: ({geohash}, cell) => geohash === cell,
      }),
    ),
    countAvailableBikes: build.query(
      defineRequestEndpoint(({clock, firebase}, request: BikeCountRequest) =>
        countAvailableBikes(
          firebase.firestore,
          request,
          clock.getCurrentTimeMs(),
        ),
      ),
    ),
    findBikeByCode: build.mutation(defineCallableEndpoint('findBikeByCode')),
  }),
});

export const {useWatchBikeQuery, useFindBikeByCodeMutation} = bikesApi;

function getBikesRef(firestore: Firestore, fleetId: string) {
  return collection(firestore, 'fleets', fleetId, 'bikes');
}

async function countAvailableBikes(
  firestore: Firestore,
  {fleetId, bikeType}: BikeCountRequest,
  nowMs: number,
): Promise<number> {
  const bikes = query(
    getBikesRef(firestore, fleetId),
    ...(bikeType ? [where('type', '==', bikeType)] : []),
  );
  // One `or` query would skip each bike that has no `reservedUntil` field.
  const [availableBikes, expiredReservations] = await Promise.all([
    getCountFromServer(query(bikes, where('status', '==', 'available'))),
    getCountFromServer(
      query(
        bikes,
        where('status', '==', 'reserved'),
        where('reservedUntil', '<=', nowMs),
      ),
    ),
  ]);
  return availableBikes.data().count + expiredReservations.data().count;
}
