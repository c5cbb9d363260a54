import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Zone} from '../../../../domain/schemas/fleet';

const initialState: Zone[] = [];

/** The zones that the rider is riding in, the most restrictive first. */
export const currentZonesSlice = createSlice({
  name: 'currentZones',
  initialState,
  reducers: {
    currentZonesChanged: (_state, {payload}: PayloadAction<Zone[]>) => payload,
  },
  selectors: {
    selectCurrentZones: zones => zones,
  },
});

export const {currentZonesChanged} = currentZonesSlice.actions;
export const {selectCurrentZones} = currentZonesSlice.selectors;
