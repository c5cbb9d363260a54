// Large fleets are read by cell, so an area whose `cells` is incomplete would be missed,
// and a rider inside a parking area would be charged the out-of-area fee.
import {isSubset} from 'es-toolkit';
import type {DocumentReference} from 'firebase-admin/firestore';
import {getAreaInCells, getParkingAreaCells} from '../../../domain/geo/cells';
import {getGeofenceBounds} from '../../../domain/geo/geofence';
import type {ParkingArea, Zone} from '../../../domain/schemas/fleet';
import type {Dependencies} from '../core/dependencies';
import {getParkingAreasRef, getZonesRef} from '../data/fleets';
import {reportInvalidDocument, validateDocument} from './invalidDocuments';

/** Each cell is an index entry, and Firestore allows 40,000 for a document. */
const MAX_CELL_COUNT = 10_000;

export function repairParkingAreaCells(
  dependencies: Dependencies,
  parkingAreaId: string,
  {fleetId = ''}: Record<string, string>,
): Promise<void> {
  const areasRef = getParkingAreasRef(dependencies.firestore, fleetId);
  return repairCells(dependencies, areasRef.doc(parkingAreaId));
}

export function repairZoneCells(
  dependencies: Dependencies,
  zoneId: string,
  {fleetId = ''}: Record<string, string>,
): Promise<void> {
  const zonesRef = getZonesRef(dependencies.firestore, fleetId);
  return repairCells(dependencies, zonesRef.doc(zoneId));
}

async function repairCells<Area extends ParkingArea | Zone>(
  dependencies: Dependencies,
  areaRef: DocumentReference<Area>,
): Promise<void> {
  const snapshot = await areaRef.get();
  const area = await validateDocument(dependencies, snapshot);
  if (!area) {
    return;
  }
  if (getAreaInCells(getGeofenceBounds(area.polygon)) > MAX_CELL_COUNT) {
    await reportInvalidDocument(dependencies, areaRef.path, [
      {
        path: ['polygon'],
        message: `Expected at most ${MAX_CELL_COUNT} cells; split it into tiles`,
      },
    ]);
    return;
  }
  const cells = getParkingAreaCells(area.polygon);
  if (!isSubset(area.cells, cells)) {
    // After a concurrent write the precondition fails, and the trigger is retried.
    await areaRef.update({cells}, {lastUpdateTime: snapshot.updateTime});
  }
}
