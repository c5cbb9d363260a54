import type {Ride} from '../../domain/schemas/ride';
import type {Tone} from '../components/types';

type EndReason = NonNullable<Ride['endReason']>;

/** Only an end that the lock acknowledged may say that the bike is locked. */
const MESSAGES: Record<EndReason, string> = {
  locked: 'Bike locked. The meter has stopped.',
  stuck_lock: 'The meter has stopped. We’ll tell the operator about the lock.',
  pause_timeout: 'Your ride ended because it stayed paused for 24 hours.',
  cancelled:
    'The lock opened although you cancelled. The operator reviews such a ride before any charge.',
};

export function describeRideEnd(endReason: EndReason): {
  tone: Tone;
  message: string;
} {
  return {
    tone: endReason === 'locked' ? 'success' : 'info',
    message: MESSAGES[endReason],
  };
}
