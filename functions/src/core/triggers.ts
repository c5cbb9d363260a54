import {onDocumentCreated} from 'firebase-functions/firestore';
import {onSchedule} from 'firebase-functions/scheduler';
import {type Dependencies, getRuntimeDependencies} from './dependencies';
import {FUNCTION_OPTIONS} from './functionOptions';

/** Delivery is at-least-once, so `handler` rereads the document and is idempotent. */
export function defineCreationTrigger(
  collectionPath: string,
  handler: (dependencies: Dependencies, documentId: string) => Promise<unknown>,
) {
  return onDocumentCreated(
    {
      ...FUNCTION_OPTIONS,
      document: `${collectionPath}/{documentId}` as const,
      retry: true,
    },
    event => handler(getRuntimeDependencies(), event.params.documentId),
  );
}

export type ScheduledJob = (dependencies: Dependencies) => Promise<void>;

export function defineSchedules(jobsByName: Record<string, ScheduledJob>) {
  const options = {
    ...FUNCTION_OPTIONS,
    schedule: 'every 1 minutes',
    timeoutSeconds: 300,
  };
  return Object.fromEntries(
    Object.entries(jobsByName).map(([name, runJob]) => [
      name,
      onSchedule(options, () => runJob(getRuntimeDependencies())),
    ]),
  );
}
