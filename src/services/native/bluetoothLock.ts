import {delay} from 'es-toolkit';
import pLimit from 'p-limit';
import {
  type BleError,
  BleErrorCode,
  BleManager,
  type Device,
  ScanMode,
  State,
} from 'react-native-ble-plx';
import {decodeFrames, encodeFrames} from '../../../domain/lock/lockFraming';
import {SECOND_MS} from '../../../domain/time';
import type {
  BluetoothExchangeResult,
  BluetoothFailureReason,
  BluetoothLockService,
} from '../bluetoothLock';
import {waitForValue} from './waitForValue';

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
/** On Android, `cancelConnection` resolves before the GATT client has closed. */
const RECONNECT_DELAY_MS = 500;

const SCAN_FAILURE_REASONS: Partial<
  Record<BleErrorCode, BluetoothFailureReason>
> = {
  [BleErrorCode.BluetoothPoweredOff]: 'powered_off',
  [BleErrorCode.BluetoothUnauthorized]: 'unauthorized',
  // Before Android 12, a scan requires location services.
  [BleErrorCode.LocationServicesDisabled]: 'location_off',
};

type ScanResult =
  | {kind: 'found'; deviceId: string}
  | {kind: 'failure'; reason: BluetoothFailureReason};

export function createNativeBluetoothLock(): BluetoothLockService {
  // Constructing a BleManager shows the iOS permission prompt, so it is deferred to the first use.
  let manager: BleManager | undefined;
  // Android throttles an app after five scans in 30 s, so each scan result is cached.
  const scanResultsByBleId = new Map<string, ScanResult>();
  // connectToDevice cancels an existing connection to the same device.
  const runExclusively = pLimit(1);
  let reconnectDelay = Promise.resolve();

  async function exchangeMessage(
    bleId: string,
    message: string,
  ): Promise<BluetoothExchangeResult> {
    manager ??= new BleManager();
    const state = await waitForAdapterState(manager);
    if (state !== State.PoweredOn) {
      const isUnauthorized = state === State.Unauthorized;
      return {
        kind: 'failure',
        reason: isUnauthorized ? 'unauthorized' : 'powered_off',
      };
    }

    await reconnectDelay;
    const scanResult =
      scanResultsByBleId.get(bleId) ?? (await scanForLock(manager, bleId));
    if (scanResult.kind === 'failure') {
      return scanResult;
    }
    const device = await connectToLock(manager, scanResult.deviceId);
    if (!device) {
      scanResultsByBleId.delete(bleId);
      return {kind: 'failure', reason: 'lock_not_found'};
    }
    scanResultsByBleId.set(bleId, scanResult);

    const reply = await exchangeFrames(device, message).catch(logFailure);
    await device.cancelConnection().catch(logFailure);
    reconnectDelay = delay(RECONNECT_DELAY_MS);
    return reply === null
      ? {kind: 'failure', reason: 'no_reply'}
      : {kind: 'reply', message: reply};
  }

  return {
    exchangeMessage: (bleId, message) =>
      runExclusively(exchangeMessage, bleId, message),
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
async function scanForLock(
  manager: BleManager,
  bleId: string,
): Promise<ScanResult> {
  // Android's default mode, LowPower, scans for about a tenth of the time.
  const options = {scanMode: ScanMode.LowLatency};
  const result = await waitForValue<ScanResult>(SCAN_TIMEOUT_MS, resolve => {
    function handleError(error: BleError): void {
      logFailure(error);
      const reason = SCAN_FAILURE_REASONS[error.errorCode] ?? 'lock_not_found';
      resolve({kind: 'failure', reason});
    }
    manager
      .startDeviceScan([SERVICE_UUID], options, (error, device) => {
        if (error) {
          handleError(error);
        } else if (device?.localName === bleId) {
          resolve({kind: 'found', deviceId: device.id});
        }
      })
      .catch(handleError);
    return () => {
      manager.stopDeviceScan().catch(logFailure);
    };
  });
  return result ?? {kind: 'failure', reason: 'lock_not_found'};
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

function logFailure(error: unknown): null {
  console.warn('Bluetooth operation failed:', error);
  return null;
}
