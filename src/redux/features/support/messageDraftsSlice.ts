import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

/** The unsent text of each ticket's composer. */
const initialState: {byTicketId: Record<string, string>} = {byTicketId: {}};

export const messageDraftsSlice = createSlice({
  name: 'messageDrafts',
  initialState,
  reducers: {
    messageDraftChanged(
      state,
      {payload}: PayloadAction<{ticketId: string; body: string}>,
    ) {
      if (payload.body === '') {
        delete state.byTicketId[payload.ticketId];
      } else {
        state.byTicketId[payload.ticketId] = payload.body;
      }
    },
  },
  selectors: {
    selectMessageDraft: (state, ticketId: string) =>
      state.byTicketId[ticketId] ?? '',
  },
});

export const {messageDraftChanged} = messageDraftsSlice.actions;
export const {selectMessageDraft} = messageDraftsSlice.selectors;
