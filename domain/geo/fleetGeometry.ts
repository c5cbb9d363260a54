import {minBy, sortBy, uniqBy} from 'es-toolkit';
import type {Position, PositionFix} from '../schemas/common';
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
  findNearestParkingArea,
  GEOFENCE_TOLERANCE_METERS,
  getEdgeOffsets,
  getGeofenceDistanceMeters,
  isInsideGeofence,
  mayBeWithinDistance,
} from './geofence';

const ZONE_KINDS_BY_SEVERITY: ZoneKind[] = ['no_riding', 'no_parking', 'slow'];

/** How far beyond the edge of a zone or of the boundary a suggested position lies. */
const EDGE_MARGIN_METERS = 5;
/** Bounds the point-in-polygon tests of one search. */
const MAX_CANDIDATE_COUNT = 500;
/** Candidates in one square of this size count as one, so a dense outline does not exhaust `MAX_CANDIDATE_COUNT`. */
const CANDIDATE_SPACING_METERS = 5;

export interface EndPosition {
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

/**
 * The zones that contain `fix`, the most restrictive first. One of `previousZones` stays
 * until `fix` is further outside than its error, so that jitter at an edge changes nothing.
 */
export function findCurrentZones(
  fix: Position & Partial<PositionFix>,
  zones: Zone[],
  previousZones: Zone[] = [],
): Zone[] {
  const exitMeters = Math.max(
    GEOFENCE_TOLERANCE_METERS,
    fix.accuracyMeters ?? 0,
  );
  return sortBy(
    zones.filter(({id, polygon}) =>
      previousZones.some(zone => zone.id === id)
        ? getGeofenceDistanceMeters(fix, polygon) <= exitMeters
        : isInsideGeofence(fix, polygon),
    ),
    [
      ({kind}) => ZONE_KINDS_BY_SEVERITY.indexOf(kind),
      ({speedLimitKph}) => speedLimitKph ?? Infinity,
    ],
  );
}

/** The nearest point on the edge of the nearest of `parkingAreas`. */
export function findNearestParkingPosition(
  origin: Position,
  parkingAreas: ParkingArea[],
): EndPosition | null {
  const nearest = findNearestParkingArea(origin, parkingAreas);
  const positions = nearest
    ? getEdgePositions(origin, nearest.parkingArea)
    : [];
  return minBy(positions, ({distanceMeters}) => distanceMeters) ?? null;
}

/**
 * For an `origin` at which a ride cannot end, the nearest position at which it can: in
 * a parking area, or across the edge of a zone or of the boundary.
 */
export function findNearestEndPosition(
  origin: Position,
  geometry: FleetGeometry,
): EndPosition | null {
  const unrestricted = findUnrestrictedPosition(origin, geometry);
  const maxMeters = unrestricted?.distanceMeters ?? Infinity;
  const candidates = geometry.parkingAreas
    .filter(({polygon}) => mayBeWithinDistance(origin, polygon, maxMeters))
    .flatMap(parkingArea => getEdgePositions(origin, parkingArea))
    .filter(({distanceMeters}) => distanceMeters <= maxMeters);
  const parking = selectNearest(candidates).find(
    ({position}) =>
      classifyPosition(position, geometry).kind === 'parking_area',
  );
  return parking ?? unrestricted ?? null;
}

function getEdgePositions(
  origin: Position,
  parkingArea: ParkingArea,
): EndPosition[] {
  return getEdgeOffsets(origin, parkingArea.polygon).map(offset => ({
    position: offsetPosition(origin, offset),
    distanceMeters: offset.distanceMeters,
    parkingArea,
  }));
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
  const offsets = [boundary, ...restrictedPolygons]
    .flatMap(polygon => getEdgeOffsets(origin, polygon))
    .filter(({distanceMeters}) => distanceMeters > 0);
  const candidates = selectNearest(uniqBy(offsets, getSquareKey)).map(offset =>
    extendPastEdge(origin, offset),
  );
  return candidates.find(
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

function getSquareKey({eastMeters, northMeters}: EdgeOffset): string {
  const column = Math.round(eastMeters / CANDIDATE_SPACING_METERS);
  const row = Math.round(northMeters / CANDIDATE_SPACING_METERS);
  return `${column},${row}`;
}

function selectNearest<Candidate extends {distanceMeters: number}>(
  candidates: Candidate[],
): Candidate[] {
  return [...candidates]
    .sort((first, second) => first.distanceMeters - second.distanceMeters)
    .slice(0, MAX_CANDIDATE_COUNT);
}
