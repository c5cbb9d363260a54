import CreditCard from 'lucide-react-native/icons/credit-card';
import {useEffect, useState} from 'react';
import {ListRow} from '../../components/controls/ListRow';
import {Screen} from '../../components/layout/Screen';
import {Text} from '../../components/layout/Text';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useServices} from '../../hooks/useServices';
import {ScreenName} from '../../routes/screenName';
import type {PlatformPayProvider} from '../../services/payments';
import {PlatformPayRow} from './PlatformPayRow';
import {ProcessorNote} from './ProcessorNote';

export function AddPaymentMethodScreen() {
  const navigation = useAppNavigation();
  const {platformPay} = useServices();
  const [provider, setProvider] = useState<PlatformPayProvider | null>(null);
  useEffect(() => {
    platformPay.getAvailableProvider().then(setProvider);
  }, [platformPay]);

  return (
    <Screen title="Add a way to pay">
      <Text color="textSecondary">
        Nothing is charged now. The method you add becomes your default and
        works at every operator.
      </Text>
      <ListRow
        icon={CreditCard}
        title="Credit or debit card"
        subtitle="Enter it on a secure page."
        onPress={() => navigation.navigate(ScreenName.AddCard)}
      />
      {provider && <PlatformPayRow provider={provider} />}
      <ProcessorNote />
    </Screen>
  );
}
