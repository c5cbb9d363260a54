import notifee from 'react-native-notify-kit';
import type {Locale} from '../../../../domain/localization/locale';
import type {UserNotification} from '../../../../domain/schemas/notification';
import type {NotificationPreferences} from '../../../../domain/schemas/user';
import type {Unsubscribe} from '../../device';
import type {PushService} from '../../notifications';
import {prepareNotification} from './notificationContent';

type MessageListener = (message: UserNotification) => void;

/** Posts each new message as a local notification, so it cannot reach a closed app. */
export function createNativePush(
  watchNewNotifications: (
    userId: string,
    listener: MessageListener,
  ) => Unsubscribe,
): PushService {
  const listeners = new Set<MessageListener>();
  let settings: {locale: Locale; preferences: NotificationPreferences} | null =
    null;

  function handleMessage(message: UserNotification): void {
    listeners.forEach(listener => listener(message));
    if (settings?.preferences[message.category]) {
      displayMessage(settings.locale, message).catch(error =>
        console.warn(`Notification ${message.id} was not displayed`, error),
      );
    }
  }

  return {
    registerToken: userId => watchNewNotifications(userId, handleMessage),
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setCategoryPreferences(locale, preferences) {
      settings = {locale, preferences};
    },
  };
}

async function displayMessage(
  locale: Locale,
  message: UserNotification,
): Promise<void> {
  await notifee.displayNotification(
    await prepareNotification(locale, message.category, message),
  );
}
