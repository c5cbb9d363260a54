import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {
  type ColorName,
  colors,
  opacities,
  radii,
  shadows,
  sizes,
  spacing,
} from '../../constants/theme';
import {Text} from '../layout/Text';
import type {IconComponent} from '../types';
import {Touchable} from './Touchable';
import {usePendingPress} from './usePendingPress';

const MAX_BADGE_COUNT = 9;

interface IconButtonProps {
  icon: IconComponent;
  /** The accessible name. It must also describe the badge, which is only visual. */
  label: string;
  variant?: 'plain' | 'filled' | 'floating' | 'primary';
  color?: ColorName;
  badge?: number | 'dot';
  isDisabled?: boolean;
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress(): unknown;
}

export function IconButton({
  icon: Icon,
  label,
  variant = 'plain',
  color = variant === 'floating' || variant === 'primary'
    ? 'panelText'
    : 'text',
  badge = 0,
  isDisabled = false,
  isRepeatable,
  style,
  onPress,
}: IconButtonProps) {
  const {isPending, handlePress} = usePendingPress(onPress);

  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={handlePress}
      style={[
        styles.button,
        styles[variant],
        (isDisabled || isPending) && styles.disabled,
        style,
      ]}>
      <Icon color={colors[color]} size={sizes.iconLarge} />
      {badge === 'dot' && <View style={[styles.badge, styles.dot]} />}
      {badge !== 'dot' && badge > 0 && (
        <View style={[styles.badge, styles.count]}>
          <Text
            variant="captionStrong"
            color="onPrimary"
            align="center"
            maxFontSizeMultiplier={1.2}>
            {badge > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badge}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  plain: {backgroundColor: colors.transparent},
  filled: {backgroundColor: colors.surfaceRaised},
  primary: {backgroundColor: colors.primary},
  floating: {
    width: 48,
    height: 48,
    backgroundColor: colors.panel,
    boxShadow: shadows.floating,
  },
  disabled: {opacity: opacities.disabled},
  badge: {
    position: 'absolute',
    borderRadius: radii.full,
    backgroundColor: colors.error,
  },
  dot: {top: 2, right: 2, width: 12, height: 12},
  count: {
    top: -3,
    right: -3,
    minWidth: 20,
    paddingVertical: 1,
    paddingHorizontal: spacing.xs,
  },
});
