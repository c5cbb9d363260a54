import {compact} from 'es-toolkit';
import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import {
  formatInstant,
  formatPercent,
} from '../../../domain/localization/format';
import type {Locale} from '../../../domain/localization/locale';
import type {UserCoupon} from '../../../domain/schemas/coupon';
import {ListRow} from '../../components/controls/ListRow';
import {useHasRoomForIcon} from '../../components/layout/Text';
import {useLocale} from '../../components/useLocale';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useMoneyFormat} from '../../hooks/useUser';
import {ScreenName} from '../../routes/screenName';

interface CouponRowProps {
  coupon: UserCoupon;
}

export function CouponRow({coupon}: CouponRowProps) {
  const locale = useLocale();
  const {t} = locale;
  const navigation = useAppNavigation();
  const hasRoomForIcon = useHasRoomForIcon();
  const formatCents = useMoneyFormat();
  const {amountOffCents, minSpendCents, operatorName, receiptId} = coupon;
  const color = coupon.state === 'saved' ? 'primary' : 'textSecondary';
  const discount =
    amountOffCents === null
      ? formatPercent(locale, coupon.percentOff ?? 0)
      : formatCents(amountOffCents);
  const terms = compact([
    operatorName
      ? t('wallet.coupon.singleOperator', {operatorName})
      : t('wallet.coupon.anyOperator'),
    minSpendCents &&
      t('wallet.coupon.minimumSpend', {amount: formatCents(minSpendCents)}),
    formatValidity(locale, coupon),
  ]);

  return (
    <ListRow
      icon={hasRoomForIcon ? TicketPercent : undefined}
      iconColor={color}
      title={coupon.code}
      subtitle={terms.join('\n')}
      value={t('wallet.coupon.discount', {discount})}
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
  const {t} = locale;
  const date = formatInstant(locale, validUntil, 'date');
  return {
    saved: t('wallet.coupon.validUntil', {date}),
    used: t('wallet.coupon.used'),
    expired: t('wallet.coupon.expired', {date}),
  }[state];
}
