import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Pause from 'lucide-react-native/icons/pause';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {StyleSheet, View} from 'react-native';
import type {PlainTextKey} from '../../../../domain/localization/catalogue';
import {formatBikeName} from '../../../../domain/localization/format';
import type {Locale} from '../../../../domain/localization/locale';
import {
  isLockOpen,
  isRideOpen,
  isRideUnderway,
} from '../../../../domain/ride/rideState';
import {isFreeCancellation} from '../../../../domain/ride/rideTimeline';
import type {Zone} from '../../../../domain/schemas/fleet';
import type {Ride} from '../../../../domain/schemas/ride';
import {TabBarAccessory} from '../../../components/controls/TabBarAccessory';
import {Touchable} from '../../../components/controls/Touchable';
import {BIKE_TYPE_ICONS} from '../../../components/illustrations/BikeTypeIcon';
import {IconDisc} from '../../../components/illustrations/IconDisc';
import {Text} from '../../../components/layout/Text';
import {useLocale} from '../../../components/useLocale';
import {colors, radii, shadows, sizes, spacing} from '../../../constants/theme';
import {formatZoneRule} from '../../../hooks/map/bikeLabels';
import {useLatestRide, useRideQueue} from '../../../hooks/ride/useRide';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useAppSelector} from '../../../hooks/useStore';
import {selectCurrentZones} from '../../../redux/features/ride/currentZonesSlice';
import {selectIsLockStateUnknown} from '../../../redux/features/ride/selectors';
import {ScreenName} from '../../../routes/screenName';
import {ZONE_APPEARANCES} from '../../map/AreaBanners';
import {RideCost} from './RideCost';
import {RideTimer} from './RideTimer';

const TITLE_KEYS: Record<Ride['state'], PlainTextKey> = {
  unlocking: 'ride.card.unlocking',
  active: 'ride.card.active',
  paused: 'ride.card.paused',
  ending: 'ride.card.finished',
  ended: 'ride.card.finished',
  failed: 'ride.card.finished',
};

export function ActiveRideCard() {
  const locale = useLocale();
  const {t} = locale;
  const navigation = useAppNavigation();
  const ride = useLatestRide();
  const isLockStateUnknown = useAppSelector(selectIsLockStateUnknown);
  const zoneStatus = describeZone(locale, useAppSelector(selectCurrentZones));
  const syncStatus = describeSyncStatus(locale, useRideQueue());
  if (!ride || !(isRideOpen(ride) || isBilledFailure(ride) || syncStatus)) {
    return null;
  }
  const title = isBilledFailure(ride)
    ? t('ride.card.lockOpen')
    : t(TITLE_KEYS[ride.state]);
  const {icon, text} = zoneStatus ??
    syncStatus ?? {
      icon: ride.state === 'paused' ? Pause : BIKE_TYPE_ICONS[ride.bikeType],
      text: formatBikeName(locale, ride.bikeType, ride.bikeCode),
    };

  return (
    <TabBarAccessory>
      <Touchable
        accessibilityHint={t('ride.card.hint')}
        onPress={() => navigation.navigate(ScreenName.ActiveRide)}
        style={styles.card}>
        <IconDisc
          icon={isLockStateUnknown ? RefreshCw : icon}
          backgroundColor="background"
          size={40}
        />
        <View style={styles.labels}>
          <Text
            variant="bodyStrong"
            color="onPrimary"
            maxFontSizeMultiplier={1.3}>
            {isLockStateUnknown ? t('ride.lock.checking') : title}
          </Text>
          <Text
            variant="caption"
            color="onPrimary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}>
            {text}
          </Text>
        </View>
        {isRideUnderway(ride) ? (
          <View style={styles.meter}>
            <RideTimer ride={ride} variant="heading" color="onPrimary" />
            <RideCost ride={ride} variant="bodyStrong" color="onPrimary" />
          </View>
        ) : (
          <ChevronRight color={colors.onPrimary} size={sizes.icon} />
        )}
      </Touchable>
    </TabBarAccessory>
  );
}

/** True while the meter of a failed ride runs, because its lock opened. */
function isBilledFailure(ride: Ride): boolean {
  return (
    ride.state === 'failed' && isLockOpen(ride) && !isFreeCancellation(ride)
  );
}

function describeZone(locale: Locale, [zone]: Zone[]) {
  return (
    zone && {
      icon: ZONE_APPEARANCES[zone.kind].icon,
      text: formatZoneRule(locale, zone),
    }
  );
}

function describeSyncStatus(
  {t}: Locale,
  {queuedEvents, rejectedEvents}: ReturnType<typeof useRideQueue>,
) {
  if (rejectedEvents.length > 0) {
    return {icon: CircleAlert, text: t('ride.card.eventRejected')};
  }
  return queuedEvents.length > 0
    ? {icon: CloudOff, text: t('ride.card.eventQueued')}
    : null;
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.primary,
    boxShadow: shadows.floating,
  },
  labels: {flex: 1},
  meter: {alignItems: 'flex-end'},
});
