import type {PhotoRefusalReason} from '../../../domain/callables/photos';
import type {MessageTable} from './messageTable';

export const photoMessages: MessageTable<PhotoRefusalReason> = {
  photo_too_large: 'That photo is too large to send. Take it again.',
  photo_invalid: 'We couldn’t read that photo. Take it again.',
  photo_not_found: 'Your photo didn’t reach us. Take it again.',
};
