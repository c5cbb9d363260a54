import type {PersistSlice} from '../../persistence';

export function createRideReducers(_persistSlice: PersistSlice) {
  return {};
}
