import {HOUR_MS} from '../../../domain/time';
import {expectRefusal} from '../../support/server/refusals';
import {seedFleet, seedUser} from '../../support/server/seed';
import {setUpServer} from '../../support/server/server';
import {
  readMessages,
  readTickets,
  sendMessage,
  sendReport,
  sendTicket,
} from '../../support/server/supportRequests';

const OVERSIZED_TEXT = 'a'.repeat(2001);

const server = setUpServer();

beforeEach(() => Promise.all([seedUser(server), seedFleet(server)]));

describe('text length', () => {
  it('accepts 2,000 characters', async () => {
    const ticketId = await sendTicket(server, {body: 'a'.repeat(2000)});

    const [{body}] = await readMessages(server, ticketId);
    expect(body).toHaveLength(2000);
  });

  it('refuses 2,001 characters in a ticket', async () => {
    await expectRefusal(
      sendTicket(server, {body: OVERSIZED_TEXT}),
      'invalid_input',
      {field: 'body'},
    );
  });

  it('refuses 2,001 characters in a message', async () => {
    const ticketId = await sendTicket(server);

    await expectRefusal(
      sendMessage(server, {ticketId, body: OVERSIZED_TEXT}),
      'invalid_input',
      {field: 'body'},
    );
  });

  it('refuses 2,001 characters in a report', async () => {
    await expectRefusal(
      sendReport(server, {text: OVERSIZED_TEXT}),
      'invalid_input',
      {field: 'text'},
    );
  });

  it('refuses 101 characters in a subject', async () => {
    await expectRefusal(
      sendTicket(server, {subject: 'a'.repeat(101)}),
      'invalid_input',
      {field: 'subject'},
    );
  });
});

describe('after 10 tickets and 10 reports in an hour', () => {
  beforeEach(async () => {
    for (let index = 0; index < 10; index += 1) {
      await sendTicket(server, {requestId: `earlier-${index}`});
      await sendReport(server, {requestId: `earlier-${index}`});
    }
  });

  it('refuses another ticket or report', async () => {
    await expectRefusal(sendTicket(server), 'rate_limited', {
      retryAfterSeconds: 3600,
    });
    await expectRefusal(sendReport(server), 'rate_limited');
  });

  it('accepts a repeated request', async () => {
    await sendTicket(server, {requestId: 'earlier-0'});

    expect(await readTickets(server)).toHaveLength(10);
  });

  it('accepts a ticket an hour later', async () => {
    server.clock.advanceTime(HOUR_MS);

    await sendTicket(server);

    expect(await readTickets(server)).toHaveLength(11);
  });
});

it('refuses the 61st message in an hour', async () => {
  const ticketId = await sendTicket(server);
  for (let index = 0; index < 60; index += 1) {
    await sendMessage(server, {ticketId, requestId: `earlier-${index}`});
  }

  await expectRefusal(sendMessage(server, {ticketId}), 'rate_limited');
});
