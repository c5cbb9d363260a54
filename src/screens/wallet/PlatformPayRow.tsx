import {useState} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {PLATFORM_PAY_NAMES} from '../../../domain/billing/paymentMethod';
import {usePendingPress} from '../../components/controls/usePendingPress';
import {Banner} from '../../components/feedback/Banner';
import {Text} from '../../components/layout/Text';
import {useLocale} from '../../components/useLocale';
import {colors, spacing} from '../../constants/theme';
import {useServices} from '../../hooks/useServices';
import {useMoneyFormat, useUser} from '../../hooks/useUser';
import {useSavePaymentMethod} from '../../hooks/wallet/useSavePaymentMethod';
import {
  type PlatformPayProvider,
  SHEET_TOTAL_CENTS,
} from '../../services/payments';

export function PlatformPayRow({provider}: {provider: PlatformPayProvider}) {
  const locale = useLocale();
  const {t} = locale;
  const {platformPay, PlatformPayButton} = useServices();
  const {currency} = useUser();
  const formatCents = useMoneyFormat();
  const providerName = PLATFORM_PAY_NAMES[provider];
  const save = useSavePaymentMethod({screenCount: 1});
  const [sheetError, setSheetError] = useState<string>();
  const {isPending: isSheetOpen, handlePress} = usePendingPress(addProvider);
  const isPending = isSheetOpen || save.isSaving;
  const errorMessage = save.errorMessage ?? sheetError;

  async function addProvider() {
    save.reset();
    setSheetError(undefined);
    try {
      const token = await platformPay.requestPaymentToken(locale, currency);
      if (token !== null) {
        save.submit({kind: provider, token});
      }
    } catch {
      setSheetError(t('wallet.platformPay.failed', {providerName}));
    }
  }

  return (
    <View style={styles.row}>
      <PlatformPayButton
        provider={provider}
        isDisabled={isPending}
        onPress={handlePress}
      />
      <Text color="textSecondary" align="center">
        {t('wallet.platformPay.hint', {
          providerName,
          amount: formatCents(SHEET_TOTAL_CENTS),
        })}
      </Text>
      {isPending && (
        <ActivityIndicator
          aria-label={t('wallet.platformPay.pendingLabel')}
          color={colors.primary}
        />
      )}
      {errorMessage && <Banner tone="error" message={errorMessage} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {gap: spacing.sm},
});
