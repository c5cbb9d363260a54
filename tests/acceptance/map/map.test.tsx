import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {range} from 'es-toolkit';
import {FlatList, ScrollView} from 'react-native';
import {createFakeDevice, type FakeDevice} from '../../../dev/fakes/fakeDevice';
import {createRectangle} from '../../../dev/seed/createGeofence';
import {createFleetSummary} from '../../../domain/fleet/fleetSummary';
import {getFleetSummaryRef} from '../../../functions/src/data/fleetSummaries';
import {getFleetAccessRef} from '../../../functions/src/data/users';
import {
  fillField,
  launchApp,
  pressButton,
  pressControl,
  restartApp,
} from '../../support/app/app';
import {
  expectAreas,
  expectMarkers,
  expectNoPin,
  findPin,
  flushAppStorage,
  waitForStoredBike,
} from '../../support/app/map';
import {buildFleet} from '../../support/builders/fleet';
import {setUpBackend} from '../../support/server/backend';
import {seedCard} from '../../support/server/payments';
import {getPositionEast} from '../../support/server/rideScenario';
import {seedFleet, seedFleetAccess, seedUser} from '../../support/server/seed';

const backend = setUpBackend();
let device: FakeDevice;

beforeEach(async () => {
  device = createFakeDevice(backend);
  await seedUser(backend);
});

function openMap() {
  return launchApp(backend, {userId: 'rider', device});
}

function seedCampusFleet(eastMeters: number, isPrivate: boolean) {
  const position = getPositionEast(eastMeters);
  return seedFleet(backend, {
    fleet: {
      id: 'campus',
      name: 'Uni Campus',
      private: isPrivate,
      boundary: createRectangle(position, 1000),
    },
    bikes: [{qrCode: '90001', ...position}],
  });
}

describe('a closed fleet', () => {
  beforeEach(async () => {
    await seedCard(backend, 'rider');
    await seedFleet(backend, {
      fleet: {
        timezone: 'Asia/Tokyo',
        hours: [{weekday: 2, open: '07:00', close: '19:00'}],
      },
    });
    backend.clock.setTime(Date.parse('2027-05-10T21:00+09:00'));
    await openMap();
  });

  it('has a banner with the next opening in fleet time', async () => {
    expect(
      await screen.findByText('Closed · next open Tue 07:00'),
    ).toBeOnTheScreen();
  });

  it('disables Start', async () => {
    await pressButton('E-bike 04217, Test Fleet, Fleet closed');

    expect(
      await screen.findByRole('button', {name: 'Start ride'}),
    ).toBeDisabled();
  });
});

it('hides a private fleet and its bikes from a rider without FleetAccess', async () => {
  await seedFleet(backend);
  await seedCampusFleet(300, true);

  await openMap();

  expect(await findPin('04217')).toBeOnTheScreen();
  await waitForStoredBike('04217');
  await expectNoPin('90001');
  expect(screen.queryByText('Uni Campus')).not.toBeOnTheScreen();
});

it('removes a fleet that turns private', async () => {
  await seedFleet(backend);
  await seedCampusFleet(300, false);
  await openMap();
  await findPin('90001');

  await backend.firestore.doc('fleets/campus').update({private: true});

  await expectMarkers(['E-bike 04217, Test Fleet, Available']);
  expect(screen.queryByText('Uni Campus')).not.toBeOnTheScreen();
});

describe('after FleetAccess is revoked', () => {
  beforeEach(async () => {
    await seedCampusFleet(300, true);
    await seedFleetAccess(backend, 'rider', 'campus');
    await openMap();
    await waitForStoredBike('90001');
    await getFleetAccessRef(backend.firestore, 'rider', 'campus').delete();
    await expectNoPin('90001');
  });

  it('removes the stored copy of the fleet', async () => {
    await flushAppStorage();

    expect(await device.storage.getItem('persist:mapCache')).not.toContain(
      'campus',
    );
  });

  it('shows the bikes again on a new grant', async () => {
    await seedFleetAccess(backend, 'rider', 'campus');

    await expectMarkers(['E-bike 90001, Uni Campus (private), Available']);
  });
});

it('draws the boundary, the parking areas and the zones', async () => {
  await seedFleet(backend, {zones: [{}]});

  await openMap();

  await expectAreas([
    'boundary-fleet-1',
    'parking-fleet-1/area-1',
    'no_parking-fleet-1/zone-1',
  ]);
});

