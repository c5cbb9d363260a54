import type {
  CameraLens,
  CameraService,
  CaptureResult,
} from '../../src/services/camera';
import bikePhoto from './photos/bike.json';
import selfiePhoto from './photos/selfie.json';

interface FakeCamera extends CameraService {
  /** Sets the result of every later capture. Null restores the sample photos. */
  setResult(result: CaptureResult | null): void;
}

const SAMPLE_PHOTOS: Record<CameraLens, {jpegBase64: string}> = {
  back: bikePhoto,
  front: selfiePhoto,
};

export function createFakeCamera(): FakeCamera {
  let configuredResult: CaptureResult | null = null;
  return {
    async capturePhoto(lens) {
      return configuredResult ?? {kind: 'captured', ...SAMPLE_PHOTOS[lens]};
    },
    setResult(result) {
      configuredResult = result;
    },
  };
}
