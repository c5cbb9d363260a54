import type {PersistSlice} from '../../persistence';
import {photoQueueSlice} from './photoQueueSlice';

export function createPhotoReducers(persistSlice: PersistSlice) {
  return {photoQueue: persistSlice(photoQueueSlice, {version: 1})};
}
