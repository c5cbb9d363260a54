import {getClosingTime, getOpeningStatus} from '../fleet/fleetHours';
import {formatCount, formatInstant} from '../localization/format';
import {moment} from '../moment';
import type {BookingTerms} from '../schemas/booking';
import type {Fleet} from '../schemas/fleet';
import {HOUR_MS, MINUTE_MS} from '../time';
import {getRefundDeadline, getUnlockDeadline} from './booking';
import {formatDeadline} from './bookingFormat';

// Sentences that Confirm, the booking's detail, its invite page and its mail share.

/** Replaces the copies in `terms` by the values that a start checks, unless `fleet` is unavailable. */
export function applyFleetConditions<Terms extends BookingTerms>(
  terms: Terms,
  fleet: Fleet | undefined,
): Terms {
  return fleet
    ? {...terms, hours: fleet.hours, requiresId: fleet.requiresId}
    : terms;
}

export function formatPickupInstruction({
  fleetName,
  bikeType,
}: Pick<BookingTerms, 'fleetName' | 'bikeType'>): string {
  return {
    bike: `Pick up any ${fleetName} bike`,
    ebike: `Pick up any ${fleetName} e-bike`,
    cargo: `Pick up any ${fleetName} cargo bike`,
  }[bikeType];
}

/** The next opening and closing inside the rest of the window; null when the fleet is open throughout. */
export function formatUnlockHours(
  {hours = [], timezone, windowStart, windowEnd}: BookingTerms,
  nowMs: number,
): string | null {
  const fromMs = Math.max(windowStart, nowMs);
  const {nextOpenAt} = getOpeningStatus({hours, timezone}, fromMs);
  const closingAt = getClosingTime({hours, timezone}, nextOpenAt ?? fromMs);
  const formatTime = (instantMs: number) =>
    formatInstant(
      instantMs,
      moment.tz(fromMs, timezone).isSame(instantMs, 'day')
        ? 'time'
        : 'weekdayTime',
      timezone,
    );

  if (nextOpenAt !== null && nextOpenAt >= windowEnd) {
    return 'The fleet is closed for the rest of this booking.';
  }
  if (closingAt === null || closingAt >= windowEnd) {
    return nextOpenAt === null
      ? null
      : `The fleet opens at ${formatTime(nextOpenAt)}.`;
  }
  return nextOpenAt === null
    ? `Unlock before the fleet closes at ${formatTime(closingAt)}.`
    : `Unlock from ${formatTime(nextOpenAt)} until the fleet closes at ${formatTime(closingAt)}.`;
}

/** What remains of a first day that has begun, which costs as much as a whole one; else null. */
export function formatFirstDayRemainder(
  {kind, windowStart, timezone}: BookingTerms,
  nowMs: number,
): string | null {
  const remainingMs =
    moment.tz(windowStart, timezone).endOf('day').valueOf() + 1 - nowMs;
  if (kind === 'half_day' || nowMs < windowStart || remainingMs <= 0) {
    return null;
  }
  const duration =
    remainingMs < 2 * HOUR_MS
      ? formatCount(Math.ceil(remainingMs / MINUTE_MS), 'minute')
      : formatCount(Math.floor(remainingMs / HOUR_MS), 'hour');
  return kind === 'full_day'
    ? `${duration} left: it ends at midnight tonight.`
    : `${duration} left of the first day, which ends at midnight tonight.`;
}

export function formatCancellationDeadline(
  terms: BookingTerms,
  createdAt: number,
  nowMs: number,
): string {
  if (terms.payMode === 'at_unlock') {
    return `Cancelled at no cost if nobody unlocks by ${formatDeadline(getUnlockDeadline(terms), terms.timezone, nowMs)}.`;
  }
  const deadlineMs = getRefundDeadline(terms, createdAt);
  return nowMs < deadlineMs
    ? `Not refundable after ${formatDeadline(deadlineMs, terms.timezone, nowMs)}.`
    : 'Not refundable, unless no bike is available or one won’t unlock.';
}

export const ID_REQUIREMENT = 'Each rider needs a verified ID to unlock.';
