import {formatRange} from '../localization/format';
import type {Bike} from '../schemas/fleet';

const LOW_BATTERY_PCT = 20;

export function isBatteryLow(batteryPct: number | null): boolean {
  return batteryPct !== null && batteryPct < LOW_BATTERY_PCT;
}

/** "48% · about 13 km", or the part that the bike reports; null with neither. */
export function formatBattery({
  batteryPct,
  rangeMeters,
}: Pick<Bike, 'batteryPct' | 'rangeMeters'>): string | null {
  const charge = batteryPct === null ? null : `${Math.round(batteryPct)}%`;
  if (!rangeMeters) {
    return charge;
  }
  const range = formatRange(rangeMeters);
  return charge ? `${charge} · about ${range}` : `About ${range}`;
}
