import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Booking} from '../../../domain/schemas/booking';

interface BookingSliceState {
  /** Absent until the first server snapshot, which differs from having no bookings. */
  openBookings?: Booking[];
}

const initialState: BookingSliceState = {};

export const bookingSlice = createSlice({
  name: 'booking',
  initialState,
  reducers: {
    openBookingsReceived(state, {payload}: PayloadAction<Booking[]>) {
      state.openBookings = payload;
    },
  },
  selectors: {selectStoredBookings: state => state.openBookings},
});

export const {openBookingsReceived} = bookingSlice.actions;
export const {selectStoredBookings} = bookingSlice.selectors;
