import {useController} from 'react-hook-form';
import {MAX_BOOKING_QUANTITY} from '../../../../domain/limits';
import {Stepper} from '../../../components/forms/Stepper';
import {Card} from '../../../components/layout/Card';
import {SectionTitle} from '../../../components/layout/SectionTitle';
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
  const {field} = useController({control, name: 'quantity'});

  return (
    <>
      <SectionTitle title="Who’s riding" />
      <Card>
        <Stepper
          label="Bikes"
          description={formatRemainingCount(remainingCount)}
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

function formatRemainingCount(remainingCount: number | undefined): string {
  if (remainingCount === undefined) {
    return 'Including yours';
  }
  return `${remainingCount}${remainingCount >= MAX_BOOKING_QUANTITY ? '+' : ''} left`;
}
