import {doc, runTransaction} from 'firebase/firestore';
import {idCheckSchema} from '../../../domain/schemas/idCheck';
import {
  type NotificationCategory,
  type User,
  userSchema,
} from '../../../domain/schemas/user';
import type {FirebaseClient} from '../../config/firebase';
import {baseApi} from './baseApi';
import {defineDocumentListener} from './listeners';

type UserChanges = Partial<
  Pick<
    User,
    'name' | 'phone' | 'billingDetails' | 'languageChoice' | 'phoneLocale'
  > &
    Record<`notifPrefs.${NotificationCategory}`, boolean>
>;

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
  }),
});

export const {useWatchUserQuery, useWatchIdCheckQuery} = userApi;

/** Without a connection updateDoc stays pending; a transaction rejects. */
export function updateUser(
  {firestore}: FirebaseClient,
  userId: string,
  changes: UserChanges,
): Promise<unknown> {
  return runTransaction(
    firestore,
    async transaction =>
      transaction.update(doc(firestore, 'users', userId), changes),
    {maxAttempts: 1},
  );
}

/** Has the effect of the snapshot that reports the deleted document, which ends the session. */
export function markUserDeleted(userId: string) {
  return userApi.util.updateQueryData('watchUser', userId, listener => {
    listener.value = null;
  });
}
