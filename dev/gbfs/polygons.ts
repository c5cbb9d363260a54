import {convex} from '@turf/convex';
import ClipperLib from 'clipper-lib';
import {partition, range, sumBy} from 'es-toolkit';
import assert from 'node:assert';
import {
  expandBounds,
  getBoundsCenter,
  offsetPosition,
} from '../../domain/geo/bounds';
import {getAreaInCells} from '../../domain/geo/cells';
import {
  convertGeoJsonToGeofence,
  GEOFENCE_TOLERANCE_METERS,
  getGeofenceBounds,
} from '../../domain/geo/geofence';
import type {Bounds, Position} from '../../domain/schemas/common';
import type {Geofence} from '../../domain/schemas/fleet';

/** Clipper computes with integers. One unit is at most 11 cm. */
const UNITS_PER_DEGREE = 1e6;
const CIRCLE_VERTEX_COUNT = 12;
/** Firestore counts up to 56 bytes a point, and a document holds 1 MiB. */
const MAX_POINT_COUNT = 10_000;
/** Each cell is an index entry, and is sent to every phone that reads the document. */
const MAX_TILE_CELL_COUNT = 1000;
/** Each position is more than the tolerance inside one tile, so a seam allows no parking. */
const TILE_OVERLAP_METERS = 2 * GEOFENCE_TOLERANCE_METERS;

export function createCircle(center: Position, radiusMeters: number): Geofence {
  return createPolygon(getCirclePoints(center, radiusMeters));
}

/** The convex hull of circles of `marginMeters` around `positions`. */
export function createHull(
  positions: Position[],
  marginMeters: number,
): Geofence {
  const coordinates = positions
    .flatMap(position => getCirclePoints(position, marginMeters))
    .map(({lat, lng}) => [lng, lat]);
  const hull = convex({type: 'MultiPoint', coordinates});
  assert(hull, 'positions is empty');
  return convertGeoJsonToGeofence(hull.geometry);
}

/** Converts `geofence` once, so it is faster than `isInsideGeofence` for thousands of `items`. */
export function partitionByGeofence<Item extends {position: Position}>(
  items: Item[],
  {polygons}: Geofence,
) {
  const polygonPaths = polygons.map(polygon =>
    convertToPaths({polygons: [polygon]}),
  );
  const [inside, outside] = partition(items, ({position}) => {
    const point = convertToPoint(position);
    const containsPoint = (path: ClipperLib.Path) =>
      ClipperLib.Clipper.PointInPolygon(point, path) !== 0;
    return polygonPaths.some(
      ([outline = [], ...holes]) =>
        containsPoint(outline) && !holes.some(containsPoint),
    );
  });
  return {inside, outside};
}

export function uniteGeofences(geofences: Geofence[]): Geofence {
  return unitePaths(geofences.flatMap(convertToPaths));
}

/** Like `intersectGeofences` and `cropGeofence`, returns null for an empty result. */
export function subtractGeofences(
  geofence: Geofence,
  subtrahends: Geofence[],
): Geofence | null {
  return subtrahends.length === 0
    ? geofence
    : clipPaths(
        ClipperLib.ClipType.ctDifference,
        convertToPaths(geofence),
        subtrahends.flatMap(convertToPaths),
      );
}

export function intersectGeofences(
  first: Geofence,
  second: Geofence,
): Geofence | null {
  return clipPaths(
    ClipperLib.ClipType.ctIntersection,
    convertToPaths(first),
    convertToPaths(second),
  );
}

export function cropGeofence(
  geofence: Geofence,
  {south, west, north, east}: Bounds,
): Geofence | null {
  return intersectGeofences(
    geofence,
    createPolygon([
      {lat: south, lng: west},
      {lat: south, lng: east},
      {lat: north, lng: east},
      {lat: north, lng: west},
    ]),
  );
}

