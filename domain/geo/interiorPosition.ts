import {range, sortBy} from 'es-toolkit';
import type {Bounds, Position} from '../schemas/common';
import type {Geofence} from '../schemas/fleet';
import {isInsideGeofence} from './geofence';

const GRID_RATIOS = range(1, 8).map(index => index / 8);
/** A 7 × 7 grid in the unit square, nearest to its centre first. */
const GRID_POINTS = sortBy(
  GRID_RATIOS.flatMap(x => GRID_RATIOS.map(y => ({x, y}))),
  [({x, y}) => Math.hypot(x - 0.5, y - 0.5)],
);

/**
 * A position inside `geofence` near the centre of `bounds`, which itself can be
 * outside a concave polygon. Undefined when no point of the grid is inside.
 */
export function findInteriorPosition(
  geofence: Geofence,
  {south, west, north, east}: Bounds,
): Position | undefined {
  return GRID_POINTS.map(({x, y}) => ({
    lat: south + y * (north - south),
    lng: west + x * (east - west),
  })).find(position => isInsideGeofence(position, geofence));
}
