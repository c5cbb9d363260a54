import type {PersistSlice} from '../../persistence';
import {mapCacheSlice} from './mapCacheSlice';
import {mapViewSlice} from './mapViewSlice';

export function createMapReducers(persistSlice: PersistSlice) {
  return {
    mapCache: persistSlice(mapCacheSlice, {version: 1, throttleMs: 500}),
    mapView: persistSlice(mapViewSlice, {version: 1}),
  };
}
