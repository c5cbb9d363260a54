import {getRhumbLineBearing} from 'geolib';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import SquareParking from 'lucide-react-native/icons/square-parking';
import SquareParkingOff from 'lucide-react-native/icons/square-parking-off';
import {StyleSheet, View} from 'react-native';
import type {EndPosition} from '../../../../domain/geo/fleetGeometry';
import {formatDistance} from '../../../../domain/localization/format';
import type {Locale} from '../../../../domain/localization/locale';
import type {Position} from '../../../../domain/schemas/common';
import {IconDisc} from '../../../components/illustrations/IconDisc';
import {Card} from '../../../components/layout/Card';
import {Text, useHasRoomForIcon} from '../../../components/layout/Text';
import type {IconComponent} from '../../../components/types';
import {useLocale} from '../../../components/useLocale';
import {type ColorName, spacing} from '../../../constants/theme';
import type {ParkingGuide} from '../../../hooks/ride/useParkingGuide';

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
  icon?: IconComponent;
  color: ColorName;
  title: string;
  subtitle?: string;
}

const NOT_LOADED: ParkingDescription = {
  color: 'textSecondary',
  title: 'Parking here isn’t loaded',
  subtitle: 'Look for a marked parking area. Ending in one adds no fee.',
};

interface ParkingSummaryProps {
  guide: ParkingGuide;
  maxFontSizeMultiplier?: number;
}

/** Shows whether the ride can end at the bike's position, and otherwise the nearest valid one. */
export function ParkingSummary({guide, ...textProps}: ParkingSummaryProps) {
  const locale = useLocale();
  const hasRoomForIcon = useHasRoomForIcon();
  const {
    icon = SquareParking,
    color,
    title,
    subtitle,
  } = describeParking(locale, guide);

  return (
    <Card style={styles.row}>
      {hasRoomForIcon && <IconDisc icon={icon} color={color} />}
      <View accessible style={styles.texts}>
        <Text variant="rowTitle" {...textProps}>
          {title}
        </Text>
        <Text color="textSecondary" {...textProps}>
          {subtitle}
        </Text>
      </View>
    </Card>
  );
}

function describeParking(
  locale: Locale,
  guide: ParkingGuide,
): ParkingDescription {
  const {geometry, location, destination} = guide;
  if (!geometry) {
    return NOT_LOADED;
  }
  switch (location?.kind) {
    case undefined:
      return {
        icon: LocateOff,
        color: 'textSecondary',
        title: 'Location unknown',
        subtitle: guide.isFreeFloating
          ? 'You can still end your ride. Park anywhere in the zone.'
          : 'You can still end your ride. Leave the bike in a parking area.',
      };
    case 'outside_boundary':
    case 'no_parking_zone':
      return {
        icon: MapPinOff,
        color: 'error',
        title:
          location.kind === 'outside_boundary'
            ? 'Outside the fleet’s area'
            : 'In a no-parking zone',
        subtitle: describeAllowedSpot(locale, location.position, destination),
      };
    case 'parking_area':
      return {
        color: 'success',
        title: 'In a parking area',
        subtitle: geometry?.parkingAreas.find(
          ({id}) => id === location.parkingAreaId,
        )?.name,
      };
    case 'fee_exempt':
      return {
        color: 'success',
        title: 'You can park here',
        subtitle: 'Ending here adds no fee.',
      };
    case 'out_of_area':
      return describeNearestParking(locale, guide);
  }
}

function describeNearestParking(
  locale: Locale,
  {destination, isCovered, isFreeFloating, parkingOwners}: ParkingGuide,
): ParkingDescription {
  if (isFreeFloating) {
    return {
      color: 'success',
      title: 'Park anywhere in the zone',
      subtitle: 'Leave the bike upright and clear of the path.',
    };
  }
  if (!isCovered) {
    return NOT_LOADED;
  }
  const distance =
    destination && formatDistance(locale, destination.distanceMeters);
  const subtitle =
    destination?.parkingArea?.name ??
    'You’ll see any fee before you end your ride.';
  if (parkingOwners) {
    const {ownName, otherName} = parkingOwners;
    return {
      icon: SquareParkingOff,
      color: 'warning',
      title: distance
        ? `This is ${otherName} parking. ${ownName}’s is ${distance} away.`
        : `This is ${otherName} parking. ${ownName} has none nearby.`,
      subtitle,
    };
  }
  return distance
    ? {color: 'primary', title: `Parking ${distance} away`, subtitle}
    : {color: 'textSecondary', title: 'No parking area nearby', subtitle};
}

function describeAllowedSpot(
  locale: Locale,
  origin: Position,
  spot: EndPosition | null,
): string {
  if (!spot) {
    return 'Move the bike to end your ride.';
  }
  const distance = formatDistance(locale, spot.distanceMeters);
  const bearing = getRhumbLineBearing(origin, spot.position);
  const direction = DIRECTIONS[Math.round(bearing / 45) % DIRECTIONS.length];
  return spot.parkingArea
    ? `Nearest allowed spot: ${spot.parkingArea.name}, ${distance} ${direction}`
    : `Nearest allowed spot: ${distance} ${direction}`;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: {flex: 1},
});
