import {
  act,
  cleanupAsync,
  configure,
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import {deleteApp, onLog} from 'firebase/app';
import {getReactNativePersistence} from 'firebase/auth';
import {disableNetwork, enableNetwork} from 'firebase/firestore';
import {BackHandler, Modal} from 'react-native';
import {ScreenStackItem} from 'react-native-screens';
import {createFakeComponents} from '../../../dev/fakes/fakeComponents';
import {createFakeDevice, type FakeDevice} from '../../../dev/fakes/fakeDevice';
import {App} from '../../../src/App';
import type {FirebaseClient} from '../../../src/config/firebase';
import {selectIsOnline} from '../../../src/redux/features/deviceSlice';
import {createAppStore} from '../../../src/redux/store';
import type {StorageService} from '../../../src/services/device';
import type {TestBackend} from '../server/backend';
import {connectFirebaseClient} from './firebaseClient';

export const UNKNOWN_OUTCOME_TEXT =
  'No reply yet, so this may have gone through. It’s safe to try again.';
export const NOT_SENT_TEXT =
  'You’re offline, so nothing was sent. Reconnect and try again.';

/** Printing a warning is slow. react-native-modal causes the first, and `closeApp` the second. */
const EXPECTED_WARNING_PATTERN =
  /InteractionManager has been deprecated|Functions instance was deleted/;

const backHandlers = new Set<() => unknown>();
const unwrappedFetch = globalThis.fetch;
let runningClient: FirebaseClient | null = null;
let latestStore: ReturnType<typeof createAppStore>['store'];

configure({asyncUtilTimeout: 20_000});

beforeAll(() => {
  const printWarning = console.warn;
  console.warn = (...values) => {
    if (!EXPECTED_WARNING_PATTERN.test(values.join())) {
      printWarning(...values);
    }
  };
  // Listeners update the app at times that no act() scope can anticipate.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  // Jest loads the iOS BackHandler, which ignores its listeners.
  BackHandler.addEventListener = (_eventName, handler) => {
    backHandlers.add(handler);
    return {remove: () => backHandlers.delete(handler)};
  };
});
afterEach(closeApp);

interface LaunchOptions {
  /** Starts signed in as this user. Without it, the keychain's session applies. */
  userId?: string;
  device?: FakeDevice;
}

/** Renders the real app against the backend, and returns its fake device. */
export async function launchApp(
  backend: TestBackend,
  {userId, device = createFakeDevice(backend)}: LaunchOptions = {},
): Promise<FakeDevice> {
  await closeApp();
  globalThis.fetch = device.network.wrapFetch(unwrappedFetch);
  const firebase = await connectFirebaseClient(backend, {
    userId,
    persistence: getReactNativePersistence(device.keychain),
    // The name is part of the session's keychain key.
    appName: 'app-under-test',
  });
  runningClient = firebase;
  // Simulates process termination: the old store's timers still run here, and must not write.
  const storage: StorageService = {
    ...device.storage,
    async setItem(key, value) {
      if (runningClient === firebase) {
        await device.storage.setItem(key, value);
      }
    },
  };
  const services = {
    ...device,
    ...createFakeComponents(device),
    firebase,
    storage,
  };
  const {store, persistor} = createAppStore(services);
  latestStore = store;
  onLog(reconnectAfterStreamFault, {level: 'warn'});
  render(<App services={services} store={store} persistor={persistor} />);
  return device;
}

/** Skips the SDK's backoff after the fault that retryAfterStreamFaults.ts describes. */
function reconnectAfterStreamFault({message}: {message: string}) {
  if (
    runningClient &&
    selectIsOnline(latestStore.getState()) &&
    message.includes('Received message larger than max')
  ) {
    disableNetwork(runningClient.firestore);
    enableNetwork(runningClient.firestore);
  }
}

export function getAppStore() {
  return latestStore;
}

/** Kills the app and opens it again with the same storage and keychain. */
export async function restartApp(
  backend: TestBackend,
  device: FakeDevice,
): Promise<void> {
  await launchApp(backend, {device});
}

async function closeApp() {
  if (runningClient) {
    const {app} = runningClient.auth;
    runningClient = null;
    await cleanupAsync();
    await deleteApp(app);
  }
  globalThis.fetch = unwrappedFetch;
}

/** Waits for the control to appear enabled, then presses it. */
export async function pressControl(
  role: string,
  name: string | RegExp,
): Promise<void> {
  await userEvent.press(await screen.findByRole(role, {name, disabled: false}));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export function pressTab(name: string): Promise<void> {
  return pressControl('tab', name);
}

/** Android's Back button: an open modal receives it, or else the newest handler that returns true. */
export function pressHardwareBack(): void {
  const modal = screen
    .UNSAFE_queryAllByType(Modal)
    .findLast(({props}) => props.visible);
  act(() => {
    if (modal) {
      modal.props.onRequestClose();
    } else {
      [...backHandlers].reverse().some(handler => handler());
    }
  });
}

/** iOS's back swipe, as react-native-screens reports it. The first screen of a stack has none. */
export function swipeBack(): void {
  const props = screen
    .UNSAFE_getAllByType(ScreenStackItem)
    .slice(1)
    .at(-1)?.props;
  const handler = props?.preventNativeDismiss
    ? props.onNativeDismissCancelled
    : props?.onDismissed;
  act(() => handler?.({nativeEvent: {dismissCount: 1}}));
}

export async function fillField(
  label: string | RegExp,
  text: string,
): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
