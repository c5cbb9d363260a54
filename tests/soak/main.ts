import './silenceWarnings';
import {parseArgs} from 'node:util';
import {z} from 'zod';
import {printTable} from '../../benchmarks/benchmark';
import {runScript} from '../../dev/backend/runScript';
import {MINUTE_MS, SECOND_MS} from '../../domain/time';
import {startBackendIfNeeded} from '../support/jest/startBackendIfNeeded';
import {startServer} from '../support/server/server';
import {runSoak} from './runSoak';

const MAX_PRINTED_VIOLATION_COUNT = 5;

const countSchema = z.coerce.number().int().positive();
const argumentsSchema = z.object({
  riders: countSchema.default(100),
  trips: countSchema.default(1000),
  concurrency: countSchema.default(2),
  'fault-rate': z.coerce.number().min(0).max(0.5).default(0.1),
  seed: z.string().default('1'),
  'timeout-minutes': countSchema.max(1440).default(45),
});

// Usage: npm run soak [-- --riders 10 --trips 100 --seed 2]
runScript(async () => {
  const args = parseArguments();
  setTimeout(() => {
    console.error(`Exceeded --timeout-minutes ${args['timeout-minutes']}`);
    process.exit(1);
  }, args['timeout-minutes'] * MINUTE_MS);

  const backendProcess = await startBackendIfNeeded();
  const server = await startServer();
  const startedAt = Date.now();
  const {summary, violationsByInvariant} = await runSoak(server, {
    riderCount: args.riders,
    tripCount: args.trips,
    concurrency: args.concurrency,
    faultRate: args['fault-rate'],
    seed: args.seed,
  });
  const seconds = Math.round((Date.now() - startedAt) / SECOND_MS);

  const rows = {...summary};
  for (const [name, violations] of Object.entries(violationsByInvariant)) {
    rows[name] = violations.length ? `${violations.length} violations` : 'ok';
    for (const violation of violations.slice(0, MAX_PRINTED_VIOLATION_COUNT)) {
      console.error(`${name}: ${violation}`);
    }
  }
  printTable({
    [`${args.riders} riders, seed ${args.seed}, ${seconds} s`]: rows,
  });

  await server.stop();
  await backendProcess?.stop();
  process.exit(Object.values(violationsByInvariant).flat().length > 0 ? 1 : 0);
});

function parseArguments() {
  const {values} = parseArgs({
    options: Object.fromEntries(
      Object.keys(argumentsSchema.shape).map(name => [name, {type: 'string'}]),
    ),
  });
  const {data, error} = argumentsSchema.safeParse(values);
  if (error) {
    throw new Error(z.prettifyError(error));
  }
  return data;
}
