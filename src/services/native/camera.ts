import {launchCamera} from 'react-native-image-picker';
import {MAX_PHOTO_EDGE_PIXELS} from '../../../domain/limits';
import type {CameraService} from '../camera';

const JPEG_QUALITY = 0.6;

export function createNativeCamera(): CameraService {
  return {
    async capturePhoto(lens) {
      const {didCancel, assets} = await launchCamera({
        mediaType: 'photo',
        cameraType: lens,
        maxWidth: MAX_PHOTO_EDGE_PIXELS,
        maxHeight: MAX_PHOTO_EDGE_PIXELS,
        quality: JPEG_QUALITY,
        // The file is in a cache directory that the system may clear at any time.
        includeBase64: true,
        presentationStyle: 'fullScreen',
      });
      if (didCancel) {
        return {kind: 'cancelled'};
      }
      const jpegBase64 = assets?.[0]?.base64;
      return jpegBase64 ? {kind: 'captured', jpegBase64} : {kind: 'failed'};
    },
  };
}
