import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Reservation} from '../../../../domain/schemas/reservation';

interface ReservationState {
  reservation: Reservation | null;
  dismissedReservationId: string | null;
  /** The server's time less the phone's, measured when this phone last reserved a bike. */
  serverClockOffsetMs: number;
}

const initialState: ReservationState = {
  reservation: null,
  dismissedReservationId: null,
  serverClockOffsetMs: 0,
};

export const reservationSlice = createSlice({
  name: 'reservation',
  initialState,
  reducers: {
    reservationReceived(state, {payload}: PayloadAction<Reservation | null>) {
      state.reservation = payload;
    },
    reservationDismissed(state, {payload: id}: PayloadAction<string>) {
      state.dismissedReservationId = id;
    },
    serverClockMeasured(state, {payload: offsetMs}: PayloadAction<number>) {
      state.serverClockOffsetMs = offsetMs;
      // By a wrong phone clock, a snapshot that precedes the reply looks expired.
      state.dismissedReservationId = null;
    },
  },
  selectors: {
    /** Includes an expired reservation until the rider dismisses it. */
    selectReservation: ({reservation, dismissedReservationId}) =>
      reservation?.id === dismissedReservationId ? null : reservation,
    selectServerClockOffsetMs: state => state.serverClockOffsetMs,
  },
});

export const {reservationReceived, reservationDismissed, serverClockMeasured} =
  reservationSlice.actions;
export const {selectReservation, selectServerClockOffsetMs} =
  reservationSlice.selectors;
