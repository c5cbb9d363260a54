import {minBy, sortBy} from 'es-toolkit';
import type {Position} from '../schemas/common';
import type {
  FleetGeometry,
  ParkingArea,
  Zone,
  ZoneKind,
} from '../schemas/fleet';
import {offsetPosition} from './bounds';
import {encodeCell} from './cells';
import {
  classifyEndLocation,
  type EdgeOffset,
  type EndLocation,
  getEdgeOffsets,
  isInsideGeofence,
} from './geofence';

const ZONE_KINDS_BY_SEVERITY: ZoneKind[] = ['no_riding', 'no_parking', 'slow'];

/** How far beyond the edge of a zone or of the boundary a suggested position lies. */
const EDGE_MARGIN_METERS = 5;
/** Bounds the point-in-polygon tests of one search. */
const MAX_CANDIDATE_COUNT = 200;

interface EndPosition {
  position: Position;
  distanceMeters: number;
  /** Null outside parking areas, where the fleet's out-of-area fee applies. */
  parkingArea: ParkingArea | null;
}

/** `classifyEndLocation`, except that invalid geometry gives `fee_exempt`. */
export function classifyPosition(
  position: Position,
  {boundary, parkingAreas, zones, feeExemptCells}: FleetGeometry,
): EndLocation {
  if (!boundary) {
    return {kind: 'fee_exempt'};
  }
  const location = classifyEndLocation(position, boundary, parkingAreas, zones);
  // The invalid parking area may contain `position`, and would then override a zone.
  const isExempt =
    (location.kind === 'out_of_area' || location.kind === 'no_parking_zone') &&
    feeExemptCells.includes(encodeCell(position));
  return isExempt ? {kind: 'fee_exempt'} : location;
}

/** The most restrictive zone that contains `position`. */
export function findZone(position: Position, zones: Zone[]): Zone | null {
  const [zone] = sortBy(
    zones.filter(({polygon}) => isInsideGeofence(position, polygon)),
    [
      ({kind}) => ZONE_KINDS_BY_SEVERITY.indexOf(kind),
      ({speedLimitKph}) => speedLimitKph ?? Infinity,
    ],
  );
  return zone ?? null;
}

/**
 * For a `position` at which a ride cannot end, the nearest at which it can: in a
 * parking area, or across the edge of a zone or of the boundary.
 */
export function findNearestEndPosition(
  position: Position,
  geometry: FleetGeometry,
): EndPosition | null {
  const candidates = [
    findParkingPosition(position, geometry),
    findUnrestrictedPosition(position, geometry),
  ].filter(candidate => candidate !== undefined);
  return minBy(candidates, ({distanceMeters}) => distanceMeters) ?? null;
}

function findParkingPosition(origin: Position, geometry: FleetGeometry) {
  const candidates = geometry.parkingAreas.flatMap(parkingArea =>
    getEdgeOffsets(origin, parkingArea.polygon).map(offset => ({
      position: offsetPosition(origin, offset),
      distanceMeters: offset.distanceMeters,
      parkingArea,
    })),
  );
  return selectNearest(candidates).find(
    ({position}) =>
      classifyPosition(position, geometry).kind === 'parking_area',
  );
}

function findUnrestrictedPosition(
  origin: Position,
  {boundary, zones}: FleetGeometry,
) {
  if (!boundary) {
    return undefined;
  }
  const restrictedPolygons = zones
    .filter(({kind}) => kind !== 'slow')
    .map(({polygon}) => polygon);
  const candidates = [boundary, ...restrictedPolygons]
    .flatMap(polygon => getEdgeOffsets(origin, polygon))
    .filter(({distanceMeters}) => distanceMeters > 0)
    .map(offset => extendPastEdge(origin, offset));
  return selectNearest(candidates).find(
    ({position}) =>
      isInsideGeofence(position, boundary) &&
      !restrictedPolygons.some(polygon => isInsideGeofence(position, polygon)),
  );
}

function extendPastEdge(origin: Position, offset: EdgeOffset): EndPosition {
  const distanceMeters = offset.distanceMeters + EDGE_MARGIN_METERS;
  const scale = distanceMeters / offset.distanceMeters;
  const position = offsetPosition(origin, {
    eastMeters: offset.eastMeters * scale,
    northMeters: offset.northMeters * scale,
  });
  return {position, distanceMeters, parkingArea: null};
}

function selectNearest(candidates: EndPosition[]): EndPosition[] {
  return sortBy(candidates, ['distanceMeters']).slice(0, MAX_CANDIDATE_COUNT);
}
