import CreditCard from 'lucide-react-native/icons/credit-card';
import {formatPaymentMethod} from '../../../domain/billing/paymentMethod';
import {ListRow} from '../../components/controls/ListRow';
import {useLocale} from '../../components/useLocale';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useUser} from '../../hooks/useUser';
import {usePaymentMethods} from '../../hooks/wallet/usePaymentMethods';
import {ScreenName} from '../../routes/screenName';
import {AddPaymentMethodButton} from './AddPaymentMethodButton';

export function PaymentMethodsLink() {
  const {t} = useLocale();
  const navigation = useAppNavigation();
  const {defaultPaymentMethodId} = useUser();
  const {defaultMethod} = usePaymentMethods();

  if (defaultPaymentMethodId === null) {
    return <AddPaymentMethodButton />;
  }
  return (
    <ListRow
      icon={CreditCard}
      title={t('wallet.paymentMethods.link')}
      subtitle={defaultMethod && formatPaymentMethod(defaultMethod)}
      onPress={() => navigation.navigate(ScreenName.PaymentMethods)}
    />
  );
}
