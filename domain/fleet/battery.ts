import {formatPercent, formatRange} from '../localization/format';
import type {Locale} from '../localization/locale';
import type {Bike} from '../schemas/fleet';

const LOW_BATTERY_PCT = 20;

export function isBatteryLow(batteryPct: number | null): boolean {
  return batteryPct !== null && batteryPct < LOW_BATTERY_PCT;
}

/** "48% · about 13 km", or the part that the bike reports; null with neither. */
export function formatBattery(
  locale: Locale,
  {batteryPct, rangeMeters}: Pick<Bike, 'batteryPct' | 'rangeMeters'>,
): string | null {
  const {t} = locale;
  const charge =
    batteryPct === null ? null : formatPercent(locale, Math.round(batteryPct));
  if (!rangeMeters) {
    return charge;
  }
  const range = formatRange(locale, rangeMeters);
  return charge
    ? t('common.battery.chargeAndRange', {charge, range})
    : t('common.battery.range', {range});
}
