import {DEMO_CITY_CENTER} from '../../../dev/seed/demoCityCenter';
import {HOUR_MS} from '../../../domain/time';
import {getPhotoRef} from '../../../functions/src/data/photos';
import {reconcileRides} from '../../../functions/src/rides/reconcileRides';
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
  reconcileAtMinute,
  SECOND_BIKE,
  seedRiderWithCard,
  seedRideScenario,
  setMinute,
} from '../../support/server/rideScenario';
import {INITIAL_TIME_MS, setUpServer} from '../../support/server/server';

const server = setUpServer();

beforeEach(() => seedRideScenario(server));

it('ends at 08:10 a ride that ended offline then and syncs at 11:00', async () => {
  const session = await requestRide(server);
  await sendCommand(server, session.ride, 'unlock');
  setMinute(server, 10);
  const endEvent = operateOverBluetooth(server, session, 'end');
  setMinute(server, 180);

  const {ride} = await submitEvent(server, session.ride, endEvent);

  expect(ride.endedAt).toBe(Date.parse('2027-05-10T08:10:00Z'));
  expect(await collectChargedCents(server)).toEqual([400]);
});

it('bills 10 minutes once when an offline queue with a pause replays twice', async () => {
  const session = await requestRide(server);
  const steps = [
    [0, 'unlock'],
    [5, 'pause'],
    [25, 'resume'],
    [30, 'end'],
  ] as const;
  const events = steps.map(([minute, action]) => {
    setMinute(server, minute);
    return operateOverBluetooth(server, session, action);
  });

  for (const event of [...events, ...events]) {
    await submitEvent(server, session.ride, event);
  }

  expect(await collectChargedCents(server)).toEqual([400]);
});

it('accepts an unlock that syncs after its token has expired', async () => {
  const session = await requestRide(server);
  const event = operateOverBluetooth(server, session, 'unlock');
  setMinute(server, 60);

  const {ride} = await submitEvent(server, session.ride, event);

  expect(ride).toMatchObject({state: 'active', unlockMethod: 'ble'});
});

it('refuses an acknowledgement whose time was altered', async () => {
  const session = await requestRide(server);
  const event = operateOverBluetooth(server, session, 'unlock');
  const acknowledgement = {
    ...event.acknowledgement,
    lockTimeMs: INITIAL_TIME_MS + HOUR_MS,
  };

  await expectRefusal(
    submitEvent(server, session.ride, {...event, acknowledgement}),
    'ride_event_invalid',
  );
});

it('refuses an acknowledgement of an earlier ride on the same bike', async () => {
  const firstSession = await requestRide(server);
  await sendCommand(server, firstSession.ride, 'unlock');
  const endEvent = operateOverBluetooth(server, firstSession, 'end');
  await submitEvent(server, firstSession.ride, endEvent);
  const secondRide = await startActiveRide(server);

  await expectRefusal(
    submitEvent(server, secondRide, endEvent),
    'ride_event_invalid',
  );
});

it('reads missing earlier events from the lock', async () => {
  const session = await requestRide(server);
  operateOverBluetooth(server, session, 'unlock');
  setMinute(server, 10);
  const endEvent = operateOverBluetooth(server, session, 'end');

  const {ride} = await submitEvent(server, session.ride, endEvent);

  expect(ride).toMatchObject({state: 'ended', totalCents: 400});
});

describe('a gap in the events while the lock is unreachable', () => {
  /** Rides for 10 of 30 minutes, and syncs only the last two events. */
  async function syncResumeAndEnd() {
    const session = await requestRide(server);
    operateOverBluetooth(server, session, 'unlock');
    setMinute(server, 5);
    operateOverBluetooth(server, session, 'pause');
    setMinute(server, 25);
    const resumeEvent = operateOverBluetooth(server, session, 'resume');
    setMinute(server, 30);
    const endEvent = operateOverBluetooth(server, session, 'end');
    getDefaultLock(server).configure({fault: 'unreachable'});
    setMinute(server, 180);
    await submitEvent(server, session.ride, resumeEvent);
    return (await submitEvent(server, session.ride, endEvent)).ride;
  }

  it('stops the meter at the signed end and waits for the log', async () => {
    expect(await syncResumeAndEnd()).toMatchObject({
      state: 'ending',
      endedAt: Date.parse('2027-05-10T08:30:00Z'),
    });
  });

  it('lets the rider start another bike', async () => {
    await syncResumeAndEnd();

    const nextRide = await startActiveRide(server, 'rider', SECOND_BIKE);

    expect(nextRide.state).toBe('active');
  });

  it('bills only the signed interval when the lock stays unreachable for 23 hours', async () => {
    await syncResumeAndEnd();

    await reconcileAtMinute(server, 30 + 23 * 60);

    expect(await collectChargedCents(server)).toEqual([250]);
  });

  it('bills the complete log once the lock is reachable', async () => {
    await syncResumeAndEnd();

    getDefaultLock(server).configure({fault: null});
    await reconcileAtMinute(server, 240);

    expect(await collectChargedCents(server)).toEqual([400]);
    expect((await loadDefaultBike(server)).status).toBe('available');
  });
});

describe('an end that syncs after the ride was billed from the lock', () => {
  async function endRideWithoutSync() {
    const session = await requestRide(server);
    operateOverBluetooth(server, session, 'unlock');
    setMinute(server, 10);
    const event = operateOverBluetooth(server, session, 'end', {
      endPhotoId: 'photo-2',
    });
    await reconcileRides(server.dependencies);
    return () => submitEvent(server, session.ride, event);
  }

  it('adds the photo and locates the bike', async () => {
    const syncEnd = await endRideWithoutSync();

    const {ride} = await syncEnd();

    expect(ride.endPhotoUrl).toBe(
      getPhotoRef(server.firestore, 'rider', 'photo-2').path,
    );
    expect(await loadDefaultBike(server)).toMatchObject(DEMO_CITY_CENTER);
  });

  it('does not update the bike after its next ride has begun', async () => {
    const syncEnd = await endRideWithoutSync();
    await seedRiderWithCard(server, 'other');
    await startActiveRide(server, 'other');

    await syncEnd();

    expect(await loadDefaultBike(server)).toMatchObject({
      status: 'in_use',
      lat: null,
    });
  });
});
