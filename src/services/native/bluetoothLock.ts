import {BleManager, type Device, State} from 'react-native-ble-plx';
import {decodeFrames, encodeFrames} from '../../../domain/lock/lockFraming';
import {SECOND_MS} from '../../../domain/time';
import type {
  BluetoothExchangeResult,
  BluetoothLockService,
} from '../bluetoothLock';
import type {Unsubscribe} from '../device';

// Hermes provides these globals, and React Native's types omit them.
declare function atob(base64: string): string;
declare function btoa(bytes: string): string;

const SERVICE_UUID = '7a5e0001-3c1b-4f6d-9e28-a11c5b0ce001';
const REQUEST_CHARACTERISTIC_UUID = '7a5e0002-3c1b-4f6d-9e28-a11c5b0ce001';
const REPLY_CHARACTERISTIC_UUID = '7a5e0003-3c1b-4f6d-9e28-a11c5b0ce001';

const REQUESTED_MTU = 247;
const STATE_TIMEOUT_MS = 3 * SECOND_MS;
const SCAN_TIMEOUT_MS = 8 * SECOND_MS;
const CONNECTION_TIMEOUT_MS = 8 * SECOND_MS;
const REPLY_TIMEOUT_MS = 15 * SECOND_MS;

export function createNativeBluetoothLock(): BluetoothLockService {
  // Constructing a BleManager shows the iOS permission prompt, so it waits for the first use.
  let manager: BleManager | undefined;
  // Android throttles an app after five scans in 30 s, so a lock is scanned for once.
  const deviceIdsByBleId = new Map<string, string>();

  return {
    async exchangeMessage(bleId, message): Promise<BluetoothExchangeResult> {
      manager ??= new BleManager();
      const state = await waitForAdapterState(manager);
      if (state !== State.PoweredOn) {
        const isUnauthorized = state === State.Unauthorized;
        return {
          kind: 'failure',
          reason: isUnauthorized ? 'unauthorized' : 'powered_off',
        };
      }

      const deviceId =
        deviceIdsByBleId.get(bleId) ?? (await scanForLock(manager, bleId));
      const device = deviceId && (await connectToLock(manager, deviceId));
      if (!device) {
        deviceIdsByBleId.delete(bleId);
        return {kind: 'failure', reason: 'lock_not_found'};
      }
      deviceIdsByBleId.set(bleId, device.id);

      const reply = await exchangeFrames(device, message).catch(logFailure);
      await device.cancelConnection().catch(logFailure);
      return reply === null
        ? {kind: 'failure', reason: 'no_reply'}
        : {kind: 'reply', message: reply};
    },
  };
}

/** On iOS the state is Unknown until Core Bluetooth has started. */
function waitForAdapterState(manager: BleManager): Promise<State | null> {
  return waitForValue<State>(STATE_TIMEOUT_MS, resolve => {
    const subscription = manager.onStateChange(state => {
      if (state !== State.Unknown && state !== State.Resetting) {
        resolve(state);
      }
    }, true);
    return () => subscription.remove();
  });
}

/** `device.id` differs between phones, so a lock is matched by its advertised name. */
function scanForLock(
  manager: BleManager,
  bleId: string,
): Promise<string | null> {
  return waitForValue<string>(SCAN_TIMEOUT_MS, resolve => {
    manager
      .startDeviceScan([SERVICE_UUID], {}, (error, device) => {
        if (error) {
          resolve(logFailure(error));
        } else if (device?.localName === bleId) {
          resolve(device.id);
        }
      })
      .catch(error => resolve(logFailure(error)));
    return () => {
      manager.stopDeviceScan().catch(logFailure);
    };
  });
}

function connectToLock(
  manager: BleManager,
  deviceId: string,
): Promise<Device | null> {
  return manager
    .connectToDevice(deviceId, {
      requestMTU: REQUESTED_MTU,
      timeout: CONNECTION_TIMEOUT_MS,
    })
    .catch(logFailure);
}

async function exchangeFrames(
  device: Device,
  message: string,
): Promise<string | null> {
  await device.discoverAllServicesAndCharacteristics();
  return waitForValue<string>(REPLY_TIMEOUT_MS, resolve => {
    const replyFrames: string[] = [];
    const subscription = device.monitorCharacteristicForService(
      SERVICE_UUID,
      REPLY_CHARACTERISTIC_UUID,
      (error, characteristic) => {
        replyFrames.push(atob(characteristic?.value ?? ''));
        const reply = decodeFrames(replyFrames);
        if (error || reply !== null) {
          resolve(reply);
        }
      },
    );
    writeFrames(device, message).catch(error => resolve(logFailure(error)));
    return () => subscription.remove();
  });
}

/** The library does not split a write, and one without response can be dropped. */
async function writeFrames(device: Device, message: string): Promise<void> {
  for (const frame of encodeFrames(message, device.mtu)) {
    await device.writeCharacteristicWithResponseForService(
      SERVICE_UUID,
      REQUEST_CHARACTERISTIC_UUID,
      btoa(frame),
    );
  }
}

/** Resolves with the first value, or with null after `timeoutMs`, and unsubscribes. */
function waitForValue<Value>(
  timeoutMs: number,
  subscribe: (resolve: (value: Value | null) => void) => Unsubscribe,
): Promise<Value | null> {
  let timer: ReturnType<typeof setTimeout>;
  let unsubscribe: Unsubscribe | undefined;
  return new Promise<Value | null>(resolve => {
    timer = setTimeout(() => resolve(null), timeoutMs);
    unsubscribe = subscribe(resolve);
  }).finally(() => {
    clearTimeout(timer);
    unsubscribe?.();
  });
}

function logFailure(error: unknown): null {
  console.warn('Bluetooth operation failed:', error);
  return null;
}
