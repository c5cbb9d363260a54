import {type CallableRequest, onCall} from 'firebase-functions/https';
import {
  type CallableInput,
  type CallableName,
  type CallableOutput,
  callables,
} from '../../../domain/callables';
import {type Dependencies, getRuntimeDependencies} from './dependencies';
import {FUNCTION_OPTIONS} from './functionOptions';
import {createRequestError} from './requestError';

type Handler<Name extends CallableName> = (
  dependencies: Dependencies,
  caller: string,
  input: CallableInput<Name>,
) => Promise<CallableOutput<Name>>;

/** `handler` receives the signed-in user's id and the validated input. */
export function defineCallable<Name extends CallableName>(
  name: Name,
  handler: Handler<Name>,
) {
  return wrapHandler(name, handler, getUserId);
}

/** Needs no sign-in. `handler` receives the caller's IP address instead of a user id. */
export function definePublicCallable<Name extends CallableName>(
  name: Name,
  handler: Handler<Name>,
) {
  return wrapHandler(name, handler, getIpAddress);
}

function wrapHandler<Name extends CallableName>(
  name: Name,
  handler: Handler<Name>,
  identifyCaller: (request: CallableRequest<unknown>) => string,
) {
  return onCall<unknown>(FUNCTION_OPTIONS, request =>
    handler(
      getRuntimeDependencies(),
      identifyCaller(request),
      parseCallableInput(name, request.data),
    ),
  );
}

export function parseCallableInput<Name extends CallableName>(
  name: Name,
  data: unknown,
): CallableInput<Name> {
  const result = callables[name].input.safeParse(data);
  if (!result.success) {
    const [issue] = result.error.issues;
    const field = issue?.path.join('.') ?? '';
    throw createRequestError(
      'invalid_input',
      `Invalid ${name} input at "${field}": ${issue?.message}`,
      {field},
    );
  }
  // TypeScript does not relate the schema's output to the type parameter.
  return result.data as CallableInput<Name>;
}

function getUserId({auth}: CallableRequest<unknown>): string {
  if (auth?.token.firebase.sign_in_provider !== 'custom') {
    throw createRequestError(
      'unauthenticated',
      'Expected an ID token whose sign_in_provider is "custom"',
    );
  }
  return auth.uid;
}

function getIpAddress({rawRequest}: CallableRequest<unknown>): string {
  // Google's front end appends the client address. Earlier entries, which
  // rawRequest.ip reads, are set by the caller.
  const forwardedAddresses = rawRequest.header('x-forwarded-for')?.split(',');
  return forwardedAddresses?.at(-1)?.trim() ?? 'unknown';
}
