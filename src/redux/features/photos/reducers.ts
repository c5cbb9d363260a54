import type {PersistSlice} from '../../persistence';

export function createPhotoReducers(_persistSlice: PersistSlice) {
  return {};
}
