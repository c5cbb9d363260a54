import {Linking} from 'react-native';
import notifee, {type Event, EventType} from 'react-native-notify-kit';
import type {LinkService} from '../device';
import {getNotificationUrl} from './notifications/notificationContent';

/** Call while the bundle loads: a notification press can precede the first render. */
export function createNativeLinks(): LinkService {
  const listeners = new Set<(url: string) => void>();
  let undeliveredUrl: string | null = null;
  let lastPressedNotificationId: string | undefined;

  function deliverUrl(url: string | null): void {
    if (url !== null) {
      undeliveredUrl = listeners.size === 0 ? url : null;
      listeners.forEach(listener => listener(url));
    }
  }

  async function handleNotificationEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS && detail.notification) {
      lastPressedNotificationId = detail.notification.id;
      deliverUrl(getNotificationUrl(detail.notification));
    }
  }

  async function getLaunchUrl(): Promise<string | null> {
    const notification = (await notifee.getInitialNotification())?.notification;
    // The initial notification can repeat a press that already arrived as an event.
    return notification && notification.id !== lastPressedNotificationId
      ? getNotificationUrl(notification)
      : ((await Linking.getInitialURL()) ?? null);
  }

  notifee.onBackgroundEvent(handleNotificationEvent);
  notifee.onForegroundEvent(handleNotificationEvent);
  Linking.addEventListener('url', ({url}) => deliverUrl(url));

  return {
    watchLinks(listener) {
      listeners.add(listener);
      if (undeliveredUrl === null) {
        getLaunchUrl().then(deliverUrl, error =>
          console.warn('Reading the launch URL failed', error),
        );
      } else {
        deliverUrl(undeliveredUrl);
      }
      return () => listeners.delete(listener);
    },
  };
}
