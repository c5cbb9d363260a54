import {useMemo} from 'react';
import {groupByMonth} from '../../../domain/billing/statement';
import type {Receipt} from '../../../domain/schemas/receipt';
import {
  useListReceiptsInfiniteQuery,
  useWatchUnsettledRidesQuery,
} from '../../redux/api/historyApi';
import {useLatestRide} from '../ride/useRide';
import {useListener} from '../useListener';
import {usePagedList} from '../usePagedList';
import {useUser} from '../useUser';

/** A month's header, or a receipt below it. */
type HistoryItem = {id: string; month: string} | Receipt;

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
  const items = useMemo(
    () => insertMonthHeaders(receipts.items),
    [receipts.items],
  );

  return {list: {...receipts, items}, unsettledRides};
}

function insertMonthHeaders(receipts: Receipt[]): HistoryItem[] {
  return groupByMonth(receipts).flatMap(group => [
    {id: `month/${group.month}`, month: group.month},
    ...group.receipts,
  ]);
}
