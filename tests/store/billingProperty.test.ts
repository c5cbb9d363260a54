// Runs the app's store against the real handlers and a simulated lock. The oracle
// measures the true ride on the test clock, and imports no rule from domain/.
import {sum} from 'es-toolkit';
import fc from 'fast-check';
import {randomUUID} from 'node:crypto';
import type {NetworkMode} from '../../dev/fakes/fakeNetwork';
import type {LockFault} from '../../dev/lockGateway/lockSettings';
import type {LockTransport} from '../../domain/schemas/lock';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../domain/time';
import {reconcileRides} from '../../functions/src/rides/reconcileRides';
import {
  performOrReportAction,
  performRideAction,
} from '../../src/redux/features/ride/performRideAction';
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
  getPositionEast,
  seedRideScenario,
} from '../support/server/rideScenario';
import {startServer, type TestServer} from '../support/server/server';

const SEED = 20270510;
const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 14);
const TIMEOUT_MS = RUN_COUNT * 10_000;
const YEAR_2000_OFFSET_MS = -10_000 * DAY_MS;

interface Channel {
  transports: LockTransport[];
  networkMode: NetworkMode;
  gatewayFault?: LockFault;
  bluetoothFailure?: 'no_reply';
}

interface World {
  server: TestServer;
  phone: RidePhone;
  /** The time for which the default lock has really been open. */
  openMs: number;
}

const BLUETOOTH_CHANNEL: Channel = {
  transports: ['ble'],
  networkMode: 'offline',
};

const stepArbitrary = fc.record({
  delayMs: fc.oneof(fc.nat(10_000), fc.nat(20 * MINUTE_MS)),
  channel: fc.constantFrom<Channel>(
    {transports: ['network'], networkMode: 'online'},
    {transports: ['network'], networkMode: 'losing_replies'},
    {
      transports: ['network'],
      networkMode: 'online',
      gatewayFault: 'unreachable',
    },
    {
      transports: ['network'],
      networkMode: 'online',
      gatewayFault: 'lost_reply',
    },
    {transports: ['network', 'ble'], networkMode: 'online'},
    {transports: ['network', 'ble'], networkMode: 'unresponsive'},
    BLUETOOTH_CHANNEL,
    {...BLUETOOTH_CHANNEL, bluetoothFailure: 'no_reply'},
  ),
  disturbance: fc.constantFrom(
    'none',
    'app_restart',
    'phone_clock_change',
    'duplicate_requests',
    'sync_reply_lost',
    'close_by_hand',
    'operator_edit',
    'reconciliation',
  ),
  phoneClockErrorMs: fc.integer({min: -2 * DAY_MS, max: 2 * DAY_MS}),
});

const scenarioArbitrary = fc.record({
  unlockStep: stepArbitrary,
  toggleSteps: fc.array(stepArbitrary, {maxLength: 4}),
  endStep: stepArbitrary,
  ending: fc.constantFrom('end', 'end_without_sync', 'jam', 'dead_phone'),
  clockOffsetMs: fc.constantFrom(0, -3 * MINUTE_MS, YEAR_2000_OFFSET_MS),
  isClockCorrected: fc.boolean(),
  isInParkingArea: fc.boolean(),
  lockFix: fc.constantFrom('correct', 'missing', 'invalid', 'drifted'),
  hasPhoneFix: fc.boolean(),
});

type ValueOf<Source> = Source extends fc.Arbitrary<infer Value> ? Value : never;
type Step = ValueOf<typeof stepArbitrary>;
type Scenario = ValueOf<typeof scenarioArbitrary>;

async function withWorld(runScenario: (world: World) => Promise<void>) {
  const server = await startServer();
  const phone = await createRidePhone(server);
  try {
    await seedRideScenario(server, {
      // A cap would hide an error in the billed time.
      pricing: {dailyCapCents: null},
      bikes: ['04217', '0', '1', '2', '3'].map(qrCode => ({qrCode})),
    });
    await runScenario({server, phone, openMs: 0});
  } finally {
    await phone.closeApp();
    await server.stop();
  }
}

function advanceTime(world: World, durationMs: number) {
  const isOpen = getDefaultLock(world.server).getState() === 'open';
  world.openMs += isOpen ? durationMs : 0;
  world.server.clock.advanceTime(durationMs);
}

