import {createRectangle} from '../../dev/seed/createGeofence';
import {DEMO_CITY_CENTER} from '../../dev/seed/demoCityCenter';
import {
  buildFleet,
  buildParkingArea,
  buildZone,
} from '../../tests/support/builders/fleet';
import type {FleetGeometry} from '../schemas/fleet';
import {getOffset, offsetPosition} from './bounds';
import {encodeCell} from './cells';
import {
  classifyPosition,
  findCurrentZones,
  findNearestEndPosition,
  findNearestParkingPosition,
} from './fleetGeometry';

/** A 200 m no-parking zone at the centre of a 4 km boundary. */
function buildGeometry(overrides: Partial<FleetGeometry> = {}): FleetGeometry {
  return {
    boundary: buildFleet().boundary,
    parkingAreas: [],
    zones: [buildZone()],
    cells: null,
    feeExemptCells: [],
    ...overrides,
  };
}

function getPosition(eastMeters: number) {
  return offsetPosition(DEMO_CITY_CENTER, {eastMeters});
}

describe('classifyPosition', () => {
  it.each([
    ['no_parking', 75, 'no_parking_zone'],
    ['no_parking', 85, 'out_of_area'],
    ['no_riding', 0, 'no_parking_zone'],
    ['slow', 0, 'out_of_area'],
  ] as const)(
    'classifies a %s zone %i m from its centre as %s',
    (kind, eastMeters, expectedKind) => {
      const geometry = buildGeometry({zones: [buildZone({kind})]});

      expect(classifyPosition(getPosition(eastMeters), geometry).kind).toBe(
        expectedKind,
      );
    },
  );

  it('lets a parking area override a zone', () => {
    const geometry = buildGeometry({parkingAreas: [buildParkingArea()]});

    expect(classifyPosition(DEMO_CITY_CENTER, geometry).kind).toBe(
      'parking_area',
    );
  });

  it.each([{boundary: null}, {feeExemptCells: [encodeCell(DEMO_CITY_CENTER)]}])(
    'returns fee_exempt with %j',
    overrides => {
      expect(
        classifyPosition(DEMO_CITY_CENTER, buildGeometry(overrides)).kind,
      ).toBe('fee_exempt');
    },
  );
});

describe('findCurrentZones', () => {
  const zones = [
    buildZone({id: 'slow-15', kind: 'slow', speedLimitKph: 15}),
    buildZone({id: 'slow-8', kind: 'slow', speedLimitKph: 8}),
    buildZone({
      id: 'no-riding',
      kind: 'no_riding',
      polygon: createRectangle(DEMO_CITY_CENTER, 20),
    }),
  ];

  it.each([
    [0, 'no-riding'],
    [50, 'slow-8'],
    [150, undefined],
  ])(
    'lists the most restrictive zone first %i m from the centre',
    (eastMeters, expectedId) => {
      expect(findCurrentZones(getPosition(eastMeters), zones)[0]?.id).toBe(
        expectedId,
      );
    },
  );

  it.each([
    [1, 15, 5],
    [0, 25, 5],
    [1, 25, 40],
  ])(
    'keeps %i previous zones %i m outside with an accuracy of %i m',
    (expectedCount, outsideMeters, accuracyMeters) => {
      const fix = {...getPosition(100 + outsideMeters), accuracyMeters};

      expect(findCurrentZones(fix, [buildZone()], [buildZone()])).toHaveLength(
        expectedCount,
      );
    },
  );

  it('does not add a zone 5 m outside it', () => {
    expect(findCurrentZones(getPosition(105), [buildZone()])).toEqual([]);
  });
});

describe('findNearestParkingPosition', () => {
  it('measures to the edge of the nearest area, not to its centre', () => {
    const parkingAreas = [
      buildParkingArea({id: 'small'}),
      buildParkingArea({
        id: 'large',
        polygon: createRectangle(getPosition(400), 500),
      }),
    ];

    expect(
      findNearestParkingPosition(getPosition(100), parkingAreas),
    ).toMatchObject({
      parkingArea: {id: 'large'},
      distanceMeters: expect.closeTo(50),
    });
  });
});

describe('findNearestEndPosition', () => {
  function findEastMeters(eastMeters: number, geometry: FleetGeometry) {
    const end = findNearestEndPosition(getPosition(eastMeters), geometry);
    return (
      end && Math.round(getOffset(DEMO_CITY_CENTER, end.position).eastMeters)
    );
  }

  it("returns a position 5 m beyond the zone's nearest edge", () => {
    expect(findEastMeters(60, buildGeometry())).toBe(105);
  });

  it('returns a position 5 m inside the boundary', () => {
    expect(findEastMeters(2300, buildGeometry())).toBe(1995);
  });

  it('avoids an adjacent zone', () => {
    const zones = [0, 200].map(eastMeters =>
      buildZone({polygon: createRectangle(getPosition(eastMeters), 200, 2000)}),
    );

    expect(findEastMeters(60, buildGeometry({zones}))).toBe(-105);
  });

  it('returns a parking area that is nearer than the edge', () => {
    const geometry = buildGeometry({parkingAreas: [buildParkingArea()]});

    expect(
      findNearestEndPosition(getPosition(40), geometry)?.parkingArea?.id,
    ).toBe('area-1');
  });
});
