import {
  buildSquare,
  buildStation,
  buildSystemInformation,
  buildVehicle,
  buildVehicleType,
  type FeedFiles,
  getFeedPosition,
  loadTestFeed,
} from '../../tests/support/builders/gbfs';
import {createGbfsCity, parseGbfsOptions} from './gbfsCity';

const SCOOTER_TYPE = buildVehicleType({
  vehicle_type_id: 'scooter',
  form_factor: 'scooter',
});

function loadBike(overrides: object, files: FeedFiles = {}) {
  return loadTestFeed({
    free_bike_status: {bikes: [buildVehicle(overrides)]},
    ...files,
  }).documents.bikes[0];
}

it("creates one public fleet in the feed's currency and time zone", () => {
  expect(loadTestFeed()).toMatchObject({
    currency: 'EUR',
    documents: {
      fleet: {
        name: 'Test Bikes',
        timezone: 'Europe/Vienna',
        private: false,
        requiresId: false,
      },
    },
  });
});

it('reads a GBFS 3 feed in its first language', () => {
  const name = [
    {language: 'de', text: 'Stadtrad'},
    {language: 'en', text: 'City Bike'},
  ];

  const {documents} = loadTestFeed({
    system_information: buildSystemInformation({name}),
    free_bike_status: null,
    vehicle_status: {
      vehicles: [buildVehicle({bike_id: null, vehicle_id: 'ABC:Vehicle:1'})],
    },
  });

  expect(documents).toMatchObject({
    fleet: {name: 'Stadtrad'},
    bikes: [{id: 'ABC:Vehicle:1'}],
  });
});

it('reads a file that starts with a byte order mark', () => {
  const text = `\uFEFF${JSON.stringify({data: buildSystemInformation()})}`;

  expect(loadTestFeed({system_information: text}).operator.name).toBe(
    'Test Bikes',
  );
});

it.each<[string, FeedFiles, RegExp]>([
  [
    'no system file',
    {system_information: null},
    /^\S+ is not a GBFS directory: it has no system_information.json.$/,
  ],
  [
    'invalid JSON',
    {free_bike_status: '<html>\n</html>'},
    /^Cannot read \S+free_bike_status.json: SyntaxError.*$/,
  ],
  [
    'no data object',
    {vehicle_types: '[]'},
    /^Cannot read \S+vehicle_types.json: it has no "data" object.$/,
  ],
  [
    'GBFS 1',
    {system_information: '{"version":"1.1"}'},
    /is GBFS 1.1; expected 2.x or 3.x.$/,
  ],
  [
    'an unknown time zone',
    {system_information: buildSystemInformation({timezone: 'Linz'})},
    /^system_information.json has an invalid timezone.$/,
  ],
  [
    'only scooters',
    {
      vehicle_types: {
        vehicle_types: [buildVehicleType({form_factor: 'scooter'})],
      },
    },
    /^The feed has no bicycles.*scooter \(1\).$/,
  ],
  [
    'no vehicles',
    {free_bike_status: {bikes: []}},
    /^The feed has no bicycles. It lists no vehicle and counts none at a station.$/,
  ],
  [
    'only disabled bicycles',
    {free_bike_status: {bikes: [buildVehicle({is_disabled: true})]}},
    /^The feed has no available bicycle/,
  ],
])(
  'throws one line for a feed with %s',
  (_description, files, expectedMessage) => {
    expect(() => loadTestFeed(files)).toThrow(expectedMessage);
  },
);

it('prints the count of each kind of skipped record', () => {
  const system = loadTestFeed({
    vehicle_types: {vehicle_types: [buildVehicleType(), SCOOTER_TYPE]},
    free_bike_status: {
      bikes: [
        buildVehicle(),
        buildVehicle(),
        buildVehicle({vehicle_type_id: 'scooter'}),
        buildVehicle({vehicle_type_id: 'scooter'}),
        buildVehicle({lat: 0, lon: 0}),
        null,
      ],
    },
  });

  expect(createGbfsCity(system).summary).toContain(`Skipped:

  records of free_bike_status.json with an invalid format (1)
  vehicles with form_factor scooter (2)
  bicycles without a position (1)
  records with a repeated id (1)
`);
});

