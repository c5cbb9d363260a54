import {useMemo} from 'react';
import {createFleetListings} from '../../../domain/fleet/fleetListing';
import {
  fleetsApi,
  useWatchFleetAccessQuery,
  useWatchOperatorsQuery,
  useWatchPublicFleetsQuery,
} from '../../redux/api/fleetsApi';
import {selectStoredFleets} from '../../redux/features/map/mapCacheSlice';
import {useListener} from '../useListener';
import {combineStatuses, useLoadStatus} from '../useLoadStatus';
import {useAppSelector} from '../useStore';
import {useUser} from '../useUser';
import {useIsFeedOnline} from './useIsFeedOnline';
import {useQueries} from './useQueries';

/**
 * Every fleet that the rider may use, with its operator. Until the server has
 * answered, `fleets` is the stored copy and `isStored` is true.
 */
export function useFleets() {
  const operators = useListener(useWatchOperatorsQuery());
  const publicFleets = useListener(useWatchPublicFleetsQuery());
  const privateFleets = usePrivateFleets();
  const storedFleets = useAppSelector(selectStoredFleets);
  const isOnline = useIsFeedOnline();

  const liveFleets = useMemo(
    () =>
      operators.value &&
      publicFleets.value &&
      privateFleets.value &&
      createFleetListings(
        [...publicFleets.value, ...privateFleets.value],
        operators.value,
      ),
    [operators.value, privateFleets.value, publicFleets.value],
  );

  return {
    fleets: liveFleets ?? storedFleets,
    isStored: liveFleets === undefined,
    status: combineStatuses(
      isOnline ? 'ready' : 'offline',
      operators.status,
      publicFleets.status,
      privateFleets.status,
    ),
    retry: publicFleets.retry,
  };
}

// The rules prove access one fleet at a time, so no query can list private fleets.
function usePrivateFleets() {
  const grants = useListener(useWatchFleetAccessQuery(useUser().id));
  const fleetIds = useMemo(
    () => grants.value?.map(({fleetId}) => fleetId) ?? [],
    [grants.value],
  );
  const listeners = useQueries(fleetsApi.endpoints.watchGrantedFleet, fleetIds);
  const hasLoaded =
    grants.value !== undefined &&
    listeners.every(listener => listener?.value !== undefined);
  const hasFailed =
    grants.status === 'error' ||
    listeners.some(listener => listener?.hasFailed);

  const fleets = useMemo(
    () =>
      listeners.flatMap(listener =>
        listener?.value?.private ? [listener.value] : [],
      ),
    [listeners],
  );
  return {
    value: hasLoaded ? fleets : undefined,
    status: useLoadStatus({hasLoaded, hasFailed}),
  };
}
