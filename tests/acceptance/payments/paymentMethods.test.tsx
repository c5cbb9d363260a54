import {screen, waitFor} from '@testing-library/react-native';
import {formatInstant} from '../../../domain/localization/format';
import {DEFAULT_LOCALE} from '../../../domain/localization/locale';
import {loadUser} from '../../../functions/src/data/users';
import {fillField, pressButton, pressControl} from '../../support/app/app';
import {
  enterCard,
  expectText,
  launchAppAtTabs,
} from '../../support/app/walletScreens';
import {getFleetDate, NOON_TIMEZONE} from '../../support/builders/bookingDates';
import {setUpBackend} from '../../support/server/backend';
import {
  seedCard,
  setProcessorFault,
  TEST_CARDS,
} from '../../support/server/payments';
import {startActiveRide} from '../../support/server/rides';
import {seedFleet, seedUser} from '../../support/server/seed';

const backend = setUpBackend();

beforeEach(() => seedUser(backend));

async function openAddPaymentMethod() {
  const device = await launchAppAtTabs(backend, 'Wallet');
  await pressButton('Add payment method');
  return device;
}

it('names the card processor', async () => {
  await openAddPaymentMethod();

  await expectText(/processed by Sandbox Payments/);
});

it('returns to Wallet with the card after adding it', async () => {
  await openAddPaymentMethod();

  await enterCard(TEST_CARDS.visa);

  await expectText('Visa •••• 4242');
  await expectText('Wallet balance');
});

it('returns to the Bike Sheet, ready to start, after adding a card', async () => {
  await seedFleet(backend);
  await launchAppAtTabs(backend);
  await pressButton(/E-bike 04217/);
  await pressButton('Add payment and ride');

  await enterCard(TEST_CARDS.visa);

  expect(
    await screen.findByRole('button', {name: 'Start ride', disabled: false}),
  ).toBeOnTheScreen();
});

it('returns to the booking, ready to pay, after adding a card', async () => {
  await seedFleet(backend, {fleet: {timezone: NOON_TIMEZONE}});
  await launchAppAtTabs(backend, 'Trips', 'Bookings');
  await expectText('No bookings yet');
  await pressButton('Book a bike');
  await pressButton(
    formatInstant(DEFAULT_LOCALE, Date.parse(getFleetDate(0)), 'day', 'UTC'),
  );
  await pressButton('Review booking');
  await pressButton('Add payment method');

  await enterCard(TEST_CARDS.visa);

  expect(
    await screen.findByRole('button', {
      name: 'Book and pay $25.00',
      disabled: false,
    }),
  ).toBeOnTheScreen();
});

it('shows why a card was declined', async () => {
  await openAddPaymentMethod();

  await enterCard(TEST_CARDS.reportedLost);

  await expectText('The card was declined. It was reported lost.');
});

it('saves the card without retyping after the processor’s reply is lost', async () => {
  await setProcessorFault(backend, {
    operation: 'save',
    kind: 'lost_reply',
    count: 1,
  });
  await openAddPaymentMethod();
  await enterCard(TEST_CARDS.visa);

  await pressButton('Try again');

  await expectText('Visa •••• 4242');
});

it('shows the card when the reply to Add card is lost', async () => {
  const device = await openAddPaymentMethod();
  await pressButton(/Credit or debit card/);
  await fillField('Card number', TEST_CARDS.visa);
  device.network.setMode('losing_replies');

  await pressButton('Save card');

  await expectText('Visa •••• 4242');
  expect(screen.queryByText('Card not added')).not.toBeOnTheScreen();
});

it('adds Apple Pay', async () => {
  await openAddPaymentMethod();

  await pressButton(/Apple Pay/);

  await expectText('Apple Pay •••• 4242');
});

it('changes the default method', async () => {
  const visaId = await seedCard(backend, 'rider');
  await seedCard(backend, 'rider', TEST_CARDS.mastercard);
  await launchAppAtTabs(backend, 'Wallet');
  await pressButton(/Payment methods/);

  await pressControl('radio', /Visa/);

  await waitFor(async () =>
    expect(
      (await loadUser(backend.firestore, 'rider')).defaultPaymentMethodId,
    ).toBe(visaId),
  );
});

it('removes a method after a confirmation', async () => {
  await seedCard(backend, 'rider');
  await launchAppAtTabs(backend, 'Wallet');
  await pressButton(/Payment methods/);

  await pressButton('Remove Visa •••• 4242');
  await pressButton('Remove');

  await expectText('No payment method yet');
});

it('refuses to remove the last method during a ride', async () => {
  await seedFleet(backend);
  await seedCard(backend, 'rider');
  await startActiveRide(backend);
  await launchAppAtTabs(backend, 'Wallet');
  await pressButton(/Payment methods/);

  await pressButton('Remove Visa •••• 4242');

  await expectText('Your ride needs this card');
});
