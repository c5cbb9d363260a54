import {screen, waitFor} from '@testing-library/react-native';
import {DAY_MS, HOUR_MS} from '../../../domain/time';
import {launchApp, pressButton} from '../../support/app/app';
import {enterBikeCode} from '../../support/app/rideScreens';
import {setUpBackend} from '../../support/server/backend';
import {startActiveRide} from '../../support/server/rides';
import {seedRiderWithCard} from '../../support/server/rideScenario';
import {seedFleet} from '../../support/server/seed';
import {INITIAL_TIME_MS} from '../../support/server/server';

const backend = setUpBackend();

beforeEach(() => seedRiderWithCard(backend, 'rider'));

async function openBikeSheet() {
  await launchApp(backend, {userId: 'rider'});
  await pressButton('E-bike 04217, Test Fleet, Available');
  return screen.findByRole('button', {name: 'Start ride'});
}

it('shows the rate, the condition and the parking area', async () => {
  await seedFleet(backend, {
    bikes: [{lastServicedAt: INITIAL_TIME_MS - 3 * DAY_MS}],
  });

  await openBikeSheet();

  for (const label of [
    'Unlock: $1.00',
    'Per minute: $0.30',
    'Daily cap: $15.00',
  ]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
  for (const text of [
    'Battery 80%',
    'Locked',
    'Lock battery 90%',
    'Serviced 3 days ago',
    'Parked at Test Square',
    'Free to leave in this fleet’s parking. Elsewhere in the zone costs $5.00.',
  ]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

it('hides the lock battery when the bike does not report it', async () => {
  await seedFleet(backend, {bikes: [{lockBatteryPct: null}]});

  await openBikeSheet();

  expect(screen.queryByText(/Lock battery/)).not.toBeOnTheScreen();
});

it('shows the range beside the battery', async () => {
  await seedFleet(backend, {bikes: [{batteryPct: 48, rangeMeters: 13_000}]});

  await openBikeSheet();

  expect(screen.getByText('48% · about 13 km')).toBeOnTheScreen();
});

it('shows the category and age of a fault in place of the service age', async () => {
  await seedFleet(backend);
  await backend.firestore.doc('fleets/fleet-1/bikes/bike-04217').update({
    lastServicedAt: INITIAL_TIME_MS - DAY_MS,
    lastFault: {
      category: 'brakes',
      reportedAt: INITIAL_TIME_MS - 2 * HOUR_MS,
      rideId: 'ride-1',
    },
  });

  await openBikeSheet();

  expect(
    screen.getByText('Brakes: problem reported 2 hours ago'),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/Serviced/)).not.toBeOnTheScreen();
});

it('shows "Park anywhere in the zone" in a free-floating fleet', async () => {
  await seedFleet(backend, {fleet: {outOfAreaFeeCents: 0}, parkingAreas: []});

  await openBikeSheet();

  expect(screen.getByText('Park anywhere in the zone')).toBeOnTheScreen();
});

it('hides Book for a type without booking prices', async () => {
  await seedFleet(backend, {
    pricing: {halfDayCents: null, fullDayCents: null, perExtraDayCents: null},
  });

  await openBikeSheet();

  expect(screen.queryByRole('button', {name: 'Book'})).not.toBeOnTheScreen();
});

it.each([
  ['bikes/bike-04217', {bleId: null}],
  ['pricing/ebike', {unlockFeeCents: -1}],
])('shows "Bike unavailable." when %s changes to %j', async (path, fields) => {
  await seedFleet(backend);
  await openBikeSheet();

  await backend.firestore.doc(`fleets/fleet-1/${path}`).update(fields);

  expect(await screen.findByText('Bike unavailable.')).toBeOnTheScreen();
});

it('labels a bike with status maintenance as in repair', async () => {
  await seedFleet(backend, {bikes: [{status: 'maintenance'}]});
  await launchApp(backend, {userId: 'rider'});

  await enterBikeCode();

  expect(await screen.findByText('This bike is in repair.')).toBeOnTheScreen();
});

it('highlights the pin of the bike in the sheet', async () => {
  await seedFleet(backend);

  await openBikeSheet();

  expect(
    screen.getByTestId('map-marker-selectedBike', {
      includeHiddenElements: true,
    }),
  ).toHaveAccessibleName('E-bike 04217, Test Fleet, Available');
});

it('lets the rider choose among bikes at one coordinate', async () => {
  await seedFleet(backend, {bikes: [{}, {qrCode: '04218', batteryPct: 35}]});
  await launchApp(backend, {userId: 'rider'});

  await pressButton('2 bikes, 2 available');
  await pressButton(/E-bike 04218/);

  expect(await screen.findByText('Battery 35%')).toBeOnTheScreen();
});

it('closes once a ride has started', async () => {
  await seedFleet(backend);
  const startButton = await openBikeSheet();

  await startActiveRide(backend);

  await waitFor(() => expect(startButton).not.toBeOnTheScreen());
});
