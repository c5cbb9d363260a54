import type {Booking} from '../../../domain/schemas/booking';
import {useWatchOpenBookingsQuery} from '../../redux/api/bookingsApi';
import {selectStoredBookings} from '../../redux/features/bookingSlice';
import {type Listener, useListener} from '../useListener';
import {useAppSelector} from '../useStore';
import {useUser} from '../useUser';

/**
 * The bookings that the user organizes, has joined or is invited to, earliest first.
 * The value is the stored copy until the server answers.
 */
export function useOpenBookings(): Listener<Booking[]> {
  const listener = useListener(useWatchOpenBookingsQuery(useUser().id));
  const storedBookings = useAppSelector(selectStoredBookings);
  return {...listener, value: listener.value ?? storedBookings};
}
