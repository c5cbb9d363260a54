import type {RunningProcess} from '../../../dev/backend/processes';

declare global {
  var testBackend: RunningProcess | undefined;
}

export default async function stopTestBackend(): Promise<void> {
  await globalThis.testBackend?.stop();
}
