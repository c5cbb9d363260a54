import {StyleSheet, View} from 'react-native';
import {CenteredMessage} from '../../components/feedback/CenteredMessage';
import {IconDisc} from '../../components/illustrations/IconDisc';
import type {IconComponent} from '../../components/types';
import {colors, radii, spacing} from '../../constants/theme';

interface LockProgressProps {
  icon: IconComponent;
  title: string;
  message: string;
}

export function LockProgress({icon, title, message}: LockProgressProps) {
  return (
    <CenteredMessage
      artwork={
        <View style={styles.halo}>
          <IconDisc icon={icon} size={72} />
        </View>
      }
      title={title}
      titleVariant="title"
      message={message}
    />
  );
}

const styles = StyleSheet.create({
  halo: {
    padding: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceSunken,
  },
});
