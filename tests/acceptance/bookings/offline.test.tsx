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

async function restartOfflineWithBooking() {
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
  return device;
}

it('shows a booking after an offline restart', async () => {
  await restartOfflineWithBooking();

  await pressTab('Trips');
  await pressButton(/all day/);

  expect(await screen.findByText('Harbour Bikes')).toBeOnTheScreen();
});

it("keeps a booking's reminders after an offline restart", async () => {
  const {reminders} = await restartOfflineWithBooking();

  await pressTab('Trips');

  expect(reminders.getReminders('booking')).toHaveLength(2);
});
