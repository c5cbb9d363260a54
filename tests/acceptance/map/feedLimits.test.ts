import {range} from 'es-toolkit';
import {createGeofence, type Offset} from '../../../dev/seed/createGeofence';
import {DEMO_CITY_CENTER} from '../../../dev/seed/demoCityCenter';
import {offsetPosition} from '../../../domain/geo/bounds';
import {encodeCell, getCellCenter} from '../../../domain/geo/cells';
import {getBikeRef} from '../../../functions/src/data/fleets';
import {
  createView,
  type MountedMapFeed,
  mountMapFeed,
} from '../../support/app/mapFeed';
import {buildCity} from '../../support/builders/city';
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

function createCircle(pointCount: number, center = DEMO_CITY_CENTER) {
  return createGeofence(
    center,
    Array.from({length: pointCount}, (_, index): Offset => {
      const angle = (2 * Math.PI * index) / pointCount;
      return [2000 * Math.cos(angle), 2000 * Math.sin(angle)];
    }),
  );
}

it('reads only the new cell after a pan', async () => {
  const nextCellCenter = offsetPosition(CELL_CENTER, {eastMeters: 860});
  await seedFleet(backend, {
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

  // Two bikes and one empty parking query.
  expect(readCount).toBe(3);
});

it('reads no bikes or pricing of a fleet outside the view', async () => {
  await seedFleet(backend, buildCity(100, 1000));

  const {readCount} = await feed.showView(
    createView(offsetPosition(DEMO_CITY_CENTER, {eastMeters: 5000}), 1000),
  );

  // The operator, the fleet and the empty FleetAccess query.
  expect(readCount).toBe(3);
});

it('counts the available bikes instead of reading them when zoomed out', async () => {
  await seedFleet(backend, {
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

it('counts a reserved bike only after its reservation has expired', async () => {
  await seedFleet(backend, {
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
  await seedFleet(backend, buildCity(200, 800));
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

it('stores at most 240 kB of 1.4 MB of boundaries', async () => {
  const boundary = createCircle(2000);
  await Promise.all(
    range(14).map(index =>
      seedFleet(backend, {fleet: {id: `fleet-${index}`, boundary}, bikes: []}),
    ),
  );

  await feed.showView(createView(DEMO_CITY_CENTER, 8000));

  expect(await feed.getStoredByteCount()).toBeLessThan(240_000);
  expect(await feed.getStoredByteCount()).toBeGreaterThan(100_000);
});
