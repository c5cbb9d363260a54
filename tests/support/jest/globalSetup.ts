import {writeFileSync} from 'node:fs';
import path from 'node:path';
import {runScript} from '../../../dev/backend/runScript';
import {createTemporaryDirectory} from '../../../dev/backend/temporaryDirectory';
import {startBackendIfNeeded} from './startBackendIfNeeded';

/** Returns at once, so that other tests run meanwhile. waitForBackend.ts awaits the file at `readyPath`. */
export default function startTestBackend(): void {
  const readyPath = path.join(createTemporaryDirectory(), 'ready');
  process.env.TEST_BACKEND_READY_PATH = readyPath;
  // In a run of minutes, the emulator's optimizing compiler and parallel collector use more CPU than they save.
  process.env.JAVA_TOOL_OPTIONS =
    '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC -Xmn256m';
  globalThis.testBackend = startBackendIfNeeded();
  runScript(async () => {
    await globalThis.testBackend;
    writeFileSync(readyPath, '');
  });
}
