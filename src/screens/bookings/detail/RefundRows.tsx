import {getRefundableAmounts} from '../../../../domain/billing/receipt';
import type {Receipt} from '../../../../domain/schemas/receipt';
import {DetailRow} from '../../../components/layout/DetailRow';
import {useLocale} from '../../../components/useLocale';
import {useMoneyFormat} from '../../../hooks/useUser';

interface RefundRowsProps {
  receipt: Receipt;
}

/** What a cancellation would return to each source. */
export function RefundRows({receipt}: RefundRowsProps) {
  const {t} = useLocale();
  const formatCents = useMoneyFormat();
  const {cardCents, walletCents} = getRefundableAmounts(receipt);

  return (
    <>
      {receipt.paymentState === 'paid' && cardCents > 0 && (
        <DetailRow
          isOnPanel
          label={t('booking.cancellation.toPaymentMethod', {
            paymentMethod: receipt.paymentMethodLabel ?? t('billing.row.card'),
          })}
          value={formatCents(cardCents)}
        />
      )}
      {walletCents > 0 && (
        <DetailRow
          isOnPanel
          label={t('booking.cancellation.toWallet')}
          value={formatCents(walletCents)}
        />
      )}
      {receipt.appliedCoupons.map(({code}) => (
        <DetailRow
          key={code}
          isOnPanel
          label={t('booking.cancellation.toPromotions')}
          value={code}
        />
      ))}
    </>
  );
}
