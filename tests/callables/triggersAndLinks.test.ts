import {buildFullDay} from '../support/builders/bookingDates';
import {bookForGroup, seedBookingFixture} from '../support/server/bookings';
import {setUpEmulatorBackend} from '../support/server/emulatorBackend';
import {waitForMail} from '../support/server/inbox';

const backend = setUpEmulatorBackend();

it('mails an invite whose link is a page that opens the app', async () => {
  await seedBookingFixture(backend);
  await bookForGroup(backend, {period: buildFullDay(1)});
  const {text} = await waitForMail(backend, 'invitee@example.com');

  const response = await fetch(/http\S+/.exec(text)[0]);

  expect(await response.text()).toContain('href="anyspoke://invite/');
});
