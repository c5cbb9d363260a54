import {showToast} from '../../config/toast';
import {useEmailReceiptMutation} from '../../redux/api/receiptsApi';
import {showFailureToast} from '../requestToasts';
import {useRequestId} from '../useRequestId';
import {useUser} from '../useUser';

/** Returns a function that emails the receipt to the account's address. */
export function useEmailReceipt(receiptId: string): () => Promise<void> {
  const {email} = useUser();
  const {requestId, renewRequestId} = useRequestId();
  const [emailReceipt] = useEmailReceiptMutation();

  return async function sendReceipt() {
    const {error} = await emailReceipt({requestId, receiptId});
    if (error) {
      showFailureToast(error);
      return;
    }
    renewRequestId();
    showToast({tone: 'success', message: `Receipt sent to ${email}.`});
  };
}
