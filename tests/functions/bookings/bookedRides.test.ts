import {completeFinishedBookings} from '../../../functions/src/bookings/bookingJobs';
import {cancelBooking} from '../../../functions/src/bookings/cancelBooking';
import {inviteRider} from '../../../functions/src/bookings/inviteRider';
import {
  bookHalfDayForGroup,
  buildStart,
  cancelUnlock,
} from '../../support/server/bookedRides';
import {
  answerInvite,
  readBooking,
  readMoneyState,
  seedBookingFixture,
} from '../../support/server/bookings';
import {finishPendingPayments} from '../../support/server/payments';
import {expectRefusal} from '../../support/server/refusals';
import {
  endRide,
  requestRide,
  startActiveRide,
} from '../../support/server/rides';
import {
  collectChargedCents,
  getPositionEast,
  setMinute,
} from '../../support/server/rideScenario';
import {seedFleet, seedUser} from '../../support/server/seed';
import {setUpServer} from '../../support/server/server';
import {readReceipt} from '../../support/server/settlement';

const server = setUpServer();
let bookingId: string;

beforeEach(async () => {
  await seedBookingFixture(server);
  bookingId = await bookHalfDayForGroup(server);
  setMinute(server, 120);
});

function startBookedRide(userId: string, bikeNumber = 1) {
  return startActiveRide(server, userId, buildStart(bikeNumber, bookingId));
}

async function rideUntilMinute(userId: string, minute: number) {
  const ride = await startBookedRide(userId);
  setMinute(server, minute);
  return endRide(server, ride);
}

describe('charges', () => {
  it('adds nothing for several rides inside the window', async () => {
    await rideUntilMinute('invitee', 200);
    await rideUntilMinute('invitee', 360);

    expect(await collectChargedCents(server)).toEqual([2400]);
  });

  it('bills late time as its own line', async () => {
    const ride = await rideUntilMinute('organizer', 370);

    expect((await readReceipt(server, ride.id)).lines).toMatchObject([
      {kind: 'booking_coverage', cents: 0},
      {kind: 'late_time', cents: 300},
    ]);
  });

  it("bills an invitee's late time to the organizer", async () => {
    const ride = await rideUntilMinute('invitee', 370);

    expect(ride.totalCents).toBe(0);
    expect(await collectChargedCents(server)).toEqual([2400, 300]);
  });

  it("bills an invitee's out-of-area fee to the organizer", async () => {
    const ride = await startBookedRide('invitee');

    await endRide(server, ride, {
      position: getPositionEast(100),
      confirmedFeeCents: 500,
    });

    expect(await collectChargedCents(server)).toEqual([2400, 500]);
  });
});

describe('a booked start', () => {
  it.each([
    [119, 'booking_not_started'],
    [360, 'booking_ended'],
  ] as const)('at minute %i is refused with %s', async (minute, reason) => {
    setMinute(server, minute);

    await expectRefusal(startBookedRide('organizer'), reason);
  });

  it('is refused for a user who declined', async () => {
    await answerInvite(server, bookingId, 'declined');

    await expectRefusal(startBookedRide('invitee'), 'booking_not_found');
  });

  it('is refused on another bike type', async () => {
    await seedFleet(server, {bikes: [{qrCode: '00009', type: 'cargo'}]});

    await expectRefusal(
      startBookedRide('organizer', 9),
      'booking_bike_mismatch',
    );
  });

  it('is refused for an invitee without the required ID', async () => {
    await seedFleet(server, {fleet: {requiresId: true}});

    await expectRefusal(startBookedRide('invitee'), 'id_required');
  });

  it('is refused while open rides equal the quantity', async () => {
    await startBookedRide('organizer', 1);
    await startBookedRide('invitee', 2);
    await answerInvite(server, bookingId, 'declined');
    const {id, email} = await seedUser(server, {id: 'replacement'});
    await inviteRider(server.dependencies, 'organizer', {
      requestId: 'request-1',
      bookingId,
      email,
    });
    await answerInvite(server, bookingId, 'accepted', id);

    await expectRefusal(startBookedRide(id, 3), 'booking_bikes_in_use');
  });
});

describe('cancelling inside the window', () => {
  it('refunds after a failed unlock', async () => {
    const {ride} = await requestRide(
      server,
      'invitee',
      buildStart(1, bookingId),
    );
    await cancelUnlock(server, ride);

    await cancelBooking(server.dependencies, 'organizer', {bookingId});
    await finishPendingPayments(server);

    expect(await readMoneyState(server)).toMatchObject({refunds: [2400]});
  });

  it('is refused after a ride', async () => {
    await rideUntilMinute('invitee', 130);

    await expectRefusal(
      cancelBooking(server.dependencies, 'organizer', {bookingId}),
      'booking_not_cancellable',
    );
  });
});

describe('completeFinishedBookings', () => {
  it('completes a booking at windowEnd, with its receipt in History', async () => {
    await rideUntilMinute('organizer', 360);

    await completeFinishedBookings(server.dependencies);

    expect(await readBooking(server, bookingId)).toMatchObject({
      state: 'completed',
    });
    expect(await readReceipt(server, bookingId)).toMatchObject({
      isInHistory: true,
      totalCents: 2400,
    });
  });

  it('waits for a ride that is still open', async () => {
    await startBookedRide('invitee');
    setMinute(server, 400);

    await completeFinishedBookings(server.dependencies);

    expect(await readBooking(server, bookingId)).toMatchObject({
      state: 'active',
    });
  });
});
