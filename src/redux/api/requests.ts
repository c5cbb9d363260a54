import type {BaseQueryApi} from '@reduxjs/toolkit/query';
import {httpsCallable} from 'firebase/functions';
import pTimeout from 'p-timeout';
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
        // On a connection that delivers no data, a Firestore request stays pending for minutes.
        const data = await pTimeout(sendRequest(getThunkExtra(api), argument), {
          milliseconds: REQUEST_TIMEOUT_MS,
        });
        return {data};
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
