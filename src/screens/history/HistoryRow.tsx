import {compact} from 'es-toolkit';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import {
  formatTripKind,
  formatTripPeriod,
  getReceiptStatus,
} from '../../../domain/billing/receipt';
import {
  formatDuration,
  formatInstant,
  formatMoney,
} from '../../../domain/localization/format';
import type {Locale} from '../../../domain/localization/locale';
import type {Receipt} from '../../../domain/schemas/receipt';
import {ListRow} from '../../components/controls/ListRow';
import {BIKE_TYPE_ICONS} from '../../components/illustrations/BikeTypeIcon';
import {useLocale} from '../../components/useLocale';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {ScreenName} from '../../routes/screenName';
import {getReceiptBadge} from './receiptBadge';

interface HistoryRowProps {
  receipt: Receipt;
}

export function HistoryRow({receipt}: HistoryRowProps) {
  const locale = useLocale();
  const navigation = useAppNavigation();
  const {id: receiptId, trip} = receipt;
  const status = getReceiptStatus(receipt);
  const subtitleLines = [
    receipt.rideId
      ? formatRideTime(locale, trip)
      : formatTripPeriod(locale, trip),
    formatTripKind(locale, receipt),
    formatIssueDate(locale, receipt),
    formatPaymentSplit(locale, receipt),
  ];

  return (
    <ListRow
      icon={receipt.rideId ? BIKE_TYPE_ICONS[trip.bikeType] : CalendarCheck}
      title={trip.fleetName}
      subtitle={compact(subtitleLines).join('\n')}
      value={formatMoney(locale, receipt.totalCents, receipt.currency)}
      badge={
        status === 'paid' || status === 'free'
          ? null
          : getReceiptBadge(locale, status)
      }
      onPress={() => navigation.navigate(ScreenName.Receipt, {receiptId})}
    />
  );
}

/** "10 May 2027, 07:00 · 10 min". */
function formatRideTime(
  locale: Locale,
  {startedAt, endedAt, timezone}: Receipt['trip'],
): string {
  const duration = formatDuration(locale, endedAt - startedAt).replaceAll(
    ' ',
    '\u00A0',
  );
  return `${formatInstant(locale, startedAt, 'dateTime', timezone)} · ${duration}`;
}

/** Empty unless the trip starts in another month than that of its header. */
function formatIssueDate(
  locale: Locale,
  {createdAt, trip: {startedAt, timezone}}: Receipt,
): string {
  const {t} = locale;
  return formatInstant(locale, createdAt, 'month', timezone) ===
    formatInstant(locale, startedAt, 'month', timezone)
    ? ''
    : t('history.list.billedOn', {
        date: formatInstant(locale, createdAt, 'date', timezone),
      });
}

/** "Coupon −$2.00 · Wallet $1.00 · Card $3.53"; empty when the card pays everything. */
function formatPaymentSplit(
  locale: Locale,
  {
    discountCents,
    walletCents,
    cardCents,
    waivedCents,
    topUpCents,
    currency,
  }: Receipt,
): string {
  const {t} = locale;
  if (
    [discountCents, walletCents, waivedCents, topUpCents].every(
      cents => cents === 0,
    )
  ) {
    return '';
  }
  const parts = [
    {kind: 'coupon', cents: -discountCents},
    {kind: 'wallet', cents: walletCents + topUpCents},
    {kind: 'card', cents: cardCents},
    {kind: 'topUp', cents: topUpCents},
    {kind: 'waived', cents: waivedCents},
  ] as const;
  return parts
    .filter(({cents}) => cents !== 0)
    .map(({kind, cents}) =>
      t(`history.paymentSplit.${kind}`, {
        amount: formatMoney(locale, cents, currency),
      }),
    )
    .join(' · ');
}
