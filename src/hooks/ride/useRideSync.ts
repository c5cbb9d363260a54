import {retry} from 'es-toolkit';
import {useEffect, useReducer} from 'react';
import {encodeCell} from '../../../domain/geo/cells';
import {SECOND_MS} from '../../../domain/time';
import {useWatchLatestRideQuery} from '../../redux/api/ridesApi';
import {selectIsOnline} from '../../redux/features/deviceSlice';
import {pollLock} from '../../redux/features/ride/lockTransports';
import {
  recoverRideSession,
  updateRideGeometry,
} from '../../redux/features/ride/rideSession';
import {rideReceived} from '../../redux/features/ride/rideSlice';
import {selectIsLockStateUnknown} from '../../redux/features/ride/selectors';
import {useAppForeground} from '../useAppForeground';
import {useListener} from '../useListener';
import {usePermission} from '../usePermission';
import {useServices} from '../useServices';
import {useAppDispatch, useAppSelector} from '../useStore';
import {useUser} from '../useUser';
import {useOpenRide, useRideGeometry} from './useRide';

const RECOVERY_INTERVAL_MS = 3 * SECOND_MS;

/** Synchronizes the stored ride with the server's, on every screen. */
export function useRideSync(): void {
  const isOnline = useAppSelector(selectIsOnline);
  useRideListener();
  useLockPolling(isOnline);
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

/** Polls the lock while the outcome of a command is unknown. */
function useLockPolling(isOnline: boolean) {
  const dispatch = useAppDispatch();
  const isUnknown = useAppSelector(selectIsLockStateUnknown);
  const [foregroundCount, countForeground] = useReducer(count => count + 1, 0);
  useAppForeground(countForeground);

  // Depends on isOnline and foregroundCount, because each change restarts the backoff.
  useEffect(() => {
    if (!isUnknown) {
      return;
    }
    const controller = new AbortController();
    dispatch(pollLock(controller.signal));
    return () => controller.abort();
  }, [dispatch, foregroundCount, isOnline, isUnknown]);
}

function useSessionRecovery(isOnline: boolean) {
  const dispatch = useAppDispatch();
  const rideId = useOpenRide()?.id;

  useEffect(() => {
    if (!isOnline || !rideId) {
      return;
    }
    const controller = new AbortController();
    // The first attempt is delayed too: a new ride's snapshot can arrive before the reply with its tokens.
    const timer = setTimeout(() => {
      retry(() => dispatch(recoverRideSession()), {
        delay: RECOVERY_INTERVAL_MS,
        signal: controller.signal,
      }).catch(error =>
        console.warn(`Recovering ride ${rideId} failed:`, error),
      );
    }, RECOVERY_INTERVAL_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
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
