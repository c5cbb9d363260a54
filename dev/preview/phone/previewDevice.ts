import type {StorageService} from '../../../src/services/device';
import type {BackendAddresses} from '../../backend/addresses';
import type {BaseClock} from '../../fakes/fakeClock';
import {createFakeDevice, type FakeDevice} from '../../fakes/fakeDevice';
import {PERMISSIONS} from '../../fakes/fakePermissions';
import {START_POSITION} from '../startPosition';
import {createLockControlClient} from '../../lockGateway/controlClient';

/** Includes the start position, so that a tab does not restore its position in another city. */
const CONTROLS_KEY = `deviceControls:${START_POSITION.lat},${START_POSITION.lng}`;

type DeviceControls = ReturnType<typeof readControls>;

/** A fake device whose data and controls survive a reload, as a phone's survive an app restart. */
export function createPreviewDevice(
  addresses: BackendAddresses,
  clock: BaseClock,
): FakeDevice {
  const device = createFakeDevice({
    addresses,
    clock,
    storage: createLocalStorage('storage:'),
    keychain: createLocalStorage('keychain:'),
  });
  device.location.setPosition(START_POSITION);
  const savedControls = sessionStorage.getItem(CONTROLS_KEY);
  if (savedControls !== null) {
    applyControls(device, JSON.parse(savedControls));
  }
  window.addEventListener('pagehide', () =>
    sessionStorage.setItem(CONTROLS_KEY, JSON.stringify(readControls(device))),
  );
  const locks = createLockControlClient(addresses.lockGatewayUrl);
  device.location.watchPosition(fix =>
    locks
      .reportPhonePosition(fix)
      .catch(error => console.warn('Moving the simulated lock failed:', error)),
  );
  return device;
}

function createLocalStorage(keyPrefix: string): StorageService {
  return {
    getItem: async key => localStorage.getItem(keyPrefix + key),
    setItem: async (key, value) => localStorage.setItem(keyPrefix + key, value),
    removeItem: async key => localStorage.removeItem(keyPrefix + key),
  };
}

function readControls(device: FakeDevice) {
  return {
    bluetoothFailure: device.bluetoothLock.getFailure(),
    clockOffsetMs: device.clock.getOffset(),
    localeSettings: device.locale.getSettings(),
    networkMode: device.network.getMode(),
    position: device.location.getPosition(),
    permissions: PERMISSIONS.map(permission => ({
      permission,
      status: device.permissions.getStatus(permission),
    })),
  };
}

function applyControls(device: FakeDevice, controls: DeviceControls) {
  device.bluetoothLock.setFailure(controls.bluetoothFailure);
  device.clock.setOffset(controls.clockOffsetMs);
  device.locale.updateSettings(controls.localeSettings);
  device.network.setMode(controls.networkMode);
  device.location.setPosition(controls.position);
  for (const {permission, status} of controls.permissions) {
    device.permissions.setStatus(permission, status);
  }
}
