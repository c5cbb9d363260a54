import {combineProcesses, exitOnSignal} from '../../../dev/backend/processes';
import {startBackend} from '../../../dev/backend/startBackend';
import {startPreview} from '../../../dev/preview/startPreview';
import {testAddresses} from '../testAddresses';

export default async function startTestBackend(): Promise<void> {
  if (process.env.TEST_BACKEND_PORT) {
    return;
  }
  exitOnSignal();
  globalThis.testBackend = combineProcesses([
    await startBackend(testAddresses),
    await startPreview(testAddresses),
  ]);
}
