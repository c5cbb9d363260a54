import {mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {type GbfsOptions, loadSystem} from '../../../dev/gbfs/loadSystem';
import {createRectangle} from '../../../dev/seed/createGeofence';
import {offsetPosition} from '../../../domain/geo/bounds';

const FEED_CENTER = {lat: 48.3, lng: 14.3};
const FEED_TIME_MS = Date.parse('2026-06-01T12:00:00Z');

/** The `data` of each file by its name without ".json". A string is the whole file, and null omits it. */
export type FeedFiles = Record<string, object | string | null>;

export function getFeedPosition(eastMeters: number) {
  return offsetPosition(FEED_CENTER, {eastMeters});
}

export function buildSystemInformation(overrides: object = {}) {
  return {
    system_id: 'test',
    name: 'Test Bikes',
    timezone: 'Europe/Vienna',
    ...overrides,
  };
}

export function buildVehicleType(overrides: object = {}) {
  return {
    vehicle_type_id: 'ebike',
    form_factor: 'bicycle',
    propulsion_type: 'electric_assist',
    ...overrides,
  };
}

export function buildVehicle(overrides: object = {}) {
  const {lat, lng: lon} = FEED_CENTER;
  return {
    bike_id: 'random-vehicle-id',
    vehicle_type_id: 'ebike',
    lat,
    lon,
    ...overrides,
  };
}

export function buildStation(overrides: object = {}, eastMeters = 0) {
  const {lat, lng: lon} = getFeedPosition(eastMeters);
  return {station_id: 'station', name: 'Main Square', lat, lon, ...overrides};
}

/** 1.00 to unlock and 0.30 a minute. */
export function buildPlan(overrides: object = {}) {
  return {
    plan_id: 'standard',
    currency: 'EUR',
    price: 1,
    is_taxable: false,
    per_min_pricing: [{start: 0, interval: 1, rate: 0.3}],
    ...overrides,
  };
}

export function buildSquare(widthMeters: number, eastMeters = 0) {
  const {polygons} = createRectangle(getFeedPosition(eastMeters), widthMeters);
  return {
    type: 'MultiPolygon',
    coordinates: polygons.map(({rings}) =>
      rings.map(({points}) => points.map(({lat, lng}) => [lng, lat])),
    ),
  };
}

/** Loads a feed that has one e-bike and one plan, unless `files` replaces them. */
export function loadTestFeed(
  files: FeedFiles = {},
  options: Partial<GbfsOptions> = {},
) {
  const directory = mkdtempSync(path.join(tmpdir(), 'gbfs-'));
  const allFiles: FeedFiles = {
    system_information: buildSystemInformation(),
    vehicle_types: {vehicle_types: [buildVehicleType()]},
    free_bike_status: {bikes: [buildVehicle()]},
    system_pricing_plans: {plans: [buildPlan()]},
    ...files,
  };
  try {
    for (const [name, data] of Object.entries(allFiles)) {
      if (data !== null) {
        const text = typeof data === 'string' ? data : JSON.stringify({data});
        writeFileSync(path.join(directory, `${name}.json`), text);
      }
    }
    return loadSystem(
      {
        directory,
        taxRatePct: null,
        taxLabel: null,
        outOfAreaFee: null,
        planId: null,
        ...options,
      },
      FEED_TIME_MS,
    );
  } finally {
    rmSync(directory, {recursive: true});
  }
}
