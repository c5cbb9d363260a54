import {BleManager} from 'react-native-ble-plx';
import {createSimulatedLock} from '../../../dev/lockGateway/simulatedLock';
import {decodeFrames, encodeFrames} from '../../../domain/lock/lockFraming';
import {createLockRequest} from '../../../domain/lock/lockProtocol';
import {
  createLockTokens,
  deriveLockKey,
} from '../../../functions/src/rides/lockSignatures';
import {createNativeBluetoothLock} from './bluetoothLock';

type Listener<Value> = (error: Error | null, value: Value | null) => void;

jest.mock('react-native-ble-plx', () => ({
  State: jest.requireActual('react-native-ble-plx').State,
  BleManager: jest.fn(),
}));

const LOCK_KEY = deriveLockKey('master-key', 'AS-1');
const UNLOCK_MESSAGE = JSON.stringify(
  createLockRequest(
    {id: 'ride-1', sequenceNumber: 0},
    createLockTokens(LOCK_KEY, 'ride-1', 300_000),
    {action: 'unlock', expiresAt: 20_000},
  ),
);

/** A simulated lock behind the library's interface. Like a real link, it truncates an oversized write. */
function setUpPeripheral({mtu = 23, state = 'PoweredOn'} = {}) {
  const lock = createSimulatedLock(LOCK_KEY, () => 1000);
  // With a position the reply exceeds 255 bytes, so both length bytes matter.
  lock.configure({position: {lat: 48.856614, lng: 2.352222}});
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
        const message = decodeFrames(requestFrames);
        if (message !== null) {
          encodeFrames(lock.handleBluetoothMessage(message), mtu).forEach(
            frame => notify(null, {value: btoa(frame)}),
          );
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
  return {lock, device, manager, requestFrames};
}

function sendUnlock(bleId = 'AS-1') {
  return createNativeBluetoothLock().exchangeMessage(bleId, UNLOCK_MESSAGE);
}

afterEach(() => jest.useRealTimers());

it('opens the lock in 20-byte frames at the minimum MTU', async () => {
  const {lock, requestFrames} = setUpPeripheral({mtu: 23});

  const result = await sendUnlock();

  expect(requestFrames.map(frame => frame.length)).toEqual([
    20, 20, 20, 20, 20, 20, 16,
  ]);
  expect(lock.getState()).toBe('open');
  expect(result).toEqual({
    kind: 'reply',
    message: lock.handleBluetoothMessage(UNLOCK_MESSAGE),
  });
});

it('writes one frame when the MTU allows it', async () => {
  const {requestFrames} = setUpPeripheral({mtu: 247});

  await sendUnlock();

  expect(requestFrames).toEqual([`\x00\x86${UNLOCK_MESSAGE}`]);
});

it('connects to the device that advertises bleId, then disconnects', async () => {
  const {device, manager} = setUpPeripheral();

  await sendUnlock();

  expect(manager.connectToDevice.mock.calls[0]?.[0]).toBe('device-1');
  expect(device.cancelConnection).toHaveBeenCalledTimes(1);
});

it('scans once for several messages to one lock', async () => {
  const {manager} = setUpPeripheral({mtu: 247});
  const bluetoothLock = createNativeBluetoothLock();

  await bluetoothLock.exchangeMessage('AS-1', UNLOCK_MESSAGE);
  await bluetoothLock.exchangeMessage('AS-1', UNLOCK_MESSAGE);

  expect(manager.startDeviceScan).toHaveBeenCalledTimes(1);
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

  expect(await sendUnlock()).toEqual({kind: 'failure', reason});
});

it('stops scanning when the lock is not found within 8 s', async () => {
  jest.useFakeTimers();
  const {manager} = setUpPeripheral();

  const result = sendUnlock('AS-3');
  await jest.advanceTimersByTimeAsync(8000);

  expect(await result).toEqual({kind: 'failure', reason: 'lock_not_found'});
  expect(manager.stopDeviceScan).toHaveBeenCalledTimes(1);
});

it('disconnects when the lock does not reply within 15 s', async () => {
  jest.useFakeTimers();
  const {device} = setUpPeripheral();
  device.writeCharacteristicWithResponseForService.mockResolvedValue();

  const result = sendUnlock();
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toEqual({kind: 'failure', reason: 'no_reply'});
  expect(device.cancelConnection).toHaveBeenCalledTimes(1);
});
