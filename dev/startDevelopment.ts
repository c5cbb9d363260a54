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
import {TEST_CARD_LIST} from './cardProcessor/testCards';
import {createGbfsCity, parseGbfsOptions} from './gbfs/gbfsCity';
import {loadSystem} from './gbfs/loadSystem';
import {DEMO_RIDER_EMAIL, NEW_RIDER_EMAIL} from './seed/demoRiders';
import {type City, DEMO_CITY} from './seed/seedDemoCity';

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

/** Reads the feed before any server starts, so that an unusable one fails at once. */
function loadCity(): City {
  // npm runs scripts in the project directory, and sets INIT_CWD to the caller's.
  const options = parseGbfsOptions(
    process.argv.slice(2),
    process.env.INIT_CWD ?? '.',
  );
  return options ? createGbfsCity(loadSystem(options, Date.now())) : DEMO_CITY;
}

function printSummary(addresses: BackendAddresses, city: City) {
  const cardLines = TEST_CARD_LIST.map(
    ({number, description}) => `  ${number}   ${description.toLowerCase()}`,
  );
  console.info(`
Anyspoke is running. Press Ctrl-C to stop it. Logs are in build/logs/.

  Browser preview   ${addresses.previewUrl}
  Mail inbox        ${addresses.inboxUrl}
  Operator page     ${addresses.operatorPageUrl}
  Metro             http://${addresses.host}:${METRO_PORT} (for npm run android and npm run ios)

Test logins (the sign-in code arrives in the mail inbox):

  ${NEW_RIDER_EMAIL}    a new rider
  ${DEMO_RIDER_EMAIL}   a rider with a card

Test cards:

${cardLines.join('\n')}

${city.summary}

Bike ${city.startBikeCode} is parked where the preview starts.
`);
}

runScript(async () => {
  const city = loadCity();
  const addresses = getBackendAddresses(DEVELOPMENT_BASE_PORT);
  await assertPortsFree(addresses.host, {metro: METRO_PORT});
  await startBackend(addresses, city);
  const dependencies = createLocalDependencies(addresses, city);
  console.info('Writing the city and starting Metro…');
  await Promise.all([
    city.seedDocuments(dependencies, addresses.lockGatewayUrl),
    startMetro(addresses),
  ]);
  printSummary(addresses, city);
  await runScheduledJobs(dependencies);
});
