import {createUserDocument} from '../../../domain/account/user';
import type {CallableInput} from '../../../domain/callables';
import {createLocale} from '../../../domain/localization/locale';
import type {Dependencies} from '../core/dependencies';
import {commitRateLimitUse} from '../core/rateLimit';
import {runTransaction} from '../core/transaction';
import {getUserEmailRef, getUsersRef} from '../data/users';
import {redeemEmailCode} from './redeemEmailCode';
import {sendEmailCode} from './sendEmailCode';

/** Reads no account, so the reply does not reveal whether `email` has one. */
export async function requestSignInCode(
  dependencies: Dependencies,
  ipAddress: string,
  {email, requestId, phoneLocale}: CallableInput<'requestSignInCode'>,
): Promise<void> {
  await commitRateLimitUse(dependencies, 'signInCodesPerIpAddress', ipAddress);
  await sendEmailCode(
    createLocale(phoneLocale),
    dependencies,
    {email, userId: null},
    requestId,
  );
}

export async function verifySignInCode(
  dependencies: Dependencies,
  submission: CallableInput<'verifySignInCode'>,
): Promise<{userId: string; customToken: string}> {
  const {email} = submission;
  await redeemEmailCode(dependencies, {email, userId: null}, submission);
  const userId = await findOrCreateUser(dependencies, submission);
  return {
    userId,
    customToken: await dependencies.auth.createCustomToken(userId),
  };
}

function findOrCreateUser(
  {configuration, firestore, getCurrentTimeMs}: Dependencies,
  {email, phoneLocale = null}: CallableInput<'verifySignInCode'>,
): Promise<string> {
  const emailRef = getUserEmailRef(firestore, email);
  return runTransaction(firestore, async transaction => {
    const mapping = (await transaction.get(emailRef)).data();
    if (mapping) {
      return mapping.userId;
    }
    const userRef = getUsersRef(firestore).doc();
    transaction.create(emailRef, {userId: userRef.id});
    transaction.create(
      userRef,
      createUserDocument({
        id: userRef.id,
        email,
        currency: configuration.CURRENCY,
        phoneLocale,
        createdAt: getCurrentTimeMs(),
      }),
    );
    return userRef.id;
  });
}
