import type {Locale} from '../localization/locale';
import {DAY_MS} from '../time';

export type Freshness = 'green' | 'amber' | 'red';

/** Green under 7 days, amber from 7 to 30 days, red over 30 days or unknown. */
export function getFreshness(
  lastServicedAt: number | null,
  nowMs: number,
): Freshness {
  const dayCount =
    lastServicedAt === null ? Infinity : countDays(lastServicedAt, nowMs);
  if (dayCount < 7) {
    return 'green';
  }
  return dayCount <= 30 ? 'amber' : 'red';
}

/** Counts whole days as `getFreshness` does, so the text never contradicts the colour. */
export function formatServiceAge(
  {t}: Locale,
  lastServicedAt: number | null,
  nowMs: number,
): string {
  if (lastServicedAt === null) {
    return t('common.serviceAge.unknown');
  }
  const dayCount = countDays(lastServicedAt, nowMs);
  return dayCount < 1
    ? t('common.serviceAge.today')
    : t('common.serviceAge.days', {count: dayCount});
}

function countDays(lastServicedAt: number, nowMs: number): number {
  return Math.floor((nowMs - lastServicedAt) / DAY_MS);
}
