import {screen} from '@testing-library/react-native';
import {HOUR_MS} from '../../../domain/time';
import {launchApp, pressButton, pressTab} from '../../support/app/app';
import {enterBikeCode} from '../../support/app/rideScreens';
import {buildFullDay, NOON_TIMEZONE} from '../../support/builders/bookingDates';
import {setUpBackend} from '../../support/server/backend';
import {
  bookBikes,
  bookForGroup,
  seedBookingFixture,
} from '../../support/server/bookings';
import {seedCard} from '../../support/server/payments';
import {collectChargedCents} from '../../support/server/rideScenario';

const backend = setUpBackend();

it('charges a booking at Unlock, and bills capped late time as its own line', async () => {
  await seedBookingFixture(backend, {
    fleet: {timezone: NOON_TIMEZONE},
    bikes: [{}],
  });
  await bookBikes(backend, {period: buildFullDay(0), payMode: 'at_unlock'});
  await launchApp(backend, {userId: 'organizer'});
  await pressTab('Trips');
  await pressButton(/all day/);

  await pressButton('Unlock');
  await pressButton(/^E-bike 04217/);
  await screen.findByText(/Included in your booking/);
  await pressButton('Start ride');
  await pressButton('Unlock bike');
  await screen.findByRole('button', {name: 'Pause'});
  backend.clock.advanceTime(14 * HOUR_MS);
  await pressButton('End ride');
  await pressButton('Lock and end ride');
  await pressButton('Skip');

  expect(await screen.findByText('Late time')).toBeOnTheScreen();
  expect(await collectChargedCents(backend)).toEqual([2500, 1500]);
});

it('warns on the Bike Sheet that an unanswered invite does not cover the ride', async () => {
  await seedBookingFixture(backend, {fleet: {timezone: NOON_TIMEZONE}});
  await seedCard(backend, 'invitee');
  await bookForGroup(backend, {period: buildFullDay(0)});
  await launchApp(backend, {userId: 'invitee'});

  await enterBikeCode('00001');

  expect(
    await screen.findByText(/Accept your invite.*you pay for the whole ride/),
  ).toBeOnTheScreen();
});
