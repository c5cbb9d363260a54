import {screen, waitFor} from '@testing-library/react-native';
import {createFakeDevice} from '../../../dev/fakes/fakeDevice';
import {
  launchApp,
  pressButton,
  pressControl,
  pressTab,
} from '../../support/app/app';
import {launchAppInRide} from '../../support/app/rideScreens';
import {setUpBackend} from '../../support/server/backend';
import {submitOperatorAction} from '../../support/server/operatorPage';
import {seedUser} from '../../support/server/seed';
import {
  readNotifications,
  seedNotification,
} from '../../support/server/supportRequests';
import {waitUntil} from '../../support/waitUntil';

const backend = setUpBackend();

beforeEach(() =>
  seedUser(backend, {
    notifPrefs: {ride: true, booking: true, promotions: true, support: true},
  }),
);

function sendPromotion() {
  return submitOperatorAction(
    backend,
    'promotion-notifications/sendNotification',
    {
      userId: 'rider',
      title: 'Spring offer',
      body: 'Ten percent off.',
    },
  );
}

async function openSettings(device = createFakeDevice(backend)) {
  await launchApp(backend, {userId: 'rider', device});
  await pressTab('Profile');
  await pressButton(/^Notifications/);
  return device;
}

describe('pressing a notification', () => {
  beforeEach(async () => {
    await launchApp(backend, {userId: 'rider'});
    await sendPromotion();
    await pressButton('Alerts, unread');
    await pressButton(/Spring offer/);
  });

  it('opens its target', async () => {
    expect(
      await screen.findByRole('tab', {name: 'Promotions', selected: true}),
    ).toBeOnTheScreen();
  });

  it('clears the unread badge', async () => {
    await pressTab('Map');

    expect(
      await screen.findByRole('button', {name: 'Alerts'}),
    ).toBeOnTheScreen();
  });
});

it('marks all notifications as read, beyond the first page too', async () => {
  await Promise.all(
    Array.from({length: 25}, (_, index) =>
      seedNotification(backend, {
        id: `notification-${index}`,
        createdAt: index,
      }),
    ),
  );
  await launchApp(backend, {userId: 'rider'});
  await pressButton('Alerts, unread');
  await screen.findAllByText('New');

  await pressButton('Mark all as read');

  await waitUntil(() => screen.queryAllByText('New').length === 0);
  // The list shows a pending write before the server has committed it.
  await waitFor(async () => {
    const notifications = await readNotifications(backend);
    expect(notifications.filter(({readAt}) => readAt === null)).toEqual([]);
  });
});

it('registers the signed-in user with the push service', async () => {
  const {push} = await launchApp(backend, {userId: 'rider'});

  expect(await waitUntil(push.getRegisteredUserId)).toBe('rider');
});

it('writes no notification of a category that the rider turned off', async () => {
  const {push} = await openSettings();
  await pressControl('switch', 'Promotions');
  await waitUntil(() => push.getCategoryPreferences()?.promotions === false);

  await sendPromotion();

  expect(await readNotifications(backend)).toEqual([]);
});

it('cancels the ride reminder when the rider turns off Rides', async () => {
  const {reminders} = await launchAppInRide(backend);
  await waitUntil(() => reminders.getReminders('ride').length === 1);
  await pressButton('Back');
  await pressTab('Profile');
  await pressButton(/^Notifications/);

  await pressControl('switch', 'Rides');

  await waitFor(() => expect(reminders.getReminders('ride')).toEqual([]));
});

it('reverts a toggle whose save failed', async () => {
  const {network} = await openSettings();
  network.setMode('offline');

  await pressControl('switch', 'Rides');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /nothing was sent/,
  );
  expect(screen.getByRole('switch', {name: 'Rides'})).toBeChecked();
});

it('opens the system settings when notifications are blocked', async () => {
  const device = createFakeDevice(backend);
  device.permissions.setStatus('notifications', 'blocked');
  await openSettings(device);

  await pressButton('Open Settings');

  expect(device.permissions.getOpenSettingsCount()).toBe(1);
});
