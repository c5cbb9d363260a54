import {screen} from '@testing-library/react-native';
import {launchApp, pressButton, pressTab} from '../../support/app/app';
import {buildFullDay, NOON_TIMEZONE} from '../../support/builders/bookingDates';
import {setUpBackend} from '../../support/server/backend';
import {bookForGroup, seedBookingFixture} from '../../support/server/bookings';
import {seedCard} from '../../support/server/payments';
import {
  requestReservation,
  RESERVABLE_FLEET,
} from '../../support/server/reservations';

const backend = setUpBackend();

async function launchWithReservationAndBooking(userId: string) {
  await seedBookingFixture(backend, {
    ...RESERVABLE_FLEET,
    fleet: {timezone: NOON_TIMEZONE},
  });
  await seedCard(backend, 'invitee');
  await requestReservation(backend, userId, {bikeId: 'bike-00001'});
  await bookForGroup(backend, {period: buildFullDay(0)});
  await launchApp(backend, {userId});
  await pressTab('Trips');
  await screen.findByText(/all day/);
}

it("starts a reserved bike under the rider's open booking", async () => {
  await launchWithReservationAndBooking('organizer');

  await pressButton('Start reserved bike');

  await screen.findByText('Unlock bike');
  expect(await screen.findByText(/Included in your booking/)).toBeOnTheScreen();
});

it('warns that an unanswered invite does not cover the reserved bike', async () => {
  await launchWithReservationAndBooking('invitee');

  await pressButton('Start reserved bike');

  expect(
    await screen.findByText(/Accept your invite.*you pay for the whole ride/),
  ).toBeOnTheScreen();
});
