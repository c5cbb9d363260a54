import {
  screen,
  userEvent,
  waitFor,
  within,
} from '@testing-library/react-native';
import {createFakeDevice, type FakeDevice} from '../../../dev/fakes/fakeDevice';
import {HOUR_MS, MINUTE_MS} from '../../../domain/time';
import {getBikeRef} from '../../../functions/src/data/fleets';
import {getFleetAccessRef, getUserRef} from '../../../functions/src/data/users';
import {BikeSheet} from '../../../src/screens/map/BikeSheet';
import {
  launchApp,
  pressButton,
  pressTab,
  restartApp,
} from '../../support/app/app';
import {enterBikeCode, launchRiderApp} from '../../support/app/rideScreens';
import {setUpBackend} from '../../support/server/backend';
import {
  flagDefaultBikeForMaintenance,
  loadRiderReservation,
  requestReservation,
  RESERVABLE_FLEET,
} from '../../support/server/reservations';
import {DEFAULT_BIKE_KEY} from '../../support/server/rides';
import {
  getPositionEast,
  seedRiderWithCard,
  seedRideScenario,
} from '../../support/server/rideScenario';
import {seedFleetAccess} from '../../support/server/seed';
import {waitUntil} from '../../support/waitUntil';

const AVAILABLE_PIN = 'E-bike 04217, Test Fleet, Available';
const RESERVED_PIN = 'E-bike 04217, Test Fleet, Reserved';

const backend = setUpBackend();

function findCountdown() {
  return screen.findByRole('timer', {name: '10:00 left'});
}

function waitForSheetToClose() {
  return waitFor(() =>
    expect(screen.queryByText('Report problem')).not.toBeOnTheScreen(),
  );
}

function getSheet() {
  return within(screen.UNSAFE_getByType(BikeSheet));
}

async function launchWithReservation(
  overrides: Parameters<typeof seedRideScenario>[1] = {},
) {
  await seedRideScenario(backend, {...RESERVABLE_FLEET, ...overrides});
  await requestReservation(backend);
  const device = await launchApp(backend, {userId: 'rider'});
  await findCountdown();
  return device;
}

async function reserveBikeFromMap(device = createFakeDevice(backend)) {
  await launchRiderApp(
    backend,
    {...RESERVABLE_FLEET, bikes: [getPositionEast(80)]},
    device,
  );
  await pressButton(AVAILABLE_PIN);
  await pressButton('Reserve');
  await waitForSheetToClose();
  await findCountdown();
  return device;
}

async function restartOffline(device: FakeDevice, storedPattern: RegExp) {
  await waitUntil(async () =>
    (await device.storage.getItem('persist:reservation'))?.match(storedPattern),
  );
  device.network.setMode('offline');
  await restartApp(backend, device);
}

it('shows both offers on the Bike Sheet when the operator sets them', async () => {
  await launchRiderApp(backend, {
    pricing: {reservationMinutes: 10, faultWaiverSeconds: 180},
  });

  await enterBikeCode();

  expect(await screen.findByText(/Reserve free for 10 min/)).toBeOnTheScreen();
  expect(
    screen.getByText(/Return a faulty bike within 3 min and pay nothing/),
  ).toBeOnTheScreen();
});

it('shows no offer without reservationMinutes and faultWaiverSeconds', async () => {
  await launchRiderApp(backend);

  await enterBikeCode();
  await screen.findByText('Start ride');

  expect(screen.queryByText(/reserv|faulty/i)).not.toBeOnTheScreen();
});

it('shows the distance to the bike on the card', async () => {
  await reserveBikeFromMap();

  expect(screen.getByText('Reserved · 80 m away')).toBeOnTheScreen();
});

it('unlocks from the card within 100 m', async () => {
  await launchWithReservation();

  await pressButton('Unlock reserved bike');

  expect(await screen.findByText('Riding')).toBeOnTheScreen();
});

it('asks for confirmation on the card beyond 100 m', async () => {
  await launchWithReservation({bikes: [getPositionEast(400)]});
  await screen.findByText('Reserved · 400 m away');

  await pressButton('Start reserved bike');

  expect(
    await screen.findByText('You’re not at the bike yet'),
  ).toBeOnTheScreen();
});

describe('the Bike Sheet of the reserved bike', () => {
  beforeEach(async () => {
    await launchWithReservation();
    await enterBikeCode();
    await screen.findByText('Unlock bike');
  });

  it('shows the countdown', () => {
    expect(
      getSheet().getByRole('timer', {name: '10:00 left'}),
    ).toBeOnTheScreen();
  });

  it('cancels the reservation', async () => {
    await userEvent.press(
      getSheet().getByRole('button', {name: 'Cancel reservation'}),
    );

    await screen.findByRole('button', {name: 'Reserve'});
    expect(await loadRiderReservation(backend)).toBeNull();
  });

  it('unlocks', async () => {
    await pressButton('Unlock bike');

    expect(await screen.findByText('Riding')).toBeOnTheScreen();
  });
});

