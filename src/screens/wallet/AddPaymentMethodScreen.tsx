import CreditCard from 'lucide-react-native/icons/credit-card';
import {ListRow} from '../../components/controls/ListRow';
import {Banner} from '../../components/feedback/Banner';
import {Screen} from '../../components/layout/Screen';
import {Text} from '../../components/layout/Text';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {usePlatformPay} from '../../hooks/wallet/usePlatformPay';
import {ScreenName} from '../../routes/screenName';
import {PlatformPayRow} from './PlatformPayRow';
import {ProcessorNote} from './ProcessorNote';

export function AddPaymentMethodScreen() {
  const navigation = useAppNavigation();
  const {provider, isSaving, errorMessage, addProvider} = usePlatformPay();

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
      {provider && (
        <PlatformPayRow
          provider={provider}
          isSaving={isSaving}
          onPress={() => addProvider(provider)}
        />
      )}
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      <ProcessorNote />
    </Screen>
  );
}
