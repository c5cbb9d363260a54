import type {ReservationRefusalReason} from '../../../domain/callables/reservations';
import type {MessageTable} from './messageTable';

export const reservationMessages: MessageTable<ReservationRefusalReason> = {
  reservation_not_offered: 'This bike can’t be reserved.',
  reservation_exists: 'Cancel your other reservation first.',
  reservation_not_found: 'This reservation has already ended.',
};
