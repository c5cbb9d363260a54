import type {MailMessage} from '../../../domain/schemas/mail';
import {MINUTE_MS} from '../../../domain/time';
import {
  deliverMail,
  queueMail,
  retryPendingMail,
} from '../../../functions/src/mail/outbox';
import {setUpServer} from '../../support/server/server';

const server = setUpServer();

async function queueAndDeliverMail(overrides: Partial<MailMessage> = {}) {
  const batch = server.firestore.batch();
  queueMail(batch, server.dependencies, {
    id: 'mail-1',
    userId: 'rider',
    message: {
      to: 'rider@example.com',
      subject: 'Subject',
      heading: 'Heading',
      paragraphs: [],
      ...overrides,
    },
  });
  await batch.commit();
  await deliverMail(server.dependencies, 'mail-1');
}

async function retryMailAfterRecovery() {
  server.smtp.setFault(null);
  server.clock.advanceTime(MINUTE_MS);
  await retryPendingMail(server.dependencies);
}

it('sends once when the trigger fires twice', async () => {
  await queueAndDeliverMail();
  await deliverMail(server.dependencies, 'mail-1');

  expect(server.smtp.messages).toHaveLength(1);
});

it('sends on recovery a message that failed while SMTP was down', async () => {
  server.smtp.setFault('unavailable');
  await queueAndDeliverMail();

  await retryMailAfterRecovery();

  expect(server.smtp.messages).toHaveLength(1);
});

it('does not retry a recipient that the server rejected permanently', async () => {
  server.smtp.setFault('unknown_recipient');
  await queueAndDeliverMail();

  await retryMailAfterRecovery();

  expect(server.smtp.messages).toHaveLength(0);
});

it('escapes markup in the HTML part', async () => {
  await queueAndDeliverMail({paragraphs: ['<script>alert(1)</script>']});

  expect(server.smtp.messages[0].html).toContain(
    '&lt;script&gt;alert(1)&lt;/script&gt;',
  );
});

it('keeps a line break in the subject from starting a header', async () => {
  await queueAndDeliverMail({subject: 'Hello\r\nBcc: other@example.com'});

  expect(server.smtp.messages[0].subject).toBe('Hello Bcc: other@example.com');
});