function syncPhone({phone}: World, networkMode: NetworkMode = 'online') {
  phone.network.setMode(networkMode);
  return phone.dispatch(syncRideEvents());
}

async function performAction(
  {server, phone}: World,
  request: RideActionRequest,
  {transports, networkMode, gatewayFault, bluetoothFailure}: Channel,
) {
  phone.network.setMode(networkMode);
  phone.bluetoothLock.setFailure(bluetoothFailure ?? null);
  getDefaultLock(server).configure({fault: gatewayFault ?? null});
  const attempts = transports.map(transport =>
    phone.dispatch(performRideAction(request, transport)),
  );
  // An unresponsive request fails only when the mode changes.
  await attempts.at(-1);
  phone.network.setMode('offline');
  await Promise.all(attempts);
  phone.bluetoothLock.setFailure(null);
  getDefaultLock(server).configure({fault: null});
}

async function runStep(world: World, request: RideActionRequest, step: Step) {
  const {server, phone} = world;
  const lock = getDefaultLock(server);
  await performAction(world, request, step.channel);
  switch (step.disturbance) {
    case 'app_restart':
      return phone.restartApp();
    case 'phone_clock_change':
      return phone.clock.advanceTime(step.phoneClockErrorMs);
    case 'duplicate_requests':
      for (const sentRequest of phone.sentRequests.slice(-3).reverse()) {
        await deliverRequest(server, sentRequest);
      }
      return;
    case 'sync_reply_lost':
      return syncPhone(world, 'losing_replies');
    case 'close_by_hand':
      return lock.closeByHand();
    case 'operator_edit':
      await server.firestore.doc('operatorSettings/operator-1').delete();
      return server.firestore
        .doc('fleets/fleet-1/pricing/ebike')
        .update({perMinuteCents: 999});
    case 'reconciliation': {
      const wasOpen = lock.getState() === 'open';
      await reconcileRides(server.dependencies);
      // The bike is being ridden, so the server must not close its lock.
      expect(lock.getState() === 'open').toBe(wasOpen);
    }
  }
}

function moveBike(
  {server, phone}: World,
  {isInParkingArea, lockFix, hasPhoneFix}: Scenario,
) {
  const eastMeters = isInParkingArea ? 0 : 500;
  const lockPositions = {
    correct: getPositionEast(eastMeters),
    missing: null,
    invalid: {lat: 0, lng: 0},
    drifted: getPositionEast(eastMeters + (hasPhoneFix ? 150 : 25)),
  };
  phone.location.setPosition(hasPhoneFix ? getPositionEast(eastMeters) : null);
  getDefaultLock(server).configure({position: lockPositions[lockFix]});
}

/** A step can fail, so Bluetooth repeats the unlock and the end, as a rider would. */
async function rideHonestly(
  world: World,
  scenario: Scenario,
  confirmedFeeCents: number,
) {
  const {server, phone} = world;
  const {unlockStep, endStep, clockOffsetMs, ending} = scenario;
  const lock = getDefaultLock(server);
  lock.configure({clockOffsetMs});
  moveBike(world, scenario);
  await runStep(world, {action: 'unlock'}, unlockStep);
  advanceTime(world, unlockStep.delayMs % (5 * MINUTE_MS));
  await performAction(world, {action: 'unlock'}, BLUETOOTH_CHANNEL);

  for (const step of scenario.toggleSteps) {
    await runStep(
      world,
      {action: phone.getRide()?.state === 'paused' ? 'resume' : 'pause'},
      step,
    );
    advanceTime(world, step.delayMs);
  }
  lock.configure({
    clockOffsetMs: scenario.isClockCorrected ? 0 : clockOffsetMs,
  });

  const endRequest = {...END_REQUEST, confirmedFeeCents};
  if (ending === 'dead_phone') {
    lock.configure({motion: 'parked'});
    advanceTime(world, 30 * MINUTE_MS);
  } else if (ending === 'jam') {
    lock.configure({fault: 'will_not_close'});
    await phone.dispatch(performOrReportAction(endRequest));
  } else {
    await runStep(world, endRequest, endStep);
    advanceTime(world, endStep.delayMs);
    await performAction(world, endRequest, BLUETOOTH_CHANNEL);
  }
}

/** Unlock 100 and 30 a started minute. */
function calculateCents(openMs: number): number {
  return 100 + 30 * Math.ceil(openMs / MINUTE_MS);
}

