import {AppState, type AppStateStatus, Platform} from 'react-native';

/** Lasts until the next call in the same test file. `version` is the API level on Android. */
export function setPlatform(os: 'android' | 'ios', version = 36): void {
  Object.defineProperties(Platform, {
    OS: {value: os, configurable: true},
    Version: {value: version, configurable: true},
  });
}

/** Sets `AppState.currentState` and notifies the most recently added listener. */
export function setAppState(state: AppStateStatus): void {
  AppState.currentState = state;
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);
}

/** Resolves after every promise callback that is already queued. */
export function flushPromises(): Promise<void> {
  return new Promise(resolve => setImmediate(resolve));
}
