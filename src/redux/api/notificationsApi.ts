import {
  collection,
  doc,
  type Firestore,
  getDocsFromServer,
  limit,
  query,
  where,
  writeBatch,
} from 'firebase/firestore';
import type {LinkTarget} from '../../../domain/links';
import {userNotificationSchema} from '../../../domain/schemas/notification';
import type {AppThunk} from '../store';
import {baseApi} from './baseApi';
import {defineQueryListener} from './listeners';
import {definePagedListEndpoint} from './pagedLists';

/** The badge shows "9+" for any larger count. */
const MAX_UNREAD_COUNT = 10;
const WRITE_BATCH_SIZE = 200;
const LIST_TAG = {type: 'PagedList', id: 'notifications'} as const;

interface TargetFilter {
  userId: string;
  target: LinkTarget;
}

export const {
  useListNotificationsInfiniteQuery,
  useWatchTargetNotificationsQuery,
  useWatchUnreadNotificationsQuery,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    listNotifications: build.infiniteQuery(
      definePagedListEndpoint({
        name: 'notifications',
        schema: userNotificationSchema,
        orderField: 'createdAt',
        getQuery: getNotificationsRef,
      }),
    ),
    watchUnreadNotifications: build.query(
      defineQueryListener(userNotificationSchema, (firestore, userId: string) =>
        getUnreadQuery(firestore, userId, MAX_UNREAD_COUNT),
      ),
    ),
    watchTargetNotifications: build.query(
      defineQueryListener(
        userNotificationSchema,
        (firestore, {userId, target}: TargetFilter) =>
          query(
            getUnreadQuery(firestore, userId, MAX_UNREAD_COUNT),
            where('target.kind', '==', target.kind),
            ...('id' in target ? [where('target.id', '==', target.id)] : []),
          ),
      ),
    ),
  }),
});

export function getNotificationsRef(firestore: Firestore, userId: string) {
  return collection(firestore, 'users', userId, 'notifications');
}

function getUnreadQuery(
  firestore: Firestore,
  userId: string,
  maxCount: number,
) {
  return query(
    getNotificationsRef(firestore, userId),
    where('readAt', '==', null),
    limit(maxCount),
  );
}

export function markNotificationsRead(
  userId: string,
  ids: string[],
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {firebase: {firestore}, clock}) => {
    const batch = writeBatch(firestore);
    const readAt = clock.getCurrentTimeMs();
    for (const id of ids) {
      batch.update(doc(getNotificationsRef(firestore, userId), id), {readAt});
    }
    await batch.commit();
    dispatch(baseApi.util.invalidateTags([LIST_TAG]));
  };
}

export function markAllRead(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {firebase: {firestore}}) => {
    const unreadQuery = getUnreadQuery(firestore, userId, WRITE_BATCH_SIZE);
    const ids = (await getDocsFromServer(unreadQuery)).docs.map(({id}) => id);
    await dispatch(markNotificationsRead(userId, ids));
    if (ids.length === WRITE_BATCH_SIZE) {
      await dispatch(markAllRead(userId));
    }
  };
}
