import type {Ride} from '../../../domain/schemas/ride';
import {SECOND_MS} from '../../../domain/time';
import {getUserCouponsRef} from '../../../functions/src/data/payments';
import {reconcileRides} from '../../../functions/src/rides/reconcileRides';
import {buildBike} from '../../support/builders/fleet';
import {seedCoupon} from '../../support/server/payments';
import {expectRefusal} from '../../support/server/refusals';
import {
  loadRide,
  requestRide,
  sendCommand,
  startActiveRide,
  submitEvent,
} from '../../support/server/rides';
import {
  collectChargedCents,
  getDefaultLock,
  loadDefaultBike,
  loadMailSubjects,
  operateOverBluetooth,
  reconcileAtMinute,
  SECOND_BIKE,
  seedRideScenario,
  setMinute,
} from '../../support/server/rideScenario';
import {setUpServer} from '../../support/server/server';
import {readReceipt} from '../../support/server/settlement';

const server = setUpServer();

const CANCELLATION = {kind: 'cancellation', reportedAt: null} as const;

beforeEach(() => seedRideScenario(server));

describe('a lock that does not open', () => {
  let ride: Ride;

  beforeEach(async () => {
    await seedCoupon(server, 'rider', {});
    getDefaultLock(server).configure({fault: 'will_not_open'});
    ride = await startActiveRide(server);
  });

  it('fails the ride with lock_did_not_open', () => {
    expect(ride).toMatchObject({
      state: 'failed',
      failureReason: 'lock_did_not_open',
    });
  });

  it('charges neither a coupon nor the card', async () => {
    const coupons = await getUserCouponsRef(server.firestore, 'rider').get();

    expect(coupons.docs[0]?.data().state).toBe('saved');
    expect(await collectChargedCents(server)).toEqual([]);
  });

  it('allows a start on another bike 5 seconds later', async () => {
    server.clock.advanceTime(5 * SECOND_MS);

    const secondRide = await startActiveRide(server, 'rider', SECOND_BIKE);

    expect(secondRide.state).toBe('active');
  });

  it("sets the bike's lastFault", async () => {
    expect(await loadDefaultBike(server)).toMatchObject({
      status: 'available',
      lastFault: {category: 'lock'},
    });
  });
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

it('keeps the next ride open when the lock of a cancelled ride replies late', async () => {
  const {ride} = await requestRide(server);
  getDefaultLock(server).configure({fault: 'unreachable'});
  await submitEvent(server, ride, CANCELLATION);
  await startActiveRide(server, 'rider', SECOND_BIKE);

  getDefaultLock(server).configure({fault: null});
  setMinute(server, 1);
  await reconcileRides(server.dependencies);

  await expectRefusal(requestRide(server), 'ride_in_progress');
});

it('ignores the cancellation of a ride that its rider has paused', async () => {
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

it('does not accept lock_did_not_open without a signed refusal', async () => {
  const event = {...CANCELLATION, reason: 'lock_did_not_open'};

  const {ride} = await submitEvent(
    server,
    (await requestRide(server)).ride,
    event,
  );

  expect(ride.failureReason).toBe('cancelled');
});

describe('a cancellation while the lock is unreachable', () => {
  beforeEach(() => getDefaultLock(server).configure({fault: 'unreachable'}));

  it('releases the bike with a Bluetooth acknowledgement', async () => {
    const session = await requestRide(server);

    await submitEvent(
      server,
      session.ride,
      operateOverBluetooth(server, session, 'cancel'),
    );

    expect(await loadDefaultBike(server)).toEqual(buildBike());
  });

  it('mails the operator once without a Bluetooth acknowledgement', async () => {
    await submitEvent(server, (await requestRide(server)).ride, CANCELLATION);

    await reconcileAtMinute(server, 10);
    await reconcileAtMinute(server, 60);

    expect(await loadMailSubjects(server)).toEqual([
      'Bike 04217: Lock unreachable',
    ]);
  });

  it('is retried every 6 hours after 30 days', async () => {
    const {ride} = await requestRide(server);
    await submitEvent(server, ride, CANCELLATION);

    await reconcileAtMinute(server, 30 * 1440);

    expect((await loadRide(server, ride.id)).reconcileAt).toBe(
      Date.parse('2027-06-09T14:00:00Z'),
    );
  });
});

describe('a cancellation whose lock had opened', () => {
  async function cancelOpenedRide() {
    return (
      await submitEvent(server, await startActiveRide(server), CANCELLATION)
    ).ride;
  }

  it('closes the lock each time, and is free twice in 30 days', async () => {
    const results = [];
    for (const minute of [0, 1, 2, 30 * 1440]) {
      setMinute(server, minute);
      results.push([
        (await cancelOpenedRide()).totalCents,
        getDefaultLock(server).getState(),
      ]);
    }

    expect(results).toEqual([
      [0, 'idle'],
      [0, 'idle'],
      [100, 'idle'],
      [0, 'idle'],
    ]);
  });

  it('closes the lock when the gateway loses every reply', async () => {
    const {ride} = await requestRide(server);
    getDefaultLock(server).configure({fault: 'lost_reply'});
    await expectRefusal(
      sendCommand(server, ride, 'unlock'),
      'lock_unreachable',
    );

    await submitEvent(server, ride, CANCELLATION);

    expect(getDefaultLock(server).getState()).toBe('idle');
  });

  it('uses the allowance when the phone syncs only the cancel acknowledgement', async () => {
    const session = await requestRide(server);
    operateOverBluetooth(server, session, 'unlock');
    setMinute(server, 4);
    const event = operateOverBluetooth(server, session, 'cancel');

    const {ride} = await submitEvent(server, session.ride, event);

    expect(ride).toMatchObject({state: 'failed', reportAllowance: 'used'});
  });

  it('leaves the ride active when the lock is in motion', async () => {
    getDefaultLock(server).configure({motion: 'moving'});

    expect((await cancelOpenedRide()).state).toBe('active');
  });

  it('refunds a ride that the server settled before the phone synced', async () => {
    const ride = await startActiveRide(server);
    getDefaultLock(server).configure({motion: 'parked'});
    await reconcileAtMinute(server, 2 * 1440);
    await collectChargedCents(server);

    await submitEvent(server, ride, CANCELLATION);

    expect((await readReceipt(server, ride.id)).refunds).toMatchObject([
      {cardCents: 1000},
    ]);
  });

  describe('and is unreachable', () => {
    async function cancelUnreachableRide() {
      const session = await requestRide(server);
      operateOverBluetooth(server, session, 'unlock');
      getDefaultLock(server).configure({fault: 'unreachable'});
      await submitEvent(server, session.ride, CANCELLATION);
      getDefaultLock(server).configure({fault: null});
      return session;
    }

    it.each([
      ['ridden', 'open'],
      ['no_sensor', 'open'],
      ['parked', 'idle'],
    ] as const)(
      'leaves a %s lock %s at the next read',
      async (motion, expected) => {
        await cancelUnreachableRide();
        getDefaultLock(server).configure({motion});

        await reconcileAtMinute(server, 10);

        expect(getDefaultLock(server).getState()).toBe(expected);
        expect(await collectChargedCents(server)).toEqual([]);
      },
    );

    it('bills the log when the rider later ends over Bluetooth', async () => {
      const session = await cancelUnreachableRide();
      await reconcileAtMinute(server, 5);
      setMinute(server, 10);
      operateOverBluetooth(server, session, 'end');

      await reconcileAtMinute(server, 15);

      expect(await collectChargedCents(server)).toEqual([400]);
    });

    it('bills the log beyond the allowance', async () => {
      await cancelOpenedRide();
      await cancelOpenedRide();
      await cancelUnreachableRide();
      getDefaultLock(server).configure({motion: 'parked'});

      await reconcileAtMinute(server, 10);

      expect(await collectChargedCents(server)).toEqual([400]);
    });
  });
});
