import {getOutgoingMailRef} from '../../../functions/src/data/mail';
import {reconcileRides} from '../../../functions/src/rides/reconcileRides';
import {
  loadRide,
  requestRide,
  sendCommand,
  startActiveRide,
} from '../../support/server/rides';
import {
  collectChargedCents,
  getDefaultLock,
  loadDefaultBike,
  operateOverBluetooth,
  seedRideScenario,
  setMinute,
} from '../../support/server/rideScenario';
import {setUpServer} from '../../support/server/server';

const server = setUpServer();

beforeEach(() => seedRideScenario(server));

async function reconcileRideAtMinute(minute: number, rideId: string) {
  setMinute(server, minute);
  await reconcileRides(server.dependencies);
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

  it('fails and frees the bike when its token expires unused', async () => {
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

  it('waits and is tried again while the lock cannot be read', async () => {
    const {ride} = await requestRide(server);
    getDefaultLock(server).configure({fault: 'unreachable'});

    expect(await reconcileRideAtMinute(60, ride.id)).toMatchObject({
      state: 'unlocking',
      reconcileAt: Date.parse('2027-05-10T09:01:00Z'),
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

    const {docs} = await getOutgoingMailRef(server.firestore).get();
    expect(docs.map(mail => mail.data().message?.subject)).toEqual([
      'Your paused ride ends soon',
    ]);
    expect(ride.state).toBe('paused');
  });

  it('ends after 24 hours, marked for review, and frees the bike', async () => {
    const {id} = await startPausedRide();
    await reconcileRideAtMinute(WARNING_MINUTE, id);

    expect(await reconcileRideAtMinute(DEADLINE_MINUTE, id)).toMatchObject({
      state: 'ended',
      totalCents: 400,
      reviewReasons: ['pause_timeout'],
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
