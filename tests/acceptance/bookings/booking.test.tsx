import {fireEvent, screen} from '@testing-library/react-native';
import {formatInstant} from '../../../domain/localization/format';
import {
  fillField,
  launchApp,
  pressButton,
  pressControl,
  pressTab,
} from '../../support/app/app';
import {
  buildFullDay,
  getFleetDate,
  NOON_TIMEZONE,
} from '../../support/builders/bookingDates';
import {setUpBackend} from '../../support/server/backend';
import {
  bookBikes,
  readMoneyState,
  seedBookingFixture,
  seedCouponAndCredit,
} from '../../support/server/bookings';
import {seedCard, TEST_CARDS} from '../../support/server/payments';
import {seedFleet} from '../../support/server/seed';

const FLEET = {timezone: NOON_TIMEZONE};
const backend = setUpBackend();

beforeEach(() => seedBookingFixture(backend, {fleet: FLEET}));

async function startBookingForTomorrow() {
  const device = await launchApp(backend, {userId: 'organizer'});
  await pressTab('Trips');
  await screen.findByText(/No bookings yet|Upcoming/);
  await pressButton('Book a bike');
  const date = getFleetDate(1);
  if (date.endsWith('-01')) {
    fireEvent(await screen.findByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: {actionName: 'increment'},
    });
  }
  await pressButton(formatInstant(Date.parse(date), 'day', 'UTC'));
  return device;
}

it('books a half-day for a pasted list of riders, with coupon, wallet and card', async () => {
  await seedCouponAndCredit(backend);
  await startBookingForTomorrow();

  await pressControl('radio', /Half day/);
  await pressButton('13:00');
  await pressButton('Increase Bikes');
  await pressButton('Increase Bikes');
  await fillField(
    'Riders’ emails',
    'Rider One <One@Example.com>; two@example.com',
  );
  await pressButton('Review booking');
  await screen.findByText('Coupon SAVE5');
  await pressButton('Book and pay $28.00');

  expect(await screen.findByText('one@example.com')).toBeOnTheScreen();
  expect(screen.getByText('Confirmed')).toBeOnTheScreen();
  expect(await readMoneyState(backend)).toMatchObject({charges: [2800]});
});

it('says how many bikes remain', async () => {
  await bookBikes(backend, {period: buildFullDay(1), quantity: 3});
  await startBookingForTomorrow();

  await pressButton('Increase Bikes');

  expect(await screen.findByText(/Only 1 bike left/)).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Review booking'})).toBeDisabled();
});

it('shows a changed total instead of charging it', async () => {
  await startBookingForTomorrow();
  await pressButton('Review booking');
  await screen.findByRole('button', {
    name: 'Book and pay $25.00',
    disabled: false,
  });
  await seedFleet(backend, {fleet: FLEET, pricing: {fullDayCents: 3000}});

  await pressButton('Book and pay $25.00');

  expect(await screen.findByText('Book and pay $30.00')).toBeOnTheScreen();
  expect(screen.getByText(/The total has changed/)).toBeOnTheScreen();
  expect(await readMoneyState(backend)).toMatchObject({charges: []});
});

it('shows the reason of a decline, and books on the next try', async () => {
  await seedCard(backend, 'organizer', TEST_CARDS.insufficientFunds);
  await startBookingForTomorrow();
  await pressButton('Review booking');
  await pressButton('Book and pay $25.00');
  await screen.findByText('The card was declined. Insufficient funds.');
  await seedCard(backend, 'organizer', TEST_CARDS.mastercard);

  await pressButton('Book and pay $25.00');

  expect(
    await screen.findByRole('button', {name: 'Cancel booking'}),
  ).toBeOnTheScreen();
  expect(await readMoneyState(backend)).toMatchObject({charges: [2500]});
});

it('says that a lost reply may have booked, and charges once for the retry', async () => {
  const {network} = await startBookingForTomorrow();
  await pressButton('Review booking');
  await screen.findByRole('button', {name: /Book and pay/, disabled: false});
  network.setMode('losing_replies');
  await pressButton('Book and pay $25.00');
  await screen.findByText(/this may be booked/);
  network.setMode('online');

  await pressButton('Book and pay $25.00');

  expect(
    await screen.findByRole('button', {name: 'Cancel booking'}),
  ).toBeOnTheScreen();
  expect(await readMoneyState(backend)).toMatchObject({charges: [2500]});
});

it('preselects the fleet and the type of the Bike Sheet', async () => {
  await seedFleet(backend, {
    fleet: {id: 'fleet-2', name: 'Uptown Fleet'},
    bikes: [{qrCode: '00008'}, {qrCode: '00009', type: 'cargo'}],
  });
  await launchApp(backend, {userId: 'organizer'});
  await pressTab('Scan');
  await fillField('Bike code', '00009');
  await pressButton('Find bike');

  await pressButton('Book');

  await screen.findByText('Fleet and bike');
  expect(
    await screen.findByRole('button', {name: 'Cargo bike'}),
  ).toBeSelected();
  expect(screen.getByRole('button', {name: 'Uptown Fleet'})).toBeSelected();
});
