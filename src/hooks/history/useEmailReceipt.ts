import {showToast} from '../../config/toast';
import {getFailureMessage} from '../../constants/refusalMessages';
import {useEmailReceiptMutation} from '../../redux/api/receiptsApi';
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
      showToast({tone: 'error', message: getFailureMessage(error)});
      return;
    }
    renewRequestId();
    showToast({tone: 'success', message: `Receipt sent to ${email}.`});
  };
}
