import type {BookingRefusalReason} from '../../../domain/callables/bookings';
import type {MessageTable} from './messageTable';

export const bookingMessages: MessageTable<BookingRefusalReason> = {};
