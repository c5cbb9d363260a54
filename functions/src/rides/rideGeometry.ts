import type {Firestore} from 'firebase-admin/firestore';
import {encodeCell} from '../../../domain/geo/cells';
import {
  classifyEndLocation,
  type EndLocation,
} from '../../../domain/geo/geofence';
import type {Position} from '../../../domain/schemas/common';
import {loadRequiredDocument} from '../core/firestore';
import {getFleetsRef, getParkingAreasRef} from '../data/fleets';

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
