import {encodeCell} from '../../../domain/geo/cells';
import {getBikeRef} from '../../../functions/src/data/fleets';
import {getOperatorCommandsRef} from '../../../functions/src/data/rides';
import {applyOperatorCommand} from '../../../functions/src/rides/applyOperatorCommand';
import {
  DEFAULT_BIKE_KEY,
  loadRide,
  requestRide,
  startActiveRide,
  submitEvent,
} from '../../support/server/rides';
import {
  getDefaultLock,
  getPositionEast,
  loadDefaultBike,
  loadMailSubjects,
  operateOverBluetooth,
  seedRideScenario,
  setMinute,
} from '../../support/server/rideScenario';
import {setUpServer} from '../../support/server/server';

const server = setUpServer();

const RELEASE_COMMAND = {type: 'release_bike', ...DEFAULT_BIKE_KEY};

let rideId: string;

beforeEach(async () => {
  await seedRideScenario(server);
  rideId = (await startActiveRide(server)).id;
  setMinute(server, 20);
});

async function submitCommand(command: object) {
  const commandRef = await getOperatorCommandsRef(server.firestore).add(
    command,
  );
  await applyOperatorCommand(server.dependencies, commandRef.id);
  return (await commandRef.get()).data();
}

it.each([
  [null, 700],
  [Date.parse('2027-05-10T08:10:00Z'), 400],
  [Date.parse('2030-01-01T00:00:00Z'), 700],
])('settles end_ride with endedAt=%s for %i', async (endedAt, totalCents) => {
  await submitCommand({type: 'end_ride', rideId, endedAt});

  expect(await loadRide(server, rideId)).toMatchObject({
    endReason: 'operator',
    totalCents,
  });
});

it.each([
  ['ridden', 'open'],
  ['parked', 'idle'],
] as const)('leaves a %s lock %s after end_ride', async (motion, expected) => {
  getDefaultLock(server).configure({motion});

  await submitCommand({type: 'end_ride', rideId});

  expect(getDefaultLock(server).getState()).toBe(expected);
});

it('refunds each minute once when several pauses sync after end_ride', async () => {
  const session = await requestRide(server);
  getDefaultLock(server).configure({fault: 'unreachable'});
  const events = (['pause', 'resume', 'pause'] as const).map(
    (action, index) => {
      setMinute(server, 30 + index);
      return operateOverBluetooth(server, session, action);
    },
  );
  setMinute(server, 40);
  await submitCommand({type: 'end_ride', rideId});

  for (const event of events) {
    await submitEvent(server, session.ride, event);
  }

  const {docs} = await server.firestore.collection('adjustments').get();
  expect(docs.map(adjustment => adjustment.get('amountCents'))).toEqual([300]);
});

it('sends no "Lock left open" mail for a lock that end_ride closes', async () => {
  getDefaultLock(server).configure({
    motion: 'parked',
    position: getPositionEast(0),
  });

  await submitCommand({type: 'end_ride', rideId});

  expect(await loadMailSubjects(server)).toEqual(['Your ride has ended']);
});

it("shows a released bike at its lock's position", async () => {
  getDefaultLock(server).configure({position: getPositionEast(300)});
  await submitCommand({type: 'end_ride', rideId});

  await submitCommand(RELEASE_COMMAND);

  expect(await loadDefaultBike(server)).toMatchObject(getPositionEast(300));
});

it('keeps a position that the operator set before release_bike', async () => {
  const position = getPositionEast(900);
  getDefaultLock(server).configure({position: getPositionEast(300)});
  await submitCommand({type: 'end_ride', rideId});
  await getBikeRef(server.firestore, DEFAULT_BIKE_KEY).update({
    ...position,
    geohash: encodeCell(position),
  });

  await submitCommand(RELEASE_COMMAND);

  expect(await loadDefaultBike(server)).toMatchObject(position);
});

it('lets the next ride unlock after release_bike', async () => {
  await submitCommand({type: 'end_ride', rideId});

  await submitCommand(RELEASE_COMMAND);

  expect((await startActiveRide(server)).state).toBe('active');
});

it.each([
  [RELEASE_COMMAND, /send end_ride first/],
  [{...RELEASE_COMMAND, bikeId: 'missing'}, /No bike missing/],
  [{type: 'end_ride', rideId: 'missing'}, /No ride missing/],
  [{type: 'end_ride'}, /rideId/],
])('rejects %j', async (command, reason) => {
  expect(await submitCommand(command)).toMatchObject({
    state: 'rejected',
    rejectionReason: expect.stringMatching(reason),
  });
});
