import type {PhotoRefusalReason} from '../../../domain/callables/photos';
import type {SupportRefusalReason} from '../../../domain/callables/support';
import type {MessageTable} from './messageTable';

export const supportMessages: MessageTable<SupportRefusalReason> = {
  bike_not_found: 'This bike is no longer in the fleet.',
  ticket_not_found: 'We couldn’t find this ticket.',
  ride_not_ended: 'You can rate this ride once it has ended.',
};

export const photoMessages: MessageTable<PhotoRefusalReason> = {
  photo_too_large: 'That photo is too large to send. Take it again.',
  photo_invalid: 'We couldn’t read that photo. Take it again.',
  photo_not_found: 'Your photo didn’t reach us. Take it again.',
};
