import {inMemoryPersistence} from 'firebase/auth';
import {randomUUID} from 'node:crypto';
import {
  connectEmulators,
  DEVELOPMENT_FIREBASE_OPTIONS,
} from '../../../dev/backend/connectEmulators';
import {createFakeComponents} from '../../../dev/fakes/fakeComponents';
import {createFakeDevice} from '../../../dev/fakes/fakeDevice';
import {createFirebaseClient} from '../../../src/config/firebase';
import {createAppStore} from '../../../src/redux/store';
import {testAddresses} from '../server/testAddresses';

/** The real store on a fake device, with no backend: the test mocks each request that it causes. */
export async function createOfflineStore() {
  const device = createFakeDevice({addresses: testAddresses});
  const firebase = createFirebaseClient({
    options: DEVELOPMENT_FIREBASE_OPTIONS,
    persistence: inMemoryPersistence,
    appName: randomUUID(),
  });
  connectEmulators(firebase, testAddresses);
  const services = {...device, ...createFakeComponents(device), firebase};
  const {store, persistor} = createAppStore(services);
  await new Promise<void>(resolve =>
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve()),
  );
  return {store, services};
}
