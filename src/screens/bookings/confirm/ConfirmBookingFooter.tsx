import type {BookingQuote} from '../../../../domain/callables/bookings';
import {Button} from '../../../components/controls/Button';
import {Banner} from '../../../components/feedback/Banner';
import {SubmitFooter} from '../../../components/forms/SubmitFooter';
import {useLocale} from '../../../components/useLocale';
import type {BookingConfirmation} from '../../../hooks/bookings/useConfirmBooking';
import {useBookingTime} from '../../../hooks/bookings/useOpenBookings';
import {getFailureMessage} from '../../../hooks/failureMessages';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {useMoneyFormat} from '../../../hooks/useUser';
import {ScreenName} from '../../../routes/screenName';
import {AddPaymentMethodButton} from '../../wallet/AddPaymentMethodButton';
import {BookingCaveats} from '../BookingCaveats';

interface ConfirmBookingFooterProps {
  quote: BookingQuote;
  confirmation: BookingConfirmation;
}

export function ConfirmBookingFooter({
  quote: {terms, checkout, remainingCount},
  confirmation: {submission, isCardMissing, confirmBooking},
}: ConfirmBookingFooterProps) {
  const locale = useLocale();
  const {t} = locale;
  const navigation = useAppNavigation();
  const formatCents = useMoneyFormat();
  const nowMs = useBookingTime();

  // An unresolved request may itself have consumed the capacity, and repeating it returns that booking.
  if (terms.quantity > remainingCount && !submission.draft) {
    return (
      <>
        <Banner
          tone="error"
          message={getFailureMessage(locale, {
            reason: 'booking_capacity_exceeded',
            remainingCount,
          })}
        />
        <Button
          label={t('booking.action.change')}
          onPress={navigation.goBack}
        />
      </>
    );
  }
  const isCardChargedNow =
    terms.payMode === 'prepaid' && checkout.cardCents > 0;
  const isDeclined =
    submission.errorMessage !== null &&
    submission.failure?.reason === 'card_declined';
  return (
    <>
      {!isDeclined && (
        <BookingCaveats
          isFramed
          terms={terms}
          createdAt={nowMs}
          nowMs={nowMs}
        />
      )}
      {isCardMissing ? (
        <AddPaymentMethodButton />
      ) : (
        <SubmitFooter
          submission={submission}
          label={
            isCardChargedNow
              ? t('booking.confirm.bookAndPay', {
                  amount: formatCents(checkout.cardCents),
                })
              : t('booking.confirm.title')
          }
          onPress={() => confirmBooking(checkout)}
        />
      )}
      {isDeclined && (
        <Button
          variant="link"
          label={t('booking.confirm.useAnotherCard')}
          onPress={() => navigation.navigate(ScreenName.PaymentMethods)}
        />
      )}
    </>
  );
}
