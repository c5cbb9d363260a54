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
import {baseApi, type ThunkExtra} from './baseApi';
import {defineQueryListener} from './listeners';
import {definePagedListEndpoint} from './pagedLists';
import {defineRequestEndpoint} from './requests';

/** The badge shows "9+" for any larger count. */
const MAX_UNREAD_COUNT = 10;
const WRITE_BATCH_SIZE = 200;
const LIST_TAGS = [{type: 'PagedList', id: 'notifications'}] as const;

interface ReadRequest {
  userId: string;
  notificationIds: string[];
}

interface TargetFilter {
  userId: string;
  target: LinkTarget;
}

export const {
  useListNotificationsInfiniteQuery,
  useMarkAllNotificationsReadMutation,
  useMarkNotificationsReadMutation,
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
    markNotificationsRead: build.mutation({
      ...defineRequestEndpoint(markNotificationsRead),
      invalidatesTags: LIST_TAGS,
    }),
    markAllNotificationsRead: build.mutation({
      ...defineRequestEndpoint(markAllNotificationsRead),
      invalidatesTags: LIST_TAGS,
    }),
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

/** Resolves with null, because RTK Query rejects an undefined result. */
async function markNotificationsRead(
  {firebase: {firestore}, clock}: ThunkExtra,
  {userId, notificationIds}: ReadRequest,
): Promise<null> {
  const batch = writeBatch(firestore);
  const readAt = clock.getCurrentTimeMs();
  for (const id of notificationIds) {
    batch.update(doc(getNotificationsRef(firestore, userId), id), {readAt});
  }
  await batch.commit();
  return null;
}

async function markAllNotificationsRead(
  services: ThunkExtra,
  userId: string,
): Promise<null> {
  const {docs} = await getDocsFromServer(
    getUnreadQuery(services.firebase.firestore, userId, WRITE_BATCH_SIZE),
  );
  const notificationIds = docs.map(({id}) => id);
  await markNotificationsRead(services, {userId, notificationIds});
  return docs.length === WRITE_BATCH_SIZE
    ? markAllNotificationsRead(services, userId)
    : null;
}
