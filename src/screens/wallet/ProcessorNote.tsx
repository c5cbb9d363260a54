import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/layout/Text';
import {colors, sizes, spacing} from '../../constants/theme';
import {useGetCardProcessorNameQuery} from '../../redux/api/paymentMethodsApi';

export function ProcessorNote() {
  const processorName =
    useGetCardProcessorNameQuery({}).data?.name ?? 'our card processor';

  return (
    <View style={styles.note}>
      <ShieldCheck color={colors.textSecondary} size={sizes.icon} />
      <Text variant="caption" color="textSecondary" style={styles.text}>
        Payments are processed by {processorName}. Anyspoke never sees your card
        number.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {flexDirection: 'row', gap: spacing.sm},
  text: {flex: 1},
});
