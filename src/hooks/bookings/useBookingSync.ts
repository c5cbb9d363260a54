import {useEffect} from 'react';
import {useWatchOpenBookingsQuery} from '../../redux/api/bookingsApi';
import {openBookingsReceived} from '../../redux/features/bookingSlice';
import {useListener} from '../useListener';
import {useAppDispatch} from '../useStore';
import {useUser} from '../useUser';

/** Stores the open bookings for a start without a connection. */
export function useBookingSync(): void {
  const dispatch = useAppDispatch();
  const bookings = useListener(useWatchOpenBookingsQuery(useUser().id)).value;

  useEffect(() => {
    if (bookings) {
      dispatch(openBookingsReceived(bookings));
    }
  }, [bookings, dispatch]);
}
