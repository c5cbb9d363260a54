// Tests what deployment uploads: the release bundle and its lockfile.
import {mapValues, pickBy, uniq} from 'es-toolkit';
import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import {packages as lockedPackages} from '../package-lock.json';
import {dependencies, devDependencies} from '../package.json';
import {callableHandlers, scheduledJobs, triggers} from './handlers';

/** Prints the deployment options of each export, and the modules that start-up loaded. */
const INSPECTION_SCRIPT = `
  const entries = Object.entries(require('./lib/index.js'));
  process.stdout.write(JSON.stringify({
    endpoints: Object.fromEntries(entries.map(([name, value]) => [name, value.__endpoint])),
    modulePaths: Object.keys(require.cache),
  }));
`;

function runNode(...nodeArguments: string[]): string {
  return execFileSync(process.execPath, nodeArguments, {
    cwd: 'functions',
    env: {METADATA_SERVER_DETECTION: 'none'},
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

describe('the release bundle', () => {
  let endpoints: Record<string, Record<string, unknown>>;
  let modulePaths: string[];

  beforeAll(() => {
    runNode('build.js');
    ({endpoints, modulePaths} = JSON.parse(runNode('-e', INSPECTION_SCRIPT)));
  });

  it.each([
    ['firebase-admin', true],
    ['nodemailer', false],
    ['sharp', false],
  ])('loads %s at start-up: %s', (packageName, isExpected) => {
    expect(
      modulePaths.some(path => path.includes(`/node_modules/${packageName}/`)),
    ).toBe(isExpected);
  });

  it('requires only dependencies of functions/package.json', () => {
    const packageNames = readFileSync('functions/lib/index.js', 'utf8').match(
      /(?<=require\(")(?!node:)(@[^/]+\/)?[^/"]+/g,
    );

    expect(Object.keys(dependencies)).toEqual(
      expect.arrayContaining(uniq(packageNames)),
    );
  });

  it('exports every handler under a name of its own', () => {
    const handlerNames = [callableHandlers, triggers, scheduledJobs].flatMap(
      Object.keys,
    );

    expect(Object.keys(endpoints).sort()).toEqual(
      [...handlerNames, 'serveLinks'].sort(),
    );
  });

  it('gives every function the region and the secrets', () => {
    expect(endpoints).toMatchObject(
      mapValues(endpoints, () => ({
        region: ['us-central1'],
        secretEnvironmentVariables: [
          {key: 'SMTP_PASSWORD'},
          {key: 'CARD_PROCESSOR_KEY'},
          {key: 'SIGN_IN_CODE_SECRET'},
        ],
      })),
    );
  });

  it('limits a job to 1 instance and any other function to MAX_INSTANCE_COUNT', () => {
    expect(endpoints).toMatchObject(
      mapValues(endpoints, (_endpoint, name) => ({
        maxInstances: name in scheduledJobs ? 1 : 'params.MAX_INSTANCE_COUNT',
      })),
    );
  });

  it('sets minInstances only for the calls between scan and unlock', () => {
    const minInstances = mapValues(endpoints, options => options.minInstances);

    expect(pickBy(minInstances, Boolean)).toEqual({
      findBikeByCode: 'params.WARM_INSTANCE_COUNT',
      startRide: 'params.WARM_INSTANCE_COUNT',
      submitRideEvent: 'params.WARM_INSTANCE_COUNT',
    });
  });

  it('bounds the concurrency of uploadPhoto to its memory', () => {
    expect(endpoints.uploadPhoto).toMatchObject({
      availableMemoryMb: 1024,
      concurrency: 4,
    });
  });

  it('retries every trigger', () => {
    expect(endpoints).toMatchObject(
      mapValues(triggers, () => ({eventTrigger: {retry: true}})),
    );
  });

  it('runs every job each minute for up to 540 s', () => {
    expect(endpoints).toMatchObject(
      mapValues(scheduledJobs, () => ({
        scheduleTrigger: {schedule: 'every 1 minutes'},
        timeoutSeconds: 540,
      })),
    );
  });
});

describe('the lockfile, which `npm run lock --prefix functions` refreshes', () => {
  it('matches functions/package.json', () => {
    expect(lockedPackages['']).toEqual({
      name: 'anyspoke-functions',
      dependencies,
      devDependencies,
    });
  });

  it('names no registry', () => {
    expect(pickBy(lockedPackages, entry => 'resolved' in entry)).toEqual({});
  });

  it("contains sharp's binary for the Cloud Run platform", () => {
    expect(lockedPackages).toHaveProperty([
      'node_modules/@img/sharp-linux-x64',
    ]);
  });
});
