import {
  loadRide,
  requestRide,
  sendCommand,
  startActiveRide,
} from '../../support/server/rides';
import {
  collectChargedCents,
  getDefaultLock,
  getPositionEast,
  loadDefaultBike,
  loadMailSubjects,
  operateOverBluetooth,
  reconcileAtMinute,
  seedRideScenario,
  setMinute,
} from '../../support/server/rideScenario';
import {setUpServer} from '../../support/server/server';

const server = setUpServer();

beforeEach(() => seedRideScenario(server));

async function reconcileRideAtMinute(minute: number, rideId: string) {
  await reconcileAtMinute(server, minute);
  return loadRide(server, rideId);
}

it('bills from the log of the lock when the phone never syncs', async () => {
  const session = await requestRide(server);
  operateOverBluetooth(server, session, 'unlock');
  setMinute(server, 10);
  operateOverBluetooth(server, session, 'end');

  const ride = await reconcileRideAtMinute(180, session.ride.id);

  expect(ride).toMatchObject({state: 'ended', reconcileAt: null});
  expect(await collectChargedCents(server)).toEqual([400]);
});

describe('a ride that is still unlocking', () => {
  it('waits while its token is valid', async () => {
    const {ride} = await requestRide(server);

    expect((await reconcileRideAtMinute(4, ride.id)).state).toBe('unlocking');
  });

  it('fails and releases the bike when its token expires unused', async () => {
    const {ride} = await requestRide(server);

    expect(await reconcileRideAtMinute(5, ride.id)).toMatchObject({
      state: 'failed',
      failureReason: 'token_expired',
    });
    expect((await loadDefaultBike(server)).status).toBe('available');
  });

  it('becomes active when the lock has opened', async () => {
    const session = await requestRide(server);
    operateOverBluetooth(server, session, 'unlock');

    expect((await reconcileRideAtMinute(5, session.ride.id)).state).toBe(
      'active',
    );
  });

  it('is retried while the lock is unreachable', async () => {
    const {ride} = await requestRide(server);
    getDefaultLock(server).configure({fault: 'unreachable'});

    expect(await reconcileRideAtMinute(60, ride.id)).toMatchObject({
      state: 'unlocking',
      reconcileAt: Date.parse('2027-05-10T09:15:00Z'),
    });
  });
});

describe('a ride that was paused at minute 10', () => {
  const WARNING_MINUTE = 10 + 23 * 60;
  const DEADLINE_MINUTE = 10 + 24 * 60;

  async function startPausedRide() {
    const ride = await startActiveRide(server);
    setMinute(server, 10);
    return sendCommand(server, ride, 'pause');
  }

  it('causes one warning mail an hour before the limit', async () => {
    const {id} = await startPausedRide();

    await reconcileRideAtMinute(WARNING_MINUTE, id);
    const ride = await reconcileRideAtMinute(WARNING_MINUTE + 30, id);

    expect(await loadMailSubjects(server)).toEqual([
      'Your paused ride ends soon',
    ]);
    expect(ride.state).toBe('paused');
  });

  it('ends after 24 hours and releases the bike', async () => {
    const {id} = await startPausedRide();
    await reconcileRideAtMinute(WARNING_MINUTE, id);

    expect(await reconcileRideAtMinute(DEADLINE_MINUTE, id)).toMatchObject({
      state: 'ended',
      totalCents: 400,
      endReason: 'pause_timeout',
    });
    expect((await loadDefaultBike(server)).status).toBe('available');
  });

  it('keeps the bike reserved when its lock cannot be reached', async () => {
    const {id} = await startPausedRide();
    getDefaultLock(server).configure({fault: 'unreachable'});
    await reconcileRideAtMinute(WARNING_MINUTE, id);

    expect((await reconcileRideAtMinute(DEADLINE_MINUTE, id)).state).toBe(
      'ended',
    );
    expect((await loadDefaultBike(server)).status).toBe('reserved');
  });

  it('continues when it is resumed after the warning', async () => {
    const ride = await startPausedRide();
    await reconcileRideAtMinute(WARNING_MINUTE, ride.id);
    await sendCommand(server, ride, 'resume');

    const {state} = await reconcileRideAtMinute(DEADLINE_MINUTE, ride.id);

    expect(state).toBe('active');
  });
});

