import {deburr, groupBy, range, sortBy, uniq} from 'es-toolkit';
import ngeohash from 'ngeohash';
import {
  expandBounds,
  getBoundsCenter,
  getBoundsDiagonalMeters,
} from '../geo/bounds';
import {getGeofenceBounds} from '../geo/geofence';
import {findInteriorPosition} from '../geo/interiorPosition';
import type {Bounds} from '../schemas/common';
import type {Fleet, Geofence} from '../schemas/fleet';
import type {District, FleetSummary} from '../schemas/fleetSummary';

/** A ride may end just outside the boundary, so bikes are read there too. */
const BOUNDARY_MARGIN_METERS = 100;
/** At least the 32 geohashes of precision 1. */
const MAX_DISTRICT_COUNT = 32;
/** A search finds at least the fleets within this distance of its centre. */
const NEAR_DISTANCE_METERS = 15_000;
/** A district that touches more geohashes than this keeps their precision. */
const MAX_SUBDIVIDED_GEOHASH_COUNT = 4;
const MAX_PREFIX_LENGTH = 12;
const MAX_INDEXED_WORD_COUNT = 6;

// Geohash precisions. At the equator: 150 × 150 m, 39 × 20 km and 156 × 156 km.
const DISTRICT_PRECISION = 7;
const REGION_PRECISION = 4;
const WIDE_REGION_PRECISION = 3;

type Polygon = Geofence['polygons'][number];

/** The size of the result does not depend on the vertex count of `fleet.boundary`. */
export function createFleetSummary(fleet: Fleet): FleetSummary {
  const districts = groupPolygons(fleet.boundary.polygons).map(createDistrict);
  const geohashes = districts.flatMap(({bounds}) =>
    getCoveringGeohashes(expandBounds(bounds, NEAR_DISTANCE_METERS)),
  );
  const words = splitWords(fleet.name);
  return {
    id: fleet.id,
    operatorId: fleet.operatorId,
    name: fleet.name,
    private: fleet.private,
    hours: fleet.hours,
    timezone: fleet.timezone,
    requiresId: fleet.requiresId,
    districts,
    regions: uniq([...geohashes, ...geohashes.map(getWideRegion)]),
    sortName: words.join(' '),
    namePrefixes: getNamePrefixes(words),
  };
}

/** The values of `FleetSummary.regions` to query. They cover at most nine wide regions. */
export function getSearchRegions(bounds: Bounds): string[] {
  const {lat, lng} = getBoundsCenter(bounds);
  const getCenterGeohash = (precision: number) =>
    ngeohash.encode(lat, lng, precision);
  if (getBoundsDiagonalMeters(bounds) <= 2 * NEAR_DISTANCE_METERS) {
    return range(1, REGION_PRECISION + 1).map(getCenterGeohash);
  }
  const wideGeohash = getCenterGeohash(WIDE_REGION_PRECISION);
  return [
    ...range(1, WIDE_REGION_PRECISION).map(getCenterGeohash),
    ...[wideGeohash, ...ngeohash.neighbors(wideGeohash)].map(getWideRegion),
  ];
}

/** The value of `FleetSummary.namePrefixes` to query. An empty `text` matches every fleet. */
export function getSearchPrefix(text: string): string {
  return takePrefix(splitWords(text), MAX_PREFIX_LENGTH);
}

/** Groups by the geohash of each centre, at the finest precision that gives few enough groups. */
function groupPolygons(
  polygons: Polygon[],
  precision = DISTRICT_PRECISION,
): Polygon[][] {
  const groups = Object.values(
    groupBy(polygons, polygon => {
      const {lat, lng} = getBoundsCenter(getPolygonBounds(polygon));
      return ngeohash.encode(lat, lng, precision);
    }),
  );
  return groups.length > MAX_DISTRICT_COUNT
    ? groupPolygons(polygons, precision - 1)
    : groups;
}

function createDistrict(polygons: Polygon[]): District {
  const largestFirst = sortBy(polygons, [
    polygon => -getBoundsDiagonalMeters(getPolygonBounds(polygon)),
  ]);
  const largest = {polygons: largestFirst.slice(0, 1)};
  const largestBounds = getGeofenceBounds(largest);
  return {
    bounds: expandBounds(getGeofenceBounds({polygons}), BOUNDARY_MARGIN_METERS),
    center:
      findInteriorPosition(largest, largestBounds) ??
      getBoundsCenter(largestBounds),
  };
}

function getPolygonBounds(polygon: Polygon): Bounds {
  return getGeofenceBounds({polygons: [polygon]});
}

function getCoveringGeohashes(bounds: Bounds, precision = 1): string[] {
  const {south, west, north, east} = bounds;
  const geohashes = ngeohash.bboxes(south, west, north, east, precision);
  return precision < REGION_PRECISION &&
    geohashes.length <= MAX_SUBDIVIDED_GEOHASH_COUNT
    ? getCoveringGeohashes(bounds, precision + 1)
    : geohashes;
}

/** `u4p*` marks a fleet that is near some part of `u4p`, and `u4p` one that is near all of it. */
function getWideRegion(geohash: string): string {
  return `${geohash.slice(0, WIDE_REGION_PRECISION)}*`;
}

function splitWords(text: string): string[] {
  return deburr(text.normalize('NFKC'))
    .toLowerCase()
    .replace(/['’]/g, '')
    .split(/[^\p{L}\p{M}\p{N}]+/u)
    .filter(word => word !== '');
}

function getNamePrefixes(words: string[]): string[] {
  return uniq(
    range(MAX_INDEXED_WORD_COUNT).flatMap(index =>
      range(MAX_PREFIX_LENGTH + 1).map(length =>
        takePrefix(words.slice(index), length),
      ),
    ),
  );
}

/** Counts code points, because Firestore cannot store half of a surrogate pair. */
function takePrefix(words: string[], length: number): string {
  return [...words.join(' ')].slice(0, length).join('').trim();
}
