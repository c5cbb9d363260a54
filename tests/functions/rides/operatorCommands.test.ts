import {getOperatorCommandsRef} from '../../../functions/src/data/rides';
import {applyOperatorCommand} from '../../../functions/src/rides/applyOperatorCommand';
import {
  DEFAULT_BIKE_KEY,
  loadRide,
  startActiveRide,
} from '../../support/server/rides';
import {
  getDefaultLock,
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
