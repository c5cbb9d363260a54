import IdCard from 'lucide-react-native/icons/id-card';
import {StyleSheet, View} from 'react-native';
import {formatBattery, isBatteryLow} from '../../../domain/fleet/battery';
import {
  formatBikeName,
  formatDistance,
} from '../../../domain/localization/format';
import type {Bike} from '../../../domain/schemas/fleet';
import type {FleetSummary} from '../../../domain/schemas/fleetSummary';
import {ListRow} from '../../components/controls/ListRow';
import {Badge} from '../../components/feedback/Badge';
import {BIKE_TYPE_ICONS} from '../../components/illustrations/BikeTypeIcon';
import {Text} from '../../components/layout/Text';
import {useLocale} from '../../components/useLocale';
import {colors, sizes, spacing} from '../../constants/theme';
import {formatFleetName} from '../../hooks/map/bikeLabels';
import type {Availability} from '../../hooks/map/mapBikes';
import {useUser} from '../../hooks/useUser';
import {getBatteryAppearance} from './BikeCondition';

interface BikeRowProps {
  bike: Bike;
  fleet: FleetSummary;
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
  const locale = useLocale();
  const {t} = locale;
  const {idStatus} = useUser();
  const isAvailable = availability === 'available';

  return (
    <ListRow
      icon={BIKE_TYPE_ICONS[bike.type]}
      iconColor={isAvailable ? 'primary' : 'textSecondary'}
      title={formatBikeName(locale, bike.type, bike.qrCode)}
      value={price}
      valueColor="primary"
      onPress={onPress}>
      <Text color="textSecondary">
        {distanceMeters === null
          ? formatFleetName(locale, fleet)
          : `${formatDistance(locale, distanceMeters)} · ${formatFleetName(locale, fleet)}`}
      </Text>
      <BatteryLine bike={bike} />
      <View style={styles.badges}>
        {!isAvailable && (
          <Badge label={t(`map.availability.${availability}`)} />
        )}
        {fleet.requiresId && idStatus !== 'verified' && (
          <Badge
            label={t('map.bikeRow.idRequired')}
            tone="info"
            icon={IdCard}
          />
        )}
        {couponCodes.length > 0 && (
          <Badge
            label={t('map.bikeRow.coupons', {codes: couponCodes.join(' + ')})}
            tone="success"
          />
        )}
      </View>
    </ListRow>
  );
}

function BatteryLine({bike}: Pick<BikeRowProps, 'bike'>) {
  const locale = useLocale();
  const {t} = locale;
  const text = formatBattery(locale, bike);
  if (text === null) {
    return null;
  }
  const isLow = isBatteryLow(bike.batteryPct);
  const Icon = getBatteryAppearance(bike.batteryPct).icon;
  const color = isLow ? 'error' : 'textSecondary';
  return (
    <View style={styles.battery}>
      <Icon color={colors[color]} size={sizes.icon} />
      <Text
        color={color}
        aria-label={
          isLow
            ? t('map.bikeRow.lowBattery', {battery: text})
            : t('map.bikeRow.battery', {battery: text})
        }
        style={styles.batteryText}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  battery: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  batteryText: {flexShrink: 1},
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    marginTop: spacing.xs,
  },
});
