import {StyleSheet, View} from 'react-native';
import type {Ride} from '../../../../domain/schemas/ride';
import {Card} from '../../../components/layout/Card';
import {Text} from '../../../components/layout/Text';
import {spacing} from '../../../constants/theme';
import {RideCost} from '../active/RideCost';
import {RideTimer} from '../active/RideTimer';

interface RideSummaryCardProps {
  ride: Ride;
}

export function RideSummaryCard({ride}: RideSummaryCardProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.column}>
        <RideTimer ride={ride} variant="heading" />
        <Text variant="caption" color="textSecondary" align="center">
          Ride time
        </Text>
      </View>
      <View style={styles.column}>
        <RideCost ride={ride} variant="heading" color="primary" />
        <Text variant="caption" color="textSecondary" align="center">
          {ride.operator.pricesIncludeTax
            ? 'Before fees'
            : 'Before fees and tax'}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', padding: spacing.md},
  column: {flex: 1, alignItems: 'center'},
});
