import {useListClosedBookingsInfiniteQuery} from '../../redux/api/bookingsApi';
import {combineStatuses} from '../useLoadStatus';
import {usePagedList} from '../usePagedList';
import {useUser} from '../useUser';
import {useBookingTime, useOpenBookings} from './useOpenBookings';

export function useBookingList() {
  const userId = useUser().id;
  const openBookings = useOpenBookings();
  const closedBookings = usePagedList(
    useListClosedBookingsInfiniteQuery(userId),
  );
  // A booking that has just closed can be in both results for a moment.
  const upcomingBookings = (openBookings.value ?? []).filter(
    booking => !closedBookings.items.some(({id}) => id === booking.id),
  );

  return {
    userId,
    nowMs: useBookingTime(),
    upcomingCount: upcomingBookings.length,
    list: {
      ...closedBookings,
      items: [...upcomingBookings, ...closedBookings.items],
      status: combineStatuses(openBookings.status, closedBookings.status),
      retry() {
        openBookings.retry();
        closedBookings.retry();
      },
    },
  };
}
