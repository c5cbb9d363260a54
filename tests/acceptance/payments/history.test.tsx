import {screen} from '@testing-library/react-native';
import type {Receipt} from '../../../domain/schemas/receipt';
import {MINUTE_MS} from '../../../domain/time';
import {
  getLedgerRef,
  getReceiptRef,
} from '../../../functions/src/data/payments';
import {getRideRef} from '../../../functions/src/data/rides';
import {settleRide} from '../../../functions/src/rides/settleRide';
import {pressButton} from '../../support/app/app';
import {unlockBike} from '../../support/app/rideScreens';
import {expectText, launchAppAtTabs} from '../../support/app/walletScreens';
import {buildLedgerEntry, buildReceipt} from '../../support/builders/payment';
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

it('opens the map from "Find a bike" in an empty History', async () => {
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

it('shows the top-up of a minimum charge as added to the wallet', async () => {
  await getReceiptRef(backend.firestore, 'ride-1').set(
    buildReceipt({
      totalCents: 20,
      walletCents: -30,
      cardCents: 50,
      topUpCents: 30,
    }),
  );

  await launchAppAtTabs(backend, 'Trips', 'History');

  await expectText(/04217 Card \$0\.50 · Added to wallet \$0\.30$/);
});

describe('with receipts of two months', () => {
  function seedReceipt(
    id: string,
    start: string,
    end: string,
    overrides: Partial<Receipt> = {},
  ) {
    const trip = {
      ...buildReceipt().trip,
      timezone: 'America/Los_Angeles',
      bikeCode: overrides.rideId === null ? null : '04217',
      startedAt: Date.parse(`${start}-07:00`),
      endedAt: Date.parse(`${end}-07:00`),
    };
    return getReceiptRef(backend.firestore, id).set(
      buildReceipt({id, trip, createdAt: trip.endedAt, ...overrides}),
    );
  }

  beforeEach(() =>
    Promise.all([
      seedReceipt('ride-1', '2027-04-30T22:00', '2027-04-30T23:30'),
      seedReceipt('ride-2', '2027-05-03T08:00', '2027-05-03T08:10'),
      seedReceipt('booking-1', '2027-06-05T00:00', '2027-06-08T00:00', {
        rideId: null,
        createdAt: Date.parse('2027-05-04T18:00Z'),
      }),
    ]),
  );

  it('lists durations and booking dates under month headers', async () => {
    await launchAppAtTabs(backend, 'Trips', 'History');

    const elements = await screen.findAllByText(/2027/);

    expect(
      elements.map(({props}) => props.children.replaceAll('\u00A0', ' ')),
    ).toEqual([
      'May 2027',
      '5 Jun 2027 – 7 Jun 2027\nBooking · E-bike\nBilled on 4 May 2027',
      '3 May 2027, 08:00 · 10 min\nRide · E-bike 04217',
      'April 2027',
      '30 Apr 2027, 22:00 · 1 h 30 min\nRide · E-bike 04217',
    ]);
  });

  it('emails the rows under one header as a statement', async () => {
    await launchAppAtTabs(backend, 'Trips', 'History');

    await pressButton('Email this month, May 2027');

    const {attachments} = await waitForMail(
      backend,
      'rider@example.com',
      /May 2027/,
    );
    expect(
      attachments?.[0].content.toString().match(/2027-\d\d-\d\d,\w+/g),
    ).toEqual(['2027-05-03,Ride', '2027-05-04,Booking']);
  });

  it('dates a ledger entry of release 1.0.0 like its ride', async () => {
    await getLedgerRef(backend.firestore, 'rider')
      .doc('entry-1')
      .set(buildLedgerEntry({trip: null, createdAt: Date.parse('2027-05-02')}));

    await launchAppAtTabs(backend, 'Wallet');

    await expectText(/30 Apr 2027 · Visa/);
  });
});
