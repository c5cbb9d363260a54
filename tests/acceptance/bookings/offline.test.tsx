import {screen, waitFor} from '@testing-library/react-native';
import {
  launchApp,
  pressButton,
  pressTab,
  restartApp,
} from '../../support/app/app';
import {buildFullDay, NOON_TIMEZONE} from '../../support/builders/bookingDates';
import {setUpBackend} from '../../support/server/backend';
import {bookBikes, seedBookingFixture} from '../../support/server/bookings';

const backend = setUpBackend();

it('shows a booking and keeps its reminders after an offline restart', async () => {
  await seedBookingFixture(backend, {
    fleet: {name: 'Harbour Bikes', timezone: NOON_TIMEZONE},
  });
  const bookingId = await bookBikes(backend, {period: buildFullDay(2)});
  const device = await launchApp(backend, {userId: 'organizer'});
  await waitFor(async () =>
    expect(await device.storage.getItem('persist:booking')).toContain(
      bookingId,
    ),
  );

  device.network.setMode('offline');
  await restartApp(backend, device);
  await pressTab('Trips');
  await pressButton(/all day/);

  expect(await screen.findByText('Harbour Bikes')).toBeOnTheScreen();
  expect(device.reminders.getReminders('booking')).toHaveLength(2);
});
