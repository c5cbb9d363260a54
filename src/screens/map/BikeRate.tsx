import {StyleSheet, View} from 'react-native';
import type {Operator, Pricing} from '../../../domain/schemas/fleet';
import {Card} from '../../components/layout/Card';
import {Divider} from '../../components/layout/Divider';
import {Text} from '../../components/layout/Text';
import {spacing} from '../../constants/theme';
import {useMoneyFormat} from '../../hooks/useUser';
import {PricingOffers} from './PricingOffers';

interface BikeRateProps {
  pricing: Pricing;
  operator: Operator;
}

export function BikeRate({pricing, operator}: BikeRateProps) {
  const formatCents = useMoneyFormat();
  const {unlockFeeCents, perMinuteCents, dailyCapCents} = pricing;
  const rates = [
    {
      label: 'Unlock',
      value: unlockFeeCents === 0 ? 'Free' : formatCents(unlockFeeCents),
    },
    {label: 'Per minute', value: formatCents(perMinuteCents)},
    {
      label: 'Daily cap',
      value: dailyCapCents === null ? 'None' : formatCents(dailyCapCents),
    },
  ];

  return (
    <Card style={styles.card}>
      <View style={styles.rates}>
        {rates.map(({label, value}) => (
          <View
            key={label}
            accessible
            aria-label={`${label}: ${value}`}
            style={styles.rate}>
            <Text variant="heading">{value}</Text>
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
          </View>
        ))}
      </View>
      <Divider />
      <PricingOffers pricing={pricing} />
      <Text variant="caption" color="textSecondary" align="center">
        {operator.taxRatePct > 0
          ? `${operator.name} adds ${operator.taxRatePct}% ${operator.taxLabel}`
          : `Operated by ${operator.name}`}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.xs, padding: spacing.sm, paddingBottom: spacing.xs},
  rates: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs},
  rate: {flexGrow: 1, alignItems: 'center'},
});
