import {SYSTEM_TIME} from '../clock/clockClient';
import {getClockPath, writeClockSetting} from '../clock/clockFile';
import {startPreview} from '../preview/startPreview';
import type {BackendAddresses} from './addresses';
import {assertPortsFree, assertPrerequisites} from './prerequisites';
import {combineProcesses, type RunningProcess, startProcess} from './processes';
import {
  DEFAULT_BACKEND_SETTINGS,
  DEVELOPMENT_SECRETS,
  SMTP_USER,
} from './serverEnvironment';
import {startEmulators, startFunctionsBuild} from './startEmulators';
import {createTemporaryDirectory} from './temporaryDirectory';

/** Starts the emulators, the local servers and the preview, with an empty database. */
export async function startBackend(
  addresses: BackendAddresses,
  {currency, startPosition} = DEFAULT_BACKEND_SETTINGS,
): Promise<RunningProcess> {
  assertPrerequisites();
  await assertPortsFree(addresses.host, addresses.ports);
  console.info('Starting the emulators and the local servers…');
  writeClockSetting(getClockPath(addresses.basePort), SYSTEM_TIME);
  const functionsBuild = await startFunctionsBuild(addresses);
  const servers = await Promise.all([
    startEmulators(addresses, currency),
    startMailServer(addresses),
    startLocalServers(addresses, currency),
    startPreview(addresses, startPosition),
  ]);
  return combineProcesses([functionsBuild, ...servers]);
}

function startMailServer({basePort, host, ports}: BackendAddresses) {
  return startProcess({
    name: `mail-${basePort}`,
    command: process.execPath,
    args: [
      'node_modules/.bin/maildev',
      `--ip=${host}`,
      `--smtp=${ports.smtp}`,
      `--web=${ports.inbox}`,
      `--incoming-user=${SMTP_USER}`,
      `--incoming-pass=${DEVELOPMENT_SECRETS.SMTP_PASSWORD}`,
      '--hide-extensions=STARTTLS',
    ],
    readyPattern: /SMTP Server running/,
    // maildev does not remove the directory in which it stores messages.
    env: {TMPDIR: createTemporaryDirectory()},
  });
}

function startLocalServers({basePort}: BackendAddresses, currency: string) {
  return startProcess({
    name: `local-servers-${basePort}`,
    command: process.execPath,
    args: [
      'node_modules/.bin/tsx',
      'watch',
      'dev/backend/runLocalServers.ts',
      String(basePort),
      currency,
    ],
    readyPattern: /Local servers are listening/,
  });
}
