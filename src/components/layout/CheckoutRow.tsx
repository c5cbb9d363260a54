import {StyleSheet, View} from 'react-native';
import type {ReceiptRow} from '../../../domain/billing/receiptRows';
import {formatMoney} from '../../../domain/localization/format';
import {colors, spacing} from '../../constants/theme';
import {useLocale} from '../useLocale';
import {Text, useIsLargeText} from './Text';

interface CheckoutRowProps {
  row: ReceiptRow;
  currency: string;
}

export function CheckoutRow({
  row: {label, detail, cents, isNote, isSubtotal},
  currency,
}: CheckoutRowProps) {
  const locale = useLocale();
  const isLargeText = useIsLargeText();

  return (
    <View accessible role="listitem" style={isSubtotal && styles.subtotal}>
      <View style={!isLargeText && styles.line}>
        <Text color="panelText" style={!isLargeText && styles.label}>
          {label}
        </Text>
        {!isNote && (
          <Text
            variant="bodyStrong"
            align="right"
            color={cents < 0 ? 'panelSuccess' : 'panelText'}>
            {formatMoney(locale, cents, currency)}
          </Text>
        )}
      </View>
      {detail ? <Text color="panelTextSecondary">{detail}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', gap: spacing.md},
  label: {flex: 1},
  subtotal: {
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.panelDivider,
  },
});
