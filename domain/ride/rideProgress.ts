import type {Locale} from '../localization/locale';
import type {EndReason, Ride} from '../schemas/ride';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../time';
import {getLastActionTime, isRideUnderway} from './rideState';

const RIDE_REMINDER_DELAY_MS = HOUR_MS;

export function formatEndReason({t}: Locale, endReason: EndReason): string {
  return t(`ride.endReason.${endReason}`);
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
