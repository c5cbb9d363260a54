import {
  formatBikeName,
  formatDistance,
} from '../../../domain/localization/format';
import type {Bike, Fleet} from '../../../domain/schemas/fleet';
import {ListRow} from '../../components/controls/ListRow';
import type {BadgeProps} from '../../components/feedback/Badge';
import {BIKE_TYPE_ICONS} from '../../components/illustrations/BikeTypeIcon';
import {AVAILABILITY_LABELS, formatFleetName} from '../../hooks/map/bikeLabels';
import type {Availability} from '../../hooks/map/mapBikes';

interface BikeRowProps {
  bike: Bike;
  fleet: Fleet;
  availability: Availability;
  distanceMeters: number | null;
  price?: string;
  /** The codes of the coupons that `price` includes. */
  couponCodes?: string[];
  onPress(): void;
}

export function BikeRow({
  bike,
  fleet,
  availability,
  distanceMeters,
  price,
  couponCodes = [],
  onPress,
}: BikeRowProps) {
  const details = [
    distanceMeters !== null && formatDistance(distanceMeters),
    bike.batteryPct !== null && `${Math.round(bike.batteryPct)}% battery`,
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <ListRow
      icon={BIKE_TYPE_ICONS[bike.type]}
      iconColor={availability === 'available' ? 'primary' : 'textSecondary'}
      title={formatBikeName(bike.type, bike.qrCode)}
      subtitle={[details, formatFleetName(fleet)].filter(Boolean).join('\n')}
      value={price}
      valueColor="primary"
      badge={getBadge(availability, couponCodes)}
      onPress={onPress}
    />
  );
}

function getBadge(
  availability: Availability,
  couponCodes: string[],
): BadgeProps | null {
  if (availability !== 'available') {
    return {label: AVAILABILITY_LABELS[availability]};
  }
  return couponCodes.length > 0
    ? {label: `With ${couponCodes.join(' + ')}`, tone: 'success'}
    : null;
}
