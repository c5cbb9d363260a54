import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {User} from '../../../domain/schemas/user';

/** Persisted, so that the app opens offline without waiting for Auth. */
interface SessionState {
  isSignedIn: boolean;
  /** The user whose data this phone stores; kept when the session expires. */
  userId: string | null;
  user: User | null;
}

const initialState: SessionState = {
  isSignedIn: false,
  userId: null,
  user: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    authStateChanged(state, {payload: userId}: PayloadAction<string | null>) {
      state.isSignedIn = userId !== null;
      state.userId = userId ?? state.userId;
    },
    userReceived(state, {payload: user}: PayloadAction<User>) {
      if (user.id === state.userId) {
        state.user = user;
      }
    },
  },
  selectors: {
    selectUserId: state => (state.isSignedIn ? state.userId : null),
    selectUser: state => (state.isSignedIn ? state.user : null),
    selectStoredDataUserId: state => state.userId,
  },
});

export const {authStateChanged, userReceived} = sessionSlice.actions;
export const {selectUserId, selectUser, selectStoredDataUserId} =
  sessionSlice.selectors;
