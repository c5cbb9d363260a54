import {screen} from '@testing-library/react-native';
import {createFakeDevice, type FakeDevice} from '../../../dev/fakes/fakeDevice';
import type {Ride} from '../../../domain/schemas/ride';
import {MINUTE_MS} from '../../../domain/time';
import {getRidesRef} from '../../../functions/src/data/rides';
import {recoverRideSession} from '../../../src/redux/features/ride/rideSession';
import type {AppBackend, TestBackend} from '../server/backend';
import {startActiveRide} from '../server/rides';
import {
  collectChargedCents,
  getPositionEast,
  seedRideScenario,
} from '../server/rideScenario';
import {waitUntil} from '../waitUntil';
import {fillField, getAppStore, launchApp, pressButton, pressTab} from './app';

const PARKING_AREA_HALF_WIDTH_METERS = 10;

/** Seeds a fleet and a rider with a card, and opens the app as that rider. */
export async function launchRiderApp(
  backend: TestBackend,
  fleetOverrides?: Parameters<typeof seedRideScenario>[1],
  device = createFakeDevice(backend),
): Promise<FakeDevice> {
  await seedRideScenario(backend, fleetOverrides);
  return launchApp(backend, {userId: 'rider', device});
}

/** Opens the app on Active ride at the instant of the unlock, for a test whose subject is not the unlock. */
export async function launchAppInRide(
  backend: AppBackend,
  fleetOverrides?: Parameters<typeof seedRideScenario>[1],
  device = createFakeDevice(backend),
): Promise<FakeDevice> {
  await seedRideScenario(backend, fleetOverrides);
  await startActiveRide(backend);
  await launchApp(backend, {userId: 'rider', device});
  await pressButton(/Ride in progress/);
  await getAppStore().dispatch(recoverRideSession());
  await screen.findByText('Riding');
  return device;
}

export async function enterBikeCode(code = '04217'): Promise<void> {
  await pressTab('Scan');
  await fillField('Bike code', code);
  await pressButton('Find bike');
}

export async function openStartScreen(code?: string): Promise<void> {
  await enterBikeCode(code);
  await pressButton('Start ride');
}

export async function unlockBike(code?: string): Promise<void> {
  await openStartScreen(code);
  await pressButton('Unlock bike');
  await screen.findByText('Riding');
}

/** Ends the ride where no fee applies, and stops at Feedback. */
export async function endRide(): Promise<void> {
  await pressButton('End ride');
  await pressButton('Lock and end ride');
  await screen.findByText('How was your ride?');
}

/** Moves the clock that the server, the locks and the phone share. */
export function advanceMinutes({clock}: AppBackend, minuteCount: number): void {
  clock.advanceTime(minuteCount * MINUTE_MS);
}

/** `distanceMeters` is measured east from the edge of the default parking area. */
export function moveRiderFromParkingArea(
  device: FakeDevice,
  distanceMeters: number,
): void {
  const eastMeters = PARKING_AREA_HALF_WIDTH_METERS + distanceMeters;
  device.location.setPosition(getPositionEast(eastMeters));
}

export function waitForRideState(
  {firestore}: TestBackend,
  state: Ride['state'],
): Promise<Ride> {
  const query = getRidesRef(firestore).where('state', '==', state);
  return waitUntil(async () => (await query.get()).docs[0]?.data());
}

/** Waits for the first charge and for every call and payment that could add another, then returns the amounts. */
export async function waitForChargedCents(
  backend: AppBackend,
): Promise<number[]> {
  await waitUntil(() => backend.cardProcessor.getReport().charges.length > 0);
  await backend.functions.waitUntilIdle();
  return collectChargedCents(backend);
}

/** A device that reports "<callable> request" and "<callable> reply" as they occur. */
export function createObservedDevice(
  backend: TestBackend,
  onEvent: (event: string) => void,
): FakeDevice {
  const device = createFakeDevice(backend);
  const {wrapFetch} = device.network;
  device.network.wrapFetch = baseFetch =>
    wrapFetch(async (input, init) => {
      const url = String(input);
      if (!url.startsWith(backend.addresses.functionsUrl)) {
        return baseFetch(input, init);
      }
      const callableName = url.split('/').at(-1);
      onEvent(`${callableName} request`);
      const response = await baseFetch(input, init);
      onEvent(`${callableName} reply`);
      return response;
    });
  return device;
}
