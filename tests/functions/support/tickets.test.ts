import type {Booking} from '../../../domain/schemas/booking';
import {MINUTE_MS} from '../../../domain/time';
import {getBookingRef} from '../../../functions/src/data/bookings';
import {getTicketsRef} from '../../../functions/src/data/support';
import {buildBooking} from '../../support/builders/booking';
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

function seedBooking(overrides: Partial<Booking>) {
  const booking = buildBooking({
    id: 'booking-1',
    organizerId: 'rider',
    ...overrides,
  });
  return getBookingRef(server.firestore, booking.id).set(booking);
}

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

  it.each(['rider', 'other'])(
    'attaches a booking of which %s is a member',
    async userId => {
      await seedBooking({riderUserIds: ['rider', 'other']});

      await sendTicket(server, {bookingId: 'booking-1'}, userId);

      expect(await readTickets(server)).toMatchObject([
        {booking: {id: 'booking-1', fleetName: 'Test Fleet'}},
      ]);
    },
  );

  it.each(['booking-1', 'booking-missing'])(
    'refuses %s to a user who is not its member',
    async bookingId => {
      await seedBooking({riderUserIds: ['rider']});

      await expectRefusal(
        sendTicket(server, {bookingId}, 'other'),
        'booking_not_found',
      );
    },
  );

  it('adds no message when the request is repeated', async () => {
    const ticketId = await sendTicket(server);
    await sendTicket(server);

    expect(await readMessages(server, ticketId)).toHaveLength(1);
  });

  it('updates the subject when the request is repeated with an edit', async () => {
    const id = await sendTicket(server);
    await sendTicket(server, {subject: 'Edited'});

    expect(await readTickets(server)).toMatchObject([{id, subject: 'Edited'}]);
  });

  it('adds an edited body once, as the next message', async () => {
    const ticketId = await sendTicket(server);
    server.clock.advanceTime(MINUTE_MS);
    await sendTicket(server, {body: 'I see three charges.'});
    await sendTicket(server, {body: 'I see three charges.'});

    expect(await readMessages(server, ticketId)).toMatchObject([
      {body: 'I see two charges.'},
      {body: 'I see three charges.'},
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
