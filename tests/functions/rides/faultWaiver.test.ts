import type {EndDetails, Ride} from '../../../domain/schemas/ride';
import {getUserCouponsRef} from '../../../functions/src/data/payments';
import {getProblemReportsRef} from '../../../functions/src/data/support';
import {applyAdjustment} from '../../../functions/src/payments/applyAdjustment';
import {reconcileRides} from '../../../functions/src/rides/reconcileRides';
import {
  expectMoneyInvariants,
  finishPendingPayments,
  seedCoupon,
  seedWalletCredit,
} from '../../support/server/payments';
import {expectRefusal} from '../../support/server/refusals';
import {
  endRide,
  loadRide,
  requestRide,
  startActiveRide,
  submitEvent,
} from '../../support/server/rides';
import {
  collectChargedCents,
  getPositionEast,
  loadDefaultBike,
  operateOverBluetooth,
  seedRiderWithCard,
  seedRideScenario,
  setMinute,
} from '../../support/server/rideScenario';
import {seedFleet} from '../../support/server/seed';
import {setUpServer} from '../../support/server/server';
import {readReceipt} from '../../support/server/settlement';

const server = setUpServer();

beforeEach(() =>
  seedRideScenario(server, {pricing: {faultWaiverSeconds: 180}}),
);

function reportFault(ride: Ride) {
  return submitEvent(server, ride, {kind: 'fault_report', category: 'brakes'});
}

async function endRideWithWaiver(
  ride: Ride,
  endDetails: Partial<EndDetails> = {},
) {
  await reportFault(ride);
  return endRide(server, ride, {expectsFaultWaiver: true, ...endDetails});
}

async function completeWaivedRide(minute: number) {
  setMinute(server, minute);
  return endRideWithWaiver(await startActiveRide(server));
}

it('waives the whole bill outside parking, without using a coupon or credit', async () => {
  await seedCoupon(server, 'rider', {amountOffCents: 100});
  await seedWalletCredit(server, 'rider', 500);
  const ride = await startActiveRide(server);
  setMinute(server, 3);

  await endRideWithWaiver(ride, {
    position: getPositionEast(150),
  });

  const coupons = await getUserCouponsRef(server.firestore, 'rider').get();
  expect(await readReceipt(server, ride.id)).toMatchObject({
    lines: [
      {kind: 'unlock_fee', cents: 100},
      {kind: 'ride_time', cents: 90},
      {kind: 'fault_waiver', cents: -190},
    ],
    totalCents: 0,
    walletCents: 0,
  });
  expect(coupons.docs.map(coupon => coupon.data().state)).toEqual(['saved']);
  expect(await collectChargedCents(server)).toEqual([]);
});

it('files one problem report, also when the event is repeated', async () => {
  const ride = await completeWaivedRide(0);

  await reportFault(ride);

  const {docs} = await getProblemReportsRef(server.firestore).get();
  expect(docs.map(report => report.data())).toMatchObject([
    {rideId: ride.id, bikeCode: '04217', category: 'brakes'},
  ]);
});

it('refuses a fault report for the ride of another user', async () => {
  const ride = await startActiveRide(server);

  await expectRefusal(
    reportFault({...ride, userId: 'other'}),
    'ride_not_found',
  );
});

it('keeps the ride open instead of charging when the end would be too late', async () => {
  const ride = await startActiveRide(server);
  setMinute(server, 5);

  await expectRefusal(endRideWithWaiver(ride), 'fault_waiver_unavailable');

  expect((await loadRide(server, ride.id)).state).toBe('active');
});

it('bills a Bluetooth end that claims a waiver that was never offered', async () => {
  await seedFleet(server);
  const session = await requestRide(server);
  await reportFault(session.ride);
  operateOverBluetooth(server, session, 'unlock');
  setMinute(server, 2);

  await submitEvent(
    server,
    session.ride,
    operateOverBluetooth(server, session, 'end', {expectsFaultWaiver: true}),
  );

  expect(await collectChargedCents(server)).toEqual([160]);
});

it.each([
  ['rider', 'available'],
  ['other', 'maintenance'],
])(
  'after a second waiver by %s, sets the bike status to %s',
  async (userId, status) => {
    await seedRiderWithCard(server, 'other');
    await completeWaivedRide(0);
    setMinute(server, 1);

    await endRideWithWaiver(await startActiveRide(server, userId));

    expect(await loadDefaultBike(server)).toMatchObject({
      status,
      lastFault: {
        category: 'brakes',
        reportedAt: Date.parse('2027-05-10T08:01:00Z'),
      },
    });
  },
);

it('charges a ride that continues after a fault report', async () => {
  const ride = await startActiveRide(server);
  await reportFault(ride);
  setMinute(server, 10);

  expect(await endRide(server, ride)).toMatchObject({totalCents: 400});
});

it('bills an ordinary short ride in the request that ends it', async () => {
  const ride = await startActiveRide(server);
  setMinute(server, 1);

  expect(await endRide(server, ride)).toMatchObject({
    state: 'ended',
    totalCents: 130,
  });
});

it('needs faultWaiverSeconds in the pricing', async () => {
  await seedFleet(server);

  await expectRefusal(completeWaivedRide(0), 'fault_waiver_unavailable');
});

describe('daily limit', () => {
  it.each([
    [1439, null],
    [1440, 'offered'],
  ])(
    'after two waivers, a ride at minute %i has faultWaiver %s',
    async (minute, expected) => {
      await completeWaivedRide(0);
      await completeWaivedRide(1);
      setMinute(server, minute);

      expect((await startActiveRide(server)).faultWaiver).toBe(expected);
    },
  );

  it('grants no third waiver to an earlier ride that the phone ended as usual', async () => {
    const paidRide = await endRide(server, await startActiveRide(server));
    await completeWaivedRide(1);
    await completeWaivedRide(2);

    expect((await reportFault(paidRide)).ride).toMatchObject({
      faultWaiver: null,
      totalCents: 100,
    });
  });
});

describe("when the lock's log is read before the phone syncs", () => {
  async function endRideOffline(endDetails: Partial<EndDetails> = {}) {
    const session = await requestRide(server);
    operateOverBluetooth(server, session, 'unlock');
    setMinute(server, 2);
    const endEvent = operateOverBluetooth(server, session, 'end', endDetails);
    setMinute(server, 10);
    await reconcileRides(server.dependencies);
    return {ride: session.ride, endEvent};
  }

  it('refunds a fee that synced between the settlement and the report', async () => {
    const {ride, endEvent} = await endRideOffline({
      position: getPositionEast(150),
      confirmedFeeCents: 500,
    });
    await submitEvent(server, ride, endEvent);
    expect(await collectChargedCents(server)).toContain(500);

    await reportFault(ride);
    const {docs} = await server.firestore.collection('adjustments').get();
    for (const {id} of docs) {
      await applyAdjustment(server.dependencies, id);
    }

    expect(await readReceipt(server, `${ride.id}-fee`)).toMatchObject({
      refunds: [{cardCents: 500}],
    });
  });

  it('bills at once, and refunds once when the report arrives later', async () => {
    const {ride} = await endRideOffline();
    expect(await collectChargedCents(server)).toEqual([160]);

    await reportFault(ride);
    await reportFault(ride);
    await finishPendingPayments(server);

    expect(await readReceipt(server, ride.id)).toMatchObject({
      lines: [{cents: 100}, {cents: 60}, {kind: 'late_fault_waiver'}],
      refunds: [{cardCents: 160, isPending: false}],
    });
    await expectMoneyInvariants(server);
  });
});
