import {runScript} from '../../../dev/backend/runScript';
import {startBackend} from '../../../dev/backend/startBackend';
import {testAddresses} from '../server/testAddresses';

runScript(async () => {
  await startBackend(testAddresses);
  console.info(
    `Ready: TEST_BACKEND_PORT=${testAddresses.basePort} npm test -- <path>`,
  );
});
