import {compact} from 'es-toolkit';
import {Fragment} from 'react';
import {formatRate} from '../../../../domain/billing/tariff';
import {formatPickupInstruction} from '../../../../domain/booking/bookingConditions';
import {formatDeadline} from '../../../../domain/booking/bookingFormat';
import type {BookingQuote} from '../../../../domain/callables/bookings';
import {Card} from '../../../components/layout/Card';
import {Text} from '../../../components/layout/Text';
import {useLocale} from '../../../components/useLocale';
import {useBookingTime} from '../../../hooks/bookings/useOpenBookings';
import {useMoneyFormat, useUser} from '../../../hooks/useUser';

const CANCELLATION_TERMS = {
  at_unlock: 'Cancel for free any time before the first unlock.',
  prepaid:
    'Cancel before the start, or within 10 minutes of booking, for a full refund. After that, only if no bike is available or one won’t unlock. A booking that has been ridden can’t be cancelled.',
};

interface BookingConditionsProps {
  quote: BookingQuote;
}

export function BookingConditions({
  quote: {terms, pricing, outOfAreaFeeCents},
}: BookingConditionsProps) {
  const locale = useLocale();
  const {t} = locale;
  const formatCents = useMoneyFormat();
  const rate = formatRate(locale, pricing, useUser().currency);
  const end = formatDeadline(
    locale,
    terms.windowEnd,
    terms.timezone,
    useBookingTime(),
  );
  const sections = [
    {
      title: formatPickupInstruction(locale, terms),
      sentences: [
        'The map shows where they are when your booking starts.',
        terms.requiresId && t('booking.conditions.idRequired'),
      ],
    },
    {title: 'Cancellation', sentences: [CANCELLATION_TERMS[terms.payMode]]},
    {
      title: 'Extra charges',
      sentences: [
        pricing.dailyCapCents === null
          ? `Riding after ${end} costs ${rate}.`
          : `Riding after ${end} costs ${rate}, up to ${formatCents(pricing.dailyCapCents)} a day.`,
        outOfAreaFeeCents > 0 &&
          `Ending a ride outside a parking area costs ${formatCents(outOfAreaFeeCents)}.`,
        terms.quantity > 1 && 'You pay this for your riders too.',
      ],
    },
  ];

  return (
    <Card>
      {sections.map(({title, sentences}) => (
        <Fragment key={title}>
          <Text role="heading" variant="rowTitle">
            {title}
          </Text>
          <Text color="textSecondary">{compact(sentences).join(' ')}</Text>
        </Fragment>
      ))}
    </Card>
  );
}
