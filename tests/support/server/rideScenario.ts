import {createRectangle} from '../../../dev/seed/createGeofence';
import {DEMO_CITY_CENTER} from '../../../dev/seed/demoCityCenter';
import type {RideSession} from '../../../domain/callables/rides';
import {offsetPosition} from '../../../domain/geo/bounds';
import {
  COMMAND_LIFETIME_MS,
  createLockRequest,
} from '../../../domain/lock/lockProtocol';
import type {RideAction} from '../../../domain/schemas/lock';
import type {EndDetails, RideEvent} from '../../../domain/schemas/ride';
import {MINUTE_MS} from '../../../domain/time';
import {loadRequiredDocument} from '../../../functions/src/core/firestore';
import {getBikeRef} from '../../../functions/src/data/fleets';
import {getOutgoingMailRef} from '../../../functions/src/data/mail';
import {reconcileRides} from '../../../functions/src/rides/reconcileRides';
import {buildEndDetails} from '../builders/ride';
import type {TestBackend} from './backend';
import {finishPendingPayments, readProcessorState, seedCard} from './payments';
import {DEFAULT_BIKE_KEY} from './rides';
import {seedFleet, seedUser} from './seed';
import {INITIAL_TIME_MS, type TestServer} from './server';

export const DEFAULT_BLE_ID = 'AS-04217';
export const SECOND_BIKE = {bikeId: 'bike-00002'};

/** The default fleet with a second bike, and the user `rider` with a card. */
export async function seedRideScenario(
  backend: TestBackend,
  overrides: Parameters<typeof seedFleet>[1] = {},
): Promise<void> {
  await Promise.all([
    seedFleet(backend, {bikes: [{}, {qrCode: '00002'}], ...overrides}),
    seedRiderWithCard(backend, 'rider'),
  ]);
}

export async function seedRiderWithCard(backend: TestBackend, userId: string) {
  await seedUser(backend, {id: userId});
  await seedCard(backend, userId);
}

/** Sets the server's and the locks' clock to `minute` minutes after its initial time. */
export function setMinute({clock}: TestServer, minute: number): void {
  clock.setTime(INITIAL_TIME_MS + minute * MINUTE_MS);
}

export function reconcileAtMinute(server: TestServer, minute: number) {
  setMinute(server, minute);
  return reconcileRides(server.dependencies);
}

/** Sorted. */
export async function loadMailSubjects({firestore}: TestBackend) {
  const {docs} = await getOutgoingMailRef(firestore).get();
  return docs.map(mail => mail.data().message?.subject).sort();
}

/** The default parking area ends 10 m east of the centre, and the boundary 2,000 m. */
export function getPositionEast(eastMeters: number) {
  return offsetPosition(DEMO_CITY_CENTER, {eastMeters});
}

/** Parking areas from 5 km east of the centre onwards. */
export function createDistantAreas(areaCount: number) {
  return Array.from({length: areaCount}, (_, index) => ({
    id: `distant-${index}`,
    polygon: createRectangle(getPositionEast(5000 + 50 * index), 10),
  }));
}

export function getDefaultLock({lockGateway}: TestServer) {
  return lockGateway.getLock(DEFAULT_BLE_ID);
}

/** Operates the lock without the server, and returns the event that a phone would queue. */
export function operateOverBluetooth(
  server: TestServer,
  {ride, tokens}: RideSession,
  action: RideAction,
  endDetails: Partial<EndDetails> = {},
): Extract<RideEvent, {kind: 'acknowledgement'}> {
  const lock = server.lockGateway.getLock(ride.bleId);
  const request = createLockRequest(
    {
      id: ride.id,
      sequenceNumber: lock.getLog().filter(({rideId}) => rideId === ride.id)
        .length,
    },
    tokens,
    {action, expiresAt: server.clock.getCurrentTimeMs() + COMMAND_LIFETIME_MS},
  );
  const {error, acknowledgements} = lock.handleRequest(request, 'ble');
  const [acknowledgement] = acknowledgements;
  if (error || !acknowledgement) {
    throw new Error(`The lock refused ${action} with ${error}`);
  }
  return {
    kind: 'acknowledgement',
    acknowledgement,
    endDetails: action === 'end' ? buildEndDetails(endDetails) : null,
  };
}

export function loadDefaultBike({firestore}: TestBackend) {
  return loadRequiredDocument(getBikeRef(firestore, DEFAULT_BIKE_KEY));
}

/** Sends pending payments, then returns the amount of each charge at the processor. */
export async function collectChargedCents(
  backend: TestBackend,
): Promise<number[]> {
  await finishPendingPayments(backend);
  const {charges} = await readProcessorState(backend);
  return charges.map(charge => charge.amountCents);
}
