import BatteryFull from 'lucide-react-native/icons/battery-full';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import ZapOff from 'lucide-react-native/icons/zap-off';
import {StyleSheet, View} from 'react-native';
import {formatBattery, isBatteryLow} from '../../../domain/fleet/battery';
import {
  formatServiceAge,
  type Freshness,
  getFreshness,
} from '../../../domain/fleet/freshness';
import {
  formatAge,
  formatPercent,
  formatProblemCategory,
} from '../../../domain/localization/format';
import {getRecentFault} from '../../../domain/ride/rideBikeState';
import type {Bike} from '../../../domain/schemas/fleet';
import {useLocale} from '../../components/useLocale';
import {type ColorName, spacing} from '../../constants/theme';
import {BikeFact} from './BikeFact';

const MEDIUM_BATTERY_PCT = 50;

const FRESHNESS_COLORS: Record<Freshness, ColorName> = {
  green: 'success',
  amber: 'warning',
  red: 'error',
};

interface BikeConditionProps {
  bike: Bike;
  nowMs: number;
}

export function BikeCondition({bike, nowMs}: BikeConditionProps) {
  const locale = useLocale();
  const {t} = locale;
  const {batteryPct, lockBatteryPct, lockState, lastServicedAt} = bike;
  const fault = getRecentFault(bike, nowMs);
  const battery = formatBattery(locale, bike);

  return (
    <View style={styles.facts}>
      {fault && (
        <BikeFact
          icon={TriangleAlert}
          color="warning"
          isEmphasized
          text={t('map.condition.fault', {
            category: formatProblemCategory(locale, fault.category),
            age: formatAge(locale, fault.reportedAt, nowMs),
          })}
        />
      )}
      {battery === null ? (
        <BikeFact
          icon={ZapOff}
          text={
            bike.type === 'bike'
              ? t('map.condition.pedalOnly')
              : t('map.condition.batteryUnknown')
          }
        />
      ) : (
        <BikeFact
          {...getBatteryAppearance(batteryPct)}
          text={
            bike.rangeMeters
              ? battery
              : t('map.condition.battery', {charge: battery})
          }
        />
      )}
      {!fault && (
        <BikeFact
          icon={Wrench}
          color={FRESHNESS_COLORS[getFreshness(lastServicedAt, nowMs)]}
          text={formatServiceAge(locale, lastServicedAt, nowMs)}
        />
      )}
      <BikeFact
        icon={lockState === 'unlocked' ? LockOpen : Lock}
        text={t(`map.condition.lockState.${lockState}`)}
      />
      {lockBatteryPct !== null && (
        <BikeFact
          {...getBatteryAppearance(lockBatteryPct)}
          text={t('map.condition.lockBattery', {
            charge: formatPercent(locale, Math.round(lockBatteryPct)),
          })}
        />
      )}
    </View>
  );
}

export function getBatteryAppearance(chargePct: number | null) {
  if (chargePct === null) {
    return {icon: BatteryMedium};
  }
  if (isBatteryLow(chargePct)) {
    return {icon: BatteryLow, color: 'error'} as const;
  }
  return chargePct < MEDIUM_BATTERY_PCT
    ? ({icon: BatteryMedium, color: 'warning'} as const)
    : ({icon: BatteryFull, color: 'success'} as const);
}

const styles = StyleSheet.create({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
});
