import {StyleSheet, View} from 'react-native';
import Svg, {Line} from 'react-native-svg';
import type {
  ReceiptRow,
  ReceiptRows,
} from '../../../domain/billing/receiptRows';
import {formatMoney} from '../../../domain/localization/format';
import {colors, radii, spacing} from '../../constants/theme';
import {useLocale} from '../useLocale';
import {CheckoutRow} from './CheckoutRow';
import {DetailRow} from './DetailRow';

interface CheckoutPanelProps {
  rows: ReceiptRows;
  currency: string;
}

/** The itemized amounts of a receipt or a quote, on white. */
export function CheckoutPanel({
  rows: {charges, total, payments},
  currency,
}: CheckoutPanelProps) {
  const locale = useLocale();
  function renderRow(row: ReceiptRow, index: number) {
    return <CheckoutRow key={index} row={row} currency={currency} />;
  }

  return (
    <View role="list" style={styles.panel}>
      {charges.map(renderRow)}
      {/* iOS draws no dashed border on a single side. */}
      <Svg width="100%" height={2}>
        <Line
          x2="100%"
          y1={1}
          y2={1}
          stroke={colors.panelTextSecondary}
          strokeDasharray="5 5"
        />
      </Svg>
      <DetailRow
        isOnPanel
        isEmphasized
        label={total.label}
        value={formatMoney(locale, total.cents, currency)}
      />
      {payments.map(renderRow)}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.panel,
  },
});
