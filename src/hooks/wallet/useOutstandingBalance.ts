import {sortBy} from 'es-toolkit';
import type {Receipt} from '../../../domain/schemas/receipt';
import {useLocale} from '../../components/useLocale';
import {useWatchOpenReceiptsQuery} from '../../redux/api/receiptsApi';
import {showFailureToast} from '../failureMessages';
import {useListener} from '../useListener';
import {useCallableSubmit} from '../useSubmit';
import {useUser} from '../useUser';

/** The receipts that are unpaid or have a pending charge or refund, newest first. */
export function useOpenReceipts(): Receipt[] {
  const {value = []} = useListener(useWatchOpenReceiptsQuery(useUser().id));
  return sortBy(value, [receipt => -receipt.createdAt]);
}

export function useOutstandingBalance() {
  const locale = useLocale();
  const {t} = locale;
  const debts = useOpenReceipts().filter(receipt => receipt.isOutstanding);
  const {submit, isPending} = useCallableSubmit('payOutstandingBalance', {
    successMessage: t('wallet.outstandingBalance.paid'),
    onFailure: failure => showFailureToast(locale, failure),
  });

  return {
    declinedReceipt: debts.find(debt => debt.paymentState === 'declined'),
    /** This receipt's pending attempt must resolve before another method can be charged. */
    pendingReceipt: debts.find(debt => debt.paymentState === 'pending'),
    isPaying: isPending,
    payBalance: () => submit({}),
  };
}
