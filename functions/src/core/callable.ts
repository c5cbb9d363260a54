import type {Request} from 'firebase-functions/https';
import {
  type CallableInput,
  type CallableName,
  type CallableOutput,
  callables,
} from '../../../domain/callables';
import type {Dependencies} from './dependencies';
import {createRequestError} from './requestError';

/** `caller` is the signed-in user's id, and `input` is validated. */
export type CallableHandler<Name extends CallableName> = (
  dependencies: Dependencies,
  caller: string,
  input: CallableInput<Name>,
) => Promise<CallableOutput<Name>>;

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

export function getClientAddress(request: Request): string {
  // Google's front end appends the client address. Earlier entries, which
  // request.ip reads, are set by the caller.
  const forwardedAddresses = request.header('x-forwarded-for')?.split(',');
  return forwardedAddresses?.at(-1)?.trim() ?? 'unknown';
}
