import pLimit from 'p-limit';
import {AppState, Platform} from 'react-native';
import notifee, {
  AndroidCategory,
  AndroidForegroundServiceType,
  AndroidVisibility,
  type Notification,
} from 'react-native-notify-kit';
import {formatInstant} from '../../../../domain/localization/format';
import type {Locale} from '../../../../domain/localization/locale';
import {MINUTE_MS} from '../../../../domain/time';
import type {PermissionService} from '../../device';
import type {
  RideNotificationContent,
  RideNotificationService,
} from '../../notifications';
import {prepareNotification} from './notificationContent';

const NOTIFICATION_ID = 'ongoing-ride';

export function createNativeRideNotification(
  permissions: Pick<PermissionService, 'getPermissionStatus'>,
): RideNotificationService {
  // Without the queue, an update in progress could repost a hidden notification.
  const enqueueTask = pLimit(1);
  let isServiceRunning = false;
  let finishServiceTask = () => {};

  // Android runs JavaScript timers in the background only while this task is pending.
  notifee.registerForegroundService(async () => {
    if (isServiceRunning) {
      await new Promise<void>(resolve => {
        finishServiceTask = resolve;
      });
    }
  });

  /** Android kills an app that starts a location service in any other state. */
  async function canStartService(): Promise<boolean> {
    return (
      Platform.OS === 'android' &&
      (await permissions.getPermissionStatus('location')) === 'granted' &&
      AppState.currentState === 'active'
    );
  }

  return {
    showNotification: (locale, content) =>
      enqueueTask(async () => {
        const notification = await prepareRideNotification(locale, content);
        isServiceRunning ||= await canStartService();
        await notifee.displayNotification(
          isServiceRunning
            ? attachForegroundService(notification)
            : notification,
        );
      }),
    hideNotification: () =>
      enqueueTask(async () => {
        // stopForegroundService first starts the service if it is not running.
        if (isServiceRunning) {
          isServiceRunning = false;
          await notifee.stopForegroundService();
          finishServiceTask();
        }
        await notifee.cancelNotification(NOTIFICATION_ID);
      }),
  };
}

async function prepareRideNotification(
  locale: Locale,
  {
    bikeLabel,
    isPaused,
    isLockStateUnknown,
    riddenMs,
    formattedCost,
    rateLabel,
  }: RideNotificationContent,
): Promise<Notification> {
  const {t} = locale;
  const nowMs = Date.now();
  const riddenMinutes = Math.floor(riddenMs / MINUTE_MS);
  const knownState = isPaused ? 'paused' : 'riding';
  const state = isLockStateUnknown ? 'checkingLock' : knownState;
  const notification = await prepareNotification(locale, 'ongoing-ride', {
    id: NOTIFICATION_ID,
    title: t(`ride.ongoingNotification.${state}`, {bike: bikeLabel}),
    // The text stops updating when the system suspends the app, so it states its time.
    body: t('ride.ongoingNotification.body', {
      minutes: riddenMinutes,
      time: formatInstant(locale, nowMs, 'time'),
      cost: formattedCost,
      rate: rateLabel,
    }),
    target: {kind: 'ride'},
  });
  return {
    ...notification,
    android: {
      ...notification.android,
      category: AndroidCategory.STATUS,
      visibility: AndroidVisibility.PUBLIC,
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      showChronometer: !isPaused,
      timestamp: Math.round(nowMs - riddenMs),
    },
    ios: {
      interruptionLevel: 'passive',
      foregroundPresentationOptions: {
        list: true,
        banner: false,
        sound: false,
        badge: false,
      },
    },
  };
}

function attachForegroundService(notification: Notification): Notification {
  return {
    ...notification,
    android: {
      ...notification.android,
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
      ],
    },
  };
}
