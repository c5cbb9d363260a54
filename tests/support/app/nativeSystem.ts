import {
  AppState,
  type AppStateEvent,
  type AppStateStatus,
  Platform,
} from 'react-native';

/** Lasts until the next call in the same test file. `version` is the API level on Android. */
export function setPlatform(os: 'android' | 'ios', version = 36): void {
  Object.defineProperties(Platform, {
    OS: {value: os, configurable: true},
    Version: {value: version, configurable: true},
  });
}

/** Sets `AppState.currentState` and notifies the listeners. */
export function setAppState(state: AppStateStatus): void {
  AppState.currentState = state;
  emitAppStateEvent('change');
}

/** Notifies each listener that was added since the mocks were last cleared. */
export function emitAppStateEvent(eventType: AppStateEvent): void {
  jest
    .mocked(AppState.addEventListener)
    .mock.calls.filter(([type]) => type === eventType)
    .forEach(([, listener]) => listener(AppState.currentState));
}

/** Resolves after every promise callback that is already queued. */
export function flushPromises(): Promise<void> {
  return new Promise(resolve => setImmediate(resolve));
}
