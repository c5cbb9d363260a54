import {StyleSheet} from 'react-native';
import {formatDeclineReason} from '../../../domain/billing/declineReason';
import {formatPaymentMethod} from '../../../domain/billing/paymentMethod';
import type {Locale} from '../../../domain/localization/locale';
import type {Receipt} from '../../../domain/schemas/receipt';
import {Button} from '../../components/controls/Button';
import {Card} from '../../components/layout/Card';
import {DetailRow} from '../../components/layout/DetailRow';
import {Text} from '../../components/layout/Text';
import {useLocale} from '../../components/useLocale';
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
  const {t} = useLocale();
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
        label={t('wallet.outstandingBalance.label')}
        value={formatCents(outstandingBalanceCents)}
        valueColor="error"
      />
      {pendingReceipt ? (
        <>
          <Text>
            {t('wallet.outstandingBalance.pendingPayment', {
              amount: formatCents(pendingReceipt.cardCents),
              paymentMethod:
                pendingReceipt.paymentMethodLabel ?? t('billing.row.card'),
            })}
          </Text>
          <Button
            size="compact"
            label={t('wallet.outstandingBalance.finishPayment')}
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
  const locale = useLocale();
  const {t} = locale;
  const navigation = useAppNavigation();
  const user = useUser();
  const {defaultMethod} = usePaymentMethods();
  const amount = useMoneyFormat()(user.outstandingBalanceCents);
  const canPay =
    user.defaultPaymentMethodId !== null ||
    user.walletBalanceCents >= user.outstandingBalanceCents;

  return (
    <>
      <Text>{formatDecline(locale, declinedReceipt)}</Text>
      {user.walletBalanceCents > 0 && (
        <Text>{t('wallet.outstandingBalance.creditHint')}</Text>
      )}
      {defaultMethod && (
        <DetailRow
          label={t('wallet.outstandingBalance.methodLabel')}
          value={formatPaymentMethod(defaultMethod)}
        />
      )}
      {canPay ? (
        <>
          <Button
            size="compact"
            label={t('wallet.outstandingBalance.pay', {amount})}
            isLoading={isPaying}
            onPress={payBalance}
          />
          <Button
            variant="link"
            label={t('wallet.outstandingBalance.changeCard')}
            isDisabled={isPaying}
            onPress={() => navigation.navigate(ScreenName.PaymentMethods)}
          />
        </>
      ) : (
        <Button
          size="compact"
          label={t('wallet.outstandingBalance.addCard')}
          onPress={() => navigation.navigate(ScreenName.AddPaymentMethod)}
        />
      )}
    </>
  );
}

function formatDecline(locale: Locale, receipt: Receipt | undefined): string {
  const {t} = locale;
  if (!receipt) {
    return t('wallet.outstandingBalance.instruction');
  }
  const {paymentMethodLabel} = receipt;
  const declineReason = formatDeclineReason(locale, receipt.declineReason);
  return paymentMethodLabel
    ? t('wallet.outstandingBalance.methodDeclined', {
        paymentMethod: paymentMethodLabel,
        declineReason,
      })
    : t('wallet.outstandingBalance.paymentDeclined', {declineReason});
}

const styles = StyleSheet.create({
  card: {borderWidth: 1.5, borderColor: colors.error},
});
