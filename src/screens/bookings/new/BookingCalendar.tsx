import {useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  Calendar,
  type CalendarProps,
  type DateData,
} from 'react-native-calendars';
import {
  isChoosingEndDate,
  selectPeriodDate,
} from '../../../../domain/booking/bookingForms';
import {addDays, getDayCount} from '../../../../domain/booking/bookingWindow';
import {MAX_BOOKING_DAY_COUNT} from '../../../../domain/limits';
import {formatMonth} from '../../../../domain/localization/format';
import type {BookingPeriod} from '../../../../domain/schemas/booking';
import {useAnnouncement} from '../../../components/feedback/useAnnouncement';
import {useLocale} from '../../../components/useLocale';
import {colors, radii, spacing} from '../../../constants/theme';
import {CalendarDay} from './CalendarDay';
import {CalendarHeader} from './CalendarHeader';

const THEME: CalendarProps['theme'] = {
  calendarBackground: colors.transparent,
  weekVerticalMargin: 1,
};

interface BookingCalendarProps {
  period: BookingPeriod;
  startDateRange: {minDate: string; maxDate: string};
  onChange(period: BookingPeriod): void;
}

export function BookingCalendar({
  period,
  startDateRange,
  onChange,
}: BookingCalendarProps) {
  const locale = useLocale();
  const {minDate} = startDateRange;
  const maxDate = isChoosingEndDate(period)
    ? addDays(startDateRange.maxDate, MAX_BOOKING_DAY_COUNT - 1)
    : startDateRange.maxDate;
  const [chosenMonth, setChosenMonth] = useState<string | null>(null);
  const month = chosenMonth ?? getMonth(minDate);
  useAnnouncement(chosenMonth && formatMonth(locale, chosenMonth));
  // A new `onDayPress` re-renders every day of the month.
  const handleDayPress = useCallback(
    ({dateString}: DateData) => onChange(selectPeriodDate(period, dateString)),
    [onChange, period],
  );

  // The library's header and its announcement of a month change read a global locale.
  // `customHeader` removes the header, and `key` replaces a month change with a remount.
  return (
    <View style={styles.calendar}>
      <CalendarHeader
        month={month}
        minMonth={getMonth(minDate)}
        maxMonth={getMonth(maxDate)}
        onChange={setChosenMonth}
      />
      <Calendar
        key={month}
        hideExtraDays
        firstDay={locale.firstWeekday}
        current={`${month}-01`}
        minDate={minDate}
        maxDate={maxDate}
        markedDates={getMarkedDates(period)}
        customHeader={EmptyHeader}
        dayComponent={CalendarDay}
        theme={THEME}
        onDayPress={handleDayPress}
      />
    </View>
  );
}

function EmptyHeader() {
  return null;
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

const styles = StyleSheet.create({
  calendar: {
    paddingBottom: spacing.sm,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
});
