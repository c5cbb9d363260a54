import {screen} from '@testing-library/react-native';
import {MINUTE_MS} from '../../../domain/time';
import {getTicketMessagesRef} from '../../../functions/src/data/support';
import {
  fillField,
  launchApp,
  pressButton,
  pressHardwareBack,
  pressTab,
  restartApp,
  swipeBack,
  UNKNOWN_OUTCOME_TEXT,
} from '../../support/app/app';
import {launchAppInRide} from '../../support/app/rideScreens';
import {setUpBackend} from '../../support/server/backend';
import {bookBikes, seedBookingFixture} from '../../support/server/bookings';
import {waitForMail} from '../../support/server/inbox';
import {submitOperatorAction} from '../../support/server/operatorPage';
import {seedUser} from '../../support/server/seed';
import {
  readMessages,
  readNotifications,
  readTickets,
  seedEndedRide,
  sendTicket,
} from '../../support/server/supportRequests';
import {waitUntil} from '../../support/waitUntil';

const backend = setUpBackend();

beforeEach(() => seedUser(backend));

async function openSupport() {
  await pressTab('Profile');
  await pressButton(/^Support/);
}

async function fillTicketForm() {
  const device = await launchApp(backend, {userId: 'rider'});
  await openSupport();
  await screen.findByText('No tickets yet');
  await pressButton('New ticket');
  await fillField('Subject', 'Charged twice');
  await fillField('How can we help?', 'I see two charges.');
  return device;
}

async function openThread(ticketId: string) {
  // Later messages need a later createdAt than the first.
  backend.clock.advanceTime(1000);
  const device = await launchApp(backend, {userId: 'rider'});
  device.links.openUrl(`anyspoke://ticket/${ticketId}`);
  await screen.findByLabelText('Message');
  return device;
}

it('lists a new ticket as open', async () => {
  await fillTicketForm();

  await pressButton('Send ticket');
  await screen.findByText('I see two charges.');
  await pressButton('Back');

  expect(
    await screen.findByRole('button', {name: /Charged twice/}),
  ).toHaveTextContent(/Open/);
});

describe('after a lost reply to Send ticket', () => {
  async function loseReply() {
    const device = await fillTicketForm();
    device.network.setMode('losing_replies');
    await pressButton('Send ticket');
    await screen.findByText(UNKNOWN_OUTCOME_TEXT);
    // Ends the automatic retries.
    backend.clock.advanceTime(2 * MINUTE_MS);
    device.network.setMode('online');
    return device;
  }

  it('opens one ticket when the edited text is sent', async () => {
    await loseReply();

    await fillField('How can we help?', 'I see two charges..');
    await pressButton('Send ticket');

    expect(await screen.findByText('I see two charges..')).toBeOnTheScreen();
    expect(await readTickets(backend)).toHaveLength(1);
  });

  it('warns on Back that the ticket may have been sent', async () => {
    await loseReply();

    await pressButton('Back');

    expect(
      await screen.findByText(
        'This may already have gone through, and leaving won’t undo it.',
      ),
    ).toBeOnTheScreen();
  });

  it('opens that ticket when the form is reopened after a restart', async () => {
    await restartApp(backend, await loseReply());
    await openSupport();

    await pressButton('New ticket');

    expect(await screen.findByText('I see two charges.')).toBeOnTheScreen();
    expect(await readTickets(backend)).toHaveLength(1);
  });
});

it('does not replace a screen that a link opened while the ticket was in flight', async () => {
  const device = await fillTicketForm();
  device.network.setMode('holding_replies');
  await pressButton('Send ticket');
  await waitUntil(async () => (await readTickets(backend))[0]);
  device.links.openUrl('anyspoke://id-check');
  await screen.findByText('Front of your ID');

  device.network.setMode('online');
  await screen.findByRole('button', {name: 'Back', disabled: false});
  expect(screen.getByText('Front of your ID')).toBeOnTheScreen();
  await pressButton('Back');

  expect(await screen.findByText('I see two charges.')).toBeOnTheScreen();
});

it.each([pressHardwareBack, swipeBack])(
  'returns to the active ride by %p after a slow ticket',
  async goBack => {
    const {network} = await launchAppInRide(backend);
    await pressButton(/help/i);
    await pressButton(/Write to support/);
    await fillField('How can we help?', 'The lock is stiff.');
    network.setMode('holding_replies');
    await pressButton('Send ticket');
    goBack();
    network.setMode('online');
    await screen.findByText('Ride on bike 04217');

    goBack();
    await screen.findByText('Write to support');
    goBack();

    expect(await screen.findByRole('button', {name: 'End ride'})).toBeEnabled();
  },
);

