import type {NotificationPreferences} from '../../domain/schemas/user';
import type {PushService} from '../../src/services/notifications';

interface FakePush extends PushService {
  getRegisteredUserId(): string | null;
  /** Null until the app calls `setCategoryPreferences`. */
  getCategoryPreferences(): NotificationPreferences | null;
}

export function createFakePush(): FakePush {
  let registeredUserId: string | null = null;
  let currentPreferences: NotificationPreferences | null = null;
  return {
    registerToken(userId) {
      registeredUserId = userId;
      return () => {
        registeredUserId = null;
      };
    },
    onMessage: () => () => {},
    setCategoryPreferences(_locale, preferences) {
      currentPreferences = preferences;
    },
    getRegisteredUserId: () => registeredUserId,
    getCategoryPreferences: () => currentPreferences,
  };
}
