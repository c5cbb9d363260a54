import {ActivityIndicator, StyleSheet} from 'react-native';
import {colors, spacing} from '../../constants/theme';

export function Spinner() {
  return (
    <ActivityIndicator
      accessible
      role="progressbar"
      aria-label="Loading"
      size="large"
      color={colors.primary}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: {flexGrow: 1, padding: spacing.xl},
});
