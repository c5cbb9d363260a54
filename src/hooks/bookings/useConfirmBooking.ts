import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import type {Checkout} from '../../../domain/schemas/receipt';
import {useGetBookingQuoteQuery} from '../../redux/api/bookingsApi';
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
import {useCallableSubmit, useStoredRequest} from '../useSubmit';
import {useUser} from '../useUser';
import {usePaymentMethods} from '../wallet/usePaymentMethods';
import {useOpenBookings} from './useOpenBookings';

export function useConfirmBooking() {
  const navigation = useAppNavigation();
  const openTab = useTabNavigation();
  const {draft} = useRouteParams<ScreenName.ConfirmBooking>();
  const {defaultPaymentMethodId} = useUser();
  const [failedMethodId, setFailedMethodId] = useState(defaultPaymentMethodId);
  const {
    currentData: quote,
    error: quoteError,
    refetch,
  } = useGetBookingQuoteQuery(draft);
  // Omits quantity, time and payMode, so that an edited draft for the same trip keeps its `requestId`.
  const storageKey = `createBooking/${draft.fleetId}/${draft.period.startDate}`;
  const storedId = useStoredRequest(storageKey)?.requestId ?? null;
  const {value: openBookings = []} = useOpenBookings();
  const submission = useCallableSubmit('createBooking', {
    storageKey,
    // A repeated `requestId` then returns that booking, and charges nothing.
    canResend: openBookings.some(
      ({requestId, state}) => requestId === storedId && state === 'confirmed',
    ),
    onSuccess(result) {
      openTab(ScreenName.Trips, {section: 'bookings'});
      navigation.navigate(ScreenName.BookingDetail, result);
    },
    onFailure(failure) {
      setFailedMethodId(defaultPaymentMethodId);
      if (!isTransientFailure(failure)) {
        refetch();
      }
    },
  });

  // Coupons, credit and capacity can change while another screen is open.
  useFocusEffect(
    useCallback(() => {
      refetch();
    }, [refetch]),
  );

  const isDeclineOutdated =
    submission.failure?.reason === 'card_declined' &&
    failedMethodId !== defaultPaymentMethodId;
  const needsCard =
    draft.payMode === 'at_unlock' || (quote?.checkout.cardCents ?? 0) > 0;
  return {
    riderEmails: draft.riderEmails,
    quote,
    quoteError,
    isQuoteRefused:
      quoteError !== undefined &&
      !isTransientFailure(convertToRequestFailure(quoteError)),
    reloadQuote: refetch,
    needsCard,
    isCardMissing: needsCard && defaultPaymentMethodId === null,
    paymentMethod: usePaymentMethods().defaultMethod,
    submission: isDeclineOutdated
      ? {...submission, errorMessage: null}
      : submission,
    confirmBooking({totalCents, cardCents}: Checkout) {
      submission.submit({
        ...draft,
        expectedTotalCents: totalCents,
        expectedCardCents: cardCents,
      });
    },
  };
}

export type BookingConfirmation = ReturnType<typeof useConfirmBooking>;
