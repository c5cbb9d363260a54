// Each photo has its own storage row, because Android cannot read back a row above 2 MB.
import {difference} from 'es-toolkit';
import type {CapturedPhoto} from '../../../../domain/schemas/photo';
import type {AppThunk, RootState} from '../../store';
import {selectStoredRequestIds} from '../storedRequestsSlice';
import {selectQueuedPhotos} from './photoQueueSlice';

/** The row holds `jpegBase64`. */
export function getQueuedPhotoKey(photoId: string): string {
  return `photo:${photoId}`;
}

/** The row holds a `CapturedPhoto` or null, as JSON. */
function getRequestPhotoKey(requestId: string): string {
  return `requestPhoto:${requestId}`;
}

/** Keeps `photo` while request `requestId` is stored. Never rejects: a full disk must not stop the request. */
export function storeRequestPhoto(
  requestId: string,
  photo: CapturedPhoto | null,
): AppThunk<Promise<void>> {
  return (_dispatch, _getState, {storage}) =>
    storage
      .setItem(getRequestPhotoKey(requestId), JSON.stringify(photo))
      .catch(error =>
        console.warn(`Storing the photo of ${requestId} failed:`, error),
      );
}

/** Null when the request has no photo. Rejects when its row is missing or unreadable. */
export function loadRequestPhoto(
  requestId: string,
): AppThunk<Promise<CapturedPhoto | null>> {
  return async (_dispatch, _getState, {storage}) => {
    const json = await storage.getItem(getRequestPhotoKey(requestId));
    if (json === null) {
      throw new Error(`No photo row for requestId ${requestId}`);
    }
    return JSON.parse(json);
  };
}

/** Removes the rows that `previousState` referenced and the current state does not. */
export function removeUnreferencedPhotos(
  previousState: RootState,
): AppThunk<Promise<void>> {
  return async (_dispatch, getState, {storage}) => {
    const keys = difference(
      selectPhotoKeys(previousState),
      selectPhotoKeys(getState()),
    );
    await Promise.all(keys.map(key => storage.removeItem(key)));
  };
}

function selectPhotoKeys(state: RootState): string[] {
  return [
    ...selectQueuedPhotos(state).map(({photoId}) => getQueuedPhotoKey(photoId)),
    ...selectStoredRequestIds(state).map(getRequestPhotoKey),
  ];
}
