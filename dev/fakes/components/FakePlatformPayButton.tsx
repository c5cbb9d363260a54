import {Pressable, StyleSheet, Text} from 'react-native';
import {colors, radii, sizes} from '../../../src/constants/theme';
import type {PlatformPayButtonProps} from '../../../src/services/payments';

const PROVIDER_NAMES = {apple_pay: 'Apple Pay', google_pay: 'Google Pay'};

/** Has the size and colour of the native button, without the provider's logo. */
export function FakePlatformPayButton({
  provider,
  isDisabled,
  onPress,
}: PlatformPayButtonProps) {
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isDisabled && styles.disabled]}>
      <Text allowFontScaling={false} style={styles.label}>
        {PROVIDER_NAMES[provider]}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.panel,
  },
  disabled: {opacity: 0.6},
  label: {fontSize: 20, fontWeight: '600'},
});
