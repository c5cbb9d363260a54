import type {ConnectivityService} from '../../src/services/device';
import {createEmitter} from './emitter';

/**
 * - `offline`: requests fail at once. The only mode that the phone detects.
 * - `unresponsive`: requests are not sent, and fail when the mode changes.
 * - `losing_replies`: requests reach the server, then fail.
 * - `holding_replies`: requests reach the server, and their replies arrive when the mode changes.
 */
export type NetworkMode =
  'online' | 'offline' | 'unresponsive' | 'losing_replies' | 'holding_replies';

type Fetch = (
  input: RequestInfo | URL,
  init?: RequestInit,
) => Promise<Response>;

interface FakeNetwork extends ConnectivityService {
  getMode(): NetworkMode;
  setMode(mode: NetworkMode): void;
  /** Returns a fetch that applies the mode in effect when a request starts. */
  wrapFetch(baseFetch: Fetch): Fetch;
}

/** Affects only requests to the origins of `serverUrls`. */
export function createFakeNetwork(serverUrls: string[]): FakeNetwork {
  const serverOrigins = serverUrls.map(getOrigin);
  const connectivityChanges = createEmitter<boolean>();
  const modeChangeCallbacks: (() => void)[] = [];
  let currentMode: NetworkMode = 'online';

  function isOnline() {
    return currentMode !== 'offline';
  }

  function waitForModeChange() {
    return new Promise<void>(resolve => modeChangeCallbacks.push(resolve));
  }

  return {
    watchConnectivity(listener) {
      listener(isOnline());
      return connectivityChanges.subscribe(listener);
    },
    getMode: () => currentMode,
    setMode(mode) {
      if (mode === currentMode) {
        return;
      }
      const wasOnline = isOnline();
      currentMode = mode;
      modeChangeCallbacks.splice(0).forEach(callback => callback());
      if (isOnline() !== wasOnline) {
        connectivityChanges.emit(isOnline());
      }
    },
    wrapFetch: baseFetch => async (input, init) => {
      if (
        currentMode === 'online' ||
        !serverOrigins.includes(getOrigin(input))
      ) {
        return baseFetch(input, init);
      }
      if (currentMode === 'holding_replies') {
        const [response] = await Promise.all([
          baseFetch(input, init),
          waitForModeChange(),
        ]);
        return response;
      }
      if (currentMode === 'unresponsive') {
        await waitForModeChange();
      } else if (currentMode === 'losing_replies') {
        const response = await baseFetch(input, init);
        // An unread body keeps the connection open.
        await response.arrayBuffer();
      }
      throw new TypeError('Network request failed');
    },
  };
}

function getOrigin(input: RequestInfo | URL): string {
  const isRequest = typeof input === 'object' && 'url' in input;
  return new URL(isRequest ? input.url : input).origin;
}
