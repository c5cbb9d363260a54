import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {LinkTarget} from '../../../domain/links';

/** Persisted, so that a link survives sign-in, onboarding and a restart. */
interface LinkState {
  pendingTarget: LinkTarget | null;
}

const initialState: LinkState = {pendingTarget: null};

export const linkSlice = createSlice({
  name: 'link',
  initialState,
  reducers: {
    /** Opens the target as soon as the main screens are available. */
    linkReceived(state, {payload: target}: PayloadAction<LinkTarget>) {
      state.pendingTarget = target;
    },
    linkOpened(state) {
      state.pendingTarget = null;
    },
  },
  selectors: {selectPendingLinkTarget: state => state.pendingTarget},
});

export const {linkReceived, linkOpened} = linkSlice.actions;
export const {selectPendingLinkTarget} = linkSlice.selectors;
