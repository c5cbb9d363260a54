import {getRefundableAmounts} from '../../../../domain/billing/receipt';
import type {Receipt} from '../../../../domain/schemas/receipt';
import {DetailRow} from '../../../components/layout/DetailRow';
import {useMoneyFormat} from '../../../hooks/useUser';

interface RefundRowsProps {
  receipt: Receipt;
}

/** What a cancellation would return to each source. */
export function RefundRows({receipt}: RefundRowsProps) {
  const formatCents = useMoneyFormat();
  const {cardCents, walletCents} = getRefundableAmounts(receipt);

  return (
    <>
      {receipt.paymentState === 'paid' && cardCents > 0 && (
        <DetailRow
          isOnPanel
          label={`To ${receipt.paymentMethodLabel}`}
          value={formatCents(cardCents)}
        />
      )}
      {walletCents > 0 && (
        <DetailRow
          isOnPanel
          label="To your wallet"
          value={formatCents(walletCents)}
        />
      )}
      {receipt.appliedCoupons.map(({code}) => (
        <DetailRow
          key={code}
          isOnPanel
          label="To your promotions"
          value={code}
        />
      ))}
    </>
  );
}
