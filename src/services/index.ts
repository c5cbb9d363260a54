import type {ComponentType} from 'react';
import type {FirebaseClient} from '../config/firebase';
import type {BluetoothLockService} from './bluetoothLock';
import type {CameraService} from './camera';
import type {CardEntryPageProps} from './cardEntryPage';
import type {ClockService} from './clock';
import type {ConnectivityService} from './connectivity';
import type {HapticsService} from './haptics';
import type {LinkService} from './links';
import type {LocationService} from './location';
import type {MapViewProps} from './mapView';
import type {PermissionService} from './permissions';
import type {PlatformPayService} from './platformPay';
import type {PushService} from './push';
import type {QrScannerProps} from './qrScanner';
import type {ReminderService} from './reminders';
import type {RideNotificationService} from './rideNotification';
import type {KeychainService, StorageService} from './storage';

/** Everything outside the app's own code. An entry point passes it to <App>. */
export interface Services {
  firebase: FirebaseClient;
  bluetoothLock: BluetoothLockService;
  camera: CameraService;
  clock: ClockService;
  connectivity: ConnectivityService;
  haptics: HapticsService;
  keychain: KeychainService;
  links: LinkService;
  location: LocationService;
  permissions: PermissionService;
  platformPay: PlatformPayService;
  push: PushService;
  reminders: ReminderService;
  rideNotification: RideNotificationService;
  storage: StorageService;
  CardEntryPage: ComponentType<CardEntryPageProps>;
  MapView: ComponentType<MapViewProps>;
  QrScanner: ComponentType<QrScannerProps>;
}
