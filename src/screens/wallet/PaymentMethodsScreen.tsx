import {AsyncContent} from '../../components/feedback/AsyncContent';
import {EmptyState} from '../../components/feedback/EmptyState';
import {Screen} from '../../components/layout/Screen';
import {Text} from '../../components/layout/Text';
import {useDefaultMethodChoice} from '../../hooks/wallet/useDefaultMethodChoice';
import {usePaymentMethodRemoval} from '../../hooks/wallet/usePaymentMethodRemoval';
import {usePaymentMethods} from '../../hooks/wallet/usePaymentMethods';
import {AddPaymentMethodButton} from './AddPaymentMethodButton';
import {PaymentMethodRow} from './PaymentMethodRow';
import {ProcessorNote} from './ProcessorNote';
import {RemovePaymentMethodDialog} from './RemovePaymentMethodDialog';

export function PaymentMethodsScreen() {
  const {value: methods = [], status, retry} = usePaymentMethods();
  const {defaultMethodId, chooseDefaultMethod} = useDefaultMethodChoice();
  const removal = usePaymentMethodRemoval(methods.length);
  const hasMethods = methods.length > 0;

  return (
    <Screen title="Payment methods" footer={<AddPaymentMethodButton />}>
      <AsyncContent status={status} hasContent={hasMethods} onRetry={retry}>
        {hasMethods ? (
          <Text color="textSecondary">
            Your default pays for rides and bookings at every operator.
          </Text>
        ) : (
          <EmptyState
            illustration="wallet"
            title="No payment method yet"
            message="Add one to start riding."
          />
        )}
        {methods.map(method => (
          <PaymentMethodRow
            key={method.id}
            method={method}
            isDefault={method.id === defaultMethodId}
            onChoose={() => chooseDefaultMethod(method.id)}
            onRemove={() => removal.requestRemoval(method)}
          />
        ))}
      </AsyncContent>
      <ProcessorNote />
      <RemovePaymentMethodDialog removal={removal} />
    </Screen>
  );
}
