import {Fragment, useMemo} from 'react';
import {getHalfDayStartTimes} from '../../../../domain/booking/bookingWindow';
import {formatClockTime} from '../../../../domain/localization/format';
import type {Fleet} from '../../../../domain/schemas/fleet';
import {Chip} from '../../../components/controls/Chip';
import {Banner} from '../../../components/feedback/Banner';
import {SectionTitle} from '../../../components/layout/SectionTitle';
import {Text} from '../../../components/layout/Text';
import {useLocale} from '../../../components/useLocale';
import {ChipRow} from './ChipRow';

const DAY_PARTS = [
  {dayPart: 'earlyMorning', from: '00:00', until: '08:00'},
  {dayPart: 'morning', from: '08:00', until: '12:00'},
  {dayPart: 'afternoon', from: '12:00', until: '17:00'},
  {dayPart: 'evening', from: '17:00', until: '24:00'},
] as const;

interface StartTimePickerProps {
  fleet: Fleet;
  date: string;
  nowMs: number;
  value: string;
  onChange(startTime: string): void;
}

export function StartTimePicker({
  fleet,
  date,
  nowMs,
  value,
  onChange,
}: StartTimePickerProps) {
  const locale = useLocale();
  const {t} = locale;
  const startTimes = useMemo(
    () => getHalfDayStartTimes(date, fleet, nowMs),
    [date, fleet, nowMs],
  );
  const groups = DAY_PARTS.map(({dayPart, from, until}) => ({
    dayPart,
    times: startTimes.filter(time => from <= time && time < until),
  })).filter(({times}) => times.length > 0);

  return (
    <>
      <SectionTitle title={t('booking.form.startTimeTitle')} />
      {groups.length === 0 && (
        <Banner tone="warning" message={t('booking.form.noStartTime')} />
      )}
      {groups.map(({dayPart, times}) => (
        <Fragment key={dayPart}>
          <Text variant="caption" color="textSecondary">
            {t(`booking.form.dayPart.${dayPart}`)}
          </Text>
          <ChipRow>
            {times.map(time => (
              <Chip
                key={time}
                label={formatClockTime(locale, time)}
                isSelected={time === value}
                onPress={() => onChange(time)}
              />
            ))}
          </ChipRow>
        </Fragment>
      ))}
    </>
  );
}
