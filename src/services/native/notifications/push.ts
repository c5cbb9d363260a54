import notifee from 'react-native-notify-kit';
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
  let currentPreferences: NotificationPreferences | null = null;

  function handleMessage(message: UserNotification): void {
    listeners.forEach(listener => listener(message));
    if (currentPreferences?.[message.category]) {
      displayMessage(message).catch(error =>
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
    setCategoryPreferences(preferences) {
      currentPreferences = preferences;
    },
  };
}

async function displayMessage(message: UserNotification): Promise<void> {
  await notifee.displayNotification(
    await prepareNotification(message.category, message),
  );
}
