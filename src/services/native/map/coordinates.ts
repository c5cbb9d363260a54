import type {BoundingBox, LatLng, Region} from 'react-native-maps';
import {getBoundsCenter} from '../../../../domain/geo/bounds';
import type {Bounds, Position} from '../../../../domain/schemas/common';

export function convertPositionToLatLng({lat, lng}: Position): LatLng {
  return {latitude: lat, longitude: lng};
}

export function convertBoundsToRegion(bounds: Bounds): Region {
  return {
    ...convertPositionToLatLng(getBoundsCenter(bounds)),
    latitudeDelta: bounds.north - bounds.south,
    longitudeDelta: bounds.east - bounds.west,
  };
}

/** Clamps the result, because a zoomed-out region exceeds the coordinate range. */
export function convertRegionToBounds({
  latitude,
  longitude,
  latitudeDelta,
  longitudeDelta,
}: Region): Bounds {
  // longitudeDelta is negative when the view crosses the antimeridian.
  const widthDegrees =
    longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return {
    south: Math.max(latitude - latitudeDelta / 2, -90),
    west: Math.max(longitude - widthDegrees / 2, -180),
    north: Math.min(latitude + latitudeDelta / 2, 90),
    east: Math.min(longitude + widthDegrees / 2, 180),
  };
}

export function convertBoundingBoxToBounds({
  southWest,
  northEast,
}: BoundingBox): Bounds {
  return {
    south: southWest.latitude,
    west: southWest.longitude,
    north: northEast.latitude,
    east: northEast.longitude,
  };
}
