import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import {formatWindowEnd} from '../../../../domain/booking/bookingFormat';
import type {Pricing} from '../../../../domain/schemas/fleet';
import {ListRow} from '../../../components/controls/ListRow';
import {Banner} from '../../../components/feedback/Banner';
import {useOpenBookings} from '../../../hooks/bookings/useOpenBookings';
import {useMoneyFormat, useUser} from '../../../hooks/useUser';

interface BookedRideTermsProps {
  bookingId: string;
  pricing: Pricing;
}

export function BookedRideTerms({bookingId, pricing}: BookedRideTermsProps) {
  const user = useUser();
  const formatCents = useMoneyFormat();
  const booking = useOpenBookings().value?.find(({id}) => id === bookingId);

  return (
    <>
      <ListRow
        icon={CalendarCheck}
        iconColor="success"
        title="Included in your booking"
        subtitle={
          booking &&
          `Until ${formatWindowEnd(booking)}, then ${formatCents(pricing.perMinuteCents)} a minute`
        }
      />
      {booking && !booking.isPaid && booking.organizerId === user.id && (
        <Banner
          message={`Unlocking pays for the booking: ${formatCents(booking.priceCents)} before coupons and tax.`}
        />
      )}
    </>
  );
}
