import {screen, waitFor} from '@testing-library/react-native';
import type {NetworkMode} from '../../../dev/fakes/fakeNetwork';
import {pressButton, restartApp} from '../../support/app/app';
import {
  advanceMinutes,
  createObservedDevice,
  launchAppInRide,
  launchRiderApp,
  openStartScreen,
  waitForChargedCents,
  waitForRideState,
} from '../../support/app/rideScreens';
import {setUpBackend} from '../../support/server/backend';
import {waitUntil} from '../../support/waitUntil';

const backend = setUpBackend();

/** The network changes to `mode` after the ride has started and before its unlock is sent. */
async function startRideAndLoseNetwork(mode: NetworkMode, onLoss?: () => void) {
  const device = createObservedDevice(backend, event => {
    if (event === 'startRide reply') {
      device.network.setMode(mode);
      onLoss?.();
    }
  });
  await launchRiderApp(backend, {}, device);
  await openStartScreen();
  await pressButton('Unlock bike');
  return device;
}

it('syncs an offline Bluetooth unlock after reconnecting', async () => {
  const device = await startRideAndLoseNetwork('offline');

  await pressButton('Unlock via Bluetooth');
  await screen.findByText('Riding');
  expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();

  device.network.setMode('online');
  expect((await waitForRideState(backend, 'active')).unlockMethod).toBe('ble');
  await waitFor(() =>
    expect(screen.queryByText('Waiting to sync')).not.toBeOnTheScreen(),
  );
});

it('offers Bluetooth only after the network has not replied for 10 s', async () => {
  let lostAt = Infinity;
  await startRideAndLoseNetwork('unresponsive', () => {
    lostAt = Date.now();
  });
  await screen.findByText('Unlocking your bike');

  await screen.findByText('Unlock via Bluetooth');

  expect(Date.now() - lostAt).toBeGreaterThanOrEqual(10_000);
  await pressButton('Unlock via Bluetooth');
  expect(await screen.findByText('Riding')).toBeOnTheScreen();
});

it('unlocks over the network after the Bluetooth permission is denied', async () => {
  const device = await startRideAndLoseNetwork('offline');
  device.permissions.setStatus('bluetooth', 'blocked');

  await pressButton('Unlock via Bluetooth');
  await screen.findByText(/uses Bluetooth only to reach the lock/);
  device.network.setMode('online');
  await pressButton('Try again');

  expect((await waitForRideState(backend, 'active')).unlockMethod).toBe(
    'network',
  );
});

describe('a restart 170 minutes after an offline end at minute 10', () => {
  async function endOfflineAndRestart() {
    const device = await launchAppInRide(backend);
    advanceMinutes(backend, 10);
    device.network.setMode('offline');
    await pressButton('End ride');
    await pressButton('Lock and end ride');
    await pressButton('Lock via Bluetooth');
    await screen.findByText('How was your ride?');
    advanceMinutes(backend, 170);
    await restartApp(backend, device);
    return device;
  }

  it('lists the queued end until it syncs', async () => {
    const {network} = await endOfflineAndRestart();
    await pressButton(/Waiting to sync/);
    await screen.findByText(/Saved on this phone: end of ride/);

    network.setMode('online');

    expect(await screen.findByText('View receipt')).toBeOnTheScreen();
  });

  it('bills 10 minutes', async () => {
    const {network} = await endOfflineAndRestart();

    network.setMode('online');

    expect(await waitForChargedCents(backend)).toEqual([400]);
  });
});

it('shows a rejected event until it is dismissed', async () => {
  const device = await startRideAndLoseNetwork('offline');
  await pressButton('Unlock via Bluetooth');
  await screen.findByText('Waiting to sync');
  const storedRide = await waitUntil(async () => {
    const row = await device.storage.getItem('persist:ride');
    return row?.includes('lockTimeMs') ? row : null;
  });
  // Changing the acknowledged time invalidates the lock's signature.
  const corruptedRide = storedRide.replace(/(?<=lockTimeMs\\":)\d+/, '1');
  await device.storage.setItem('persist:ride', corruptedRide);

  await restartApp(backend, device);
  device.network.setMode('online');
  await pressButton(/A step wasn’t recorded/);
  await screen.findByText('We couldn’t record your unlock');
  await pressButton('Dismiss');

  expect(
    screen.queryByText('We couldn’t record your unlock'),
  ).not.toBeOnTheScreen();
});

it('offers Bluetooth at once after a restart while unlocking offline', async () => {
  const device = await startRideAndLoseNetwork('offline');
  await screen.findByText('Unlock via Bluetooth');

  await restartApp(backend, device);
  await pressButton(/Unlock pending/);
  await pressButton('Unlock via Bluetooth');

  expect(await screen.findByText('Riding')).toBeOnTheScreen();
});

it('polls the lock until its log shows a resume whose reply was lost', async () => {
  const device = await launchAppInRide(backend);
  await pressButton('Pause');
  await screen.findByText('No charge while paused');
  device.network.setMode('offline');
  device.bluetoothLock.setFailure('no_reply');
  await pressButton('Resume');
  await pressButton('Resume via Bluetooth');
  await screen.findByText('Checking the lock');
  await pressButton('Not now');
  expect(screen.queryByText('No charge while paused')).not.toBeOnTheScreen();
  expect(device.rideNotification.getContent()?.isLockStateUnknown).toBe(true);

  advanceMinutes(backend, 30);
  device.bluetoothLock.setFailure(null);

  expect(await screen.findByText('$10.00')).toBeOnTheScreen();
});
