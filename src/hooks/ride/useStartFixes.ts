import type {ButtonAction} from '../../components/controls/Button';
import type {RequestFailure} from '../../redux/api/requestFailure';
import {ScreenName} from '../../routes/screenName';
import {useAppNavigation, useTabNavigation} from '../useAppNavigation';
import {useUser} from '../useUser';

/** For each reason that blocks a start, the action with which the rider can remove it. */
export function useStartFixes(): Partial<
  Record<RequestFailure['reason'], ButtonAction>
> {
  const navigation = useAppNavigation();
  const openTab = useTabNavigation();
  const {idStatus} = useUser();

  return {
    ride_in_progress: {
      label: 'Open ride',
      onPress: () => navigation.navigate(ScreenName.ActiveRide),
    },
    id_required: {
      label: idStatus === 'pending' ? 'Status' : 'Verify ID',
      onPress: () =>
        navigation.navigate(ScreenName.IdVerification, {isForRide: true}),
    },
    balance_outstanding: {
      label: 'Pay now',
      onPress: () => openTab(ScreenName.Wallet, {section: 'wallet'}),
    },
    payment_method_required: {
      label: 'Add',
      onPress: () => navigation.navigate(ScreenName.AddPaymentMethod),
    },
    card_declined: {
      label: 'Change payment method',
      onPress: () => navigation.navigate(ScreenName.PaymentMethods),
    },
  };
}
