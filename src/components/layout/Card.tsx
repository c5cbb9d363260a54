import type {ReactNode} from 'react';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {colors, radii, spacing} from '../../constants/theme';
import {Touchable} from '../controls/Touchable';

interface CardProps {
  /** Name of a pressable card; defaults to its text. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
  onPress?(): void;
}

export function Card({
  accessibilityLabel,
  style,
  children,
  onPress,
}: CardProps) {
  if (!onPress) {
    return <View style={[styles.card, style]}>{children}</View>;
  }
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.card, style]}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
});
