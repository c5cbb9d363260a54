import {
  type BackendAddresses,
  DEVELOPMENT_BASE_PORT,
  getBackendAddresses,
} from './backend/addresses';
import {createLocalDependencies} from './backend/localDependencies';
import {assertPortsFree} from './backend/prerequisites';
import {startProcess} from './backend/processes';
import {runScheduledJobs} from './backend/runScheduledJobs';
import {runScript} from './backend/runScript';
import {startBackend} from './backend/startBackend';
import {DEMO_RIDER_EMAIL, NEW_RIDER_EMAIL} from './seed/demoRiders';
import {formatDemoPaymentData} from './seed/formatDemoPaymentData';
import {seedDemoCity} from './seed/seedDemoCity';

const METRO_PORT = 8081;

function startMetro({host}: BackendAddresses) {
  return startProcess({
    name: 'metro',
    command: process.execPath,
    args: [
      '--require=tsx/cjs',
      'dev/native/runMetro.ts',
      host,
      String(METRO_PORT),
    ],
    readyPattern: /Metro is listening/,
  });
}

function printSummary(addresses: BackendAddresses) {
  console.info(`
Anyspoke is running. Press Ctrl-C to stop it. Logs are in build/logs/.

  Browser preview   ${addresses.previewUrl}
  Mail inbox        ${addresses.inboxUrl}
  Operator page     ${addresses.operatorPageUrl}
  Metro             http://${addresses.host}:${METRO_PORT} (for npm run android and npm run ios)

Test logins (the sign-in code arrives in the mail inbox):

  ${NEW_RIDER_EMAIL}    a new rider
  ${DEMO_RIDER_EMAIL}   a rider with a card, history and a private fleet

${formatDemoPaymentData()}

Bike 01001 is parked where the preview starts.
`);
}

runScript(async () => {
  const addresses = getBackendAddresses(DEVELOPMENT_BASE_PORT);
  await assertPortsFree(addresses.host, {metro: METRO_PORT});
  await startBackend(addresses);
  const dependencies = createLocalDependencies(addresses);
  await Promise.all([
    seedDemoCity(dependencies, addresses.lockGatewayUrl),
    startMetro(addresses),
  ]);
  printSummary(addresses);
  await runScheduledJobs(dependencies);
});
