import Trash2 from 'lucide-react-native/icons/trash-2';
import {StyleSheet} from 'react-native';
import {
  formatPaymentMethod,
  isCardExpired,
} from '../../../domain/billing/paymentMethod';
import type {Locale} from '../../../domain/localization/locale';
import type {PaymentMethod} from '../../../domain/schemas/payment';
import {HOUR_MS} from '../../../domain/time';
import {IconButton} from '../../components/controls/IconButton';
import {SelectionMark} from '../../components/controls/SelectionMark';
import {Touchable} from '../../components/controls/Touchable';
import {Card} from '../../components/layout/Card';
import {RowText} from '../../components/layout/RowText';
import {useLocale} from '../../components/useLocale';
import {colors, spacing} from '../../constants/theme';
import {useCurrentTime} from '../../hooks/useCurrentTime';

interface PaymentMethodRowProps {
  method: PaymentMethod;
  isDefault: boolean;
  onChoose(): void;
  onRemove(): void;
}

export function PaymentMethodRow({
  method,
  isDefault,
  onChoose,
  onRemove,
}: PaymentMethodRowProps) {
  const locale = useLocale();
  const {t} = locale;
  const label = formatPaymentMethod(method);
  const expiry = formatExpiry(locale, method, useCurrentTime(HOUR_MS));

  return (
    <Card style={[styles.card, isDefault && styles.defaultCard]}>
      <Touchable
        role="radio"
        aria-checked={isDefault}
        onPress={onChoose}
        style={styles.choice}>
        <SelectionMark shape="radio" isSelected={isDefault} />
        <RowText
          title={label}
          description={
            isDefault
              ? t('wallet.paymentMethods.defaultWithExpiry', {expiry})
              : expiry
          }
        />
      </Touchable>
      <IconButton
        icon={Trash2}
        color="textSecondary"
        label={t('wallet.paymentMethods.removeLabel', {paymentMethod: label})}
        onPress={onRemove}
      />
    </Card>
  );
}

function formatExpiry(
  {t}: Locale,
  method: PaymentMethod,
  nowMs: number,
): string {
  const month = String(method.expiryMonth).padStart(2, '0');
  const year = String(method.expiryYear).slice(-2);
  const monthAndYear = `${month}/${year}`;
  return isCardExpired(method, nowMs)
    ? t('wallet.paymentMethods.expired', {monthAndYear})
    : t('wallet.paymentMethods.expires', {monthAndYear});
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: spacing.xs,
    borderWidth: 1.5,
    borderColor: colors.surface,
  },
  defaultCard: {borderColor: colors.primary},
  choice: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.sm,
  },
});
