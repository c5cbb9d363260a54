import {countBy, range} from 'es-toolkit';
import type {BookingPeriod} from '../../../domain/schemas/booking';
import {createBooking} from '../../../functions/src/bookings/createBooking';
import {getBookingsRef} from '../../../functions/src/data/bookings';
import {
  bookBikes,
  buildBikeList,
  prepareBookingRequest,
  quoteBooking,
  readMoneyState,
  seedBookingFixture,
} from '../../support/server/bookings';
import {seedCard} from '../../support/server/payments';
import {expectRefusal, getRefusalReason} from '../../support/server/refusals';
import {seedRiderWithCard} from '../../support/server/rideScenario';
import {setUpServer} from '../../support/server/server';

const server = setUpServer();

function buildHalfDay(startTime: string): BookingPeriod {
  return {kind: 'half_day', startDate: '2027-05-15', startTime};
}

it('refuses before payment a window that contains a booked half-day', async () => {
  await seedBookingFixture(server, {bikes: buildBikeList(1)});
  await bookBikes(server, {period: buildHalfDay('13:00')});

  await expectRefusal(
    bookBikes(server, {
      period: {
        kind: 'multi_day',
        startDate: '2027-05-15',
        endDate: '2027-05-17',
      },
    }),
    'booking_capacity_exceeded',
    {remainingCount: 0},
  );
  expect(await readMoneyState(server)).toMatchObject({charges: [1200]});
});

it('confirms and charges one of two simultaneous bookings of 3 out of 4 bikes', async () => {
  await seedBookingFixture(server);
  await seedCard(server, 'invitee');

  const results = await Promise.allSettled([
    bookBikes(server, {quantity: 3}, 'organizer'),
    bookBikes(server, {quantity: 3}, 'invitee'),
  ]);

  expect(results.filter(({status}) => status === 'rejected')).toMatchObject([
    {
      reason: {
        details: {reason: 'booking_capacity_exceeded', remainingCount: 1},
      },
    },
  ]);
  expect(await readMoneyState(server)).toMatchObject({charges: [7500]});
});

it.each([
  [20, {booked: 20}],
  [7, {booked: 7, booking_capacity_exceeded: 13}],
])(
  'resolves 20 simultaneous bookings of %i bikes on 3 instances as %j',
  async (bikeCount, expectedCounts) => {
    await seedBookingFixture(server, {bikes: buildBikeList(bikeCount)});
    const userIds = range(20).map(index => `user-${index}`);
    await Promise.all(userIds.map(userId => seedRiderWithCard(server, userId)));
    const request = await prepareBookingRequest(server);
    const instances = range(3).map(() => ({
      ...server.dependencies,
      transactionQueues: new Map(),
    }));

    const outcomes = await Promise.all(
      userIds.map((userId, index) =>
        createBooking(
          instances[index % 3] ?? server.dependencies,
          userId,
          request,
        ).then(() => 'booked', getRefusalReason),
      ),
    );

    expect(countBy(outcomes, String)).toEqual(expectedCounts);
    expect((await readMoneyState(server)).charges).toHaveLength(bikeCount);
  },
);

it('lets adjacent windows share the same bikes', async () => {
  await seedBookingFixture(server);
  await bookBikes(server, {quantity: 3, period: buildHalfDay('09:00')});
  await bookBikes(server, {quantity: 3, period: buildHalfDay('13:00')});

  expect(await quoteBooking(server)).toMatchObject({remainingCount: 1});
});

it('counts a booking that spans several weeks once, on each of its days', async () => {
  await seedBookingFixture(server);
  const period = {
    kind: 'multi_day',
    startDate: '2027-06-01',
    endDate: '2027-06-30',
  } as const;
  await bookBikes(server, {period});

  const quotes = await Promise.all([
    quoteBooking(server, {period}),
    quoteBooking(server, {period: {kind: 'full_day', startDate: '2027-06-30'}}),
    quoteBooking(server, {period: {kind: 'full_day', startDate: '2027-07-01'}}),
  ]);

  expect(quotes.map(quote => quote.remainingCount)).toEqual([3, 3, 4]);
});

it('counts bikes in use, but not bikes in maintenance or of another type', async () => {
  await seedBookingFixture(server, {
    bikes: [
      {qrCode: '1'},
      {qrCode: '2', status: 'in_use'},
      {qrCode: '3', status: 'maintenance'},
      {qrCode: '4', type: 'cargo'},
    ],
  });

  expect(await quoteBooking(server)).toMatchObject({remainingCount: 2});
});

it('ignores a half-day that has ended when the current day is booked', async () => {
  await seedBookingFixture(server);
  await bookBikes(server, {quantity: 4, period: buildHalfDay('09:00')});
  server.clock.setTime(Date.parse('2027-05-15T13:00:00Z'));

  expect(await quoteBooking(server)).toMatchObject({remainingCount: 4});
});

it('reads one total instead of the bookings of a window', async () => {
  const {firestore} = server;
  await seedBookingFixture(server);
  for (let index = 0; index < 3; index += 1) {
    await bookBikes(server);
  }

  await firestore.recursiveDelete(getBookingsRef(firestore));

  expect(await quoteBooking(server)).toMatchObject({remainingCount: 1});
  expect((await firestore.collectionGroup('bookedWeeks').get()).size).toBe(1);
});

it('counts only available, unneeded bikes for a window that starts within an hour', async () => {
  await seedBookingFixture(server, {
    bikes: [{qrCode: '1'}, {qrCode: '2'}, {qrCode: '3', status: 'in_use'}],
  });
  await bookBikes(server, {period: buildHalfDay('09:00')});
  server.clock.setTime(Date.parse('2027-05-15T08:00:00Z'));

  expect(
    await quoteBooking(server, {period: buildHalfDay('09:00')}),
  ).toMatchObject({remainingCount: 1});
});
