import {Button} from '../../components/controls/Button';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {ScreenName} from '../../routes/screenName';

export function AddPaymentMethodButton() {
  const navigation = useAppNavigation();
  return (
    <Button
      label="Add payment method"
      onPress={() => navigation.navigate(ScreenName.AddPaymentMethod)}
    />
  );
}
