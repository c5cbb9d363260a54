import {randomUUID} from 'node:crypto';
import type {LocaleSettings} from '../../../domain/localization/localeSettings';
import {requestSignInCode} from '../../../functions/src/auth/signIn';
import {signInAndClaimInvites} from '../../../functions/src/bookings/claimInvites';
import {parseEmailCode} from '../../support/server/emailCode';
import type {TestServer} from '../../support/server/server';

const DEFAULT_EMAIL = 'rider@example.com';
const DEFAULT_IP_ADDRESS = '192.0.2.1';

export function getLastCode(server: TestServer): string {
  return parseEmailCode(server.smtp.messages.at(-1)?.subject);
}

export async function requestCode(
  server: TestServer,
  {
    email = DEFAULT_EMAIL,
    ipAddress = DEFAULT_IP_ADDRESS,
    requestId = String(randomUUID()),
    phoneLocale = null as LocaleSettings | null,
  } = {},
): Promise<string> {
  await requestSignInCode(server.dependencies, ipAddress, {
    email,
    requestId,
    phoneLocale,
  });
  return getLastCode(server);
}

/** Resolves with the user id in the custom token. */
export async function submitCode(
  server: TestServer,
  code: string,
  {
    email = DEFAULT_EMAIL,
    requestId = String(randomUUID()),
    phoneLocale = null as LocaleSettings | null,
  } = {},
): Promise<string> {
  const {customToken} = await signInAndClaimInvites(
    server.dependencies,
    DEFAULT_IP_ADDRESS,
    {email, code, requestId, phoneLocale},
  );
  const payload = Buffer.from(customToken.split('.')[1] ?? '', 'base64url');
  return JSON.parse(payload.toString()).uid;
}