it('asks before it discards a typed ticket', async () => {
  await fillTicketForm();

  await pressButton('Back');
  expect(
    screen.getByDisplayValue('I see two charges.', {
      includeHiddenElements: true,
    }),
  ).toBeOnTheScreen();
  await pressButton('Discard');

  expect(await screen.findByText('No tickets yet')).toBeOnTheScreen();
});

it('attaches the ride when help is asked from its receipt', async () => {
  await seedEndedRide(backend);
  const device = await launchApp(backend, {userId: 'rider'});
  device.links.openUrl('anyspoke://receipt/ride-1');

  await pressButton('Get help with this ride');
  await pressButton('Something else');
  await fillField('How can we help?', 'The time is wrong.');
  await pressButton('Send ticket');

  expect(await screen.findByText('Ride on bike 04217')).toBeOnTheScreen();
});

it('attaches the booking when help is asked from its receipt', async () => {
  await seedBookingFixture(backend);
  const bookingId = await bookBikes(backend);
  const device = await launchApp(backend, {userId: 'organizer'});
  device.links.openUrl(`anyspoke://receipt/${bookingId}`);

  await pressButton('Get help with this booking');
  await fillField('How can we help?', 'Can I start later?');
  await pressButton('Send ticket');

  expect(await screen.findByText('Booking with Test Fleet')).toBeOnTheScreen();
});

it("keeps a ticket's draft when a link opens another ticket", async () => {
  const ticketId = await sendTicket(backend);
  const otherId = await sendTicket(backend, {
    requestId: 'request-2',
    subject: 'Lost glove',
  });
  const {links} = await openThread(ticketId);
  await fillField('Message', 'It was Monday.');

  links.openUrl(`anyspoke://ticket/${otherId}`);
  await screen.findByText('Lost glove');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  links.openUrl(`anyspoke://ticket/${ticketId}`);

  expect(await screen.findByDisplayValue('It was Monday.')).toBeOnTheScreen();
});

describe('a staff reply in an open thread', () => {
  beforeEach(async () => {
    const ticketId = await sendTicket(backend);
    await openThread(ticketId);
    await submitOperatorAction(backend, 'tickets/answerTicket', {
      ticketId,
      body: 'Refunded.',
    });
  });

  it('appears with the state Answered', async () => {
    expect(await screen.findByText('Refunded.')).toBeOnTheScreen();
    expect(await screen.findByText('Answered')).toBeOnTheScreen();
  });

  it('is emailed', async () => {
    expect((await waitForMail(backend, 'rider@example.com')).text).toContain(
      'Refunded.',
    );
  });

  it('has its notification marked as read', async () => {
    const readAt = await waitUntil(
      async () => (await readNotifications(backend))[0]?.readAt,
    );

    expect(readAt).toBe(backend.clock.getCurrentTimeMs());
  });
});

it('reopens a closed ticket with a new message', async () => {
  const ticketId = await sendTicket(backend);
  await openThread(ticketId);
  await submitOperatorAction(backend, 'tickets/closeTicket', {ticketId});
  await screen.findByText('Closed');

  await fillField('Message', 'It happened again.');
  await pressButton('Send message');

  expect(await screen.findByText('It happened again.')).toBeOnTheScreen();
  expect(await screen.findByText('Open')).toBeOnTheScreen();
  expect(await screen.findByDisplayValue('')).toBeOnTheScreen();
});

it('sends a message that was edited after a lost reply', async () => {
  const device = await openThread(await sendTicket(backend));
  device.network.setMode('losing_replies');
  backend.clock.advanceTime(1000);
  await fillField('Message', 'It was Monday.');
  await pressButton('Send message');
  await screen.findByText(UNKNOWN_OUTCOME_TEXT);

  device.network.setMode('online');
  backend.clock.advanceTime(1000);
  await fillField('Message', 'It was Tuesday.');
  await pressButton('Send message');

  expect(await screen.findByText('It was Tuesday.')).toBeOnTheScreen();
});

it('offers the earlier messages of a thread that is longer than a page', async () => {
  const ticketId = await sendTicket(backend);
  const [firstMessage] = await readMessages(backend, ticketId);
  for (let index = 1; index <= 25; index += 1) {
    const id = `message-${index}`;
    await getTicketMessagesRef(backend.firestore, ticketId)
      .doc(id)
      .set({
        ...firstMessage,
        id,
        body: id,
        createdAt: firstMessage.createdAt + index,
      });
  }
  await openThread(ticketId);
  expect(await screen.findByText('message-25')).toBeOnTheScreen();

  await pressButton('Show earlier messages');

  await waitUntil(
    () => !screen.queryByRole('button', {name: 'Show earlier messages'}),
  );
});
