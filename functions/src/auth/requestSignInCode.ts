import type {CallableInput} from '../../../domain/callables';
import type {Dependencies} from '../core/dependencies';
import {consumeRateLimit} from '../core/rateLimit';
import {sendEmailCode} from './sendEmailCode';

/** Reads no account, so the reply does not reveal whether `email` has one. */
export async function requestSignInCode(
  dependencies: Dependencies,
  ipAddress: string,
  {email}: CallableInput<'requestSignInCode'>,
): Promise<void> {
  await consumeRateLimit(dependencies, 'signInCodesPerIpAddress', ipAddress);
  await sendEmailCode(dependencies, {email, userId: null});
}
