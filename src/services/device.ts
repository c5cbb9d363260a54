import type {LocaleSettings} from '../../domain/localization/localeSettings';
import type {PositionFix} from '../../domain/schemas/common';

export type Unsubscribe = () => void;

export interface ClockService {
  /** The phone's clock, which the rider can set. It is untrusted input to billing. */
  getCurrentTimeMs(): number;
}

export interface ConnectivityService {
  /** Calls `listener` with the current state, then on each change. */
  watchConnectivity(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface DialerService {
  /** Opens the system's call screen. Rejects on a device that cannot call. */
  dialNumber(phoneNumber: string): Promise<void>;
}

export type HapticKind = 'success' | 'warning' | 'error' | 'selection';

export interface HapticsService {
  triggerFeedback(kind: HapticKind): void;
}

export interface LinkService {
  /**
   * Calls `listener` with the URL that launched the app, with each later URL,
   * and with the URL of each notification that the rider presses.
   */
  watchLinks(listener: (url: string) => void): Unsubscribe;
}

export interface LocaleService {
  /** Returns the same object until a setting changes. */
  getSettings(): LocaleSettings;
  /** Calls `listener` after each change. */
  watchSettings(listener: () => void): Unsubscribe;
}

/** The caller holds the location permission; no method prompts for it. */
export interface LocationService {
  /** Calls `listener` with the latest known fix, then with each new one. */
  watchPosition(listener: (fix: PositionFix) => void): Unsubscribe;
  /** Resolves with a recent fix, or with null after a timeout of a few seconds. */
  getCurrentFix(): Promise<PositionFix | null>;
  /** Keeps `watchPosition` delivering while the app is in the background. */
  setBackgroundUpdatesEnabled(isEnabled: boolean): void;
}

export type Permission = 'location' | 'camera' | 'bluetooth' | 'notifications';

/** `blocked` can be changed only in the system settings. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';

export interface PermissionService {
  getPermissionStatus(permission: Permission): Promise<PermissionStatus>;
  /** Shows the system prompt when the status is `requestable`. */
  requestPermission(permission: Permission): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

interface KeyValueStore {
  /** Resolves with null for a missing key. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Unencrypted storage. Android cannot read back a value above about 2 MB. */
export type StorageService = KeyValueStore;

/** Encrypted storage for the session and for lock tokens. */
export type KeychainService = KeyValueStore;
