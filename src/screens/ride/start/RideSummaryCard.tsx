import {StyleSheet, View} from 'react-native';
import type {Ride} from '../../../../domain/schemas/ride';
import {Card} from '../../../components/layout/Card';
import {Text} from '../../../components/layout/Text';
import {useLocale} from '../../../components/useLocale';
import {spacing} from '../../../constants/theme';
import {RideCost} from '../active/RideCost';
import {RideTimer} from '../active/RideTimer';

interface RideSummaryCardProps {
  ride: Ride;
}

export function RideSummaryCard({ride}: RideSummaryCardProps) {
  const {t} = useLocale();
  return (
    <Card style={styles.card}>
      <View style={styles.column}>
        <RideTimer ride={ride} variant="heading" />
        <Text variant="caption" color="textSecondary" align="center">
          {t('ride.meter.rideTime')}
        </Text>
      </View>
      <View style={styles.column}>
        <RideCost ride={ride} variant="heading" color="primary" />
        <Text variant="caption" color="textSecondary" align="center">
          {ride.operator.pricesIncludeTax
            ? t('ride.meter.beforeFees')
            : t('ride.meter.beforeFeesAndTax')}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', padding: spacing.md},
  column: {flex: 1, alignItems: 'center'},
});
