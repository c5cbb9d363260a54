import {getClosingTime, getOpeningStatus} from '../fleet/fleetHours';
import {formatInstant} from '../localization/format';
import type {Locale} from '../localization/locale';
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

export function formatPickupInstruction(
  {t}: Locale,
  {fleetName, bikeType}: Pick<BookingTerms, 'fleetName' | 'bikeType'>,
): string {
  return t(`booking.pickup.${bikeType}`, {fleetName});
}

/** The next opening and closing inside the rest of the window; null when the fleet is open throughout. */
export function formatUnlockHours(
  locale: Locale,
  {hours = [], timezone, windowStart, windowEnd}: BookingTerms,
  nowMs: number,
): string | null {
  const {t} = locale;
  const fromMs = Math.max(windowStart, nowMs);
  const {nextOpenAt} = getOpeningStatus({hours, timezone}, fromMs);
  const closingAt = getClosingTime({hours, timezone}, nextOpenAt ?? fromMs);
  const formatTime = (instantMs: number) =>
    formatInstant(
      locale,
      instantMs,
      moment.tz(fromMs, timezone).isSame(instantMs, 'day')
        ? 'time'
        : 'weekdayTime',
      timezone,
    );

  if (nextOpenAt !== null && nextOpenAt >= windowEnd) {
    return t('booking.conditions.closed');
  }
  if (closingAt === null || closingAt >= windowEnd) {
    return nextOpenAt === null
      ? null
      : t('booking.conditions.opens', {openingTime: formatTime(nextOpenAt)});
  }
  return nextOpenAt === null
    ? t('booking.conditions.closes', {closingTime: formatTime(closingAt)})
    : t('booking.conditions.opensAndCloses', {
        openingTime: formatTime(nextOpenAt),
        closingTime: formatTime(closingAt),
      });
}

/** The remaining time of a first day that has begun, which has the full price; else null. */
export function formatFirstDayRemainder(
  {t}: Locale,
  {kind, windowStart, timezone}: BookingTerms,
  nowMs: number,
): string | null {
  const remainingMs =
    moment.tz(windowStart, timezone).endOf('day').valueOf() + 1 - nowMs;
  if (kind === 'half_day' || nowMs < windowStart || remainingMs <= 0) {
    return null;
  }
  return remainingMs < 2 * HOUR_MS
    ? t(`booking.conditions.${kind}.minutesLeft`, {
        count: Math.ceil(remainingMs / MINUTE_MS),
      })
    : t(`booking.conditions.${kind}.hoursLeft`, {
        count: Math.floor(remainingMs / HOUR_MS),
      });
}

export function formatCancellationDeadline(
  locale: Locale,
  terms: BookingTerms,
  createdAt: number,
  nowMs: number,
): string {
  const {t} = locale;
  if (terms.payMode === 'at_unlock') {
    return t('booking.conditions.unlockDeadline', {
      deadline: formatDeadline(
        locale,
        getUnlockDeadline(terms),
        terms.timezone,
        nowMs,
      ),
    });
  }
  const deadlineMs = getRefundDeadline(terms, createdAt);
  return nowMs < deadlineMs
    ? t('booking.conditions.refundDeadline', {
        deadline: formatDeadline(locale, deadlineMs, terms.timezone, nowMs),
      })
    : t('booking.conditions.notRefundable');
}
