import {type PermissionStatus, requestMultiple} from 'react-native-permissions';
import {setPlatform} from '../../../tests/support/app/nativeSystem';
import {createNativePermissions} from './permissions';

type Statuses = Record<string, PermissionStatus>;

let mockCheckStatuses: Statuses;
let mockRequestStatuses: Statuses;

jest.mock('react-native-permissions', () => ({
  ...require('react-native-permissions/mock'),
  checkMultiple: async () => mockCheckStatuses,
  requestMultiple: jest.fn(async () => mockRequestStatuses),
  checkNotifications: async () => ({status: mockCheckStatuses.notifications}),
  requestNotifications: async () => ({
    status: mockRequestStatuses.notifications,
  }),
}));

const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';
const BLUETOOTH_SCAN = 'android.permission.BLUETOOTH_SCAN';
const BLUETOOTH_CONNECT = 'android.permission.BLUETOOTH_CONNECT';

beforeEach(() => {
  setPlatform('android');
  mockCheckStatuses = {};
  mockRequestStatuses = {};
});

it.each([
  ['location', 'android', 36, [FINE_LOCATION, COARSE_LOCATION]],
  ['camera', 'android', 36, ['android.permission.CAMERA']],
  ['bluetooth', 'android', 31, [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]],
  ['bluetooth', 'android', 30, [FINE_LOCATION]],
  ['location', 'ios', 26, ['ios.permission.LOCATION_WHEN_IN_USE']],
  ['camera', 'ios', 26, ['ios.permission.CAMERA']],
  ['bluetooth', 'ios', 26, ['ios.permission.BLUETOOTH']],
] as const)(
  'requests %s on %s %d as %j',
  async (permission, os, version, expectedNames) => {
    setPlatform(os, version);

    await createNativePermissions().requestPermission(permission);

    expect(requestMultiple).toHaveBeenLastCalledWith(expectedNames);
  },
);

it.each([
  ['granted', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'blocked'],
  ['unavailable', 'blocked'],
] as const)(
  'maps the system status %s to %s',
  async (status, expectedStatus) => {
    mockCheckStatuses = {notifications: status};

    expect(
      await createNativePermissions().getPermissionStatus('notifications'),
    ).toBe(expectedStatus);
  },
);

it('accepts approximate location', async () => {
  mockCheckStatuses = {[FINE_LOCATION]: 'denied', [COARSE_LOCATION]: 'granted'};

  expect(await createNativePermissions().getPermissionStatus('location')).toBe(
    'granted',
  );
});

it('requires both Bluetooth permissions', async () => {
  mockCheckStatuses = {
    [BLUETOOTH_SCAN]: 'granted',
    [BLUETOOTH_CONNECT]: 'denied',
  };

  expect(await createNativePermissions().getPermissionStatus('bluetooth')).toBe(
    'requestable',
  );
});

it('grants Bluetooth on iOS while the radio is off', async () => {
  setPlatform('ios');
  mockRequestStatuses = {'ios.permission.BLUETOOTH': 'unavailable'};
  mockCheckStatuses = {'ios.permission.BLUETOOTH': 'granted'};

  expect(await createNativePermissions().requestPermission('bluetooth')).toBe(
    'granted',
  );
});

it.each([
  ['denied', 'blocked'],
  ['granted', 'granted'],
] as const)(
  'after a blocked request on Android, maps a %s check to %s',
  async (status, expectedStatus) => {
    const permissions = createNativePermissions();
    mockRequestStatuses = {notifications: 'blocked'};
    await permissions.requestPermission('notifications');

    mockCheckStatuses = {notifications: status};

    expect(await permissions.getPermissionStatus('notifications')).toBe(
      expectedStatus,
    );
  },
);
