import CreditCard from 'lucide-react-native/icons/credit-card';
import {formatPaymentMethod} from '../../../../domain/billing/paymentMethod';
import {ListRow} from '../../../components/controls/ListRow';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {usePaymentMethods} from '../../../hooks/wallet/usePaymentMethods';
import {ScreenName} from '../../../routes/screenName';

export function DefaultMethodRow() {
  const navigation = useAppNavigation();
  const {defaultMethod} = usePaymentMethods();

  return (
    <ListRow
      icon={CreditCard}
      title={
        defaultMethod ? formatPaymentMethod(defaultMethod) : 'Payment method'
      }
      subtitle="Charged after the ride. Coupons and wallet credit apply first."
      onPress={() => navigation.navigate(ScreenName.PaymentMethods)}
    />
  );
}
