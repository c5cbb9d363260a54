import pMap from 'p-map';
import {DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS} from '../../domain/time';
import {scheduledJobs} from '../../functions/src/handlers';
import type {TestServer} from '../support/server/server';
import {type DelayedCall, injectServiceFaults} from './faults';
import {loadFinalState} from './finalState';
import {checkInvariants} from './invariants';
import {editFleet, restoreFleet} from './operatorEdits';
import {createRandomSource} from './random';
import type {Rider} from './requests';
import {seedSoakFleets, seedSoakRider} from './seedSoakData';
import {simulateRider} from './simulateRider';
import {
  createSoakContext,
  type SoakContext,
  type SoakFleet,
  type SoakOptions,
} from './soakContext';
import {summarizeRun} from './summarizeRun';
import {startTriggers} from './triggers';

/** From 08:00 to 22:00, so that booked rides outlast windows that end at midnight. */
const START_OFFSET_MS = 14 * HOUR_MS;
const MAX_RIDER_STEP_MS = 30 * MINUTE_MS;
const JOB_STEP_MS = 6 * HOUR_MS;
/** Exceeds the 8 s timeout of a call, but not the 20 s lifetime of a lock command. */
const CALL_DELAY_MS = 10 * SECOND_MS;
/** Exceeds the 24 hours after which an abandoned ride ends. */
const ROUND_INTERVAL_MS = 30 * HOUR_MS;
const OUTAGE_MS = 3 * DAY_MS;
/** Exceeds the longest booking window plus the duration of a pending refund. */
const RECOVERY_MS = 4 * DAY_MS;

export async function runSoak(server: TestServer, options: SoakOptions) {
  const {clock, dependencies} = server;
  clock.advanceTime(START_OFFSET_MS);
  const context = createSoakContext(server, options);
  const random = createRandomSource(options.seed, 'steps');
  const fleets = await seedSoakFleets(server, options.riderCount);
  let simulations = await createSimulations(context, fleets);
  const triggers = startTriggers(context);
  const delayedCalls: DelayedCall[] = [];

  /** The clock moves only when no handler is running. */
  async function runStep(durationMs: number, riderRequests?: Promise<void>) {
    await Promise.all([
      riderRequests,
      ...Object.values(scheduledJobs).map(runJob => runJob(dependencies)),
    ]);
    await triggers.waitUntilIdle();
    await Promise.all(fleets.map(fleet => restoreFleet(context, fleet)));
    clock.advanceTime(CALL_DELAY_MS);
    await Promise.all(delayedCalls.splice(0).map(sendCall => sendCall()));
    clock.advanceTime(durationMs - CALL_DELAY_MS);
  }

  /** Runs until each simulation has finished or is suspended, and returns the suspended ones. */
  async function runRound(running: Set<AsyncGenerator>) {
    const suspended = new Set<AsyncGenerator>();
    while (running.size > 0) {
      if (context.rides.length >= options.tripCount / 4) {
        context.outageEndsAt ||= clock.getCurrentTimeMs() + OUTAGE_MS;
      }
      await Promise.all(
        fleets.map(fleet => editFleet({context, random}, fleet)),
      );
      await runStep(
        random.drawInteger(MINUTE_MS, MAX_RIDER_STEP_MS),
        advanceSimulations(running, suspended, options.concurrency),
      );
    }
    return suspended;
  }

  /** Runs only jobs and triggers, for `durationMs` and until the outage has ended. */
  async function runJobs(durationMs: number) {
    const endsAt = clock.getCurrentTimeMs() + durationMs;
    while (clock.getCurrentTimeMs() < Math.max(endsAt, context.outageEndsAt)) {
      await runStep(JOB_STEP_MS);
    }
  }

  try {
    injectServiceFaults(context, delayedCalls);
    while (simulations.size > 0) {
      simulations = await runRound(simulations);
      await runJobs(ROUND_INTERVAL_MS);
    }

    context.options = {...options, faultRate: 0};
    await runJobs(RECOVERY_MS);
    // The server cannot close a lock without a motor, and may not close one without a motion sensor.
    for (const {bleId} of context.rides) {
      server.lockGateway.getLock(bleId).closeByHand();
    }
    await runJobs(2 * JOB_STEP_MS);
  } finally {
    triggers.stopListeners();
  }

  const state = await loadFinalState(context);
  return {
    summary: summarizeRun(context, state),
    violationsByInvariant: await checkInvariants(context, state),
  };
}

/** Runs each of `running` to its next `yield`, and removes those that have finished or are suspended. */
async function advanceSimulations(
  running: Set<AsyncGenerator>,
  suspended: Set<AsyncGenerator>,
  concurrency: number,
): Promise<void> {
  await pMap(
    [...running],
    async simulation => {
      const {done, value} = await simulation.next();
      if (value === 'suspend') {
        suspended.add(simulation);
      }
      if (done || value === 'suspend') {
        running.delete(simulation);
      }
    },
    {concurrency},
  );
}

async function createSimulations(
  context: SoakContext,
  fleets: SoakFleet[],
): Promise<Set<AsyncGenerator>> {
  const {riderCount, tripCount, seed} = context.options;
  const riders = Array.from({length: riderCount}, (_, index): Rider => {
    const userId = `rider-${index}`;
    const random = createRandomSource(seed, userId);
    return {
      userId,
      context,
      random,
      isDishonest: index % 8 === 0,
      preferredFleet: random.drawItem(fleets),
      plannedBookings: [],
    };
  });
  for (const rider of riders) {
    await seedSoakRider(rider);
  }
  // These quotients sum to tripCount.
  return new Set(
    riders.map((rider, index) =>
      simulateRider(rider, Math.floor((tripCount + index) / riderCount), {
        riders,
        fleets,
      }),
    ),
  );
}
