import type {PersistSlice} from '../../persistence';
import {reservationSlice} from './reservationSlice';

export function createReservationReducers(persistSlice: PersistSlice) {
  return {reservation: persistSlice(reservationSlice, {version: 1})};
}
