import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useCallback} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatBattery} from '../../../../domain/fleet/battery';
import {formatMoney} from '../../../../domain/localization/format';
import type {Locale} from '../../../../domain/localization/locale';
import type {RideMeter} from '../../../../domain/ride/rideMeter';
import type {Ride} from '../../../../domain/schemas/ride';
import {MINUTE_MS} from '../../../../domain/time';
import {Badge} from '../../../components/feedback/Badge';
import {useAnnouncement} from '../../../components/feedback/useAnnouncement';
import {Text} from '../../../components/layout/Text';
import {useLocale} from '../../../components/useLocale';
import {colors, sizes, spacing} from '../../../constants/theme';
import {useBike} from '../../../hooks/map/useBike';
import {formatRateLabel} from '../../../hooks/ride/rateLabel';
import {useRideMeterValue} from '../../../hooks/ride/useRideMeterValue';
import {useCurrentTime} from '../../../hooks/useCurrentTime';
import {useAppSelector} from '../../../hooks/useStore';
import {useUser} from '../../../hooks/useUser';
import {
  selectIsLockStateUnknown,
  selectIsLockUnconfirmed,
} from '../../../redux/features/ride/selectors';
import {getBatteryAppearance} from '../../map/BikeCondition';
import {RideCost} from './RideCost';
import {RideTimer} from './RideTimer';

const BADGES = {
  unknown: {tone: 'neutral', icon: RefreshCw, labelKey: 'ride.lock.checking'},
  paused: {tone: 'warning', icon: Lock, labelKey: 'ride.meter.paused'},
  active: {tone: 'success', icon: LockOpen, labelKey: 'ride.meter.riding'},
} as const;

interface RideMeterPanelProps {
  ride: Ride;
  /** Renders the cost beside the timer. */
  isCompact: boolean;
}

export function RideMeterPanel({ride, isCompact}: RideMeterPanelProps) {
  const locale = useLocale();
  const {t} = locale;
  const {currency} = useUser();
  const nowMs = useCurrentTime(MINUTE_MS);
  const isLockUnconfirmed = useAppSelector(selectIsLockUnconfirmed);
  const isUnknown = useAppSelector(selectIsLockStateUnknown);
  const rateLabel = useRideMeterValue(
    ride,
    useCallback(
      meter =>
        formatRateLabel(locale, ride, meter, {
          currency,
          isLockUnconfirmed,
          nowMs,
        }),
      [currency, isLockUnconfirmed, nowMs, ride, locale],
    ),
  );
  const priceRiseLabel = useRideMeterValue(
    ride,
    useCallback(
      meter => formatPriceRise(locale, meter, currency),
      [currency, locale],
    ),
  );
  const isPaused = ride.state === 'paused';
  const knownBadge = isPaused ? BADGES.paused : BADGES.active;
  const {labelKey, ...badge} = isUnknown ? BADGES.unknown : knownBadge;
  useAnnouncement(t(labelKey));

  return (
    <View style={styles.panel}>
      <View style={styles.status}>
        <Badge {...badge} label={t(labelKey)} />
        <RideBattery ride={ride} />
      </View>
      <View style={isCompact ? styles.meterRow : styles.panel}>
        <RideTimer ride={ride} color={isPaused ? 'textSecondary' : 'text'} />
        <RideCost ride={ride} variant="largeTitle" color="primary" />
      </View>
      {priceRiseLabel !== '' && (
        <Text variant="bodyStrong" align="center">
          {priceRiseLabel}
        </Text>
      )}
      <Text color="textSecondary" align="center">
        {rateLabel}
      </Text>
    </View>
  );
}

function RideBattery({ride}: Pick<RideMeterPanelProps, 'ride'>) {
  const locale = useLocale();
  const {t} = locale;
  const bike = useBike(ride).value;
  const battery = bike && formatBattery(locale, bike);
  if (!bike || !battery) {
    return null;
  }
  const {icon: Icon, color = 'textSecondary'} = getBatteryAppearance(
    bike.batteryPct,
  );
  return (
    <View
      accessible
      aria-label={t('ride.meter.batteryLabel', {battery})}
      style={styles.battery}>
      <Icon color={colors[color]} size={sizes.icon} />
      <Text maxFontSizeMultiplier={1.4}>{battery}</Text>
    </View>
  );
}

/** Empty without a next block. Rounds down, because a rider relies on the time that is left. */
function formatPriceRise(
  locale: Locale,
  {costCents, nextPriceRise}: RideMeter,
  currency: string,
): string {
  const {t} = locale;
  if (!nextPriceRise) {
    return '';
  }
  const cost = formatMoney(
    locale,
    costCents + nextPriceRise.increaseCents,
    currency,
  );
  const minuteCount = Math.floor(nextPriceRise.delayMs / MINUTE_MS);
  return minuteCount === 0
    ? t('ride.meter.priceRiseUnderMinute', {cost})
    : t('ride.meter.priceRise', {cost, minuteCount});
}

const styles = StyleSheet.create({
  panel: {alignItems: 'center'},
  meterRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.md,
  },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  battery: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
});
