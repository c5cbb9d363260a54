import {onAuthStateChanged} from 'firebase/auth';
import {disableNetwork, enableNetwork} from 'firebase/firestore';
import type {Unsubscribe} from '../../services/device';
import {connectivityChanged, selectIsOnline} from '../features/deviceSlice';
import {
  authStateChanged,
  selectStoredDataUserId,
} from '../features/sessionSlice';
import {userDataCleared} from '../persistence';
import type {AppThunk} from '../store';
import {baseApi} from './baseApi';
import {listenerRetryRequested} from './listeners';

export function watchConnectivity(): AppThunk<Unsubscribe> {
  return (dispatch, getState, {connectivity, firebase}) =>
    connectivity.watchConnectivity(isOnline => {
      if (isOnline === selectIsOnline(getState())) {
        return;
      }
      // By default, Firestore takes 28 s to detect a lost connection and up to 60 s to reconnect.
      (isOnline ? enableNetwork : disableNetwork)(firebase.firestore);
      dispatch(connectivityChanged(isOnline));
      if (isOnline) {
        dispatch(listenerRetryRequested());
        dispatch(baseApi.util.invalidateTags(['PagedList']));
      }
    });
}

/** An expired session keeps the stored data, including its queued ride events. */
export function watchAuthState(): AppThunk<Unsubscribe> {
  return (dispatch, getState, {firebase}) =>
    onAuthStateChanged(firebase.auth, authUser => {
      const storedDataUserId = selectStoredDataUserId(getState());
      if (authUser && storedDataUserId && authUser.uid !== storedDataUserId) {
        dispatch(userDataCleared());
      }
      dispatch(authStateChanged(authUser?.uid ?? null));
      if (!authUser) {
        dispatch(baseApi.util.resetApiState());
      }
    });
}
