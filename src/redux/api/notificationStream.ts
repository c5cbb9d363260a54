import {type Firestore, limit, orderBy, query} from 'firebase/firestore';
import {
  type UserNotification,
  userNotificationSchema,
} from '../../../domain/schemas/notification';
import type {Unsubscribe} from '../../services/subscription';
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
  let knownIds: string[] | undefined;

  return watchQuery(newestNotifications, userNotificationSchema, {
    onValue(notifications) {
      const addedNotifications = notifications.filter(
        ({id}) => knownIds !== undefined && !knownIds.includes(id),
      );
      knownIds = notifications.map(({id}) => id);
      addedNotifications.reverse().forEach(added => listener(added));
    },
    onError() {
      console.warn(`Notification listener for userId ${userId} stopped`);
    },
  });
}
