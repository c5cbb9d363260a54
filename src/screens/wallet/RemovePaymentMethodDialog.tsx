import {formatPaymentMethod} from '../../../domain/billing/paymentMethod';
import {Dialog} from '../../components/feedback/Dialog';
import type {PaymentMethodRemoval} from '../../hooks/wallet/usePaymentMethodRemoval';

interface RemovePaymentMethodDialogProps {
  removal: PaymentMethodRemoval;
}

export function RemovePaymentMethodDialog({
  removal,
}: RemovePaymentMethodDialogProps) {
  const {target, isConfirming, cancelRemoval} = removal;
  if (!target) {
    return null;
  }
  if (removal.isBlocked) {
    return (
      <Dialog
        isVisible={isConfirming}
        title="Your ride needs this card"
        message="Add another payment method first, or remove this one after your ride has ended and synced."
        confirmLabel="OK"
        cancelLabel={null}
        onConfirm={cancelRemoval}
        onCancel={cancelRemoval}
      />
    );
  }
  const consequence = target.isLast
    ? 'You’ll need another before your next ride.'
    : 'You can add it again at any time.';
  return (
    <Dialog
      isVisible={isConfirming}
      isDestructive
      title="Remove this card?"
      message={`${formatPaymentMethod(target.method)}\n${consequence}`}
      error={removal.errorMessage}
      confirmLabel="Remove"
      onConfirm={() => removal.removeMethod(target.method)}
      onCancel={cancelRemoval}
    />
  );
}
