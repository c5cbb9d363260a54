import {countBy, range} from 'es-toolkit';
import {refusals} from '../../../domain/localization/en/refusals';
import {getBikesRef} from '../../../functions/src/data/fleets';
import {
  bookBikes,
  buildBikeList,
  seedBookingFixture,
} from '../../support/server/bookings';
import {buildStart, HALF_DAY_PERIOD} from '../../support/server/bookedRides';
import {getRefusalReason} from '../../support/server/refusals';
import {requestRide} from '../../support/server/rides';
import {
  seedRiderWithCard,
  seedRideScenario,
  setMinute,
} from '../../support/server/rideScenario';
import {seedFleet} from '../../support/server/seed';
import {setUpServer} from '../../support/server/server';

const server = setUpServer();

/** Counts `started` and each refusal reason. */
async function countOutcomes(requests: Promise<unknown>[]) {
  const outcomes = await Promise.all(
    requests.map(request => request.then(() => 'started', getRefusalReason)),
  );
  return countBy(outcomes, String);
}

async function seedRiders(riderCount: number): Promise<string[]> {
  const userIds = range(riderCount).map(index => `rider-${index}`);
  for (const userId of userIds) {
    await seedRiderWithCard(server, userId);
  }
  return userIds;
}

it('starts 60 of 60 simultaneous rides on different bikes while a booking is open', async () => {
  await seedBookingFixture(server, {bikes: buildBikeList(65)});
  await bookBikes(server, {period: HALF_DAY_PERIOD, quantity: 5});
  const userIds = await seedRiders(60);
  setMinute(server, 130);

  const counts = await countOutcomes(
    userIds.map((userId, index) =>
      requestRide(server, userId, buildStart(index + 1, null)),
    ),
  );

  expect(counts).toEqual({started: 60});
});

it('gives one bike to exactly one of 50 simultaneous riders', async () => {
  await seedFleet(server);
  const userIds = await seedRiders(50);

  const counts = await countOutcomes(
    userIds.map(userId => requestRide(server, userId)),
  );

  expect(counts).toEqual({started: 1, bike_unavailable: 49});
  expect(refusals.bike_unavailable).toBe('Bike unavailable.');
});

it('gives one ride to a rider who starts 20 bikes at once', async () => {
  const codes = range(20).map(index => `${index}`);
  await seedRideScenario(server, {bikes: codes.map(qrCode => ({qrCode}))});

  const counts = await countOutcomes(
    codes.map(code => requestRide(server, 'rider', {bikeId: `bike-${code}`})),
  );

  const reservedBikes = await getBikesRef(server.firestore, 'fleet-1')
    .where('status', '==', 'reserved')
    .get();
  expect(counts).toEqual({started: 1, ride_in_progress: 19});
  expect(reservedBikes.size).toBe(1);
});

it('returns one ride to simultaneous requests of a rider for one bike', async () => {
  await seedRideScenario(server);

  const sessions = await Promise.all([
    requestRide(server),
    requestRide(server),
    requestRide(server),
  ]);

  expect(new Set(sessions.map(({ride}) => ride.id)).size).toBe(1);
});
