import {StyleSheet} from 'react-native';
import {formatPaymentMethod} from '../../../domain/billing/paymentMethod';
import {Button} from '../../components/controls/Button';
import {Card} from '../../components/layout/Card';
import {DetailRow} from '../../components/layout/DetailRow';
import {Text} from '../../components/layout/Text';
import {colors} from '../../constants/theme';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useMoneyFormat} from '../../hooks/useUser';
import {useOutstandingBalance} from '../../hooks/wallet/useOutstandingBalance';
import {usePaymentMethods} from '../../hooks/wallet/usePaymentMethods';
import {ScreenName} from '../../routes/screenName';

export function OutstandingBalanceCard() {
  const navigation = useAppNavigation();
  const balance = useOutstandingBalance();
  const {defaultMethod} = usePaymentMethods();
  const amount = useMoneyFormat()(balance.amountCents);

  return (
    <Card style={styles.card}>
      <DetailRow
        isEmphasized
        label="Unpaid balance"
        value={amount}
        valueColor="error"
      />
      <Text>{getExplanation(balance)}</Text>
      {defaultMethod && (
        <DetailRow
          label="Pay with"
          value={formatPaymentMethod(defaultMethod)}
        />
      )}
      {balance.hasPaymentMethod ? (
        <>
          <Button
            size="compact"
            label={`Pay ${amount}`}
            onPress={balance.payBalance}
          />
          <Button
            variant="link"
            label="Use another card"
            onPress={() => navigation.navigate(ScreenName.PaymentMethods)}
          />
        </>
      ) : (
        <Button
          size="compact"
          label="Add a card to pay"
          onPress={() => navigation.navigate(ScreenName.AddPaymentMethod)}
        />
      )}
    </Card>
  );
}

function getExplanation({
  declinedReceipt,
  isProcessing,
}: ReturnType<typeof useOutstandingBalance>): string {
  if (declinedReceipt) {
    const {paymentMethodLabel, declineReason} = declinedReceipt;
    return `${paymentMethodLabel ?? 'The payment'} was declined. ${declineReason} Pay to ride again.`;
  }
  return isProcessing
    ? 'We’re confirming your payment. You won’t be charged twice.'
    : 'Pay to ride again.';
}

const styles = StyleSheet.create({
  card: {borderWidth: 1.5, borderColor: colors.error},
});
