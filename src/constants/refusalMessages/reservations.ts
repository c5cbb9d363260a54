import type {ReservationRefusalReason} from '../../../domain/callables/reservations';
import type {MessageTable} from './messageTable';

export const reservationMessages: MessageTable<ReservationRefusalReason> = {};
