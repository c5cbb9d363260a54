import {skipToken} from '@reduxjs/toolkit/query';
import type {Bike, BikeKey} from '../../../domain/schemas/fleet';
import {useWatchBikeQuery} from '../../redux/api/bikesApi';
import {selectStoredBike} from '../../redux/features/map/mapCacheSlice';
import {type Listener, useListener} from '../useListener';
import {useAppSelector} from '../useStore';

/**
 * The live bike, or its stored copy until the server responds. The value is null
 * when the bike does not exist or the rider may not use its fleet.
 */
export function useBike(bikeKey: BikeKey | null): Listener<Bike | null> {
  const listener = useListener(
    useWatchBikeQuery(
      bikeKey ? {fleetId: bikeKey.fleetId, bikeId: bikeKey.bikeId} : skipToken,
    ),
  );
  const value = useAppSelector(state =>
    bikeKey && listener.value === undefined
      ? selectStoredBike(state, bikeKey)
      : listener.value,
  );
  return {...listener, value};
}
