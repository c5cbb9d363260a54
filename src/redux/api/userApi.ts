import {doc, runTransaction} from 'firebase/firestore';
import {
  type NotificationCategory,
  type User,
  userSchema,
} from '../../../domain/schemas/user';
import {baseApi} from './baseApi';
import {defineDocumentListener} from './listeners';
import {defineRequestEndpoint} from './requests';

interface UserUpdate {
  userId: string;
  changes: Partial<
    Pick<User, 'name' | 'phone'> &
      Record<`notifPrefs.${NotificationCategory}`, boolean>
  >;
}

export const userApi = baseApi.injectEndpoints({
  endpoints: build => ({
    watchUser: build.query(
      defineDocumentListener(
        userSchema,
        (firestore, userId: string) => doc(firestore, 'users', userId),
        {isDenialFailure: true},
      ),
    ),
    updateUser: build.mutation(
      defineRequestEndpoint(
        ({firebase: {firestore}}, {userId, changes}: UserUpdate) =>
          // Without a connection updateDoc stays pending; a transaction rejects.
          runTransaction(
            firestore,
            async transaction => {
              transaction.update(doc(firestore, 'users', userId), changes);
              return null;
            },
            {maxAttempts: 1},
          ),
      ),
    ),
  }),
});

export const {useWatchUserQuery, useUpdateUserMutation} = userApi;
