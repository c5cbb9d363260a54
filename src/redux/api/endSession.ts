import {signOut} from 'firebase/auth';
import {removeLockTokens} from '../features/ride/lockTokens';
import {selectHasUnfinishedRide} from '../features/ride/selectors';
import {userDataCleared} from '../persistence';
import type {AppThunk} from '../store';

/** Signs out and removes the user's data from the phone. Works offline. */
export function endSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {firebase, reminders, flushStorage}) => {
    await signOut(firebase.auth);
    // Queued ride events are replayed after the same user's next sign-in.
    if (selectHasUnfinishedRide(getState())) {
      return;
    }
    dispatch(userDataCleared());
    await Promise.all([
      flushStorage(),
      dispatch(removeLockTokens()),
      reminders.replaceReminders('ride', []),
      reminders.replaceReminders('booking', []),
    ]);
  };
}
