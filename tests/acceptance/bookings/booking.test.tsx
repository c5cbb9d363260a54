import {screen, waitFor} from '@testing-library/react-native';
import {createRectangle} from '../../../dev/seed/createGeofence';
import {formatInstant} from '../../../domain/localization/format';
import {DEFAULT_LOCALE} from '../../../domain/localization/locale';
import {
  fillField,
  launchApp,
  pressButton,
  pressControl,
  pressTab,
  restartApp,
  UNKNOWN_OUTCOME_TEXT,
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
import {getPositionEast} from '../../support/server/rideScenario';
import {seedFleet} from '../../support/server/seed';

const FLEET = {timezone: NOON_TIMEZONE};
const backend = setUpBackend();

beforeEach(() => seedBookingFixture(backend, {fleet: FLEET}));

async function chooseDate(dayOffset = 1) {
  await pressTab('Trips');
  await pressTab('Bookings');
  await screen.findByText(/No bookings yet|Upcoming|Past/);
  await pressButton('Book a bike');
  await pressButton(
    formatInstant(
      DEFAULT_LOCALE,
      Date.parse(getFleetDate(dayOffset)),
      'day',
      'UTC',
    ),
  );
}

async function startBookingForTomorrow() {
  const device = await launchApp(backend, {userId: 'organizer'});
  await chooseDate();
  return device;
}

function pressPayButton() {
  return pressButton(/Book and pay/);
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

it('disables Review when quantity exceeds the remaining count', async () => {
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

it('shows the remaining count of Confirm after Change booking', async () => {
  await startBookingForTomorrow();
  await screen.findByText('4 left');
  await bookBikes(backend, {period: buildFullDay(1), quantity: 4});
  await pressButton('Review booking');

  await pressButton('Change booking');

  expect(await screen.findByText('0 left')).toBeOnTheScreen();
});

it('prompts before Confirm when a bike has no rider', async () => {
  await startBookingForTomorrow();
  await pressButton('Increase Bikes');
  await pressButton('Increase Bikes');

  await pressButton('Review booking');
  await screen.findByText(/Each rider needs their own phone and .*account/);
  await pressButton('Invite them later');

  expect(await screen.findByText('Book and pay $75.00')).toBeOnTheScreen();
});

it('shows hours, time left, missing ID and the refund deadline on Confirm and on the detail', async () => {
  const hours = [{weekday: 1, open: '07:00', close: '19:00'}];
  const caveatPattern =
    /closes at 19:00|^12 hours left|^You need a verified ID|^Not refundable after 12:10 today/;
  await seedFleet(backend, {fleet: {...FLEET, hours, requiresId: true}});
  await launchApp(backend, {userId: 'organizer'});
  await chooseDate(0);

  await pressButton('Review booking');
  expect(await screen.findAllByText(caveatPattern)).toHaveLength(4);

  await pressPayButton();
  await screen.findByText('Confirmed');
  expect(screen.getAllByText(caveatPattern)).toHaveLength(4);
});

describe('after a decline', () => {
  const DECLINE_TEXT = 'The card was declined. Insufficient funds.';

  beforeEach(async () => {
    await seedCard(backend, 'organizer', TEST_CARDS.insufficientFunds);
    await startBookingForTomorrow();
    await pressButton('Review booking');
    await pressPayButton();
    await screen.findByText(DECLINE_TEXT);
  });

  it('clears the decline when the card changes', async () => {
    expect(
      screen.getByRole('button', {name: 'Use another card'}),
    ).toBeOnTheScreen();

    await seedCard(backend, 'organizer', TEST_CARDS.mastercard);

    await waitFor(() =>
      expect(screen.queryByText(DECLINE_TEXT)).not.toBeOnTheScreen(),
    );
  });

  it('books with the next card', async () => {
    await seedCard(backend, 'organizer', TEST_CARDS.mastercard);

    await pressPayButton();

    await screen.findByText('Confirmed');
    expect(await readMoneyState(backend)).toMatchObject({charges: [2500]});
  });
});

describe('after a lost reply and a restart', () => {
  beforeEach(async () => {
    const device = await startBookingForTomorrow();
    await pressButton('Review booking');
    await screen.findByRole('button', {name: /Book and pay/, disabled: false});
    device.network.setMode('losing_replies');
    await pressPayButton();
    await screen.findByText(UNKNOWN_OUTCOME_TEXT);
    device.network.setMode('online');
    await restartApp(backend, device);
  });

  it('opens the first booking when the rider reviews the same trip again', async () => {
    await chooseDate();

    await pressButton('Review booking');

    await screen.findByRole('button', {name: 'Cancel booking'});
    expect(await readMoneyState(backend)).toMatchObject({charges: [2500]});
  });

  it('creates a new booking after the rider has cancelled the first', async () => {
    await pressTab('Trips');
    await pressButton(/all day/);
    await pressButton('Cancel booking');
    await pressButton('Yes, cancel it');
    await waitFor(() =>
      expect(screen.queryByText('Keep booking')).not.toBeOnTheScreen(),
    );
    await pressButton('Back');
    await chooseDate();
    await pressButton('Review booking');

    await pressPayButton();

    await screen.findByRole('button', {name: 'Cancel booking'});
    expect(await readMoneyState(backend)).toMatchObject({
      charges: [2500, 2500],
    });
  });
});

it('offers no form at a fleet without booking prices', async () => {
  await seedFleet(backend, {fleet: FLEET, pricing: {fullDayCents: null}});
  await launchApp(backend, {userId: 'organizer'});
  await pressTab('Trips');
  await pressTab('Bookings');

  await pressButton('Book a bike');

  expect(await screen.findByText(/isn’t taking bookings/)).toBeOnTheScreen();
  expect(screen.queryByText('Review booking')).not.toBeOnTheScreen();
});

it('defaults to the nearest fleet that has booking prices and needs no missing ID', async () => {
  await seedFleet(backend, {fleet: {...FLEET, requiresId: true}});
  await seedFleet(backend, {
    fleet: {id: 'fleet-2', name: 'Casual Fleet'},
    pricing: {fullDayCents: null},
  });
  for (const [name, distanceMeters] of [
    ['Far', 1500],
    ['Near', 800],
  ] as const) {
    const boundary = createRectangle(getPositionEast(distanceMeters), 200);
    await seedFleet(backend, {fleet: {id: name, name, boundary}});
  }

  await startBookingForTomorrow();

  expect(screen.getByRole('button', {name: 'Near'})).toBeSelected();
});

it("defaults to the fleet nearest the rider, not the map's centre", async () => {
  const position = getPositionEast(4000);
  await seedFleet(backend, {
    fleet: {
      id: 'fleet-2',
      name: 'Uptown Fleet',
      boundary: createRectangle(position, 200),
    },
  });
  const device = await launchApp(backend, {userId: 'organizer'});
  await screen.findByRole('button', {name: /^Test Fleet/});
  device.location.setPosition(position);

  await chooseDate();

  expect(screen.getByRole('button', {name: 'Uptown Fleet'})).toBeSelected();
});

it('selects a fleet of another city from All fleets', async () => {
  const boundary = createRectangle(getPositionEast(500_000), 200);
  await seedFleet(backend, {
    fleet: {id: 'fleet-2', name: 'Distant Fleet', boundary},
  });
  await startBookingForTomorrow();

  await pressButton('All fleets');
  await pressButton(/^Distant Fleet/);

  expect(
    await screen.findByRole('button', {name: 'Distant Fleet', selected: true}),
  ).toBeOnTheScreen();
  expect(await screen.findByText('Review booking')).toBeOnTheScreen();
});

it('opens Trips on History when there are no bookings', async () => {
  await launchApp(backend, {userId: 'organizer'});

  await pressTab('Trips');

  expect(
    await screen.findByRole('tab', {name: 'History', selected: true}),
  ).toBeOnTheScreen();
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

it('books after 3-D Secure', async () => {
  await seedCard(backend, 'organizer', TEST_CARDS.threeDSecure);
  await startBookingForTomorrow();
  await pressButton('Review booking');
  await pressPayButton();

  await pressButton('Confirm payment');

  await screen.findByText('Confirmed');
  expect(await readMoneyState(backend)).toMatchObject({charges: [2500]});
});
