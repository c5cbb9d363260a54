import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {StyleSheet, View} from 'react-native';
import {spacing} from '../../constants/theme';
import {IconButton} from '../controls/IconButton';
import {RowText} from '../layout/RowText';
import {Text} from '../layout/Text';
import {useLocale} from '../useLocale';

interface StepperProps {
  label: string;
  description?: string;
  value: number;
  min: number;
  max: number;
  onChange(value: number): void;
}

export function Stepper({
  label,
  description,
  value,
  min,
  max,
  onChange,
}: StepperProps) {
  const {t} = useLocale();
  return (
    <View style={styles.row}>
      <RowText title={label} description={description} />
      <IconButton
        icon={Minus}
        label={t('common.stepper.decrease', {label})}
        variant="filled"
        isRepeatable
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text
        aria-live="polite"
        variant="heading"
        align="center"
        maxFontSizeMultiplier={1.4}
        style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon={Plus}
        label={t('common.stepper.increase', {label})}
        variant="filled"
        isRepeatable
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  value: {minWidth: 36},
});
