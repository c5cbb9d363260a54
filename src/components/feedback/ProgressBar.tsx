import {clamp} from 'es-toolkit';
import {StyleSheet, View} from 'react-native';
import {colors, radii} from '../../constants/theme';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** Clamped to the range 0 to 1. */
  progress: number;
}

export function ProgressBar({label, progress}: ProgressBarProps) {
  const percent = Math.round(clamp(progress, 0, 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View style={[styles.bar, {width: `${percent}%`}]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {borderRadius: radii.full, backgroundColor: colors.surfaceRaised},
  bar: {height: 8, borderRadius: radii.full, backgroundColor: colors.primary},
});
