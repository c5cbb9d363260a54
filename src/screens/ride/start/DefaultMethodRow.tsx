import CreditCard from 'lucide-react-native/icons/credit-card';
import {formatPaymentMethod} from '../../../../domain/billing/paymentMethod';
import {ListRow} from '../../../components/controls/ListRow';
import {useLocale} from '../../../components/useLocale';
import {useAppNavigation} from '../../../hooks/useAppNavigation';
import {usePaymentMethods} from '../../../hooks/wallet/usePaymentMethods';
import {ScreenName} from '../../../routes/screenName';

export function DefaultMethodRow() {
  const {t} = useLocale();
  const navigation = useAppNavigation();
  const {defaultMethod} = usePaymentMethods();

  return (
    <ListRow
      icon={CreditCard}
      title={
        defaultMethod
          ? formatPaymentMethod(defaultMethod)
          : t('ride.start.paymentMethod')
      }
      subtitle={t('ride.start.paymentHint')}
      onPress={() => navigation.navigate(ScreenName.PaymentMethods)}
    />
  );
}
