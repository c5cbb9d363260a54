import {range} from 'es-toolkit';
import {offsetPosition} from '../../domain/geo/bounds';
import {findCurrentZones} from '../../domain/geo/fleetGeometry';
import {classifyEndLocation} from '../../domain/geo/geofence';
import {
  buildSquare,
  buildStation,
  buildVehicle,
  buildVehicleType,
  type FeedFiles,
  getFeedPosition,
  loadTestFeed,
} from '../../tests/support/builders/gbfs';
import type {GbfsSystem} from './loadSystem';

const ALLOWED = {ride_allowed: true, ride_through_allowed: true};
const NO_PARKING = {ride_allowed: false, ride_through_allowed: true};
const NO_RIDING = {ride_allowed: false, ride_through_allowed: false};
const STATIONS_ONLY = {...NO_PARKING, station_parking: true};
const SERVICE_AREA = buildFeature(buildSquare(6000), ALLOWED);
const ONE_STATION = {station_information: {stations: [buildStation()]}};

function buildFeature(
  geometry: object,
  rules: object,
  properties: object = {},
) {
  return {geometry, properties: {rules: [rules].flat(), ...properties}};
}

function loadZones(
  features: object[],
  files: FeedFiles = {},
  global_rules: object[] = [],
) {
  return loadTestFeed({
    geofencing_zones: {geofencing_zones: {features}, global_rules},
    ...files,
  });
}

function classifyEnds({documents}: GbfsSystem, ...eastOffsets: number[]) {
  const {fleet, parkingAreas, zones} = documents;
  return eastOffsets.map(
    eastMeters =>
      classifyEndLocation(
        getFeedPosition(eastMeters),
        fleet.boundary,
        parkingAreas,
        zones,
      ).kind,
  );
}

describe('boundary', () => {
  it('is a hull 500 m around stations and bikes without zones', () => {
    const system = loadTestFeed({
      station_information: {stations: [buildStation({}, 2000)]},
    });

    expect(classifyEnds(system, -450, 2450, 2600)).toEqual([
      'out_of_area',
      'out_of_area',
      'outside_boundary',
    ]);
  });

  it('is the allowed zone that holds the bikes in GBFS 2', () => {
    expect(classifyEnds(loadZones([SERVICE_AREA]), 2900, 3100)).toEqual([
      'out_of_area',
      'outside_boundary',
    ]);
  });

  it('is not a slow zone that holds the bikes', () => {
    const slowZone = buildFeature(buildSquare(100), {
      ...ALLOWED,
      maximum_speed_kph: 10,
    });

    expect(classifyEnds(loadZones([slowZone]), 400)).toEqual(['out_of_area']);
  });

  it.each([
    [false, 'outside_boundary'],
    [true, 'out_of_area'],
  ])(
    'follows a global ride_end_allowed of %s outside the zones',
    (ride_end_allowed, expectedKind) => {
      const zone = buildFeature(buildSquare(100), {ride_end_allowed: true});

      expect(
        classifyEnds(loadZones([zone], {}, [{ride_end_allowed}]), 400),
      ).toEqual([expectedKind]);
    },
  );

  it('includes a station outside the service area', () => {
    const system = loadZones([SERVICE_AREA], {
      station_information: {stations: [buildStation({}, 5000)]},
    });

    expect(classifyEnds(system, 5000)).toEqual(['parking_area']);
  });

  it('is the only zone when that forbids parking and holds every bike', () => {
    const bikes = range(10).map(bike_id => buildVehicle({bike_id}));
    const system = loadZones([buildFeature(buildSquare(6000), NO_PARKING)], {
      free_bike_status: {bikes},
    });

    expect(classifyEnds(system, 2000, 3100)).toEqual([
      'out_of_area',
      'outside_boundary',
    ]);
  });

  it('is simplified from 15,000 points to at most 10,000', () => {
    const ring = range(15_000).map(index => {
      const angle = (2 * Math.PI * index) / 15_000;
      const {lat, lng} = offsetPosition(getFeedPosition(0), {
        eastMeters: 5000 * Math.cos(angle),
        northMeters: 5000 * Math.sin(angle),
      });
      return [lng, lat];
    });

    const system = loadZones([
      buildFeature({type: 'Polygon', coordinates: [ring]}, ALLOWED),
    ]);

    expect(
      system.documents.fleet.boundary.polygons[0]?.rings[0]?.points.length,
    ).toBeLessThanOrEqual(10_000);
    expect(classifyEnds(system, 5010, 5030)).toEqual([
      'out_of_area',
      'outside_boundary',
    ]);
  });
});

