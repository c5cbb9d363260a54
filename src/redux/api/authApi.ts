import {signInWithCustomToken} from 'firebase/auth';
import type {CodeSubmission} from '../../../domain/callables/auth';
import {baseApi} from './baseApi';
import {
  callFunction,
  defineCallableEndpoint,
  defineRequestEndpoint,
} from './requests';

export const {
  useRequestSignInCodeMutation,
  useSignInMutation,
  useRequestEmailChangeMutation,
  useConfirmEmailChangeMutation,
} = baseApi.injectEndpoints({
  endpoints: build => ({
    requestSignInCode: build.mutation(
      defineCallableEndpoint('requestSignInCode'),
    ),
    signIn: build.mutation(
      defineRequestEndpoint(async ({firebase}, submission: CodeSubmission) => {
        const {customToken} = await callFunction(
          firebase,
          'verifySignInCode',
          submission,
        );
        await signInWithCustomToken(firebase.auth, customToken);
        return null;
      }),
    ),
    requestEmailChange: build.mutation(
      defineCallableEndpoint('requestEmailChange'),
    ),
    confirmEmailChange: build.mutation(
      defineCallableEndpoint('confirmEmailChange'),
    ),
  }),
});
