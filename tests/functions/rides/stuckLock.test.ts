import {rideReviewSection} from '../../../dev/operator/sections/rideReviews';
import {simulatedLockSection} from '../../../dev/operator/sections/simulatedLocks';
import type {Ride} from '../../../domain/schemas/ride';
import {MINUTE_MS} from '../../../domain/time';
import {runTransaction} from '../../../functions/src/core/transaction';
import {assertNoUnsettledRide} from '../../../functions/src/data/rides';
import {getTicketsRef} from '../../../functions/src/data/support';
import {reconcileRides} from '../../../functions/src/rides/reconcileRides';
import {buildEndDetails} from '../../support/builders/ride';
import {expectRefusal} from '../../support/server/refusals';
import {
  endRide,
  loadRide,
  startActiveRide,
  submitEvent,
} from '../../support/server/rides';
import {
  collectChargedCents,
  getDefaultLock,
  loadDefaultBike,
  SECOND_BIKE,
  seedRideScenario,
  setMinute,
} from '../../support/server/rideScenario';
import {INITIAL_TIME_MS, setUpServer} from '../../support/server/server';

const server = setUpServer();

let ride: Ride;

beforeEach(async () => {
  await seedRideScenario(server);
  ride = await startActiveRide(server);
  getDefaultLock(server).configure({fault: 'will_not_close'});
  setMinute(server, 10);
});

async function reportStuckLockAtMinute(minute: number): Promise<Ride> {
  const reply = await submitEvent(server, ride, {
    kind: 'stuck_lock',
    reportedAt: INITIAL_TIME_MS + minute * MINUTE_MS,
    endDetails: buildEndDetails(),
  });
  return reply.ride;
}

function checkNoOpenRide() {
  return runTransaction(server.firestore, transaction =>
    assertNoUnsettledRide(transaction, server.firestore, 'rider'),
  );
}

it('keeps the ride open when the lock does not close', async () => {
  expect((await endRide(server, ride)).state).toBe('active');
  await expectRefusal(checkNoOpenRide(), 'ride_in_progress');
});

it('bills until the report, puts the bike in maintenance and opens one ticket', async () => {
  await reportStuckLockAtMinute(10);
  const endedRide = await reportStuckLockAtMinute(10);

  const tickets = await getTicketsRef(server.firestore).get();
  expect(endedRide).toMatchObject({state: 'ended', endReason: 'stuck_lock'});
  expect(await collectChargedCents(server)).toEqual([400]);
  expect((await loadDefaultBike(server)).status).toBe('maintenance');
  expect(tickets.docs.map(({id}) => id)).toEqual([endedRide.ticketId]);
});

it('settles a prompt report about a lock that cannot be reached', async () => {
  getDefaultLock(server).configure({fault: 'unreachable'});

  expect((await reportStuckLockAtMinute(10)).totalCents).toBe(400);
});

it('uses the time of the lock when it closed after all', async () => {
  getDefaultLock(server).configure({fault: 'lost_reply'});
  await expectRefusal(endRide(server, ride), 'lock_unreachable');
  getDefaultLock(server).configure({fault: null});
  setMinute(server, 12);

  expect(await reportStuckLockAtMinute(12)).toMatchObject({
    endReason: 'locked',
    totalCents: 400,
    ticketId: null,
  });
});

it('stops the meter now when the reported time is in the future', async () => {
  expect((await reportStuckLockAtMinute(500)).endedAt).toBe(
    Date.parse('2027-05-10T08:10:00Z'),
  );
});

it('lets the operator return the bike to service', async () => {
  await reportStuckLockAtMinute(10);

  await simulatedLockSection.actions.repairBike?.(server.dependencies, {
    bikeCode: '04217',
  });

  expect((await startActiveRide(server)).state).toBe('active');
});

describe('a report that was queued offline', () => {
  beforeEach(async () => {
    setMinute(server, 180);
    await reportStuckLockAtMinute(10);
  });

  it('stops the meter at the time of the phone and waits for review', async () => {
    setMinute(server, 200);
    await reconcileRides(server.dependencies);

    expect(await loadRide(server, ride.id)).toMatchObject({
      state: 'ending',
      endedAt: Date.parse('2027-05-10T08:10:00Z'),
      reviewReasons: ['unverified_end_time'],
    });
    expect(await collectChargedCents(server)).toEqual([]);
  });

  it('lets the rider start another bike', async () => {
    const nextRide = await startActiveRide(server, 'rider', SECOND_BIKE);

    expect(nextRide.state).toBe('active');
  });

  it('counts as unsettled for removing the account or its last card', () =>
    expectRefusal(checkNoOpenRide(), 'ride_unsettled'));

  it.each([
    ['', 400],
    ['20', 700],
  ])(
    'settles after a review with durationMinutes=%j for %i',
    async (durationMinutes, expectedCents) => {
      await rideReviewSection.actions.billRide?.(server.dependencies, {
        rideId: ride.id,
        durationMinutes,
      });

      expect(await collectChargedCents(server)).toEqual([expectedCents]);
      expect(await rideReviewSection.loadForms(server.dependencies)).toEqual(
        [],
      );
    },
  );
});
