import type {
  RideNotificationContent,
  RideNotificationService,
} from '../../src/services/notifications';

interface FakeRideNotification extends RideNotificationService {
  /** Null while the notification is hidden. */
  getContent(): RideNotificationContent | null;
}

export function createFakeRideNotification(): FakeRideNotification {
  let currentContent: RideNotificationContent | null = null;
  return {
    async showNotification(_locale, content) {
      currentContent = content;
    },
    async hideNotification() {
      currentContent = null;
    },
    getContent: () => currentContent,
  };
}
