import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import {
  type ColorName,
  colors,
  opacities,
  radii,
  sizes,
  spacing,
} from '../../constants/theme';
import {Text} from '../layout/Text';
import type {IconComponent} from '../types';
import {Touchable} from './Touchable';
import {usePendingPress} from './usePendingPress';

interface ButtonPalette {
  fill: ColorName;
  border: ColorName;
  label: ColorName;
}

const PALETTES = {
  primary: {fill: 'primary', border: 'primary', label: 'onPrimary'},
  secondary: {fill: 'transparent', border: 'border', label: 'text'},
  destructive: {fill: 'transparent', border: 'error', label: 'error'},
  link: {fill: 'transparent', border: 'transparent', label: 'primary'},
  quiet: {fill: 'transparent', border: 'transparent', label: 'textSecondary'},
  panelSecondary: {
    fill: 'panelMuted',
    border: 'panelMuted',
    label: 'panelText',
  },
  panelDestructive: {fill: 'panelError', border: 'panelError', label: 'text'},
} satisfies Record<string, ButtonPalette>;

const BORDERLESS_VARIANTS = ['link', 'quiet'];

// Translucent yellow on navy renders as olive, so a disabled primary button is grey.
const DISABLED_PRIMARY_PALETTE: ButtonPalette = {
  fill: 'surfaceRaised',
  border: 'surfaceRaised',
  label: 'textSecondary',
};

/** A button that another component renders, such as the action of an empty state. */
export interface ButtonAction {
  label: string;
  /** While a returned promise is pending, the button shows a spinner and ignores presses. */
  onPress(): unknown;
}

export interface ButtonProps extends ButtonAction {
  /** The `panel` variants are for white backgrounds. */
  variant?: keyof typeof PALETTES;
  size?: 'regular' | 'compact';
  icon?: IconComponent;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  variant = 'primary',
  size = BORDERLESS_VARIANTS.includes(variant) ? 'compact' : 'regular',
  icon: Icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
  onPress,
}: ButtonProps) {
  const {isPending, handlePress} = usePendingPress(onPress);
  const isBusy = isLoading || isPending;
  const palette =
    isDisabled && variant === 'primary'
      ? DISABLED_PRIMARY_PALETTE
      : PALETTES[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={handlePress}
      style={[
        styles.button,
        styles[size],
        {
          backgroundColor: colors[palette.fill],
          borderColor: colors[palette.border],
        },
        BORDERLESS_VARIANTS.includes(variant) && styles.link,
        isDisabled && variant !== 'primary' && styles.disabled,
        style,
      ]}>
      {isBusy && (
        <ActivityIndicator aria-hidden color={colors[palette.label]} />
      )}
      {!isBusy && Icon && (
        <Icon color={colors[palette.label]} size={sizes.icon} />
      )}
      <Text
        variant={size === 'regular' ? 'heading' : 'bodyStrong'}
        color={palette.label}
        align="center"
        maxFontSizeMultiplier={1.5}
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1.5,
  },
  regular: {minHeight: sizes.control, borderRadius: radii.md},
  compact: {borderRadius: radii.sm},
  link: {paddingHorizontal: 0, borderWidth: 0},
  disabled: {opacity: opacities.disabled},
  label: {flexShrink: 1},
});
