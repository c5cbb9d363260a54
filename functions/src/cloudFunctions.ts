import {mapValues} from 'es-toolkit';
import {
  onDocumentCreated,
  onDocumentUpdated,
  onDocumentWritten,
} from 'firebase-functions/firestore';
import {
  type CallableOptions,
  type CallableRequest,
  onCall,
  onRequest,
} from 'firebase-functions/https';
import type {GlobalOptions} from 'firebase-functions/options';
import {defineInt} from 'firebase-functions/params';
import {onSchedule} from 'firebase-functions/scheduler';
import {
  type CallableName,
  type CallableOutput,
  FUNCTIONS_REGION,
} from '../../domain/callables';
import {getClientAddress, parseCallableInput} from './core/callable';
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

// Deployment reads both parameters from functions/.env.<project id>.
const MAX_INSTANCE_COUNT = defineInt('MAX_INSTANCE_COUNT', {
  description: 'Maximum instances of each function',
  default: 10,
});
const WARM_INSTANCE_COUNT = defineInt('WARM_INSTANCE_COUNT', {
  description: 'Idle instances of each function between scan and unlock',
  default: 1,
});

const FUNCTION_OPTIONS = {
  region: FUNCTIONS_REGION,
  memory: '512MiB',
  maxInstances: MAX_INSTANCE_COUNT,
  secrets: SECRET_NAMES,
} satisfies GlobalOptions;

const CALLABLE_OPTIONS: Partial<Record<CallableName, CallableOptions>> = {
  findBikeByCode: {minInstances: WARM_INSTANCE_COUNT},
  startRide: {minInstances: WARM_INSTANCE_COUNT},
  submitRideEvent: {minInstances: WARM_INSTANCE_COUNT},
  // Decoding a progressive JPEG of MAX_INPUT_PIXELS takes up to 200 MB.
  uploadPhoto: {memory: '1GiB', concurrency: 4},
};

/** `timeoutSeconds` is a trigger's maximum, and covers four times `JOB_TIME_BUDGET_MS`. */
const BACKGROUND_OPTIONS = {...FUNCTION_OPTIONS, timeoutSeconds: 540};

const SCHEDULE_OPTIONS = {
  ...BACKGROUND_OPTIONS,
  schedule: 'every 1 minutes',
  maxInstances: 1,
};

/** Each key is deployed as one Cloud Function. */
export function createCloudFunctions(getDependencies: () => Dependencies) {
  return {
    ...mapValues(callableHandlers, (_handler, name) =>
      onCall<unknown>(
        {...FUNCTION_OPTIONS, ...CALLABLE_OPTIONS[name]},
        request =>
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
    return getClientAddress(rawRequest);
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
    ...BACKGROUND_OPTIONS,
    document: `${collectionPath}/{documentId}` as const,
    retry: true,
  };
  const handleEvent = ({params}: {params: {documentId: string}}) =>
    handler(getDependencies(), params.documentId, params);
  switch (event) {
    case 'created':
      return onDocumentCreated(options, handleEvent);
    case 'updated':
      return onDocumentUpdated(options, handleEvent);
    case 'written':
      return onDocumentWritten(options, handleEvent);
  }
}
