import {syncRideEvents} from '../../redux/features/ride/rideQueue';
import {rejectedEventDismissed} from '../../redux/features/ride/rideSlice';
import {
  selectQueuedEvents,
  selectRejectedEvents,
} from '../../redux/features/ride/selectors';
import {useAppDispatch, useAppSelector} from '../useStore';

/** The events that wait to sync, and those that the server refused. */
export function useRideQueue() {
  const dispatch = useAppDispatch();
  return {
    queuedEvents: useAppSelector(selectQueuedEvents),
    rejectedEvents: useAppSelector(selectRejectedEvents),
    dismissRejectedEvent(eventId: string) {
      dispatch(rejectedEventDismissed(eventId));
    },
    syncEvents: () => dispatch(syncRideEvents()),
  };
}
