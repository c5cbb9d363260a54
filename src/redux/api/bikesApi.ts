import {zipObject} from 'es-toolkit';
import {
  collection,
  doc,
  type Firestore,
  getCountFromServer,
  query,
  where,
} from 'firebase/firestore';
import {
  type BikeKey,
  bikeSchema,
  type BikeType,
} from '../../../domain/schemas/fleet';
import {baseApi} from './baseApi';
import {defineDocumentListener} from './listeners';
import {defineCallableEndpoint, defineRequestEndpoint} from './requests';

interface BikeCountRequest {
  fleetIds: string[];
  /** Null counts every type. */
  bikeType: BikeType | null;
  nowMs: number;
}

const bikesApi = baseApi.injectEndpoints({
  endpoints: build => ({
    watchBike: build.query({
      ...defineDocumentListener(
        // An invalid bike is unavailable, which a retry would not change.
        bikeSchema.nullable().catch(null),
        (firestore, {fleetId, bikeId}: BikeKey) =>
          doc(getBikesRef(firestore, fleetId), bikeId),
      ),
      // Revoking access stops the listener, so a new grant must not reuse it.
      keepUnusedDataFor: 0,
    }),
    countAvailableBikes: build.query(
      defineRequestEndpoint(({firebase}, request: BikeCountRequest) =>
        countBikesByFleetId(firebase.firestore, request),
      ),
    ),
    findBikeByCode: build.query(defineCallableEndpoint('findBikeByCode')),
  }),
});

export const {
  useWatchBikeQuery,
  useCountAvailableBikesQuery,
  useFindBikeByCodeQuery,
  useLazyFindBikeByCodeQuery,
} = bikesApi;

function getBikesRef(firestore: Firestore, fleetId: string) {
  return collection(firestore, 'fleets', fleetId, 'bikes');
}

/** The count of a fleet whose query fails is null, which leaves the other fleets unaffected. */
async function countBikesByFleetId(
  firestore: Firestore,
  request: BikeCountRequest,
): Promise<Record<string, number | null>> {
  const counts = await Promise.all(
    request.fleetIds.map(fleetId =>
      countAvailableBikes(firestore, fleetId, request).catch(() => null),
    ),
  );
  return zipObject(request.fleetIds, counts);
}

async function countAvailableBikes(
  firestore: Firestore,
  fleetId: string,
  {bikeType, nowMs}: BikeCountRequest,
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
