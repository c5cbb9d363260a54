import {compact, sortBy, uniq, uniqBy} from 'es-toolkit';
import {useEffect, useMemo} from 'react';
import {getSearchRegions} from '../../../domain/fleet/fleetSummary';
import type {Bounds} from '../../../domain/schemas/common';
import {
  applyFleetAccess,
  useWatchFleetAccessQuery,
} from '../../redux/api/fleetsApi';
import {
  selectGrantedFleetIds,
  selectLatestRegionSummaries,
} from '../../redux/features/map/mapCacheSlice';
import {useListener} from '../useListener';
import {combineStatuses} from '../useLoadStatus';
import {useAppDispatch, useAppSelector} from '../useStore';
import {useUser} from '../useUser';
import {useFleetDocuments} from './useFleetDocuments';

/**
 * The summaries of the public fleets near `bounds`, of the rider's private fleets and
 * of `extraFleetIds`, sorted by name; the stored copy until the server responds.
 */
export function useFleets(
  bounds: Bounds | null,
  extraFleetIds: (string | null | undefined)[] = [],
) {
  const access = useFleetAccess();
  const nearby = useFleetDocuments(
    'regionSummaries',
    bounds ? [getSearchRegions(bounds).join()] : [],
  );
  // The rules prove access one fleet at a time, so no query can list private fleets.
  const byId = useFleetDocuments(
    'summaries',
    uniq([...access.fleetIds, ...compact(extraFleetIds)]),
  );
  // Keeps the pins on the map while a pan crosses into a region that has not loaded.
  const previousFleets = useAppSelector(state =>
    nearby.snapshots.length === 0
      ? selectLatestRegionSummaries(state)
      : undefined,
  );

  const fleets = useMemo(() => {
    const summaries = [
      ...nearby.documents,
      ...byId.documents,
      ...(previousFleets ?? []),
    ];
    return sortBy(
      uniqBy(summaries, ({id}) => id),
      ['sortName'],
    );
  }, [byId.documents, nearby.documents, previousFleets]);

  return {
    fleets,
    status: combineStatuses(access.status, nearby.status, byId.status),
    retry: nearby.retry,
  };
}

function useFleetAccess() {
  const dispatch = useAppDispatch();
  const {value: grants, status} = useListener(
    useWatchFleetAccessQuery(useUser().id),
  );

  useEffect(() => {
    if (grants) {
      dispatch(applyFleetAccess(grants.map(({fleetId}) => fleetId)));
    }
  }, [dispatch, grants]);

  return {fleetIds: useAppSelector(selectGrantedFleetIds), status};
}
