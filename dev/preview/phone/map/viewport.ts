import {clamp} from 'es-toolkit';
import {
  getBoundsCenter,
  getOffset,
  offsetPosition,
} from '../../../../domain/geo/bounds';
import type {Bounds, Position} from '../../../../domain/schemas/common';

/** `x` grows to the east and `y` to the south. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** An equirectangular projection around `center`. The size is in pixels. */
export interface Viewport extends Size {
  center: Position;
  metersPerPixel: number;
}

const MIN_METERS_PER_PIXEL = 0.1;
const MAX_METERS_PER_PIXEL = 500;

export function convertPositionToPixel(
  {center, metersPerPixel, width, height}: Viewport,
  position: Position,
): Point {
  const {eastMeters, northMeters} = getOffset(center, position);
  return {
    x: width / 2 + eastMeters / metersPerPixel,
    y: height / 2 - northMeters / metersPerPixel,
  };
}

export function convertPixelToPosition(
  {center, metersPerPixel, width, height}: Viewport,
  {x, y}: Point,
): Position {
  return offsetPosition(center, {
    eastMeters: (x - width / 2) * metersPerPixel,
    northMeters: (height / 2 - y) * metersPerPixel,
  });
}

/** The smallest viewport of `size` that contains `bounds`. */
export function fitViewport(bounds: Bounds, {width, height}: Size): Viewport {
  const center = getBoundsCenter(bounds);
  const corner = getOffset(center, {lat: bounds.north, lng: bounds.east});
  const metersPerPixel = clampScale(
    2 * Math.max(corner.eastMeters / width, corner.northMeters / height),
  );
  return {width, height, center, metersPerPixel};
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
  const center = convertPixelToPosition(viewport, {
    x: viewport.width / 2 - offset.x,
    y: viewport.height / 2 - offset.y,
  });
  return {...viewport, center};
}

/** Magnifies the map's content by `factor` around the pixel `anchor`. */
export function zoomViewport(
  viewport: Viewport,
  factor: number,
  anchor: Point,
): Viewport {
  return panViewport(
    {
      ...viewport,
      center: convertPixelToPosition(viewport, anchor),
      metersPerPixel: clampScale(viewport.metersPerPixel / factor),
    },
    {x: anchor.x - viewport.width / 2, y: anchor.y - viewport.height / 2},
  );
}

function clampScale(metersPerPixel: number): number {
  return clamp(metersPerPixel, MIN_METERS_PER_PIXEL, MAX_METERS_PER_PIXEL);
}
