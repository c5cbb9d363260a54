import {useState} from 'react';
import {v4 as createUuid} from 'uuid';
import {
  type CapturedPhoto,
  MAX_PHOTO_BASE64_LENGTH,
} from '../../domain/schemas/photo';
import type {PhotoCapture} from '../components/forms/PhotoField';
import {useLocale} from '../components/useLocale';
import type {CameraLens} from '../services/camera';
import {getFailureMessage} from './failureMessages';
import {usePermission} from './usePermission';
import {useServices} from './useServices';

/** A retake that fails or is cancelled keeps the earlier photo. */
export function usePhotoCapture(
  lens: CameraLens,
  initialPhoto: CapturedPhoto | null = null,
): PhotoCapture {
  const locale = useLocale();
  const {t} = locale;
  const {camera, permissions} = useServices();
  const {status, requestPermission} = usePermission('camera');
  const [photo, setPhoto] = useState(initialPhoto);
  const [error, setError] = useState<string | null>(null);

  async function takePhoto() {
    setError(null);
    const newStatus = await requestPermission();
    if (newStatus === 'requestable') {
      setError(t('common.photo.cameraDenied'));
    }
    if (newStatus !== 'granted') {
      return;
    }
    const result = await camera.capturePhoto(lens);
    if (result.kind === 'cancelled') {
      return;
    }
    if (result.kind === 'failed') {
      setError(t('common.photo.cameraFailed'));
    } else if (result.jpegBase64.length > MAX_PHOTO_BASE64_LENGTH) {
      setError(getFailureMessage(locale, {reason: 'photo_too_large'}));
    } else {
      setPhoto({photoId: createUuid(), jpegBase64: result.jpegBase64});
    }
  }

  return {
    photo,
    error,
    isCameraBlocked: status === 'blocked',
    hasCameraFailed: status === 'blocked' || error !== null,
    takePhoto,
    removePhoto: () => setPhoto(null),
    openSettings: () => permissions.openSettings(),
  };
}
