import fc from 'fast-check';
import {intersection, range} from 'es-toolkit';
import {createGeofence, createRectangle} from '../../dev/seed/createGeofence';
import {DEMO_CITY_CENTER} from '../../dev/seed/demoCityCenter';
import {createCircle} from '../../tests/support/builders/city';
import {buildFleet} from '../../tests/support/builders/fleet';
import {createBounds, offsetPosition} from '../geo/bounds';
import {isInsideGeofence} from '../geo/geofence';
import type {Bounds} from '../schemas/common';
import type {Geofence} from '../schemas/fleet';
import {
  createFleetSummary,
  getSearchPrefix,
  getSearchRegions,
} from './fleetSummary';

function isFoundFrom(viewBounds: Bounds, boundary: Geofence): boolean {
  const {regions} = createFleetSummary(buildFleet({boundary}));
  return intersection(regions, getSearchRegions(viewBounds)).length > 0;
}

function createSquareEast(eastMeters: number) {
  return createRectangle(offsetPosition(DEMO_CITY_CENTER, {eastMeters}), 1000);
}

describe('regions', () => {
  it('match for a fleet of any size within 15 km of the centre of any view', () => {
    fc.assert(
      fc.property(
        fc.record({
          lat: fc.double({min: -70, max: 70, noNaN: true}),
          lng: fc.double({min: -135, max: 135, noNaN: true}),
        }),
        fc.integer({min: -14_000, max: 14_000}),
        fc.constantFrom(100, 20_000, 400_000, 3_000_000),
        fc.constantFrom(200, 10_000, 500_000),
        (center, eastMeters, fleetWidthMeters, viewRadiusMeters) =>
          isFoundFrom(
            createBounds(center, viewRadiusMeters),
            createRectangle(
              offsetPosition(center, {eastMeters}),
              fleetWidthMeters,
            ),
          ),
      ),
      {seed: 1},
    );
  });

  it('do not match for a fleet 100 km from a street view', () => {
    expect(
      isFoundFrom(
        createBounds(DEMO_CITY_CENTER, 500),
        createSquareEast(100_000),
      ),
    ).toBe(false);
  });

  it('match for a fleet 100 km from the centre of a regional view', () => {
    expect(
      isFoundFrom(
        createBounds(DEMO_CITY_CENTER, 120_000),
        createSquareEast(100_000),
      ),
    ).toBe(true);
  });
});

describe('districts', () => {
  it('have a centre inside a U-shaped boundary', () => {
    // prettier-ignore
    const boundary = createGeofence(DEMO_CITY_CENTER, [
      [0, 0], [900, 0], [900, 900], [700, 900], [700, 200], [200, 200], [200, 900], [0, 900],
    ]);

    const {districts} = createFleetSummary(buildFleet({boundary}));

    expect(
      districts.map(({center}) => isInsideGeofence(center, boundary)),
    ).toEqual([true]);
  });

  it('are limited to 32 for a boundary of 300 polygons', () => {
    const polygons = range(300).flatMap(
      index => createSquareEast(2000 * index).polygons,
    );

    const {districts} = createFleetSummary(buildFleet({boundary: {polygons}}));

    expect(districts.length).toBeLessThanOrEqual(32);
  });
});

it('summarizes a boundary of 4,000 vertices in less than 1 kB', () => {
  const boundary = createCircle(DEMO_CITY_CENTER, 4000);

  expect(
    JSON.stringify(createFleetSummary(buildFleet({boundary}))).length,
  ).toBeLessThan(1000);
});

it.each([
  ['', true],
  ['velib', true],
  ['  MÉTRO ', true],
  ["Velib' Metropole Paris", true],
  ['ｐａｒｉｓ', true],
  ['aris', false],
])(
  'for the search %j, namePrefixes contains the prefix: %s',
  (text, isExpected) => {
    const {namePrefixes} = createFleetSummary(
      buildFleet({name: 'Vélib’ Métropole (Paris)'}),
    );

    expect(namePrefixes.includes(getSearchPrefix(text))).toBe(isExpected);
  },
);
