import {screen} from '@testing-library/react-native';
import {createFakeDevice} from '../../../dev/fakes/fakeDevice';
import {cancelBooking} from '../../../functions/src/bookings/cancelBooking';
import {inviteRider} from '../../../functions/src/bookings/inviteRider';
import {removeRider} from '../../../functions/src/bookings/removeRider';
import {getBookingRef} from '../../../functions/src/data/bookings';
import {getNotificationsRef} from '../../../functions/src/data/users';
import {launchApp, pressButton, pressTab} from '../../support/app/app';
import {
  completeOnboarding,
  signInWithEmail,
} from '../../support/app/onboarding';
import {buildFullDay, NOON_TIMEZONE} from '../../support/builders/bookingDates';
import {setUpBackend} from '../../support/server/backend';
import {
  answerInvite,
  bookForGroup,
  getInviteId,
  readInvite,
  seedBookingFixture,
} from '../../support/server/bookings';
import {waitForMail} from '../../support/server/inbox';
import {seedUser} from '../../support/server/seed';
import {INITIAL_TIME_MS} from '../../support/server/server';

const backend = setUpBackend();

beforeEach(() =>
  seedBookingFixture(backend, {fleet: {timezone: NOON_TIMEZONE}}),
);

async function readInviteUrl(email = 'invitee@example.com'): Promise<string> {
  const {html} = await waitForMail(backend, email, /invited/);
  return /href="([^"]+)"/.exec(html)?.[1] ?? '';
}

function launchAppFromUrl(url: string, userId?: string) {
  const device = createFakeDevice(backend);
  device.links.openUrl(url);
  return launchApp(backend, {device, userId});
}

async function openInviteNotification() {
  await pressButton(/^(Alerts|Notifications)/);
  await pressButton(/invited to a group ride/);
}

it('accepts the emailed link after sign-in and onboarding', async () => {
  const bookingId = await bookForGroup(backend, {
    period: buildFullDay(0),
    riderEmails: ['Rider@Example.com '],
  });

  await launchAppFromUrl(await readInviteUrl('rider@example.com'));
  await signInWithEmail(backend, 'rider@example.com');
  await completeOnboarding();

  expect(await screen.findByRole('button', {name: 'Unlock'})).toBeOnTheScreen();
  expect(await readInvite(backend, bookingId, 'rider')).toMatchObject({
    inviteState: 'accepted',
  });
});

it('declines an accepted invite after confirmation', async () => {
  const bookingId = await bookForGroup(backend, {period: buildFullDay(1)});
  const device = await launchApp(backend, {userId: 'invitee'});
  await screen.findByRole('tab', {name: 'Trips'});

  device.links.openUrl(await readInviteUrl());
  await screen.findByText('Unlock appears here when the booking starts.');
  await pressButton('Decline invite');
  await pressButton('Yes, decline');

  expect(await screen.findByText('No bookings yet')).toBeOnTheScreen();
  expect(await readInvite(backend, bookingId)).toMatchObject({
    inviteState: 'declined',
  });
});

describe('a declined invite', () => {
  let bookingId: string;

  beforeEach(async () => {
    bookingId = await bookForGroup(backend, {period: buildFullDay(1)});
    await answerInvite(backend, bookingId, 'declined');
  });

  async function expectUnchangedInvite() {
    await screen.findByRole('button', {name: 'Accept invite'});
    expect(
      screen.getByRole('button', {name: 'Decline invite'}),
    ).toBeOnTheScreen();
    expect(await readInvite(backend, bookingId)).toMatchObject({
      inviteState: 'declined',
    });
  }

  it('shows Accept and Decline from its notification', async () => {
    await launchApp(backend, {userId: 'invitee'});

    await openInviteNotification();

    await expectUnchangedInvite();
  });

  it('shows Accept and Decline from its emailed link', async () => {
    await launchAppFromUrl(await readInviteUrl(), 'invitee');

    await expectUnchangedInvite();
  });
});

it('shows Accept from an invite notification of release 1.0.0', async () => {
  const bookingId = await bookForGroup(backend, {period: buildFullDay(1)});
  const inviteId = getInviteId(bookingId);
  await getNotificationsRef(backend.firestore, 'invitee')
    .doc(inviteId)
    .update({target: {kind: 'invite', id: inviteId}});
  await launchApp(backend, {userId: 'invitee'});

  await openInviteNotification();

  await screen.findByRole('button', {name: 'Accept invite'});
  expect(await readInvite(backend, bookingId)).toMatchObject({
    inviteState: 'sent',
  });
});

it('opens the booking from the link after a removal and a new invite', async () => {
  const {dependencies} = backend;
  const bookingId = await bookForGroup(backend, {period: buildFullDay(0)});
  const url = await readInviteUrl();
  const device = await launchAppFromUrl(url, 'invitee');
  await screen.findByRole('button', {name: 'Unlock'});
  await removeRider(dependencies, 'organizer', {
    inviteId: getInviteId(bookingId),
  });
  await screen.findByText('This booking isn’t available');
  await inviteRider(dependencies, 'organizer', {
    requestId: 'request-1',
    bookingId,
    email: 'invitee@example.com',
  });

  device.links.openUrl(url);

  expect(await screen.findByRole('button', {name: 'Unlock'})).toBeOnTheScreen();
});

it('lists an invite that predates the account, without the link', async () => {
  await bookForGroup(backend, {
    period: buildFullDay(0),
    riderEmails: ['newcomer@example.com'],
  });
  await seedUser(backend, {id: 'newcomer'});
  await launchApp(backend, {userId: 'newcomer'});

  await pressTab('Trips');
  await pressButton(/Invited/);
  await pressButton('Accept invite');

  expect(await screen.findByRole('button', {name: 'Unlock'})).toBeOnTheScreen();
});

it('keeps the link while the rider switches to the invited account', async () => {
  await bookForGroup(backend, {period: buildFullDay(0)});
  await launchAppFromUrl(await readInviteUrl(), 'organizer');

  await screen.findByText('This invite is for another account');
  await pressButton('Use another account');
  await signInWithEmail(backend, 'invitee@example.com');

  expect(await screen.findByRole('button', {name: 'Unlock'})).toBeOnTheScreen();
});

it('shows an error for a cancelled booking', async () => {
  const bookingId = await bookForGroup(backend, {period: buildFullDay(1)});
  await cancelBooking(backend.dependencies, 'organizer', {bookingId});

  await launchAppFromUrl(await readInviteUrl(), 'invitee');

  expect(
    await screen.findByText('This booking was cancelled.'),
  ).toBeOnTheScreen();
});

it('shows an error after windowEnd', async () => {
  const bookingId = await bookForGroup(backend, {period: buildFullDay(0)});
  await getBookingRef(backend.firestore, bookingId).update({
    windowEnd: INITIAL_TIME_MS,
  });

  await launchAppFromUrl(await readInviteUrl(), 'invitee');

  expect(await screen.findByText('This booking has ended.')).toBeOnTheScreen();
});
