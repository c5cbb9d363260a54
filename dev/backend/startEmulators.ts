import {copyFileSync, mkdirSync, rmSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import firebaseConfiguration from '../../firebase.json';
import {getClockPath} from '../clock/clockFile';
import type {BackendAddresses} from './addresses';
import {
  PROJECT_DIRECTORY,
  type RunningProcess,
  startProcess,
} from './processes';
import {DEVELOPMENT_SECRETS, getServerEnvironment} from './serverEnvironment';
import {createTemporaryDirectory} from './temporaryDirectory';

/** Bundles functionsEntry.ts into the directory that the emulator loads, and watches its source. */
export function startFunctionsBuild({
  basePort,
}: BackendAddresses): Promise<RunningProcess> {
  const outputDirectory = path.join(
    PROJECT_DIRECTORY,
    getFunctionsDirectory(basePort),
  );
  mkdirSync(outputDirectory, {recursive: true});
  copyFileSync(
    path.join(PROJECT_DIRECTORY, 'functions/package.json'),
    path.join(outputDirectory, 'package.json'),
  );
  // Without this file the emulator requests each secret from Secret Manager.
  writeFileSync(
    path.join(outputDirectory, '.secret.local'),
    Object.entries(DEVELOPMENT_SECRETS)
      .map(([name, value]) => `${name}=${value}\n`)
      .join(''),
  );
  // Without this file the emulator prompts for each deployment parameter.
  writeFileSync(
    path.join(outputDirectory, '.env.local'),
    'MAX_INSTANCE_COUNT=10\nWARM_INSTANCE_COUNT=1\n',
  );
  return startProcess({
    name: `functions-build-${basePort}`,
    command: path.join(PROJECT_DIRECTORY, 'node_modules/.bin/esbuild'),
    args: [
      'dev/backend/functionsEntry.ts',
      '--bundle',
      '--packages=external',
      '--platform=node',
      '--sourcemap',
      `--outfile=${outputDirectory}/lib/index.js`,
      '--watch=forever',
    ],
    readyPattern: /build finished/,
  });
}

export function startEmulators(
  addresses: BackendAddresses,
  currency: string,
): Promise<RunningProcess> {
  const configurationPath = writeEmulatorConfiguration(addresses);
  const stateDirectory = createCliStateDirectory();
  process.once('exit', () => rmSync(configurationPath, {force: true}));

  return startProcess({
    name: `emulators-${addresses.basePort}`,
    command: 'firebase',
    args: [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${addresses.projectId}`,
      `--config=${configurationPath}`,
      // Runs every function in one process, one call at a time. The default
      // starts a 140 MB worker for each function and each concurrent call.
      `--inspect-functions=${addresses.ports.functionsInspector}`,
    ],
    readyPattern: /All emulators ready/,
    cwd: stateDirectory,
    env: {
      ...getServerEnvironment(addresses, currency),
      CLOCK_PATH: getClockPath(addresses.basePort),
      METADATA_SERVER_DETECTION: 'none',
      NO_UPDATE_NOTIFIER: '1',
      npm_config_offline: 'true',
      TMPDIR: stateDirectory,
      XDG_CONFIG_HOME: stateDirectory,
    },
  });
}

/** The CLI reads ports only from a configuration file in the project directory. */
function writeEmulatorConfiguration({basePort, host, ports}: BackendAddresses) {
  const emulators = {
    auth: {host, port: ports.auth},
    firestore: {
      host,
      port: ports.firestore,
      websocketPort: ports.firestoreWebsocket,
    },
    functions: {host, port: ports.functions},
    hub: {host, port: ports.hub},
    logging: {host, port: ports.logging},
    eventarc: {host, port: ports.eventarc},
    tasks: {host, port: ports.tasks},
    ui: {enabled: false},
    // Test files isolate their data by project id.
    singleProjectMode: false,
  };
  const functions = {
    ...firebaseConfiguration.functions,
    source: getFunctionsDirectory(basePort),
  };
  const configurationPath = path.join(
    PROJECT_DIRECTORY,
    `firebase.${basePort}.local.json`,
  );
  writeFileSync(
    configurationPath,
    JSON.stringify({...firebaseConfiguration, functions, emulators}),
  );
  return configurationPath;
}

/** Isolates the CLI's configuration from the developer's login and from other backends. */
function createCliStateDirectory() {
  const directory = createTemporaryDirectory();
  mkdirSync(path.join(directory, 'configstore'));
  // A recent motd.fetched suppresses the CLI's message-of-the-day request.
  writeFileSync(
    path.join(directory, 'configstore/firebase-tools.json'),
    JSON.stringify({motd: {fetched: Date.now()}}),
  );
  return directory;
}

/** Relative to the project directory. */
function getFunctionsDirectory(basePort: number): string {
  return `build/functions-${basePort}`;
}
