import {screen} from '@testing-library/react-native';
import {launchApp, pressButton, pressTab} from '../../support/app/app';
import {enterBikeCode, waitForRideState} from '../../support/app/rideScreens';
import {buildFullDay, NOON_TIMEZONE} from '../../support/builders/bookingDates';
import {setUpBackend} from '../../support/server/backend';
import {
  bookBikes,
  bookForGroup,
  seedBookingFixture,
} from '../../support/server/bookings';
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
  const bookingId = await bookForGroup(backend, {period: buildFullDay(0)});
  await launchApp(backend, {userId});
  await pressTab('Trips');
  await screen.findByText(/all day/);
  return bookingId;
}

async function openSheetWithBooking(payMode: 'prepaid' | 'at_unlock') {
  await seedBookingFixture(backend, {fleet: {timezone: NOON_TIMEZONE}});
  await bookBikes(backend, {period: buildFullDay(0), payMode});
  await launchApp(backend, {userId: 'organizer'});
  await enterBikeCode('00001');
}

it("unlocks a reserved bike under the rider's paid booking", async () => {
  const bookingId = await launchWithReservationAndBooking('organizer');

  await pressButton('Unlock reserved bike');

  expect(await waitForRideState(backend, 'active')).toMatchObject({bookingId});
});

it('opens the Bike Sheet from the card when an invite is unanswered', async () => {
  await launchWithReservationAndBooking('invitee');

  await pressButton('Start reserved bike');

  expect(
    await screen.findByRole('button', {name: 'Accept invite'}),
  ).toBeOnTheScreen();
});

it('lets an invitee without a card accept the invite on the Bike Sheet', async () => {
  await seedBookingFixture(backend, {fleet: {timezone: NOON_TIMEZONE}});
  await bookForGroup(backend, {period: buildFullDay(0)});
  await launchApp(backend, {userId: 'invitee'});
  await enterBikeCode('00001');

  await pressButton('Accept invite');

  expect(await screen.findByRole('button', {name: 'Start ride'})).toBeEnabled();
});

it('shows "Included" in place of the rate for a paid booking', async () => {
  await openSheetWithBooking('prepaid');

  await screen.findByText(/^Included in your booking/);

  expect(screen.queryByLabelText('Unlock: $1.00')).not.toBeOnTheScreen();
});

it('shows the charge at unlock for an unpaid booking', async () => {
  await openSheetWithBooking('at_unlock');

  expect(
    await screen.findByText(/Unlocking pays for your booking: \$25\.00/),
  ).toBeOnTheScreen();
});

it('starts on demand after "Ride without the booking"', async () => {
  await openSheetWithBooking('at_unlock');

  await pressButton('Ride without the booking');
  await pressButton('Start ride');
  await pressButton('Unlock bike');

  expect((await waitForRideState(backend, 'active')).bookingId).toBeNull();
});
