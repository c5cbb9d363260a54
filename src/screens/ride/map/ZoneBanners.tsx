import {uniqBy} from 'es-toolkit';
import type {Zone} from '../../../../domain/schemas/fleet';
import {Banner} from '../../../components/feedback/Banner';
import {useLocale} from '../../../components/useLocale';
import {formatZoneRule} from '../../../hooks/map/bikeLabels';
import {useAppSelector} from '../../../hooks/useStore';
import {selectCurrentZones} from '../../../redux/features/ride/currentZonesSlice';
import {ZONE_APPEARANCES} from '../../map/AreaBanners';
import {MAX_FONT_SCALE} from '../../map/MapBanners';

interface ZoneBannersProps {
  /** Renders only the zone's rule. */
  isCompact?: boolean;
}

/** One banner for each kind of zone that the rider is in. A no-riding zone replaces the others. */
export function ZoneBanners({isCompact = false}: ZoneBannersProps) {
  const locale = useLocale();
  const {t} = locale;
  const zones = useAppSelector(selectCurrentZones);
  return getShownZones(zones).map(zone => (
    <Banner
      key={zone.kind}
      {...ZONE_APPEARANCES[zone.kind]}
      title={isCompact ? undefined : formatZoneRule(locale, zone)}
      message={
        isCompact
          ? formatZoneRule(locale, zone)
          : t(`ride.map.zoneMessage.${zone.kind}`)
      }
      isAnnounced
      maxFontSizeMultiplier={MAX_FONT_SCALE}
    />
  ));
}

function getShownZones(zones: Zone[]): Zone[] {
  return zones[0]?.kind === 'no_riding'
    ? zones.slice(0, 1)
    : uniqBy(zones, ({kind}) => kind);
}
