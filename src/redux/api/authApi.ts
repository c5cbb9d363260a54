import {signInWithCustomToken, signOut} from 'firebase/auth';
import type {CallableRequest} from '../../../domain/callables';
import type {FirebaseClient} from '../../config/firebase';
import {removeLockTokens} from '../features/ride/lockTokens';
import {userDataCleared} from '../persistence';
import type {AppThunk} from '../store';
import {callFunction} from './requests';

export async function signInWithCode(
  firebase: FirebaseClient,
  submission: CallableRequest<'verifySignInCode'>,
): Promise<void> {
  const {customToken} = await callFunction(
    firebase,
    'verifySignInCode',
    submission,
  );
  await signInWithCustomToken(firebase.auth, customToken);
}

/** Signs out and removes the user's data from the phone, queued ride events included. Works offline. */
export function endSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {firebase, reminders, flushStorage}) => {
    await signOut(firebase.auth);
    dispatch(userDataCleared());
    await Promise.all([
      flushStorage(),
      dispatch(removeLockTokens()),
      reminders.cancelReminders('ride'),
      reminders.cancelReminders('booking'),
    ]);
  };
}
