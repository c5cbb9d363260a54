import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {colors, radii, shadows, sizes, spacing} from '../../constants/theme';
import {Text} from '../layout/Text';
import {type Tone, TONE_ICONS} from '../types';

interface ToastMessageProps {
  tone: Tone;
  message: string;
  /** A dismissed toast stays mounted off screen, where a screen reader would still reach it. */
  isVisible: boolean;
}

export function ToastMessage({tone, message, isVisible}: ToastMessageProps) {
  const insets = useSafeAreaInsets();
  const Icon = TONE_ICONS[tone];

  return (
    <View
      aria-hidden={!isVisible}
      style={[styles.container, {paddingTop: insets.top}]}>
      <View accessible role="status" style={styles.toast}>
        <View style={[styles.bar, {backgroundColor: colors[tone]}]} />
        <Icon color={colors.panelText} size={sizes.icon} />
        <Text variant="bodyStrong" color="panelText" style={styles.message}>
          {message}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The toast covers the header, whose buttons must stay pressable.
  container: {
    width: '100%',
    paddingHorizontal: spacing.md,
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.sm,
    backgroundColor: colors.panel,
    boxShadow: shadows.floating,
  },
  bar: {alignSelf: 'stretch', width: 8},
  message: {flex: 1, paddingVertical: spacing.md, paddingRight: spacing.md},
});
