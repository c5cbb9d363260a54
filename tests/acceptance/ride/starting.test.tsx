import {screen} from '@testing-library/react-native';
import {pressButton, restartApp} from '../../support/app/app';
import {
  launchRiderApp,
  openStartScreen,
  unlockBike,
  waitForRideState,
} from '../../support/app/rideScreens';
import {setUpBackend} from '../../support/server/backend';
import {configureLock} from '../../support/server/lockSimulator';
import {
  readProcessorState,
  seedCard,
  setProcessorFault,
  TEST_CARDS,
} from '../../support/server/payments';
import {DEFAULT_BLE_ID} from '../../support/server/rideScenario';

const backend = setUpBackend();

it('shows the decline reason, and unlocks on Try again with another card', async () => {
  await launchRiderApp(backend);
  await seedCard(backend, 'rider', TEST_CARDS.frozen);
  await openStartScreen();

  await pressButton('Unlock bike');
  await screen.findByText('The card was declined. The bank has frozen it.');
  await seedCard(backend, 'rider', TEST_CARDS.mastercard);
  await pressButton('Try again');

  expect(await screen.findByText('Riding')).toBeOnTheScreen();
});

it('starts no ride when the card processor does not answer, and unlocks on Try again', async () => {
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

it('says "Bike unavailable." and offers another when someone else took the bike', async () => {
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

it('charges nothing for a bike that fails to open, and starts the next one', async () => {
  await launchRiderApp(backend);
  await configureLock(backend, DEFAULT_BLE_ID, {fault: 'will_not_open'});
  await openStartScreen();

  await pressButton('Unlock bike');
  await screen.findByText('The bike didn’t unlock');
  await pressButton('Scan another bike');
  await unlockBike('00002');

  expect((await waitForRideState(backend, 'failed')).bikeCode).toBe('04217');
  expect((await readProcessorState(backend)).charges).toEqual([]);
});
