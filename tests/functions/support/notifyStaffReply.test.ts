import {MINUTE_MS} from '../../../domain/time';
import {getTicketsRef} from '../../../functions/src/data/support';
import {retryPendingMail} from '../../../functions/src/mail/outbox';
import {notifyStaffReply} from '../../../functions/src/support/notifyStaffReply';
import {seedUser} from '../../support/server/seed';
import {INITIAL_TIME_MS, setUpServer} from '../../support/server/server';
import {
  readMessages,
  readNotifications,
  readTickets,
  sendMessage,
  sendTicket,
} from '../../support/server/supportRequests';

const REPLIED_AT = INITIAL_TIME_MS + MINUTE_MS;

const server = setUpServer();

beforeEach(() => seedUser(server));

/** Writes only the fields that an operator tool writes. */
async function seedAnsweredTicket(subject = 'Charged twice') {
  const ticketId = await sendTicket(server, {subject});
  await server.firestore.doc(`tickets/${ticketId}/messages/reply-1`).set({
    id: 'reply-1',
    ticketId,
    from: 'staff',
    body: 'We refunded one charge.',
    createdAt: REPLIED_AT,
  });
  return ticketId;
}

async function runTrigger(ticketId: string, messageId = 'reply-1') {
  await notifyStaffReply(server.dependencies, messageId, {ticketId});
  await retryPendingMail(server.dependencies);
}

it('marks the ticket as answered', async () => {
  await runTrigger(await seedAnsweredTicket());

  expect(await readTickets(server)).toMatchObject([
    {state: 'answered', updatedAt: REPLIED_AT},
  ]);
});

it('writes a notification that opens the ticket', async () => {
  const id = await seedAnsweredTicket();

  await runTrigger(id);

  expect(await readNotifications(server)).toMatchObject([
    {title: 'Support replied', target: {kind: 'ticket', id}, readAt: null},
  ]);
});

it('emails the reply once when the trigger fires twice', async () => {
  const ticketId = await seedAnsweredTicket();

  await runTrigger(ticketId);
  await runTrigger(ticketId);

  expect(server.smtp.messages).toMatchObject([
    {
      to: {text: 'rider@example.com'},
      text: expect.stringContaining('We refunded one charge.'),
    },
  ]);
});

it('emails without a notification when the support category is off', async () => {
  await seedUser(server, {
    notifPrefs: {ride: true, booking: true, promotions: true, support: false},
  });

  await runTrigger(await seedAnsweredTicket());

  expect(await readNotifications(server)).toEqual([]);
  expect(server.smtp.messages).toHaveLength(1);
});

it("ignores the rider's own message", async () => {
  const ticketId = await sendTicket(server);
  const [message] = await readMessages(server, ticketId);

  await runTrigger(ticketId, message.id);

  expect(await readNotifications(server)).toEqual([]);
});

it('leaves the ticket open when the rider wrote after the reply', async () => {
  const ticketId = await seedAnsweredTicket();
  server.clock.setTime(REPLIED_AT + MINUTE_MS);
  await sendMessage(server, {ticketId});

  await runTrigger(ticketId);

  expect(await readTickets(server)).toMatchObject([{state: 'open'}]);
});

it('leaves the ticket closed when staff closed it with the reply', async () => {
  const ticketId = await seedAnsweredTicket();
  await getTicketsRef(server.firestore).doc(ticketId).update({state: 'closed'});

  await runTrigger(ticketId);

  expect(await readTickets(server)).toMatchObject([{state: 'closed'}]);
});

it('escapes markup and line breaks in the name and the subject', async () => {
  await seedUser(server, {name: '<b>Rider</b>\r\nBcc: a@example.com'});

  await runTrigger(
    await seedAnsweredTicket('<i>Help</i>\r\nBcc: b@example.com'),
  );

  const [{subject, html, headers}] = server.smtp.messages;
  expect(subject).toBe('Support replied: <i>Help</i> Bcc: b@example.com');
  expect(html).toContain('Hi &lt;b&gt;Rider&lt;/b&gt;');
  expect(html).not.toMatch(/<[bi]>/);
  expect(headers.has('bcc')).toBe(false);
});
