import notifee from 'react-native-notify-kit';
import {DEFAULT_LOCALE} from '../../../../domain/localization/locale';
import type {UserNotification} from '../../../../domain/schemas/notification';
import {
  flushPromises,
  setPlatform,
} from '../../../../tests/support/app/nativeSystem';
import type {Unsubscribe} from '../../device';
import type {PushService} from '../../notifications';
import {createNativePush} from './push';

jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);

const stopWatching = jest.fn();
const watchNewNotifications = jest.fn(
  (_userId: string, _listener: (message: UserNotification) => void) =>
    stopWatching,
);
let push: PushService;
let unregisterToken: Unsubscribe;

async function emitNotification(overrides: Partial<UserNotification> = {}) {
  watchNewNotifications.mock.lastCall?.[1]({
    id: 'notification-1',
    category: 'support',
    title: 'Support replied',
    body: 'We refunded your ride.',
    target: {kind: 'ticket', id: 'ticket-1'},
    createdAt: 0,
    readAt: null,
    ...overrides,
  });
  await flushPromises();
}

beforeEach(() => {
  jest.clearAllMocks();
  push = createNativePush(watchNewNotifications);
  push.setCategoryPreferences(DEFAULT_LOCALE, {
    ride: true,
    booking: true,
    promotions: false,
    support: true,
  });
  unregisterToken = push.registerToken('user-1');
});

it('watches the notifications of the user until unregistered', () => {
  unregisterToken();

  expect(watchNewNotifications.mock.lastCall?.[0]).toBe('user-1');
  expect(stopWatching).toHaveBeenCalledTimes(1);
});

it('posts a notification in the channel of its category, with its link', async () => {
  await emitNotification();

  expect(
    jest.mocked(notifee.displayNotification).mock.lastCall?.[0],
  ).toMatchObject({
    id: 'notification-1',
    title: 'Support replied',
    body: 'We refunded your ride.',
    data: {url: 'anyspoke://ticket/ticket-1'},
    android: {channelId: 'support', smallIcon: 'ic_notification'},
  });
});

it('posts nothing for a disabled category', async () => {
  await emitNotification({category: 'promotions'});

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});

it('passes a notification to onMessage listeners', async () => {
  const listener = jest.fn();
  push.onMessage(listener);

  await emitNotification();

  expect(listener.mock.calls).toMatchObject([[{id: 'notification-1'}]]);
});

it.each([
  ['android', 'B&amp;B &lt;b>'],
  ['ios', 'B&B <b>'],
] as const)('keeps markup as text on %s', async (os, expectedBody) => {
  setPlatform(os);

  await emitNotification({body: 'B&B <b>'});

  expect(jest.mocked(notifee.displayNotification).mock.lastCall?.[0].body).toBe(
    expectedBody,
  );
});
