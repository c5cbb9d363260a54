import {useController} from 'react-hook-form';
import {
  changePeriodKind,
  selectPeriodDate,
} from '../../../../domain/booking/bookingForms';
import {
  getStartDateRange,
  HALF_DAY_HOURS,
} from '../../../../domain/booking/bookingWindow';
import type {BookingPrices, Fleet} from '../../../../domain/schemas/fleet';
import {OptionCard} from '../../../components/controls/OptionCard';
import {SectionTitle} from '../../../components/layout/SectionTitle';
import type {BookingFormControl} from '../../../hooks/bookings/useNewBooking';
import {useMoneyFormat} from '../../../hooks/useUser';
import {BookingCalendar} from './BookingCalendar';
import {StartTimePicker} from './StartTimePicker';

const KINDS = [
  {kind: 'half_day', title: 'Half day'},
  {kind: 'full_day', title: 'Full day'},
  {kind: 'multi_day', title: 'Multi-day'},
] as const;

interface PeriodFieldsProps {
  control: BookingFormControl;
  fleet: Fleet;
  pricing: BookingPrices;
  nowMs: number;
}

export function PeriodFields({
  control,
  fleet,
  pricing,
  nowMs,
}: PeriodFieldsProps) {
  const formatCents = useMoneyFormat();
  const {value: period, onChange} = useController({
    control,
    name: 'period',
  }).field;
  const descriptions = {
    half_day: `${formatCents(pricing.halfDayCents)} a bike for ${HALF_DAY_HOURS} hours`,
    full_day: `${formatCents(pricing.fullDayCents)} a bike until midnight`,
    multi_day: `${formatCents(pricing.fullDayCents)} a bike, then ${formatCents(pricing.perExtraDayCents)} a day`,
  };

  return (
    <>
      <SectionTitle title="When" />
      {KINDS.map(({kind, title}) => (
        <OptionCard
          key={kind}
          title={title}
          description={descriptions[kind]}
          isSelected={kind === period.kind}
          onPress={() => onChange(changePeriodKind(period, kind))}
        />
      ))}
      <BookingCalendar
        period={period}
        startDateRange={getStartDateRange(fleet.timezone, nowMs)}
        onSelectDate={date => onChange(selectPeriodDate(period, date))}
      />
      {period.kind === 'half_day' && period.startDate !== '' && (
        <StartTimePicker
          fleet={fleet}
          date={period.startDate}
          nowMs={nowMs}
          value={period.startTime}
          onChange={startTime => onChange({...period, startTime})}
        />
      )}
    </>
  );
}
