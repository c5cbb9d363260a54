import {defineCallable} from '../../core/callable';
import {cancelReservation} from './cancelReservation';
import {reserveBike} from './reserveBike';

export const reservationFunctions = {
  reserveBike: defineCallable('reserveBike', reserveBike),
  cancelReservation: defineCallable('cancelReservation', cancelReservation),
};