it(
  'bills an honest rider the true ride, settles it and leaves its lock idle',
  () =>
    fc.assert(
      fc.asyncProperty(scenarioArbitrary, scenario =>
        withWorld(async world => {
          const {server, phone} = world;
          const {ending, isClockCorrected, clockOffsetMs} = scenario;
          const confirmedFeeCents =
            scenario.isInParkingArea || ending === 'dead_phone' ? 0 : 500;
          const {id, createdAt} = await phone.dispatch(
            startRide({...DEFAULT_BIKE_KEY, requestId: 'request-1'}),
          );

          await rideHonestly(world, scenario, confirmedFeeCents);
          server.clock.advanceTime(5 * MINUTE_MS);
          const maxOpenMs = server.clock.getCurrentTimeMs() - createdAt;
          await reconcileRides(server.dependencies);
          if (ending === 'end' || ending === 'jam') {
            await syncPhone(world);
          }
          getDefaultLock(server).configure({fault: null, motion: 'parked'});
          server.clock.advanceTime(DAY_MS - 5 * MINUTE_MS);
          await reconcileRides(server.dependencies);

          const {state, chargedFeeCents} = await loadRide(server, id);
          const timeCents =
            sum(await collectChargedCents(server)) - chargedFeeCents;
          // A step, or a stop by the server's clock, exposes the offset of the lock's.
          const isExact =
            clockOffsetMs === 0 ||
            (!isClockCorrected && ending.startsWith('end'));
          expect(state).toBe('ended');
          expect(timeCents).toBeGreaterThanOrEqual(
            calculateCents(isExact && ending !== 'jam' ? world.openMs : 0),
          );
          expect(timeCents).toBeLessThanOrEqual(
            calculateCents(isExact ? world.openMs : maxOpenMs),
          );
          expect(chargedFeeCents).toBeLessThanOrEqual(confirmedFeeCents);
          expect(getDefaultLock(server).getState()).toBe('idle');
          expect(phone.select(selectRejectedEvents)).toEqual([]);
        }),
      ),
      {seed: SEED, numRuns: RUN_COUNT, endOnFailure: true},
    ),
  TIMEOUT_MS,
);

const falseReportArbitrary = fc.record({
  action: fc.constantFrom('cancel', 'end'),
  lockSettings: fc.constantFrom({fault: 'unreachable'}, {motion: 'moving'}),
  isReportedOffline: fc.boolean(),
});

/** Reports at once, rides for an hour, and closes the lock by hand. Returns the ride's id. */
async function rideAfterFalseReport(
  world: World,
  bikeId: string,
  {
    action,
    lockSettings,
    isReportedOffline,
  }: ValueOf<typeof falseReportArbitrary>,
) {
  const {server, phone} = world;
  const {id, bleId} = await phone.dispatch(
    startRide({...DEFAULT_BIKE_KEY, bikeId, requestId: randomUUID()}),
  );
  const lock = server.lockGateway.getLock(bleId);
  const bluetoothFailure = action === 'cancel' ? 'no_reply' : undefined;
  await performAction(
    world,
    {action: 'unlock'},
    {...BLUETOOTH_CHANNEL, bluetoothFailure},
  );
  lock.configure(lockSettings);
  phone.bluetoothLock.setFailure('powered_off');
  phone.network.setMode(isReportedOffline ? 'offline' : 'online');
  await phone.dispatch(performOrReportAction({action}));

  server.clock.advanceTime(HOUR_MS);
  await syncPhone(world);
  lock.configure({fault: null, motion: 'parked'});
  lock.closeByHand();
  server.clock.advanceTime(DAY_MS);
  await reconcileRides(server.dependencies);
  return id;
}

it(
  'undercharges at most two rides in 30 days for false reports',
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(falseReportArbitrary, {minLength: 4, maxLength: 4}),
        reports =>
          withWorld(async world => {
            const totals = [];
            for (const [index, report] of reports.entries()) {
              const rideId = await rideAfterFalseReport(
                world,
                `bike-${index}`,
                report,
              );
              totals.push((await loadRide(world.server, rideId)).totalCents);
            }

            expect(
              totals.filter(cents => cents !== 1900).length,
            ).toBeLessThanOrEqual(2);
          }),
      ),
      {seed: SEED, numRuns: Math.ceil(RUN_COUNT / 7), endOnFailure: true},
    ),
  TIMEOUT_MS,
);
