export type Permission = 'location' | 'camera' | 'bluetooth' | 'notifications';

/** `blocked` can be changed only in the system settings. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';

export interface PermissionService {
  getPermissionStatus(permission: Permission): Promise<PermissionStatus>;
  /** Shows the system prompt when the status is `requestable`. */
  requestPermission(permission: Permission): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
