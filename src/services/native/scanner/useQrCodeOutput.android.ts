import type {CameraOutput} from 'react-native-vision-camera';
import {
  type TargetBarcodeFormat,
  useBarcodeScannerOutput,
} from 'react-native-vision-camera-barcode-scanner';

// A new array identity would recreate the output and reconfigure the camera.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

export function useQrCodeOutput(
  onCodeScanned: (value: string) => void,
): CameraOutput {
  return useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned([barcode]) {
      if (barcode?.rawValue) {
        onCodeScanned(barcode.rawValue);
      }
    },
    onError: error => console.warn('Decoding a camera frame failed', error),
  });
}
