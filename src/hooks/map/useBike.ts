import type {Bike, BikeKey} from '../../../domain/schemas/fleet';
import {useWatchBikeQuery} from '../../redux/api/bikesApi';
import {selectStoredBike} from '../../redux/features/map/mapCacheSlice';
import {type Listener, useListener} from '../useListener';
import {useAppSelector} from '../useStore';

/**
 * The live bike, or its stored copy until the server answers. The value is null
 * when the bike does not exist or the rider may not use its fleet.
 */
export function useBike({fleetId, bikeId}: BikeKey): Listener<Bike | null> {
  const listener = useListener(useWatchBikeQuery({fleetId, bikeId}));
  const value = useAppSelector(state =>
    listener.value === undefined
      ? selectStoredBike(state, {fleetId, bikeId})
      : listener.value,
  );
  return {...listener, value};
}
