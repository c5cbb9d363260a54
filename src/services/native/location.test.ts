import Geolocation from '@react-native-community/geolocation';
import {
  emitAppStateEvent,
  setAppState,
  setPlatform,
} from '../../../tests/support/app/nativeSystem';
import type {LocationService} from '../device';
import {createNativeLocation} from './location';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}));

let location: LocationService;

function emitPosition(accuracy: number): void {
  jest.mocked(Geolocation.watchPosition).mock.lastCall?.[0]({
    coords: {
      latitude: 45.5,
      longitude: -122.6,
      accuracy,
      altitude: null,
      altitudeAccuracy: null,
      heading: null,
      speed: null,
    },
    // iOS reports fractional milliseconds.
    timestamp: Date.now() + 0.25,
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({now: 1_800_000_000_000});
  setPlatform('ios');
  setAppState('active');
  location = createNativeLocation();
});

describe('watchPosition', () => {
  it('converts a position to a fix with an integer time', () => {
    const listener = jest.fn();
    location.watchPosition(listener);

    emitPosition(8);

    expect(listener).toHaveBeenCalledWith({
      lat: 45.5,
      lng: -122.6,
      accuracyMeters: 8,
      measuredAt: 1_800_000_000_000,
    });
  });

  it('ignores a position with a negative accuracy', () => {
    const listener = jest.fn();
    location.watchPosition(listener);

    emitPosition(-1);

    expect(listener).not.toHaveBeenCalled();
  });

  it('gives a second listener the latest fix of the same native watch', () => {
    const secondListener = jest.fn();
    location.watchPosition(jest.fn());
    emitPosition(8);

    location.watchPosition(secondListener);

    expect(secondListener).toHaveBeenCalledTimes(1);
    expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
  });

  it('clears the native watch only after the last listener unsubscribes', () => {
    const unsubscribeFirst = location.watchPosition(jest.fn());
    const unsubscribeSecond = location.watchPosition(jest.fn());

    unsubscribeFirst();
    jest.runAllTimers();
    expect(Geolocation.clearWatch).not.toHaveBeenCalled();

    unsubscribeSecond();
    jest.runAllTimers();
    expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
  });
});

describe('getCurrentFix', () => {
  it('returns a recent accurate fix at once', async () => {
    location.watchPosition(jest.fn());
    emitPosition(8);

    expect(await location.getCurrentFix()).toMatchObject({accuracyMeters: 8});
  });

  it('skips a coarse fix and returns the next accurate one', async () => {
    const fixPromise = location.getCurrentFix();

    emitPosition(900);
    emitPosition(12);

    expect(await fixPromise).toMatchObject({accuracyMeters: 12});
  });

  it('returns a coarse fix after the 5 s timeout', async () => {
    const fixPromise = location.getCurrentFix();

    emitPosition(900);
    jest.advanceTimersByTime(5000);

    expect(await fixPromise).toMatchObject({accuracyMeters: 900});
  });

  it('returns null when the only fix is stale', async () => {
    location.watchPosition(jest.fn());
    emitPosition(8);
    jest.advanceTimersByTime(60_000);

    const fixPromise = location.getCurrentFix();
    jest.advanceTimersByTime(5000);

    expect(await fixPromise).toBeNull();
  });
});

describe('when the window regains focus on Android', () => {
  beforeEach(() => {
    setPlatform('android');
    createNativeLocation().watchPosition(jest.fn());
  });

  it('restarts a watch that reported an error', () => {
    jest.mocked(Geolocation.watchPosition).mock.lastCall?.[1]?.({
      code: 2,
      message: 'Location not available (FusedLocationProvider/settings).',
      PERMISSION_DENIED: 1,
      POSITION_UNAVAILABLE: 2,
      TIMEOUT: 3,
    });

    emitAppStateEvent('focus');

    expect(Geolocation.watchPosition).toHaveBeenCalledTimes(2);
  });

  it('keeps a watch that reported no error', () => {
    emitAppStateEvent('focus');

    expect(Geolocation.clearWatch).not.toHaveBeenCalled();
  });
});

describe('in the background', () => {
  it('stops the watch and restarts it in the foreground', () => {
    location.watchPosition(jest.fn());

    setAppState('background');
    expect(Geolocation.clearWatch).toHaveBeenCalledTimes(1);

    setAppState('active');
    expect(Geolocation.watchPosition).toHaveBeenCalledTimes(2);
  });

  it('keeps the watch on Android when background updates are enabled', () => {
    setPlatform('android');
    location.watchPosition(jest.fn());

    location.setBackgroundUpdatesEnabled(true);
    setAppState('background');

    expect(Geolocation.clearWatch).not.toHaveBeenCalled();
  });

  it('requests Always on iOS only once background updates are enabled', () => {
    location.watchPosition(jest.fn());

    location.setBackgroundUpdatesEnabled(true);

    expect(
      jest.mocked(Geolocation.setRNConfiguration).mock.calls,
    ).toMatchObject([
      [{skipPermissionRequests: true}],
      [{skipPermissionRequests: false, authorizationLevel: 'always'}],
    ]);
  });
});