describe('zones', () => {
  it.each([
    [NO_RIDING, [{kind: 'no_riding'}]],
    [NO_PARKING, [{kind: 'no_parking'}]],
    [STATIONS_ONLY, [{kind: 'no_parking'}]],
    [{...ALLOWED, maximum_speed_kph: 12}, [{kind: 'slow', speedLimitKph: 12}]],
    [{...NO_RIDING, vehicle_type_id: ['scooter']}, []],
    [
      [{...NO_RIDING, vehicle_type_ids: ['scooter']}, NO_PARKING, NO_RIDING],
      [{kind: 'no_parking'}],
    ],
  ])('converts the rules %j', (rules, expectedZones) => {
    const {documents} = loadZones([
      buildFeature(buildSquare(200, 1000), rules),
      SERVICE_AREA,
    ]);

    expect(documents.zones).toMatchObject(expectedZones);
  });

  it('subtracts an earlier allowed zone from a no-parking zone', () => {
    const system = loadZones([
      buildFeature(buildSquare(100, 1000), ALLOWED),
      buildFeature(buildSquare(600, 1000), NO_PARKING),
      SERVICE_AREA,
    ]);

    expect(classifyEnds(system, 1000, 1200)).toEqual([
      'out_of_area',
      'no_parking_zone',
    ]);
  });

  it('skips a zone that follows the service area', () => {
    const {documents} = loadZones([
      SERVICE_AREA,
      buildFeature(buildSquare(200, 1000), NO_PARKING),
    ]);

    expect(documents.zones).toEqual([]);
  });

  it('keeps a slow zone that follows a service area without a speed limit', () => {
    const {documents} = loadZones([
      SERVICE_AREA,
      buildFeature(buildSquare(200, 1000), {...ALLOWED, maximum_speed_kph: 8}),
    ]);

    expect(documents.zones).toMatchObject([{kind: 'slow', speedLimitKph: 8}]);
  });

  it('allows parking in a restricted zone that holds a quarter of the bikes', () => {
    const bikes = range(40).map(bike_id =>
      buildVehicle({bike_id, lat: bike_id < 10 ? 48.3 : 48.6}),
    );

    const system = loadZones([buildFeature(buildSquare(6000), NO_PARKING)], {
      free_bike_status: {bikes},
    });

    expect(classifyEnds(system, 2000)).toEqual(['out_of_area']);
  });

  it("applies the earlier zone's speed limit in an overlap", () => {
    const {documents} = loadZones([
      buildFeature(buildSquare(100, 1000), {...ALLOWED, maximum_speed_kph: 15}),
      buildFeature(buildSquare(600, 1000), {...ALLOWED, maximum_speed_kph: 8}),
      SERVICE_AREA,
    ]);

    expect(
      findCurrentZones(getFeedPosition(1000), documents.zones)[0]
        ?.speedLimitKph,
    ).toBe(15);
  });

  it("creates no slow zone for the service area's own limit", () => {
    const {documents} = loadZones([
      buildFeature(buildSquare(6000), {...ALLOWED, maximum_speed_kph: 22}),
    ]);

    expect(documents.zones).toEqual([]);
  });

  it.each([{end: 1_700_000_000}, {start: '2027-01-01T00:00:00+01:00'}])(
    'skips a zone with %j',
    period => {
      const {documents} = loadZones([
        buildFeature(buildSquare(200), NO_PARKING, period),
      ]);

      expect(documents.zones).toEqual([]);
    },
  );

  it('crops a zone that covers the world to the boundary', () => {
    const world = [
      [-180, -90],
      [180, -90],
      [180, 90],
      [-180, 90],
      [-180, -90],
    ];
    const coordinates = [world, ...buildSquare(400).coordinates.flat()];

    const system = loadZones([
      buildFeature({type: 'Polygon', coordinates}, NO_RIDING),
    ]);

    expect(system.documents.zones[0]?.cells.length).toBeLessThan(10);
    expect(classifyEnds(system, 0, 350)).toEqual([
      'out_of_area',
      'no_parking_zone',
    ]);
  });

  describe('a zone of 3,000 cells', () => {
    const system = loadZones([
      buildFeature(buildSquare(40_000, 25_000), NO_PARKING),
      buildFeature(buildSquare(95_000), ALLOWED),
    ]);

    it('is split into four documents', () => {
      expect(system.documents.zones).toHaveLength(4);
    });

    it('allows no parking where its tiles meet', () => {
      expect(classifyEnds(system, 25_000)).toEqual(['no_parking_zone']);
    });
  });
});

describe('parking', () => {
  it.each<[string, object[], FeedFiles, number]>([
    ['nothing requires stations', [SERVICE_AREA], {}, 0],
    [
      'the service area has station_parking',
      [buildFeature(buildSquare(6000), STATIONS_ONLY)],
      {},
      500,
    ],
    [
      'the bikes are docked',
      [],
      {free_bike_status: {bikes: [buildVehicle({station_id: 'station'})]}},
      500,
    ],
    [
      'return_constraint is any_station',
      [],
      {
        vehicle_types: {
          vehicle_types: [buildVehicleType({return_constraint: 'any_station'})],
        },
      },
      500,
    ],
  ])(
    'sets the default fee when %s',
    (_description, features, files, expectedCents) => {
      const {documents} = loadZones(features, {...ONE_STATION, ...files});

      expect(documents.fleet.outOfAreaFeeCents).toBe(expectedCents);
    },
  );

  it('allows free parking in an earlier zone with station_parking false', () => {
    const system = loadZones(
      [
        buildFeature(buildSquare(200, 1000), {
          ...ALLOWED,
          station_parking: false,
        }),
        buildFeature(buildSquare(6000), STATIONS_ONLY),
      ],
      ONE_STATION,
    );

    expect(classifyEnds(system, 1000, 2000)).toEqual([
      'parking_area',
      'out_of_area',
    ]);
  });
});
