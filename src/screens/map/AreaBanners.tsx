import CircleParkingOff from 'lucide-react-native/icons/circle-parking-off';
import Ban from 'lucide-react-native/icons/ban';
import Gauge from 'lucide-react-native/icons/gauge';
import SquareParking from 'lucide-react-native/icons/square-parking';
import {formatParkingAreaName} from '../../../domain/localization/format';
import type {Locale} from '../../../domain/localization/locale';
import type {ParkingArea, Zone} from '../../../domain/schemas/fleet';
import type {FleetSummary} from '../../../domain/schemas/fleetSummary';
import {Banner} from '../../components/feedback/Banner';
import {useLocale} from '../../components/useLocale';
import {formatZoneRule} from '../../hooks/map/bikeLabels';
import {getAreaId} from '../../hooks/map/mapAreas';
import {MAX_FONT_SCALE} from './MapBanners';

/** More would cover a small phone's map. */
const MAX_BANNER_COUNT = 3;

export const ZONE_APPEARANCES = {
  no_parking: {tone: 'error', icon: CircleParkingOff},
  no_riding: {tone: 'error', icon: Ban},
  slow: {tone: 'info', icon: Gauge},
} as const;

interface AreaBannersProps {
  areas: (ParkingArea | Zone)[];
  fleets: Pick<FleetSummary, 'id' | 'name'>[];
  onDismiss(): void;
}

/** Names each pressed parking area or zone, and its fleet. */
export function AreaBanners({areas, fleets, onDismiss}: AreaBannersProps) {
  const locale = useLocale();
  return areas.slice(0, MAX_BANNER_COUNT).map((area, index) => {
    const fleet = fleets.find(({id}) => id === area.fleetId);
    return (
      fleet && (
        <Banner
          key={getAreaId(area)}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onDismiss={index === 0 ? onDismiss : undefined}
          {...describeArea(locale, area, fleet.name)}
        />
      )
    );
  });
}

function describeArea(
  locale: Locale,
  area: ParkingArea | Zone,
  fleetName: string,
) {
  const {t} = locale;
  if (!('kind' in area)) {
    return {
      tone: 'success',
      icon: SquareParking,
      title: formatParkingAreaName(locale, area),
      message: t('map.area.parking', {fleet: fleetName}),
    } as const;
  }
  return {
    ...ZONE_APPEARANCES[area.kind],
    title: [formatZoneRule(locale, area), area.name]
      .filter(Boolean)
      .join(' · '),
    message: t(`map.area.description.${area.kind}`, {fleet: fleetName}),
  };
}
