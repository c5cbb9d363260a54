import type {ComponentProps} from 'react';
import {StyleSheet} from 'react-native';
import type {CalendarProps} from 'react-native-calendars';
import {formatInstant} from '../../../../domain/localization/format';
import {Touchable} from '../../../components/controls/Touchable';
import {Text} from '../../../components/layout/Text';
import {useLocale} from '../../../components/useLocale';
import {colors, opacities, radii} from '../../../constants/theme';

type CalendarDayProps = ComponentProps<
  NonNullable<CalendarProps['dayComponent']>
>;

/** Replaces the library's day, whose 32-point target is below the minimum touch target. */
export function CalendarDay({date, state, marking, onPress}: CalendarDayProps) {
  const locale = useLocale();
  const isDisabled = state === 'disabled';
  const isSelected = marking?.selected ?? false;

  return (
    <Touchable
      aria-label={date && formatInstant(locale, date.timestamp, 'day', 'UTC')}
      aria-selected={isSelected}
      isRepeatable
      disabled={isDisabled}
      onPress={() => onPress?.(date)}
      style={[
        styles.day,
        isDisabled && styles.disabled,
        isSelected && styles.selected,
        marking?.startingDay && styles.firstDay,
        marking?.endingDay && styles.lastDay,
      ]}>
      <Text
        variant="bodyStrong"
        color={isSelected ? 'onPrimary' : 'text'}
        maxFontSizeMultiplier={1.5}>
        {date?.day}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 0,
  },
  disabled: {opacity: opacities.disabled},
  selected: {backgroundColor: colors.primary},
  firstDay: {borderTopLeftRadius: radii.md, borderBottomLeftRadius: radii.md},
  lastDay: {borderTopRightRadius: radii.md, borderBottomRightRadius: radii.md},
});
