import type {KeychainService, StorageService} from '../../src/services/device';
import type {BackendAddresses} from '../backend/addresses';
import {createFakeBluetoothLock} from './fakeBluetoothLock';
import {createFakeCamera} from './fakeCamera';
import {type BaseClock, createFakeClock} from './fakeClock';
import {createFakeDialer} from './fakeDialer';
import {createFakeHaptics} from './fakeHaptics';
import {createFakeLinks} from './fakeLinks';
import {createFakeLocale} from './fakeLocale';
import {createFakeLocation} from './fakeLocation';
import {createFakeMap} from './fakeMap';
import {createFakeNetwork} from './fakeNetwork';
import {createFakePermissions} from './fakePermissions';
import {createFakePlatformPay} from './fakePlatformPay';
import {createFakePush} from './fakePush';
import {createFakeReminders} from './fakeReminders';
import {createFakeRideNotification} from './fakeRideNotification';
import {createFakeScanner} from './fakeScanner';
import {createMemoryStorage} from './memoryStorage';

interface FakeDeviceSettings {
  addresses: BackendAddresses;
  /** The backend's clock. The phone's own runs at an offset from it. */
  clock?: BaseClock;
  storage?: StorageService;
  keychain?: KeychainService;
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;

/** Every service except `firebase` and the components, with its controls. */
export function createFakeDevice({
  addresses,
  clock: baseClock = {getCurrentTimeMs: () => Date.now()},
  storage = createMemoryStorage(),
  keychain = createMemoryStorage(),
}: FakeDeviceSettings) {
  const clock = createFakeClock(baseClock);
  const network = createFakeNetwork([
    addresses.authUrl,
    addresses.functionsUrl,
  ]);
  return {
    bluetoothLock: createFakeBluetoothLock(addresses.lockGatewayUrl),
    camera: createFakeCamera(),
    clock,
    connectivity: network,
    dialer: createFakeDialer(),
    haptics: createFakeHaptics(),
    keychain,
    links: createFakeLinks(),
    locale: createFakeLocale(),
    location: createFakeLocation(clock),
    map: createFakeMap(),
    network,
    permissions: createFakePermissions(),
    platformPay: createFakePlatformPay(),
    push: createFakePush(),
    reminders: createFakeReminders(clock),
    rideNotification: createFakeRideNotification(),
    scanner: createFakeScanner(),
    storage,
  };
}
