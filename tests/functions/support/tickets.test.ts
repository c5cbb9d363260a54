import {MINUTE_MS} from '../../../domain/time';
import {getTicketsRef} from '../../../functions/src/data/support';
import {expectRefusal} from '../../support/server/refusals';
import {seedUser} from '../../support/server/seed';
import {INITIAL_TIME_MS, setUpServer} from '../../support/server/server';
import {
  readMessages,
  readTickets,
  seedEndedRide,
  sendMessage,
  sendTicket,
} from '../../support/server/supportRequests';

const server = setUpServer();

beforeEach(() =>
  Promise.all([seedUser(server), seedUser(server, {id: 'other'})]),
);

describe('createTicket', () => {
  it("opens a ticket with the rider's first message", async () => {
    const ticketId = await sendTicket(server);

    expect(await readTickets(server)).toMatchObject([
      {userId: 'rider', subject: 'Charged twice', state: 'open', ride: null},
    ]);
    expect(await readMessages(server, ticketId)).toMatchObject([
      {from: 'user', body: 'I see two charges.'},
    ]);
  });

  it('stores a pasted subject as one line', async () => {
    await sendTicket(server, {subject: ' Charged\r\n  twice '});

    expect(await readTickets(server)).toMatchObject([
      {subject: 'Charged twice'},
    ]);
  });

  it('attaches the ride', async () => {
    await seedEndedRide(server, {createdAt: 5});

    await sendTicket(server, {rideId: 'ride-1'});

    const [{ride}] = await readTickets(server);
    expect(ride).toEqual({
      id: 'ride-1',
      fleetName: 'Test Fleet',
      bikeCode: '04217',
      createdAt: 5,
    });
  });

  it("refuses another user's ride", async () => {
    await seedEndedRide(server);

    await expectRefusal(
      sendTicket(server, {rideId: 'ride-1'}, 'other'),
      'ride_not_found',
    );
  });

  it('returns the first ticket when the request is repeated', async () => {
    await sendTicket(server);
    const id = await sendTicket(server, {subject: 'Edited'});

    expect(await readTickets(server)).toMatchObject([
      {id, subject: 'Charged twice'},
    ]);
  });

  it('scopes a request id to its user', async () => {
    await sendTicket(server);
    await sendTicket(server, {}, 'other');

    expect(await readTickets(server)).toHaveLength(2);
  });
});

describe('addTicketMessage', () => {
  it('adds one message when the request is repeated', async () => {
    const ticketId = await sendTicket(server);

    await sendMessage(server, {ticketId});
    await sendMessage(server, {ticketId});

    expect(await readMessages(server, ticketId)).toHaveLength(2);
  });

  it.each(['answered', 'closed'] as const)(
    'reopens a ticket that is %s',
    async state => {
      const ticketId = await sendTicket(server);
      await getTicketsRef(server.firestore).doc(ticketId).update({state});
      server.clock.advanceTime(MINUTE_MS);

      await sendMessage(server, {ticketId});

      expect(await readTickets(server)).toMatchObject([
        {state: 'open', updatedAt: INITIAL_TIME_MS + MINUTE_MS},
      ]);
    },
  );

  it("refuses another user's ticket", async () => {
    const ticketId = await sendTicket(server, {}, 'other');

    await expectRefusal(sendMessage(server, {ticketId}), 'ticket_not_found');
  });

  it('refuses a blank message', async () => {
    const ticketId = await sendTicket(server);

    await expectRefusal(
      sendMessage(server, {ticketId, body: ' \n'}),
      'invalid_input',
      {field: 'body'},
    );
  });
});
