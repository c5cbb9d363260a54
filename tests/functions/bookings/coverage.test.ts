import {range} from 'es-toolkit';
import {cancelBooking} from '../../../functions/src/bookings/cancelBooking';
import {inviteRider} from '../../../functions/src/bookings/inviteRider';
import {
  bookHalfDayForGroup,
  buildStart,
  HALF_DAY_PERIOD,
} from '../../support/server/bookedRides';
import {
  answerInvite,
  bookBikes,
  bookForGroup,
  buildBikeList,
  readBooking,
  seedBookingFixture,
} from '../../support/server/bookings';
import {seedCard} from '../../support/server/payments';
import {expectRefusal} from '../../support/server/refusals';
import {
  endRide,
  requestRide,
  sendCommand,
  startActiveRide,
} from '../../support/server/rides';
import {
  collectChargedCents,
  seedRiderWithCard,
  setMinute,
} from '../../support/server/rideScenario';
import {seedFleet, seedUser} from '../../support/server/seed';
import {setUpServer} from '../../support/server/server';

const server = setUpServer();

beforeEach(async () => {
  await seedBookingFixture(server);
  await seedCard(server, 'invitee');
});

/** Starts with `bookingId` null, and returns the ride's total. */
async function rideBetween(
  userId: string,
  startMinute: number,
  endMinute: number,
) {
  setMinute(server, startMinute);
  const ride = await startActiveRide(server, userId, buildStart(1, null));
  setMinute(server, endMinute);
  return (await endRide(server, ride)).totalCents;
}

describe('a prepaid booking from 19:00 to 23:00', () => {
  const START_MINUTE = 660;
  const bookHalfDay = (startTime: string) =>
    bookBikes(server, {period: {...HALF_DAY_PERIOD, startTime}});

  beforeEach(() => bookHalfDay('19:00'));

  it('and one until 03:00 cover a ride from 22:00 to 01:59', async () => {
    await bookHalfDay('23:00');

    expect(
      await rideBetween('organizer', START_MINUTE + 180, START_MINUTE + 419),
    ).toBe(0);
    expect(await collectChargedCents(server)).toEqual([1200, 1200]);
  });

  it('covers a start at 19:01 with bookingId null', async () => {
    expect(
      await rideBetween('organizer', START_MINUTE + 1, START_MINUTE + 30),
    ).toBe(0);
  });

  it('covers a start at 18:59 whose lock opens at 19:01', async () => {
    setMinute(server, START_MINUTE - 1);
    const {ride} = await requestRide(server, 'organizer', buildStart(1, null));
    setMinute(server, START_MINUTE + 1);
    await sendCommand(server, ride, 'unlock');
    setMinute(server, START_MINUTE + 30);

    expect(await endRide(server, ride)).toMatchObject({
      state: 'ended',
      totalCents: 0,
    });
  });

  it('leaves the unlock fee and 10 minutes to pay for a start at 18:50', async () => {
    expect(
      await rideBetween('organizer', START_MINUTE - 10, START_MINUTE + 30),
    ).toBe(400);
  });
});

it('covers an invitee from their acceptance', async () => {
  const bookingId = await bookForGroup(server, {period: HALF_DAY_PERIOD});
  setMinute(server, 130);
  const ride = await startActiveRide(server, 'invitee', buildStart(1, null));
  setMinute(server, 135);
  await answerInvite(server, bookingId, 'accepted');
  setMinute(server, 160);

  expect(await endRide(server, ride)).toMatchObject({totalCents: 250});
});

it('covers a ride that began on demand until its rider leaves the booking', async () => {
  const bookingId = await bookHalfDayForGroup(server);
  setMinute(server, 119);
  const ride = await startActiveRide(server, 'invitee', buildStart(1, null));
  setMinute(server, 150);
  await answerInvite(server, bookingId, 'declined');
  setMinute(server, 152);

  expect(await endRide(server, ride)).toMatchObject({totalCents: 190});
});

