import {StyleSheet, View} from 'react-native';
import {
  formatTripKind,
  formatTripPeriod,
  getReceiptStatus,
} from '../../../domain/billing/receipt';
import {getReceiptRows} from '../../../domain/billing/receiptRows';
import type {Receipt} from '../../../domain/schemas/receipt';
import {Badge} from '../../components/feedback/Badge';
import {Card} from '../../components/layout/Card';
import {CheckoutPanel} from '../../components/layout/CheckoutPanel';
import {Text} from '../../components/layout/Text';
import {useLocale} from '../../components/useLocale';
import {spacing} from '../../constants/theme';
import {getReceiptBadge} from './receiptBadge';

interface ReceiptCardProps {
  receipt: Receipt;
}

export function ReceiptCard({receipt}: ReceiptCardProps) {
  const locale = useLocale();
  const {t} = locale;
  return (
    <Card style={styles.card}>
      <View>
        <View style={styles.titleLine}>
          <Text role="heading" variant="heading" style={styles.title}>
            {receipt.trip.fleetName}
          </Text>
          <Badge {...getReceiptBadge(locale, getReceiptStatus(receipt))} />
        </View>
        <Text>{formatTripKind(locale, receipt)}</Text>
        <Text color="textSecondary">
          {formatTripPeriod(locale, receipt.trip)}
        </Text>
      </View>
      <CheckoutPanel
        rows={getReceiptRows(locale, receipt)}
        currency={receipt.currency}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {t('history.receipt.operatedBy', {operatorName: receipt.operatorName})}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: spacing.md},
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginBottom: spacing.xs,
  },
  title: {flexShrink: 1},
});
