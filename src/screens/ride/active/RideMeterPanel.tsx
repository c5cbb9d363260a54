import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {StyleSheet, View} from 'react-native';
import {formatRate} from '../../../../domain/billing/tariff';
import {formatDeadline} from '../../../../domain/booking/bookingFormat';
import type {RideMeter} from '../../../../domain/ride/rideMeter';
import type {Ride} from '../../../../domain/schemas/ride';
import {MINUTE_MS} from '../../../../domain/time';
import {Badge} from '../../../components/feedback/Badge';
import {useAnnouncement} from '../../../components/feedback/useAnnouncement';
import {Text} from '../../../components/layout/Text';
import {useRideMeterValue} from '../../../hooks/ride/useRideMeterValue';
import {useCurrentTime} from '../../../hooks/useCurrentTime';
import {useAppSelector} from '../../../hooks/useStore';
import {useUser} from '../../../hooks/useUser';
import {
  selectIsLockStateUnknown,
  selectIsLockUnconfirmed,
} from '../../../redux/features/ride/selectors';
import {RideCost} from './RideCost';
import {RideTimer} from './RideTimer';

const BADGES = {
  unknown: {tone: 'neutral', icon: RefreshCw, label: 'Checking the lock'},
  paused: {tone: 'warning', icon: Lock, label: 'Paused'},
  active: {tone: 'success', icon: LockOpen, label: 'Riding'},
} as const;

interface RideMeterPanelProps {
  ride: Ride;
}

export function RideMeterPanel({ride}: RideMeterPanelProps) {
  const {currency} = useUser();
  const nowMs = useCurrentTime(MINUTE_MS);
  const isUnconfirmed = useAppSelector(selectIsLockUnconfirmed);
  const isUnknown = useAppSelector(selectIsLockStateUnknown);
  const isCapped = useRideMeterValue(ride, selectIsCapped);
  const coveredUntil = useRideMeterValue(ride, selectCoveredUntil);
  const {taxRatePct, pricesIncludeTax} = ride.operator;
  const isPaused = ride.state === 'paused';
  const knownBadge = isPaused ? BADGES.paused : BADGES.active;
  const badge = isUnknown ? BADGES.unknown : knownBadge;
  useAnnouncement(badge.label);

  function describeRate(): string {
    const rate = formatRate(ride.pricing, currency);
    if (coveredUntil > 0) {
      return `Booked until ${formatDeadline(coveredUntil, ride.timezone, nowMs)}, then ${rate}`;
    }
    if (isPaused) {
      return isUnconfirmed
        ? 'The meter runs if the lock has opened'
        : 'No charge while paused';
    }
    return isCapped ? 'Daily cap applied' : rate;
  }

  return (
    <View style={styles.panel}>
      <Badge {...badge} />
      <RideTimer ride={ride} color={isPaused ? 'textSecondary' : 'text'} />
      <RideCost ride={ride} variant="largeTitle" color="primary" />
      <Text color="textSecondary" align="center">
        {describeRate()}
        {taxRatePct > 0 &&
          !isPaused &&
          (pricesIncludeTax ? ' · tax included' : ' · before tax')}
      </Text>
    </View>
  );
}

function selectIsCapped({costCents, uncappedCents}: RideMeter): boolean {
  return costCents < uncappedCents;
}

function selectCoveredUntil({coveredUntil}: RideMeter): number {
  return coveredUntil ?? 0;
}

const styles = StyleSheet.create({
  panel: {alignItems: 'center'},
});
