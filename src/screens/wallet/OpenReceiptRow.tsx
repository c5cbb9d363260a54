import {sumBy} from 'es-toolkit';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Undo2 from 'lucide-react-native/icons/undo-2';
import {formatInstant, formatMoney} from '../../../domain/localization/format';
import type {Locale} from '../../../domain/localization/locale';
import type {Receipt} from '../../../domain/schemas/receipt';
import {ListRow} from '../../components/controls/ListRow';
import {useHasRoomForIcon} from '../../components/layout/Text';
import {useLocale} from '../../components/useLocale';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {ScreenName} from '../../routes/screenName';
import {getReceiptBadge} from '../history/receiptBadge';

interface OpenReceiptRowProps {
  receipt: Receipt;
}

/** A debt, a pending charge or a pending refund. Its ledger entry is written when it completes. */
export function OpenReceiptRow({receipt}: OpenReceiptRowProps) {
  const locale = useLocale();
  const {t} = locale;
  const navigation = useAppNavigation();
  const hasRoomForIcon = useHasRoomForIcon();
  const {id: receiptId, trip, paymentMethodLabel} = receipt;
  const {icon, title, status, amountCents, instantMs} = getOpenAmount(
    locale,
    receipt,
  );
  const date = formatInstant(locale, instantMs, 'date', trip.timezone);

  return (
    <ListRow
      icon={hasRoomForIcon ? icon : undefined}
      title={title}
      subtitle={`${trip.fleetName}\n${date} · ${paymentMethodLabel ?? t('wallet.activity.noCard')}`}
      value={formatMoney(locale, amountCents, receipt.currency)}
      valueColor={status === 'declined' ? 'error' : 'textSecondary'}
      badge={getReceiptBadge(locale, status)}
      onPress={() => navigation.navigate(ScreenName.Receipt, {receiptId})}
    />
  );
}

function getOpenAmount({t}: Locale, receipt: Receipt) {
  const {rideId, trip, paymentState} = receipt;
  const pendingRefunds = receipt.refunds.filter(refund => refund.isPending);
  if (pendingRefunds[0]) {
    return {
      icon: Undo2,
      title: t('wallet.activity.refund'),
      status: 'refund_pending' as const,
      amountCents: sumBy(pendingRefunds, refund => refund.cardCents),
      instantMs: pendingRefunds[0].createdAt,
    };
  }
  const chargeTitle = rideId
    ? t('wallet.activity.ride')
    : t('wallet.activity.booking');
  return {
    icon: paymentState === 'declined' ? CircleAlert : CreditCard,
    title: receipt.isOutstanding
      ? t('wallet.activity.unpaidRide')
      : chargeTitle,
    status: paymentState,
    amountCents: receipt.cardCents,
    instantMs: rideId ? trip.startedAt : receipt.createdAt,
  };
}
