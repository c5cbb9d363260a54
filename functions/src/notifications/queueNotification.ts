import {
  type UserNotification,
  userNotificationSchema,
} from '../../../domain/schemas/notification';
import type {User} from '../../../domain/schemas/user';
import type {Dependencies} from '../core/dependencies';
import {getTypedCollection, type Writer} from '../core/firestore';

/** Writes an alert unless `user` has turned its category off. `id` is unique to its cause. */
export function queueNotification(
  writer: Writer,
  {firestore, getCurrentTimeMs}: Dependencies,
  user: Pick<User, 'id' | 'notifPrefs'>,
  notification: Omit<UserNotification, 'createdAt' | 'readAt'>,
): void {
  if (!user.notifPrefs[notification.category]) {
    return;
  }
  const notificationsRef = getTypedCollection(
    firestore,
    `users/${user.id}/notifications`,
    userNotificationSchema,
  );
  writer.set(notificationsRef.doc(notification.id), {
    ...notification,
    createdAt: getCurrentTimeMs(),
    readAt: null,
  });
}
