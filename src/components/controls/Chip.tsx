import {StyleSheet} from 'react-native';
import {colors, radii, shadows, sizes, spacing} from '../../constants/theme';
import {Text} from '../layout/Text';
import type {IconComponent} from '../types';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  icon?: IconComponent;
  isSelected?: boolean;
  /** Adds a shadow for use over the map. */
  isFloating?: boolean;
  accessibilityLabel?: string;
  onPress(): void;
}

export function Chip({
  label,
  icon: Icon,
  isSelected = false,
  isFloating = false,
  accessibilityLabel = label,
  onPress,
}: ChipProps) {
  const color = isSelected ? 'onPrimary' : 'text';

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      isRepeatable
      onPress={onPress}
      style={[
        styles.chip,
        isSelected && styles.selected,
        isFloating && styles.floating,
      ]}>
      {Icon && <Icon color={colors[color]} size={sizes.iconSmall} />}
      <Text
        variant="bodyStrong"
        color={color}
        numberOfLines={1}
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: 280,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  selected: {borderColor: colors.primary, backgroundColor: colors.primary},
  floating: {boxShadow: shadows.floating},
  label: {flexShrink: 1},
});
