import {mapValues} from 'es-toolkit';
import {
  onDocumentCreated,
  onDocumentUpdated,
} from 'firebase-functions/firestore';
import {
  type CallableRequest,
  onCall,
  onRequest,
} from 'firebase-functions/https';
import type {GlobalOptions} from 'firebase-functions/options';
import {onSchedule} from 'firebase-functions/scheduler';
import {
  type CallableName,
  type CallableOutput,
  FUNCTIONS_REGION,
} from '../../domain/callables';
import {parseCallableInput} from './core/callable';
import {SECRET_NAMES} from './core/configuration';
import type {Dependencies} from './core/dependencies';
import {createRequestError} from './core/requestError';
import {
  callableHandlers,
  PUBLIC_CALLABLE_NAMES,
  scheduledJobs,
  type Trigger,
  triggers,
} from './handlers';
import {serveLinks} from './links/serveLinks';

const FUNCTION_OPTIONS = {
  region: FUNCTIONS_REGION,
  memory: '512MiB',
  secrets: SECRET_NAMES,
} satisfies GlobalOptions;

const SCHEDULE_OPTIONS = {
  ...FUNCTION_OPTIONS,
  schedule: 'every 1 minutes',
  timeoutSeconds: 300,
};

/** Each key is deployed as one Cloud Function. */
export function createCloudFunctions(getDependencies: () => Dependencies) {
  return {
    ...mapValues(callableHandlers, (_handler, name) =>
      onCall<unknown>(FUNCTION_OPTIONS, request =>
        runCallable(
          getDependencies(),
          name,
          identifyCaller(name, request),
          request.data,
        ),
      ),
    ),
    ...mapValues(triggers, trigger => createTrigger(getDependencies, trigger)),
    ...mapValues(scheduledJobs, runJob =>
      onSchedule(SCHEDULE_OPTIONS, () => runJob(getDependencies())),
    ),
    serveLinks: onRequest(FUNCTION_OPTIONS, (request, response) =>
      serveLinks(getDependencies(), request, response),
    ),
  };
}

/** Validates `data` and passes it to the handler of `name`. */
export async function runCallable<Name extends CallableName>(
  dependencies: Dependencies,
  name: Name,
  caller: string,
  data: unknown,
): Promise<CallableOutput<Name>> {
  const input = parseCallableInput(name, data);
  return callableHandlers[name](dependencies, caller, input);
}

function identifyCaller(
  name: CallableName,
  {auth, rawRequest}: CallableRequest<unknown>,
): string {
  if (PUBLIC_CALLABLE_NAMES.includes(name)) {
    // Google's front end appends the client address. Earlier entries, which
    // rawRequest.ip reads, are set by the caller.
    const forwardedAddresses = rawRequest.header('x-forwarded-for')?.split(',');
    return forwardedAddresses?.at(-1)?.trim() ?? 'unknown';
  }
  if (auth?.token.firebase.sign_in_provider !== 'custom') {
    throw createRequestError(
      'unauthenticated',
      'Expected an ID token whose sign_in_provider is "custom"',
    );
  }
  return auth.uid;
}

function createTrigger(
  getDependencies: () => Dependencies,
  {event, collectionPath, handler}: Trigger,
) {
  const options = {
    ...FUNCTION_OPTIONS,
    document: `${collectionPath}/{documentId}` as const,
    retry: true,
  };
  const handleEvent = ({params}: {params: {documentId: string}}) =>
    handler(getDependencies(), params.documentId, params);
  return event === 'created'
    ? onDocumentCreated(options, handleEvent)
    : onDocumentUpdated(options, handleEvent);
}
