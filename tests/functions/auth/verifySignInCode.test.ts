import {range} from 'es-toolkit';
import {MINUTE_MS, SECOND_MS} from '../../../domain/time';
import {getCodeRecordRef, loadUser} from '../../../functions/src/data/users';
import {buildPhoneLocale} from '../../support/builders/locale';
import {getIncorrectCode} from '../../support/server/emailCode';
import {expectRefusal} from '../../support/server/refusals';
import {seedUser} from '../../support/server/seed';
import {setUpServer} from '../../support/server/server';
import {requestCode, submitCode} from './signIn';

const server = setUpServer();

beforeEach(() => seedUser(server, {id: 'rider'}));

async function submitFourIncorrectCodes(code: string) {
  for (const remainingCount of [4, 3, 2, 1]) {
    await expectRefusal(
      submitCode(server, getIncorrectCode(code)),
      'code_incorrect',
      {remainingCount},
    );
  }
}

it('signs in the account that the address is mapped to', async () => {
  expect(await submitCode(server, await requestCode(server))).toBe('rider');
});

it('creates an account for a new address', async () => {
  const email = 'new@example.com';

  const userId = await submitCode(server, await requestCode(server, {email}), {
    email,
  });

  expect(await loadUser(server.firestore, userId)).toMatchObject({
    email,
    name: '',
    currency: 'USD',
  });
});

it('accepts a code 1 ms before it expires', async () => {
  const code = await requestCode(server);
  server.clock.advanceTime(10 * MINUTE_MS - 1);

  expect(await submitCode(server, code)).toBe('rider');
});

it('refuses a code after 10 minutes', async () => {
  const code = await requestCode(server);
  server.clock.advanceTime(10 * MINUTE_MS);

  await expectRefusal(submitCode(server, code), 'code_expired');
});

it('refuses a code that was sent to another address', async () => {
  const code = await requestCode(server, {email: 'other@example.com'});

  await expectRefusal(submitCode(server, code), 'code_expired');
});

it('accepts the correct code as the fifth attempt', async () => {
  const code = await requestCode(server);
  await submitFourIncorrectCodes(code);

  expect(await submitCode(server, code)).toBe('rider');
});

it('voids the code after five failures', async () => {
  const code = await requestCode(server);
  await submitFourIncorrectCodes(code);
  await expectRefusal(submitCode(server, getIncorrectCode(code)), 'code_void');

  await expectRefusal(submitCode(server, code), 'code_void');
});

it('replaces the code and its attempts on a resend', async () => {
  const firstCode = await requestCode(server);
  await submitFourIncorrectCodes(firstCode);
  server.clock.advanceTime(30 * SECOND_MS);

  await requestCode(server);

  await expectRefusal(submitCode(server, firstCode), 'code_incorrect', {
    remainingCount: 4,
  });
});

it('evaluates at most five of 30 parallel guesses on two instances', async () => {
  const code = await requestCode(server);
  const otherInstance = {
    ...server,
    dependencies: {...server.dependencies, transactionQueues: new Map()},
  };

  const reasons = await Promise.all(
    range(30).map(index =>
      submitCode(
        index % 2 === 0 ? server : otherInstance,
        getIncorrectCode(code, index + 1),
      ).catch(error => error.details?.reason),
    ),
  );

  const record = await getCodeRecordRef(server.firestore, {
    email: 'rider@example.com',
    userId: null,
  }).get();
  expect(record.data()?.failedAttemptCount).toBe(5);
  expect(reasons.filter(reason => reason === 'code_incorrect')).toHaveLength(4);
  await expectRefusal(submitCode(server, code), 'code_void');
});

it('refuses a used code from another request', async () => {
  const code = await requestCode(server);
  await submitCode(server, code, {requestId: 'first'});

  await expectRefusal(
    submitCode(server, code, {requestId: 'second'}),
    'code_used',
  );
});

it('returns the same new account when a request is repeated', async () => {
  const request = {email: 'new@example.com', requestId: 'request'};
  const code = await requestCode(server, request);
  const userId = await submitCode(server, code, request);

  expect(await submitCode(server, code, request)).toBe(userId);
});

it('keeps the last attempt when token signing fails', async () => {
  const request = {requestId: 'request'};
  const code = await requestCode(server);
  await submitFourIncorrectCodes(code);
  jest
    .spyOn(server.dependencies.auth, 'createCustomToken')
    .mockRejectedValueOnce(new Error('signBlob denied'));
  await expect(submitCode(server, code, request)).rejects.toThrow(
    'signBlob denied',
  );

  expect(await submitCode(server, code, request)).toBe('rider');
});

it('stores phoneLocale in a new account', async () => {
  const options = {
    email: 'new@example.com',
    phoneLocale: buildPhoneLocale('de-AT'),
  };

  const userId = await submitCode(
    server,
    await requestCode(server, options),
    options,
  );

  expect((await loadUser(server.firestore, userId)).phoneLocale).toMatchObject({
    language: 'de',
    formatTag: 'de-AT',
  });
});
