import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Bounds} from '../../../../domain/schemas/common';

interface MapViewState {
  /** Null until the map has shown a location. */
  viewBounds: Bounds | null;
  /** The map opens on this fleet when the rider's position is unknown. */
  lastChosenFleetId: string | null;
}

const initialState: MapViewState = {viewBounds: null, lastChosenFleetId: null};

export const mapViewSlice = createSlice({
  name: 'mapView',
  initialState,
  reducers: {
    viewBoundsChanged(state, {payload: bounds}: PayloadAction<Bounds>) {
      state.viewBounds = bounds;
    },
    fleetChosen(state, {payload: fleetId}: PayloadAction<string>) {
      state.lastChosenFleetId = fleetId;
    },
  },
  selectors: {
    selectViewBounds: state => state.viewBounds,
    selectLastChosenFleetId: state => state.lastChosenFleetId,
  },
});

export const {viewBoundsChanged, fleetChosen} = mapViewSlice.actions;
export const {selectViewBounds, selectLastChosenFleetId} =
  mapViewSlice.selectors;
