import {useCallback, useEffect} from 'react';
import {encodeCell} from '../../../domain/geo/cells';
import {SECOND_MS} from '../../../domain/time';
import {useWatchLatestRideQuery} from '../../redux/api/ridesApi';
import {selectIsOnline} from '../../redux/features/deviceSlice';
import {requestSettlement} from '../../redux/features/ride/requestSettlement';
import {syncRideEvents} from '../../redux/features/ride/rideQueue';
import {recoverRideSession} from '../../redux/features/ride/rideSession';
import {rideReceived} from '../../redux/features/ride/rideSlice';
import {
  selectLatestRide,
  selectQueuedEvents,
} from '../../redux/features/ride/selectors';
import {updateRideGeometry} from '../../redux/features/ride/updateRideGeometry';
import {useAppForeground} from '../useAppForeground';
import {useListener} from '../useListener';
import {usePermission} from '../usePermission';
import {useServices} from '../useServices';
import {useAppDispatch, useAppSelector} from '../useStore';
import {useUser} from '../useUser';
import {useOpenRide, useRideGeometry} from './useRide';

const SYNC_RETRY_INTERVAL_MS = 5 * SECOND_MS;
const RECOVERY_INTERVAL_MS = 3 * SECOND_MS;

/** Synchronizes the stored ride with the server's, on every screen. */
export function useRideSync(): void {
  const isOnline = useAppSelector(selectIsOnline);
  useRideListener();
  useQueueReplay(isOnline);
  useSettlementRequest(isOnline);
  useSessionRecovery(isOnline);
  useGeometryUpdates(isOnline);
}

function useRideListener() {
  const dispatch = useAppDispatch();
  const ride = useListener(useWatchLatestRideQuery(useUser().id)).value?.[0];

  useEffect(() => {
    if (ride) {
      dispatch(rideReceived(ride));
    }
  }, [dispatch, ride]);
}

function useQueueReplay(isOnline: boolean) {
  const dispatch = useAppDispatch();
  const hasQueuedEvents = useAppSelector(selectQueuedEvents).length > 0;
  const syncEvents = useCallback(() => dispatch(syncRideEvents()), [dispatch]);

  useEffect(() => {
    if (!isOnline || !hasQueuedEvents) {
      return;
    }
    syncEvents();
    const timer = setInterval(syncEvents, SYNC_RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hasQueuedEvents, isOnline, syncEvents]);
  useAppForeground(syncEvents);
}

function useSettlementRequest(isOnline: boolean) {
  const dispatch = useAppDispatch();
  const ride = useAppSelector(selectLatestRide);
  const isQueueEmpty = useAppSelector(selectQueuedEvents).length === 0;

  useEffect(() => {
    const isAwaitingPhone =
      ride?.state === 'ending' && ride.faultWaiver === 'pending';
    if (isAwaitingPhone && isOnline && isQueueEmpty) {
      dispatch(requestSettlement(ride)).catch(error =>
        console.warn(`Requesting settlement of ride ${ride.id} failed:`, error),
      );
    }
  }, [dispatch, isOnline, isQueueEmpty, ride]);
}

function useSessionRecovery(isOnline: boolean) {
  const dispatch = useAppDispatch();
  const rideId = useOpenRide()?.id;

  useEffect(() => {
    if (!isOnline || !rideId) {
      return;
    }
    // Overlapping requests would compete with a lock command for a weak connection.
    let isPending = false;
    // The first attempt waits too: a new ride's snapshot can arrive before the reply with its tokens.
    const timer = setInterval(async () => {
      if (isPending) {
        return;
      }
      isPending = true;
      try {
        await dispatch(recoverRideSession());
        clearInterval(timer);
      } catch (error) {
        console.warn(`Recovering ride ${rideId} failed:`, error);
        isPending = false;
      }
    }, RECOVERY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, isOnline, rideId]);
}

function useGeometryUpdates(isOnline: boolean) {
  const dispatch = useAppDispatch();
  const {location} = useServices();
  const hasOpenRide = useOpenRide() !== null;
  const isGeometryPartial = Boolean(useRideGeometry()?.cells);
  const isPermitted = usePermission('location').status === 'granted';
  const isEnabled = isOnline && hasOpenRide && isGeometryPartial && isPermitted;

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    let requestedCell: string | null = null;
    return location.watchPosition(fix => {
      const cell = encodeCell(fix);
      if (cell !== requestedCell) {
        requestedCell = cell;
        dispatch(updateRideGeometry(cell)).catch(() => {
          requestedCell = null;
        });
      }
    });
  }, [dispatch, isEnabled, location]);
}
