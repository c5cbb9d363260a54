import {signInWithCustomToken, signOut} from 'firebase/auth';
import type {CodeSubmission} from '../../../domain/callables/auth';
import {removeLockTokens} from '../features/ride/lockTokens';
import {userDataCleared} from '../persistence';
import type {AppThunk} from '../store';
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

/** Signs out and removes the user's data from the phone, queued ride events included. Works offline. */
export function endSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {firebase, reminders, flushStorage}) => {
    await signOut(firebase.auth);
    dispatch(userDataCleared());
    await Promise.all([
      flushStorage(),
      dispatch(removeLockTokens()),
      reminders.replaceReminders('ride', []),
      reminders.replaceReminders('booking', []),
    ]);
  };
}
