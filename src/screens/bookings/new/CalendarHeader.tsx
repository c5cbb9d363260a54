import {range, upperFirst} from 'es-toolkit';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet, View} from 'react-native';
import {
  formatInstant,
  formatMonth,
} from '../../../../domain/localization/format';
import {moment} from '../../../../domain/moment';
import {IconButton} from '../../../components/controls/IconButton';
import {Text} from '../../../components/layout/Text';
import {useLocale} from '../../../components/useLocale';
import {spacing} from '../../../constants/theme';

const WEEKDAY_COUNT = 7;

/** Each month is "YYYY-MM". */
interface CalendarHeaderProps {
  month: string;
  minMonth: string;
  maxMonth: string;
  onChange(month: string): void;
}

export function CalendarHeader({
  month,
  minMonth,
  maxMonth,
  onChange,
}: CalendarHeaderProps) {
  const locale = useLocale();
  const {t, firstWeekday} = locale;
  const weekdayNames = range(firstWeekday, firstWeekday + WEEKDAY_COUNT).map(
    weekday =>
      formatInstant(
        locale,
        moment.utc(month).day(weekday).valueOf(),
        'shortWeekday',
        'UTC',
      ),
  );

  function addMonths(monthCount: number) {
    onChange(moment.utc(month).add(monthCount, 'months').format('YYYY-MM'));
  }

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <IconButton
          icon={ChevronLeft}
          label={t('booking.form.previousMonth')}
          color="primary"
          isRepeatable
          isDisabled={month <= minMonth}
          onPress={() => addMonths(-1)}
        />
        <Text
          role="heading"
          variant="rowTitle"
          align="center"
          maxFontSizeMultiplier={1.5}
          style={styles.cell}>
          {upperFirst(formatMonth(locale, month))}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t('booking.form.nextMonth')}
          color="primary"
          isRepeatable
          isDisabled={month >= maxMonth}
          onPress={() => addMonths(1)}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {weekdayNames.map(name => (
          <Text
            key={name}
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={1.3}
            style={styles.cell}>
            {name}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.xs, padding: spacing.xs},
  row: {flexDirection: 'row', alignItems: 'center'},
  cell: {flex: 1},
});
