import {calculateMaxBookingTotal} from '../../../domain/booking/booking';
import type {BookingTerms} from '../../../domain/schemas/booking';
import {Banner} from '../../components/feedback/Banner';
import {useMoneyFormat} from '../../hooks/useUser';

interface PayAtUnlockNoteProps {
  terms: BookingTerms;
}

export function PayAtUnlockNote({terms}: PayAtUnlockNoteProps) {
  const formatCents = useMoneyFormat();

  return (
    <Banner
      title="You pay at the first unlock"
      message={`The total is ${formatCents(calculateMaxBookingTotal(terms))} at most, less the coupons and credit you have then. If nobody rides, you pay nothing.`}
    />
  );
}
