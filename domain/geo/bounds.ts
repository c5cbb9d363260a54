import {clamp} from 'es-toolkit';
import {getBounds, getDistance} from 'geolib';
import type {Bounds, Position} from '../schemas/common';

const METERS_PER_LATITUDE_DEGREE = 111_320;

/** The square whose sides are `radiusMeters` from `center`. */
export function createBounds(
  {lat, lng}: Position,
  radiusMeters: number,
): Bounds {
  return expandBounds(
    {south: lat, west: lng, north: lat, east: lng},
    radiusMeters,
  );
}

export function getEnclosingBounds(positions: Position[]): Bounds {
  const {minLat, minLng, maxLat, maxLng} = getBounds(positions);
  return {south: minLat, west: minLng, north: maxLat, east: maxLng};
}

/** Null when `first` and `second` do not overlap. */
export function intersectBounds(first: Bounds, second: Bounds): Bounds | null {
  const south = Math.max(first.south, second.south);
  const west = Math.max(first.west, second.west);
  const north = Math.min(first.north, second.north);
  const east = Math.min(first.east, second.east);
  return south <= north && west <= east ? {south, west, north, east} : null;
}

/** 0 inside `bounds`. */
export function getBoundsDistanceMeters(
  position: Position,
  {south, west, north, east}: Bounds,
): number {
  return getDistance(position, {
    lat: clamp(position.lat, south, north),
    lng: clamp(position.lng, west, east),
  });
}

export function getBoundsDiagonalMeters(bounds: Bounds): number {
  return getDistance(
    {lat: bounds.south, lng: bounds.west},
    {lat: bounds.north, lng: bounds.east},
  );
}

export function getBoundsCenter({south, west, north, east}: Bounds): Position {
  return {lat: (south + north) / 2, lng: (west + east) / 2};
}

export function offsetPosition(
  {lat, lng}: Position,
  {eastMeters = 0, northMeters = 0},
): Position {
  return {
    lat: lat + northMeters / METERS_PER_LATITUDE_DEGREE,
    lng: lng + eastMeters / getMetersPerLongitudeDegree(lat),
  };
}

/** The inverse of `offsetPosition`. Its error is below 0.1% within 10 km. */
export function getOffset(origin: Position, {lat, lng}: Position) {
  return {
    eastMeters: (lng - origin.lng) * getMetersPerLongitudeDegree(origin.lat),
    northMeters: (lat - origin.lat) * METERS_PER_LATITUDE_DEGREE,
  };
}

export function expandBounds(bounds: Bounds, marginMeters: number): Bounds {
  const latMargin = marginMeters / METERS_PER_LATITUDE_DEGREE;
  const lngMargin =
    marginMeters / getMetersPerLongitudeDegree(getBoundsCenter(bounds).lat);
  return {
    south: bounds.south - latMargin,
    west: bounds.west - lngMargin,
    north: bounds.north + latMargin,
    east: bounds.east + lngMargin,
  };
}

function getMetersPerLongitudeDegree(lat: number): number {
  return METERS_PER_LATITUDE_DEGREE * Math.cos((lat * Math.PI) / 180);
}
