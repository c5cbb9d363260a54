import {getOpeningStatus} from '../../../domain/fleet/fleetHours';
import {formatInstant, formatSpeed} from '../../../domain/localization/format';
import type {Locale} from '../../../domain/localization/locale';
import type {Fleet, Zone} from '../../../domain/schemas/fleet';
import type {Availability} from './mapBikes';

export const AVAILABILITY_LABELS: Record<Availability, string> = {
  available: 'Available',
  reserved: 'Reserved',
  in_use: 'In use',
  maintenance: 'In repair',
  closed: 'Fleet closed',
};

export function formatFleetName(
  fleet: Pick<Fleet, 'name' | 'private'>,
): string {
  return fleet.private ? `${fleet.name} (private)` : fleet.name;
}

/** "Closed · next open Tue 07:00" in fleet time; null while `fleet` is open. */
export function formatClosure(
  locale: Locale,
  fleet: Pick<Fleet, 'hours' | 'timezone'>,
  nowMs: number,
): string | null {
  const {nextOpenAt} = getOpeningStatus(fleet, nowMs);
  return nextOpenAt === null
    ? null
    : `Closed · next open ${formatInstant(locale, nextOpenAt, 'weekdayTime', fleet.timezone)}`;
}

export function formatZoneRule(
  locale: Locale,
  {kind, speedLimitKph}: Zone,
): string {
  switch (kind) {
    case 'no_parking':
      return 'No parking';
    case 'no_riding':
      return 'No riding';
    case 'slow':
      return speedLimitKph === null
        ? 'Slow zone'
        : `Slow zone, ${formatSpeed(locale, speedLimitKph)}`;
  }
}
