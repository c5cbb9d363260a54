import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import {StyleSheet, View} from 'react-native';
import {formatInstant} from '../../../../domain/localization/format';
import type {RideMeter} from '../../../../domain/ride/rideMeter';
import type {Ride} from '../../../../domain/schemas/ride';
import {Badge} from '../../../components/feedback/Badge';
import {useAnnouncement} from '../../../components/feedback/useAnnouncement';
import {Text} from '../../../components/layout/Text';
import {useRideMeterValue} from '../../../hooks/ride/useRideMeterValue';
import {useMoneyFormat} from '../../../hooks/useUser';
import {RideCost} from './RideCost';
import {RideTimer} from './RideTimer';

interface RideMeterPanelProps {
  ride: Ride;
}

export function RideMeterPanel({ride}: RideMeterPanelProps) {
  const formatCents = useMoneyFormat();
  const isCapped = useRideMeterValue(ride, selectIsCapped);
  const isPaused = ride.state === 'paused';
  useAnnouncement(isPaused ? 'Ride paused' : 'Riding');

  function describeRate(): string {
    const rate = `${formatCents(ride.pricing.perMinuteCents)} a minute`;
    if (ride.bookingWindowEnd !== null) {
      return `Booked until ${formatInstant(ride.bookingWindowEnd, 'weekdayTime', ride.timezone)}, then ${rate}`;
    }
    if (isPaused) {
      return 'No charge while paused';
    }
    return isCapped ? 'Daily cap applied' : rate;
  }

  return (
    <View style={styles.panel}>
      {isPaused ? (
        <Badge tone="warning" icon={Lock} label="Paused" />
      ) : (
        <Badge tone="success" icon={LockOpen} label="Riding" />
      )}
      <RideTimer ride={ride} color={isPaused ? 'textSecondary' : 'text'} />
      <RideCost ride={ride} variant="largeTitle" color="primary" />
      <Text variant="caption" color="textSecondary" align="center">
        {describeRate()}
        {ride.operator.taxRatePct > 0 && ' · before tax'}
      </Text>
    </View>
  );
}

function selectIsCapped({costCents, uncappedCents}: RideMeter): boolean {
  return costCents < uncappedCents;
}

const styles = StyleSheet.create({
  panel: {alignItems: 'center'},
});
