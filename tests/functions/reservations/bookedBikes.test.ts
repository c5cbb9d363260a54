import {HALF_DAY_PERIOD} from '../../support/server/bookedRides';
import {
  bookBikes,
  buildBikeList,
  seedBookingFixture,
} from '../../support/server/bookings';
import {expectRefusal} from '../../support/server/refusals';
import {
  requestReservation,
  RESERVABLE_FLEET,
} from '../../support/server/reservations';
import {requestRide} from '../../support/server/rides';
import {seedRiderWithCard, setMinute} from '../../support/server/rideScenario';
import {setUpServer} from '../../support/server/server';

const server = setUpServer();
const firstBike = {bikeId: 'bike-00001'};
const secondBike = {bikeId: 'bike-00002'};

// One of the two bikes is withheld for the booking from minute 60.
beforeEach(async () => {
  await seedBookingFixture(server, {
    ...RESERVABLE_FLEET,
    bikes: buildBikeList(2),
  });
  await seedRiderWithCard(server, 'holder');
  await seedRiderWithCard(server, 'other');
  await bookBikes(server, {period: HALF_DAY_PERIOD});
  setMinute(server, 55);
  await requestReservation(server, 'holder', firstBike);
});

it('refuses a reservation of the last bike that would last until bookings need it', async () => {
  await expectRefusal(
    requestReservation(server, 'other', secondBike),
    'bike_needed_for_booking',
  );
});

it('does not count a reserved bike as available for bookings', async () => {
  setMinute(server, 64);

  await expectRefusal(
    requestRide(server, 'other', secondBike),
    'bike_needed_for_booking',
  );
});

it.each([firstBike, secondBike])(
  'counts a bike again once its reservation expires, and starts $bikeId',
  async bike => {
    setMinute(server, 65);

    expect((await requestRide(server, 'other', bike)).ride).toMatchObject(bike);
  },
);

it.each([firstBike, secondBike])(
  'lets the holder of the spare bike start $bikeId',
  async bike => {
    setMinute(server, 64);

    expect((await requestRide(server, 'holder', bike)).ride).toMatchObject(
      bike,
    );
  },
);
