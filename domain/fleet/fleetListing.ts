import {sortBy} from 'es-toolkit';
import {getDistance} from 'geolib';
import {
  expandBounds,
  getBoundsCenter,
  getBoundsDistanceMeters,
  intersectBounds,
} from '../geo/bounds';
import {getCellCenter, getCellsInBounds} from '../geo/cells';
import {getGeofenceBounds} from '../geo/geofence';
import type {Bounds, Position} from '../schemas/common';
import type {Fleet, Operator} from '../schemas/fleet';

/** A ride may end just outside the boundary, so bikes are sought there too. */
const BOUNDARY_MARGIN_METERS = 100;

export interface FleetListing extends Fleet {
  operator: Operator;
  /** Contains the boundary and every position at which a ride can end. */
  bounds: Bounds;
}

/** The unit in which the map requests and stores data. */
export interface FleetCell {
  fleetId: string;
  cell: string;
}

/** Sorted by name. Omits a fleet whose operator is missing, since it has no tax rate. */
export function createFleetListings(
  fleets: Fleet[],
  operators: Operator[],
): FleetListing[] {
  const operatorsById = new Map(operators.map(entry => [entry.id, entry]));
  return fleets
    .flatMap(fleet => {
      const operator = operatorsById.get(fleet.operatorId);
      const bounds = expandBounds(
        getGeofenceBounds(fleet.boundary),
        BOUNDARY_MARGIN_METERS,
      );
      return operator ? [{...fleet, operator, bounds}] : [];
    })
    .sort((first, second) => first.name.localeCompare(second.name));
}

export function sortFleetsByDistance(
  fleets: FleetListing[],
  position: Position,
): FleetListing[] {
  return sortBy(fleets, [
    ({bounds}) => getBoundsDistanceMeters(position, bounds),
  ]);
}

/** Nearest to the centre of `bounds` first. */
export function getFleetsInBounds(
  fleets: FleetListing[],
  bounds: Bounds,
): FleetListing[] {
  return sortFleetsByDistance(
    fleets.filter(fleet => intersectBounds(fleet.bounds, bounds)),
    getBoundsCenter(bounds),
  );
}

/** The cells of `bounds` that each fleet covers, nearest to the centre first. */
export function getFleetCells(
  fleets: FleetListing[],
  bounds: Bounds,
): FleetCell[] {
  const center = getBoundsCenter(bounds);
  const fleetCells = fleets.flatMap(fleet => {
    const overlap = intersectBounds(fleet.bounds, bounds);
    const cells = overlap ? getCellsInBounds(overlap) : [];
    return cells.map(cell => ({fleetId: fleet.id, cell}));
  });
  return sortBy(fleetCells, [
    ({cell}) => getDistance(center, getCellCenter(cell)),
  ]);
}
