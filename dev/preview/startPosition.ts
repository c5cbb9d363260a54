import type {Position} from '../../domain/schemas/common';
import {DEMO_CITY_CENTER} from '../seed/demoCityCenter';

const {VITE_START_POSITION} = import.meta.env;

/** Where the rider starts, and the origin of the map's projection. */
export const START_POSITION: Position = VITE_START_POSITION
  ? JSON.parse(VITE_START_POSITION)
  : DEMO_CITY_CENTER;
