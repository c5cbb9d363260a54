import {getRhumbLineBearing} from 'geolib';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import SquareParking from 'lucide-react-native/icons/square-parking';
import {formatDistance} from '../../../domain/localization/format';
import {isForbiddenLocation} from '../../../domain/ride/rideEnd';
import type {Position} from '../../../domain/schemas/common';
import type {IconComponent} from '../../components/types';
import type {ColorName} from '../../constants/theme';
import type {ParkingStatus} from '../../hooks/ride/useParkingStatus';

const DIRECTIONS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];

interface ParkingDescription {
  icon: IconComponent;
  iconColor: ColorName;
  title: string;
  subtitle: string;
}

export function describeParking({
  position,
  location,
  nearest,
  allowedSpot,
  isCovered,
  isFreeFloating,
}: ParkingStatus): ParkingDescription {
  if (!position || !location) {
    return {
      icon: LocateOff,
      iconColor: 'textSecondary',
      title: 'Location unknown',
      subtitle:
        'You can still end your ride. Leave the bike in a parking area.',
    };
  }
  const distance = nearest && formatDistance(nearest.distanceMeters);
  if (isForbiddenLocation(location.kind)) {
    return {
      icon: MapPinOff,
      iconColor: 'error',
      title:
        location.kind === 'outside_boundary'
          ? 'Outside the fleet’s area'
          : 'In a no-parking zone',
      subtitle: describeAllowedSpot(position, allowedSpot),
    };
  }
  if (location.kind !== 'parking_area' && isFreeFloating) {
    return {
      icon: SquareParking,
      iconColor: 'success',
      title: 'Park anywhere in the zone',
      subtitle: 'Leave the bike upright and clear of the path.',
    };
  }
  // The nearest cached area can be kilometres from a rider who stands in an uncached one.
  if (location.kind === 'out_of_area' && !isCovered) {
    return {
      icon: SquareParking,
      iconColor: 'textSecondary',
      title: 'Parking here isn’t loaded',
      subtitle: 'Look for a marked parking area. Ending in one adds no fee.',
    };
  }
  if (!nearest || !distance) {
    return {
      icon: SquareParking,
      iconColor: 'textSecondary',
      title: 'No parking area nearby',
      subtitle: 'You’ll see any fee before you end your ride.',
    };
  }
  const isInside = location.kind === 'parking_area';
  return {
    icon: SquareParking,
    iconColor: isInside ? 'success' : 'primary',
    title: isInside ? 'In a parking area' : `Parking ${distance} away`,
    subtitle: nearest.parkingArea.name,
  };
}

function describeAllowedSpot(
  origin: Position,
  spot: ParkingStatus['allowedSpot'],
): string {
  if (!spot) {
    return 'Move the bike to end your ride.';
  }
  const distance = formatDistance(spot.distanceMeters);
  const bearing = getRhumbLineBearing(origin, spot.position);
  const direction = DIRECTIONS[Math.round(bearing / 45) % DIRECTIONS.length];
  return spot.parkingArea
    ? `Nearest allowed spot: ${spot.parkingArea.name}, ${distance} ${direction}`
    : `Nearest allowed spot: ${distance} ${direction}`;
}
