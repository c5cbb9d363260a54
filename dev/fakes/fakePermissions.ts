import type {
  Permission,
  PermissionService,
  PermissionStatus,
} from '../../src/services/device';

interface FakePermissions extends PermissionService {
  getStatus(permission: Permission): PermissionStatus;
  setStatus(permission: Permission, status: PermissionStatus): void;
  /** The status after the system prompt. Defaults to `granted`. */
  setRequestResult(permission: Permission, status: PermissionStatus): void;
  getOpenSettingsCount(): number;
}

export const PERMISSIONS: Permission[] = [
  'location',
  'camera',
  'bluetooth',
  'notifications',
];

export function createFakePermissions(): FakePermissions {
  const statuses = new Map<Permission, PermissionStatus>();
  const requestResults = new Map<Permission, PermissionStatus>();
  let openSettingsCount = 0;

  function getStatus(permission: Permission) {
    return statuses.get(permission) ?? 'granted';
  }

  return {
    getPermissionStatus: async permission => getStatus(permission),
    async requestPermission(permission) {
      if (getStatus(permission) === 'requestable') {
        statuses.set(permission, requestResults.get(permission) ?? 'granted');
      }
      return getStatus(permission);
    },
    async openSettings() {
      openSettingsCount += 1;
    },
    getStatus,
    setStatus(permission, status) {
      statuses.set(permission, status);
    },
    setRequestResult(permission, status) {
      requestResults.set(permission, status);
    },
    getOpenSettingsCount: () => openSettingsCount,
  };
}
