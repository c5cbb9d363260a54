import {
  onDocumentCreated,
  onDocumentUpdated,
} from 'firebase-functions/firestore';
import {onSchedule} from 'firebase-functions/scheduler';
import {type Dependencies, getRuntimeDependencies} from './dependencies';
import {FUNCTION_OPTIONS} from './functionOptions';

/** Delivery is at-least-once, so a handler rereads the document and is idempotent. */
type TriggerHandler = (
  dependencies: Dependencies,
  documentId: string,
  pathParameters: Record<string, string>,
) => Promise<unknown>;

export function defineCreationTrigger(
  collectionPath: string,
  handler: TriggerHandler,
) {
  return onDocumentCreated(getTriggerOptions(collectionPath), ({params}) =>
    handler(getRuntimeDependencies(), params.documentId, params),
  );
}

export function defineUpdateTrigger(
  collectionPath: string,
  handler: TriggerHandler,
) {
  return onDocumentUpdated(getTriggerOptions(collectionPath), ({params}) =>
    handler(getRuntimeDependencies(), params.documentId, params),
  );
}

function getTriggerOptions(collectionPath: string) {
  return {
    ...FUNCTION_OPTIONS,
    document: `${collectionPath}/{documentId}` as const,
    retry: true,
  };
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
