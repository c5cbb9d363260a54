import type {Firestore} from 'firebase-admin/firestore';
import {
  type UserNotification,
  userNotificationSchema,
} from '../../../domain/schemas/notification';
import type {User} from '../../../domain/schemas/user';
import type {Dependencies} from '../core/dependencies';
import {getTypedCollection, type Writer} from '../core/firestore';

export function getNotificationsRef(firestore: Firestore, userId: string) {
  return getTypedCollection(
    firestore,
    `users/${userId}/notifications`,
    userNotificationSchema,
  );
}

/** Writes a notification unless `user` has turned its category off. `id` is unique to its cause. */
export function queueNotification(
  writer: Writer,
  {firestore, getCurrentTimeMs}: Dependencies,
  user: Pick<User, 'id' | 'notifPrefs'>,
  notification: Omit<UserNotification, 'createdAt' | 'readAt'>,
): void {
  if (!user.notifPrefs[notification.category]) {
    return;
  }
  writer.set(getNotificationsRef(firestore, user.id).doc(notification.id), {
    ...notification,
    createdAt: getCurrentTimeMs(),
    readAt: null,
  });
}
