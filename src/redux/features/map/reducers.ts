import type {PersistSlice} from '../../persistence';

export function createMapReducers(_persistSlice: PersistSlice) {
  return {};
}
