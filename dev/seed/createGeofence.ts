import {offsetPosition} from '../../domain/geo/bounds';
import {convertGeoJsonToGeofence} from '../../domain/geo/geofence';
import type {Position} from '../../domain/schemas/common';
import type {Geofence} from '../../domain/schemas/fleet';

export type Offset = [eastMeters: number, northMeters: number];

export function createGeofence(origin: Position, vertices: Offset[]): Geofence {
  const ring = [...vertices, ...vertices.slice(0, 1)].map(
    ([eastMeters, northMeters]) => {
      const {lat, lng} = offsetPosition(origin, {eastMeters, northMeters});
      return [lng, lat];
    },
  );
  return convertGeoJsonToGeofence({type: 'Polygon', coordinates: [ring]});
}

export function createRectangle(
  center: Position,
  widthMeters: number,
  heightMeters = widthMeters,
): Geofence {
  const [east, north] = [widthMeters / 2, heightMeters / 2];
  return createGeofence(center, [
    [-east, -north],
    [east, -north],
    [east, north],
    [-east, north],
  ]);
}
