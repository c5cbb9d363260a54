import type {RunningProcess} from '../../../dev/backend/processes';

declare global {
  var testBackend: Promise<RunningProcess | null>;
}

export default async function stopTestBackend(): Promise<void> {
  const backend = await globalThis.testBackend;
  await backend?.stop();
}
