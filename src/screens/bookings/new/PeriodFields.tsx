import {useController} from 'react-hook-form';
import {changePeriodKind} from '../../../../domain/booking/bookingForms';
import {
  getStartDateRange,
  HALF_DAY_HOURS,
} from '../../../../domain/booking/bookingWindow';
import type {Fleet} from '../../../../domain/schemas/fleet';
import type {BookingPrices} from '../../../../domain/schemas/pricing';
import {OptionCard} from '../../../components/controls/OptionCard';
import {SectionTitle} from '../../../components/layout/SectionTitle';
import {useLocale} from '../../../components/useLocale';
import type {BookingFormControl} from '../../../hooks/bookings/useNewBooking';
import {useMoneyFormat} from '../../../hooks/useUser';
import {BookingCalendar} from './BookingCalendar';
import {StartTimePicker} from './StartTimePicker';

const KINDS = ['half_day', 'full_day', 'multi_day'] as const;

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
  const {t} = useLocale();
  const formatCents = useMoneyFormat();
  const {value: period, onChange} = useController({
    control,
    name: 'period',
  }).field;
  const descriptions = {
    half_day: t('booking.form.halfDayPrice', {
      price: formatCents(pricing.halfDayCents),
      hourCount: HALF_DAY_HOURS,
    }),
    full_day: t('booking.form.fullDayPrice', {
      price: formatCents(pricing.fullDayCents),
    }),
    multi_day: t('booking.form.multiDayPrice', {
      firstDayPrice: formatCents(pricing.fullDayCents),
      extraDayPrice: formatCents(pricing.perExtraDayCents),
    }),
  };

  return (
    <>
      <SectionTitle title={t('booking.form.periodTitle')} />
      {KINDS.map(kind => (
        <OptionCard
          key={kind}
          title={t(`booking.form.kind.${kind}`)}
          description={descriptions[kind]}
          isSelected={kind === period.kind}
          onPress={() => onChange(changePeriodKind(period, kind))}
        />
      ))}
      <BookingCalendar
        period={period}
        startDateRange={getStartDateRange(fleet.timezone, nowMs)}
        onChange={onChange}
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
