import {useEffect, useRef} from 'react';
import type {LinkTarget} from '../../../domain/links';
import {
  useMarkNotificationsReadMutation,
  useWatchTargetNotificationsQuery,
} from '../../redux/api/notificationsApi';
import {useListener} from '../useListener';
import {useUser} from '../useUser';

/** For the screen that shows `target`: marks the notifications about it as read. */
export function useMarkNotificationsRead(target: LinkTarget): void {
  const {id: userId} = useUser();
  const [markNotificationsRead] = useMarkNotificationsReadMutation();
  const unreadNotifications = useListener(
    useWatchTargetNotificationsQuery({userId, target}),
  ).value;
  // A rejected write makes its notification unread again, which would repeat the write forever.
  const attemptedIds = useRef(new Set<string>());

  useEffect(() => {
    const notificationIds = (unreadNotifications ?? [])
      .map(({id}) => id)
      .filter(id => !attemptedIds.current.has(id));
    if (notificationIds.length > 0) {
      notificationIds.forEach(id => attemptedIds.current.add(id));
      markNotificationsRead({userId, notificationIds});
    }
  }, [markNotificationsRead, unreadNotifications, userId]);
}
