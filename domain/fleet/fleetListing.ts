import {sortBy, uniq} from 'es-toolkit';
import {getDistance} from 'geolib';
import {
  getBoundsCenter,
  getBoundsDistanceMeters,
  intersectBounds,
} from '../geo/bounds';
import {getCellCenter, getCellsInBounds} from '../geo/cells';
import type {Bounds, Position} from '../schemas/common';
import type {Fleet, Operator} from '../schemas/fleet';
import type {District, FleetSummary} from '../schemas/fleetSummary';

const MAX_VISIBLE_FLEET_COUNT = 30;

export interface FleetListing extends Fleet {
  operator: Operator;
}

export function findNearestDistrict(
  {districts}: FleetSummary,
  position: Position,
): District {
  return districts.reduce((nearest, district) =>
    getBoundsDistanceMeters(position, district.bounds) <
    getBoundsDistanceMeters(position, nearest.bounds)
      ? district
      : nearest,
  );
}

/** 0 inside the bounds of a district. */
export function getFleetDistanceMeters(
  fleet: FleetSummary,
  position: Position,
): number {
  return getBoundsDistanceMeters(
    position,
    findNearestDistrict(fleet, position).bounds,
  );
}

export function sortFleetsByDistance(
  fleets: FleetSummary[],
  position: Position,
): FleetSummary[] {
  return sortBy(fleets, [fleet => getFleetDistanceMeters(fleet, position)]);
}

/** The `MAX_VISIBLE_FLEET_COUNT` nearest to the centre of `bounds`, nearest first. */
export function getFleetsInBounds(
  fleets: FleetSummary[],
  bounds: Bounds,
): FleetSummary[] {
  return sortFleetsByDistance(
    fleets.filter(fleet => getOverlaps(fleet, bounds).length > 0),
    getBoundsCenter(bounds),
  ).slice(0, MAX_VISIBLE_FLEET_COUNT);
}

/** Identifies the unit in which the map reads and stores bikes, parking areas and zones. */
export function createCellKey(fleetId: string, cell: string): string {
  return `${fleetId}/${cell}`;
}

/** `cell` is empty when `key` is only an id. */
export function parseCellKey(key: string) {
  const [fleetId = '', cell = ''] = key.split('/');
  return {fleetId, cell};
}

/** The keys of the cells of `bounds` that each fleet covers, nearest to the centre first. */
export function getCellKeys(fleets: FleetSummary[], bounds: Bounds): string[] {
  const center = getBoundsCenter(bounds);
  const fleetCells = fleets.flatMap(fleet =>
    uniq(getOverlaps(fleet, bounds).flatMap(getCellsInBounds)).map(cell => ({
      key: createCellKey(fleet.id, cell),
      distanceMeters: getDistance(center, getCellCenter(cell)),
    })),
  );
  return sortBy(fleetCells, ['distanceMeters']).map(({key}) => key);
}

function getOverlaps({districts}: FleetSummary, bounds: Bounds): Bounds[] {
  return districts.flatMap(
    district => intersectBounds(district.bounds, bounds) ?? [],
  );
}
