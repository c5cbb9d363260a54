import {getCheckoutRows} from '../../../../domain/billing/receiptRows';
import {getBookingLine} from '../../../../domain/booking/bookingFormat';
import type {BookingQuote} from '../../../../domain/callables/bookings';
import {CheckoutPanel} from '../../../components/layout/CheckoutPanel';
import {useLocale} from '../../../components/useLocale';
import {useUser} from '../../../hooks/useUser';
import {PayAtUnlockNote} from '../PayAtUnlockNote';

interface QuotePanelProps {
  quote: BookingQuote;
  paymentMethodLabel: string | null;
}

export function QuotePanel({
  quote: {terms, checkout},
  paymentMethodLabel,
}: QuotePanelProps) {
  const locale = useLocale();
  const {currency} = useUser();
  const rows = getCheckoutRows(locale, {
    ...checkout,
    lines: [getBookingLine(terms)],
    taxLabel: terms.operator.taxLabel,
    taxRatePct: terms.operator.taxRatePct,
    currency,
    paymentMethodLabel,
  });

  return (
    <>
      <CheckoutPanel rows={rows} currency={currency} />
      {terms.payMode === 'at_unlock' && <PayAtUnlockNote terms={terms} />}
    </>
  );
}
