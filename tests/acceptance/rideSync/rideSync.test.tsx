import {deleteApp} from 'firebase/app';
import {collection, type DocumentData, onSnapshot} from 'firebase/firestore';
import type {FakeDevice} from '../../../dev/fakes/fakeDevice';
import {launchApp} from '../../support/app';
import {setUpBackend} from '../../support/backend';
import {buildBike} from '../../support/builders/fleet';
import {connectFirebaseClient} from '../../support/firebaseClient';
import {requestRide, sendCommand, startActiveRide} from '../../support/rides';
import {
  createDistantAreas,
  getPositionEast,
  seedRideScenario,
} from '../../support/rideScenario';
import {waitUntil} from '../../support/waitUntil';

const backend = setUpBackend();

function waitForStoredGeometry({storage}: FakeDevice, areaId: string) {
  return waitUntil(async () => {
    const json = await storage.getItem('persist:rideGeometry');
    return json?.includes(areaId) && json;
  });
}

it('recovers the tokens of a ride whose startRide reply never arrived', async () => {
  await seedRideScenario(backend);
  const {keychain} = await launchApp(backend, {userId: 'rider'});

  const {tokens} = await requestRide(backend);

  const json = await waitUntil(() => keychain.getItem('lockTokens'));
  expect(JSON.parse(json)).toMatchObject(tokens);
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
