import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import {formatRate} from '../../../../domain/billing/tariff';
import {formatDeadline} from '../../../../domain/booking/bookingFormat';
import type {Booking} from '../../../../domain/schemas/booking';
import type {Pricing} from '../../../../domain/schemas/fleet';
import {ListRow} from '../../../components/controls/ListRow';
import {Text} from '../../../components/layout/Text';
import {useBookingTime} from '../../../hooks/bookings/useOpenBookings';
import {useUser} from '../../../hooks/useUser';
import {UnlockChargeNote} from '../../bookings/BikeBookingBanner';

interface BookedRideTermsProps {
  booking: Booking;
  pricing: Pricing;
}

export function BookedRideTerms({booking, pricing}: BookedRideTermsProps) {
  const {currency} = useUser();
  const nowMs = useBookingTime();
  const deadline = formatDeadline(booking.windowEnd, booking.timezone, nowMs);

  return (
    <>
      <ListRow
        icon={CalendarCheck}
        iconColor="success"
        title="Included in your booking">
        <Text color="textSecondary">
          {`Until ${deadline}, then ${formatRate(pricing, currency)}`}
        </Text>
      </ListRow>
      <UnlockChargeNote booking={booking} />
    </>
  );
}
