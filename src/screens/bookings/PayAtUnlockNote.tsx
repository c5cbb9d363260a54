import {calculateMaxBookingTotal} from '../../../domain/booking/booking';
import type {BookingTerms} from '../../../domain/schemas/booking';
import {Banner} from '../../components/feedback/Banner';
import {useLocale} from '../../components/useLocale';
import {useMoneyFormat} from '../../hooks/useUser';

interface PayAtUnlockNoteProps {
  terms: BookingTerms;
}

export function PayAtUnlockNote({terms}: PayAtUnlockNoteProps) {
  const {t} = useLocale();
  const formatCents = useMoneyFormat();

  return (
    <Banner
      title={t('booking.payment.atUnlockTitle')}
      message={t('booking.payment.atUnlockMessage', {
        amount: formatCents(calculateMaxBookingTotal(terms)),
      })}
    />
  );
}
