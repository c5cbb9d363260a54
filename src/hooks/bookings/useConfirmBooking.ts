import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import type {Checkout} from '../../../domain/schemas/receipt';
import {getFailureMessage} from '../../constants/refusalMessages';
import {
  useCreateBookingMutation,
  useGetBookingQuoteQuery,
} from '../../redux/api/bookingsApi';
import {
  convertToRequestFailure,
  isTransientFailure,
} from '../../redux/api/requestFailure';
import {ScreenName} from '../../routes/screenName';
import {
  useAppNavigation,
  useRouteParams,
  useTabNavigation,
} from '../useAppNavigation';
import {useRequestId} from '../useRequestId';
import {useUser} from '../useUser';
import {usePaymentMethods} from '../wallet/usePaymentMethods';

export function useConfirmBooking() {
  const navigation = useAppNavigation();
  const openTab = useTabNavigation();
  const {draft} = useRouteParams<ScreenName.ConfirmBooking>();
  const {defaultPaymentMethodId} = useUser();
  const {requestId, renewRequestId} = useRequestId();
  const {
    currentData: quote,
    error: quoteError,
    isFetching,
    refetch,
  } = useGetBookingQuoteQuery(draft);
  const [createBooking, {error: bookingError}] = useCreateBookingMutation();

  // Coupons, credit and capacity can change while another screen is open.
  useFocusEffect(
    useCallback(() => {
      refetch();
    }, [refetch]),
  );

  async function confirmBooking({totalCents, cardCents}: Checkout) {
    const {data, error} = await createBooking({
      ...draft,
      requestId,
      expectedTotalCents: totalCents,
      expectedCardCents: cardCents,
    });
    if (!navigation.isFocused()) {
      return;
    }
    if (data) {
      openTab(ScreenName.Trips, {section: 'bookings'});
      navigation.navigate(ScreenName.BookingDetail, data);
    } else if (isRefusal(error)) {
      // The same id would return the same decline.
      renewRequestId();
      refetch();
    }
  }

  const needsCard =
    draft.payMode === 'at_unlock' || (quote?.checkout.cardCents ?? 0) > 0;
  return {
    riderEmails: draft.riderEmails,
    quote,
    quoteError,
    isQuoteRefused: quoteError !== undefined && isRefusal(quoteError),
    isQuoteLoading: isFetching,
    reloadQuote: refetch,
    needsCard,
    isCardMissing: needsCard && defaultPaymentMethodId === null,
    paymentMethod: usePaymentMethods().defaultMethod,
    bookingErrorMessage: bookingError && getBookingErrorMessage(bookingError),
    confirmBooking,
  };
}

/** Without a refusal the outcome is unknown, and only this screen's requestId makes a retry safe. */
function getBookingErrorMessage(error: unknown): string {
  return isRefusal(error)
    ? getFailureMessage(error)
    : 'No reply, so this may be booked. Try again here: you won’t pay twice.';
}

function isRefusal(error: unknown): boolean {
  return !isTransientFailure(convertToRequestFailure(error));
}
