import CreditCard from 'lucide-react-native/icons/credit-card';
import Gift from 'lucide-react-native/icons/gift';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import TicketPercent from 'lucide-react-native/icons/ticket-percent';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wallet from 'lucide-react-native/icons/wallet';
import {formatInstant} from '../../../domain/localization/format';
import type {Locale} from '../../../domain/localization/locale';
import type {LedgerEntry} from '../../../domain/schemas/payment';
import {ListRow} from '../../components/controls/ListRow';
import {useHasRoomForIcon} from '../../components/layout/Text';
import {useLocale} from '../../components/useLocale';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useMoneyFormat} from '../../hooks/useUser';
import {useReceipt} from '../../hooks/wallet/useReceipt';
import {ScreenName} from '../../routes/screenName';

interface LedgerEntryRowProps {
  entry: LedgerEntry;
}

export function LedgerEntryRow({entry}: LedgerEntryRowProps) {
  const locale = useLocale();
  const {t} = locale;
  const navigation = useAppNavigation();
  const hasRoomForIcon = useHasRoomForIcon();
  const formatCents = useMoneyFormat();
  const {type, amountCents, receiptId, description, sourceLabel} = entry;
  // An entry of release 1.0.0 has no `trip`.
  const receipt = useReceipt(entry.trip ? null : receiptId).value;
  const date = formatEntryDate(locale, {
    ...entry,
    trip: receipt?.trip ?? entry.trip,
  });
  const {icon, title} = getIconAndTitle(locale, entry);
  const isCredit = amountCents > 0;
  const amount = formatCents(amountCents);
  // A coupon is not a payment, so its amount is omitted from the amount column.
  const isCoupon = type === 'coupon';
  const code = sourceLabel ?? '';
  const couponText = isCredit
    ? t('wallet.activity.couponUsedDetail', {code, amount})
    : t('wallet.activity.couponReturnedDetail', {code});
  const sourceText = isCoupon ? couponText : (sourceLabel ?? t('wallet.title'));

  return (
    <ListRow
      icon={hasRoomForIcon ? icon : undefined}
      title={title}
      subtitle={`${description}\n${date} · ${sourceText}`}
      value={isCoupon ? undefined : `${isCredit ? '+' : ''}${amount}`}
      valueColor={isCredit ? 'success' : 'text'}
      onPress={
        receiptId
          ? () => navigation.navigate(ScreenName.Receipt, {receiptId})
          : undefined
      }
    />
  );
}

/** A ride's entries use the ride's date in History. */
function formatEntryDate(
  locale: Locale,
  {type, amountCents, rideId, trip, createdAt}: LedgerEntry,
): string {
  const isPayment = type === 'charge' || (type === 'coupon' && amountCents > 0);
  const instantMs = trip && rideId && isPayment ? trip.startedAt : createdAt;
  return formatInstant(locale, instantMs, 'date', trip?.timezone);
}

function getIconAndTitle(
  {t}: Locale,
  {type, source, amountCents, rideId}: LedgerEntry,
) {
  switch (type) {
    case 'charge':
      if (amountCents > 0) {
        return {icon: Wallet, title: t('wallet.activity.topUp')};
      }
      return {
        icon: source === 'card' ? CreditCard : Wallet,
        title: rideId
          ? t('wallet.activity.ride')
          : t('wallet.activity.booking'),
      };
    case 'refund':
      return {icon: Undo2, title: t('wallet.activity.refund')};
    case 'promo_credit':
      return {icon: Gift, title: t('wallet.activity.promoCredit')};
    case 'goodwill':
      return {icon: HeartHandshake, title: t('wallet.activity.goodwillCredit')};
    case 'coupon':
      return {
        icon: TicketPercent,
        title:
          amountCents > 0
            ? t('wallet.activity.couponUsed')
            : t('wallet.activity.couponReturned'),
      };
  }
}
