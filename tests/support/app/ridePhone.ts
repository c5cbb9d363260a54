import {HttpsError} from 'firebase-functions/https';
import {deleteApp} from 'firebase/app';
import {createFakeDevice} from '../../../dev/fakes/fakeDevice';
import type {CallableName} from '../../../domain/callables';
import {runCallable} from '../../../functions/src/cloudFunctions';
import {connectivityChanged} from '../../../src/redux/features/deviceSlice';
import {selectLatestRide} from '../../../src/redux/features/ride/selectors';
import {createAppStore, type RootState} from '../../../src/redux/store';
import type {TestServer} from '../server/server';
import {waitUntil} from '../waitUntil';
import {connectFirebaseClient} from './firebaseClient';

interface SentRequest {
  name: string;
  data: unknown;
}

export type RidePhone = Awaited<ReturnType<typeof createRidePhone>>;

export const END_REQUEST = {
  action: 'end',
  confirmedFeeCents: 0,
  endPhotoId: null,
} as const;

const NO_COMPONENTS = {
  CardEntryPage: () => null,
  MapView: () => null,
  QrScanner: () => null,
};

/**
 * The app's store for the user `rider`, without screens or listeners. Its callables
 * reach the ride handlers in this process, so `server.clock` governs them.
 */
export async function createRidePhone(server: TestServer) {
  const device = createFakeDevice(server);
  const firebase = await connectFirebaseClient(server);
  const sentRequests: SentRequest[] = [];
  const deliveries: Promise<Response>[] = [];
  const baseFetch = globalThis.fetch;
  let launchCount = 0;

  globalThis.fetch = (url, init) => {
    if (!`${url}`.startsWith(`${server.addresses.functionsUrl}/`)) {
      return baseFetch(url, init);
    }
    const name = `${url}`.replace(/.*\//, '');
    const request = {name, data: JSON.parse(`${init?.body}`).data};
    sentRequests.push(request);
    return device.network.wrapFetch(() => {
      const delivery = deliverRequest(server, request);
      deliveries.push(delivery);
      return delivery;
    })(url);
  };

  async function launchStore() {
    launchCount += 1;
    const launchNumber = launchCount;
    const {store, persistor} = createAppStore({
      ...device,
      ...NO_COMPONENTS,
      firebase,
      storage: {
        ...device.storage,
        // Simulates process termination: the old store must not write.
        setItem: async (key, value) =>
          launchNumber === launchCount
            ? device.storage.setItem(key, value)
            : undefined,
      },
    });
    await waitUntil(() => persistor.getState().bootstrapped);
    device.network.watchConnectivity(isOnline =>
      store.dispatch(connectivityChanged(isOnline)),
    );
    return store;
  }

  let store = await launchStore();
  return {
    ...device,
    /** Includes the requests that the network dropped. */
    sentRequests,
    get dispatch() {
      return store.dispatch;
    },
    select: <Value>(selector: (state: RootState) => Value) =>
      selector(store.getState()),
    getRide: () => selectLatestRide(store.getState()),
    advanceTime: server.clock.advanceTime,
    async restartApp() {
      store = await launchStore();
    },
    async closeApp() {
      globalThis.fetch = baseFetch;
      await deleteApp(firebase.auth.app);
      // A handler that is still running would write to the next test's database.
      await Promise.allSettled(deliveries);
    },
  };
}

/** Answers in the wire format of a callable function. */
export async function deliverRequest(
  {dependencies}: TestServer,
  {name, data}: SentRequest,
): Promise<Response> {
  try {
    return Response.json({
      result: await runCallable(
        dependencies,
        name as CallableName,
        'rider',
        data,
      ),
    });
  } catch (error) {
    if (!(error instanceof HttpsError)) {
      throw error;
    }
    return Response.json({error}, {status: 400});
  }
}
