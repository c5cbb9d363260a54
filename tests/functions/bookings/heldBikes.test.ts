import {buildStart, HALF_DAY_PERIOD} from '../../support/server/bookedRides';
import {
  bookBikes,
  buildBikeList,
  seedBookingFixture,
} from '../../support/server/bookings';
import {expectRefusal} from '../../support/server/refusals';
import {requestRide} from '../../support/server/rides';
import {seedRiderWithCard, setMinute} from '../../support/server/rideScenario';
import {setUpServer} from '../../support/server/server';

const server = setUpServer();
let bookingId: string;

beforeEach(async () => {
  await Promise.all([
    seedBookingFixture(server, {bikes: buildBikeList(2)}),
    seedRiderWithCard(server, 'first'),
    seedRiderWithCard(server, 'second'),
  ]);
  bookingId = await bookBikes(server, {period: HALF_DAY_PERIOD});
});

async function startOnDemandRide(userId: string, bikeNumber: number) {
  return (await requestRide(server, userId, buildStart(bikeNumber, null))).ride;
}

it('lets an on-demand rider take the last bike 61 minutes before the window', async () => {
  setMinute(server, 59);
  await startOnDemandRide('first', 1);

  expect(await startOnDemandRide('second', 2)).toMatchObject({
    state: 'unlocking',
  });
});

it('withholds the last bike from 60 minutes before the window', async () => {
  setMinute(server, 60);
  await startOnDemandRide('first', 1);

  await expectRefusal(
    startOnDemandRide('second', 2),
    'bike_needed_for_booking',
  );
});

it('releases the last bike once the booking has an open ride', async () => {
  setMinute(server, 120);
  await requestRide(server, 'organizer', buildStart(1, bookingId));

  expect(await startOnDemandRide('first', 2)).toMatchObject({
    state: 'unlocking',
  });
});
