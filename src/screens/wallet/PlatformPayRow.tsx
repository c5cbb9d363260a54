import SmartphoneNfc from 'lucide-react-native/icons/smartphone-nfc';
import {ActivityIndicator} from 'react-native';
import {PAYMENT_METHOD_KIND_LABELS} from '../../../domain/billing/paymentMethod';
import {ListRow} from '../../components/controls/ListRow';
import {usePendingPress} from '../../components/controls/usePendingPress';
import {colors} from '../../constants/theme';
import {useMoneyFormat} from '../../hooks/useUser';
import {
  type PlatformPayProvider,
  SHEET_TOTAL_CENTS,
} from '../../services/payments';

interface PlatformPayRowProps {
  provider: PlatformPayProvider;
  onPress(): Promise<void>;
}

export function PlatformPayRow({provider, onPress}: PlatformPayRowProps) {
  const formatCents = useMoneyFormat();
  const {isPending, handlePress} = usePendingPress(onPress);

  return (
    <ListRow
      icon={SmartphoneNfc}
      title={PAYMENT_METHOD_KIND_LABELS[provider]}
      subtitle={`It shows ${formatCents(SHEET_TOTAL_CENTS)} to check your card. You aren’t charged.`}
      trailing={
        isPending && (
          <ActivityIndicator aria-label="Adding" color={colors.primary} />
        )
      }
      onPress={handlePress}
    />
  );
}
