import {skipToken} from '@reduxjs/toolkit/query';
import {getOwnRide} from '../../../domain/billing/receiptFacts';
import type {Receipt} from '../../../domain/schemas/receipt';
import type {FinishedRide} from '../../../domain/schemas/ride';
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

/** Null while it loads, for a booking, and for an invited rider's ride, which the rules deny. */
export function useReceiptRide(receipt: Receipt): FinishedRide | null {
  const ride = useListener(useWatchRideQuery(receipt.rideId ?? skipToken));
  return getOwnRide(receipt, ride.value);
}
