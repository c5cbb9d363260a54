import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {MigrationManifest} from 'redux-persist';
import {z} from 'zod';
import {
  type FleetGeometry,
  fleetGeometrySchema,
} from '../../../../domain/schemas/fleet';

interface RideGeometryState {
  rideId: string | null;
  geometry: FleetGeometry | null;
}

const initialState: RideGeometryState = {rideId: null, geometry: null};

const version1StateSchema = z.object({
  geometry: fleetGeometrySchema.nullable().catch(null),
});

export const rideGeometryMigrations: MigrationManifest = {
  2: state => state && {...state, ...version1StateSchema.parse(state)},
};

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
