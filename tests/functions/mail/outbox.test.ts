import type {MailMessage} from '../../../domain/schemas/mail';
import {DAY_MS, MINUTE_MS} from '../../../domain/time';
import {loadRequiredDocument} from '../../../functions/src/core/firestore';
import {getOutgoingMailRef} from '../../../functions/src/data/mail';
import {
  deliverMail,
  queueMail,
  retryPendingMail,
} from '../../../functions/src/mail/outbox';
import {captureLoggedErrors} from '../../support/server/loggedErrors';
import {setUpServer} from '../../support/server/server';

const server = setUpServer();
const loggedErrors = captureLoggedErrors();

const MESSAGE: MailMessage = {
  to: 'rider@example.com',
  subject: 'Subject',
  heading: 'Heading',
  paragraphs: [],
};

async function queueAndDeliverMail(overrides: Partial<MailMessage> = {}) {
  const batch = server.firestore.batch();
  queueMail(batch, server.dependencies, {
    id: 'mail-1',
    userId: 'rider',
    message: {...MESSAGE, ...overrides},
  });
  await batch.commit();
  await deliverMail(server.dependencies, 'mail-1');
}

async function retryMailAfter(delayMs: number) {
  server.clock.advanceTime(delayMs);
  await retryPendingMail(server.dependencies);
}

function readStoredMail() {
  return loadRequiredDocument(
    getOutgoingMailRef(server.firestore).doc('mail-1'),
  );
}

it('sends once when the trigger fires twice', async () => {
  await queueAndDeliverMail();
  await deliverMail(server.dependencies, 'mail-1');

  expect(server.smtp.messages).toHaveLength(1);
});

it.each(['unavailable', 'invalid_login'] as const)(
  'retries after the SMTP fault %s',
  async fault => {
    server.smtp.setFault(fault);
    await queueAndDeliverMail();
    server.smtp.setFault(null);

    await retryMailAfter(MINUTE_MS);

    expect(server.smtp.messages).toHaveLength(1);
  },
);

it('doubles the delay after each failed attempt', async () => {
  server.smtp.setFault('unavailable');
  await queueAndDeliverMail();

  const attemptCounts = [];
  for (let minute = 1; minute <= 7; minute += 1) {
    await retryMailAfter(MINUTE_MS);
    attemptCounts.push((await readStoredMail()).attemptCount);
  }

  expect(attemptCounts).toEqual([2, 2, 3, 3, 3, 3, 4]);
});

it.each(['unknown_recipient', 'rejected_content'] as const)(
  'ends as rejected with one logged error after the SMTP fault %s',
  async fault => {
    server.smtp.setFault(fault);
    await queueAndDeliverMail();

    await retryMailAfter(DAY_MS);

    expect(await readStoredMail()).toMatchObject({
      outcome: 'rejected',
      attemptCount: 1,
      message: null,
    });
    expect(loggedErrors).toEqual(['Mail mail-1 was rejected permanently']);
  },
);

it('ends as expired with one logged error when it still fails after 3 days', async () => {
  server.smtp.setFault('unavailable');
  await queueAndDeliverMail();

  await retryMailAfter(3 * DAY_MS);
  await retryMailAfter(DAY_MS);

  expect(await readStoredMail()).toMatchObject({
    outcome: 'expired',
    message: null,
  });
  expect(loggedErrors).toEqual(['Mail mail-1 expired after 2 attempts']);
});

it('sends a pending mail stored by release 1.0.0 with its photo', async () => {
  await server.firestore.doc('photos/photo-1').set({
    userId: 'rider',
    kind: 'problem',
    jpeg: Buffer.from('jpeg'),
    createdAt: 0,
    deleteAt: null,
  });
  await server.firestore.doc('outgoingMail/mail-1').set({
    id: 'mail-1',
    userId: 'rider',
    message: MESSAGE,
    attachedPhotoUrl: 'photos/photo-1',
    problemReportId: null,
    nextAttemptAt: 0,
    deleteAt: null,
  });

  await retryPendingMail(server.dependencies);

  expect(server.smtp.messages).toMatchObject([
    {attachments: [{filename: 'photo.jpg'}]},
  ]);
});

it('escapes markup in the HTML part', async () => {
  await queueAndDeliverMail({paragraphs: ['<script>alert(1)</script>']});

  expect(server.smtp.messages[0].html).toContain(
    '&lt;script&gt;alert(1)&lt;/script&gt;',
  );
});

it('replaces a line break in the subject with a space', async () => {
  await queueAndDeliverMail({subject: 'Hello\r\nBcc: other@example.com'});

  expect(server.smtp.messages[0].subject).toBe('Hello Bcc: other@example.com');
});
