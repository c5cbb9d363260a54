import {runTransaction} from '../../../functions/src/core/transaction';
import {getBikeRef} from '../../../functions/src/data/fleets';
import {getBikeClaimRef, getRideRef} from '../../../functions/src/data/rides';
import {
  loadRideWithBike,
  updateRideBike,
} from '../../../functions/src/rides/updateRideBike';
import {buildRide} from '../../support/builders/ride';
import {expectRefusal} from '../../support/server/refusals';
import {
  requestReservation,
  RESERVABLE_FLEET,
} from '../../support/server/reservations';
import {
  DEFAULT_BIKE_KEY,
  endRide,
  requestRide,
  startActiveRide,
} from '../../support/server/rides';
import {
  loadDefaultBike,
  seedRiderWithCard,
  seedRideScenario,
} from '../../support/server/rideScenario';
import {setUpServer} from '../../support/server/server';

const server = setUpServer();

beforeEach(async () => {
  await seedRideScenario(server, RESERVABLE_FLEET);
  await seedRiderWithCard(server, 'other');
});

function setBikeAvailable() {
  return getBikeRef(server.firestore, DEFAULT_BIKE_KEY).update({
    status: 'available',
  });
}

/** Release 1.0.0 wrote no `bikeClaims` document. */
async function startVersion1Ride() {
  const ride = await startActiveRide(server);
  await getBikeClaimRef(server.firestore, DEFAULT_BIKE_KEY).delete();
  return ride;
}

describe.each([
  ['startRide', requestRide],
  ['reserveBike', requestReservation],
])('%s', (_name, sendRequest) => {
  it.each([
    ['fleet_unavailable', 'fleets/fleet-1', {boundary: null}],
    ['fleet_unavailable', 'operators/operator-1', {taxRatePct: 200}],
    ['fleet_unavailable', 'operatorSettings/operator-1', {lockMasterKey: null}],
    [
      'pricing_unavailable',
      'fleets/fleet-1/pricing/ebike',
      {unlockFeeCents: -1},
    ],
    ['bike_unavailable', 'fleets/fleet-1/bikes/bike-04217', {bleId: null}],
  ] as const)(
    'refuses with %s before the claim when %s has %j',
    async (reason, path, fields) => {
      await server.firestore.doc(path).update(fields);

      await expectRefusal(sendRequest(server), reason);

      const bike = await getBikeRef(server.firestore, DEFAULT_BIKE_KEY).get();
      expect(bike.get('status')).toBe('available');
    },
  );

  it('refuses a bike whose status an operator set to available during a ride', async () => {
    await startActiveRide(server);
    await setBikeAvailable();

    await expectRefusal(sendRequest(server, 'other'), 'bike_unavailable');
  });
});

it('refuses a bike whose status an operator set to available during a version 1 ride', async () => {
  await startVersion1Ride();
  await setBikeAvailable();

  await expectRefusal(requestRide(server, 'other'), 'bike_unavailable');
});

it('starts a bike that an operator set to available after an unreleased version 1 ride', async () => {
  const ride = buildRide({state: 'failed', isLockReleased: false});
  await getRideRef(server.firestore, ride.id).set(ride);

  expect((await requestRide(server, 'other')).ride.state).toBe('unlocking');
});

it('ignores a change of a ride after a newer ride has claimed its bike', async () => {
  const activeRide = await startActiveRide(server);
  const endedRide = await endRide(server, activeRide);
  await startActiveRide(server, 'other');

  await runTransaction(server.firestore, async transaction =>
    updateRideBike(
      transaction,
      server.firestore,
      (await loadRideWithBike(transaction, server.firestore, activeRide)).bike,
      activeRide,
      endedRide,
    ),
  );

  expect(await loadDefaultBike(server)).toMatchObject({
    status: 'in_use',
    lat: null,
  });
});