it('marks each kind of zone with its own sign', async () => {
  await seedFleet(backend, {
    bikes: [],
    zones: [
      {id: 'a'},
      {id: 'b', kind: 'no_riding'},
      {id: 'c', kind: 'slow', speedLimitKph: 8},
    ],
  });

  await openMap();

  await expectMarkers(['No parking', 'No riding', 'Slow zone, 8\u00A0km/h']);
});

it('explains the zone of a pressed sign', async () => {
  await seedFleet(backend, {zones: [{}]});
  await openMap();

  await pressButton('No parking');

  expect(
    await screen.findByText('Test Fleet rides can’t end here.'),
  ).toBeOnTheScreen();
});

it('marks the pin of a bike with a low battery', async () => {
  await seedFleet(backend, {bikes: [{batteryPct: 19}]});

  await openMap();

  expect(
    await screen.findByTestId('map-marker-bike-lowBattery'),
  ).toHaveAccessibleName('E-bike 04217, Test Fleet, Available, Low battery');
});

it('filters the pins by bike type', async () => {
  await seedFleet(backend, {
    bikes: [{}, {qrCode: '70001', type: 'cargo', ...getPositionEast(300)}],
  });
  await openMap();
  await findPin('04217');

  await pressControl('radio', 'Cargo bike');

  await expectMarkers(['Cargo bike 70001, Test Fleet, Available']);
});

it('moves to the nearer of two distant districts on a press of the chip', async () => {
  const polygons = [-30_000, 5000].flatMap(
    eastMeters => createRectangle(getPositionEast(eastMeters), 1000).polygons,
  );
  await seedFleet(backend, {
    fleet: {boundary: {polygons}},
    bikes: [getPositionEast(5000)],
  });
  await openMap();

  await pressButton('Test Fleet');

  expect(await findPin('04217')).toBeOnTheScreen();
});

it('scrolls the chip of the chosen fleet into view', async () => {
  await seedFleet(backend);
  await openMap();
  fireEvent(await screen.findByRole('button', {name: 'Test Fleet'}), 'layout', {
    nativeEvent: {layout: {x: 530}},
  });

  await pressButton('Test Fleet');

  await waitFor(() =>
    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({x: 500}),
  );
});

describe('far from any fleet', () => {
  beforeEach(async () => {
    const boundary = createRectangle(getPositionEast(-300_000), 1000);
    await Promise.all(
      range(20).map(index =>
        getFleetSummaryRef(backend.firestore, `city-${index}`).set(
          createFleetSummary(
            buildFleet({id: `city-${index}`, name: `City ${index}`, boundary}),
          ),
        ),
      ),
    );
    await seedCampusFleet(300_000, false);
    await openMap();
    await pressButton('Choose a fleet');
    await screen.findByText('City 0');
  });

  it('lists the fleets in pages of 20', async () => {
    const getRowCount = () =>
      screen.UNSAFE_getByType(FlatList).props.data.length;
    expect(getRowCount()).toBe(20);

    await pressButton('Show more');

    await waitFor(() => expect(getRowCount()).toBe(21));
  });

  it('moves to a fleet that is found by name', async () => {
    await fillField('Fleet name', 'camp');

    await pressButton('Uni Campus');

    expect(await findPin('90001')).toBeOnTheScreen();
  });
});

it('opens on a public fleet at the first launch with location denied', async () => {
  await seedCampusFleet(300_000, false);
  device.permissions.setStatus('location', 'blocked');

  await openMap();

  expect(await findPin('90001')).toBeOnTheScreen();
});

it('opens the settings from the prompt when location is blocked', async () => {
  device.permissions.setStatus('location', 'blocked');
  await openMap();

  await pressButton('Enable');

  expect(device.permissions.getOpenSettingsCount()).toBe(1);
});

it('opens on the last chosen fleet when location is denied', async () => {
  await seedFleet(backend);
  await seedCampusFleet(20_000, false);
  await openMap();
  await pressButton('Uni Campus');
  await findPin('90001');
  await pressButton('Show my position');
  await expectNoPin('90001');
  await flushAppStorage();

  device.permissions.setStatus('location', 'blocked');
  await restartApp(backend, device);

  expect(await findPin('90001')).toBeOnTheScreen();
});
