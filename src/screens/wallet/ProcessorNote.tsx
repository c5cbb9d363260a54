import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components/layout/Text';
import {useLocale} from '../../components/useLocale';
import {colors, sizes, spacing} from '../../constants/theme';
import {useGetCardProcessorNameQuery} from '../../redux/api/paymentMethodsApi';

export function ProcessorNote() {
  const {t} = useLocale();
  const processorName = useGetCardProcessorNameQuery({}).data?.name;

  return (
    <View style={styles.note}>
      <ShieldCheck color={colors.textSecondary} size={sizes.icon} />
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {processorName
          ? t('wallet.paymentMethods.processorNote', {processorName})
          : t('wallet.paymentMethods.processorNoteWithoutName')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {flexDirection: 'row', gap: spacing.sm},
  text: {flex: 1},
});
