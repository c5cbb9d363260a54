import {act, screen} from '@testing-library/react-native';
import {createFakeDevice} from '../../../dev/fakes/fakeDevice';
import {launchApp, pressButton} from '../../support/app/app';
import {
  completeOnboarding,
  signInWithEmail,
} from '../../support/app/onboarding';
import {setUpBackend} from '../../support/server/backend';
import {sendCommand, startActiveRide} from '../../support/server/rides';
import {seedRiderWithCard} from '../../support/server/rideScenario';
import {seedFleet} from '../../support/server/seed';

const backend = setUpBackend();
const STICKER_URL = 'https://links.example/bike/04217';

beforeEach(() => seedFleet(backend));

async function launchAppAsRider() {
  await seedRiderWithCard(backend, 'rider');
  const device = await launchApp(backend, {userId: 'rider'});
  await screen.findByRole('tab', {name: 'Trips'});
  return device;
}

function findBikeSheet() {
  return screen.findByRole('heading', {name: 'E-bike 04217'});
}

it('opens the Bike Sheet after sign-up', async () => {
  const device = createFakeDevice(backend);
  device.links.openUrl(STICKER_URL);
  await launchApp(backend, {device});

  await signInWithEmail(backend, 'new@example.com');
  await completeOnboarding();

  expect(await findBikeSheet()).toBeOnTheScreen();
});

it('opens the chosen bike when two fleets use the code', async () => {
  await seedFleet(backend, {
    fleet: {id: 'fleet-2', name: 'Other Fleet'},
    bikes: [{type: 'cargo'}],
  });
  const device = await launchAppAsRider();
  act(() => device.links.openUrl(STICKER_URL));
  await screen.findByText(/Several fleets use this code/);

  await pressButton(/Other Fleet/);

  expect(
    await screen.findByRole('heading', {name: 'Cargo bike 04217'}),
  ).toBeOnTheScreen();
});

it('shows an error for an unknown code', async () => {
  const device = await launchAppAsRider();

  act(() => device.links.openUrl('anyspoke://bike/99999'));

  expect(await screen.findByText(/No bike has this code/)).toBeOnTheScreen();
});

it('retries a look-up that failed offline', async () => {
  const device = await launchAppAsRider();
  act(() => device.network.setMode('offline'));
  act(() => device.links.openUrl(STICKER_URL));
  await screen.findByText('We couldn’t open this bike');
  act(() => device.network.setMode('online'));

  await pressButton('Try again');

  expect(await findBikeSheet()).toBeOnTheScreen();
});

it("opens the paused ride for the sticker of the rider's own bike", async () => {
  const device = await launchAppAsRider();
  await sendCommand(backend, await startActiveRide(backend), 'pause');
  await screen.findByText('Ride paused');

  act(() => device.links.openUrl(STICKER_URL));

  expect(
    await screen.findByRole('button', {name: /^Resume/}),
  ).toBeOnTheScreen();
});
