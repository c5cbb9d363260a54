import {createGeofence, createRectangle} from '../../dev/seed/createGeofence';
import {DEMO_CITY_CENTER} from '../../dev/seed/demoCityCenter';
import {offsetPosition} from './bounds';
import {classifyEndLocation, convertGeoJsonToGeofence} from './geofence';

const BOUNDARY = createRectangle(DEMO_CITY_CENTER, 2000);
const BAY = {id: 'bay', polygon: createRectangle(DEMO_CITY_CENTER, 10)};

function getPosition(eastMeters: number, northMeters = 0) {
  return offsetPosition(DEMO_CITY_CENTER, {eastMeters, northMeters});
}

function createSquareRing(minimum: number, maximum: number) {
  return [
    [minimum, minimum],
    [maximum, minimum],
    [maximum, maximum],
    [minimum, maximum],
    [minimum, minimum],
  ];
}

describe('convertGeoJsonToGeofence', () => {
  it('reads each position as longitude, then latitude', () => {
    const {polygons} = convertGeoJsonToGeofence({
      type: 'Polygon',
      coordinates: [
        [
          [2, 48],
          [3, 48],
          [2, 49],
          [2, 48],
        ],
      ],
    });

    expect(polygons[0]?.rings[0]?.points[1]).toEqual({lat: 48, lng: 3});
  });

  it('rejects a latitude above 90', () => {
    const coordinates = [createSquareRing(80, 100)];

    expect(() =>
      convertGeoJsonToGeofence({type: 'Polygon', coordinates}),
    ).toThrow('lat');
  });
});

describe('classifyEndLocation', () => {
  it.each([
    [0, 'parking_area'],
    [13, 'parking_area'],
    [24, 'parking_area'],
    [27, 'out_of_area'],
    [1018, 'out_of_area'],
    [1023, 'outside_boundary'],
  ])(
    'classifies %i m east of the centre of a 10 m bay as %s',
    (eastMeters, kind) => {
      expect(
        classifyEndLocation(getPosition(eastMeters), BOUNDARY, [BAY]).kind,
      ).toBe(kind);
    },
  );

  it.each([
    [18, 'out_of_area'],
    [23, 'outside_boundary'],
  ])(
    'classifies %i m beyond each point of a 20 km edge as %s',
    (marginMeters, kind) => {
      const boundary = createRectangle(DEMO_CITY_CENTER, 20_000);

      const kinds = Array.from({length: 40}, (_, index) => {
        const position = getPosition(10_000 + marginMeters, 243 * index);
        return classifyEndLocation(position, boundary, []).kind;
      });

      expect(new Set(kinds)).toEqual(new Set([kind]));
    },
  );

  it('chooses the nearer of two parking areas', () => {
    const secondBay = {
      id: 'second',
      polygon: createRectangle(getPosition(30), 10),
    };

    expect(
      classifyEndLocation(getPosition(20), BOUNDARY, [BAY, secondBay]),
    ).toEqual({
      kind: 'parking_area',
      parkingAreaId: 'second',
    });
  });

  it.each([
    [900, 100, 'out_of_area'],
    [100, 400, 'out_of_area'],
    [100, 900, 'outside_boundary'],
    [600, 400, 'outside_boundary'],
  ])(
    'classifies %i m east and %i m north in an L-shaped boundary as %s',
    (east, north, kind) => {
      const boundary = createGeofence(DEMO_CITY_CENTER, [
        [0, 0],
        [1000, 0],
        [1000, 200],
        [200, 200],
        [200, 500],
        [0, 500],
      ]);

      expect(
        classifyEndLocation(getPosition(east, north), boundary, []).kind,
      ).toBe(kind);
    },
  );

  it.each([
    ['between outline and hole', 0.02, 'out_of_area'],
    ['11 m into the hole', 0.0401, 'out_of_area'],
    ['in the middle of the hole', 0.05, 'outside_boundary'],
    ['between the polygons', 0.15, 'outside_boundary'],
    ['in the second polygon', 0.25, 'out_of_area'],
  ])(
    'classifies a position %s of a MultiPolygon',
    (_description, degrees, kind) => {
      const boundary = convertGeoJsonToGeofence({
        type: 'MultiPolygon',
        coordinates: [
          [createSquareRing(0, 0.1), createSquareRing(0.04, 0.06)],
          [createSquareRing(0.2, 0.3)],
        ],
      });

      expect(
        classifyEndLocation({lat: degrees, lng: degrees}, boundary, []).kind,
      ).toBe(kind);
    },
  );
});
