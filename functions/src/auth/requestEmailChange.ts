import type {CallableInput} from '../../../domain/callables';
import {getUserLocale} from '../../../domain/localization/locale';
import type {Dependencies} from '../core/dependencies';
import {commitRateLimitUse} from '../core/rateLimit';
import {createRequestError} from '../core/requestError';
import {loadUser} from '../data/users';
import {sendEmailCode} from './sendEmailCode';

/** Whether `email` has an account is revealed only to a caller who enters its code. */
export async function requestEmailChange(
  dependencies: Dependencies,
  userId: string,
  {email, requestId}: CallableInput<'requestEmailChange'>,
): Promise<void> {
  const user = await loadUser(dependencies.firestore, userId);
  if (user.email === email) {
    throw createRequestError(
      'email_unchanged',
      `User ${userId} already has email ${email}`,
    );
  }
  await commitRateLimitUse(dependencies, 'emails', userId);
  await sendEmailCode(
    getUserLocale(user),
    dependencies,
    {email, userId},
    requestId,
  );
}
