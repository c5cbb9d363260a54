import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Reservation} from '../../../../domain/schemas/reservation';
import {SECOND_MS} from '../../../../domain/time';

/** A smaller change of the offset is network latency. */
const MIN_OFFSET_CHANGE_MS = SECOND_MS;

interface ReservationState {
  reservation: Reservation | null;
  dismissedReservationId: string | null;
  /** Stored, because the bike and the fleet access that show a revocation cannot be read offline. */
  revokedReservationId: string | null;
  /** The server's time minus the phone's; see `useCurrentTime`. */
  serverClockOffsetMs: number;
}

const initialState: ReservationState = {
  reservation: null,
  dismissedReservationId: null,
  revokedReservationId: null,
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
    reservationChecked(
      state,
      {payload}: PayloadAction<{id: string; isRevoked: boolean}>,
    ) {
      state.revokedReservationId = payload.isRevoked ? payload.id : null;
    },
    serverClockMeasured(state, {payload: offsetMs}: PayloadAction<number>) {
      if (
        Math.abs(offsetMs - state.serverClockOffsetMs) >= MIN_OFFSET_CHANGE_MS
      ) {
        state.serverClockOffsetMs = offsetMs;
      }
    },
  },
  selectors: {
    /** Includes an expired or revoked reservation until the rider dismisses it. */
    selectReservation: ({reservation, dismissedReservationId}) =>
      reservation?.id === dismissedReservationId ? null : reservation,
    selectIsReservationRevoked: ({reservation, revokedReservationId}) =>
      reservation?.id === revokedReservationId,
    selectServerClockOffsetMs: state => state.serverClockOffsetMs,
  },
});

export const {
  reservationReceived,
  reservationDismissed,
  reservationChecked,
  serverClockMeasured,
} = reservationSlice.actions;
export const {
  selectReservation,
  selectIsReservationRevoked,
  selectServerClockOffsetMs,
} = reservationSlice.selectors;
