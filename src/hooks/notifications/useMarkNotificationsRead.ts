import {useEffect, useRef} from 'react';
import {formatLinkPath, type LinkTarget} from '../../../domain/links';
import {useMarkNotificationsReadMutation} from '../../redux/api/notificationsApi';
import {useUser} from '../useUser';
import {useUnreadNotifications} from './useNotifications';

/** For the screen that shows `target`: marks the notifications about it as read. */
export function useMarkNotificationsRead(target: LinkTarget): void {
  const {id: userId} = useUser();
  const [markNotificationsRead] = useMarkNotificationsReadMutation();
  const unreadNotifications = useUnreadNotifications();
  const targetPath = formatLinkPath(target);
  // A rejected write makes its notification unread again, which would repeat the write forever.
  const attemptedIds = useRef(new Set<string>());

  useEffect(() => {
    const notificationIds = unreadNotifications
      .filter(
        notification => formatLinkPath(notification.target) === targetPath,
      )
      .map(({id}) => id)
      .filter(id => !attemptedIds.current.has(id));
    if (notificationIds.length > 0) {
      notificationIds.forEach(id => attemptedIds.current.add(id));
      markNotificationsRead({userId, notificationIds});
    }
  }, [markNotificationsRead, targetPath, unreadNotifications, userId]);
}
