import {screen, waitFor} from '@testing-library/react-native';
import {getUserRef} from '../../../functions/src/data/users';
import {
  fillField,
  launchApp,
  pressButton,
  pressTab,
} from '../../support/app/app';
import {buildFullDay, NOON_TIMEZONE} from '../../support/builders/bookingDates';
import {setUpBackend} from '../../support/server/backend';
import {buildStart} from '../../support/server/bookedRides';
import {
  answerInvite,
  bookBikes,
  bookForGroup,
  readMoneyState,
  seedBookingFixture,
  seedCouponAndCredit,
} from '../../support/server/bookings';
import {seedCard, TEST_CARDS} from '../../support/server/payments';
import {expectRefusal} from '../../support/server/refusals';
import {requestRide} from '../../support/server/rides';
import {seedFleet} from '../../support/server/seed';

const backend = setUpBackend();

beforeEach(() =>
  seedBookingFixture(backend, {fleet: {timezone: NOON_TIMEZONE}}),
);

async function openBooking() {
  await launchApp(backend, {userId: 'organizer'});
  await pressTab('Trips');
  await pressButton(/all day/);
}

it('refunds each payment source on cancellation', async () => {
  await seedCouponAndCredit(backend);
  await bookBikes(backend, {period: buildFullDay(1)});
  await openBooking();

  await pressButton('Cancel booking');
  await screen.findByText('To Visa •••• 4242');
  await pressButton('Yes, cancel it');

  expect(await screen.findByText('Refund to Visa •••• 4242')).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await readMoneyState(backend)).toEqual({
      charges: [1700],
      refunds: [1700],
      walletBalanceCents: 300,
      savedCoupons: ['SAVE5'],
    }),
  );
});

it('opens the map from See on map', async () => {
  await bookBikes(backend, {period: buildFullDay(1)});
  await openBooking();

  await pressButton('See on map');

  expect(
    await screen.findByRole('tab', {name: 'Map', selected: true}),
  ).toBeOnTheScreen();
});

it("shows the fleet's current hours and ID requirement", async () => {
  await bookBikes(backend, {period: buildFullDay(0)});
  const hours = [{weekday: 1, open: '07:00', close: '19:00'}];
  await seedFleet(backend, {
    fleet: {timezone: NOON_TIMEZONE, hours, requiresId: true},
  });

  await openBooking();

  expect(
    await screen.findByText('Unlock before the fleet closes at 19:00.'),
  ).toBeOnTheScreen();
  expect(
    screen.getByText('You need a verified ID to unlock.'),
  ).toBeOnTheScreen();
});

it('invites a rider', async () => {
  await bookBikes(backend, {period: buildFullDay(1), quantity: 2});
  await openBooking();

  await pressButton('Add riders');
  await fillField('Riders’ emails', ' Invitee@example.com');
  await pressButton('Send invites');

  expect(await screen.findByText('No answer yet')).toBeOnTheScreen();
});

it('removes a rider who accepts while the screen is open', async () => {
  const bookingId = await bookForGroup(backend, {period: buildFullDay(1)});
  await openBooking();
  await screen.findByText('No answer yet');
  await answerInvite(backend, bookingId, 'accepted');
  await screen.findByText('Accepted');

  await pressButton('Remove invitee@example.com');
  await pressButton('Remove rider');

  expect(await screen.findByText(/room for 1 more rider/)).toBeOnTheScreen();
});

describe('after a decline at unlock', () => {
  const DECLINE_PATTERN = /Insufficient funds\. Choose another card/;

  beforeEach(async () => {
    await seedCard(backend, 'organizer', TEST_CARDS.insufficientFunds);
    const bookingId = await bookBikes(backend, {
      period: buildFullDay(0),
      payMode: 'at_unlock',
    });
    await expectRefusal(
      requestRide(backend, 'organizer', buildStart(1, bookingId)),
      'card_declined',
    );
    await openBooking();
    await screen.findByText(DECLINE_PATTERN);
  });

  it('offers another card', () => {
    expect(screen.getByRole('button', {name: 'Change card'})).toBeOnTheScreen();
  });

  it('clears the decline when the card changes', async () => {
    await seedCard(backend, 'organizer', TEST_CARDS.mastercard);

    await screen.findByText(/Ride as often as you like/);
    expect(screen.queryByText(DECLINE_PATTERN)).not.toBeOnTheScreen();
  });
});

it.each([
  [NOON_TIMEZONE, 'Full day, in the fleet’s local time'],
  [Intl.DateTimeFormat().resolvedOptions().timeZone, 'Full day'],
])('captions a booking in %s "%s"', async (timezone, expectedCaption) => {
  await seedFleet(backend, {fleet: {timezone}});
  await bookBikes(backend, {period: buildFullDay(1)});

  await openBooking();

  expect(await screen.findByText(expectedCaption)).toBeOnTheScreen();
});

it('schedules reminders while the booking preference is on', async () => {
  await bookBikes(backend, {period: buildFullDay(2)});
  const {reminders} = await launchApp(backend, {userId: 'organizer'});
  await waitFor(() =>
    expect(reminders.getReminders('booking')).toHaveLength(2),
  );

  await getUserRef(backend.firestore, 'organizer').update({
    'notifPrefs.booking': false,
  });

  await waitFor(() => expect(reminders.getReminders('booking')).toEqual([]));
});
