import {useWatchOutstandingReceiptsQuery} from '../../redux/api/receiptsApi';
import {usePayOutstandingBalanceMutation} from '../../redux/api/walletApi';
import {showResultToast} from '../requestToasts';
import {useListener} from '../useListener';
import {useUser} from '../useUser';

export function useOutstandingBalance() {
  const user = useUser();
  const {value: receipts = []} = useListener(
    useWatchOutstandingReceiptsQuery(user.id),
  );
  const [payOutstandingBalance] = usePayOutstandingBalanceMutation();

  return {
    amountCents: user.outstandingBalanceCents,
    hasPaymentMethod: user.defaultPaymentMethodId !== null,
    declinedReceipt: receipts.find(
      receipt => receipt.paymentState === 'declined',
    ),
    isProcessing: receipts.some(receipt => receipt.paymentState === 'pending'),
    async payBalance() {
      const {error} = await payOutstandingBalance({});
      showResultToast(error, 'Paid. You’re ready to ride.');
    },
  };
}
