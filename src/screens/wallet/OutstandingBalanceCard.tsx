import {StyleSheet} from 'react-native';
import {formatPaymentMethod} from '../../../domain/billing/paymentMethod';
import type {Receipt} from '../../../domain/schemas/receipt';
import {Button} from '../../components/controls/Button';
import {Card} from '../../components/layout/Card';
import {DetailRow} from '../../components/layout/DetailRow';
import {Text} from '../../components/layout/Text';
import {colors} from '../../constants/theme';
import {useAppNavigation} from '../../hooks/useAppNavigation';
import {useMoneyFormat, useUser} from '../../hooks/useUser';
import {useOutstandingBalance} from '../../hooks/wallet/useOutstandingBalance';
import {usePaymentMethods} from '../../hooks/wallet/usePaymentMethods';
import {ScreenName} from '../../routes/screenName';

interface OutstandingBalanceCardProps {
  /** The card stays mounted while hidden, because the balance clears before the reply to Pay arrives. */
  isVisible: boolean;
}

export function OutstandingBalanceCard({
  isVisible,
}: OutstandingBalanceCardProps) {
  const {outstandingBalanceCents} = useUser();
  const formatCents = useMoneyFormat();
  const balance = useOutstandingBalance();
  const {pendingReceipt, isPaying, payBalance} = balance;

  if (!isVisible) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <DetailRow
        isEmphasized
        label="Unpaid balance"
        value={formatCents(outstandingBalanceCents)}
        valueColor="error"
      />
      {pendingReceipt ? (
        <>
          <Text>
            {`Your payment of ${formatCents(pendingReceipt.cardCents)} with ${pendingReceipt.paymentMethodLabel} is still open. It has to finish before you can use another card, so you won’t be charged twice.`}
          </Text>
          <Button
            size="compact"
            label="Finish this payment"
            isLoading={isPaying}
            onPress={payBalance}
          />
        </>
      ) : (
        <PayControls {...balance} />
      )}
    </Card>
  );
}

function PayControls({
  declinedReceipt,
  isPaying,
  payBalance,
}: ReturnType<typeof useOutstandingBalance>) {
  const navigation = useAppNavigation();
  const user = useUser();
  const {defaultMethod} = usePaymentMethods();
  const amount = useMoneyFormat()(user.outstandingBalanceCents);
  const canPay =
    user.defaultPaymentMethodId !== null ||
    user.walletBalanceCents >= user.outstandingBalanceCents;

  return (
    <>
      <Text>{formatDecline(declinedReceipt)}</Text>
      {user.walletBalanceCents > 0 && (
        <Text>Your wallet credit is used first.</Text>
      )}
      {defaultMethod && (
        <DetailRow
          label="Pay with"
          value={formatPaymentMethod(defaultMethod)}
        />
      )}
      {canPay ? (
        <>
          <Button
            size="compact"
            label={`Pay ${amount}`}
            isLoading={isPaying}
            onPress={payBalance}
          />
          <Button
            variant="link"
            label="Use another card"
            isDisabled={isPaying}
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
    </>
  );
}

function formatDecline(receipt: Receipt | undefined): string {
  if (!receipt) {
    return 'Pay to ride again.';
  }
  const {paymentMethodLabel, declineReason} = receipt;
  return paymentMethodLabel
    ? `${paymentMethodLabel} was declined. ${declineReason} Pay to ride again.`
    : `The payment was declined. ${declineReason} Pay to ride again.`;
}

const styles = StyleSheet.create({
  card: {borderWidth: 1.5, borderColor: colors.error},
});
