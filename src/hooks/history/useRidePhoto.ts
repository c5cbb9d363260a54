import {useEffect} from 'react';
import {useLazyGetPhotoBase64Query} from '../../redux/api/historyApi';
import {selectIsOnline} from '../../redux/features/deviceSlice';
import {selectQueuedPhotos} from '../../redux/features/photos/photoQueueSlice';
import {useAppSelector} from '../useStore';

const PREFERS_CACHED_VALUE = true;

/** `uri` is null until the photo has loaded. */
export function useRidePhoto(photoUrl: string) {
  const [loadPhoto, {currentData, isError}] = useLazyGetPhotoBase64Query();
  const queuedPhotoCount = useAppSelector(selectQueuedPhotos).length;
  const isOnline = useAppSelector(selectIsOnline);

  // A receipt can open before its photo is uploaded, so each upload and reconnection repeats a failed request.
  useEffect(() => {
    loadPhoto(photoUrl, PREFERS_CACHED_VALUE);
  }, [loadPhoto, photoUrl, queuedPhotoCount, isOnline]);

  const isUploading = isOnline && queuedPhotoCount > 0;
  return {
    uri: currentData ? `data:image/jpeg;base64,${currentData}` : null,
    hasFailed: isError && !isUploading,
    retry() {
      loadPhoto(photoUrl);
    },
  };
}
