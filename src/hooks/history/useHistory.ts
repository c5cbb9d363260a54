import {
  useListReceiptsInfiniteQuery,
  useWatchUnsettledRidesQuery,
} from '../../redux/api/historyApi';
import {useLatestRide} from '../ride/useRide';
import {useListener} from '../useListener';
import {usePagedList} from '../usePagedList';
import {useUser} from '../useUser';

export function useHistory() {
  const userId = useUser().id;
  const receipts = usePagedList(useListReceiptsInfiniteQuery(userId));
  const {value: serverRides = []} = useListener(
    useWatchUnsettledRidesQuery(userId),
  );
  // Includes an end that is still queued on the phone.
  const latestRide = useLatestRide();
  const unsettledRides = [
    ...(latestRide?.state === 'ending' ? [latestRide] : []),
    ...serverRides.filter(ride => ride.id !== latestRide?.id),
  ].filter(ride => !receipts.items.some(receipt => receipt.id === ride.id));

  return {receipts, unsettledRides};
}
