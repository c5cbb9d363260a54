import {screen} from '@testing-library/react-native';
import {MINUTE_MS} from '../../../domain/time';
import {getRideRef} from '../../../functions/src/data/rides';
import {settleRide} from '../../../functions/src/rides/settleRide';
import {pressButton} from '../../support/app/app';
import {unlockBike} from '../../support/app/rideScreens';
import {expectText, launchAppAtTabs} from '../../support/app/walletScreens';
import {buildRide, RIDE_STARTED_AT} from '../../support/builders/ride';
import {setUpBackend} from '../../support/server/backend';
import {waitForMail} from '../../support/server/inbox';
import {submitOperatorAction} from '../../support/server/operatorPage';
import {reconcilePaymentsAfter} from '../../support/server/payments';
import {seedRiderWithCard} from '../../support/server/rideScenario';
import {seedFleet} from '../../support/server/seed';
import {
  settleAndChargeOrder,
  settleOrder,
} from '../../support/server/settlement';

const backend = setUpBackend();

beforeEach(() => seedRiderWithCard(backend, 'rider'));

it('shows a new rider an empty History whose "Find a bike" button opens the map', async () => {
  await launchAppAtTabs(backend, 'Trips', 'History');
  await expectText('No rides yet');

  await pressButton('Find a bike');

  expect(
    await screen.findByRole('tab', {name: 'Map', selected: true}),
  ).toBeOnTheScreen();
});

it('emails a receipt on request', async () => {
  await settleAndChargeOrder(backend);
  await launchAppAtTabs(backend, 'Wallet');
  await pressButton(/Test Fleet/);

  await pressButton('Email receipt');

  const mail = await waitForMail(backend, 'rider@example.com', /Your receipt/);
  expect(mail.text).toContain('Total: $4.00');
});

it('shows a refund of an older ride while History is open', async () => {
  await settleAndChargeOrder(backend, {receiptId: 'ride-1'});
  await settleAndChargeOrder(backend, {
    receiptId: 'ride-2',
    subtotalCents: 700,
  });
  await launchAppAtTabs(backend, 'Trips', 'History');
  await expectText('$4.00');
  backend.clock.advanceTime(1000);

  await submitOperatorAction(backend, 'refunds/refundInPart', {
    requestId: 'request-1',
    receiptId: 'ride-1',
    amount: '1.50',
  });
  await pressButton(/Partly refunded/);

  expect(
    await screen.findByRole('listitem', {name: /Refund to/}),
  ).toHaveTextContent('Refund to Visa •••• 4242−$1.50');
});

it('shows Declined when the pending charge of an older ride is declined', async () => {
  backend.cardProcessor.setFault({operation: 'charge', kind: 'unavailable'});
  await settleOrder(backend);
  backend.clock.advanceTime(1000);
  await settleOrder(backend, {receiptId: 'ride-2', subtotalCents: 0});
  await launchAppAtTabs(backend, 'Trips', 'History');
  await expectText('Processing');

  backend.cardProcessor.setFault({operation: 'charge', kind: 'decline'});
  await reconcilePaymentsAfter(backend, MINUTE_MS);

  await expectText('Declined');
});

it('shows an unsettled ride, and its receipt once it is settled', async () => {
  const ride = buildRide({
    state: 'ending',
    endedAt: RIDE_STARTED_AT + 10 * MINUTE_MS,
  });
  const rideRef = getRideRef(backend.firestore, ride.id);
  await rideRef.set(ride);
  await launchAppAtTabs(backend, 'Trips', 'History');
  await pressButton(/Preparing your receipt/);
  await expectText(/The meter has stopped/);

  await settleRide(backend.dependencies, ride);

  await expectText('10 min × $0.30');
});

it.each([
  [{state: 'failed', startedAt: null}, /didn’t start, so you weren’t charged/],
  [
    {
      state: 'ending',
      endedAt: RIDE_STARTED_AT + MINUTE_MS,
      bookingId: 'booking-1',
      payerUserId: 'organizer',
    },
    /its organizer pays/,
  ],
] as const)(
  'shows "Nothing to pay" for a ride with %j',
  async (fields, expectedText) => {
    await getRideRef(backend.firestore, 'ride-1').set(buildRide(fields));
    const device = await launchAppAtTabs(backend, 'Trips');

    device.links.openUrl('anyspoke://receipt/ride-1');

    await expectText(expectedText);
  },
);

it('shows the cost of a ride that ended offline, and its receipt after reconnecting', async () => {
  await seedFleet(backend);
  const device = await launchAppAtTabs(backend);
  await unlockBike();
  device.network.setMode('offline');
  await pressButton('End ride');
  await pressButton('Lock and end ride');
  await pressButton('Lock via Bluetooth');
  await pressButton('Skip');
  await expectText(/Your receipt follows once your phone reaches us/);
  await expectText('$1.00');

  device.network.setMode('online');

  await expectText('Paid');
});
