import {screen} from '@testing-library/react-native';
import {createFakeDevice} from '../../../dev/fakes/fakeDevice';
import {cancelBooking} from '../../../functions/src/bookings/cancelBooking';
import {getBookingRef} from '../../../functions/src/data/bookings';
import {launchApp, pressButton, pressTab} from '../../support/app/app';
import {
  completeOnboarding,
  signInWithEmail,
} from '../../support/app/onboarding';
import {buildFullDay, NOON_TIMEZONE} from '../../support/builders/bookingDates';
import {setUpBackend} from '../../support/server/backend';
import {
  bookForGroup,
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

async function launchAppFromUrl(url: string, userId?: string) {
  const device = createFakeDevice(backend);
  device.links.openUrl(url);
  await launchApp(backend, {device, userId});
}

it('accepts the emailed link through sign-in and onboarding, and shows Unlock inside the window', async () => {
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

it('accepts a link in the running app, and lets the rider decline afterwards', async () => {
  const bookingId = await bookForGroup(backend, {period: buildFullDay(1)});
  const device = await launchApp(backend, {userId: 'invitee'});
  await screen.findByRole('tab', {name: 'Trips'});

  device.links.openUrl(await readInviteUrl());
  await screen.findByText('Unlock appears here when the booking starts.');
  await pressButton('Decline invite');

  expect(await screen.findByText('No bookings yet')).toBeOnTheScreen();
  expect(await readInvite(backend, bookingId)).toMatchObject({
    inviteState: 'declined',
  });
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

it('says that the booking was cancelled', async () => {
  const bookingId = await bookForGroup(backend, {period: buildFullDay(1)});
  await cancelBooking(backend.dependencies, 'organizer', {bookingId});

  await launchAppFromUrl(await readInviteUrl(), 'invitee');

  expect(
    await screen.findByText('This booking was cancelled.'),
  ).toBeOnTheScreen();
});

it('says that the window has passed', async () => {
  const bookingId = await bookForGroup(backend, {period: buildFullDay(0)});
  await getBookingRef(backend.firestore, bookingId).update({
    windowEnd: INITIAL_TIME_MS,
  });

  await launchAppFromUrl(await readInviteUrl(), 'invitee');

  expect(await screen.findByText('This booking has ended.')).toBeOnTheScreen();
});