describe('a ride whose phone sends nothing after minute 10', () => {
  async function abandonRide(motion: 'ridden' | 'parked' | 'no_sensor') {
    const {id} = await startActiveRide(server);
    setMinute(server, 10);
    getDefaultLock(server).configure({motion, position: getPositionEast(0)});
    await reconcileAtMinute(server, 10);
    return id;
  }

  it.each([
    [39, 'active'],
    [40, 'paused'],
  ])('with a stationary lock is at minute %i %s', async (minute, expected) => {
    const rideId = await abandonRide('parked');

    expect((await reconcileRideAtMinute(minute, rideId)).state).toBe(expected);
  });

  it('with a stationary lock ends a day later at the cost of 40 minutes', async () => {
    const rideId = await abandonRide('parked');
    await reconcileAtMinute(server, 44);

    const ride = await reconcileRideAtMinute(30 * 1440, rideId);

    expect(ride).toMatchObject({
      endedAt: Date.parse('2027-05-11T08:40:00Z'),
      totalCents: 1300,
    });
  });

  it('with a stationary lock mails the rider at the pause and the end', async () => {
    await abandonRide('parked');

    await reconcileAtMinute(server, 44);
    await reconcileAtMinute(server, 30 * 1440);

    expect(await loadMailSubjects(server)).toEqual([
      'We paused your ride',
      'Your ride has ended',
    ]);
  });

  it('restarts the 30 minutes when a stationary lock is 60 m away', async () => {
    const rideId = await abandonRide('parked');
    getDefaultLock(server).configure({position: getPositionEast(60)});

    expect((await reconcileRideAtMinute(40, rideId)).state).toBe('active');
  });

  it('restarts the 30 minutes when a lock without a position has moved between two reads', async () => {
    const rideId = await abandonRide('parked');
    getDefaultLock(server).configure({motion: 'ridden', position: null});
    setMinute(server, 39);
    getDefaultLock(server).configure({motion: 'parked'});

    expect((await reconcileRideAtMinute(40, rideId)).state).toBe('active');
  });

  it('with only an unchanged position stops the meter without closing the lock', async () => {
    const ride = await reconcileRideAtMinute(
      40,
      await abandonRide('no_sensor'),
    );

    expect(ride).toMatchObject({endReason: 'idle', totalCents: 1300});
    expect(getDefaultLock(server).getState()).toBe('open');
  });

  it('with only an unchanged position mails the operator', async () => {
    await reconcileRideAtMinute(40, await abandonRide('no_sensor'));

    expect(await loadMailSubjects(server)).toContain(
      'Bike 04217: Lock left open',
    );
  });

  it('with a ridden lock mails "Still riding?" once after 2 hours', async () => {
    const rideId = await abandonRide('ridden');
    await reconcileAtMinute(server, 120);

    expect((await reconcileRideAtMinute(180, rideId)).state).toBe('active');
    expect(await loadMailSubjects(server)).toEqual(['Still riding?']);
  });

  it('with a ridden lock stops the meter after 24 hours and leaves the lock open', async () => {
    const ride = await reconcileRideAtMinute(
      30 * 1440,
      await abandonRide('ridden'),
    );

    expect(ride).toMatchObject({
      endReason: 'inactivity_timeout',
      totalCents: 1500,
    });
    expect(getDefaultLock(server).getState()).toBe('open');
  });

  it('with an unreachable lock is billed until the last read', async () => {
    const rideId = await abandonRide('ridden');
    getDefaultLock(server).configure({fault: 'unreachable'});

    expect((await reconcileRideAtMinute(1440, rideId)).totalCents).toBe(400);
  });

  it('is billed until the lock is closed by hand', async () => {
    const rideId = await abandonRide('ridden');
    getDefaultLock(server).closeByHand();

    expect((await reconcileRideAtMinute(2 * 1440, rideId)).totalCents).toBe(
      400,
    );
  });
});
