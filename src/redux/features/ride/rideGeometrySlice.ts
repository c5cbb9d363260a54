import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {RideGeometry} from '../../../../domain/schemas/ride';

interface RideGeometryState {
  rideId: string | null;
  geometry: RideGeometry | null;
}

const initialState: RideGeometryState = {rideId: null, geometry: null};

/** Stored apart from the ride, so that queueing an event does not rewrite the polygons. */
export const rideGeometrySlice = createSlice({
  name: 'rideGeometry',
  initialState,
  reducers: {
    rideGeometryReceived: (
      _state,
      {payload}: PayloadAction<RideGeometryState>,
    ) => payload,
  },
});

export const {rideGeometryReceived} = rideGeometrySlice.actions;
