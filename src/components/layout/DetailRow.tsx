import {StyleSheet, View} from 'react-native';
import {type ColorName, spacing} from '../../constants/theme';
import {Text, useIsLargeText} from './Text';

interface DetailRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  /** Larger text, for a total. */
  isEmphasized?: boolean;
  /** Dark text, for a white background. */
  isOnPanel?: boolean;
}

export function DetailRow({
  label,
  value,
  valueColor,
  isEmphasized = false,
  isOnPanel = false,
}: DetailRowProps) {
  const isLargeText = useIsLargeText();
  const textColor = isOnPanel ? 'panelText' : 'text';
  const secondaryColor = isOnPanel ? 'panelTextSecondary' : 'textSecondary';

  return (
    <View accessible style={!isLargeText && styles.row}>
      <Text
        variant={isEmphasized ? 'rowTitle' : 'body'}
        color={isEmphasized ? textColor : secondaryColor}
        style={!isLargeText && styles.label}>
        {label}
      </Text>
      <Text
        variant={isEmphasized ? 'heading' : 'bodyStrong'}
        color={valueColor ?? textColor}
        align="right"
        style={!isLargeText && styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md},
  label: {flex: 1},
  value: {maxWidth: '65%'},
});
