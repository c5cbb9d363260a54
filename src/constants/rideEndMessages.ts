import type {Ride} from '../../domain/schemas/ride';

/** Only an end that the lock acknowledged may say that the bike is locked. */
export const RIDE_END_MESSAGES: Record<
  NonNullable<Ride['endReason']>,
  string
> = {
  locked: 'Bike locked. The meter has stopped.',
  stuck_lock: 'The meter has stopped. We’ll tell the operator about the lock.',
  pause_timeout: 'Your ride ended because it stayed paused for 24 hours.',
  cancelled:
    'The lock opened although you cancelled. The operator will review this ride before any charge.',
};
