import {mkdirSync, rmSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import firebaseConfiguration from '../../firebase.json';
import type {BackendAddresses} from './addresses';
import {
  PROJECT_DIRECTORY,
  type RunningProcess,
  startProcess,
} from './processes';
import {DEVELOPMENT_SECRETS, getServerEnvironment} from './serverEnvironment';
import {createTemporaryDirectory} from './temporaryDirectory';

export function startEmulators(
  addresses: BackendAddresses,
): Promise<RunningProcess> {
  const configurationPath = writeEmulatorConfiguration(addresses);
  const stateDirectory = createCliStateDirectory();
  writeLocalSecrets();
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
      ...getServerEnvironment(addresses),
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
  const configurationPath = path.join(
    PROJECT_DIRECTORY,
    `firebase.${basePort}.local.json`,
  );
  writeFileSync(
    configurationPath,
    JSON.stringify({...firebaseConfiguration, emulators}),
  );
  return configurationPath;
}

/** Keeps the CLI away from the developer's login and from other backends. */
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

/** Without this file the emulator requests each secret from Secret Manager. */
function writeLocalSecrets() {
  writeFileSync(
    path.join(PROJECT_DIRECTORY, 'functions/.secret.local'),
    Object.entries(DEVELOPMENT_SECRETS)
      .map(([name, value]) => `${name}=${value}\n`)
      .join(''),
  );
}
