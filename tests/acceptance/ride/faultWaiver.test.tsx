import {screen, waitFor} from '@testing-library/react-native';
import {MINUTE_MS} from '../../../domain/time';
import {reconcileRide} from '../../../functions/src/rides/reconcileRides';
import {pressButton, restartApp} from '../../support/app/app';
import {
  advanceMinutes,
  launchAppInRide,
  moveRiderFromParkingArea,
  waitForRideState,
} from '../../support/app/rideScreens';
import {setUpBackend} from '../../support/server/backend';
import {configureLock} from '../../support/server/lockSimulator';
import {DEFAULT_BLE_ID} from '../../support/server/rideScenario';

const OFFER_LABEL = 'Something’s wrong with this bike';

const backend = setUpBackend();

async function openEndScreen() {
  const device = await launchAppInRide(backend, {
    pricing: {faultWaiverSeconds: 180},
  });
  await pressButton('End ride');
  await screen.findByText(OFFER_LABEL);
  return device;
}

async function endRideWithFault() {
  await pressButton(OFFER_LABEL);
  await pressButton('Brakes');
  await pressButton('Lock and end for free');
}

it('ends for free 150 m from the start', async () => {
  moveRiderFromParkingArea(await openEndScreen(), 150);
  await screen.findByText('You’re not in a parking area');

  await endRideWithFault();

  await screen.findByText('You reported a problem, so this ride is free');
  expect(screen.getByText('Faulty bike')).toBeOnTheScreen();
  expect(screen.getByText('No charge')).toBeOnTheScreen();
});

it("ends for free over Bluetooth, although the lock's log is read first", async () => {
  const device = await openEndScreen();
  const {id: rideId} = await waitForRideState(backend, 'active');
  device.network.setMode('offline');
  await endRideWithFault();
  await pressButton('Lock via Bluetooth');
  await screen.findByText('No charge');

  await reconcileRide(backend.dependencies, rideId);
  await restartApp(backend, device);
  await screen.findByText('Waiting to sync');
  device.network.setMode('online');

  await waitFor(() =>
    expect(screen.queryByText('Waiting to sync')).not.toBeOnTheScreen(),
  );
  expect(await waitForRideState(backend, 'ended')).toMatchObject({
    faultWaiver: 'granted',
    totalCents: 0,
  });
});

it('does not charge after promising a waiver by a phone clock that was set back', async () => {
  const device = await openEndScreen();
  device.network.setMode('offline');
  device.clock.advanceTime(-10 * MINUTE_MS);
  advanceMinutes(backend, 10);

  await endRideWithFault();
  await pressButton('Lock via Bluetooth');

  expect(await screen.findByText('Your ride hasn’t ended')).toBeOnTheScreen();
});

it('stays free when the lock will not close until after the deadline', async () => {
  await openEndScreen();
  await configureLock(backend, DEFAULT_BLE_ID, {fault: 'will_not_close'});
  await endRideWithFault();
  await screen.findByText(/The lock didn’t close/);

  advanceMinutes(backend, 10);
  await pressButton('Lock won’t close');
  await pressButton('End and report');

  expect(await waitForRideState(backend, 'ended')).toMatchObject({
    faultWaiver: 'granted',
  });
});

it('withdraws the offer after faultWaiverSeconds', async () => {
  await openEndScreen();
  advanceMinutes(backend, 4);

  await waitFor(() =>
    expect(screen.queryByText(OFFER_LABEL)).not.toBeOnTheScreen(),
  );
});

it('shows the expiry of the waiver before the ride ends', async () => {
  await openEndScreen();
  await pressButton(OFFER_LABEL);

  advanceMinutes(backend, 5);
  await screen.findByText(/The usual price applies/);
  await pressButton('Continue');

  expect(await screen.findByText('Lock and end ride')).toBeOnTheScreen();
});
