import {StyleSheet, Switch, View} from 'react-native';
import {colors, spacing} from '../../constants/theme';
import {Touchable} from '../controls/Touchable';
import {RowText} from '../layout/RowText';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the control, because the platform switch is smaller than the minimum touch target. */
export function SwitchRow({
  label,
  description,
  value,
  onChange,
}: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      onPress={() => onChange(!value)}
      style={styles.row}>
      <RowText title={label} description={description} />
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          thumbColor={colors.panel}
          trackColor={{false: colors.border, true: colors.primary}}
          ios_backgroundColor={colors.border}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  indicator: {pointerEvents: 'none'},
});
