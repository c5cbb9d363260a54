import {screen} from '@testing-library/react-native';
import {createFakeDevice} from '../../../dev/fakes/fakeDevice';
import {pressButton, pressTab} from '../../support/app/app';
import {
  advanceMinutes,
  endRide,
  enterBikeCode,
  launchAppInRide,
  launchRiderApp,
  unlockBike,
  waitForChargedCents,
} from '../../support/app/rideScreens';
import {setUpBackend} from '../../support/server/backend';
import {waitUntil} from '../../support/waitUntil';

const backend = setUpBackend();

async function pauseRide() {
  await pressButton('Pause');
  await screen.findByText('Paused');
}

async function resumeRide() {
  await pressButton('Resume');
  await screen.findByText('Riding');
}

it('caps a 90-minute ride with 10 minutes paused at $15.00, from $25.00', async () => {
  await launchAppInRide(backend);
  advanceMinutes(backend, 80);
  await pauseRide();
  advanceMinutes(backend, 10);
  await resumeRide();

  await endRide();
  await pressButton('Skip');

  expect(
    await screen.findByText('$15.00 (capped from $25.00)'),
  ).toBeOnTheScreen();
  expect(await waitForChargedCents(backend)).toEqual([1500]);
});

it('excludes paused time from the running cost', async () => {
  await launchAppInRide(backend);
  advanceMinutes(backend, 5);
  await screen.findByText('$2.50');

  await pauseRide();
  advanceMinutes(backend, 2);
  await resumeRide();
  expect(screen.getByText('$2.50')).toBeOnTheScreen();

  advanceMinutes(backend, 1);
  expect(await screen.findByText('$2.80')).toBeOnTheScreen();
});

it('opens the ride with Resume when the rider scans their own paused bike', async () => {
  await launchAppInRide(backend);
  await pauseRide();
  await pressButton('Back');

  await enterBikeCode();
  await resumeRide();
  await endRide();

  expect(await waitForChargedCents(backend)).toEqual([100]);
});

it('shows the active-ride card on every tab', async () => {
  await launchAppInRide(backend);
  await pressButton('Back');

  for (const tabName of ['Map', 'Trips', 'Scan', 'Wallet', 'Profile']) {
    await pressTab(tabName);
    expect(screen.getByText('Ride in progress')).toBeOnTheScreen();
  }
});

it('reopens the ride from the active-ride card', async () => {
  await launchAppInRide(backend);
  await pressButton('Back');

  await pressButton(/Ride in progress/);

  expect(await screen.findByText('End ride')).toBeOnTheScreen();
});

it('shows the running cost in the system notification until the ride ends', async () => {
  const {rideNotification} = await launchAppInRide(backend);
  advanceMinutes(backend, 10);
  await waitUntil(
    () => rideNotification.getContent()?.formattedCost === '$4.00',
  );

  await endRide();

  expect(rideNotification.getContent()).toBeNull();
});

it('keeps a reminder scheduled until the ride ends', async () => {
  const {reminders} = await launchAppInRide(backend);
  expect(reminders.getReminders('ride')).toMatchObject([
    {title: 'Still riding?'},
  ]);

  await endRide();

  expect(reminders.getReminders('ride')).toEqual([]);
});

it('completes a ride when the notification permission is refused', async () => {
  const device = createFakeDevice(backend);
  device.permissions.setStatus('notifications', 'requestable');
  device.permissions.setRequestResult('notifications', 'blocked');
  await launchAppInRide(backend, {}, device);

  await endRide();

  expect(device.permissions.getStatus('notifications')).toBe('blocked');
});

it('triggers one haptic each for the scan, the unlock and the end', async () => {
  const {haptics} = await launchRiderApp(backend);

  await unlockBike();
  await endRide();

  expect(haptics.getTriggeredKinds()).toEqual([
    'success',
    'success',
    'success',
  ]);
});

it('shows the range beside the battery', async () => {
  await launchAppInRide(backend, {
    bikes: [{batteryPct: 48, rangeMeters: 13_400}],
  });

  expect(await screen.findByText('48% · about 13 km')).toBeOnTheScreen();
});

it('shows the running cost of a tariff with included tax', async () => {
  const segments = [
    {startMinute: 0, endMinute: null, intervalMinutes: 15, cents: 100},
  ];
  await launchAppInRide(backend, {
    operator: {taxRatePct: 20, pricesIncludeTax: true},
    pricing: {tariff: {description: '$1 per 15 min', segments}},
  });

  advanceMinutes(backend, 16);

  await screen.findByText('$3.00');
  expect(screen.getByText('$1 per 15 min · tax included')).toBeOnTheScreen();
});
