import {
  collection,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  where,
} from 'firebase/firestore';
import {
  type FleetGeometry,
  parkingAreaSchema,
  zoneSchema,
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

/** The valid parking areas and zones of `cells`. */
export async function loadFleetAreas(
  {firestore}: FirebaseClient,
  fleetId: string,
  cells: string[],
): Promise<Omit<FleetGeometry, 'boundary' | 'cells'>> {
  const loadCollection = (collectionId: string) =>
    getDocsFromServer(
      query(
        collection(firestore, 'fleets', fleetId, collectionId),
        where('cells', 'array-contains-any', cells),
      ),
    );
  const [areas, zones] = await Promise.all([
    loadCollection('parkingAreas'),
    loadCollection('zones'),
  ]);
  const parkingAreas = parseDocuments(areas.docs, parkingAreaSchema);
  return {
    parkingAreas,
    zones: parseDocuments(zones.docs, zoneSchema),
    feeExemptCells: areas.docs
      .filter(({id}) => !parkingAreas.some(area => area.id === id))
      .flatMap(area => parkingAreaSchema.shape.cells.parse(area.get('cells'))),
  };
}
