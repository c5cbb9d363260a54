import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from '../../constants/theme';
import {IconDisc} from '../illustrations/IconDisc';
import {RowText} from '../layout/RowText';
import type {IconComponent} from '../types';
import {SelectionMark} from './SelectionMark';
import {Touchable} from './Touchable';

interface OptionCardProps {
  icon?: IconComponent;
  title: string;
  description?: string;
  isSelected: boolean;
  onPress(): void;
}

export function OptionCard({
  icon,
  title,
  description,
  isSelected,
  onPress,
}: OptionCardProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}>
      {icon && <IconDisc icon={icon} />}
      <RowText title={title} description={description} />
      <SelectionMark shape="radio" isSelected={isSelected} />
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
});
