import CreditCard from 'lucide-react-native/icons/credit-card';
import Users from 'lucide-react-native/icons/users';
import {formatPaymentMethod} from '../../../../domain/billing/paymentMethod';
import {ListRow} from '../../../components/controls/ListRow';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {Spinner} from '../../../components/feedback/Spinner';
import {Screen} from '../../../components/layout/Screen';
import {useIsLargeText} from '../../../components/layout/Text';
import {useLocale} from '../../../components/useLocale';
import {useConfirmBooking} from '../../../hooks/bookings/useConfirmBooking';
import {getFailureMessage} from '../../../hooks/failureMessages';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {ScreenName} from '../../../routes/screenName';
import {BookingSummary} from '../BookingSummary';
import {BookingConditions} from './BookingConditions';
import {ConfirmBookingFooter} from './ConfirmBookingFooter';
import {QuotePanel} from './QuotePanel';

export function ConfirmBookingScreen() {
  const locale = useLocale();
  const {t} = locale;
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const confirmation = useConfirmBooking();
  const {quote, quoteError, riderEmails, paymentMethod} = confirmation;
  const title = t('booking.confirm.title');

  if (quoteError) {
    return (
      <Screen title={title}>
        <EmptyState
          illustration="error"
          title={t('booking.confirm.quoteFailed')}
          message={getFailureMessage(locale, quoteError)}
          action={
            confirmation.isQuoteRefused
              ? {label: t('booking.action.change'), onPress: navigation.goBack}
              : {
                  label: t('common.action.tryAgain'),
                  onPress: confirmation.reloadQuote,
                }
          }
        />
      </Screen>
    );
  }
  if (!quote) {
    return (
      <Screen title={title}>
        <Spinner />
      </Screen>
    );
  }

  const paymentMethodLabel = paymentMethod
    ? formatPaymentMethod(paymentMethod)
    : null;
  const footer = (
    <ConfirmBookingFooter quote={quote} confirmation={confirmation} />
  );
  // With large text the footer is taller than the screen, so it scrolls with the content.
  return (
    <Screen title={title} footer={!isLargeText && footer}>
      <BookingSummary terms={quote.terms} />
      {riderEmails.length > 0 && (
        <ListRow
          icon={Users}
          title={t('booking.riders.inviteeCount', {count: riderEmails.length})}
          subtitle={riderEmails.join('\n')}
        />
      )}
      <QuotePanel quote={quote} paymentMethodLabel={paymentMethodLabel} />
      {confirmation.needsCard && paymentMethodLabel !== null && (
        <ListRow
          icon={CreditCard}
          title={paymentMethodLabel}
          subtitle={t('common.action.changePaymentMethod')}
          onPress={() => navigation.navigate(ScreenName.PaymentMethods)}
        />
      )}
      <BookingConditions quote={quote} />
      {isLargeText && footer}
    </Screen>
  );
}
