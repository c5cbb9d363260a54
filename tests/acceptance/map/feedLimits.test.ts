import {DEMO_CITY_CENTER} from '../../../dev/seed/demoCityCenter';
import {offsetPosition} from '../../../domain/geo/bounds';
import {encodeCell, getCellCenter} from '../../../domain/geo/cells';
import {getBikeRef} from '../../../functions/src/data/fleets';
import {updateFleetSummary} from '../../../functions/src/fleets/fleetSummaries';
import {
  createView,
  type MountedMapFeed,
  mountMapFeed,
} from '../../support/app/mapFeed';
import {buildCity, createCircle} from '../../support/builders/city';
import {setUpBackend} from '../../support/server/backend';
import {seedFleet} from '../../support/server/seed';
import {INITIAL_TIME_MS} from '../../support/server/server';

// A cell here is 860 m wide and 610 m high.
const CELL_CENTER = getCellCenter(encodeCell(DEMO_CITY_CENTER));

const backend = setUpBackend();
let feed: MountedMapFeed;

beforeEach(async () => {
  feed = await mountMapFeed(backend);
});
afterEach(() => feed.unmount());

/** Does not return before the summary exists, which the trigger would write later. */
async function seedSummarizedFleet(overrides: Parameters<typeof seedFleet>[1]) {
  const {fleet} = await seedFleet(backend, overrides);
  await updateFleetSummary(backend.dependencies, fleet.id);
}

it('reads no document of a fleet in another city', async () => {
  const boundary = createCircle(
    offsetPosition(DEMO_CITY_CENTER, {eastMeters: 100_000}),
    8,
  );
  await seedSummarizedFleet({
    fleet: {id: 'distant', boundary},
    operator: {id: 'operator-2'},
    bikes: [],
  });
  await seedSummarizedFleet({});

  const {fleetReadCount} = await feed.showView(
    createView(DEMO_CITY_CENTER, 1000),
  );

  // The empty FleetAccess query, and one summary, fleet, operator and pricing.
  expect(fleetReadCount).toBe(5);
});

it.each([
  ['operators/operator-2', {taxRatePct: 'high'}],
  [
    'fleets/fleet-2',
    {
      timezone: 'America/Los Angeles',
      hours: [{weekday: 1, open: '06:00', close: '22:00'}],
    },
  ],
  ['fleets/fleet-2', {boundary: {polygons: []}}],
  ['fleets/fleet-2/bikes/bike-20001', {type: 'scooter'}],
])(
  'shows only the bikes of the other fleet when %s has %j',
  async (path, changes) => {
    jest.spyOn(console, 'warn').mockImplementation();
    await seedSummarizedFleet({});
    await seedSummarizedFleet({
      operator: {id: 'operator-2'},
      fleet: {id: 'fleet-2'},
      bikes: [{qrCode: '20001'}],
    });
    await backend.firestore.doc(path).update(changes);
    await updateFleetSummary(backend.dependencies, 'fleet-2');

    const {markers} = await feed.showView(createView(DEMO_CITY_CENTER, 1000));

    expect(markers).toMatchObject([
      {accessibilityLabel: 'E-bike 04217, Test Fleet, Available'},
    ]);
  },
);

it('shows no bikes of a fleet whose operator does not exist', async () => {
  await seedSummarizedFleet({});
  await backend.firestore.doc('operators/operator-1').delete();

  const {markers} = await feed.showView(createView(DEMO_CITY_CENTER, 1000));

  expect(markers).toEqual([]);
});

it('reads only the new cell after a pan', async () => {
  const nextCellCenter = offsetPosition(CELL_CENTER, {eastMeters: 860});
  await seedSummarizedFleet({
    parkingAreas: [],
    bikes: [
      ...['1', '2', '3', '4', '5'].map(qrCode => ({qrCode, ...CELL_CENTER})),
      ...['6', '7'].map(qrCode => ({qrCode, ...nextCellCenter})),
    ],
  });
  await feed.showView(createView(CELL_CENTER, 200));

  const {readCount} = await feed.showView(
    createView(offsetPosition(CELL_CENTER, {eastMeters: 430}), 200),
  );

  // Two bikes, and the empty queries for parking areas and zones.
  expect(readCount).toBe(4);
});

it('reads only the summary of a fleet outside the view', async () => {
  await seedSummarizedFleet(buildCity(100, 1000));

  const {readCount} = await feed.showView(
    createView(offsetPosition(DEMO_CITY_CENTER, {eastMeters: 5000}), 1000),
  );

  // The summary and the empty FleetAccess query.
  expect(readCount).toBe(2);
});

it('counts the available bikes instead of reading them when zoomed out', async () => {
  await seedSummarizedFleet({
    bikes: [{qrCode: '1'}, {qrCode: '2'}, {qrCode: '3', status: 'maintenance'}],
  });

  const {markers, readCount} = await feed.showView(
    createView(DEMO_CITY_CENTER, 8000),
  );

  expect(markers.map(marker => marker.accessibilityLabel)).toEqual([
    'Test Fleet, 2 bikes',
  ]);
  expect(readCount).toBe(5);
});

it.each([null, 'fleet-1'])(
  'shows counts in a view of 21 cells when the focused fleet is %s',
  async focusedFleetId => {
    await seedSummarizedFleet({});

    const {markers} = await feed.showView(
      createView(DEMO_CITY_CENTER, 2350),
      focusedFleetId,
    );

    expect(markers).toMatchObject([{accessibilityLabel: 'Test Fleet, 1 bike'}]);
  },
);

it.each([
  {topPercent: 11, focusedFleetId: null, expectedCount: 1},
  {topPercent: 9, focusedFleetId: null, expectedCount: 0},
  {topPercent: 9, focusedFleetId: 'fleet-1', expectedCount: 1},
])(
  'draws $expectedCount pins of a cell in the top $topPercent percent of the view when the focused fleet is $focusedFleetId',
  async ({topPercent, focusedFleetId, expectedCount}) => {
    const southEdge = offsetPosition(CELL_CENTER, {northMeters: -305});
    await seedSummarizedFleet({
      bikes: [offsetPosition(southEdge, {northMeters: 10})],
    });

    const {markers} = await feed.showView(
      createView(
        offsetPosition(southEdge, {northMeters: 10 * topPercent - 500}),
        500,
      ),
      focusedFleetId,
    );

    expect(markers).toHaveLength(expectedCount);
  },
);

it('counts a reserved bike only after its reservation has expired', async () => {
  await seedSummarizedFleet({
    bikes: [
      {
        qrCode: '1',
        status: 'reserved',
        reservedUntil: INITIAL_TIME_MS - 60_000,
      },
      {
        qrCode: '2',
        status: 'reserved',
        reservedUntil: INITIAL_TIME_MS + 600_000,
      },
      {qrCode: '3', status: 'reserved', reservedUntil: null},
    ],
  });

  const {markers} = await feed.showView(createView(DEMO_CITY_CENTER, 8000));

  expect(markers).toMatchObject([{accessibilityLabel: 'Test Fleet, 1 bike'}]);
});

it('changes one marker for each update of a bike', async () => {
  await seedSummarizedFleet(buildCity(200, 800));
  await feed.showView(createView(DEMO_CITY_CENTER, 1000));
  const bikeRef = getBikeRef(backend.firestore, {
    fleetId: 'fleet-1',
    bikeId: 'bike-00000',
  });

  expect(
    await feed.countMarkersChangedBy(() =>
      bikeRef.update({status: 'reserved'}),
    ),
  ).toBe(1);
  expect(
    await feed.countMarkersChangedBy(() => bikeRef.update({geohash: null})),
  ).toBe(1);
});
