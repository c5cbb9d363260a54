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
  readMoneyState,
  seedBookingFixture,
  seedCouponAndCredit,
} from '../../support/server/bookings';
import {seedCard, TEST_CARDS} from '../../support/server/payments';
import {expectRefusal} from '../../support/server/refusals';
import {requestRide} from '../../support/server/rides';

const backend = setUpBackend();

beforeEach(() =>
  seedBookingFixture(backend, {fleet: {timezone: NOON_TIMEZONE}}),
);

async function openBooking() {
  await launchApp(backend, {userId: 'organizer'});
  await pressTab('Trips');
  await pressButton(/all day/);
}

it('shows the refund of each part, and cancels', async () => {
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

it('adds a rider, shows their answer live, and removes them', async () => {
  const bookingId = await bookBikes(backend, {
    period: buildFullDay(1),
    quantity: 2,
  });
  await openBooking();

  await pressButton('Add riders');
  await fillField('Riders’ emails', ' Invitee@example.com');
  await pressButton('Send invites');
  await screen.findByText('No answer yet');
  await answerInvite(backend, bookingId, 'accepted');
  await screen.findByText('Accepted');
  await pressButton('Remove invitee@example.com');
  await pressButton('Remove rider');

  expect(await screen.findByText(/room for 1 more rider/)).toBeOnTheScreen();
});

it('offers the organizer another card after a decline at unlock', async () => {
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

  expect(
    await screen.findByRole('button', {name: 'Change card'}),
  ).toBeOnTheScreen();
  expect(
    screen.getByText(/Insufficient funds\. Choose another card/),
  ).toBeOnTheScreen();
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
