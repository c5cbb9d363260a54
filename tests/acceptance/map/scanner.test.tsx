import {screen} from '@testing-library/react-native';
import {createFakeDevice} from '../../../dev/fakes/fakeDevice';
import {deriveDocumentId} from '../../../functions/src/core/firestore';
import {
  fillField,
  launchApp,
  pressButton,
  pressTab,
} from '../../support/app/app';
import {setUpBackend} from '../../support/server/backend';
import {seedCard} from '../../support/server/payments';
import {sendCommand, startActiveRide} from '../../support/server/rides';
import {getPositionEast} from '../../support/server/rideScenario';
import {seedFleet, seedUser} from '../../support/server/seed';

const backend = setUpBackend();

beforeEach(async () => {
  await seedUser(backend);
  await seedCard(backend, 'rider');
});

async function openScanner() {
  const device = await launchApp(backend, {userId: 'rider'});
  await pressTab('Scan');
  // The torch responds only once the camera is running.
  await pressButton('Turn torch on');
  await screen.findByTestId('qr-scanner-torch');
  return device;
}

async function typeCode(code: string) {
  await fillField('Bike code', code);
  await pressButton('Find bike');
}

async function countLookups() {
  const limitId = deriveDocumentId('bikeCodeLookups', 'rider');
  const limit = await backend.firestore.doc(`rateLimits/${limitId}`).get();
  return limit.get('usedAt').length;
}

it('looks up a code once when ten frames contain it', async () => {
  await seedFleet(backend);
  const device = await openScanner();

  for (let index = 0; index < 10; index += 1) {
    device.scanner.scanCode('https://bikes.example/04217');
  }

  expect(
    await screen.findAllByRole('heading', {name: 'E-bike 04217'}),
  ).toHaveLength(1);
  expect(await countLookups()).toBe(1);
});

it('shows "Bike unavailable." for the URL of a bike in use', async () => {
  await seedFleet(backend, {bikes: [{status: 'in_use', lat: null, lng: null}]});
  const device = await openScanner();

  device.scanner.scanCode('https://bikes.example/04217');

  expect(
    await screen.findByRole('button', {name: 'Start ride'}),
  ).toBeDisabled();
  expect(screen.getByRole('heading', {name: 'E-bike 04217'})).toBeOnTheScreen();
  expect(screen.getByText('Bike unavailable.')).toBeOnTheScreen();
});

it('asks for confirmation before starting a bike 2 km away', async () => {
  await seedFleet(backend, {bikes: [getPositionEast(2000)]});
  await openScanner();
  await typeCode(' 04 217 ');
  expect(await screen.findByText('Test Fleet · 2.0 km away')).toBeOnTheScreen();

  await pressButton('Start ride');
  expect(await screen.findByText('This bike is 2.0 km away')).toBeOnTheScreen();

  await pressButton('Start anyway');
  expect(await screen.findByRole('button', {name: 'Back'})).toBeOnTheScreen();
});

it('lists both bikes when two operators use the code', async () => {
  await seedFleet(backend);
  await seedFleet(backend, {
    operator: {id: 'operator-2'},
    fleet: {id: 'fleet-2', name: 'Other Fleet'},
    pricing: {perMinuteCents: 12},
  });
  await openScanner();
  await typeCode('04217');
  await screen.findByText('Which bike is it?');

  await pressButton(/· Other Fleet/);

  expect(await screen.findByLabelText('Per minute: $0.12')).toBeOnTheScreen();
});

it('shows only the manual field when the camera is denied', async () => {
  const device = createFakeDevice(backend);
  device.permissions.setStatus('camera', 'requestable');
  device.permissions.setRequestResult('camera', 'blocked');
  await launchApp(backend, {userId: 'rider', device});

  await pressTab('Scan');

  expect(await screen.findByText(/^Allow the camera/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Bike code')).toBeOnTheScreen();
  expect(screen.queryByTestId('qr-scanner')).not.toBeOnTheScreen();
});

it('keeps an unknown code in the field', async () => {
  await openScanner();

  await typeCode('99999');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'No bike has this code. Check it and try again.',
  );
  expect(screen.getByLabelText('Bike code')).toHaveDisplayValue('99999');
});

it.each([
  ['https://bikes.example/?n=04217', 'Unlock bike'],
  ['https://bikes.example/?n=4217', 'Start ride'],
])('follows a scan of %s for bike 04217 with %j', async (url, buttonName) => {
  await seedFleet(backend);
  const device = await openScanner();

  device.scanner.scanCode(url);

  expect(
    await screen.findByRole('button', {name: buttonName}),
  ).toBeOnTheScreen();
});

it('opens the paused ride when the rider scans their own bike offline', async () => {
  await seedFleet(backend);
  await sendCommand(backend, await startActiveRide(backend), 'pause');
  const device = await openScanner();
  await screen.findByText('Ride paused');
  device.network.setMode('offline');

  device.scanner.scanCode('https://bikes.example/04217');

  expect(
    await screen.findByRole('button', {name: /^Resume/}),
  ).toBeOnTheScreen();
});
