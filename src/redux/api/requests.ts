import type {BaseQueryApi} from '@reduxjs/toolkit/query';
import {httpsCallable} from 'firebase/functions';
import type {
  CallableName,
  CallableOutput,
  CallableRequest,
} from '../../../domain/callables';
import type {FirebaseClient} from '../../config/firebase';
import {selectIsOnline} from '../features/deviceSlice';
import type {RootState} from '../store';
import {getThunkExtra, type ThunkExtra} from './baseApi';
import {convertToRequestFailure, type RequestFailure} from './requestFailure';

const REQUEST_TIMEOUT_MS = 30_000;

export async function callFunction<Name extends CallableName>(
  {functions}: FirebaseClient,
  name: Name,
  request: CallableRequest<Name>,
): Promise<CallableOutput<Name>> {
  const sendRequest = httpsCallable<
    CallableRequest<Name>,
    CallableOutput<Name>
  >(functions, name, {timeout: REQUEST_TIMEOUT_MS});
  return (await sendRequest(request)).data;
}

/** An endpoint that runs `sendRequest` once. Offline, it fails at once with `no_connection`. */
export function defineRequestEndpoint<Result, Argument = void>(
  sendRequest: (services: ThunkExtra, argument: Argument) => Promise<Result>,
) {
  return {
    async queryFn(
      argument: Argument,
      api: BaseQueryApi,
    ): Promise<{data: Result} | {error: RequestFailure}> {
      if (!selectIsOnline(api.getState() as RootState)) {
        return {error: {reason: 'no_connection'}};
      }
      try {
        return {
          data: await rejectAfterTimeout(
            sendRequest(getThunkExtra(api), argument),
          ),
        };
      } catch (error) {
        return {error: convertToRequestFailure(error)};
      }
    },
  };
}

export function defineCallableEndpoint<Name extends CallableName>(name: Name) {
  return defineRequestEndpoint(({firebase}, request: CallableRequest<Name>) =>
    callFunction(firebase, name, request),
  );
}

/** On a connection that delivers no data, a Firestore request stays pending for minutes. */
function rejectAfterTimeout<Result>(request: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const failure: RequestFailure = {reason: 'no_reply'};
    const timer = setTimeout(() => reject(failure), REQUEST_TIMEOUT_MS);
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
