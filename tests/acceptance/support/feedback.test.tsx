import {screen} from '@testing-library/react-native';
import {MINUTE_MS} from '../../../domain/time';
import {
  fillField,
  pressButton,
  pressControl,
  pressTab,
  restartApp,
} from '../../support/app/app';
import {endRide, launchAppInRide} from '../../support/app/rideScreens';
import {setUpBackend} from '../../support/server/backend';
import {waitForMail} from '../../support/server/inbox';
import {
  OPERATOR_EMAIL,
  readFeedback,
} from '../../support/server/supportRequests';
import {waitUntil} from '../../support/waitUntil';

const backend = setUpBackend();

async function openFeedback() {
  const device = await launchAppInRide(backend);
  await endRide();
  return device;
}

it('shows the total of the receipt', async () => {
  await launchAppInRide(backend);
  backend.clock.advanceTime(10 * MINUTE_MS);

  await endRide();

  expect(await screen.findByText('$4.00')).toBeOnTheScreen();
});

it('opens the receipt without a prompt after sending a note', async () => {
  await openFeedback();
  await pressControl('radio', '4 stars');
  await fillField('Note (optional)', 'It squeaks.');

  await pressButton('Send feedback');

  expect(
    await screen.findByRole('heading', {name: 'Receipt'}),
  ).toBeOnTheScreen();
});

it('mails flagged issues to the operator', async () => {
  await openFeedback();

  await pressControl('radio', '2 stars');
  await pressButton('Brakes');
  await pressButton('Lights');
  await fillField('Note (optional)', 'It squeaks.');
  await pressButton('Send feedback');

  expect((await waitForMail(backend, OPERATOR_EMAIL)).text).toContain(
    'Flagged after a ride rated 2 of 5: Brakes, Lights.\n\nIt squeaks.',
  );
});

it('asks for a rating before it sends', async () => {
  await openFeedback();

  await pressButton('Send feedback');

  expect(await screen.findByText('Choose 1 to 5 stars.')).toBeOnTheScreen();
});

it('asks before Skip discards a typed note', async () => {
  await openFeedback();
  await fillField('Note (optional)', 'It squeaks.');

  await pressButton('Skip');
  await pressButton('Discard');

  expect(
    await screen.findByRole('heading', {name: 'Receipt'}),
  ).toBeOnTheScreen();
});

it('sends feedback that was queued offline before a restart', async () => {
  const device = await launchAppInRide(backend);
  device.network.setMode('offline');
  await pressButton('End ride');
  await pressButton('Lock and end ride');
  await pressButton('Lock via Bluetooth');
  await pressControl('radio', '5 stars');
  await pressButton('Send feedback');
  await waitUntil(async () =>
    (await device.storage.getItem('persist:pendingFeedback'))?.includes(
      'stars',
    ),
  );

  await restartApp(backend, device);
  device.network.setMode('online');

  const feedback = await waitUntil(
    async () => (await readFeedback(backend))[0],
  );
  expect(feedback.stars).toBe(5);
});

it('warns before a sign-out that would discard unsent feedback', async () => {
  const device = await openFeedback();
  device.network.setMode('offline');
  await pressControl('radio', '5 stars');
  await pressButton('Send feedback');
  await pressButton('Back');

  await pressTab('Profile');
  await pressButton('Sign out');

  expect(await screen.findByText(/haven’t been sent yet/)).toBeOnTheScreen();
});
