import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Booking} from '../../../domain/schemas/booking';

interface BookingSliceState {
  /** Absent until the first server snapshot, which differs from having no bookings. */
  openBookings?: Booking[];
  /** The booking whose Unlock or Scan the rider pressed last. */
  chosenBookingId?: string;
}

const initialState: BookingSliceState = {};

export const bookingSlice = createSlice({
  name: 'booking',
  initialState,
  reducers: {
    openBookingsReceived(state, {payload}: PayloadAction<Booking[]>) {
      state.openBookings = payload;
    },
    bookingChosen(state, {payload}: PayloadAction<string | undefined>) {
      state.chosenBookingId = payload;
    },
  },
  selectors: {
    selectStoredBookings: state => state.openBookings,
    selectChosenBookingId: state => state.chosenBookingId,
  },
});

export const {openBookingsReceived, bookingChosen} = bookingSlice.actions;
export const {selectStoredBookings, selectChosenBookingId} =
  bookingSlice.selectors;
