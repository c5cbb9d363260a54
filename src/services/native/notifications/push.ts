import notifee from 'react-native-notify-kit';
import type {Locale} from '../../../../domain/localization/locale';
import type {UserNotification} from '../../../../domain/schemas/notification';
import type {NotificationPreferences} from '../../../../domain/schemas/user';
import type {Unsubscribe} from '../../device';
import type {PushService} from '../../notifications';
import {prepareNotification} from './notificationContent';

type NotificationListener = (notification: UserNotification) => void;

/** Displays each new `UserNotification` locally, so it cannot reach a closed app. */
export function createNativePush(
  watchNewNotifications: (
    userId: string,
    listener: NotificationListener,
  ) => Unsubscribe,
): PushService {
  const listeners = new Set<NotificationListener>();
  let settings: {locale: Locale; preferences: NotificationPreferences} | null =
    null;

  function handleNotification(notification: UserNotification): void {
    listeners.forEach(listener => listener(notification));
    if (settings?.preferences[notification.category]) {
      displayNotification(settings.locale, notification).catch(error =>
        console.warn(
          `Notification ${notification.id} was not displayed`,
          error,
        ),
      );
    }
  }

  return {
    registerToken: userId => watchNewNotifications(userId, handleNotification),
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setCategoryPreferences(locale, preferences) {
      settings = {locale, preferences};
    },
  };
}

async function displayNotification(
  locale: Locale,
  notification: UserNotification,
): Promise<void> {
  await notifee.displayNotification(
    await prepareNotification(locale, notification.category, notification),
  );
}
