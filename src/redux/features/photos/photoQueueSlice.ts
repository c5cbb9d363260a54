import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {PhotoKind} from '../../../../domain/schemas/photo';

/** The JPEG is stored under `getQueuedPhotoKey(photoId)`. */
export interface QueuedPhoto {
  photoId: string;
  kind: PhotoKind;
}

const initialState: {photos: QueuedPhoto[]} = {photos: []};

export const photoQueueSlice = createSlice({
  name: 'photoQueue',
  initialState,
  reducers: {
    photoQueued(state, {payload: photo}: PayloadAction<QueuedPhoto>) {
      if (!state.photos.some(({photoId}) => photoId === photo.photoId)) {
        state.photos.push(photo);
      }
    },
    photoDequeued(state, {payload: photoId}: PayloadAction<string>) {
      state.photos = state.photos.filter(photo => photo.photoId !== photoId);
    },
  },
  selectors: {selectQueuedPhotos: state => state.photos},
});

export const {photoQueued, photoDequeued} = photoQueueSlice.actions;
export const {selectQueuedPhotos} = photoQueueSlice.selectors;
