import {useEffect, useRef} from 'react';
import type {LinkTarget} from '../../../domain/links';
import {
  markNotificationsRead,
  useWatchTargetNotificationsQuery,
} from '../../redux/api/notificationsApi';
import {useListener} from '../useListener';
import {useAppDispatch} from '../useStore';
import {useUser} from '../useUser';

/** For the screen that shows `target`: marks the notifications about it as read. */
export function useMarkNotificationsRead(target: LinkTarget): void {
  const {id: userId} = useUser();
  const dispatch = useAppDispatch();
  const unreadNotifications = useListener(
    useWatchTargetNotificationsQuery({userId, target}),
  ).value;
  // A rejected write makes its notification unread again, which would repeat the write forever.
  const attemptedIds = useRef(new Set<string>());

  useEffect(() => {
    const ids = (unreadNotifications ?? [])
      .map(({id}) => id)
      .filter(id => !attemptedIds.current.has(id));
    if (ids.length > 0) {
      ids.forEach(id => attemptedIds.current.add(id));
      dispatch(markNotificationsRead(userId, ids)).catch(console.warn);
    }
  }, [dispatch, unreadNotifications, userId]);
}
