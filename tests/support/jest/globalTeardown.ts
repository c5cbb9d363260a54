import type {RunningProcess} from '../../../dev/backend/processes';

declare global {
  var testBackend: RunningProcess | null;
}

export default async function stopTestBackend(): Promise<void> {
  await globalThis.testBackend?.stop();
}
