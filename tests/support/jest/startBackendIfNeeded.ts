import type {RunningProcess} from '../../../dev/backend/processes';
import {startBackend} from '../../../dev/backend/startBackend';
import {testAddresses} from '../server/testAddresses';

/** Resolves with null when TEST_BACKEND_PORT names a backend that is already running. */
export async function startBackendIfNeeded(): Promise<RunningProcess | null> {
  return process.env.TEST_BACKEND_PORT ? null : startBackend(testAddresses);
}
