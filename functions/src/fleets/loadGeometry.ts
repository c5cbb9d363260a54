// These loaders never refuse: they skip each invalid document and mail its operator.
import {uniq} from 'es-toolkit';
import type {Query} from 'firebase-admin/firestore';
import {encodeCell, getSurroundingCells} from '../../../domain/geo/cells';
import {classifyPosition} from '../../../domain/geo/fleetGeometry';
import type {Position} from '../../../domain/schemas/common';
import {
  type FleetGeometry,
  type Geofence,
  geofenceSchema,
  parkingAreaSchema,
} from '../../../domain/schemas/fleet';
import type {Dependencies} from '../core/dependencies';
import {getFleetsRef, getParkingAreasRef, getZonesRef} from '../data/fleets';
import {validateDocument} from './invalidDocuments';

/** A fleet with more parking areas, or more zones, is read by cell. */
const MAX_WHOLE_FLEET_AREA_COUNT = 50;

type FleetAreas = Omit<FleetGeometry, 'boundary'>;

/** Null when the fleet is missing or its `boundary` is invalid. */
export async function loadBoundary(
  dependencies: Dependencies,
  fleetId: string,
): Promise<Geofence | null> {
  const snapshot = await getFleetsRef(dependencies.firestore)
    .doc(fleetId)
    .get();
  const fleet = await validateDocument(dependencies, snapshot);
  return (
    fleet?.boundary ??
    geofenceSchema.safeParse(snapshot.get('boundary')).data ??
    null
  );
}

/** All areas of a small fleet, or those around `position`. Takes two round trips. */
export async function loadStartAreas(
  dependencies: Dependencies,
  fleetId: string,
  position: Position | null,
): Promise<FleetAreas> {
  const cells = position ? getSurroundingCells(encodeCell(position)) : [];
  const isSmall = await isSmallFleet(dependencies, fleetId);
  return loadAreas(dependencies, fleetId, isSmall ? null : cells);
}

/** Enough geometry for `classifyPosition` at each of `positions`. */
export async function loadEndGeometry(
  dependencies: Dependencies,
  fleetId: string,
  positions: Position[],
): Promise<FleetGeometry> {
  const [boundary, areas] = await Promise.all([
    loadBoundary(dependencies, fleetId),
    loadAreas(dependencies, fleetId, uniq(positions.map(encodeCell))),
  ]);
  const geometry = {boundary, ...areas};
  const isOutsideParking = positions.some(position =>
    ['out_of_area', 'no_parking_zone'].includes(
      classifyPosition(position, geometry).kind,
    ),
  );
  // A query by cell misses an area whose `cells` is wrong, which `loadStartAreas` sent to the phone.
  return isOutsideParking && (await isSmallFleet(dependencies, fleetId))
    ? {boundary, ...(await loadAreas(dependencies, fleetId, null))}
    : geometry;
}

async function isSmallFleet({firestore}: Dependencies, fleetId: string) {
  const snapshots = await Promise.all(
    [
      getParkingAreasRef(firestore, fleetId),
      getZonesRef(firestore, fleetId),
    ].map(collection =>
      collection
        .limit(MAX_WHOLE_FLEET_AREA_COUNT + 1)
        .count()
        .get(),
    ),
  );
  return snapshots.every(
    snapshot => snapshot.data().count <= MAX_WHOLE_FLEET_AREA_COUNT,
  );
}

async function loadAreas(
  dependencies: Dependencies,
  fleetId: string,
  cells: string[] | null,
): Promise<FleetAreas> {
  const {firestore} = dependencies;
  const [parkingAreas, zones] = await Promise.all([
    loadByCell(dependencies, getParkingAreasRef(firestore, fleetId), cells),
    loadByCell(dependencies, getZonesRef(firestore, fleetId), cells),
  ]);
  return {
    parkingAreas: parkingAreas.validModels,
    zones: zones.validModels,
    cells,
    feeExemptCells: parkingAreas.invalidSnapshots.flatMap(snapshot =>
      parkingAreaSchema.shape.cells.parse(snapshot.get('cells')),
    ),
  };
}

async function loadByCell<Model>(
  dependencies: Dependencies,
  collection: Query<Model>,
  cells: string[] | null,
) {
  if (cells?.length === 0) {
    return {validModels: [], invalidSnapshots: []};
  }
  const query = cells
    ? collection.where('cells', 'array-contains-any', cells)
    : collection;
  const {docs} = await query.get();
  const models = await Promise.all(
    docs.map(snapshot => validateDocument(dependencies, snapshot)),
  );
  return {
    validModels: models.filter(model => model !== null),
    invalidSnapshots: docs.filter((_, index) => models[index] === null),
  };
}
