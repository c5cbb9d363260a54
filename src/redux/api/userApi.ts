import {doc, runTransaction} from 'firebase/firestore';
import {idCheckSchema} from '../../../domain/schemas/idCheck';
import {
  type NotificationCategory,
  type User,
  userSchema,
} from '../../../domain/schemas/user';
import {baseApi} from './baseApi';
import {defineDocumentListener} from './listeners';
import {defineRequestEndpoint} from './requests';

export type UserChanges = Partial<
  Pick<User, 'name' | 'phone' | 'billingDetails'> &
    Record<`notifPrefs.${NotificationCategory}`, boolean>
>;

interface UserUpdate {
  userId: string;
  changes: UserChanges;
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
    watchIdCheck: build.query(
      defineDocumentListener(idCheckSchema, (firestore, userId: string) =>
        doc(firestore, 'idChecks', userId),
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

export const {useWatchUserQuery, useWatchIdCheckQuery, useUpdateUserMutation} =
  userApi;

/** Has the effect of the snapshot that reports the deleted document, which ends the session. */
export function markUserDeleted(userId: string) {
  return userApi.util.updateQueryData('watchUser', userId, listener => {
    listener.value = null;
  });
}
