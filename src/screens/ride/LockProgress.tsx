import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {CenteredMessage} from '../../components/feedback/CenteredMessage';
import {IconDisc} from '../../components/illustrations/IconDisc';
import type {IconComponent} from '../../components/types';
import {colors, radii, spacing} from '../../constants/theme';

interface LockProgressProps {
  icon: IconComponent;
  title: string;
  message: string;
  isPending?: boolean;
}

export function LockProgress({
  icon,
  title,
  message,
  isPending,
}: LockProgressProps) {
  return (
    <CenteredMessage
      artwork={
        <View style={styles.halo}>
          <IconDisc icon={icon} size={72} />
        </View>
      }
      title={title}
      titleVariant="title"
      message={message}>
      {isPending && <ActivityIndicator aria-hidden color={colors.primary} />}
    </CenteredMessage>
  );
}

const styles = StyleSheet.create({
  halo: {
    padding: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceSunken,
  },
});
