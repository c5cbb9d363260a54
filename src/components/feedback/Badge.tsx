import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../../constants/theme';
import {Text} from '../layout/Text';
import type {IconComponent, Tone} from '../types';

export interface BadgeProps {
  label: string;
  tone?: Tone | 'neutral' | 'primary';
  icon?: IconComponent;
}

export function Badge({label, tone = 'neutral', icon: Icon}: BadgeProps) {
  const fill = tone === 'neutral' ? 'surfaceRaised' : tone;
  const color = tone === 'neutral' ? 'text' : 'onPrimary';

  return (
    <View style={styles.container}>
      <View style={[styles.badge, {backgroundColor: colors[fill]}]}>
        {Icon && <Icon color={colors[color]} size={13} />}
        <Text variant="captionStrong" color={color} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the badge at its content width in a column without overriding a row's alignment.
  container: {flexDirection: 'row', alignItems: 'center'},
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.md,
  },
  label: {flexShrink: 1},
});
