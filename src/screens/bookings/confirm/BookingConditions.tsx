import {formatWindowEnd} from '../../../../domain/booking/bookingFormat';
import type {BookingQuote} from '../../../../domain/callables/bookings';
import {formatInstant} from '../../../../domain/localization/format';
import type {BookingTerms} from '../../../../domain/schemas/booking';
import {Card} from '../../../components/layout/Card';
import {Text} from '../../../components/layout/Text';
import {useBookingTime} from '../../../hooks/bookings/useOpenBookings';
import {useMoneyFormat} from '../../../hooks/useUser';

interface BookingConditionsProps {
  quote: BookingQuote;
}

export function BookingConditions({
  quote: {terms, pricing, outOfAreaFeeCents, requiresId},
}: BookingConditionsProps) {
  const formatCents = useMoneyFormat();
  const nowMs = useBookingTime();
  const cap =
    pricing.dailyCapCents === null
      ? ''
      : `, up to ${formatCents(pricing.dailyCapCents)} a day`;

  return (
    <Card>
      <Text role="heading" variant="rowTitle">
        Cancellation
      </Text>
      <Text color="textSecondary">{formatCancellationTerms(terms, nowMs)}</Text>
      <Text role="heading" variant="rowTitle">
        Extra charges
      </Text>
      <Text color="textSecondary">
        {`Riding after ${formatWindowEnd(terms)} costs ${formatCents(pricing.perMinuteCents)} a minute${cap}.`}
        {outOfAreaFeeCents > 0 &&
          ` Ending a ride outside a parking area costs ${formatCents(outOfAreaFeeCents)}.`}
        {terms.quantity > 1 && ' You pay this for your riders too.'}
      </Text>
      {requiresId && (
        <>
          <Text role="heading" variant="rowTitle">
            ID required
          </Text>
          <Text color="textSecondary">
            Each rider needs a verified ID to unlock a bike in this fleet.
          </Text>
        </>
      )}
    </Card>
  );
}

function formatCancellationTerms(
  {payMode, windowStart, timezone}: BookingTerms,
  nowMs: number,
): string {
  if (payMode === 'at_unlock') {
    return 'Cancel for free any time before the first unlock.';
  }
  const lateTerms =
    'you get a refund only if nobody has ridden and no bike is available or one won’t unlock.';
  return nowMs < windowStart
    ? `Cancel before ${formatInstant(windowStart, 'dayTime', timezone)} for a full refund. After that, ${lateTerms}`
    : `This booking starts right away, so ${lateTerms}`;
}
