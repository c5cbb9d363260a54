import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../../constants/theme';
import {useLocale} from '../useLocale';

interface PageDotsProps {
  count: number;
  activeIndex: number;
}

export function PageDots({count, activeIndex}: PageDotsProps) {
  const {t} = useLocale();
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.pagePosition', {
        page: activeIndex + 1,
        pageCount: count,
      })}
      style={styles.row}>
      {Array.from({length: count}, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index === activeIndex && styles.active]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', justifyContent: 'center', gap: spacing.xs},
  dot: {
    width: 8,
    height: 8,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  active: {width: 24, backgroundColor: colors.primary},
});
