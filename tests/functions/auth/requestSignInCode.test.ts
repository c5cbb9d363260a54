import {SECOND_MS} from '../../../domain/time';
import {commitRateLimitUse} from '../../../functions/src/core/rateLimit';
import {getIncorrectCode} from '../../support/server/emailCode';
import {findDocumentPaths} from '../../support/server/readDocuments';
import {expectRefusal} from '../../support/server/refusals';
import {seedUser} from '../../support/server/seed';
import {setUpServer} from '../../support/server/server';
import {getLastCode, requestCode, submitCode} from './signIn';

const server = setUpServer();

beforeEach(() => seedUser(server, {id: 'rider'}));

it('does not store the plain code', async () => {
  const code = await requestCode(server);

  expect(await findDocumentPaths(server, new RegExp(`\\b${code}\\b`))).toEqual(
    [],
  );
});

it('sends no second code when requestId is repeated', async () => {
  await requestCode(server, {requestId: 'request-1'});
  server.clock.advanceTime(30 * SECOND_MS);

  await requestCode(server, {requestId: 'request-1'});

  expect(server.smtp.messages).toHaveLength(1);
});

describe('rate limits', () => {
  it('allows one code in 30 seconds for an email address', async () => {
    await requestCode(server);
    server.clock.advanceTime(29 * SECOND_MS);

    await expectRefusal(
      requestCode(server, {ipAddress: '192.0.2.2'}),
      'rate_limited',
      {retryAfterSeconds: 1},
    );
  });

  it('sends one message for parallel requests', async () => {
    await Promise.allSettled(
      ['192.0.2.1', '192.0.2.2', '192.0.2.3'].map(ipAddress =>
        requestCode(server, {ipAddress}),
      ),
    );

    expect(server.smtp.messages).toHaveLength(1);
  });

  it('allows 10 codes an hour for an email address', async () => {
    for (let count = 0; count < 10; count++) {
      await requestCode(server);
      server.clock.advanceTime(30 * SECOND_MS);
    }

    await expectRefusal(requestCode(server), 'rate_limited', {
      retryAfterSeconds: 3300,
    });
  });

  it('allows 100 codes an hour for an IP address', async () => {
    const ipAddress = '192.0.2.9';
    for (let count = 0; count < 99; count++) {
      await commitRateLimitUse(
        server.dependencies,
        'signInCodesPerIpAddress',
        ipAddress,
      );
    }
    await requestCode(server, {ipAddress, email: 'first@example.com'});

    await expectRefusal(
      requestCode(server, {ipAddress, email: 'second@example.com'}),
      'rate_limited',
      {retryAfterSeconds: 3600},
    );
  });
});

describe('when SMTP fails', () => {
  async function failRequest() {
    server.clock.advanceTime(30 * SECOND_MS);
    server.smtp.setFault('unavailable');
    await expectRefusal(requestCode(server), 'code_not_sent');
    server.smtp.setFault(null);
  }

  it('keeps the previous code valid', async () => {
    const code = await requestCode(server);

    await failRequest();

    expect(await submitCode(server, code)).toBe('rider');
  });

  it('does not count against the hourly limit', async () => {
    for (let count = 0; count < 10; count++) {
      await failRequest();
    }
    server.clock.advanceTime(30 * SECOND_MS);

    expect(await submitCode(server, await requestCode(server))).toBe('rider');
  });

  it('neither uses an attempt nor resets the attempts', async () => {
    const incorrectCode = getIncorrectCode(await requestCode(server));
    await expectRefusal(submitCode(server, incorrectCode), 'code_incorrect');

    await failRequest();

    await expectRefusal(submitCode(server, incorrectCode), 'code_incorrect', {
      remainingCount: 3,
    });
  });

  it('accepts a code that was delivered although the SMTP reply was lost', async () => {
    server.smtp.setFault('lost_reply');
    await expectRefusal(requestCode(server), 'code_not_sent');

    expect(await submitCode(server, getLastCode(server))).toBe('rider');
  });
});
