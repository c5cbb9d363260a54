import {useEffect, useRef} from 'react';
import {formatLinkPath, type LinkTarget} from '../../../domain/links';
import {useMarkNotificationsReadMutation} from '../../redux/api/notificationsApi';
import {useUser} from '../useUser';
import {useUnreadAlerts} from './useUnreadAlerts';

/** For the screen that shows `target`: marks the alerts about it as read. */
export function useMarkAlertsRead(target: LinkTarget): void {
  const {id: userId} = useUser();
  const [markNotificationsRead] = useMarkNotificationsReadMutation();
  const unreadAlerts = useUnreadAlerts();
  const targetPath = formatLinkPath(target);
  // A rejected write makes its alert unread again, which would repeat the write forever.
  const attemptedIds = useRef(new Set<string>());

  useEffect(() => {
    const notificationIds = unreadAlerts
      .filter(alert => formatLinkPath(alert.target) === targetPath)
      .map(({id}) => id)
      .filter(id => !attemptedIds.current.has(id));
    if (notificationIds.length > 0) {
      notificationIds.forEach(id => attemptedIds.current.add(id));
      markNotificationsRead({userId, notificationIds});
    }
  }, [markNotificationsRead, targetPath, unreadAlerts, userId]);
}
