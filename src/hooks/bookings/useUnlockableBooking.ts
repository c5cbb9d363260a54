import {chooseUnlockableBooking} from '../../../domain/booking/booking';
import type {Booking} from '../../../domain/schemas/booking';
import {selectChosenBookingId} from '../../redux/features/bookingSlice';
import {useAppSelector} from '../useStore';
import {useUser} from '../useUser';
import {useBookingTime, useOpenBookings} from './useOpenBookings';

/** The booking that a start with `fleetId` and `bikeType` would use now, or null. */
export function useUnlockableBooking({
  fleetId,
  bikeType,
}: Pick<Booking, 'fleetId' | 'bikeType'>): Booking | null {
  const {value: bookings = []} = useOpenBookings();
  return chooseUnlockableBooking(
    bookings.filter(
      booking => booking.fleetId === fleetId && booking.bikeType === bikeType,
    ),
    useUser().id,
    useAppSelector(selectChosenBookingId),
    useBookingTime(),
  );
}
