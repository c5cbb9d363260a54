import {skipToken} from '@reduxjs/toolkit/query';
import {useWatchRideQuery} from '../../redux/api/historyApi';
import {useLatestRide} from '../ride/useRide';
import {useListener} from '../useListener';
import {combineStatuses} from '../useLoadStatus';
import {useReceipt} from '../wallet/useReceipt';

/** The receipt or, until it exists, the ride that has the same id. */
export function useReceiptOrRide(receiptId: string) {
  const receipt = useReceipt(receiptId);
  const latestRide = useLatestRide();
  const isLatestRide = latestRide?.id === receiptId;
  const needsServerRide = receipt.value === null && !isLatestRide;
  const serverRide = useListener(
    useWatchRideQuery(needsServerRide ? receiptId : skipToken),
  );
  const ride = isLatestRide ? latestRide : serverRide.value;
  // A settled ride always has a receipt, so its absence means that it is still loading.
  const isReceiptUnloaded =
    receipt.value === undefined && ride?.state === 'ended';

  return {
    receipt: receipt.value,
    ride: isReceiptUnloaded ? undefined : ride,
    status: needsServerRide
      ? combineStatuses(receipt.status, serverRide.status)
      : receipt.status,
    retry: receipt.retry,
  };
}
