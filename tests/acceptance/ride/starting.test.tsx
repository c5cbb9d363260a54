import {screen, waitFor} from '@testing-library/react-native';
import {createFakeDevice, type FakeDevice} from '../../../dev/fakes/fakeDevice';
import {
  launchApp,
  pressButton,
  pressTab,
  restartApp,
} from '../../support/app/app';
import {
  launchRiderApp,
  openStartScreen,
  unlockBike,
  waitForRideState,
} from '../../support/app/rideScreens';
import {enterCard} from '../../support/app/walletScreens';
import {setUpBackend} from '../../support/server/backend';
import {configureLock} from '../../support/server/lockSimulator';
import {
  seedCard,
  setProcessorFault,
  TEST_CARDS,
} from '../../support/server/payments';
import {
  collectChargedCents,
  DEFAULT_BLE_ID,
} from '../../support/server/rideScenario';
import {seedFleet, seedUser} from '../../support/server/seed';

const backend = setUpBackend();

describe('after a decline', () => {
  const DECLINE_TEXT = 'The card was declined. The bank has frozen it.';

  beforeEach(async () => {
    await launchRiderApp(backend);
    await seedCard(backend, 'rider', TEST_CARDS.frozen);
    await openStartScreen();
    await pressButton('Unlock bike');
    await screen.findByText(DECLINE_TEXT);
  });

  it('clears the decline when the default card changes', async () => {
    await seedCard(backend, 'rider', TEST_CARDS.mastercard);

    await screen.findByRole('button', {name: 'Unlock bike'});
    expect(screen.queryByText(DECLINE_TEXT)).not.toBeOnTheScreen();
  });

  it('unlocks with another card', async () => {
    await seedCard(backend, 'rider', TEST_CARDS.mastercard);

    await pressButton('Unlock bike');

    expect(await screen.findByText('Riding')).toBeOnTheScreen();
  });
});

describe('after a scan', () => {
  async function scanBike({scanner}: FakeDevice) {
    await pressTab('Scan');
    await waitFor(() => {
      scanner.scanCode('https://bikes.example/04217');
      expect(screen.getByText('Report problem')).toBeOnTheScreen();
    });
  }

  it('unlocks from the Bike Sheet', async () => {
    await scanBike(await launchRiderApp(backend));

    await pressButton('Unlock bike');

    expect(await screen.findByText('Riding')).toBeOnTheScreen();
  });

  it('omits the reservation offer from the Bike Sheet', async () => {
    await scanBike(
      await launchRiderApp(backend, {pricing: {reservationMinutes: 10}}),
    );

    expect(screen.queryByText(/Reserve free/)).not.toBeOnTheScreen();
  });

  it('opens the photo step from "Take a photo first"', async () => {
    await scanBike(await launchRiderApp(backend));

    await pressButton('Take a photo first');

    expect(
      await screen.findByText('Bike before the ride (optional)'),
    ).toBeOnTheScreen();
  });

  it('returns to the scanned bike after "Add payment and ride"', async () => {
    await Promise.all([seedFleet(backend), seedUser(backend)]);
    await scanBike(await launchApp(backend, {userId: 'rider'}));

    await pressButton('Add payment and ride');
    await enterCard(TEST_CARDS.visa);

    expect(
      await screen.findByRole('button', {name: 'Unlock bike'}),
    ).toBeEnabled();
  });
});

describe('for a typed code with location denied', () => {
  beforeEach(async () => {
    const device = createFakeDevice(backend);
    device.permissions.setStatus('location', 'blocked');
    await launchRiderApp(backend, {}, device);
    await openStartScreen();
  });

  it('asks for confirmation of the bike and its position', async () => {
    await screen.findByText('Are you at E-bike 04217?');

    expect(
      await screen.findByText(/^Parked at Test Square\s+Once you unlock it/),
    ).toBeOnTheScreen();
  });

  it('opens the photo step after the confirmation', async () => {
    await pressButton('Yes, I’m at this bike');

    expect(await screen.findByText('Unlock bike')).toBeOnTheScreen();
  });
});

it('omits the reservation offer from the photo step', async () => {
  await launchRiderApp(backend, {pricing: {reservationMinutes: 10}});

  await openStartScreen();

  await screen.findByText('Unlock bike');
  expect(screen.queryByText(/Reserve free/)).not.toBeOnTheScreen();
});

it('unlocks on Try again after a processor timeout', async () => {
  await launchRiderApp(backend);
  await setProcessorFault(backend, {
    operation: 'verify',
    kind: 'lost_reply',
    count: 1,
  });
  await openStartScreen();

  await pressButton('Unlock bike');
  await screen.findByText('The card processor didn’t answer. Try again.');
  expect((await backend.firestore.collection('rides').get()).size).toBe(0);
  await pressButton('Try again');

  expect(await screen.findByText('Riding')).toBeOnTheScreen();
});

it('offers another bike after bike_unavailable', async () => {
  await launchRiderApp(backend);
  await openStartScreen();
  await backend.firestore
    .doc('fleets/fleet-1/bikes/bike-04217')
    .update({status: 'in_use'});

  await pressButton('Unlock bike');

  await screen.findByRole('button', {name: 'Find another bike'});
  expect(screen.getByRole('alert')).toHaveTextContent('Bike unavailable.');
});

it('shows the pending ride with retry and cancel after the app is killed while unlocking', async () => {
  const device = await launchRiderApp(backend);
  await configureLock(backend, DEFAULT_BLE_ID, {fault: 'unreachable'});
  await openStartScreen();
  await pressButton('Unlock bike');
  await screen.findByText('Unlock via Bluetooth');

  await restartApp(backend, device);
  await pressButton(/Unlock pending/);
  expect(await screen.findByText('Cancel ride')).toBeOnTheScreen();

  await configureLock(backend, DEFAULT_BLE_ID, {fault: null});
  await pressButton('Try again');
  expect(await screen.findByText('Riding')).toBeOnTheScreen();
});

describe('after a lock fails to open', () => {
  beforeEach(async () => {
    await launchRiderApp(backend);
    await configureLock(backend, DEFAULT_BLE_ID, {fault: 'will_not_open'});
    await openStartScreen();
    await pressButton('Unlock bike');
    await screen.findByText('The bike didn’t unlock');
  });

  it('fails the ride without a charge', async () => {
    expect((await waitForRideState(backend, 'failed')).bikeCode).toBe('04217');
    expect(await collectChargedCents(backend)).toEqual([]);
  });

  it('unlocks another bike', async () => {
    await pressButton('Scan another bike');
    await unlockBike('00002');

    expect((await waitForRideState(backend, 'active')).bikeCode).toBe('00002');
  });
});
