import fc from 'fast-check';
import type {NetworkMode} from '../../dev/fakes/fakeNetwork';
import type {LockFault} from '../../dev/lockGateway/lockSettings';
import type {
  LockAcknowledgement,
  LockTransport,
} from '../../domain/schemas/lock';
import {DAY_MS, MINUTE_MS} from '../../domain/time';
import {reconcileRides} from '../../functions/src/rides/reconcileRides';
import {performRideAction} from '../../src/redux/features/ride/performRideAction';
import type {RideActionRequest} from '../../src/redux/features/ride/rideAttemptSlice';
import {syncRideEvents} from '../../src/redux/features/ride/rideQueue';
import {startRide} from '../../src/redux/features/ride/rideSession';
import {selectRejectedEvents} from '../../src/redux/features/ride/selectors';
import {
  createRidePhone,
  deliverRequest,
  END_REQUEST,
  type RidePhone,
} from '../support/app/ridePhone';
import {DEFAULT_BIKE_KEY, loadRide} from '../support/server/rides';
import {
  collectChargedCents,
  getDefaultLock,
  seedRideScenario,
} from '../support/server/rideScenario';
import {startServer, type TestServer} from '../support/server/server';

const SEED = 20270510;
const RUN_COUNT = 25;
const TIMEOUT_MS = 4 * MINUTE_MS;

interface Channel {
  transports: LockTransport[];
  networkMode: NetworkMode;
  gatewayFault?: LockFault;
  bluetoothFailure?: 'no_reply';
}

const BLUETOOTH_CHANNEL: Channel = {
  transports: ['ble'],
  networkMode: 'offline',
};

const channelArbitrary = fc.constantFrom<Channel>(
  {transports: ['network'], networkMode: 'online'},
  {transports: ['network'], networkMode: 'offline'},
  {transports: ['network'], networkMode: 'losing_replies'},
  {transports: ['network'], networkMode: 'online', gatewayFault: 'unreachable'},
  {transports: ['network'], networkMode: 'online', gatewayFault: 'lost_reply'},
  {transports: ['network', 'ble'], networkMode: 'online'},
  BLUETOOTH_CHANNEL,
  {...BLUETOOTH_CHANNEL, bluetoothFailure: 'no_reply'},
);

const stepArbitrary = fc.record({
  delayMs: fc.oneof(fc.nat(10_000), fc.nat(20 * MINUTE_MS)),
  channel: channelArbitrary,
  disturbance: fc.constantFrom(
    'none',
    'app_restart',
    'phone_clock_change',
    'duplicate_requests',
    'sync',
    'sync_reply_lost',
    'reconciliation',
  ),
  phoneClockErrorMs: fc.integer({min: -2 * DAY_MS, max: 2 * DAY_MS}),
});
type Step =
  typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Unlock 100 and 30 a started minute, computed from the log without domain code. */
function calculateExpectedCents(log: LockAcknowledgement[]): number {
  const openMs = log.reduce((totalMs, {action, lockTimeMs}, index) => {
    const nextTimeMs = log[index + 1]?.lockTimeMs ?? lockTimeMs;
    const isOpen = action === 'unlock' || action === 'resume';
    return totalMs + (isOpen ? nextTimeMs - lockTimeMs : 0);
  }, 0);
  return 100 + 30 * Math.ceil(openMs / 60_000);
}

async function performActionOverChannel(
  server: TestServer,
  phone: RidePhone,
  request: RideActionRequest,
  {transports, networkMode, gatewayFault, bluetoothFailure}: Channel,
) {
  phone.network.setMode(networkMode);
  phone.bluetoothLock.setFailure(bluetoothFailure ?? null);
  getDefaultLock(server).configure({fault: gatewayFault ?? null});
  await Promise.all(
    transports.map(transport =>
      phone.dispatch(performRideAction(request, transport)),
    ),
  );
  getDefaultLock(server).configure({fault: null});
}

async function runStep(
  server: TestServer,
  phone: RidePhone,
  request: RideActionRequest,
  step: Step,
) {
  await performActionOverChannel(server, phone, request, step.channel);
  switch (step.disturbance) {
    case 'app_restart':
      return phone.restartApp();
    case 'phone_clock_change':
      return phone.clock.advanceTime(step.phoneClockErrorMs);
    case 'duplicate_requests':
      for (const sentRequest of phone.sentRequests.slice(-4).reverse()) {
        await deliverRequest(server, sentRequest);
      }
      return;
    case 'sync':
    case 'sync_reply_lost':
      phone.network.setMode(
        step.disturbance === 'sync' ? 'online' : 'losing_replies',
      );
      return phone.dispatch(syncRideEvents());
    case 'reconciliation':
      return reconcileRides(server.dependencies);
  }
}

/** A step can fail, so Bluetooth repeats the unlock and the end, as a rider would. */
async function runRide(server: TestServer, phone: RidePhone, steps: Step[]) {
  for (const [index, step] of steps.entries()) {
    const toggleAction =
      phone.getRide()?.state === 'paused' ? 'resume' : 'pause';
    const isFirst = index === 0;
    const isLast = index === steps.length - 1;
    const request: RideActionRequest = isLast
      ? END_REQUEST
      : {action: isFirst ? 'unlock' : toggleAction};
    await runStep(server, phone, request, step);
    // The first delay stays within the unlock token's lifetime.
    phone.advanceTime(isFirst ? step.delayMs % (5 * MINUTE_MS) : step.delayMs);
    if (isFirst || isLast) {
      await performActionOverChannel(server, phone, request, BLUETOOTH_CHANNEL);
    }
  }
}

it.each([
  {phoneBehaviour: 'syncs afterwards', isSynced: true},
  {phoneBehaviour: 'never syncs again', isSynced: false},
])(
  'bills exactly the timeline of the lock when the phone $phoneBehaviour',
  async ({isSynced}) => {
    const stepsArbitrary = fc.array(stepArbitrary, {
      minLength: 2,
      maxLength: 10,
    });
    const property = fc.asyncProperty(stepsArbitrary, async steps => {
      const server = await startServer();
      const phone = await createRidePhone(server);
      try {
        // A cap would hide an error in the billed time.
        await seedRideScenario(server, {pricing: {dailyCapCents: null}});
        const {id} = await phone.dispatch(startRide(DEFAULT_BIKE_KEY));

        await runRide(server, phone, steps);
        if (isSynced) {
          phone.network.setMode('online');
          await phone.dispatch(syncRideEvents());
        } else {
          server.clock.advanceTime(5 * MINUTE_MS);
          await reconcileRides(server.dependencies);
        }

        const log = getDefaultLock(server).getLog();
        expect(await loadRide(server, id)).toMatchObject({
          state: 'ended',
          startedAt: log[0]?.lockTimeMs,
          endedAt: log.at(-1)?.lockTimeMs,
        });
        expect(await collectChargedCents(server)).toEqual([
          calculateExpectedCents(log),
        ]);
        expect(phone.select(selectRejectedEvents)).toEqual([]);
      } finally {
        await phone.closeApp();
        await server.stop();
      }
    });

    await fc.assert(property, {
      seed: SEED + Number(isSynced),
      numRuns: RUN_COUNT,
    });
  },
  TIMEOUT_MS,
);
