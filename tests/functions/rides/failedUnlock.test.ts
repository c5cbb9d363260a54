import {rideReviewSection} from '../../../dev/operator/sections/rideReviews';
import {SECOND_MS} from '../../../domain/time';
import {getUserCouponsRef} from '../../../functions/src/data/payments';
import {reconcileRides} from '../../../functions/src/rides/reconcileRides';
import {buildBike} from '../../support/builders/fleet';
import {seedCoupon} from '../../support/server/payments';
import {expectRefusal} from '../../support/server/refusals';
import {
  requestRide,
  sendCommand,
  startActiveRide,
  submitEvent,
} from '../../support/server/rides';
import {
  collectChargedCents,
  getDefaultLock,
  loadDefaultBike,
  operateOverBluetooth,
  SECOND_BIKE,
  seedRideScenario,
  setMinute,
} from '../../support/server/rideScenario';
import {setUpServer} from '../../support/server/server';

const server = setUpServer();

const CANCELLATION = {kind: 'cancellation', reason: 'cancelled'} as const;

beforeEach(() => seedRideScenario(server));

it('fails a ride whose lock does not open, keeps the coupon, and starts another bike', async () => {
  await seedCoupon(server, 'rider', {});
  getDefaultLock(server).configure({fault: 'will_not_open'});

  const firstRide = await startActiveRide(server);
  server.clock.advanceTime(5 * SECOND_MS);
  const secondRide = await startActiveRide(server, 'rider', SECOND_BIKE);

  const coupons = await getUserCouponsRef(server.firestore, 'rider').get();
  expect(firstRide).toMatchObject({
    state: 'failed',
    failureReason: 'lock_did_not_open',
  });
  expect(secondRide.state).toBe('active');
  expect(coupons.docs[0]?.data().state).toBe('saved');
  expect(await collectChargedCents(server)).toEqual([]);
});

it('returns the bike to its position after a cancellation', async () => {
  const {ride} = await requestRide(server);

  await submitEvent(server, ride, CANCELLATION);

  expect(await loadDefaultBike(server)).toEqual(buildBike());
});

it('voids the unlock token of a cancelled ride', async () => {
  const session = await requestRide(server);

  await submitEvent(server, session.ride, CANCELLATION);

  expect(() => operateOverBluetooth(server, session, 'unlock')).toThrow(
    'invalid_state',
  );
});

it('keeps the bike reserved until its lock confirms that it is idle', async () => {
  const {ride} = await requestRide(server);
  getDefaultLock(server).configure({fault: 'unreachable'});
  await submitEvent(server, ride, CANCELLATION);
  expect((await loadDefaultBike(server)).status).toBe('reserved');

  getDefaultLock(server).configure({fault: null});
  setMinute(server, 1);
  await reconcileRides(server.dependencies);

  expect((await loadDefaultBike(server)).status).toBe('available');
});

it('keeps the next ride open when the lock of a cancelled ride answers late', async () => {
  const {ride} = await requestRide(server);
  getDefaultLock(server).configure({fault: 'unreachable'});
  await submitEvent(server, ride, CANCELLATION);
  await startActiveRide(server, 'rider', SECOND_BIKE);

  getDefaultLock(server).configure({fault: null});
  setMinute(server, 1);
  await reconcileRides(server.dependencies);

  await expectRefusal(requestRide(server), 'ride_in_progress');
});

it('marks a cancelled ride whose lock opened after all', async () => {
  const session = await requestRide(server);
  operateOverBluetooth(server, session, 'unlock');

  const {ride} = await submitEvent(server, session.ride, CANCELLATION);

  expect(ride).toMatchObject({
    state: 'failed',
    reviewReasons: ['opened_after_failure'],
  });
  expect((await loadDefaultBike(server)).status).toBe('reserved');
});

it('fails and marks a ride that is cancelled because the reply to its unlock was lost', async () => {
  const activeRide = await startActiveRide(server);
  setMinute(server, 1);

  const {ride} = await submitEvent(server, activeRide, CANCELLATION);

  expect(ride).toMatchObject({state: 'failed', needsReview: true});
});

it('frees the bike of a failed ride when the operator closes its lock', async () => {
  const activeRide = await startActiveRide(server);
  await submitEvent(server, activeRide, CANCELLATION);

  await rideReviewSection.actions.closeLock?.(server.dependencies, {
    rideId: activeRide.id,
  });

  expect(await loadDefaultBike(server)).toEqual(buildBike());
});

it('lets the operator bill a ride that was taken after its cancellation', async () => {
  const session = await requestRide(server);
  operateOverBluetooth(server, session, 'unlock');
  await submitEvent(server, session.ride, CANCELLATION);
  setMinute(server, 10);
  operateOverBluetooth(server, session, 'end');
  await reconcileRides(server.dependencies);
  expect(await collectChargedCents(server)).toEqual([]);

  await rideReviewSection.actions.billRide?.(server.dependencies, {
    rideId: session.ride.id,
  });

  expect(await collectChargedCents(server)).toEqual([400]);
});

it('leaves the price to the operator when an opened ride is cancelled after its token expired', async () => {
  const activeRide = await startActiveRide(server);
  setMinute(server, 40);

  const {ride} = await submitEvent(server, activeRide, CANCELLATION);

  expect(ride).toMatchObject({state: 'ending', isSettlementHeld: true});
  expect(await collectChargedCents(server)).toEqual([]);
});

it('ignores the cancellation of a ride that has been paused', async () => {
  const activeRide = await startActiveRide(server);
  await sendCommand(server, activeRide, 'pause');

  const {ride} = await submitEvent(server, activeRide, CANCELLATION);

  expect(ride.state).toBe('paused');
});

it('fails a network unlock whose token has expired', async () => {
  const {ride} = await requestRide(server);
  setMinute(server, 5);

  expect(await sendCommand(server, ride, 'unlock')).toMatchObject({
    state: 'failed',
    failureReason: 'token_expired',
  });
});
