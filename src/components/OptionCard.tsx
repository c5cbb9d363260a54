import {StyleSheet} from 'react-native';
import {colors, opacities, radii, spacing} from '../constants/theme';
import {IconDisc} from './IconDisc';
import {RowText} from './RowText';
import {SelectionMark} from './SelectionMark';
import {Touchable} from './Touchable';
import type {IconComponent} from './types';

interface OptionCardProps {
  role?: 'radio' | 'checkbox';
  icon?: IconComponent;
  title: string;
  description?: string;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

export function OptionCard({
  role = 'radio',
  icon,
  title,
  description,
  isSelected,
  isDisabled = false,
  onPress,
}: OptionCardProps) {
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[
        styles.card,
        isSelected && styles.selected,
        isDisabled && styles.disabled,
      ]}>
      {icon && <IconDisc icon={icon} />}
      <RowText title={title} description={description} />
      <SelectionMark shape={role} isSelected={isSelected} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1.5,
    borderColor: colors.surface,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  selected: {borderColor: colors.primary},
  disabled: {opacity: opacities.disabled},
});
