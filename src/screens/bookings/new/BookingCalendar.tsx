import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {Calendar, type CalendarProps} from 'react-native-calendars';
import {isChoosingEndDate} from '../../../../domain/booking/bookingForms';
import {addDays, getDayCount} from '../../../../domain/booking/bookingWindow';
import {MAX_BOOKING_DAY_COUNT} from '../../../../domain/limits';
import type {BookingPeriod} from '../../../../domain/schemas/booking';
import {useLocale} from '../../../components/useLocale';
import {
  colors,
  radii,
  sizes,
  spacing,
  typography,
} from '../../../constants/theme';
import {CalendarDay} from './CalendarDay';

const THEME: CalendarProps['theme'] = {
  calendarBackground: colors.transparent,
  monthTextColor: colors.text,
  textMonthFontFamily: typography.rowTitle.fontFamily,
  textMonthFontWeight: 'normal',
  textSectionTitleColor: colors.textSecondary,
  textDayHeaderFontFamily: typography.caption.fontFamily,
  textDayHeaderFontSize: typography.caption.fontSize,
  weekVerticalMargin: 1,
};

interface BookingCalendarProps {
  period: BookingPeriod;
  startDateRange: {minDate: string; maxDate: string};
  onSelectDate(date: string): void;
}

export function BookingCalendar({
  period,
  startDateRange,
  onSelectDate,
}: BookingCalendarProps) {
  const locale = useLocale();
  const {minDate} = startDateRange;
  const maxDate = isChoosingEndDate(period)
    ? addDays(startDateRange.maxDate, MAX_BOOKING_DAY_COUNT - 1)
    : startDateRange.maxDate;
  const [visibleMonth, setVisibleMonth] = useState(getMonth(minDate));

  return (
    <Calendar
      hideExtraDays
      firstDay={locale.firstWeekday}
      current={minDate}
      minDate={minDate}
      maxDate={maxDate}
      markedDates={getMarkedDates(period)}
      disableArrowLeft={visibleMonth <= getMonth(minDate)}
      disableArrowRight={visibleMonth >= getMonth(maxDate)}
      dayComponent={CalendarDay}
      renderArrow={renderArrow}
      theme={THEME}
      style={styles.calendar}
      onMonthChange={({dateString}) => setVisibleMonth(getMonth(dateString))}
      onDayPress={({dateString}) => onSelectDate(dateString)}
    />
  );
}

function getMonth(date: string): string {
  return date.slice(0, 'YYYY-MM'.length);
}

function getMarkedDates(period: BookingPeriod): CalendarProps['markedDates'] {
  if (period.startDate === '') {
    return {};
  }
  const dayCount = isChoosingEndDate(period) ? 1 : getDayCount(period);
  return Object.fromEntries(
    Array.from({length: dayCount}, (_, index) => [
      addDays(period.startDate, index),
      {
        selected: true,
        startingDay: index === 0,
        endingDay: index === dayCount - 1,
      },
    ]),
  );
}

function renderArrow(direction: 'left' | 'right') {
  const Icon = direction === 'left' ? ChevronLeft : ChevronRight;
  return <Icon color={colors.primary} size={sizes.iconLarge} />;
}

const styles = StyleSheet.create({
  calendar: {
    paddingBottom: spacing.sm,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
});
