import {Button} from '../../../components/Button';
import {DetailRow} from '../../../components/DetailRow';
import {FieldError} from '../../../components/FieldError';
import {Text} from '../../../components/Text';
import type {Availability} from '../../../hooks/bookings/useAvailability';
import {useMoneyFormat} from '../../../hooks/useMoneyFormat';

interface NewBookingFooterProps {
  availability: Availability;
  onReview(): unknown;
}

export function NewBookingFooter({
  availability,
  onReview,
}: NewBookingFooterProps) {
  const formatMoney = useMoneyFormat();

  return (
    <>
      {availability.kind === 'incomplete' && (
        <Text color="textSecondary" align="center">
          {availability.message}
        </Text>
      )}
      {availability.kind === 'refused' && (
        <FieldError message={availability.message} />
      )}
      {availability.kind === 'bookable' && (
        <DetailRow
          label={availability.windowLabel}
          value={`${formatMoney(availability.priceCents)} + tax`}
        />
      )}
      <Button
        label="Review booking"
        isDisabled={availability.kind !== 'bookable'}
        onPress={onReview}
      />
    </>
  );
}
