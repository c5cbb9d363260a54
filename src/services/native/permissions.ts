import {Platform} from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  type Permission as SystemPermission,
  PERMISSIONS,
  type PermissionStatus as SystemStatus,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';
import type {Permission, PermissionService, PermissionStatus} from '../device';

type HardwarePermission = Exclude<Permission, 'notifications'>;

const ANDROID_12_API_LEVEL = 31;

export function createNativePermissions(): PermissionService {
  // Android reports `blocked` only as the result of a request, never of a check.
  const blockedPermissions = new Set<Permission>();

  async function getPermissionStatus(
    permission: Permission,
  ): Promise<PermissionStatus> {
    const status = combineStatuses(permission, await checkStatuses(permission));
    return status === 'requestable' && blockedPermissions.has(permission)
      ? 'blocked'
      : status;
  }

  return {
    getPermissionStatus,
    async requestPermission(permission) {
      const status = combineStatuses(
        permission,
        await requestStatuses(permission),
      );
      if (Platform.OS === 'android' && status === 'blocked') {
        blockedPermissions.add(permission);
      } else {
        blockedPermissions.delete(permission);
      }
      // While the radio is off, iOS resolves a granted Bluetooth request with `unavailable`.
      return getPermissionStatus(permission);
    },
    openSettings: () => openSettings('application'),
  };
}

async function checkStatuses(permission: Permission): Promise<SystemStatus[]> {
  return permission === 'notifications'
    ? [(await checkNotifications()).status]
    : Object.values(await checkMultiple(getSystemPermissions(permission)));
}

async function requestStatuses(
  permission: Permission,
): Promise<SystemStatus[]> {
  return permission === 'notifications'
    ? [(await requestNotifications(['alert', 'sound'])).status]
    : Object.values(await requestMultiple(getSystemPermissions(permission)));
}

function combineStatuses(
  permission: Permission,
  statuses: SystemStatus[],
): PermissionStatus {
  // Approximate location is enough for the map; each fix reports its own accuracy.
  const isGranted =
    permission === 'location'
      ? statuses.includes('granted')
      : statuses.every(status => status === 'granted');
  if (isGranted) {
    return 'granted';
  }
  return statuses.includes('denied') ? 'requestable' : 'blocked';
}

function getSystemPermissions(
  permission: HardwarePermission,
): SystemPermission[] {
  const {ANDROID, IOS} = PERMISSIONS;
  if (Platform.OS !== 'android') {
    return {
      location: [IOS.LOCATION_WHEN_IN_USE],
      camera: [IOS.CAMERA],
      bluetooth: [IOS.BLUETOOTH],
    }[permission];
  }
  return {
    location: [ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION],
    camera: [ANDROID.CAMERA],
    bluetooth:
      Platform.Version >= ANDROID_12_API_LEVEL
        ? [ANDROID.BLUETOOTH_SCAN, ANDROID.BLUETOOTH_CONNECT]
        : [ANDROID.ACCESS_FINE_LOCATION],
  }[permission];
}
