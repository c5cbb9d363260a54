import {
  getOperatorRef,
  getPricingRef,
} from '../../../functions/src/data/fleets';
import {getLocationSharesRef} from '../../../functions/src/data/rides';
import {eraseRides} from '../../../functions/src/rides/eraseRides';
import {createLocationShare} from '../../../functions/src/rides/locationShares/createLocationShare';
import {
  expectMoneyInvariants,
  finishPendingPayments,
  seedCard,
  seedCoupon,
  seedWalletCredit,
  TEST_CARDS,
} from '../../support/server/payments';
import {expectRefusal} from '../../support/server/refusals';
import {
  endRide,
  loadRide,
  requestRide,
  sendCommand,
  startActiveRide,
  submitEvent,
} from '../../support/server/rides';
import {
  collectChargedCents,
  getDefaultLock,
  operateOverBluetooth,
  seedRideScenario,
  setMinute,
} from '../../support/server/rideScenario';
import {seedFleet, seedUser} from '../../support/server/seed';
import {setUpServer} from '../../support/server/server';
import {readReceipt} from '../../support/server/settlement';

const server = setUpServer();

beforeEach(() => seedRideScenario(server));

async function completeTenMinuteRide() {
  const ride = await startActiveRide(server);
  setMinute(server, 10);
  return endRide(server, ride);
}

it('caps a 90-minute ride with 10 minutes paused from 2,500 to 1,500', async () => {
  const ride = await startActiveRide(server);
  setMinute(server, 30);
  await sendCommand(server, ride, 'pause');
  setMinute(server, 40);
  await sendCommand(server, ride, 'resume');
  setMinute(server, 90);

  const endedRide = await endRide(server, ride);

  expect(endedRide).toMatchObject({pausedSeconds: 600, totalCents: 1500});
  expect((await readReceipt(server, ride.id)).lines).toMatchObject([
    {kind: 'unlock_fee', cents: 100},
    {kind: 'ride_time', cents: 2400},
    {kind: 'daily_cap', cents: -1000},
  ]);
});

it('applies the coupon, then tax, then the wallet, then the card', async () => {
  await seedFleet(server, {operator: {taxRatePct: 8.875}});
  await seedCoupon(server, 'rider', {amountOffCents: 100, percentOff: null});
  await seedWalletCredit(server, 'rider', 200);

  const ride = await completeTenMinuteRide();

  expect(ride.totalCents).toBe(327);
  expect(await collectChargedCents(server)).toEqual([127]);
  await expectMoneyInvariants(server);
});

it('bills the pricing and tax of the start when they change during the ride', async () => {
  const ride = await startActiveRide(server);
  const {firestore} = server;
  await getPricingRef(firestore, 'fleet-1', 'ebike').update({
    perMinuteCents: 99,
  });
  await getOperatorRef(firestore, 'operator-1').update({taxRatePct: 20});
  setMinute(server, 10);

  expect((await endRide(server, ride)).totalCents).toBe(400);
});

it('applies a coupon that was valid at endedAt and has expired by the sync', async () => {
  await seedCoupon(server, 'rider', {
    amountOffCents: 100,
    percentOff: null,
    validUntil: Date.parse('2027-05-10T09:00:00Z'),
  });
  const session = await requestRide(server);
  await sendCommand(server, session.ride, 'unlock');
  setMinute(server, 10);
  const endEvent = operateOverBluetooth(server, session, 'end');
  setMinute(server, 180);

  const {ride} = await submitEvent(server, session.ride, endEvent);

  expect(ride.totalCents).toBe(300);
});

it('ends the ride when the card is declined, and blocks the next start', async () => {
  await seedCard(server, 'rider', TEST_CARDS.insufficientFunds);

  const ride = await completeTenMinuteRide();
  await finishPendingPayments(server);

  expect(ride.state).toBe('ended');
  await expectRefusal(requestRide(server), 'balance_outstanding');
});

it('notifies the rider with the total and a link to the receipt', async () => {
  const ride = await completeTenMinuteRide();

  const {docs} = await server.firestore
    .collection('users/rider/notifications')
    .get();

  expect(docs.map(notification => notification.data())).toMatchObject([
    {
      body: 'Test Fleet, bike 04217: $4.00.',
      target: {kind: 'receipt', id: ride.id},
    },
  ]);
});

it('ends the location shares of the ride', async () => {
  await seedUser(server, {id: 'viewer'});
  const ride = await startActiveRide(server);
  await createLocationShare(server.dependencies, 'rider', {
    requestId: 'request-1',
    rideId: ride.id,
    email: 'viewer@example.com',
  });

  await endRide(server, ride);

  const {docs} = await getLocationSharesRef(server.firestore).get();
  expect(docs.map(share => share.data().active)).toEqual([false]);
});

it('keeps the bill and removes the positions when the account is erased', async () => {
  const ride = await completeTenMinuteRide();

  await eraseRides(server.dependencies, 'rider');

  expect(await loadRide(server, ride.id)).toMatchObject({
    totalCents: 400,
    startPosition: null,
    endPosition: null,
  });
});

it("bills 400 when the lock's clock is corrected from the year 2000 during the ride", async () => {
  const lock = getDefaultLock(server);
  lock.configure({
    clockOffsetMs: Date.parse('2000-01-01') - server.clock.getCurrentTimeMs(),
  });
  const ride = await startActiveRide(server);
  lock.configure({clockOffsetMs: 0});
  setMinute(server, 10);

  expect((await endRide(server, ride)).totalCents).toBe(400);
});

it('bills the durationMs of the simulator route advance-ride-time', async () => {
  const ride = await startActiveRide(server);

  await fetch(
    `${server.addresses.lockGatewayUrl}/simulator/advance-ride-time`,
    {
      method: 'POST',
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify({durationMs: 600_000}),
    },
  );

  expect((await endRide(server, ride)).totalCents).toBe(400);
});
