import {act, screen} from '@testing-library/react-native';
import {deleteApp} from 'firebase/app';
import {collection, type DocumentData, onSnapshot} from 'firebase/firestore';
import type {FakeDevice} from '../../../dev/fakes/fakeDevice';
import {createRectangle} from '../../../dev/seed/createGeofence';
import {launchApp, pressButton} from '../../support/app/app';
import {connectFirebaseClient} from '../../support/app/firebaseClient';
import {waitForChargedCents} from '../../support/app/rideScreens';
import {buildBike} from '../../support/builders/fleet';
import {setUpBackend} from '../../support/server/backend';
import {
  requestRide,
  sendCommand,
  startActiveRide,
} from '../../support/server/rides';
import {
  createDistantAreas,
  getPositionEast,
  seedRideScenario,
} from '../../support/server/rideScenario';
import {waitUntil} from '../../support/waitUntil';

const backend = setUpBackend();

function waitForStoredGeometry({storage}: FakeDevice, areaId: string) {
  return waitUntil(async () => {
    const json = await storage.getItem('persist:rideGeometry');
    return json?.includes(areaId) && json;
  });
}

async function endRideOverBluetooth() {
  await pressButton('Lock and end ride');
  await pressButton('Lock via Bluetooth');
  await screen.findByText('How was your ride?');
}

it('recovers the tokens of a ride whose startRide reply never arrived', async () => {
  await seedRideScenario(backend);
  const {keychain} = await launchApp(backend, {userId: 'rider'});

  const {tokens} = await requestRide(backend);

  const json = await waitUntil(() => keychain.getItem('lockTokens'));
  expect(JSON.parse(json)).toMatchObject(tokens);
});

it('ends a paused ride over Bluetooth after the app was reinstalled', async () => {
  await seedRideScenario(backend);
  await sendCommand(backend, await startActiveRide(backend), 'pause');
  const device = await launchApp(backend, {userId: 'rider'});
  await waitForStoredGeometry(device, 'area-1');
  device.network.setMode('offline');

  await pressButton(/Ride paused/);
  await pressButton('End ride');
  await endRideOverBluetooth();
  device.network.setMode('online');

  expect(await waitForChargedCents(backend)).toEqual([100]);
});

it('does not charge a fee that was accepted offline in an uncached parking area', async () => {
  await seedRideScenario(backend, {
    fleet: {boundary: createRectangle(getPositionEast(0), 12_000)},
    parkingAreas: [{}, ...createDistantAreas(60)],
  });
  await startActiveRide(backend);
  const device = await launchApp(backend, {userId: 'rider'});
  await waitForStoredGeometry(device, 'area-1');
  await act(async () => device.network.setMode('offline'));
  device.location.setPosition(getPositionEast(5000));

  await pressButton(/Ride in progress/);
  await pressButton('End ride');
  await screen.findByText('Ending here may add a $5.00 out-of-area fee.');
  expect(screen.getByText('Parking here isn’t loaded')).toBeOnTheScreen();
  await pressButton('Accept $5.00 fee');
  await endRideOverBluetooth();
  device.network.setMode('online');

  expect(await waitForChargedCents(backend)).toEqual([100]);
});

it('moves the cached parking areas of a large fleet with the rider', async () => {
  await seedRideScenario(backend, {
    parkingAreas: [{}, ...createDistantAreas(60)],
  });
  await startActiveRide(backend);
  const device = await launchApp(backend, {userId: 'rider'});
  await waitForStoredGeometry(device, 'area-1');

  device.location.setPosition(getPositionEast(5000));

  expect(await waitForStoredGeometry(device, 'distant-0')).not.toContain(
    'area-1',
  );
});

it('sends another user neither the position nor the rider of a ridden or paused bike', async () => {
  await seedRideScenario(backend, {bikes: [{}]});
  const ride = await startActiveRide(backend);
  const {auth, firestore} = await connectFirebaseClient(backend, {
    userId: 'other',
  });
  const receivedBikes: DocumentData[] = [];
  const unsubscribe = onSnapshot(
    collection(firestore, 'fleets/fleet-1/bikes'),
    ({docs}) => receivedBikes.push(...docs.map(bike => bike.data())),
  );

  await waitUntil(() => receivedBikes.length === 1);
  await sendCommand(backend, ride, 'pause');
  await waitUntil(() => receivedBikes.length === 2);
  unsubscribe();
  await deleteApp(auth.app);

  expect(receivedBikes).toEqual([
    buildBike({status: 'in_use', lockState: 'unlocked', lat: null, lng: null}),
    buildBike({status: 'reserved', lat: null, lng: null}),
  ]);
});
