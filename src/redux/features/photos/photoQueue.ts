import type {CapturedPhoto, PhotoKind} from '../../../../domain/schemas/photo';
import {
  convertToRequestFailure,
  isTransientFailure,
} from '../../api/requestFailure';
import {callFunction} from '../../api/requests';
import type {AppThunk} from '../../store';
import {photoDequeued, photoQueued, type QueuedPhoto} from './photoQueueSlice';
import {getQueuedPhotoKey} from './photoStorage';

/** Never rejects: a full disk must not stop a ride from starting or ending. */
export function queuePhoto(
  kind: PhotoKind,
  {photoId, jpegBase64}: CapturedPhoto,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {storage, flushStorage}) => {
    try {
      await storage.setItem(getQueuedPhotoKey(photoId), jpegBase64);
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
    try {
      const jpegBase64 = await storage.getItem(
        getQueuedPhotoKey(photo.photoId),
      );
      if (jpegBase64 !== null) {
        await callFunction(firebase, 'uploadPhoto', {...photo, jpegBase64});
      }
    } catch (error) {
      const failure = convertToRequestFailure(error);
      if (isTransientFailure(failure) || failure.reason === 'rate_limited') {
        return;
      }
    }
    dispatch(photoDequeued(photo.photoId));
  };
}
