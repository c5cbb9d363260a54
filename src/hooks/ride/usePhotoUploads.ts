import {useEffect} from 'react';
import {MINUTE_MS} from '../../../domain/time';
import {selectIsOnline} from '../../redux/features/deviceSlice';
import {uploadQueuedPhoto} from '../../redux/features/photos/photoQueue';
import {selectQueuedPhotos} from '../../redux/features/photos/photoQueueSlice';
import {selectIsLockTrafficPending} from '../../redux/features/ride/selectors';
import type {RootState} from '../../redux/store';
import {useAppDispatch, useAppSelector} from '../useStore';

const RETRY_INTERVAL_MS = MINUTE_MS;

/** Uploads the queued photos one at a time, oldest first. */
export function usePhotoUploads(): void {
  const dispatch = useAppDispatch();
  const photo = useAppSelector(selectNextPhoto);

  useEffect(() => {
    if (!photo) {
      return;
    }
    const uploadPhoto = () => dispatch(uploadQueuedPhoto(photo));
    uploadPhoto();
    const timer = setInterval(uploadPhoto, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, photo]);
}

// On a weak connection, an upload would take the bandwidth that a lock command needs.
function selectNextPhoto(state: RootState) {
  return selectIsOnline(state) && !selectIsLockTrafficPending(state)
    ? selectQueuedPhotos(state)[0]
    : undefined;
}
