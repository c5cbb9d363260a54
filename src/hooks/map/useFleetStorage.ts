import {useEffect} from 'react';
import {
  type FleetListing,
  sortFleetsByDistance,
} from '../../../domain/fleet/fleetListing';
import {getBoundsCenter} from '../../../domain/geo/bounds';
import type {Bounds} from '../../../domain/schemas/common';
import {listenerRetryRequested} from '../../redux/api/listeners';
import {fleetsReceived} from '../../redux/features/map/mapCacheSlice';
import {useAppDispatch} from '../useStore';

/** Stores `liveFleets`, those nearest to `viewBounds` first, since not all may fit. */
export function useFleetStorage(
  liveFleets: FleetListing[] | null,
  viewBounds: Bounds | null,
): void {
  const dispatch = useAppDispatch();
  // Rounded to whole degrees, so that a pan within a city stores nothing.
  const center = viewBounds && getBoundsCenter(viewBounds);
  const lat = Math.round(center?.lat ?? 0);
  const lng = Math.round(center?.lng ?? 0);

  useEffect(() => {
    if (liveFleets) {
      dispatch(fleetsReceived(sortFleetsByDistance(liveFleets, {lat, lng})));
      // A new grant restarts the listeners that a revocation has stopped.
      dispatch(listenerRetryRequested());
    }
  }, [dispatch, lat, liveFleets, lng]);
}
