import {useState} from 'react';
import type {Locale} from '../../../domain/localization/locale';
import type {ButtonAction} from '../../components/controls/Button';
import {useLocale} from '../../components/useLocale';
import type {RequestFailure} from '../../redux/api/requestFailure';
import {ScreenName} from '../../routes/screenName';
import {getFailureMessage} from '../failureMessages';
import {useAppNavigation, useTabNavigation} from '../useAppNavigation';
import {useUser} from '../useUser';

const PAYMENT_METHOD_REASONS: RequestFailure['reason'][] = [
  'card_declined',
  'payment_method_required',
];

/** Banner props for a failed start or reservation. Null once another payment method has replaced the refused one. */
export function useStartRefusal(
  failure: RequestFailure | null,
  getMessage: (
    locale: Locale,
    failure: RequestFailure,
  ) => string = getFailureMessage,
) {
  const locale = useLocale();
  const actions = useStartBlockerActions();
  const methodId = useUser().defaultPaymentMethodId;
  const [refused, setRefused] = useState({failure, methodId});
  if (refused.failure !== failure) {
    setRefused({failure, methodId});
  }

  if (
    !failure ||
    (PAYMENT_METHOD_REASONS.includes(failure.reason) &&
      refused.methodId !== methodId)
  ) {
    return null;
  }
  return {
    tone: failure.reason === 'outcome_unknown' ? 'warning' : 'error',
    isAnnounced: true,
    message: getMessage(locale, failure),
    action: actions[failure.reason],
  } as const;
}

/** For each reason that blocks a start, the action that resolves it. */
export function useStartBlockerActions(): Partial<
  Record<RequestFailure['reason'], ButtonAction>
> {
  const {t} = useLocale();
  const navigation = useAppNavigation();
  const openTab = useTabNavigation();
  const {idStatus} = useUser();

  return {
    ride_in_progress: {
      label: t('ride.start.blockerAction.openRide'),
      onPress: () => navigation.navigate(ScreenName.ActiveRide),
    },
    id_required: {
      label:
        idStatus === 'pending'
          ? t('ride.start.blockerAction.showIdStatus')
          : t('common.action.verifyId'),
      onPress: () =>
        navigation.navigate(ScreenName.IdVerification, {isForRide: true}),
    },
    balance_outstanding: {
      label: t('common.action.payNow'),
      onPress: () => openTab(ScreenName.Wallet, {section: 'wallet'}),
    },
    payment_method_required: {
      label: t('ride.start.blockerAction.addPaymentMethod'),
      onPress: () => navigation.navigate(ScreenName.AddPaymentMethod),
    },
    card_declined: {
      label: t('common.action.changePaymentMethod'),
      onPress: () => navigation.navigate(ScreenName.PaymentMethods),
    },
  };
}
