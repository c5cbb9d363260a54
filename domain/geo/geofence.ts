import {clamp} from 'es-toolkit';
import type {MultiPolygon, Polygon} from 'geojson';
import {type Bounds, type Position, positionSchema} from '../schemas/common';
import type {Geofence, ParkingArea, Zone} from '../schemas/fleet';
import {getOffset} from './bounds';

/** A position within this distance counts as inside, because GPS error exceeds a parking area's size. */
export const GEOFENCE_TOLERANCE_METERS = 20;

type ParkingGeometry = Pick<ParkingArea, 'id' | 'polygon'>;
type ZoneGeometry = Pick<Zone, 'id' | 'kind' | 'polygon'>;

export type EndLocation =
  | {kind: 'parking_area'; parkingAreaId: string}
  | {kind: 'out_of_area'}
  | {kind: 'outside_boundary'}
  /** In a `no_parking` or `no_riding` zone. */
  | {kind: 'no_parking_zone'; zoneId: string}
  /** The geometry is invalid here, so the ride can end without a fee. */
  | {kind: 'fee_exempt'};

/** From a position to the nearest point of one edge. */
export interface EdgeOffset {
  eastMeters: number;
  northMeters: number;
  distanceMeters: number;
}

export function convertGeoJsonToGeofence(
  geometry: Polygon | MultiPolygon,
): Geofence {
  const polygons =
    geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
  return {
    polygons: polygons.map(rings => ({
      rings: rings.map(ring => ({
        points: ring.map(([lng, lat]) => positionSchema.parse({lat, lng})),
      })),
    })),
  };
}

/** `GEOFENCE_TOLERANCE_METERS` favours the rider at every edge. */
export function classifyEndLocation(
  position: Position,
  boundary: Geofence,
  parkingAreas: ParkingGeometry[],
  zones: ZoneGeometry[] = [],
): EndLocation {
  if (
    getGeofenceDistanceMeters(position, boundary) > GEOFENCE_TOLERANCE_METERS
  ) {
    return {kind: 'outside_boundary'};
  }
  const nearest = findNearestParkingArea(position, parkingAreas);
  if (nearest && nearest.distanceMeters <= GEOFENCE_TOLERANCE_METERS) {
    return {kind: 'parking_area', parkingAreaId: nearest.parkingArea.id};
  }
  const zone = zones.find(
    ({kind, polygon}) =>
      kind !== 'slow' &&
      isInsideGeofence(position, polygon) &&
      getEdgeDistanceMeters(position, polygon) > GEOFENCE_TOLERANCE_METERS,
  );
  return zone
    ? {kind: 'no_parking_zone', zoneId: zone.id}
    : {kind: 'out_of_area'};
}

export function findNearestParkingArea<Area extends ParkingGeometry>(
  position: Position,
  parkingAreas: Area[],
): {parkingArea: Area; distanceMeters: number} | null {
  let nearest = null;
  for (const parkingArea of parkingAreas) {
    if (
      nearest &&
      !mayBeWithinDistance(
        position,
        parkingArea.polygon,
        nearest.distanceMeters,
      )
    ) {
      continue;
    }
    const distanceMeters = getGeofenceDistanceMeters(
      position,
      parkingArea.polygon,
    );
    if (nearest === null || distanceMeters < nearest.distanceMeters) {
      nearest = {parkingArea, distanceMeters};
    }
  }
  return nearest;
}

/** 0 inside `geofence`; otherwise the distance to its nearest edge. */
export function getGeofenceDistanceMeters(
  position: Position,
  geofence: Geofence,
): number {
  return isInsideGeofence(position, geofence)
    ? 0
    : getEdgeDistanceMeters(position, geofence);
}

export function getGeofenceBounds({polygons}: Geofence): Bounds {
  const bounds = {south: 90, west: 180, north: -90, east: -180};
  for (const {rings} of polygons) {
    for (const {lat, lng} of rings[0]?.points ?? []) {
      bounds.south = Math.min(bounds.south, lat);
      bounds.west = Math.min(bounds.west, lng);
      bounds.north = Math.max(bounds.north, lat);
      bounds.east = Math.max(bounds.east, lng);
    }
  }
  return bounds;
}

/** Tests only the bounds of `geofence`, which is cheaper than measuring each edge. */
export function mayBeWithinDistance(
  position: Position,
  geofence: Geofence,
  distanceMeters: number,
): boolean {
  const {south, west, north, east} = getGeofenceBounds(geofence);
  const {eastMeters, northMeters} = getOffset(position, {
    lat: clamp(position.lat, south, north),
    lng: clamp(position.lng, west, east),
  });
  return Math.hypot(eastMeters, northMeters) <= distanceMeters;
}

export function isInsideGeofence(
  position: Position,
  {polygons}: Geofence,
): boolean {
  return polygons.some(
    ({rings: [outline, ...holes]}) =>
      outline !== undefined &&
      isInsideRing(position, outline.points) &&
      !holes.some(hole => isInsideRing(position, hole.points)),
  );
}

/** Ray casting. geolib's `isPointInPolygon` parses each coordinate, which is too slow for every fix of a ride. */
function isInsideRing({lat, lng}: Position, points: Position[]): boolean {
  let isInside = false;
  let start = points.at(-1);
  for (const end of points) {
    if (start && start.lng > lng !== end.lng > lng) {
      const slope = (end.lat - start.lat) / (end.lng - start.lng);
      if (lat < start.lat + slope * (lng - start.lng)) {
        isInside = !isInside;
      }
    }
    start = end;
  }
  return isInside;
}

/** One offset for each edge of `geofence`, holes included. */
export function getEdgeOffsets(
  position: Position,
  {polygons}: Geofence,
): EdgeOffset[] {
  return polygons
    .flatMap(({rings}) => rings)
    .flatMap(({points}) =>
      points.map((point, index) =>
        getEdgeOffset(position, points.at(index - 1) ?? point, point),
      ),
    );
}

function getEdgeOffset(
  position: Position,
  edgeStart: Position,
  edgeEnd: Position,
): EdgeOffset {
  const start = getOffset(position, edgeStart);
  const end = getOffset(position, edgeEnd);
  const deltaEast = end.eastMeters - start.eastMeters;
  const deltaNorth = end.northMeters - start.northMeters;
  const squaredLength = deltaEast ** 2 + deltaNorth ** 2;
  const dotProduct =
    -start.eastMeters * deltaEast - start.northMeters * deltaNorth;
  const fraction =
    squaredLength === 0 ? 0 : clamp(dotProduct / squaredLength, 0, 1);
  const eastMeters = start.eastMeters + fraction * deltaEast;
  const northMeters = start.northMeters + fraction * deltaNorth;
  return {
    eastMeters,
    northMeters,
    distanceMeters: Math.hypot(eastMeters, northMeters),
  };
}

function getEdgeDistanceMeters(position: Position, geofence: Geofence): number {
  return getEdgeOffsets(position, geofence).reduce(
    (minimum, {distanceMeters}) => Math.min(minimum, distanceMeters),
    Infinity,
  );
}
