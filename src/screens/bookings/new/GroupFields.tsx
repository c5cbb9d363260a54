import {useController} from 'react-hook-form';
import {MAX_BOOKING_QUANTITY} from '../../../../domain/limits';
import type {Locale} from '../../../../domain/localization/locale';
import {Stepper} from '../../../components/forms/Stepper';
import {Card} from '../../../components/layout/Card';
import {SectionTitle} from '../../../components/layout/SectionTitle';
import {useLocale} from '../../../components/useLocale';
import type {BookingFormControl} from '../../../hooks/bookings/useNewBooking';
import {RiderEmailsField} from '../RiderEmailsField';

interface GroupFieldsProps {
  control: BookingFormControl;
  remainingCount: number | undefined;
  hasRiders: boolean;
}

export function GroupFields({
  control,
  remainingCount,
  hasRiders,
}: GroupFieldsProps) {
  const locale = useLocale();
  const {t} = locale;
  const {field} = useController({control, name: 'quantity'});

  return (
    <>
      <SectionTitle title={t('booking.form.groupTitle')} />
      <Card>
        <Stepper
          label={t('booking.summary.bikes')}
          description={formatRemainingCount(locale, remainingCount)}
          value={field.value}
          min={1}
          max={MAX_BOOKING_QUANTITY}
          onChange={field.onChange}
        />
      </Card>
      {hasRiders && <RiderEmailsField control={control} name="riderEmails" />}
    </>
  );
}

function formatRemainingCount(
  {t}: Locale,
  remainingCount: number | undefined,
): string {
  if (remainingCount === undefined) {
    return t('booking.form.includingYours');
  }
  return remainingCount >= MAX_BOOKING_QUANTITY
    ? t('booking.form.remainingAtLeast', {minCount: remainingCount})
    : t('booking.form.remainingCount', {count: remainingCount});
}