describe('a start with bookingId null', () => {
  beforeEach(() =>
    bookBikes(
      server,
      {period: HALF_DAY_PERIOD, payMode: 'at_unlock'},
      'invitee',
    ),
  );

  it('does not use an unpaid booking', async () => {
    await rideBetween('invitee', 130, 140);

    expect(await collectChargedCents(server)).toEqual([400]);
  });

  it("uses another organizer's paid booking instead of the rider's unpaid one", async () => {
    await bookHalfDayForGroup(server);

    await rideBetween('invitee', 130, 140);

    expect(await collectChargedCents(server)).toEqual([2400]);
  });
});

describe('a booking made during an on-demand ride', () => {
  async function bookDuringRide() {
    const ride = await startActiveRide(
      server,
      'organizer',
      buildStart(1, null),
    );
    setMinute(server, 10);
    const bookingId = await bookBikes(server, {
      period: {kind: 'full_day', startDate: '2027-05-10'},
    });
    setMinute(server, 15);
    return {ride, bookingId};
  }

  function expectNotCancellable(bookingId: string) {
    return expectRefusal(
      cancelBooking(server.dependencies, 'organizer', {bookingId}),
      'booking_not_cancellable',
    );
  }

  it('covers the ride from the payment', async () => {
    const {ride} = await bookDuringRide();

    expect(await endRide(server, ride)).toMatchObject({totalCents: 400});
  });

  it('is not cancellable during the ride', async () => {
    await expectNotCancellable((await bookDuringRide()).bookingId);
  });

  it('is not cancellable after the ride', async () => {
    const {ride, bookingId} = await bookDuringRide();
    await endRide(server, ride);

    await expectNotCancellable(bookingId);
  });
});

describe('a booking of two bikes whose former member is still riding', () => {
  let bookingId: string;

  beforeEach(async () => {
    bookingId = await bookHalfDayForGroup(server);
  });

  async function replaceRidingInvitee() {
    setMinute(server, 120);
    await startActiveRide(server, 'invitee', buildStart(2, bookingId));
    await answerInvite(server, bookingId, 'declined');
    await seedRiderWithCard(server, 'replacement');
    await inviteRider(server.dependencies, 'organizer', {
      requestId: 'request-1',
      bookingId,
      email: 'replacement@example.com',
    });
    await answerInvite(server, bookingId, 'accepted', 'replacement');
  }

  it('counts a covered on-demand ride towards quantity', async () => {
    setMinute(server, 119);
    await startActiveRide(server, 'organizer', buildStart(3, null));
    await replaceRidingInvitee();

    await expectRefusal(
      requestRide(server, 'replacement', buildStart(1, bookingId)),
      'booking_bikes_in_use',
    );
  });

  it('does not cover a third simultaneous ride', async () => {
    await replaceRidingInvitee();
    await startActiveRide(server, 'organizer', buildStart(3, bookingId));

    expect(await rideBetween('replacement', 130, 140)).toBe(400);
  });
});

it('starts and ends the rides of an unpaid group of 10 simultaneously', async () => {
  const inviteeIds = range(9).map(index => `member-${index}`);
  await seedFleet(server, {bikes: buildBikeList(10)});
  await Promise.all(inviteeIds.map(id => seedUser(server, {id})));
  const bookingId = await bookBikes(server, {
    period: HALF_DAY_PERIOD,
    payMode: 'at_unlock',
    quantity: 10,
    riderEmails: inviteeIds.map(id => `${id}@example.com`),
  });
  for (const userId of inviteeIds) {
    await answerInvite(server, bookingId, 'accepted', userId);
  }
  setMinute(server, 120);

  const rides = await Promise.all(
    ['organizer', ...inviteeIds].map((userId, index) =>
      startActiveRide(server, userId, buildStart(index + 1, bookingId)),
    ),
  );
  setMinute(server, 130);
  await Promise.all(rides.map(ride => endRide(server, ride)));

  expect(await readBooking(server, bookingId)).toMatchObject({
    openRideIds: [],
    endedRideCount: 10,
  });
});
