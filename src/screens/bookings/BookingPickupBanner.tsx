import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import {StyleSheet} from 'react-native';
import {getUnlockBlocker} from '../../../domain/booking/booking';
import {formatPickupInstruction} from '../../../domain/booking/bookingConditions';
import type {Booking} from '../../../domain/schemas/booking';
import {Banner} from '../../components/feedback/Banner';
import {useLocale} from '../../components/useLocale';
import {spacing} from '../../constants/theme';
import {
  useBookingTime,
  useOpenBookings,
} from '../../hooks/bookings/useOpenBookings';
import {useOpenRide} from '../../hooks/ride/useRide';
import {useAppDispatch, useAppSelector} from '../../hooks/useStore';
import {
  bookingChosen,
  selectChosenBookingId,
} from '../../redux/features/bookingSlice';

/** On the map, after Unlock on a booking. */
export function BookingPickupBanner() {
  const chosenBookingId = useAppSelector(selectChosenBookingId);
  const booking = useOpenBookings().value?.find(
    ({id}) => id === chosenBookingId,
  );
  const openRide = useOpenRide();

  return booking && !openRide && <PickupInstruction booking={booking} />;
}

/** A separate component, so that its timer runs only while a booking is chosen. */
function PickupInstruction({booking}: {booking: Booking}) {
  const locale = useLocale();
  const dispatch = useAppDispatch();
  const nowMs = useBookingTime();

  return (
    !getUnlockBlocker(booking, nowMs) && (
      <Banner
        tone="success"
        icon={CalendarCheck}
        message={formatPickupInstruction(locale, booking)}
        maxFontSizeMultiplier={1.3}
        style={styles.banner}
        onDismiss={() => dispatch(bookingChosen(undefined))}
      />
    )
  );
}

const styles = StyleSheet.create({
  banner: {marginHorizontal: spacing.gutter, marginTop: spacing.xs},
});
