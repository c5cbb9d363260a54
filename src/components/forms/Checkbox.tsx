import {StyleSheet} from 'react-native';
import {spacing} from '../../constants/theme';
import {SelectionMark} from '../controls/SelectionMark';
import {Touchable} from '../controls/Touchable';
import {Text} from '../layout/Text';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function Checkbox({label, isChecked, onChange}: CheckboxProps) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}>
      <SelectionMark shape="checkbox" isSelected={isChecked} />
      <Text style={styles.label}>{label}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  label: {flex: 1},
});
