import {collection} from 'firebase/firestore';
import {userNotificationSchema} from '../../../domain/schemas/notification';
import {baseApi} from './baseApi';
import {definePagedListEndpoint} from './pagedLists';

export const {useListNotificationsInfiniteQuery} = baseApi.injectEndpoints({
  endpoints: build => ({
    listNotifications: build.infiniteQuery(
      definePagedListEndpoint({
        name: 'notifications',
        schema: userNotificationSchema,
        orderField: 'createdAt',
        getQuery: (firestore, userId) =>
          collection(firestore, 'users', userId, 'notifications'),
      }),
    ),
  }),
});
