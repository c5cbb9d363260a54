import {
  collection,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  where,
} from 'firebase/firestore';
import {
  type ParkingArea,
  parkingAreaSchema,
} from '../../../domain/schemas/fleet';
import {rideSchema} from '../../../domain/schemas/ride';
import type {FirebaseClient} from '../../config/firebase';
import {baseApi} from './baseApi';
import {defineQueryListener} from './listeners';
import {parseDocuments} from './snapshots';

export const {useWatchLatestRideQuery} = baseApi.injectEndpoints({
  endpoints: build => ({
    watchLatestRide: build.query(
      defineQueryListener(rideSchema, (firestore, userId: string) =>
        query(
          collection(firestore, 'rides'),
          where('userId', '==', userId),
          orderBy('createdAt', 'desc'),
          limit(1),
        ),
      ),
    ),
  }),
});

export async function loadParkingAreas(
  {firestore}: FirebaseClient,
  fleetId: string,
  cells: string[],
): Promise<ParkingArea[]> {
  const {docs} = await getDocsFromServer(
    query(
      collection(firestore, 'fleets', fleetId, 'parkingAreas'),
      where('cells', 'array-contains-any', cells),
    ),
  );
  return parseDocuments(docs, parkingAreaSchema);
}
