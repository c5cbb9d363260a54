import type {UserNotification} from '../../domain/schemas/notification';
import type {NotificationPreferences} from '../../domain/schemas/user';
import type {Unsubscribe} from './subscription';

export interface PushService {
  /** Delivers the messages of `userId` to this phone until unsubscribed. */
  registerToken(userId: string): Unsubscribe;
  onMessage(listener: (message: UserNotification) => void): Unsubscribe;
  setCategoryPreferences(preferences: NotificationPreferences): void;
}
