import {screen} from '@testing-library/react-native';
import {getTicketMessagesRef} from '../../../functions/src/data/support';
import {
  fillField,
  launchApp,
  pressButton,
  pressHardwareBack,
  pressTab,
} from '../../support/app/app';
import {setUpBackend} from '../../support/server/backend';
import {waitForMail} from '../../support/server/inbox';
import {submitOperatorAction} from '../../support/server/operatorPage';
import {seedUser} from '../../support/server/seed';
import {
  readMessages,
  readNotifications,
  seedEndedRide,
  sendTicket,
} from '../../support/server/supportRequests';
import {waitUntil} from '../../support/waitUntil';

const backend = setUpBackend();

beforeEach(() => seedUser(backend));

async function fillTicketForm() {
  const device = await launchApp(backend, {userId: 'rider'});
  await pressTab('Profile');
  await pressButton(/^Support/);
  await screen.findByText('No tickets yet');
  await pressButton('New ticket');
  await fillField('Subject', 'Charged twice');
  await fillField('How can we help?', 'I see two charges.');
  return device;
}

async function openThread(ticketId: string) {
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

it('ignores Back while a ticket is in flight', async () => {
  const device = await fillTicketForm();
  device.network.setMode('holding_replies');
  await pressButton('Send ticket');
  await screen.findByRole('button', {name: 'Back', disabled: true});

  pressHardwareBack();
  device.network.setMode('online');

  expect(await screen.findByText('I see two charges.')).toBeOnTheScreen();
});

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
  await fillField('How can we help?', 'The time is wrong.');
  await pressButton('Send ticket');

  expect(await screen.findByText('Ride on bike 04217')).toBeOnTheScreen();
});

it('shows a staff reply live, emails it and marks its notification as read', async () => {
  const ticketId = await sendTicket(backend);
  await openThread(ticketId);

  await submitOperatorAction(backend, 'tickets/answerTicket', {
    ticketId,
    body: 'Refunded.',
  });

  expect(await screen.findByText('Refunded.')).toBeOnTheScreen();
  expect(await screen.findByText('Answered')).toBeOnTheScreen();
  expect((await waitForMail(backend, 'rider@example.com')).text).toContain(
    'Refunded.',
  );
  await waitUntil(async () => (await readNotifications(backend))[0].readAt);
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
  await screen.findByText('We couldn’t reach Anyspoke. Try again.');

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
