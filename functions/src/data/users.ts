import type {Firestore, Timestamp} from 'firebase-admin/firestore';
import {z} from 'zod';
import {getUserLocale, type Locale} from '../../../domain/localization/locale';
import {idSchema, instantSchema} from '../../../domain/schemas/common';
import {idCheckSchema} from '../../../domain/schemas/idCheck';
import {userNotificationSchema} from '../../../domain/schemas/notification';
import {
  fleetAccessSchema,
  signatureRecordSchema,
  type User,
  userEmailSchema,
  userSchema,
} from '../../../domain/schemas/user';
import {deriveDocumentId, getTypedCollection} from '../core/firestore';
import {createRequestError} from '../core/requestError';
import type {Transaction} from '../core/transaction';

export function getUsersRef(firestore: Firestore) {
  return getTypedCollection(firestore, 'users', userSchema);
}

export function getUserRef(firestore: Firestore, userId: string) {
  return getUsersRef(firestore).doc(userId);
}

/** `email` is trimmed and lower-cased, as `emailSchema` returns it. */
export function getUserEmailRef(firestore: Firestore, email: string) {
  return getTypedCollection(firestore, 'userEmails', userEmailSchema).doc(
    deriveDocumentId(email),
  );
}

export function getFleetAccessRef(
  firestore: Firestore,
  userId: string,
  fleetId: string,
) {
  return getTypedCollection(
    firestore,
    `users/${userId}/fleetAccess`,
    fleetAccessSchema,
  ).doc(fleetId);
}

/** Throws `account_not_found`: an ID token outlives a deleted account by up to an hour. */
export async function loadUser(
  firestore: Firestore,
  userId: string,
  transaction?: Transaction,
): Promise<User> {
  const userRef = getUserRef(firestore, userId);
  const user = (await (transaction?.get(userRef) ?? userRef.get())).data();
  if (!user) {
    throw createRequestError('account_not_found', `No user ${userId}`);
  }
  return user;
}

/** English for a deleted account. */
export async function loadUserLocale(
  firestore: Firestore,
  userId: string,
): Promise<Locale> {
  return getUserLocale((await getUserRef(firestore, userId).get()).data());
}

export async function findUserIdByEmail(
  firestore: Firestore,
  email: string,
): Promise<string | null> {
  const mapping = (await getUserEmailRef(firestore, email).get()).data();
  return mapping?.userId ?? null;
}

export function getIdChecksRef(firestore: Firestore) {
  return getTypedCollection(firestore, 'idChecks', idCheckSchema);
}

export function getSignaturesRef(firestore: Firestore, userId: string) {
  return getTypedCollection(
    firestore,
    `users/${userId}/signatures`,
    signatureRecordSchema,
  );
}

export function getNotificationsRef(firestore: Firestore, userId: string) {
  return getTypedCollection(
    firestore,
    `users/${userId}/notifications`,
    userNotificationSchema,
  );
}

/** A code is valid only for the scope that it was sent for. */
export interface CodeScope {
  email: string;
  /** The account that changes its address to `email`, or null for a sign-in. */
  userId: string | null;
}

/** `signInCodes/{hash of the scope}` */
const codeRecordSchema = z.object({
  /** One code, or two after a send that failed and may still have been delivered. */
  codes: z.array(
    z.object({
      hash: z.string(),
      expiresAt: instantSchema,
      redeemedByRequestId: idSchema.nullable(),
    }),
  ),
  /** The request whose mail SMTP accepted. */
  sentByRequestId: idSchema.nullish(),
  failedAttemptCount: z.number().int(),
  /** TTL field. */
  deleteAt: z.custom<Timestamp>(),
});

export function getCodeRecordRef(
  firestore: Firestore,
  {email, userId}: CodeScope,
) {
  return getTypedCollection(firestore, 'signInCodes', codeRecordSchema).doc(
    deriveDocumentId(email, userId ?? ''),
  );
}

/** `accountDeletions/{userId}` exists until every step has succeeded. */
export function getAccountDeletionsRef(firestore: Firestore) {
  return getTypedCollection(
    firestore,
    'accountDeletions',
    z.object({email: z.string()}),
  );
}