describe('one minute before the fleet closes', () => {
  beforeEach(async () => {
    await launchRiderApp(backend, {
      ...RESERVABLE_FLEET,
      fleet: {hours: [{weekday: 1, open: '07:00', close: '08:01'}]},
      bikes: [{}],
    });
    await pressButton(AVAILABLE_PIN);
  });

  it('shows the closing time on the Bike Sheet', async () => {
    expect(await screen.findByText(/Closes at 08:01/)).toBeOnTheScreen();
    expect(screen.getByText('Reserve free until 08:01.')).toBeOnTheScreen();
  });

  it('counts down to the closing time', async () => {
    await pressButton('Reserve');
    await waitForSheetToClose();

    expect(
      await screen.findByRole('timer', {name: /^0?1:00 left/}),
    ).toBeOnTheScreen();
  });
});

it('opens the Bike Sheet from Start when a requirement is unmet', async () => {
  await launchWithReservation();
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

it("schedules a reminder 2 minutes before expiry by the phone's clock", async () => {
  const device = createFakeDevice(backend);
  device.clock.advanceTime(2 * HOUR_MS);

  await reserveBikeFromMap(device);

  await waitFor(() =>
    expect(device.reminders.getReminders('ride')).toMatchObject([
      {triggerAt: Date.parse('2027-05-10T10:08:00Z')},
    ]),
  );
});

it.each([
  ['Cancel', () => pressButton('Cancel reservation')],
  ['a revocation', () => flagDefaultBikeForMaintenance(backend)],
  [
    "the bike's deletion",
    () => getBikeRef(backend.firestore, DEFAULT_BIKE_KEY).delete(),
  ],
])('removes the reminder after %s', async (_cause, endReservation) => {
  const {reminders} = await launchWithReservation();
  await waitUntil(() => reminders.getReminders('ride').length === 1);

  await endReservation();

  await waitFor(() => expect(reminders.getReminders('ride')).toEqual([]));
});

it('makes the bike available again on Cancel', async () => {
  await reserveBikeFromMap();

  await pressButton('Cancel reservation');

  await screen.findByRole('button', {name: AVAILABLE_PIN});
  await waitFor(() =>
    expect(screen.queryByRole('timer')).not.toBeOnTheScreen(),
  );
});

it('keeps the countdown after an offline restart', async () => {
  const device = await launchWithReservation();

  await restartOffline(device, /04217/);

  expect(await findCountdown()).toBeOnTheScreen();
});

it('shows a dismissible banner after an offline expiry', async () => {
  const {network} = await launchWithReservation();
  network.setMode('offline');

  backend.clock.advanceTime(10 * MINUTE_MS);
  await screen.findByText('Reservation expired');
  await pressButton('Dismiss');

  expect(screen.queryByText('Reservation expired')).not.toBeOnTheScreen();
});

it.each([
  ['sets the status maintenance', () => flagDefaultBikeForMaintenance(backend)],
  [
    'revokes the fleet access',
    () => getFleetAccessRef(backend.firestore, 'rider', 'fleet-1').delete(),
  ],
])(
  'stays ended offline after the operator %s',
  async (_cause, revokeReservation) => {
    await seedFleetAccess(backend, 'rider', 'fleet-1');
    const device = await launchWithReservation({fleet: {private: true}});
    await revokeReservation();
    await screen.findByText('Reservation ended');

    await restartOffline(device, /"revokedReservationId":"(?!null)/);

    expect(
      await screen.findByText('E-bike 04217 is no longer available.'),
    ).toBeOnTheScreen();
  },
);

describe("another rider's reservation", () => {
  beforeEach(async () => {
    await seedRideScenario(backend, {...RESERVABLE_FLEET, bikes: [{}]});
    await seedRiderWithCard(backend, 'holder');
    await requestReservation(backend, 'holder');
  });

  it('shows as reserved on a phone that is 15 minutes fast', async () => {
    const device = createFakeDevice(backend);
    device.clock.advanceTime(15 * MINUTE_MS);
    await launchApp(backend, {userId: 'rider', device});

    await pressButton(RESERVED_PIN);

    await screen.findByText('This bike is reserved.');
    expect(screen.getByRole('button', {name: 'Start ride'})).toBeDisabled();
  });

  it('becomes available at expiresAt on an open map', async () => {
    await launchApp(backend, {userId: 'rider'});
    await screen.findByRole('button', {name: RESERVED_PIN});

    backend.clock.advanceTime(10 * MINUTE_MS);

    expect(
      await screen.findByRole('button', {name: AVAILABLE_PIN}),
    ).toBeOnTheScreen();
  });
});
