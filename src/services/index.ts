import type {ComponentType} from 'react';
import type {FirebaseClient} from '../config/firebase';
import type {BluetoothLockService} from './bluetoothLock';
import type {CameraService, QrScannerProps} from './camera';
import type {
  ClockService,
  ConnectivityService,
  DialerService,
  HapticsService,
  KeychainService,
  LinkService,
  LocaleService,
  LocationService,
  PermissionService,
  StorageService,
} from './device';
import type {MapViewProps} from './mapView';
import type {
  PushService,
  ReminderService,
  RideNotificationService,
} from './notifications';
import type {
  CardEntryPageProps,
  PlatformPayButtonProps,
  PlatformPayService,
} from './payments';

/** Everything outside the app's own code. An entry point passes it to <App>. */
export interface Services {
  firebase: FirebaseClient;
  bluetoothLock: BluetoothLockService;
  camera: CameraService;
  clock: ClockService;
  connectivity: ConnectivityService;
  dialer: DialerService;
  haptics: HapticsService;
  keychain: KeychainService;
  links: LinkService;
  locale: LocaleService;
  location: LocationService;
  permissions: PermissionService;
  platformPay: PlatformPayService;
  push: PushService;
  reminders: ReminderService;
  rideNotification: RideNotificationService;
  storage: StorageService;
  CardEntryPage: ComponentType<CardEntryPageProps>;
  MapView: ComponentType<MapViewProps>;
  PlatformPayButton: ComponentType<PlatformPayButtonProps>;
  QrScanner: ComponentType<QrScannerProps>;
}
