import {ActivityIndicator, StyleSheet} from 'react-native';
import {colors, spacing} from '../../constants/theme';
import {useLocale} from '../useLocale';

export function Spinner() {
  const {t} = useLocale();
  return (
    <ActivityIndicator
      accessible
      role="progressbar"
      aria-label={t('common.load.loading')}
      size="large"
      color={colors.primary}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: {flexGrow: 1, padding: spacing.xl},
});
