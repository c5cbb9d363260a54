import type {MultiPolygon, Polygon} from 'geojson';
import {getDistanceFromLine, isPointInPolygon} from 'geolib';
import {type Bounds, type Position, positionSchema} from '../schemas/common';
import type {Geofence, ParkingArea} from '../schemas/fleet';

/** GPS error exceeds the size of a typical bay, so near counts as inside. */
export const GEOFENCE_TOLERANCE_METERS = 20;

type ParkingGeometry = Pick<ParkingArea, 'id' | 'polygon'>;

export type EndLocation =
  | {kind: 'parking_area'; parkingAreaId: string}
  | {kind: 'out_of_area'}
  | {kind: 'outside_boundary'};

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

export function classifyEndLocation(
  position: Position,
  boundary: Geofence,
  parkingAreas: ParkingGeometry[],
): EndLocation {
  if (
    getGeofenceDistanceMeters(position, boundary) > GEOFENCE_TOLERANCE_METERS
  ) {
    return {kind: 'outside_boundary'};
  }
  const nearest = findNearestParkingArea(position, parkingAreas);
  return nearest && nearest.distanceMeters <= GEOFENCE_TOLERANCE_METERS
    ? {kind: 'parking_area', parkingAreaId: nearest.parkingArea.id}
    : {kind: 'out_of_area'};
}

export function findNearestParkingArea<Area extends ParkingGeometry>(
  position: Position,
  parkingAreas: Area[],
): {parkingArea: Area; distanceMeters: number} | null {
  let nearest = null;
  for (const parkingArea of parkingAreas) {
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
  if (isInsideGeofence(position, geofence)) {
    return 0;
  }
  let distanceMeters = Infinity;
  for (const {points} of geofence.polygons.flatMap(({rings}) => rings)) {
    points.forEach((point, index) => {
      const previousPoint = points.at(index - 1) ?? point;
      distanceMeters = Math.min(
        distanceMeters,
        getDistanceFromLine(position, previousPoint, point),
      );
    });
  }
  return distanceMeters;
}

export function getGeofenceBounds({polygons}: Geofence): Bounds {
  return polygons
    .flatMap(({rings}) => rings[0]?.points ?? [])
    .reduce<Bounds>(
      (bounds, {lat, lng}) => ({
        south: Math.min(bounds.south, lat),
        west: Math.min(bounds.west, lng),
        north: Math.max(bounds.north, lat),
        east: Math.max(bounds.east, lng),
      }),
      {south: 90, west: 180, north: -90, east: -180},
    );
}

function isInsideGeofence(position: Position, {polygons}: Geofence): boolean {
  return polygons.some(
    ({rings: [outline, ...holes]}) =>
      outline !== undefined &&
      isPointInPolygon(position, outline.points) &&
      !holes.some(hole => isPointInPolygon(position, hole.points)),
  );
}
