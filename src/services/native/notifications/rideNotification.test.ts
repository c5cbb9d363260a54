import notifee, {AndroidForegroundServiceType} from 'react-native-notify-kit';
import {DEFAULT_LOCALE} from '../../../../domain/localization/locale';
import {
  flushPromises,
  setAppState,
  setPlatform,
} from '../../../../tests/support/app/nativeSystem';
import type {PermissionStatus} from '../../device';
import {createNativeRideNotification} from './rideNotification';

jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);

const NOW_MS = new Date(2027, 4, 15, 14, 32).getTime();
const CONTENT = {
  bikeLabel: 'E-bike 04217',
  isPaused: false,
  riddenMs: 600_000,
  formattedCost: '$4.00',
  rateLabel: '$0.30 a minute',
};

function createRideNotification(locationStatus: PermissionStatus = 'granted') {
  return createNativeRideNotification({
    getPermissionStatus: async () => locationStatus,
  });
}

function getLastNotification() {
  return jest.mocked(notifee.displayNotification).mock.lastCall?.[0];
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Date, 'now').mockReturnValue(NOW_MS);
  setPlatform('android');
  setAppState('active');
});

it('shows the duration and the cost, and links to the ride', async () => {
  await createRideNotification().showNotification(DEFAULT_LOCALE, CONTENT);

  expect(getLastNotification()).toMatchObject({
    id: 'ongoing-ride',
    title: 'Riding · E-bike 04217',
    body: '10 min · cost as of 14:32: $4.00 · $0.30 a minute',
    data: {url: 'anyspoke://ride'},
  });
});

it('runs a location service with a chronometer on Android', async () => {
  await createRideNotification().showNotification(DEFAULT_LOCALE, CONTENT);

  expect(getLastNotification()?.android).toMatchObject({
    asForegroundService: true,
    foregroundServiceTypes: [
      AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
    ],
    showChronometer: true,
    timestamp: NOW_MS - 600_000,
  });
});

it('hides the chronometer while the ride is paused', async () => {
  await createRideNotification().showNotification(DEFAULT_LOCALE, {
    ...CONTENT,
    isPaused: true,
  });

  expect(getLastNotification()).toMatchObject({
    title: 'Ride paused · E-bike 04217',
    android: {showChronometer: false},
  });
});

it('posts a plain ongoing notification without the location permission', async () => {
  await createRideNotification('blocked').showNotification(
    DEFAULT_LOCALE,
    CONTENT,
  );

  expect(getLastNotification()?.android?.ongoing).toBe(true);
  expect(getLastNotification()?.android?.asForegroundService).toBeUndefined();
});

it('does not start the service from the background', async () => {
  setAppState('background');

  await createRideNotification().showNotification(DEFAULT_LOCALE, CONTENT);

  expect(getLastNotification()?.android).not.toHaveProperty(
    'asForegroundService',
  );
});

it('updates a running service from the background', async () => {
  const rideNotification = createRideNotification();
  await rideNotification.showNotification(DEFAULT_LOCALE, CONTENT);
  setAppState('background');

  await rideNotification.showNotification(DEFAULT_LOCALE, CONTENT);

  expect(getLastNotification()?.android?.asForegroundService).toBe(true);
});

it('keeps the service task pending until the notification is hidden', async () => {
  const rideNotification = createRideNotification();
  const onTaskFinished = jest.fn();
  await rideNotification.showNotification(DEFAULT_LOCALE, CONTENT);
  jest
    .mocked(notifee.registerForegroundService)
    .mock.lastCall?.[0]({})
    .then(onTaskFinished);
  await flushPromises();
  expect(onTaskFinished).not.toHaveBeenCalled();

  await rideNotification.hideNotification();
  await flushPromises();

  expect(onTaskFinished).toHaveBeenCalledTimes(1);
});

it('stops the service when it is hidden during the first update', async () => {
  const rideNotification = createRideNotification();

  await Promise.all([
    rideNotification.showNotification(DEFAULT_LOCALE, CONTENT),
    rideNotification.hideNotification(),
  ]);

  expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
});

it('only cancels the notification when no service is running', async () => {
  await createRideNotification().hideNotification();

  expect(notifee.cancelNotification).toHaveBeenCalledWith('ongoing-ride');
  expect(notifee.stopForegroundService).not.toHaveBeenCalled();
});

it('posts without a sound or a banner on iOS', async () => {
  setPlatform('ios');

  await createRideNotification().showNotification(DEFAULT_LOCALE, CONTENT);

  expect(getLastNotification()?.ios).toEqual({
    interruptionLevel: 'passive',
    foregroundPresentationOptions: {
      list: true,
      banner: false,
      sound: false,
      badge: false,
    },
  });
});
