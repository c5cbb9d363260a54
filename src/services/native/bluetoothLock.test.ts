import {BleErrorCode, BleManager, ScanMode} from 'react-native-ble-plx';
import {decodeFrames, encodeFrames} from '../../../domain/lock/lockFraming';
import {createNativeBluetoothLock} from './bluetoothLock';

type Listener<Value> = (error: Error | null, value: Value | null) => void;

jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx'),
  BleManager: jest.fn(),
}));

const REQUEST = 'request '.repeat(8);
// Exceeds 255 bytes, so both bytes of the length prefix matter.
const REPLY = 'reply '.repeat(50);

/** A lock behind the library's interface. Like a real link, it truncates an oversized write. */
function setUpPeripheral({mtu = 23, state = 'PoweredOn'} = {}) {
  const requestFrames: string[] = [];
  let notify: Listener<{value: string}>;

  const device = {
    id: 'device-1',
    mtu,
    discoverAllServicesAndCharacteristics: jest.fn(async () => {}),
    cancelConnection: jest.fn(async () => {}),
    monitorCharacteristicForService(
      _service: string,
      _characteristic: string,
      listener: typeof notify,
    ) {
      notify = listener;
      return {
        remove: () => listener(new Error('Operation was cancelled'), null),
      };
    },
    writeCharacteristicWithResponseForService: jest.fn(
      async (_service: string, _characteristic: string, base64: string) => {
        requestFrames.push(atob(base64).slice(0, mtu - 3));
        if (decodeFrames(requestFrames) === REQUEST) {
          for (const frame of encodeFrames(REPLY, mtu)) {
            notify(null, {value: btoa(frame)});
          }
        }
      },
    ),
  };
  const manager = {
    onStateChange(listener: (state: string) => void) {
      ['Unknown', state].forEach(each => listener(each));
      return {remove() {}};
    },
    startDeviceScan: jest.fn(
      async (
        _services: string[],
        _options: object,
        listener: Listener<object>,
      ) => {
        listener(null, {id: 'device-2', localName: 'AS-2'});
        listener(null, {id: 'device-1', localName: 'AS-1'});
      },
    ),
    stopDeviceScan: jest.fn(async () => {}),
    connectToDevice: jest.fn(async (_deviceId: string) => device),
  };
  jest
    .mocked(BleManager)
    .mockClear()
    .mockImplementation(function (this: BleManager) {
      return Object.assign(this, manager);
    });
  return {device, manager, requestFrames};
}

function sendRequest(bleId = 'AS-1') {
  return createNativeBluetoothLock().exchangeMessage(bleId, REQUEST);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('exchanges a message in 20-byte frames at the minimum MTU', async () => {
  const {requestFrames} = setUpPeripheral({mtu: 23});

  const result = await sendRequest();

  expect(requestFrames.map(frame => frame.length)).toEqual([20, 20, 20, 6]);
  expect(result).toEqual({kind: 'reply', message: REPLY});
});

it('writes one frame when the MTU allows it', async () => {
  const {requestFrames} = setUpPeripheral({mtu: 247});

  await sendRequest();

  expect(requestFrames).toEqual([`\x00\x40${REQUEST}`]);
});

it('connects to the device that advertises bleId, then disconnects', async () => {
  const {device, manager} = setUpPeripheral();

  await sendRequest();

  expect(manager.connectToDevice.mock.calls[0]?.[0]).toBe('device-1');
  expect(device.cancelConnection).toHaveBeenCalledTimes(1);
});

it('scans in the LowLatency mode', async () => {
  const {manager} = setUpPeripheral();

  await sendRequest();

  expect(manager.startDeviceScan.mock.lastCall?.[1]).toEqual({
    scanMode: ScanMode.LowLatency,
  });
});

it.each([
  ['LocationServicesDisabled', 'location_off'],
  ['BluetoothUnauthorized', 'unauthorized'],
  ['ScanStartFailed', 'lock_not_found'],
] as const)('maps the scan error %s to %s', async (errorName, reason) => {
  const {manager} = setUpPeripheral();
  const error = Object.assign(new Error(errorName), {
    errorCode: BleErrorCode[errorName],
  });
  manager.startDeviceScan.mockImplementation(
    async (_services, _options, listener) => listener(error, null),
  );
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

  expect(await sendRequest()).toEqual({kind: 'failure', reason});
});

describe('with two concurrent messages to one lock', () => {
  function sendTwoRequests() {
    const bluetoothLock = createNativeBluetoothLock();
    return Promise.all([
      bluetoothLock.exchangeMessage('AS-1', REQUEST),
      bluetoothLock.exchangeMessage('AS-1', REQUEST),
    ]);
  }

  it('scans once', async () => {
    const {manager} = setUpPeripheral({mtu: 247});

    await Promise.all([sendTwoRequests(), jest.advanceTimersByTimeAsync(500)]);

    expect(manager.startDeviceScan).toHaveBeenCalledTimes(1);
  });

  it('reconnects 500 ms after the first disconnection', async () => {
    const {manager} = setUpPeripheral({mtu: 247});

    sendTwoRequests();

    await jest.advanceTimersByTimeAsync(499);
    expect(manager.connectToDevice).toHaveBeenCalledTimes(1);
    await jest.advanceTimersByTimeAsync(1);
    expect(manager.connectToDevice).toHaveBeenCalledTimes(2);
  });
});

it('creates no BleManager before the first message', () => {
  setUpPeripheral();

  createNativeBluetoothLock();

  expect(BleManager).not.toHaveBeenCalled();
});

it.each([
  ['Unauthorized', 'unauthorized'],
  ['PoweredOff', 'powered_off'],
])('fails in the adapter state %s with %s', async (state, reason) => {
  setUpPeripheral({state});

  expect(await sendRequest()).toEqual({kind: 'failure', reason});
});

it('stops scanning when the lock is not found within 8 s', async () => {
  const {manager} = setUpPeripheral();

  const result = sendRequest('AS-3');
  await jest.advanceTimersByTimeAsync(8000);

  expect(await result).toEqual({kind: 'failure', reason: 'lock_not_found'});
  expect(manager.stopDeviceScan).toHaveBeenCalledTimes(1);
});

it('disconnects when the lock does not reply within 15 s', async () => {
  const {device} = setUpPeripheral();
  device.writeCharacteristicWithResponseForService.mockResolvedValue();

  const result = sendRequest();
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toEqual({kind: 'failure', reason: 'no_reply'});
  expect(device.cancelConnection).toHaveBeenCalledTimes(1);
});
