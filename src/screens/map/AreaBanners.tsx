import CircleParkingOff from 'lucide-react-native/icons/circle-parking-off';
import Ban from 'lucide-react-native/icons/ban';
import Gauge from 'lucide-react-native/icons/gauge';
import SquareParking from 'lucide-react-native/icons/square-parking';
import type {ParkingArea, Zone} from '../../../domain/schemas/fleet';
import type {FleetSummary} from '../../../domain/schemas/fleetSummary';
import {Banner} from '../../components/feedback/Banner';
import {formatZoneRule} from '../../hooks/map/bikeLabels';
import {getAreaId} from '../../hooks/map/mapAreas';
import {MAX_FONT_SCALE} from './MapBanners';

/** More would cover a small phone's map. */
const MAX_BANNER_COUNT = 3;

interface AreaBannersProps {
  areas: (ParkingArea | Zone)[];
  fleets: FleetSummary[];
  onDismiss(): void;
}

/** Names each pressed parking area or zone, and its fleet. */
export function AreaBanners({areas, fleets, onDismiss}: AreaBannersProps) {
  return areas.slice(0, MAX_BANNER_COUNT).map((area, index) => {
    const fleet = fleets.find(({id}) => id === area.fleetId);
    return (
      fleet && (
        <Banner
          key={getAreaId(area)}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onDismiss={index === 0 ? onDismiss : undefined}
          {...describeArea(area, fleet.name)}
        />
      )
    );
  });
}

function describeArea(area: ParkingArea | Zone, fleetName: string) {
  if (!('kind' in area)) {
    return {
      tone: 'success',
      icon: SquareParking,
      title: area.name,
      message: `${fleetName} parking`,
    } as const;
  }
  const title = [formatZoneRule(area), area.name].filter(Boolean).join(' · ');
  switch (area.kind) {
    case 'no_parking':
      return {
        tone: 'error',
        icon: CircleParkingOff,
        title,
        message: `${fleetName} rides can’t end here.`,
      } as const;
    case 'no_riding':
      return {
        tone: 'error',
        icon: Ban,
        title,
        message: `Don’t ride or leave ${fleetName} bikes here.`,
      } as const;
    case 'slow':
      return {
        tone: 'info',
        icon: Gauge,
        title,
        message: `Ride ${fleetName} bikes slowly here.`,
      } as const;
  }
}
