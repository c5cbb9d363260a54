import {getRhumbLineBearing} from 'geolib';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import SquareParking from 'lucide-react-native/icons/square-parking';
import SquareParkingOff from 'lucide-react-native/icons/square-parking-off';
import {StyleSheet, View} from 'react-native';
import type {EndPosition} from '../../../../domain/geo/fleetGeometry';
import {
  formatDistance,
  formatParkingAreaName,
} from '../../../../domain/localization/format';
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
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const;

interface ParkingDescription {
  icon?: IconComponent;
  color: ColorName;
  title: string;
  subtitle?: string;
}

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
  const {t} = locale;
  const {geometry, location, destination} = guide;
  if (!geometry) {
    return describeUnloadedParking(locale);
  }
  switch (location?.kind) {
    case undefined:
      return {
        icon: LocateOff,
        color: 'textSecondary',
        title: t('ride.parking.unknownLocation.title'),
        subtitle: guide.isFreeFloating
          ? t('ride.parking.unknownLocation.freeFloatingSubtitle')
          : t('ride.parking.unknownLocation.subtitle'),
      };
    case 'outside_boundary':
    case 'no_parking_zone':
      return {
        icon: MapPinOff,
        color: 'error',
        title: t(`ride.parking.forbiddenTitle.${location.kind}`),
        subtitle: describeDestination(locale, location.position, destination),
      };
    case 'parking_area':
      return {
        color: 'success',
        title: t('ride.parking.inParkingArea'),
        subtitle:
          geometry?.parkingAreas.find(({id}) => id === location.parkingAreaId)
            ?.name ?? undefined,
      };
    case 'fee_exempt':
      return {
        color: 'success',
        title: t('ride.parking.feeExempt.title'),
        subtitle: t('ride.parking.feeExempt.subtitle'),
      };
    case 'out_of_area':
      return describeNearestParking(locale, guide);
  }
}

function describeUnloadedParking({t}: Locale): ParkingDescription {
  return {
    color: 'textSecondary',
    title: t('ride.parking.notLoaded.title'),
    subtitle: t('ride.parking.notLoaded.subtitle'),
  };
}

function describeNearestParking(
  locale: Locale,
  {destination, isCovered, isFreeFloating, parkingOwners}: ParkingGuide,
): ParkingDescription {
  const {t} = locale;
  if (isFreeFloating) {
    return {
      color: 'success',
      title: t('ride.parking.freeFloating.title'),
      subtitle: t('ride.parking.freeFloating.subtitle'),
    };
  }
  if (!isCovered) {
    return describeUnloadedParking(locale);
  }
  const distance =
    destination && formatDistance(locale, destination.distanceMeters);
  const subtitle = destination?.parkingArea
    ? formatParkingAreaName(locale, destination.parkingArea)
    : t('ride.parking.feeHint');
  if (parkingOwners) {
    const {ownName, otherName} = parkingOwners;
    return {
      icon: SquareParkingOff,
      color: 'warning',
      title: distance
        ? t('ride.parking.otherOwner', {otherName, ownName, distance})
        : t('ride.parking.otherOwnerNoneNearby', {otherName, ownName}),
      subtitle,
    };
  }
  return distance
    ? {color: 'primary', title: t('ride.parking.nearest', {distance}), subtitle}
    : {color: 'textSecondary', title: t('ride.parking.noneNearby'), subtitle};
}

function describeDestination(
  locale: Locale,
  origin: Position,
  destination: EndPosition | null,
): string {
  const {t} = locale;
  if (!destination) {
    return t('ride.parking.moveBike');
  }
  const distance = formatDistance(locale, destination.distanceMeters);
  const bearing = getRhumbLineBearing(origin, destination.position);
  // A `bearing` from 337.5 degrees rounds past the last index, which is north again.
  const direction = DIRECTIONS[Math.round(bearing / 45)] ?? 'north';
  const offset = t(`ride.parking.offset.${direction}`, {distance});
  return destination.parkingArea
    ? t('ride.parking.nearestNamedSpot', {
        name: formatParkingAreaName(locale, destination.parkingArea),
        offset,
      })
    : t('ride.parking.nearestSpot', {offset});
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
