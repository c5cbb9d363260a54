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
  const deadline = formatDeadline(
    locale,
    terms.windowEnd,
    terms.timezone,
    useBookingTime(),
  );
  const sections = [
    {
      title: formatPickupInstruction(locale, terms),
      sentences: [
        t('booking.confirm.pickupHint'),
        terms.requiresId && t('booking.conditions.idRequired'),
      ],
    },
    {
      title: t('booking.confirm.cancellationTitle'),
      sentences: [t(`booking.confirm.cancellationTerms.${terms.payMode}`)],
    },
    {
      title: t('booking.confirm.extraChargesTitle'),
      sentences: [
        pricing.dailyCapCents === null
          ? t('booking.confirm.lateRate', {deadline, rate})
          : t('booking.confirm.cappedLateRate', {
              deadline,
              rate,
              dailyCap: formatCents(pricing.dailyCapCents),
            }),
        outOfAreaFeeCents > 0 &&
          t('booking.confirm.outOfAreaFee', {
            fee: formatCents(outOfAreaFeeCents),
          }),
        terms.quantity > 1 && t('booking.confirm.organizerPaysExtras'),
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
