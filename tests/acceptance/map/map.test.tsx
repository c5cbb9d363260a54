import {screen, waitFor} from '@testing-library/react-native';
import {getApp} from 'firebase/app';
import {disableNetwork, enableNetwork, getFirestore} from 'firebase/firestore';
import {createFakeDevice, type FakeDevice} from '../../../dev/fakes/fakeDevice';
import {createRectangle} from '../../../dev/seed/createGeofence';
import {getFleetAccessRef} from '../../../functions/src/data/users';
import {
  launchApp,
  pressButton,
  pressControl,
  restartApp,
} from '../../support/app/app';
import {expectNoPin, findPin} from '../../support/app/map';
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

function readMapCache() {
  return device.storage.getItem('persist:mapCache');
}

function waitForStoredBike(bikeCode: string) {
  return waitFor(async () =>
    expect(await readMapCache()).toContain(`bike-${bikeCode}`),
  );
}

it('shows the next opening of a closed fleet in fleet time and disables Start', async () => {
  await seedCard(backend, 'rider');
  await seedFleet(backend, {
    fleet: {
      timezone: 'Asia/Tokyo',
      hours: [{weekday: 2, open: '07:00', close: '19:00'}],
    },
  });
  backend.clock.setTime(Date.parse('2027-05-10T21:00+09:00'));

  await openMap();

  expect(
    await screen.findByText('Closed · next open Tue 07:00'),
  ).toBeOnTheScreen();
  await pressButton('E-bike 04217, Test Fleet, Fleet closed');
  expect(
    await screen.findByRole('button', {name: 'Start ride'}),
  ).toBeDisabled();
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

it('follows a grant, a revocation and a new grant without a restart', async () => {
  await seedFleet(backend);
  await seedCampusFleet(300, true);
  await openMap();
  await findPin('04217');

  await seedFleetAccess(backend, 'rider', 'campus');
  expect(
    await screen.findByRole('button', {name: 'Uni Campus (private)'}),
  ).toBeOnTheScreen();
  await waitForStoredBike('90001');

  await getFleetAccessRef(backend.firestore, 'rider', 'campus').delete();
  await expectNoPin('90001');
  await waitFor(async () =>
    expect(await readMapCache()).not.toContain('campus'),
  );

  await seedFleetAccess(backend, 'rider', 'campus');
  expect(
    await screen.findByRole('button', {
      name: 'E-bike 90001, Uni Campus (private), Available',
    }),
  ).toBeOnTheScreen();
});

it('draws the boundary and the parking areas, and filters pins by type', async () => {
  await seedFleet(backend, {
    bikes: [{}, {qrCode: '70001', type: 'cargo', ...getPositionEast(300)}],
  });
  await openMap();
  await findPin('04217');

  await pressControl('radio', 'Cargo bike');

  await expectNoPin('04217');
  expect(await findPin('70001')).toBeOnTheScreen();
  expect(screen.getByTestId('map-area-boundary-fleet-1')).toBeOnTheScreen();
  expect(
    await screen.findByTestId('map-area-parking-fleet-1/area-1'),
  ).toBeOnTheScreen();
});

it('opens on the last chosen fleet with a prompt when location is denied', async () => {
  await seedFleet(backend);
  await seedCampusFleet(20_000, false);
  await openMap();
  await pressButton('Uni Campus');
  await findPin('90001');
  await pressButton('Show my position');
  await expectNoPin('90001');
  await waitForStoredBike('90001');

  device.permissions.setStatus('location', 'blocked');
  await restartApp(backend, device);

  expect(await findPin('90001')).toBeOnTheScreen();
  await pressButton('Enable');
  expect(device.permissions.getOpenSettingsCount()).toBe(1);
});

it('shows stored bikes in grey after an offline cold start, and live ones on reconnect', async () => {
  await seedFleet(backend);
  await openMap();
  await waitForStoredBike('04217');

  device.network.setMode('offline');
  await restartApp(backend, device);

  expect(
    await screen.findByText('Offline – availability may be stale'),
  ).toBeOnTheScreen();
  expect(await screen.findByTestId('map-marker-bike-stale')).toBeOnTheScreen();

  device.network.setMode('online');
  expect(
    await screen.findByTestId('map-marker-bike-available'),
  ).toBeOnTheScreen();
});

it('shows bikes in grey while Firestore is disconnected and the phone is online', async () => {
  await seedFleet(backend);
  await openMap();
  await screen.findByTestId('map-marker-bike-available');
  const firestore = getFirestore(getApp('app-under-test'));

  await disableNetwork(firestore);

  expect(
    await screen.findByText('Offline – availability may be stale'),
  ).toBeOnTheScreen();
  expect(screen.getByTestId('map-marker-bike-stale')).toBeOnTheScreen();

  await enableNetwork(firestore);
  expect(
    await screen.findByTestId('map-marker-bike-available'),
  ).toBeOnTheScreen();
});

it('keeps stale bikes after a listener error, and recovers on retry', async () => {
  const {fleet} = await seedFleet(backend);
  await openMap();
  await waitForStoredBike('04217');
  device.network.setMode('offline');
  // The fleet stays listed, but the rules deny its bikes without their parent document.
  await backend.firestore.doc('fleets/moved').set(fleet);
  await backend.firestore.doc('fleets/fleet-1').delete();
  await restartApp(backend, device);
  device.network.setMode('online');

  expect(
    await screen.findByText('Couldn’t refresh – availability may be stale'),
  ).toBeOnTheScreen();
  expect(screen.getByTestId('map-marker-bike-stale')).toBeOnTheScreen();

  await backend.firestore
    .batch()
    .set(backend.firestore.doc('fleets/fleet-1'), fleet)
    .delete(backend.firestore.doc('fleets/moved'))
    .commit();
  await pressButton('Try again');
  expect(
    await screen.findByTestId('map-marker-bike-available'),
  ).toBeOnTheScreen();
});