/** Removes nearly collinear points until `geofence` fits in a document. */
export function simplifyGeofence(geofence: Geofence): Geofence {
  const paths = convertToPaths(geofence);
  let simplifiedPaths = paths;
  for (
    let toleranceUnits = 2;
    sumBy(simplifiedPaths, path => path.length) > MAX_POINT_COUNT;
    toleranceUnits *= 2
  ) {
    simplifiedPaths = ClipperLib.Clipper.CleanPolygons(paths, toleranceUnits);
  }
  return simplifiedPaths === paths ? geofence : unitePaths(simplifiedPaths);
}

/** Bisects `geofence` into overlapping tiles of about `MAX_TILE_CELL_COUNT` cells at most. */
export function splitIntoTiles(geofence: Geofence): Geofence[] {
  const bounds = getGeofenceBounds(geofence);
  if (getAreaInCells(bounds) <= MAX_TILE_CELL_COUNT) {
    return [geofence];
  }
  const {lat, lng} = getBoundsCenter(bounds);
  const isWide = bounds.east - bounds.west > bounds.north - bounds.south;
  const halves = isWide
    ? [{east: lng}, {west: lng}]
    : [{north: lat}, {south: lat}];
  return halves
    .flatMap(
      half =>
        cropGeofence(
          geofence,
          expandBounds({...bounds, ...half}, TILE_OVERLAP_METERS),
        ) ?? [],
    )
    .flatMap(splitIntoTiles);
}

function getCirclePoints(center: Position, radiusMeters: number): Position[] {
  return range(CIRCLE_VERTEX_COUNT).map(index => {
    const angle = (2 * Math.PI * index) / CIRCLE_VERTEX_COUNT;
    return offsetPosition(center, {
      eastMeters: radiusMeters * Math.cos(angle),
      northMeters: radiusMeters * Math.sin(angle),
    });
  });
}

function createPolygon(points: Position[]): Geofence {
  return {polygons: [{rings: [{points}]}]};
}

/** Outlines wind one way and holes the other, as the non-zero fill rule requires. */
function convertToPaths({polygons}: Geofence): ClipperLib.Paths {
  return polygons.flatMap(({rings}) =>
    rings.map(({points}, ringIndex) => {
      const path = points.map(convertToPoint);
      const isOutline = ringIndex === 0;
      return ClipperLib.Clipper.Orientation(path) === isOutline
        ? path
        : path.reverse();
    }),
  );
}

function convertToPoint({lat, lng}: Position): ClipperLib.IntPoint {
  return {
    X: Math.round(lng * UNITS_PER_DEGREE),
    Y: Math.round(lat * UNITS_PER_DEGREE),
  };
}

function unitePaths(paths: ClipperLib.Paths): Geofence {
  const union = clipPaths(ClipperLib.ClipType.ctUnion, paths, []);
  assert(union, 'paths enclose no area');
  return union;
}

function clipPaths(
  clipType: ClipperLib.ClipType,
  subjectPaths: ClipperLib.Paths,
  otherPaths: ClipperLib.Paths,
): Geofence | null {
  const {pftNonZero} = ClipperLib.PolyFillType;
  const clipper = new ClipperLib.Clipper();
  const tree = new ClipperLib.PolyTree();
  clipper.AddPaths(subjectPaths, ClipperLib.PolyType.ptSubject, true);
  clipper.AddPaths(otherPaths, ClipperLib.PolyType.ptClip, true);
  clipper.Execute(clipType, tree, pftNonZero, pftNonZero);
  const polygons = ClipperLib.JS.PolyTreeToExPolygons(tree).map(
    ({outer, holes}) => ({
      rings: [outer, ...holes].map(path => ({
        points: path.map(({X, Y}) => ({
          lat: Y / UNITS_PER_DEGREE,
          lng: X / UNITS_PER_DEGREE,
        })),
      })),
    }),
  );
  return polygons.length === 0 ? null : {polygons};
}
