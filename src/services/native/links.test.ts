import {Linking} from 'react-native';
import notifee, {EventType} from 'react-native-notify-kit';
import {flushPromises} from '../../../tests/support/app/nativeSystem';
import type {LinkService} from '../device';
import {createNativeLinks} from './links';

jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);

const INVITE_URL = 'https://links.example/invite/booking-1';
const PRESS_DETAIL = {
  notification: {id: 'notification-1', data: {url: 'anyspoke://wallet'}},
  pressAction: {id: 'default'},
};

const listener = jest.fn();
let links: LinkService;

async function emitEvent(
  handlerName: 'onForegroundEvent' | 'onBackgroundEvent',
  type: EventType,
) {
  await jest
    .mocked(notifee)
    [handlerName].mock.lastCall?.[0]({type, detail: PRESS_DETAIL});
}

async function watchLinks() {
  links.watchLinks(listener);
  await flushPromises();
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(null);
  links = createNativeLinks();
});

it('delivers the URL that launched the app', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(INVITE_URL);

  await watchLinks();

  expect(listener.mock.calls).toEqual([[INVITE_URL]]);
});

it('delivers a URL that arrives while the app runs', async () => {
  await watchLinks();

  jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({url: INVITE_URL});

  expect(listener.mock.calls).toEqual([[INVITE_URL]]);
});

it('delivers the URL of the notification that launched the app', async () => {
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(PRESS_DETAIL);

  await watchLinks();

  expect(listener.mock.calls).toEqual([['anyspoke://wallet']]);
});

it("delivers the booking's URL for an invite notification of release 1.0.0", async () => {
  jest.mocked(notifee.getInitialNotification).mockResolvedValue({
    ...PRESS_DETAIL,
    notification: {id: 'invite', data: {url: 'anyspoke://invite/booking-1_ab'}},
  });

  await watchLinks();

  expect(listener.mock.calls).toEqual([['anyspoke://booking/booking-1']]);
});

it.each(['onForegroundEvent', 'onBackgroundEvent'] as const)(
  'delivers a press reported by %s',
  async handlerName => {
    await watchLinks();

    await emitEvent(handlerName, EventType.PRESS);

    expect(listener.mock.calls).toEqual([['anyspoke://wallet']]);
  },
);

it('keeps a press that precedes the first listener', async () => {
  await emitEvent('onBackgroundEvent', EventType.PRESS);

  await watchLinks();

  expect(listener.mock.calls).toEqual([['anyspoke://wallet']]);
});

it('does not repeat a delivered press as the initial notification', async () => {
  const unsubscribe = links.watchLinks(jest.fn());
  await emitEvent('onBackgroundEvent', EventType.PRESS);
  unsubscribe();
  jest.mocked(notifee.getInitialNotification).mockResolvedValue(PRESS_DETAIL);

  await watchLinks();

  expect(listener).not.toHaveBeenCalled();
});

it('ignores a notification that is only delivered', async () => {
  await watchLinks();

  await emitEvent('onForegroundEvent', EventType.DELIVERED);

  expect(listener).not.toHaveBeenCalled();
});
