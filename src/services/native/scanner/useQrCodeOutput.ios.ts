import {
  type CameraOutput,
  isScannedCode,
  type ScannedObjectType,
  useObjectOutput,
} from 'react-native-vision-camera';

// A new array identity would recreate the output and reconfigure the camera.
const OBJECT_TYPES: ScannedObjectType[] = ['qr'];

export function useQrCodeOutput(
  onCodeScanned: (value: string) => void,
): CameraOutput {
  return useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned(objects) {
      const value = objects.find(isScannedCode)?.value;
      if (value) {
        onCodeScanned(value);
      }
    },
  });
}
