import {screen, waitFor} from '@testing-library/react-native';
import {createFakeDevice} from '../../../dev/fakes/fakeDevice';
import {HOUR_MS, MINUTE_MS} from '../../../domain/time';
import {getUserRef} from '../../../functions/src/data/users';
import {pressButton, pressTab, restartApp} from '../../support/app/app';
import {
  enterBikeCode,
  launchRiderApp,
  unlockBike,
} from '../../support/app/rideScreens';
import {setUpBackend} from '../../support/server/backend';
import {
  flagDefaultBikeForMaintenance,
  loadRiderReservation,
  requestReservation,
  RESERVABLE_FLEET,
} from '../../support/server/reservations';
import {
  getPositionEast,
  seedRiderWithCard,
} from '../../support/server/rideScenario';
import {waitUntil} from '../../support/waitUntil';

const AVAILABLE_PIN = 'E-bike 04217, Test Fleet, Available';
const RESERVED_PIN = 'E-bike 04217, Test Fleet, Reserved';

const backend = setUpBackend();

function findCountdown() {
  return screen.findByRole('timer', {name: '10:00 left'});
}

async function reserveBikeFromMap(device = createFakeDevice(backend)) {
  await launchRiderApp(
    backend,
    {...RESERVABLE_FLEET, bikes: [getPositionEast(80)]},
    device,
  );
  await pressButton(AVAILABLE_PIN);
  await pressButton('Reserve');
  await findCountdown();
  await waitFor(() =>
    expect(screen.queryByText('Start ride')).not.toBeOnTheScreen(),
  );
  return device;
}

it('shows both offers on the Bike Sheet when the operator sets them', async () => {
  await launchRiderApp(backend, {
    pricing: {reservationMinutes: 10, faultWaiverSeconds: 180},
  });

  await enterBikeCode();

  expect(await screen.findByText(/Reserve free for 10 min/)).toBeOnTheScreen();
  expect(screen.getByText(/End free within 3 min/)).toBeOnTheScreen();
});

it('shows neither offer otherwise', async () => {
  await launchRiderApp(backend);

  await enterBikeCode();
  await screen.findByText('Start ride');

  expect(screen.queryByText(/reserv|faulty/i)).not.toBeOnTheScreen();
});

it('counts down with the distance, and starts from the card', async () => {
  await reserveBikeFromMap();
  expect(screen.getByText('Reserved · 80 m away')).toBeOnTheScreen();

  await pressButton('Start reserved bike');
  await pressButton('Unlock bike');

  expect(await screen.findByText('Riding')).toBeOnTheScreen();
});

it('starts the reserved bike from the scanner and the Bike Sheet', async () => {
  await reserveBikeFromMap();

  await unlockBike();

  expect(await loadRiderReservation(backend)).toBeNull();
});

it('opens the Bike Sheet from Start when a requirement is unmet', async () => {
  await reserveBikeFromMap();
  await getUserRef(backend.firestore, 'rider').update({
    outstandingBalanceCents: 400,
  });
  await pressTab('Wallet');
  await screen.findAllByText(/\$4\.00/);

  await pressButton('Start reserved bike');

  expect(
    await screen.findByRole('button', {name: 'Start ride'}),
  ).toBeDisabled();
});

it("schedules a reminder 2 minutes before expiry by the phone's clock, until Cancel", async () => {
  const device = createFakeDevice(backend);
  const {clock, reminders} = device;
  const getDelayMinutes = () =>
    reminders
      .getReminders('ride')
      .map(({triggerAt}) =>
        Math.round((triggerAt - clock.getCurrentTimeMs()) / MINUTE_MS),
      );
  clock.advanceTime(2 * HOUR_MS);

  await reserveBikeFromMap(device);
  await waitFor(() => expect(getDelayMinutes()).toEqual([8]));

  await pressButton('Cancel reservation');
  await waitFor(() => expect(getDelayMinutes()).toEqual([]));
});

it('makes the bike available again on Cancel', async () => {
  await reserveBikeFromMap();

  await pressButton('Cancel reservation');

  await screen.findByRole('button', {name: AVAILABLE_PIN});
  await waitFor(() =>
    expect(screen.queryByRole('timer')).not.toBeOnTheScreen(),
  );
});

it("counts by the server's clock when the phone's is wrong", async () => {
  const device = createFakeDevice(backend);
  device.clock.advanceTime(2 * HOUR_MS);

  await reserveBikeFromMap(device);

  expect(screen.queryByText('Reservation expired')).not.toBeOnTheScreen();
});

it('keeps counting after an offline restart, and says when it has expired', async () => {
  const device = await reserveBikeFromMap();
  await waitUntil(async () =>
    (await device.storage.getItem('persist:reservation'))?.includes('04217'),
  );
  device.network.setMode('offline');
  await restartApp(backend, device);
  await findCountdown();

  device.clock.advanceTime(10 * MINUTE_MS);
  await screen.findByText('Reservation expired');
  await pressButton('Dismiss');

  expect(screen.queryByText('Reservation expired')).not.toBeOnTheScreen();
});

it('says when the operator takes the bike out of service', async () => {
  await reserveBikeFromMap();

  await flagDefaultBikeForMaintenance(backend);

  expect(
    await screen.findByText(/E-bike 04217 is no longer available/),
  ).toBeOnTheScreen();
});

it('shows the bike as reserved to another rider until it expires', async () => {
  const device = await launchRiderApp(backend, {
    ...RESERVABLE_FLEET,
    bikes: [{}],
  });
  await seedRiderWithCard(backend, 'holder');
  await requestReservation(backend, 'holder');

  await pressButton(RESERVED_PIN);
  expect(
    await screen.findByRole('button', {name: 'Start ride'}),
  ).toBeDisabled();
  await pressButton('Close');
  device.clock.advanceTime(10 * MINUTE_MS);

  expect(
    await screen.findByRole('button', {name: AVAILABLE_PIN}),
  ).toBeOnTheScreen();
});
