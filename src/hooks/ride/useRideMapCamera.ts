import {useEffect, useRef, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import {
  getBoundsCenter,
  getBoundsDiagonalMeters,
  getEnclosingBounds,
  getOffset,
  offsetPosition,
} from '../../../domain/geo/bounds';
import type {Bounds, Position} from '../../../domain/schemas/common';
import type {MapViewHandle} from '../../services/mapView';

const MIN_METERS_PER_POINT = 0.6;
/** A smaller change of the bounds does not move the camera, so that GPS jitter causes no animation. */
const MIN_MOVE_POINTS = 12;
const SIZE_BEFORE_LAYOUT = {width: 280, height: 170};

/** In points. */
type Padding = Record<'top' | 'right' | 'bottom' | 'left', number>;
type Size = typeof SIZE_BEFORE_LAYOUT;

/** Keeps `positions` in view and inside `padding`, until the rider pans or zooms. */
export function useRideMapCamera(positions: Position[], padding: Padding) {
  const mapRef = useRef<MapViewHandle>(null);
  const [size, setSize] = useState(SIZE_BEFORE_LAYOUT);
  const [isFollowing, setIsFollowing] = useState(true);
  const [viewBounds, setViewBounds] = useState<Bounds | null>(null);
  const nextBounds =
    positions.length > 0 ? fitBounds(positions, size, padding) : null;
  const [frameBounds, setFrameBounds] = useState(nextBounds);
  if (
    nextBounds &&
    (!frameBounds ||
      getMovePoints(frameBounds, nextBounds, size) > MIN_MOVE_POINTS)
  ) {
    setFrameBounds(nextBounds);
  }

  useEffect(() => {
    if (isFollowing && frameBounds) {
      mapRef.current?.showBounds(frameBounds);
    }
  }, [frameBounds, isFollowing]);

  function handleLayout({nativeEvent: {layout}}: LayoutChangeEvent) {
    // A hidden screen can measure 0 by 0.
    if (layout.width > 0 && layout.height > 0) {
      setSize(layout);
    }
  }

  return {
    mapRef,
    frameBounds,
    viewBounds,
    metersPerPoint: viewBounds ? getMetersPerPoint(viewBounds, size) : 0,
    isFollowing,
    handleLayout,
    setViewBounds,
    startFollowing: () => setIsFollowing(true),
    stopFollowing: () => setIsFollowing(false),
  };
}

/** The view of a map of `size` whose padded part contains `positions`. */
function fitBounds(
  positions: Position[],
  size: Size,
  {top, right, bottom, left}: Padding,
): Bounds {
  const bounds = getEnclosingBounds(positions);
  const center = getBoundsCenter(bounds);
  const corner = getOffset(center, {lat: bounds.north, lng: bounds.east});
  const halfWidth = Math.max(1, (size.width - left - right) / 2);
  const halfHeight = Math.max(1, (size.height - top - bottom) / 2);
  const metersPerPoint = Math.max(
    MIN_METERS_PER_POINT,
    corner.eastMeters / halfWidth,
    corner.northMeters / halfHeight,
  );
  const {lat: north, lng: east} = offsetPosition(center, {
    eastMeters: (halfWidth + right) * metersPerPoint,
    northMeters: (halfHeight + top) * metersPerPoint,
  });
  const {lat: south, lng: west} = offsetPosition(center, {
    eastMeters: -(halfWidth + left) * metersPerPoint,
    northMeters: -(halfHeight + bottom) * metersPerPoint,
  });
  return {south, west, north, east};
}

/** The largest displacement of a side. */
function getMovePoints(
  from: Bounds,
  to: Bounds,
  {width, height}: Size,
): number {
  const latMove = Math.max(
    Math.abs(to.north - from.north),
    Math.abs(to.south - from.south),
  );
  const lngMove = Math.max(
    Math.abs(to.east - from.east),
    Math.abs(to.west - from.west),
  );
  return Math.max(
    (latMove / (to.north - to.south)) * height,
    (lngMove / (to.east - to.west)) * width,
  );
}

function getMetersPerPoint(bounds: Bounds, {width, height}: Size): number {
  return getBoundsDiagonalMeters(bounds) / Math.hypot(width, height);
}
