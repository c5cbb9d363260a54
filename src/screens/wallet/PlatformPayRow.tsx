import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {PAYMENT_METHOD_KIND_LABELS} from '../../../domain/billing/paymentMethod';
import {usePendingPress} from '../../components/controls/usePendingPress';
import {Text} from '../../components/layout/Text';
import {colors, spacing} from '../../constants/theme';
import {useServices} from '../../hooks/useServices';
import {useMoneyFormat} from '../../hooks/useUser';
import {
  type PlatformPayProvider,
  SHEET_TOTAL_CENTS,
} from '../../services/payments';

interface PlatformPayRowProps {
  provider: PlatformPayProvider;
  isSaving: boolean;
  onPress(): Promise<void>;
}

export function PlatformPayRow({
  provider,
  isSaving,
  onPress,
}: PlatformPayRowProps) {
  const {PlatformPayButton} = useServices();
  const formatCents = useMoneyFormat();
  const {isPending: isSheetOpen, handlePress} = usePendingPress(onPress);
  const isPending = isSheetOpen || isSaving;

  return (
    <View style={styles.row}>
      <PlatformPayButton
        provider={provider}
        isDisabled={isPending}
        onPress={handlePress}
      />
      <Text color="textSecondary" align="center">
        {`${PAYMENT_METHOD_KIND_LABELS[provider]} shows ${formatCents(SHEET_TOTAL_CENTS)} to check your card. You aren’t charged.`}
      </Text>
      {isPending && (
        <ActivityIndicator aria-label="Adding" color={colors.primary} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {gap: spacing.sm},
});
