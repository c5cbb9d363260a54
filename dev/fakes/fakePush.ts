import type {UserNotification} from '../../domain/schemas/notification';
import type {NotificationPreferences} from '../../domain/schemas/user';
import type {PushService} from '../../src/services/push';
import {createEmitter} from './emitter';

interface FakePush extends PushService {
  deliverMessage(message: UserNotification): void;
  getRegisteredUserId(): string | null;
  /** Null until the app calls `setCategoryPreferences`. */
  getCategoryPreferences(): NotificationPreferences | null;
}

export function createFakePush(): FakePush {
  const messages = createEmitter<UserNotification>();
  let registeredUserId: string | null = null;
  let currentPreferences: NotificationPreferences | null = null;
  return {
    registerToken(userId) {
      registeredUserId = userId;
      return () => {
        registeredUserId = null;
      };
    },
    onMessage: messages.subscribe,
    setCategoryPreferences(preferences) {
      currentPreferences = preferences;
    },
    deliverMessage: messages.emit,
    getRegisteredUserId: () => registeredUserId,
    getCategoryPreferences: () => currentPreferences,
  };
}
