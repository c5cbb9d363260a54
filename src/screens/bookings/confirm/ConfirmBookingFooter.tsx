import type {BookingQuote} from '../../../../domain/callables/bookings';
import {Button} from '../../../components/controls/Button';
import {Banner} from '../../../components/feedback/Banner';
import {getFailureMessage} from '../../../constants/refusalMessages';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useMoneyFormat} from '../../../hooks/useUser';
import {AddPaymentMethodButton} from '../../wallet/AddPaymentMethodButton';

interface ConfirmBookingFooterProps {
  quote: BookingQuote;
  isQuoteLoading: boolean;
  isCardMissing: boolean;
  errorMessage: string | undefined;
  onConfirm(): unknown;
}

export function ConfirmBookingFooter({
  quote: {terms, checkout, remainingCount},
  isQuoteLoading,
  isCardMissing,
  errorMessage,
  onConfirm,
}: ConfirmBookingFooterProps) {
  const navigation = useAppNavigation();
  const formatCents = useMoneyFormat();

  if (terms.quantity > remainingCount) {
    return (
      <>
        <Banner
          tone="error"
          message={getFailureMessage({
            reason: 'booking_capacity_exceeded',
            remainingCount,
          })}
        />
        <Button label="Change booking" onPress={navigation.goBack} />
      </>
    );
  }
  if (isCardMissing) {
    return <AddPaymentMethodButton />;
  }
  const isCardChargedNow =
    terms.payMode === 'prepaid' && checkout.cardCents > 0;
  return (
    <>
      {errorMessage !== undefined && (
        <Banner tone="error" message={errorMessage} />
      )}
      <Button
        label={
          isCardChargedNow
            ? `Book and pay ${formatCents(checkout.cardCents)}`
            : 'Confirm booking'
        }
        isDisabled={isQuoteLoading}
        onPress={onConfirm}
      />
    </>
  );
}
