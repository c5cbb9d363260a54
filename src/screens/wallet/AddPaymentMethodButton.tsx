import {Button} from '../../components/controls/Button';
import {useLocale} from '../../components/useLocale';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {ScreenName} from '../../routes/screenName';

export function AddPaymentMethodButton() {
  const {t} = useLocale();
  const navigation = useAppNavigation();
  return (
    <Button
      label={t('wallet.paymentMethods.add')}
      onPress={() => navigation.navigate(ScreenName.AddPaymentMethod)}
    />
  );
}
