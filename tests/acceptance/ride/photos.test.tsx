import {screen} from '@testing-library/react-native';
import {getPhotosRef} from '../../../functions/src/data/photos';
import {pressButton, restartApp} from '../../support/app/app';
import {
  createObservedDevice,
  launchAppInRide,
  launchRiderApp,
  openStartScreen,
  waitForRideState,
} from '../../support/app/rideScreens';
import {setUpBackend} from '../../support/server/backend';
import {waitUntil} from '../../support/waitUntil';

const backend = setUpBackend();

function waitForPhotoPath() {
  const query = getPhotosRef(backend.firestore).select();
  return waitUntil(async () => (await query.get()).docs[0]?.ref.path);
}

async function unlockBikeWithPhoto() {
  await openStartScreen();
  await pressButton('Take photo: Bike before the ride');
  await pressButton('Unlock bike');
  await screen.findByText('Riding');
}

it('uploads the start photo only after the two requests of the unlock', async () => {
  const events: string[] = [];
  const device = createObservedDevice(backend, event => events.push(event));
  await launchRiderApp(backend, {fleet: {requiresPhotos: true}}, device);

  await unlockBikeWithPhoto();

  const {startPhotoUrl} = await waitForRideState(backend, 'active');
  expect(await waitForPhotoPath()).toBe(startPhotoUrl);
  expect(events.slice(events.indexOf('startRide request')).slice(0, 5)).toEqual(
    [
      'startRide request',
      'startRide reply',
      'submitRideEvent request',
      'submitRideEvent reply',
      'uploadPhoto request',
    ],
  );
});

it('blocks the unlock when a photo is required and the camera permission is blocked', async () => {
  const device = await launchRiderApp(backend, {fleet: {requiresPhotos: true}});
  device.permissions.setStatus('camera', 'blocked');

  await openStartScreen();

  expect(await screen.findByText(/Camera access is off/)).toBeOnTheScreen();
  expect(screen.queryByText('Unlock bike')).not.toBeOnTheScreen();
});

it('uploads an end photo that was queued offline before a restart', async () => {
  const device = await launchAppInRide(backend);
  device.network.setMode('offline');
  await pressButton('End ride');
  await pressButton('Take photo: Parked bike');
  await pressButton('Retake photo: Parked bike');
  await pressButton('Lock and end ride');
  await pressButton('Lock via Bluetooth');
  await screen.findByText('How was your ride?');

  await restartApp(backend, device);
  device.network.setMode('online');

  const {endPhotoUrl} = await waitForRideState(backend, 'ended');
  expect(await waitForPhotoPath()).toBe(endPhotoUrl);
});

it('ends without a required photo only after the camera has failed', async () => {
  const device = await launchRiderApp(backend, {fleet: {requiresPhotos: true}});
  await unlockBikeWithPhoto();
  await pressButton('End ride');
  await screen.findByText('Parked bike');
  expect(screen.queryByText(/end ride$|without a photo/)).not.toBeOnTheScreen();

  device.camera.setResult({kind: 'failed'});
  await pressButton('Take photo: Parked bike');
  await pressButton('End without a photo');

  expect((await waitForRideState(backend, 'ended')).endPhotoUrl).toBeNull();
});

it('ends without a required photo when camera access was turned off during the ride', async () => {
  const device = await launchRiderApp(backend, {fleet: {requiresPhotos: true}});
  await unlockBikeWithPhoto();
  device.permissions.setStatus('camera', 'blocked');

  await pressButton('End ride');
  await pressButton('End without a photo');

  expect((await waitForRideState(backend, 'ended')).mailedIssues).toEqual([
    'no_end_photo',
  ]);
});
