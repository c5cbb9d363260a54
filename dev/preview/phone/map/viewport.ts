import {getBoundsCenter, offsetPosition} from '../../../../domain/geo/bounds';
import type {Bounds, Position} from '../../../../domain/schemas/common';
import {START_POSITION} from '../../startPosition';

/** `x` grows to the east and `y` to the south. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The size is in pixels; `origin` is the top left corner in projected meters. */
export interface Viewport extends Size {
  origin: Point;
  metersPerPixel: number;
}

const MIN_METERS_PER_PIXEL = 0.1;
const MAX_METERS_PER_PIXEL = 500;
const UNIT_OFFSET = offsetPosition(START_POSITION, {
  eastMeters: 1,
  northMeters: 1,
});
const LAT_PER_METER = UNIT_OFFSET.lat - START_POSITION.lat;
const LNG_PER_METER = UNIT_OFFSET.lng - START_POSITION.lng;

/** An equirectangular projection to meters from `START_POSITION`. */
export function projectPosition({lat, lng}: Position): Point {
  return {
    x: (lng - START_POSITION.lng) / LNG_PER_METER,
    y: (START_POSITION.lat - lat) / LAT_PER_METER,
  };
}

export function convertPositionToPixel(
  {origin, metersPerPixel}: Viewport,
  position: Position,
): Point {
  const {x, y} = projectPosition(position);
  return {
    x: (x - origin.x) / metersPerPixel,
    y: (y - origin.y) / metersPerPixel,
  };
}

export function convertPixelToPosition(
  {origin, metersPerPixel}: Viewport,
  {x, y}: Point,
): Position {
  return offsetPosition(START_POSITION, {
    eastMeters: origin.x + x * metersPerPixel,
    northMeters: -(origin.y + y * metersPerPixel),
  });
}

/** The smallest viewport of `size` that contains `bounds`. */
export function fitViewport(bounds: Bounds, {width, height}: Size): Viewport {
  const center = projectPosition(getBoundsCenter(bounds));
  const metersPerPixel = clampScale(
    Math.max(
      (bounds.east - bounds.west) / LNG_PER_METER / width,
      (bounds.north - bounds.south) / LAT_PER_METER / height,
    ),
  );
  return panViewport(
    {width, height, metersPerPixel, origin: center},
    {x: width / 2, y: height / 2},
  );
}

export function getViewportBounds(viewport: Viewport): Bounds {
  const {lat: north, lng: west} = convertPixelToPosition(viewport, {
    x: 0,
    y: 0,
  });
  const {lat: south, lng: east} = convertPixelToPosition(viewport, {
    x: viewport.width,
    y: viewport.height,
  });
  return {south, west, north, east};
}

/** Moves the map's content by `offset` pixels. */
export function panViewport(viewport: Viewport, offset: Point): Viewport {
  const {origin, metersPerPixel} = viewport;
  return {
    ...viewport,
    origin: {
      x: origin.x - offset.x * metersPerPixel,
      y: origin.y - offset.y * metersPerPixel,
    },
  };
}

/** Magnifies the map's content by `factor` around the pixel `anchor`. */
export function zoomViewport(
  viewport: Viewport,
  factor: number,
  anchor: Point,
): Viewport {
  return panViewport(
    {
      ...panViewport(viewport, {x: -anchor.x, y: -anchor.y}),
      metersPerPixel: clampScale(viewport.metersPerPixel / factor),
    },
    anchor,
  );
}

function clampScale(metersPerPixel: number): number {
  return Math.min(
    Math.max(metersPerPixel, MIN_METERS_PER_PIXEL),
    MAX_METERS_PER_PIXEL,
  );
}
