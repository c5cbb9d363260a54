import Geolocation, {
  type GeolocationOptions,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import {AppState, Platform} from 'react-native';
import type {PositionFix} from '../../../domain/schemas/common';
import {SECOND_MS} from '../../../domain/time';
import type {LocationService, Unsubscribe} from '../device';
import {waitForValue} from './waitForValue';

type FixListener = (fix: PositionFix) => void;

const FIX_TIMEOUT_MS = 5 * SECOND_MS;
const MAX_RECENT_FIX_AGE_MS = 10 * SECOND_MS;
/** A receiver's first fixes are coarse; `getCurrentFix` waits for this accuracy. */
const TARGET_ACCURACY_METERS = 25;

// Android starts a watch asynchronously and leaks one that is cleared before it has started.
const STOP_DELAY_MS = 2 * SECOND_MS;

const WATCH_OPTIONS: GeolocationOptions = {
  enableHighAccuracy: true,
  // With a distance filter, the latest fix of a stationary rider becomes stale.
  distanceFilter: 0,
  interval: 3 * SECOND_MS,
  fastestInterval: SECOND_MS,
  maximumAge: MAX_RECENT_FIX_AGE_MS,
};

/**
 * All callers share one native watch: the library ignores the options of a
 * second watch, and on iOS its `getCurrentPosition` stops a running one.
 */
export function createNativeLocation(): LocationService {
  const listeners = new Set<FixListener>();
  let latestFix: PositionFix | null = null;
  let watchId: number | null = null;
  let hasWatchFailed = false;
  let hasBackgroundUpdates = false;

  function handlePosition({coords, timestamp}: GeolocationResponse): void {
    // iOS marks an invalid coordinate with a negative accuracy.
    if (coords.accuracy < 0) {
      return;
    }
    const fix = {
      lat: coords.latitude,
      lng: coords.longitude,
      accuracyMeters: coords.accuracy,
      measuredAt: Math.round(timestamp),
    };
    latestFix = fix;
    listeners.forEach(listener => listener(fix));
  }

  function stopWatch(): void {
    if (watchId !== null) {
      Geolocation.clearWatch(watchId);
      watchId = null;
    }
  }

  function updateWatch(): void {
    const isAllowed =
      hasBackgroundUpdates || AppState.currentState !== 'background';
    if (listeners.size === 0 || !isAllowed) {
      stopWatch();
    } else if (watchId === null) {
      configureGeolocation(hasBackgroundUpdates);
      hasWatchFailed = false;
      watchId = Geolocation.watchPosition(
        handlePosition,
        () => {
          hasWatchFailed = true;
        },
        WATCH_OPTIONS,
      );
    }
  }

  function restartWatch(): void {
    stopWatch();
    updateWatch();
  }

  function addListener(listener: FixListener): Unsubscribe {
    listeners.add(listener);
    updateWatch();
    return () => {
      listeners.delete(listener);
      setTimeout(updateWatch, STOP_DELAY_MS);
    };
  }

  function getRecentFix(): PositionFix | null {
    return latestFix &&
      Date.now() - latestFix.measuredAt <= MAX_RECENT_FIX_AGE_MS
      ? latestFix
      : null;
  }

  function hasAccurateFix(): boolean {
    const fix = getRecentFix();
    return fix !== null && fix.accuracyMeters <= TARGET_ACCURACY_METERS;
  }

  function waitForAccurateFix(): Promise<PositionFix | null> {
    return waitForValue<PositionFix>(FIX_TIMEOUT_MS, resolve =>
      addListener(fix => {
        if (hasAccurateFix()) {
          resolve(fix);
        }
      }),
    );
  }

  // A restart recovers a watch that iOS paused, or that started with location services off.
  AppState.addEventListener('change', state =>
    state === 'active' ? restartWatch() : updateWatch(),
  );
  // Turning location on in Android's quick settings changes only the window's focus.
  if (Platform.OS === 'android') {
    AppState.addEventListener('focus', () => {
      if (hasWatchFailed) {
        restartWatch();
      }
    });
  }

  return {
    watchPosition(listener) {
      if (latestFix) {
        listener(latestFix);
      }
      return addListener(listener);
    },
    async getCurrentFix() {
      if (!hasAccurateFix()) {
        await waitForAccurateFix();
      }
      return getRecentFix();
    },
    setBackgroundUpdatesEnabled(isEnabled) {
      hasBackgroundUpdates = isEnabled;
      // iOS reads the configuration only when a watch starts.
      if (Platform.OS === 'ios') {
        stopWatch();
      }
      updateWatch();
    },
  };
}

function configureGeolocation(hasBackgroundUpdates: boolean): void {
  // On iOS the library sets allowsBackgroundLocationUpdates only while it requests
  // Always. On Android the ride's foreground service grants background access.
  const requestsAlways = hasBackgroundUpdates && Platform.OS === 'ios';
  Geolocation.setRNConfiguration({
    skipPermissionRequests: !requestsAlways,
    authorizationLevel: requestsAlways ? 'always' : 'whenInUse',
    // The default Android provider fails when only approximate location is granted.
    locationProvider: 'playServices',
  });
}
