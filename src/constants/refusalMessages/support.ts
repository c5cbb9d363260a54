import type {PhotoRefusalReason} from '../../../domain/callables/photos';
import type {SupportRefusalReason} from '../../../domain/callables/support';
import type {MessageTable} from './messageTable';

export const supportMessages: MessageTable<
  SupportRefusalReason | 'not_sent' | 'outcome_unknown'
> = {
  not_sent: 'You’re offline, so nothing was sent. Reconnect and try again.',
  outcome_unknown:
    'No reply yet, so this may have gone through. It’s safe to try again.',
  bike_not_found: 'This bike is no longer in the fleet.',
  ticket_not_found: 'We couldn’t find this ticket.',
  ride_not_ended: 'You can rate this ride once it has ended.',
};

export const photoMessages: MessageTable<PhotoRefusalReason> = {
  photo_too_large: 'That photo is too large to send. Take it again.',
  photo_invalid: 'We couldn’t read that photo. Take it again.',
  photo_not_found: 'Your photo didn’t reach us. Take it again.',
};
