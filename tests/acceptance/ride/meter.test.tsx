import {screen} from '@testing-library/react-native';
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

it('freezes the cost during a pause and restarts it on Resume', async () => {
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

it('shows the active-ride card on every tab, and opens the ride from it', async () => {
  await launchAppInRide(backend);
  await pressButton('Back');

  for (const tabName of ['Map', 'Trips', 'Scan', 'Wallet', 'Profile']) {
    await pressTab(tabName);
    expect(screen.getByText('Ride in progress')).toBeOnTheScreen();
  }
  await pressButton(/Ride in progress/);

  expect(await screen.findByText('End ride')).toBeOnTheScreen();
});

it('keeps the system notification and a reminder only while the ride lasts', async () => {
  const device = await launchRiderApp(backend);
  const {rideNotification, reminders} = device;
  await unlockBike();

  advanceMinutes(backend, 10);
  await waitUntil(
    () => rideNotification.getContent()?.formattedCost === '$4.00',
  );
  expect(reminders.getReminders('ride')).toMatchObject([
    {title: 'Still riding?'},
  ]);

  await endRide();
  expect(rideNotification.getContent()).toBeNull();
  expect(reminders.getReminders('ride')).toEqual([]);
});

it('rides on, with haptics, when the notification permission is refused', async () => {
  const {haptics, permissions} = await launchRiderApp(backend);
  permissions.setStatus('notifications', 'requestable');
  permissions.setRequestResult('notifications', 'blocked');

  await unlockBike();
  await endRide();

  expect(permissions.getStatus('notifications')).toBe('blocked');
  // The scanner gives the first; the unlock and the lock give the others.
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
