import {runScript} from '../../dev/backend/runScript';
import {startBackend} from '../../dev/backend/startBackend';
import {startPreview} from '../../dev/preview/startPreview';
import {testAddresses} from './testAddresses';

runScript(async () => {
  await startBackend(testAddresses);
  await startPreview(testAddresses);
  console.info(
    `Ready: TEST_BACKEND_PORT=${testAddresses.basePort} npm test -- <path>`,
  );
});
