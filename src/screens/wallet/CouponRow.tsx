import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import {formatInstant} from '../../../domain/localization/format';
import type {Locale} from '../../../domain/localization/locale';
import type {UserCoupon} from '../../../domain/schemas/coupon';
import {ListRow} from '../../components/controls/ListRow';
import {useLocale} from '../../components/useLocale';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useMoneyFormat} from '../../hooks/useUser';
import {ScreenName} from '../../routes/screenName';

interface CouponRowProps {
  coupon: UserCoupon;
}

export function CouponRow({coupon}: CouponRowProps) {
  const locale = useLocale();
  const navigation = useAppNavigation();
  const formatCents = useMoneyFormat();
  const {amountOffCents, minSpendCents, operatorName, receiptId} = coupon;
  const color = coupon.state === 'saved' ? 'primary' : 'textSecondary';
  const discount =
    amountOffCents === null
      ? `${coupon.percentOff}%`
      : formatCents(amountOffCents);
  const operatorTerm = operatorName ? `${operatorName} only` : 'Any operator';
  const spendTerm = minSpendCents
    ? `\nMinimum spend ${formatCents(minSpendCents)}`
    : '';

  return (
    <ListRow
      icon={TicketPercent}
      iconColor={color}
      title={coupon.code}
      subtitle={`${operatorTerm}${spendTerm}\n${formatValidity(locale, coupon)}`}
      value={`${discount} off`}
      valueColor={color}
      onPress={
        receiptId
          ? () => navigation.navigate(ScreenName.Receipt, {receiptId})
          : undefined
      }
    />
  );
}

function formatValidity(
  locale: Locale,
  {state, validUntil}: UserCoupon,
): string {
  const date = formatInstant(locale, validUntil, 'date');
  return {
    saved: `Valid until ${date}`,
    used: 'Used · View receipt',
    expired: `Expired ${date}`,
  }[state];
}
