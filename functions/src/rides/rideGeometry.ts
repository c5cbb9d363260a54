import type {Firestore} from 'firebase-admin/firestore';
import {encodeCell, getSurroundingCells} from '../../../domain/geo/cells';
import {
  classifyEndLocation,
  type EndLocation,
} from '../../../domain/geo/geofence';
import type {Position} from '../../../domain/schemas/common';
import type {Ride, RideGeometry} from '../../../domain/schemas/ride';
import {loadRequiredDocument} from '../core/firestore';
import {getFleetsRef, getParkingAreasRef} from '../data/fleets';

/** A fleet with more parking areas sends only those around the bike. */
const MAX_WHOLE_FLEET_AREA_COUNT = 50;

export async function loadRideGeometry(
  firestore: Firestore,
  {fleetId, startPosition}: Ride,
): Promise<RideGeometry> {
  const areasRef = getParkingAreasRef(firestore, fleetId);
  const [boundary, areaCount] = await Promise.all([
    loadBoundary(firestore, fleetId),
    areasRef
      .limit(MAX_WHOLE_FLEET_AREA_COUNT + 1)
      .count()
      .get(),
  ]);
  if (areaCount.data().count <= MAX_WHOLE_FLEET_AREA_COUNT) {
    const {docs} = await areasRef.get();
    return {
      boundary,
      parkingAreas: docs.map(area => area.data()),
      cells: null,
      zones: [],
      feeExemptCells: [],
    };
  }
  if (!startPosition) {
    return {
      boundary,
      parkingAreas: [],
      cells: [],
      zones: [],
      feeExemptCells: [],
    };
  }
  const cells = getSurroundingCells(encodeCell(startPosition));
  const parkingAreas = await loadParkingAreas(firestore, fleetId, cells);
  return {boundary, parkingAreas, cells, zones: [], feeExemptCells: []};
}

export async function loadEndLocation(
  firestore: Firestore,
  fleetId: string,
  position: Position | null,
): Promise<EndLocation | null> {
  if (!position) {
    return null;
  }
  const [boundary, parkingAreas] = await Promise.all([
    loadBoundary(firestore, fleetId),
    loadParkingAreas(firestore, fleetId, [encodeCell(position)]),
  ]);
  return classifyEndLocation(position, boundary, parkingAreas);
}

async function loadBoundary(firestore: Firestore, fleetId: string) {
  const fleet = await loadRequiredDocument(
    getFleetsRef(firestore).doc(fleetId),
  );
  return fleet.boundary;
}

async function loadParkingAreas(
  firestore: Firestore,
  fleetId: string,
  cells: string[],
) {
  const {docs} = await getParkingAreasRef(firestore, fleetId)
    .where('cells', 'array-contains-any', cells)
    .get();
  return docs.map(area => area.data());
}
