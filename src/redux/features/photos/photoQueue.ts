import {addListener} from '@reduxjs/toolkit';
import type {CapturedPhoto, PhotoKind} from '../../../../domain/schemas/photo';
import {
  convertToRequestFailure,
  isTransientFailure,
} from '../../api/requestFailure';
import {callFunction} from '../../api/requests';
import {userDataCleared} from '../../persistence';
import type {AppThunk, RootState} from '../../store';
import {
  photoDequeued,
  photoQueued,
  type QueuedPhoto,
  selectQueuedPhotos,
} from './photoQueueSlice';

/** Never rejects: a full disk must not stop a ride from starting or ending. */
export function queuePhoto(
  kind: PhotoKind,
  {photoId, jpegBase64}: CapturedPhoto,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {storage, flushStorage}) => {
    try {
      await storage.setItem(getStorageKey(photoId), jpegBase64);
      dispatch(photoQueued({photoId, kind}));
      await flushStorage();
    } catch (error) {
      console.warn(`Storing photo ${photoId} failed:`, error);
    }
  };
}

/** The photo stays queued until the server has stored it or refused it permanently. */
export function uploadQueuedPhoto(photo: QueuedPhoto): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {firebase, storage}) => {
    const storageKey = getStorageKey(photo.photoId);
    try {
      const jpegBase64 = await storage.getItem(storageKey);
      if (jpegBase64 !== null) {
        await callFunction(firebase, 'uploadPhoto', {...photo, jpegBase64});
      }
    } catch (error) {
      const failure = convertToRequestFailure(error);
      if (isTransientFailure(failure) || failure.reason === 'rate_limited') {
        return;
      }
    }
    await storage.removeItem(storageKey);
    dispatch(photoDequeued(photo.photoId));
  };
}

/** `userDataCleared` resets the queue; this removes the JPEGs that the queue named. */
export function removePhotosOnUserDataCleared(): AppThunk {
  return (dispatch, _getState, {storage}) => {
    dispatch(
      addListener.withTypes<RootState>()({
        actionCreator: userDataCleared,
        async effect(_action, {getOriginalState}) {
          await Promise.all(
            selectQueuedPhotos(getOriginalState()).map(({photoId}) =>
              storage.removeItem(getStorageKey(photoId)),
            ),
          );
        },
      }),
    );
  };
}

function getStorageKey(photoId: string): string {
  return `photo:${photoId}`;
}
