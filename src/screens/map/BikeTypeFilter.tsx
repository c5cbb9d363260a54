import {StyleSheet, View} from 'react-native';
import {formatBikeType} from '../../../domain/localization/format';
import {type BikeType, bikeTypeSchema} from '../../../domain/schemas/fleet';
import {Touchable} from '../../components/controls/Touchable';
import {Text} from '../../components/layout/Text';
import {useLocale} from '../../components/useLocale';
import {colors, radii, shadows, spacing} from '../../constants/theme';

const OPTIONS = [null, ...bikeTypeSchema.options];

interface BikeTypeFilterProps {
  /** Null selects every type. */
  value: BikeType | null;
  onChange(value: BikeType | null): void;
}

export function BikeTypeFilter({value, onChange}: BikeTypeFilterProps) {
  const locale = useLocale();
  const {t} = locale;
  return (
    <View
      role="radiogroup"
      aria-label={t('map.filter.bikeType')}
      style={styles.group}>
      {OPTIONS.map(option => {
        const label = option
          ? formatBikeType(locale, option)
          : t('map.filter.allTypes');
        const isSelected = option === value;
        return (
          <Touchable
            key={label}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onChange(option)}
            style={[styles.option, isSelected && styles.selected]}>
            <Text
              variant="captionStrong"
              color={isSelected ? 'onPrimary' : 'text'}
              maxFontSizeMultiplier={1.2}
              numberOfLines={1}>
              {t(`map.filter.shortLabel.${option ?? 'all'}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexShrink: 1,
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  option: {
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
  },
  selected: {backgroundColor: colors.panel},
});
