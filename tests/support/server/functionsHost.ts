import express, {type Request} from 'express';
import type {DocumentReference} from 'firebase-admin/firestore';
import {HttpsError} from 'firebase-functions/https';
import type {CallableName} from '../../../domain/callables';
import {runCallable} from '../../../functions/src/cloudFunctions';
import type {Dependencies} from '../../../functions/src/core/dependencies';
import {createRequestError} from '../../../functions/src/core/requestError';
import {
  PUBLIC_CALLABLE_NAMES,
  type Trigger,
  triggers,
} from '../../../functions/src/handlers';
import {retryOnContention} from './retryOnContention';

const CHANGE_TYPES = {
  created: ['added'],
  updated: ['modified'],
  written: ['added', 'modified', 'removed'],
};

/** Runs the callables and the triggers in this process, on `dependencies`. */
export async function startFunctionsHost(dependencies: Dependencies) {
  const pendingCalls = new Set<Promise<unknown>>();

  function trackCall<Result>(call: Promise<Result>): Promise<Result> {
    pendingCalls.add(call);
    return call.finally(() => pendingCalls.delete(call));
  }

  async function waitUntilIdle() {
    while (pendingCalls.size > 0) {
      await Promise.allSettled(pendingCalls);
    }
  }

  const subscriptions = await Promise.all(
    Object.values(triggers).map(trigger =>
      watchTriggerEvents(dependencies, trigger, reference =>
        trackCall(runTrigger(dependencies, trigger, reference)),
      ),
    ),
  );
  const app = express()
    // The callable protocol encodes undefined as null.
    .set('json replacer', (_key: string, value: unknown) => value ?? null)
    .use(express.json({limit: '10mb'}))
    .post('/:projectId/:region/:name', async (request, response) => {
      const call = answerCallable(dependencies, request);
      const {status, body} = await trackCall(call);
      response.status(status).json(body);
    });

  return {
    app,
    waitUntilIdle,
    async stop() {
      subscriptions.forEach(unsubscribe => unsubscribe());
      await waitUntilIdle();
    },
  };
}

async function answerCallable(dependencies: Dependencies, request: Request) {
  const name = request.params.name as CallableName;
  try {
    const caller = identifyCaller(name, request);
    const {data} = request.body;
    const result = await runCallable(dependencies, name, caller, data);
    return {status: 200, body: {result}};
  } catch (error) {
    if (error instanceof HttpsError) {
      return {status: error.httpErrorCode.status, body: {error}};
    }
    console.error(`Callable ${name} failed`, error);
    return {status: 500, body: {error: new HttpsError('internal', 'INTERNAL')}};
  }
}

function identifyCaller(name: CallableName, request: Request): string {
  if (PUBLIC_CALLABLE_NAMES.includes(name)) {
    return String(request.ip);
  }
  const claims = request.header('Authorization')?.split('.')[1];
  if (!claims) {
    throw createRequestError('unauthenticated', 'Expected an ID token');
  }
  return JSON.parse(Buffer.from(claims, 'base64url').toString()).sub;
}

/** Resolves with the function that unsubscribes, once the listener has its first snapshot. */
function watchTriggerEvents(
  {firestore}: Dependencies,
  {event, collectionPath}: Trigger,
  onEvent: (reference: DocumentReference) => void,
): Promise<() => void> {
  return new Promise((resolve, reject) => {
    const unsubscribe = firestore
      .collectionGroup(collectionPath.replace(/.*\//, ''))
      .onSnapshot(snapshot => {
        resolve(unsubscribe);
        snapshot
          .docChanges()
          .filter(({type}) => CHANGE_TYPES[event].includes(type))
          .forEach(({doc}) => onEvent(doc.ref));
      }, reject);
  });
}

async function runTrigger(
  dependencies: Dependencies,
  {collectionPath, handler}: Trigger,
  {id, path}: DocumentReference,
): Promise<void> {
  const pathParameters = Object.fromEntries(
    collectionPath
      .split('/')
      .map((segment, index) => [segment.slice(1, -1), path.split('/')[index]])
      .filter((_entry, index) => index % 2 === 1),
  );
  await retryOnContention(() =>
    handler(dependencies, id, pathParameters),
  ).catch(error => console.error(`Trigger for ${path} failed`, error));
}
