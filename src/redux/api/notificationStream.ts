import {type Firestore, limit, orderBy, query} from 'firebase/firestore';
import {
  type UserNotification,
  userNotificationSchema,
} from '../../../domain/schemas/notification';
import type {Unsubscribe} from '../../services/device';
import {getNotificationsRef} from './notificationsApi';
import {watchQuery} from './snapshots';

/** Bounds the burst that a phone receives when it reconnects. */
const MAX_BURST_SIZE = 5;

/** Calls `listener` once for each notification written after the first snapshot. */
export function watchNewNotifications(
  firestore: Firestore,
  userId: string,
  listener: (notification: UserNotification) => void,
): Unsubscribe {
  const newestNotifications = query(
    getNotificationsRef(firestore, userId),
    orderBy('createdAt', 'desc'),
    limit(MAX_BURST_SIZE),
  );
  let previousNotifications: UserNotification[] | undefined;

  return watchQuery(newestNotifications, userNotificationSchema, {
    onValue(notifications) {
      const addedNotifications = notifications.filter(notification =>
        isNewNotification(notification, previousNotifications ?? notifications),
      );
      previousNotifications = notifications;
      addedNotifications.reverse().forEach(added => listener(added));
    },
    onError() {
      console.warn(`Notification listener for userId ${userId} stopped`);
    },
  });
}

function isNewNotification(
  {id, createdAt}: UserNotification,
  previousNotifications: UserNotification[],
): boolean {
  // A deletion moves an older notification within the query's limit.
  const oldestCreatedAt =
    previousNotifications[MAX_BURST_SIZE - 1]?.createdAt ?? 0;
  return (
    createdAt >= oldestCreatedAt &&
    previousNotifications.every(previous => previous.id !== id)
  );
}
