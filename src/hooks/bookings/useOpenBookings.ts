import {useWatchOpenBookingsQuery} from '../../redux/api/bookingsApi';
import {useListener} from '../useListener';
import {useUser} from '../useUser';

/** The bookings that the user organizes, has joined or is invited to, earliest first. */
export function useOpenBookings() {
  return useListener(useWatchOpenBookingsQuery(useUser().id));
}
