import {sortBy} from 'es-toolkit';
import ngeohash from 'ngeohash';
import type {Bounds, Position} from '../schemas/common';
import type {FleetGeometry, Geofence} from '../schemas/fleet';
import {expandBounds} from './bounds';
import {GEOFENCE_TOLERANCE_METERS, getGeofenceBounds} from './geofence';

/** A cell is a 6-character geohash: about 1.2 × 0.6 km at the equator. */
const CELL_PRECISION = 6;
const BITS_PER_CHARACTER = 5;
const CELL_WIDTH_DEGREES = 360 / 2 ** 15;
const CELL_HEIGHT_DEGREES = 180 / 2 ** 15;

export function encodeCell({lat, lng}: Position): string {
  return ngeohash.encode(lat, lng, CELL_PRECISION);
}

export function getCellCenter(cell: string): Position {
  const {latitude, longitude} = ngeohash.decode(cell);
  return {lat: latitude, lng: longitude};
}

/** Unlike the number of cells that `bounds` touches, this is constant during a pan. */
export function getAreaInCells({south, west, north, east}: Bounds): number {
  return (
    ((east - west) / CELL_WIDTH_DEGREES) *
    ((north - south) / CELL_HEIGHT_DEGREES)
  );
}

export function getCellsInBounds({south, west, north, east}: Bounds): string[] {
  return ngeohash.bboxes(south, west, north, east, CELL_PRECISION);
}

/** Includes every cell in which a position counts as inside `polygon`. */
export function getParkingAreaCells(polygon: Geofence): string[] {
  return getCellsInBounds(
    expandBounds(getGeofenceBounds(polygon), GEOFENCE_TOLERANCE_METERS),
  );
}

/**
 * Splits `cells` into sorted ranges of consecutive geohashes. The range that
 * contains the earliest element of `cells` comes first.
 */
export function groupConsecutiveCells(cells: string[]): string[][] {
  const ranges: string[][] = [];
  let previousIndex = -Infinity;
  for (const cell of [...cells].sort()) {
    const index = getCellIndex(cell);
    if (index === previousIndex + 1) {
      ranges.at(-1)?.push(cell);
    } else {
      ranges.push([cell]);
    }
    previousIndex = index;
  }
  return sortBy(ranges, [
    range => cells.findIndex(cell => range.includes(cell)),
  ]);
}

function getCellIndex(cell: string): number {
  const {lat, lng} = getCellCenter(cell);
  return ngeohash.encode_int(lat, lng, CELL_PRECISION * BITS_PER_CHARACTER);
}

/** `cell` and its eight neighbours. */
export function getSurroundingCells(cell: string): string[] {
  return [cell, ...ngeohash.neighbors(cell)];
}

/** False when the fleet may have a parking area or zone at `position` that `geometry` lacks. */
export function coversPosition(
  {cells}: Pick<FleetGeometry, 'cells'>,
  position: Position,
): boolean {
  return cells === null || cells.includes(encodeCell(position));
}
