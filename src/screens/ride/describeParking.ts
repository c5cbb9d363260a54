import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import SquareParking from 'lucide-react-native/icons/square-parking';
import {formatDistance} from '../../../domain/localization/format';
import type {IconComponent} from '../../components/types';
import type {ColorName} from '../../constants/theme';
import type {ParkingStatus} from '../../hooks/ride/useParkingStatus';

interface ParkingDescription {
  icon: IconComponent;
  iconColor: ColorName;
  title: string;
  subtitle: string;
}

export function describeParking({
  location,
  nearest,
  isCovered,
}: ParkingStatus): ParkingDescription {
  if (!location) {
    return {
      icon: LocateOff,
      iconColor: 'textSecondary',
      title: 'Location unknown',
      subtitle:
        'You can still end your ride. Leave the bike in a parking area.',
    };
  }
  const distance = nearest && formatDistance(nearest.distanceMeters);
  if (location.kind === 'outside_boundary') {
    return {
      icon: MapPinOff,
      iconColor: 'error',
      title: 'Outside the fleet’s area',
      subtitle: nearest
        ? `Nearest parking: ${nearest.parkingArea.name}, ${distance}`
        : 'Ride back inside to end your ride.',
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
