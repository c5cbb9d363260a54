import {getOpeningStatus} from '../../../domain/fleet/fleetHours';
import {formatInstant, formatSpeed} from '../../../domain/localization/format';
import type {Locale} from '../../../domain/localization/locale';
import type {Fleet, Zone} from '../../../domain/schemas/fleet';

export function formatFleetName(
  {t}: Locale,
  fleet: Pick<Fleet, 'name' | 'private'>,
): string {
  return fleet.private
    ? t('map.fleet.privateName', {name: fleet.name})
    : fleet.name;
}

/** "Closed · next open Tue 07:00" in fleet time; null while `fleet` is open. */
export function formatClosedStatus(
  locale: Locale,
  fleet: Pick<Fleet, 'hours' | 'timezone'>,
  nowMs: number,
): string | null {
  const {t} = locale;
  const {nextOpenAt} = getOpeningStatus(fleet, nowMs);
  return nextOpenAt === null
    ? null
    : t('map.fleet.closed', {
        weekdayTime: formatInstant(
          locale,
          nextOpenAt,
          'weekdayTime',
          fleet.timezone,
        ),
      });
}

export function formatZoneRule(
  locale: Locale,
  {kind, speedLimitKph}: Zone,
): string {
  return kind === 'slow' && speedLimitKph !== null
    ? locale.t('map.area.speedLimit', {
        speed: formatSpeed(locale, speedLimitKph),
      })
    : locale.t(`map.area.rule.${kind}`);
}
