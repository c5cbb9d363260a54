import type {AppSettings} from './config/appSettings';
import {createFirebaseClient} from './config/firebase';
import {createKeychainPersistence} from './config/firebasePersistence';
import {watchNewNotifications} from './redux/api/notificationStream';
import type {Services} from './services';
import {createNativeBluetoothLock} from './services/native/bluetoothLock';
import {createNativeCamera} from './services/native/camera';
import {CardEntryPage} from './services/native/CardEntryPage';
import {createNativeClock} from './services/native/clock';
import {createNativeConnectivity} from './services/native/connectivity';
import {createNativeDialer} from './services/native/dialer';
import {createNativeHaptics} from './services/native/haptics';
import {createNativeKeychain} from './services/native/keychain';
import {createNativeLinks} from './services/native/links';
import {createNativeLocale} from './services/native/locale';
import {createNativeLocation} from './services/native/location';
import {MapView} from './services/native/map/MapView';
import {createNativePush} from './services/native/notifications/push';
import {createNativeReminders} from './services/native/notifications/reminders';
import {createNativeRideNotification} from './services/native/notifications/rideNotification';
import {createNativePermissions} from './services/native/permissions';
import {createNativePlatformPay} from './services/native/platformPay';
import {createPlatformPayButton} from './services/native/PlatformPayButton';
import {QrScanner} from './services/native/scanner/QrScanner';
import {createNativeStorage} from './services/native/storage';

/** Call once, while the bundle loads: it registers the background handlers. */
export function createNativeServices(settings: AppSettings): Services {
  const storage = createNativeStorage();
  const keychain = createNativeKeychain(storage);
  const permissions = createNativePermissions();
  const firebase = createFirebaseClient({
    options: settings.firebaseOptions,
    persistence: createKeychainPersistence(keychain),
  });
  return {
    firebase,
    bluetoothLock: createNativeBluetoothLock(),
    camera: createNativeCamera(),
    clock: createNativeClock(),
    connectivity: createNativeConnectivity(),
    dialer: createNativeDialer(),
    haptics: createNativeHaptics(),
    keychain,
    links: createNativeLinks(),
    locale: createNativeLocale(),
    location: createNativeLocation(),
    permissions,
    platformPay: createNativePlatformPay(settings.platformPay),
    push: createNativePush((userId, listener) =>
      watchNewNotifications(firebase.firestore, userId, listener),
    ),
    reminders: createNativeReminders(),
    rideNotification: createNativeRideNotification(permissions),
    storage,
    CardEntryPage,
    MapView,
    PlatformPayButton: createPlatformPayButton(settings.platformPay),
    QrScanner,
  };
}
