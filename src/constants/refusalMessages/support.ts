import type {SupportRefusalReason} from '../../../domain/callables/support';
import type {MessageTable} from './messageTable';

export const supportMessages: MessageTable<SupportRefusalReason> = {
  bike_not_found: 'This bike is no longer in the fleet.',
  ticket_not_found: 'We couldn’t find this ticket.',
  ride_not_ended: 'You can rate this ride once it has ended.',
};
