import type {LocationShareRefusalReason} from '../../../domain/callables/locationShares';
import {MAX_SHARE_VIEWER_COUNT} from '../../../domain/schemas/locationShare';
import type {MessageTable} from './messageTable';

export const locationShareMessages: MessageTable<LocationShareRefusalReason> = {
  share_not_found: 'You’re no longer sharing with this person.',
  share_ride_not_underway: 'You can share your location only during a ride.',
  share_viewer_not_found:
    'Nobody uses Anyspoke with that email. Check it, or ask them to sign up first.',
  share_viewer_is_rider: 'That’s your own email. Enter the other person’s.',
  share_viewer_limit_reached: `You can share with up to ${MAX_SHARE_VIEWER_COUNT} people. Stop sharing with one first.`,
};