describe('bikes', () => {
  it.each([
    [
      {current_fuel_percent: 0.48, current_range_meters: 12_870},
      {batteryPct: 48, rangeMeters: 12_870},
    ],
    [{current_fuel_percent: 48}, {batteryPct: 48}],
    [
      {lat: '48.31', lon: '14.29', is_disabled: 0, is_reserved: 'false'},
      {lat: 48.31, lng: 14.29, status: 'available'},
    ],
    [{bike_id: 41620}, {id: '41620', qrCode: '41620'}],
    [{bike_id: 'd3KOq19Vo6BmE54UX8Qo'}, {qrCode: '01001'}],
    [{bike_id: 'a/b'}, {id: expect.stringMatching(/^[\da-f]{32}$/)}],
  ])('converts a vehicle with %j', (vehicle, expectedBike) => {
    expect(loadBike(vehicle)).toMatchObject(expectedBike);
  });

  it('derives the battery from max_range_meters', () => {
    const vehicle_types = [buildVehicleType({max_range_meters: 60_000})];

    expect(
      loadBike(
        {current_range_meters: 15_000},
        {vehicle_types: {vehicle_types}},
      ),
    ).toMatchObject({batteryPct: 25});
  });

  it('takes each vehicle as an unpowered bicycle without vehicle_types.json', () => {
    expect(
      loadBike({vehicle_type_id: null}, {vehicle_types: null}),
    ).toMatchObject({type: 'bike', batteryPct: null});
  });

  it("gives a docked bike its station's position", () => {
    const bike = loadBike(
      {lat: null, lon: null, station_id: 'station'},
      {station_information: {stations: [buildStation({}, 300)]}},
    );

    expect(bike).toMatchObject(getFeedPosition(300));
  });

  it.each([
    ['no vehicle is listed', [], {}, 3],
    ['one of them is listed', [buildVehicle()], {}, 3],
    ['a free-floating bike is listed', [buildVehicle({lat: 48.4})], {}, 4],
    [
      'the station is virtual',
      [buildVehicle({lat: 48.4})],
      {is_virtual_station: true},
      1,
    ],
    [
      'vehicles name their stations',
      [buildVehicle({station_id: 'station'})],
      {},
      1,
    ],
  ])(
    'counts the 3 bikes of a station once when %s',
    (_description, bikes, station, expectedCount) => {
      const {documents} = loadTestFeed({
        free_bike_status: {bikes},
        station_information: {stations: [buildStation(station)]},
        station_status: {
          stations: [{station_id: 'station', num_bikes_available: 3}],
        },
      });

      expect(documents.bikes).toHaveLength(expectedCount);
    },
  );

  it('starts the preview at an available bike', () => {
    const bikes = [
      buildVehicle({bike_id: '1', is_reserved: true}),
      buildVehicle({bike_id: '2', lat: 48.31}),
    ];

    expect(loadTestFeed({free_bike_status: {bikes}})).toMatchObject({
      startBikeCode: '2',
      startPosition: {lat: 48.31, lng: 14.3},
    });
  });
});

describe('stations', () => {
  function loadParkingAreas(station: object, status: object = {}) {
    return loadTestFeed({
      station_information: {stations: [buildStation(station)]},
      station_status: {stations: [{station_id: 'station', ...status}]},
    }).documents.parkingAreas;
  }

  it('keeps an id with colons', () => {
    expect(loadParkingAreas({station_id: 'ABC:Station:452'})).toMatchObject([
      {id: 'ABC:Station:452'},
    ]);
  });

  it.each([
    ['a circle for a point', {}, 12],
    ['station_area', {station_area: buildSquare(40)}, 5],
  ])('uses %s', (_description, station, expectedPointCount) => {
    const [area] = loadParkingAreas(station);

    expect(area?.polygon.polygons[0]?.rings[0]?.points).toHaveLength(
      expectedPointCount,
    );
  });

  it.each([{is_installed: false}, {is_returning: false}])(
    'creates no parking area for %j',
    status => {
      expect(loadParkingAreas({}, status)).toEqual([]);
    },
  );
});

describe('hours', () => {
  function loadHours(files: FeedFiles) {
    return loadTestFeed(files).documents.fleet.hours.map(
      ({weekday, open, close}) => `${weekday} ${open}-${close}`,
    );
  }

  it.each([
    ['24/7', []],
    ['Mo,Tu,We,Th,Fr,Sa,Su 00:00-23:59', []],
    ['Apr 1-Nov 3 06:00-22:00', []],
    ['Sa-Su,PH 6:00-22:00 ', ['6 06:00-22:00', '0 06:00-22:00']],
    ['Mo 06:00-01:00', ['1 06:00-24:00', '2 00:00-01:00']],
    ['Mo 08:00-12:00,14:00-18:00', ['1 08:00-12:00', '1 14:00-18:00']],
    ['Mo 08:00-12:00, Tu 09:00-10:00', ['1 08:00-12:00', '2 09:00-10:00']],
    ['07:00-19:00; Mo-Sa off', ['0 07:00-19:00']],
  ])('converts opening_hours %j', (opening_hours, expectedHours) => {
    expect(
      loadHours({system_information: buildSystemInformation({opening_hours})}),
    ).toEqual(expectedHours);
  });

  it.each([
    ['22:59:59', ['6 05:00-23:00']],
    ['26:00:00', ['6 05:00-24:00', '0 00:00-02:00']],
  ])('converts the nonmember end_time %s', (end_time, expectedHours) => {
    const rental_hours = [
      {
        user_types: ['member'],
        days: ['sat'],
        start_time: '00:00:00',
        end_time: '23:59:59',
      },
      {
        user_types: ['nonmember'],
        days: ['sat'],
        start_time: '05:00:00',
        end_time,
      },
    ];

    expect(loadHours({system_hours: {rental_hours}})).toEqual(expectedHours);
  });
});

describe('parseGbfsOptions', () => {
  it('returns null without arguments', () => {
    expect(parseGbfsOptions([], '/home')).toBeNull();
  });

  it('parses a relative directory, a percentage and a decimal comma', () => {
    const args = ['--gbfs', 'feed', '--tax-rate=21%', '--out-of-area-fee=2,50'];

    expect(parseGbfsOptions(args, '/home')).toMatchObject({
      directory: '/home/feed',
      taxRatePct: 21,
      outOfAreaFee: 2.5,
    });
  });

  it.each([
    [
      ['--gbfs=feed', '--tax-rate=120'],
      '--tax-rate must be a number from 0 to 100, not "120".',
    ],
    [['--plan', 'standard'], '--plan needs --gbfs <directory>.'],
  ])('rejects %j', (args, expectedMessage) => {
    expect(() => parseGbfsOptions(args, '/home')).toThrow(expectedMessage);
  });
});
