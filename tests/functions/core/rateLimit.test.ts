import {SECOND_MS} from '../../../domain/time';
import {commitRateLimitUse} from '../../../functions/src/core/rateLimit';
import {expectRefusal} from '../../support/server/refusals';
import {setUpServer} from '../../support/server/server';

const server = setUpServer();

function consumeResendLimit(subject: string) {
  return commitRateLimitUse(
    server.dependencies,
    'signInCodeResendPerEmail',
    subject,
  );
}

it('reports the time until the oldest use leaves the window', async () => {
  await consumeResendLimit('first');
  server.clock.advanceTime(10 * SECOND_MS);

  await expectRefusal(consumeResendLimit('first'), 'rate_limited', {
    retryAfterSeconds: 20,
  });
});

it('allows another use when the window has passed', async () => {
  await consumeResendLimit('first');
  server.clock.advanceTime(30 * SECOND_MS);

  await expect(consumeResendLimit('first')).resolves.toBeUndefined();
});

it('counts each subject separately', async () => {
  await consumeResendLimit('first');

  await expect(consumeResendLimit('second')).resolves.toBeUndefined();
});
