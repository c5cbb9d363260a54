import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export type CodePurpose = 'sign_in' | 'email_change';

export interface SentCode {
  purpose: CodePurpose;
  email: string;
  /** By the phone's clock. */
  sentAt: number;
  /** The id of every attempt to redeem the code, since only the id that redeemed it can repeat that. */
  requestId: string;
}

/** Persisted, because the system can kill the app while the rider reads the email. */
const initialState: {sentCode: SentCode | null} = {sentCode: null};

export const sentCodeSlice = createSlice({
  name: 'sentCode',
  initialState,
  reducers: {
    sentCodeChanged(state, {payload}: PayloadAction<SentCode | null>) {
      state.sentCode = payload;
    },
  },
  selectors: {selectSentCode: state => state.sentCode},
});

export const {sentCodeChanged} = sentCodeSlice.actions;
export const {selectSentCode} = sentCodeSlice.selectors;
