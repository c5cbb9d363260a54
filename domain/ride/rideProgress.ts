import type {EndReason, Ride} from '../schemas/ride';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../time';
import {getLastActionTime, isRideUnderway} from './rideState';

const RIDE_REMINDER_DELAY_MS = HOUR_MS;

/** The text states that the bike is locked only if the lock acknowledged the end. */
const END_REASON_TEXTS: Record<EndReason, string> = {
  locked: 'Bike locked. The meter has stopped.',
  cancelled: 'The lock had already opened, so the ride counts until it closed.',
  stuck_lock: 'The meter has stopped. We’ll tell the operator about the lock.',
  idle: 'We stopped the meter because the bike hadn’t moved for 30 minutes. If you can, close its lock by hand.',
  inactivity_timeout:
    'We stopped the meter after 24 hours without a pause or an end.',
  pause_timeout: 'Your ride ended because it stayed paused for 24 hours.',
  operator: 'The operator ended your ride. The meter has stopped.',
};

export function formatEndReason(endReason: EndReason): string {
  return END_REASON_TEXTS[endReason];
}

/** An hour after the last unlock, pause or resume. */
export function getRideReminderTime(ride: Ride): number | null {
  return isRideUnderway(ride)
    ? getLastActionTime(ride) + RIDE_REMINDER_DELAY_MS
    : null;
}

/** 725_000 → "12:05"; 3_723_000 → "1:02:03". */
export function formatTimer(durationMs: number): string {
  const hours = Math.floor(durationMs / HOUR_MS);
  const minutesAndSeconds = [MINUTE_MS, SECOND_MS]
    .map(unitMs =>
      String(Math.floor(durationMs / unitMs) % 60).padStart(2, '0'),
    )
    .join(':');
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}
