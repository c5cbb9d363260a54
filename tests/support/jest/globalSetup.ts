import {exitOnSignal} from '../../../dev/backend/processes';
import {startBackendIfNeeded} from './startBackendIfNeeded';

export default async function startTestBackend(): Promise<void> {
  exitOnSignal();
  globalThis.testBackend = await startBackendIfNeeded();
}
