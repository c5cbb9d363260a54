import {screen} from '@testing-library/react-native';
import {getApp} from 'firebase/app';
import {disableNetwork, enableNetwork, getFirestore} from 'firebase/firestore';
import {createFakeDevice, type FakeDevice} from '../../../dev/fakes/fakeDevice';
import {launchApp, pressButton, restartApp} from '../../support/app/app';
import {
  expectAreas,
  flushAppStorage,
  waitForStoredBike,
} from '../../support/app/map';
import {setUpBackend} from '../../support/server/backend';
import {seedFleet, seedUser} from '../../support/server/seed';
import {phoneStorage} from '../storedFormats/version1.json';

const backend = setUpBackend();
let device: FakeDevice;

beforeEach(async () => {
  device = createFakeDevice(backend);
  await seedUser(backend);
});

function openMap() {
  return launchApp(backend, {userId: 'rider', device});
}

it('shows the map cache of release 1.0.0 offline', async () => {
  await openMap();
  await screen.findByText('No fleets here');
  await flushAppStorage();
  device.network.setMode('offline');
  await device.storage.setItem(
    'persist:mapCache',
    phoneStorage['persist:mapCache'],
  );

  await restartApp(backend, device);

  await pressButton('E-bike 00002, Test Fleet, May be stale');
  expect(await screen.findByLabelText('Unlock: $1.00')).toBeOnTheScreen();
  await expectAreas(['boundary-fleet-1', 'parking-fleet-1/area-1']);
});

describe('after an offline restart', () => {
  beforeEach(async () => {
    await seedFleet(backend);
    await openMap();
    await waitForStoredBike('04217');
    device.network.setMode('offline');
    await restartApp(backend, device);
    await screen.findByText('Offline – availability may be stale');
  });

  it('shows the stored bikes in grey', async () => {
    expect(
      await screen.findByTestId('map-marker-bike-stale'),
    ).toBeOnTheScreen();
  });

  it('shows live bikes on reconnection', async () => {
    device.network.setMode('online');

    expect(
      await screen.findByTestId('map-marker-bike-available'),
    ).toBeOnTheScreen();
  });
});

it('shows bikes in grey only while Firestore is disconnected on an online phone', async () => {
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

describe('after a listener error', () => {
  beforeEach(async () => {
    await seedFleet(backend);
    await openMap();
    await waitForStoredBike('04217');
    // Without the trigger the summary stays public, while the rules deny the bikes.
    await backend.functions.stop();
    await backend.firestore.doc('fleets/fleet-1').update({private: true});
    await restartApp(backend, device);
    await screen.findByText('Couldn’t refresh – availability may be stale');
  });

  it('keeps the stored bikes in grey', async () => {
    expect(
      await screen.findByTestId('map-marker-bike-stale'),
    ).toBeOnTheScreen();
  });

  it('shows live bikes after Try again', async () => {
    await backend.firestore.doc('fleets/fleet-1').update({private: false});

    await pressButton('Try again');

    expect(
      await screen.findByTestId('map-marker-bike-available'),
    ).toBeOnTheScreen();
  });
});
