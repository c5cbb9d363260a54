import {screen} from '@testing-library/react-native';
import {HOUR_MS} from '../../../domain/time';
import {launchApp, pressButton, pressTab} from '../../support/app/app';
import {enterBikeCode} from '../../support/app/rideScreens';
import {buildFullDay, NOON_TIMEZONE} from '../../support/builders/bookingDates';
import {setUpBackend} from '../../support/server/backend';
import {
  answerInvite,
  bookBikes,
  bookForGroup,
  seedBookingFixture,
} from '../../support/server/bookings';
import {seedCard} from '../../support/server/payments';
import {collectChargedCents} from '../../support/server/rideScenario';
import {seedUser} from '../../support/server/seed';

const backend = setUpBackend();

it('charges an at-unlock booking and its capped late time', async () => {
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
  await screen.findByText(/Unlocking pays for your booking: \$25.00/);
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

it('offers a new account its invite on the Bike Sheet', async () => {
  await seedBookingFixture(backend, {fleet: {timezone: NOON_TIMEZONE}});
  await bookForGroup(backend, {
    period: buildFullDay(0),
    riderEmails: ['newcomer@example.com'],
  });
  await seedUser(backend, {id: 'newcomer'});
  await launchApp(backend, {userId: 'newcomer'});

  await enterBikeCode('00001');
  await pressButton('Accept invite');

  expect(
    await screen.findByText('Included in your booking until midnight tonight'),
  ).toBeOnTheScreen();
});

describe("Unlock on a friend's prepaid booking, with an own unpaid booking", () => {
  beforeEach(async () => {
    await seedBookingFixture(backend, {
      fleet: {timezone: NOON_TIMEZONE, name: 'Harbour'},
    });
    await seedCard(backend, 'invitee');
    await bookBikes(
      backend,
      {period: buildFullDay(0), payMode: 'at_unlock'},
      'invitee',
    );
    const bookingId = await bookForGroup(backend, {
      period: {kind: 'half_day', startDate: '2027-05-10', startTime: '12:00'},
    });
    await answerInvite(backend, bookingId, 'accepted');
    await launchApp(backend, {userId: 'invitee'});
    await pressTab('Trips');
    await pressButton(/12:00–16:00/);
    await pressButton('Unlock');
  });

  it('opens the map with the pickup instruction', async () => {
    await screen.findByRole('tab', {name: 'Map', selected: true});

    expect(screen.getByText('Pick up any Harbour e-bike')).toBeOnTheScreen();
  });

  it("starts under the friend's booking", async () => {
    await enterBikeCode('00001');
    await pressButton('Start ride');
    await pressButton('Unlock bike');

    await screen.findByRole('button', {name: 'Pause'});
    expect(await collectChargedCents(backend)).toEqual([2400]);
  });
});
