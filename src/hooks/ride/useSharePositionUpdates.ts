import {useEffect} from 'react';
import {SECOND_MS} from '../../../domain/time';
import {updateSharePosition} from '../../redux/api/locationSharesApi';
import {selectServerClockOffsetMs} from '../../redux/features/reservations/reservationSlice';
import {usePermission} from '../usePermission';
import {useServices} from '../useServices';
import {useAppSelector} from '../useStore';
import {useActiveShares} from './useActiveShares';

const MIN_WRITE_INTERVAL_MS = 10 * SECOND_MS;

/** Writes the rider's position to each active share, also while the app is in the background. */
export function useSharePositionUpdates(): void {
  const {firebase, location} = useServices();
  const offsetMs = useAppSelector(selectServerClockOffsetMs);
  const isPermitted = usePermission('location').status === 'granted';
  // A string, because each write changes the identity of the shares.
  const joinedShareIds =
    useActiveShares()
      .value?.map(({id}) => id)
      .join() ?? '';
  const isSharing = isPermitted && joinedShareIds !== '';

  useEffect(() => {
    if (isSharing) {
      location.setBackgroundUpdatesEnabled(true);
      return () => location.setBackgroundUpdatesEnabled(false);
    }
  }, [isSharing, location]);

  useEffect(() => {
    if (!isSharing) {
      return;
    }
    let lastMeasuredAt = 0;
    // Firestore queues unacknowledged writes, and would send every one after a loss of signal.
    let isWriting = false;
    return location.watchPosition(async ({lat, lng, measuredAt}) => {
      if (
        isWriting ||
        Math.abs(measuredAt - lastMeasuredAt) < MIN_WRITE_INTERVAL_MS
      ) {
        return;
      }
      lastMeasuredAt = measuredAt;
      isWriting = true;
      // The offset corrects the position's age for a viewer when the rider's clock is wrong.
      const updatedAt = Math.round(measuredAt + offsetMs);
      const position = {lastLat: lat, lastLng: lng, updatedAt};
      await Promise.allSettled(
        joinedShareIds
          .split(',')
          .map(id => updateSharePosition(firebase, id, position)),
      );
      isWriting = false;
    });
  }, [firebase, isSharing, joinedShareIds, location, offsetMs]);
}
